import type { PageBox, Shape } from '@/domain/pageContent';
import {
  areaOf,
  boundsOf,
  encloses,
  heightOf,
  holdsMiddle,
  levelOf,
  middleOf,
  touches,
  widthOf,
} from '@/utils/pageBoxes';

import { MOST_COLUMNS } from '../blocks';
import { highlightedBy } from '../graphics/dress';
import {
  type CellFrame,
  type Grid,
  type GridCell,
  isSegment,
  type Item,
  type Piece,
} from '../items';
import { createFinder, cutBefore, type Finder, groupTouching, isNear } from '../measures';
import { segmentOf } from '../read/segments';
import { splitDataRows } from './dataRows';
import { buildLattice, edgeBefore, isUpright } from './lattice';

const JOINED_PT = 1.6;
// A smaller box is one to tick.
const SMALLEST_PT = 18;
// Of the page. A larger box or fill is its frame or its ground.
const LARGEST_BOX_SHARE = 0.5;
const MOST_CUT_SHARE = 0.04;
const MOST_ODD_SHARE = 0.35;
// A chart's bars and grid lines make cells too, but hardly any with text.
const LEAST_FILLED_SHARE = 0.12;

export const boxOfCell = ({ columnEdgesPt, rowEdgesPt }: Grid, cell: CellFrame): PageBox => ({
  leftPt: columnEdgesPt[cell.column],
  rightPt: columnEdgesPt[cell.column + cell.columnSpan],
  topPt: rowEdgesPt[cell.row],
  bottomPt: rowEdgesPt[cell.row + cell.rowSpan],
});

/** Gives the function that finds the cell in which a thing's middle lies. */
export function createCellFinder(grid: Grid) {
  const squares = grid.rowEdgesPt.map((): GridCell[] => new Array(grid.columnEdgesPt.length));
  for (const cell of grid.cells) {
    for (let row = cell.row; row < cell.row + cell.rowSpan; row++) {
      squares[row].fill(cell, cell.column, cell.column + cell.columnSpan);
    }
  }
  return (box: PageBox): GridCell | undefined =>
    holdsMiddle(grid, box)
      ? squares[edgeBefore(grid.rowEdgesPt, levelOf(box))][
          edgeBefore(grid.columnEdgesPt, middleOf(box))
        ]
      : undefined;
}

/** Puts items into their cells and gives those left outside. Null if the edges run through them. */
function fill(grid: Grid, items: Item[]): Item[] | null {
  const cellAt = createCellFinder(grid);
  const outside: Item[] = [];
  let [count, cutCount] = [0, 0];
  for (const item of items) {
    if (!touches(grid, item, -1)) outside.push(item);
    else if (item.kind !== 'text') {
      const cell = cellAt(item);
      if (!cell || !encloses(boxOfCell(grid, cell), item, 1)) return null;
      cell.items.push(item);
    } else {
      const parts = cutBefore(item.pieces, (piece, before) => cellAt(piece) !== cellAt(before));
      for (const part of parts.length > 1 ? parts.map(segmentOf) : [item]) {
        const cell = cellAt(part.pieces[0]);
        (cell?.items ?? outside).push(part);
        count++;
        if (part.pieces !== parts[0] && parts.length > 1 && !cell?.borders.left) cutCount++;
        if (cell ? !encloses(boxOfCell(grid, cell), part, part.sizePt * 0.4) : parts.length > 1)
          cutCount++;
      }
    }
  }
  return cutCount > count * MOST_CUT_SHARE ? null : outside;
}

/** Rows of data between rules are left to be parted into columns by their gaps. */
function holdsData({ columnEdgesPt, cells }: Grid) {
  if (columnEdgesPt.length > 2) return false;
  const rows = cells.map(({ items }) => items.filter(isSegment));
  const isData = (row: (typeof rows)[0]) =>
    row.filter(({ baselinePt }) => isNear(baselinePt, row[0].baselinePt, 1)).length >= 3;
  return rows.filter(isData).length * 2 > rows.length;
}

/** A table on a coloured panel is not part of the panel. */
function withPanelsApart(group: Shape[]): Shape[][] {
  const [panel] = group;
  const inner = group.filter((shape) => encloses(panel, shape, -2 * JOINED_PT));
  const isPanel = panel.kind === 'fill' && inner.length > 0 && group.length - inner.length <= 5;
  if (!isPanel || inner.every(({ colour }) => colour === panel.colour)) return [group];
  const frame = group.filter((shape) => !encloses(panel, shape, -2 * JOINED_PT));
  return [frame, ...groupTouching(inner, JOINED_PT).flatMap(withPanelsApart)];
}

interface Scene {
  page: PageBox;
  /** The rules and fills that may become borders and shading. */
  plain: Shape[];
  art: Shape[];
  findPieces: Finder<Piece>;
}

/** Finds tables and boxes by their rules and fills, and moves the items inside them into cells. */
export function findRuledTables(loose: Item[], { page, plain, art, findPieces }: Scene) {
  const findArt = createFinder(art.filter(({ kind }) => kind === 'art'));
  const isHuge = (box: PageBox) => areaOf(box) > areaOf(page) * LARGEST_BOX_SHARE;
  const groups = groupTouching(
    plain.filter((shape) => !isHuge(shape)),
    JOINED_PT,
  )
    .flatMap(withPanelsApart)
    .map((shapes) => ({ shapes, box: boundsOf(shapes) }))
    .filter(({ box }) => widthOf(box) >= SMALLEST_PT && heightOf(box) >= SMALLEST_PT / 3)
    .filter(({ box }) => box.bottomPt < page.bottomPt - SMALLEST_PT / 3)
    .sort((a, b) => areaOf(a.box) - areaOf(b.box));

  function isTable(grid: Grid, shapes: Shape[]) {
    const { cells } = grid;
    const crossing = findArt(grid, 2).filter((one) => !encloses(one, grid));
    if (cells.length <= 3 && (isHuge(grid) || crossing.some((one) => !encloses(grid, one))))
      return false;
    const filledCount = cells.filter(({ items }) => items.length > 0).length;
    if (filledCount >= cells.length * LEAST_FILLED_SHARE) return !holdsData(grid);
    const isRegular =
      cells.filter((cell) => cell.rowSpan + cell.columnSpan === 2).length > cells.length * 0.8;
    return cells.length > 3 && isRegular && crossing.length === 0 && shapes.some(isUpright);
  }

  let items = loose;
  const taken = new Set<Shape>();
  for (const { shapes } of groups) {
    if (shapes.every((shape) => highlightedBy(shape, findPieces).length > 0)) continue;
    const lattice = buildLattice(shapes);
    if (!lattice) continue;
    const { grid, oddCount } = lattice;
    if (oddCount > grid.cells.length * MOST_ODD_SHARE) continue;
    const outside = grid.columnEdgesPt.length <= MOST_COLUMNS + 1 && fill(grid, items);
    if (!outside || !isTable(grid, shapes)) continue;
    splitDataRows(grid);
    items = [...outside, grid];
    for (const shape of shapes) taken.add(shape);
  }
  return { items, taken };
}
