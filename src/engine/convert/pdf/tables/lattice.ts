import type { Shape } from '@/domain/pageContent';
import { boundsOf, heightOf, levelOf, middleOf, widthOf } from '@/utils/pageBoxes';

import type { Border, Grid, GridCell } from '../items';
import { cutBefore, medianOf } from '../measures';

// The two lines of a double border, and the edge of the shading beside them, are one edge.
const SAME_EDGE_PT = 2.6;
// Shorter rules only fill the corners where others meet.
const SHORTEST_RULE_PT = 3.5;
// Narrower fills are a cell's padding, which Word paints apart.
const NARROWEST_CELL_PT = 12;
const MOST_SQUARES = 40_000;

export const isLevel = (rule: Shape) =>
  rule.kind === 'rule' && widthOf(rule) >= Math.max(SHORTEST_RULE_PT, heightOf(rule));
export const isUpright = (rule: Shape) =>
  rule.kind === 'rule' && heightOf(rule) > Math.max(SHORTEST_RULE_PT, widthOf(rule));

export const borderOf = (rule: Shape): Border => ({
  colour: rule.colour!,
  widthPt: Math.min(widthOf(rule), heightOf(rule)),
});

const edgesAmong = (placesPt: number[]) =>
  cutBefore(
    placesPt.sort((a, b) => a - b),
    (placePt, beforePt) => placePt - beforePt > SAME_EDGE_PT,
  ).map(medianOf);

/** The index of the last edge that is not past a place, or 0. */
export function edgeBefore(edgesPt: number[], placePt: number) {
  let [low, high] = [0, edgesPt.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (edgesPt[middle] <= placePt) low = middle;
    else high = middle - 1;
  }
  return low;
}

function nearestEdge(edgesPt: number[], placePt: number) {
  const index = edgeBefore(edgesPt, placePt);
  return edgesPt[index + 1] - placePt < placePt - edgesPt[index] ? index + 1 : index;
}

/** For each square between the edges: the rule above it, the rule to its left, and its fill. */
function paintSquares(shapes: Shape[], xs: number[], ys: number[]) {
  const blank = () => ys.map((): (Shape | undefined)[] => new Array(xs.length));
  const [above, beside, fills] = [blank(), blank(), blank()];
  for (const shape of shapes) {
    const [left, right] = [nearestEdge(xs, shape.leftPt), nearestEdge(xs, shape.rightPt)];
    const [top, bottom] = [nearestEdge(ys, shape.topPt), nearestEdge(ys, shape.bottomPt)];
    if (isLevel(shape)) above[nearestEdge(ys, levelOf(shape))].fill(shape, left, right);
    for (let row = top; row < bottom; row++) {
      if (shape.kind === 'fill') fills[row].fill(shape, left, right);
      else if (isUpright(shape)) beside[row][nearestEdge(xs, middleOf(shape))] = shape;
    }
  }
  return { above, beside, fills };
}

/** Drops the edges at which no cell begins. */
function compact(edgesPt: number[], cells: GridCell[], axis: 'row' | 'column') {
  const used = new Set([...cells.map((cell) => cell[axis]), edgesPt.length - 1]);
  const kept = [...used].sort((a, b) => a - b);
  for (const cell of cells) {
    const end = edgeBefore(kept, cell[axis] + cell[`${axis}Span`]);
    cell[axis] = edgeBefore(kept, cell[axis]);
    cell[`${axis}Span`] = end - cell[axis];
  }
  return kept.map((index) => edgesPt[index]);
}

/**
 * The empty cells that some rules and fills mark out. An area that is no rectangle is cut into
 * several, and `oddCount` says how often that happened.
 */
export function buildLattice(shapes: Shape[]): { grid: Grid; oddCount: number } | null {
  const areas = [boundsOf(shapes), ...shapes.filter(({ kind }) => kind === 'fill')];
  const uprights = shapes.filter(isUpright);
  const xs = edgesAmong(
    areas.flatMap((one) => [one.leftPt, one.rightPt]).concat(uprights.map(middleOf)),
  );
  const ys = edgesAmong(
    areas.flatMap((one) => [one.topPt, one.bottomPt]).concat(shapes.filter(isLevel).map(levelOf)),
  );
  const [columnCount, rowCount] = [xs.length - 1, ys.length - 1];
  if (columnCount * rowCount === 0 || columnCount * rowCount > MOST_SQUARES) return null;
  const { above, beside, fills } = paintSquares(shapes, xs, ys);
  const isTaken = ys.map(() => new Uint8Array(xs.length));

  function isOpenLeft(row: number, column: number) {
    if (column === 0 || column === columnCount || beside[row][column]) return false;
    const [left, right] = [fills[row][column - 1], fills[row][column]];
    if (!left || !right || left === right) return left === right;
    const areCells = Math.min(widthOf(left), widthOf(right)) > NARROWEST_CELL_PT;
    const areAbutting = left.rightPt - right.leftPt < SAME_EDGE_PT;
    return left.colour === right.colour && !(areCells && areAbutting);
  }
  const isOpenAbove = (row: number, column: number) =>
    row > 0 &&
    row < rowCount &&
    !above[row][column] &&
    fills[row - 1][column]?.colour === fills[row][column]?.colour;

  const cells: GridCell[] = [];
  let oddCount = 0;
  function takeCell(row: number, column: number) {
    const columns = [column];
    let [right, bottom] = [column + 1, row + 1];
    while (isOpenLeft(row, right) && !isTaken[row][right]) columns.push(right++);
    const goesOn = (at: number) =>
      isOpenAbove(bottom, at) && isOpenLeft(bottom, at) === at > column;
    while (columns.every(goesOn) && !isOpenLeft(bottom, right)) bottom++;
    if (columns.some((at) => isOpenAbove(bottom, at))) oddCount++;
    for (let at = row; at < bottom; at++) isTaken[at].fill(1, column, right);

    const [across, down] = [(column + right - 1) >> 1, (row + bottom - 1) >> 1];
    const border = (rule?: Shape) => rule && borderOf(rule);
    const whole = (edge: number) =>
      columns.every((at) => above[edge][at]) ? border(above[edge][across]) : undefined;
    cells.push({
      row,
      column,
      rowSpan: bottom - row,
      columnSpan: right - column,
      fill: fills[row][column]?.colour,
      borders: {
        top: whole(row),
        bottom: whole(bottom),
        left: border(beside[down][column]),
        right: border(beside[down][right]),
      },
      items: [],
    });
  }
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      if (!isTaken[row][column]) takeCell(row, column);
    }
  }

  const box = { leftPt: xs[0], topPt: ys[0], rightPt: xs[columnCount], bottomPt: ys[rowCount] };
  const edges = {
    columnEdgesPt: compact(xs, cells, 'column'),
    rowEdgesPt: compact(ys, cells, 'row'),
  };
  return { grid: { kind: 'grid', ...box, ...edges, cells }, oddCount };
}
