import { parseRange } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

import {
  attribute,
  child,
  children,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../../xml/tree';
import type { Table } from '../../model';
import { builtInTableStyle, type TableStyle } from './builtInTables';
import type { Accent, Edges } from './cellLook';
import type { Styles } from './styles';

type Shape = Pick<Table, 'range' | 'headerRows' | 'totalsRows'>;

export interface StyledTable {
  range: CellRange;
  accentAt(row: number, column: number): Accent;
}

function findStyle(name: string, styles: Styles): TableStyle | undefined {
  const own = children(child(styles.xml, 'tableStyles')).find(
    (style) => attribute(style, 'name') === name,
  );
  if (!own) return builtInTableStyle(name, styles.palette);
  return Object.fromEntries(
    children(own).map((part) => [
      attribute(part, 'type'),
      styles.accentAt(numberAttribute(part, 'dxfId') ?? -1),
    ]),
  );
}

/** A part's outline goes around its whole area, and its inner lines between the cells. */
function edgesIn(area: CellRange, row: number, column: number, over: Edges, under: Edges): Edges {
  return {
    left: over[column === area.left ? 'left' : 'vertical'] ?? under.left,
    right: over[column === area.right ? 'right' : 'vertical'] ?? under.right,
    top: over[row === area.top ? 'top' : 'horizontal'] ?? under.top,
    bottom: over[row === area.bottom ? 'bottom' : 'horizontal'] ?? under.bottom,
  };
}

function styled(shape: Shape, choice: XmlElement | undefined, styles: Styles): StyledTable[] {
  const style = findStyle(attribute(choice, 'name') ?? '', styles);
  if (!style) return [];
  const { range } = shape;
  const body = {
    ...range,
    top: range.top + shape.headerRows,
    bottom: range.bottom - shape.totalsRows,
  };
  const shows = (part: string) => flagAttribute(choice, `show${part}`);
  const turnOf = (offset: number) => (offset % 2 === 0 ? 'first' : 'second');

  function compose(row: number, column: number): Accent {
    const isInBody = row >= body.top && row <= body.bottom;
    // Each lies over those before it.
    const parts: [name: string, holds: boolean | undefined, area: CellRange][] = [
      ['wholeTable', true, range],
      [
        `${turnOf(column - body.left)}ColumnStripe`,
        isInBody && shows('ColumnStripes'),
        { ...body, left: column, right: column },
      ],
      [
        `${turnOf(row - body.top)}RowStripe`,
        isInBody && shows('RowStripes'),
        { ...body, top: row, bottom: row },
      ],
      ['lastColumn', column === range.right && shows('LastColumn'), { ...range, left: column }],
      ['firstColumn', column === range.left && shows('FirstColumn'), { ...range, right: column }],
      ['headerRow', row < body.top, { ...range, bottom: body.top - 1 }],
      ['totalRow', row > body.bottom, { ...range, top: body.bottom + 1 }],
    ];
    return parts.reduce<Accent>((under, [name, holds, area]) => {
      const over = holds ? style?.[name] : undefined;
      if (!over) return under;
      const edges = edgesIn(area, row, column, over.edges ?? {}, under.edges ?? {});
      return { font: { ...under.font, ...over.font }, fill: over.fill ?? under.fill, edges };
    }, {});
  }

  // Away from the table's rim, every second row and column looks the same.
  const alike = (line: number, first: number, last: number) =>
    line > first && line < last ? first + 1 + ((line - first - 1) % 2) : line;
  const accents = new Map<number, Accent>();
  function accentAt(anyRow: number, anyColumn: number) {
    const row = alike(anyRow, body.top, body.bottom);
    const column = alike(anyColumn, body.left, body.right);
    const key = row * (range.right + 1) + column;
    if (!accents.has(key)) accents.set(key, compose(row, column));
    return accents.get(key)!;
  }
  return [{ range, accentAt }];
}

function pivotShapeOf(pivot: XmlElement): Shape | undefined {
  const location = child(pivot, 'location');
  const range = parseRange(attribute(location, 'ref') ?? '');
  const hasTotal = children(child(pivot, 'rowItems')).some(
    (item) => attribute(item, 't') === 'grand',
  );
  const headerRows = numberAttribute(location, 'firstDataRow') ?? 1;
  return range && { range, headerRows, totalsRows: Number(hasTotal) };
}

export const styleTables = (tables: readonly Table[], pivots: XmlElement[], styles: Styles) => [
  ...tables.flatMap((table) => styled(table, child(table.xml, 'tableStyleInfo'), styles)),
  ...pivots.flatMap((pivot) => {
    const shape = pivotShapeOf(pivot);
    return shape ? styled(shape, child(pivot, 'pivotTableStyleInfo'), styles) : [];
  }),
];
