import { attribute, child, children, type XmlElement } from '../../xml/tree';
import { type Floating, readTableFloating } from './frame';
import {
  type Borders,
  readBorders,
  readShading,
  sideNamed,
  type Sides,
  type ThemeLookup,
} from './paint';
import { alignNamed } from './paragraph';
import { isOn, lengthPt, numberOf, setStated, valueOf } from './values';

/** With neither, the content decides. `share` is of the room that there is. */
export interface Width {
  pt?: number;
  share?: number;
}

export interface TableFormat {
  width: Width;
  isFixed: boolean;
  align: 'start' | 'center' | 'end';
  indentPt: number;
  isRightToLeft: boolean;
  borders: Borders;
  marginsPt: Partial<Sides<number>>;
  cellSpacingPt: number;
  shading: string | null;
  rowsPerBand: number;
  columnsPerBand: number;
  floating: Floating | null;
}

export interface RowFormat {
  /** The least height, unless it is exact. */
  heightPt: number;
  isExactHeight: boolean;
  isHeader: boolean;
  staysWhole: boolean;
}

export interface CellFormat {
  width: Width;
  borders: Borders;
  /** Those that the cell sets itself. They win over a neighbour's that come from the table. */
  ownBorders: Borders;
  marginsPt: Sides<number>;
  shading: string | null;
  verticalAlign: 'top' | 'center' | 'bottom';
  /** Clockwise, of its text. */
  turnDegrees: 0 | 90 | 270;
  staysOnOneLine: boolean;
  /** An empty cell then adds nothing to its row's height. */
  hidesMark: boolean;
}

export type CellProperties = Partial<Omit<CellFormat, 'marginsPt' | 'ownBorders'>> & {
  marginsPt?: Partial<Sides<number>>;
};

export const PLAIN_TABLE: TableFormat = {
  width: {},
  isFixed: false,
  align: 'start',
  indentPt: 0,
  isRightToLeft: false,
  borders: {},
  marginsPt: {},
  cellSpacingPt: 0,
  shading: null,
  rowsPerBand: 1,
  columnsPerBand: 1,
  floating: null,
};

const FIFTIETHS_OF_A_PERCENT = 5000;

function readWidth(width: XmlElement): Width {
  const [type = 'dxa', written = ''] = [attribute(width, 'type'), attribute(width, 'w')];
  const number = parseFloat(written);
  if (!(number > 0) || type === 'auto' || type === 'nil') return {};
  if (written.endsWith('%')) return { share: number / 100 };
  return type === 'pct' ? { share: number / FIFTIETHS_OF_A_PERCENT } : { pt: lengthPt(width, 'w') };
}

const measurePt = (measure: XmlElement) =>
  (attribute(measure, 'type') ?? 'dxa') === 'dxa' ? (lengthPt(measure, 'w') ?? 0) : 0;

function readMargins(margins: XmlElement) {
  const found: Partial<Sides<number>> = {};
  for (const side of children(margins)) found[sideNamed(side.tag)] = Math.max(0, measurePt(side));
  return found;
}

const readerOf =
  (properties: XmlElement | undefined, theme: ThemeLookup) =>
  <Value>(tag: string, read: (element: XmlElement, theme: ThemeLookup) => Value) => {
    const element = child(properties, tag);
    return element && read(element, theme);
  };

/** What one `w:tblPr` or `w:tblPrEx` says, laid over what is beneath. */
export function overlayTable(
  under: TableFormat,
  properties: XmlElement | undefined,
  theme: ThemeLookup,
): TableFormat {
  if (!properties) return under;
  const read = readerOf(properties, theme);
  const stated: Partial<TableFormat> = {
    width: read('tblW', readWidth),
    isFixed: read('tblLayout', (layout) => attribute(layout, 'type') === 'fixed'),
    align: read('jc', (align) => alignNamed(attribute(align, 'val'))),
    indentPt: read('tblInd', measurePt),
    isRightToLeft: read('bidiVisual', isOn),
    borders: { ...under.borders, ...read('tblBorders', readBorders) },
    marginsPt: { ...under.marginsPt, ...read('tblCellMar', readMargins) },
    cellSpacingPt: read('tblCellSpacing', (spacing) => Math.max(0, measurePt(spacing))),
    shading: read('shd', readShading),
    rowsPerBand: numberOf(properties, 'tblStyleRowBandSize') || undefined,
    columnsPerBand: numberOf(properties, 'tblStyleColBandSize') || undefined,
    floating: read('tblpPr', readTableFloating),
  };
  return setStated({ ...under }, stated) as TableFormat;
}

export function readRowFormat(properties: XmlElement | undefined): RowFormat {
  const height = child(properties, 'trHeight');
  const heightPt = Math.abs(lengthPt(height) ?? 0);
  return {
    heightPt,
    isExactHeight: heightPt > 0 && attribute(height, 'hRule') === 'exact',
    isHeader: isOn(child(properties, 'tblHeader')),
    staysWhole: isOn(child(properties, 'cantSplit')),
  };
}

function readTurn(direction: XmlElement): CellFormat['turnDegrees'] {
  const name = attribute(direction, 'val') ?? '';
  if (name === 'btLr' || name === 'lr') return 270;
  return /^(tbRl|tbLr|rl)/.test(name) ? 90 : 0;
}

/** What one `w:tcPr` says by itself. */
export function readCellProperties(properties: XmlElement | undefined, theme: ThemeLookup) {
  const read = readerOf(properties, theme);
  const align = valueOf(properties, 'vAlign');
  return setStated<CellProperties>(
    {},
    {
      width: read('tcW', readWidth),
      borders: read('tcBorders', readBorders),
      marginsPt: read('tcMar', readMargins),
      shading: read('shd', readShading),
      verticalAlign:
        align === 'center' || align === 'bottom' || align === undefined ? align : 'top',
      turnDegrees: read('textDirection', readTurn),
      staysOnOneLine: read('noWrap', isOn),
      hidesMark: read('hideMark', isOn),
    },
  );
}
