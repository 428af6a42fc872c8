import { gapBetween, joinPieces, type Piece, type Row } from './pieces';
import { intoRows } from './rows';
import { areColumns, type Sides } from './sides';

// In heights of the line. It sets a running head or a page number apart from the columns.
const MARGIN_GAP = 1.6;
const MOST_MARGIN_ROWS = 2;
const FEWEST_ROWS = 3;

/** Rows that a gutter runs through, from `start` up to `end`. */
interface Zone {
  gutterPt: number;
  start: number;
  end: number;
}

function withoutMargins(lines: Piece[], { gutterPt, start, end }: Zone, heightPt: number): Zone {
  const gapAbove = (at: number) =>
    at > 0 && at < lines.length ? gapBetween(lines[at - 1], lines[at]) : Infinity;
  function trim(edge: number, step: 1 | -1) {
    for (let count = MOST_MARGIN_ROWS; count > 0; count--) {
      if (gapAbove(edge + count * step) > heightPt * MARGIN_GAP) return edge + count * step;
    }
    // The short last line of a paragraph that spans the columns stays with it.
    return gapAbove(edge) + heightPt / 2 < gapAbove(edge + step) ? edge + step : edge;
  }
  return { gutterPt, start: trim(start, 1), end: trim(end, -1) };
}

function zonesAt(rows: Row[], gutterPt: number): Zone[] {
  const isCrossed = (row: Row) =>
    row.some(({ leftPt, rightPt }) => leftPt <= gutterPt && gutterPt <= rightPt);
  const zones: Zone[] = [];
  for (let start = 0, end = 0; start < rows.length; start = ++end) {
    while (end < rows.length && !isCrossed(rows[end])) end++;
    if (end - start >= FEWEST_ROWS) zones.push({ gutterPt, start, end });
  }
  return zones;
}

/** A zone, and its parts between wide gaps: short columns may stand under a table that shares their gutter. */
function withBlocks(lines: Piece[], zone: Zone, heightPt: number): Zone[] {
  const blocks: Zone[] = [];
  for (let { start } = zone, end = start + 1; end <= zone.end; end++) {
    if (end < zone.end && gapBetween(lines[end - 1], lines[end]) <= heightPt * MARGIN_GAP) continue;
    if (end - start >= FEWEST_ROWS) blocks.push({ ...zone, start, end });
    start = end;
  }
  return [zone, ...blocks];
}

/** The gutter that has the most lines of two columns beside it. */
function findGutter(rows: Row[]): Zone | null {
  const lines = rows.map(joinPieces);
  const { leftPt, rightPt, heightPt } = joinPieces(lines);
  const tried = new Set<string>();
  let best: { zone: Zone | null; count: number } = { zone: null, count: 0 };

  for (let gutterPt = leftPt; gutterPt < rightPt; gutterPt += Math.max(1, heightPt / 2)) {
    for (const whole of zonesAt(rows, gutterPt).flatMap((zone) =>
      withBlocks(lines, zone, heightPt),
    )) {
      const zone = withoutMargins(lines, whole, heightPt);
      const sides: Sides[] = [];
      let [placeSum, leftCount, rightCount] = [0, 0, 0];
      for (const row of rows.slice(zone.start, zone.end)) {
        let place = 0;
        while (place < row.length && row[place].leftPt < gutterPt) place++;
        sides.push([row[place - 1], row[place]]);
        if (place > 0) leftCount++;
        if (place < row.length) rightCount++;
        placeSum += place;
      }
      const [key, count] = [`${zone.start} ${zone.end} ${placeSum}`, leftCount * rightCount];
      if (count > best.count && !tried.has(key) && areColumns(sides)) best = { zone, count };
      tried.add(key);
    }
  }
  return best.zone;
}

/** A page's columns, and what spans them above and below, in reading order. */
export function intoColumns(pieces: Piece[]): Row[][] {
  if (pieces.length === 0) return [];
  const rows = intoRows(pieces);
  const zone = findGutter(rows);
  if (!zone) return [rows];
  const beside = rows.slice(zone.start, zone.end).flat();
  return [
    rows.slice(0, zone.start).flat(),
    beside.filter(({ leftPt }) => leftPt < zone.gutterPt),
    beside.filter(({ leftPt }) => leftPt >= zone.gutterPt),
    rows.slice(zone.end).flat(),
  ].flatMap(intoColumns);
}
