import { memoize } from '@/utils/memoize';

import { attribute, child, children, flagAttribute, type XmlElement } from '../xml/tree';
import type { WordContext } from './context';
import type { Borders, Sides } from './format/paint';
import { overlayParagraph } from './format/paragraph';
import {
  type CellFormat,
  overlayTable,
  PLAIN_TABLE,
  readCellProperties,
  type TableFormat,
} from './format/table';
import { setStated, valueOf } from './format/values';
import { readTextProperties, type TextProperties } from './styles';

/** Where a cell lies, and which of the table's edges it touches. */
export interface CellPlace extends Sides<boolean> {
  row: number;
  column: number;
  /** In the first row, or in one that repeats with it on each page. */
  isHeading: boolean;
}

const LOOK_BITS = {
  firstRow: 0x20,
  lastRow: 0x40,
  firstColumn: 0x80,
  lastColumn: 0x100,
  noHBand: 0x200,
  noVBand: 0x400,
};
// A heading row, a first column and banded rows, as Word assumes.
const USUAL_LOOK = '04A0';
const ALL_EDGES = { top: true, left: true, bottom: true, right: true };

const PLAIN_CELL: CellFormat = {
  width: {},
  borders: {},
  ownBorders: {},
  marginsPt: { top: 0, left: 5.4, bottom: 0, right: 5.4 },
  shading: null,
  verticalAlign: 'top',
  turnDegrees: 0,
  staysOnOneLine: false,
  hidesMark: false,
};

/** The parts of a table style that reach a cell, the weakest first. */
function partsAt(place: CellPlace, look: XmlElement | undefined, table: TableFormat): string[] {
  const bits = parseInt(look ? (attribute(look, 'val') ?? '0') : USUAL_LOOK, 16);
  const has = (name: keyof typeof LOOK_BITS) =>
    flagAttribute(look, name) ?? (bits & LOOK_BITS[name]) !== 0;
  const [top, bottom] = [place.isHeading && has('firstRow'), place.bottom && has('lastRow')];
  const [left, right] = [place.left && has('firstColumn'), place.right && has('lastColumn')];
  const band = (index: number, hasHeading: boolean, size: number) =>
    `band${(Math.floor((index - Number(hasHeading)) / size) % 2) + 1}`;
  const columnBand = `${band(place.column, has('firstColumn'), table.columnsPerBand)}Vert`;
  const rowBand = `${band(place.row, has('firstRow'), table.rowsPerBand)}Horz`;
  return [
    'wholeTable',
    !has('noVBand') && !left && !right && columnBand,
    !has('noHBand') && !top && !bottom && rowBand,
    right && 'lastCol',
    left && 'firstCol',
    bottom && 'lastRow',
    top && 'firstRow',
    top && left && 'nwCell',
    top && right && 'neCell',
    bottom && left && 'swCell',
    bottom && right && 'seCell',
  ].filter((name) => name !== false);
}

/** A part's outer borders go round its own row, column or cell. */
function edgesIn(part: string, place: CellPlace): Sides<boolean> {
  if (part.endsWith('Cell')) return ALL_EDGES;
  if (/(Row|Horz)$/.test(part)) return { ...place, top: true, bottom: true };
  return /(Col|Vert)$/.test(part) ? { ...place, left: true, right: true } : place;
}

const bordersAt = (edges: Sides<boolean>, borders: Borders = {}) =>
  setStated<Borders>(
    {},
    {
      top: edges.top ? borders.top : borders.insideH,
      bottom: edges.bottom ? borders.bottom : borders.insideH,
      left: edges.left ? borders.left : borders.insideV,
      right: edges.right ? borders.right : borders.insideV,
    },
  );

/** A table's style and own properties, and what they make of each cell. */
export function readTableStyle(properties: XmlElement | undefined, context: WordContext) {
  const { styles, themeLookup: theme } = context;
  const chain = styles.chainOf(styles.idOrDefault('table', valueOf(properties, 'tblStyle')));
  const sources = chain.map(({ source }) => source);
  const format = [...sources.map((source) => child(source, 'tblPr')), properties].reduce(
    (under, layer) => overlayTable(under, layer, theme),
    PLAIN_TABLE,
  );
  const conditional = sources.flatMap((source) => children(source, 'tblStylePr'));
  const look = child(properties, 'tblLook');

  const layersOf = memoize((part: string) => {
    const named = conditional.filter((one) => attribute(one, 'type') === part);
    return (part === 'wholeTable' ? [...sources, ...named] : named).map((owner) => ({
      ...readTextProperties(owner, theme),
      cell: readCellProperties(child(owner, 'tcPr'), theme),
    }));
  });

  const textOf = memoize((parts: string) =>
    parts
      .split(' ')
      .flatMap((part) => layersOf(part))
      .reduce<TextProperties>(
        (under, { paragraph, run }) => ({
          paragraph: overlayParagraph(under.paragraph, paragraph),
          run: { ...under.run, ...run },
        }),
        { paragraph: {}, run: {} },
      ),
  );

  function styleCell(
    parts: string[],
    place: CellPlace,
    row: TableFormat,
    cellProperties: XmlElement | undefined,
  ) {
    const layers = parts.flatMap((part) =>
      layersOf(part).map(({ cell }) =>
        cell.borders ? { ...cell, borders: bordersAt(edgesIn(part, place), cell.borders) } : cell,
      ),
    );
    const cell = { ...PLAIN_CELL, shading: row.shading };
    const marginsPt = { ...cell.marginsPt, ...row.marginsPt };
    const ownBorders: Borders = {};
    for (const layer of [...layers, readCellProperties(cellProperties, theme)]) {
      Object.assign(cell, layer);
      Object.assign(marginsPt, layer.marginsPt);
      Object.assign(ownBorders, layer.borders);
    }
    const borders = { ...bordersAt(place, row.borders), ...ownBorders };
    return {
      format: Object.assign(cell, { marginsPt, borders, ownBorders }),
      text: textOf(parts.join(' ')),
    };
  }

  // Most cells of a long table are alike.
  const styledWith = memoize((_row: TableFormat) =>
    memoize((_properties?: XmlElement) => new Map<string, ReturnType<typeof styleCell>>()),
  );

  /** `row` is the table's format with the row's exceptions to it. */
  function cellAt(place: CellPlace, row: TableFormat, cellProperties: XmlElement | undefined) {
    const parts = conditional.length > 0 ? partsAt(place, look, format) : ['wholeTable'];
    const known = styledWith(row)(cellProperties);
    const key = [parts, place.top, place.right, place.bottom, place.left].join();
    if (!known.has(key)) known.set(key, styleCell(parts, place, row, cellProperties));
    return known.get(key)!;
  }

  return { format, cellAt };
}
