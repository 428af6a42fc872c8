import { stripsOf } from '../flow/strips';
import { type Grid, type GridCell, isSegment, type Item } from '../items';
import { cutBefore } from '../measures';
import { LETTER } from '../read/scripts';

const LEAST_ROWS = 3;

const isFigures = (item: Item) =>
  isSegment(item) &&
  item.pieces.every(({ text }) => !LETTER.test(text)) &&
  item.pieces.some(({ text }) => /\d/.test(text));

/** Where the lines of figures inside one ruled row begin, from the second on. */
function cutsIn(cells: GridCell[]): number[] {
  if (cells.filter(({ items }) => items.length >= LEAST_ROWS).length < 2) return [];
  const columnOf = new Map(
    cells.flatMap(({ items, column }) => items.map((item) => [item, column] as const)),
  );
  const rows = cutBefore(
    stripsOf([...columnOf.keys()]),
    ({ items }) =>
      items.some(isFigures) && items.some((item) => columnOf.get(item) !== columnOf.get(items[0])),
  );
  if (rows.length < LEAST_ROWS) return [];
  return rows.slice(1).map(([first], at) => {
    const { bottomPt } = rows[at][rows[at].length - 1];
    return bottomPt + (first.topPt - bottomPt) / 4;
  });
}

/** A statement or an invoice often rules its columns and not its rows. This gives it its rows. */
export function splitDataRows(grid: Grid) {
  const cellsByRow = cutBefore(grid.cells, (cell, before) => cell.row !== before.row);
  const isWhole = (cells: GridCell[]) =>
    cells.every(({ rowSpan }) => rowSpan === 1) &&
    cells.reduce((count, { columnSpan }) => count + columnSpan, 1) === grid.columnEdgesPt.length;
  const cutsByRow = cellsByRow.map((cells) => (isWhole(cells) ? cutsIn(cells) : []));
  if (cutsByRow.every(({ length }) => length === 0)) return;

  const ruledPt = grid.rowEdgesPt;
  const edgesPt = ruledPt.flatMap((edgePt, row) => [edgePt, ...(cutsByRow[row] ?? [])]);
  grid.rowEdgesPt = edgesPt;
  grid.cells = grid.cells.flatMap((cell): GridCell[] => {
    const [first, end] = [cell.row, cell.row + cell.rowSpan].map((row) =>
      edgesPt.indexOf(ruledPt[row]),
    );
    const cutsPt = cutsByRow[cell.row];
    if (cutsPt.length === 0) return [{ ...cell, row: first, rowSpan: end - first }];
    const { top, bottom, ...sides } = cell.borders;
    const partOf = (item: Item) =>
      cutsPt.filter((cutPt) => cutPt < (item.topPt + item.bottomPt) / 2).length;
    return Array.from({ length: end - first }, (_, part) => ({
      ...cell,
      row: first + part,
      borders: {
        ...sides,
        top: part === 0 ? top : undefined,
        bottom: part === cutsPt.length ? bottom : undefined,
      },
      items: cell.items.filter((item) => partOf(item) === part),
    }));
  });
}
