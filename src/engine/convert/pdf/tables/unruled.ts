import type { PageBox, Shape } from '@/domain/pageContent';
import { boundsOf, levelOf, middleOf } from '@/utils/pageBoxes';

import type { Zone } from '../flow/zones';
import type { Grid, GridCell } from '../items';
import { within } from '../measures';
import { borderOf, edgeBefore, isLevel, isUpright } from './lattice';

type Gap = [fromPt: number, toPt: number];

// How far outside its text a table's outer rules and shading may lie.
const OUTER_REACH_PT = 14;
const PADDING_PT = 3;
// Rules are often drawn close enough to touch a letter's box.
const SLACK_PT = 1.5;

const gapAt = (gaps: Gap[], placePt: number) =>
  gaps.findIndex(([fromPt, toPt]) => placePt >= fromPt - SLACK_PT && placePt <= toPt + SLACK_PT);

/** Makes borders and shading of the rules and fills that begin and end in the gaps between cells. */
function adoptShapes(grid: Grid, columnGaps: Gap[], rowGaps: Gap[], loose: Set<Shape>) {
  const { columnEdgesPt, rowEdgesPt, cells } = grid;
  for (const shape of loose) {
    const downPt = isLevel(shape)
      ? [levelOf(shape), levelOf(shape)]
      : [shape.topPt, shape.bottomPt];
    const acrossPt = isUpright(shape)
      ? [middleOf(shape), middleOf(shape)]
      : [shape.leftPt, shape.rightPt];
    const [top, bottom] = downPt.map((placePt) => gapAt(rowGaps, placePt));
    const [left, right] = acrossPt.map((placePt) => gapAt(columnGaps, placePt));
    const [isWide, isTall] = [right > left, bottom > top];
    const fits = shape.kind === 'fill' ? isWide && isTall : isWide !== isTall;
    if (Math.min(top, bottom, left, right) < 0 || !fits) continue;

    loose.delete(shape);
    [rowEdgesPt[top], rowEdgesPt[bottom]] = downPt;
    [columnEdgesPt[left], columnEdgesPt[right]] = acrossPt;
    for (const edge of [top, bottom]) grid.unmarkedEdges?.delete(edge);
    for (const cell of cells) {
      const isAlong = cell.column >= left && cell.column < right;
      const isBeside = cell.row >= top && cell.row < bottom;
      if (isAlong && isBeside) cell.fill = shape.colour;
      if (isAlong && !isTall && cell.row === top) cell.borders.top = borderOf(shape);
      if (isAlong && !isTall && cell.row === top - 1) cell.borders.bottom = borderOf(shape);
      if (isBeside && !isWide && cell.column === left) cell.borders.left = borderOf(shape);
      if (isBeside && !isWide && cell.column === left - 1) cell.borders.right = borderOf(shape);
    }
  }
}

/** A table for things that stand side by side. It takes from `loose` the shapes that are its own. */
export function gridOfZone(
  { slices, rows, isColumns }: Zone,
  room: PageBox,
  loose: Set<Shape>,
): Grid {
  const bands = rows.map(boundsOf);
  const [lastSlice, lastBand] = [slices[slices.length - 1], bands[bands.length - 1]];
  const columnGaps = [...slices, undefined].map((slice, index): Gap => [
    slices[index - 1]?.rightPt ?? room.leftPt - OUTER_REACH_PT,
    slice?.leftPt ?? room.rightPt + OUTER_REACH_PT,
  ]);
  const rowGaps = [...bands, undefined].map((band, index): Gap => [
    bands[index - 1]?.bottomPt ?? Math.max(room.topPt, bands[0].topPt - OUTER_REACH_PT),
    band?.topPt ?? Math.min(room.bottomPt, lastBand.bottomPt + OUTER_REACH_PT),
  ]);

  const startsPt = slices.map(({ leftPt }) => leftPt);
  const cells = rows.flatMap((items, row) => {
    const own = slices.map((_, column): GridCell => ({
      row,
      column,
      rowSpan: 1,
      columnSpan: 1,
      borders: {},
      items: [],
    }));
    for (const item of items) own[edgeBefore(startsPt, middleOf(item))].items.push(item);
    return own;
  });
  const columnEdgesPt = startsPt
    .map((startPt) => within(startPt - (isColumns ? 0 : PADDING_PT), room.leftPt, startPt))
    .concat(Math.max(room.rightPt, lastSlice.rightPt));
  if (isColumns) columnEdgesPt[0] = room.leftPt;
  const grid: Grid = {
    kind: 'grid',
    ...boundsOf(bands),
    columnEdgesPt,
    rowEdgesPt: rowGaps.map(([fromPt]) => fromPt),
    unmarkedEdges: new Set(rowGaps.keys()),
    cells,
    isColumns,
  };
  if (!isColumns) adoptShapes(grid, columnGaps, rowGaps, loose);
  return grid;
}
