import type { Bilevel } from '@/engine/graphics/bilevel';

import type { InkLevels } from './inkLevels';
import type { Strip } from './strokes';

/** A stretch of inked cells, and the threshold on each of their sides. */
interface Span {
  /** Where the green byte of the pixel after each side lies in its row. */
  sides: number[];
  levels: number[];
  /** How each level changes on the way to the row of cells above, and to the one below. */
  upward: number[];
  downward: number[];
}

function findSpans(row: number, lefts: number[], { inked, thresholds }: InkLevels) {
  const columns = lefts.length - 1;
  const first = row * columns;
  const up = row > 0 ? columns : 0;
  const down = first + columns < inked.length ? columns : 0;
  const spans: Span[] = [];
  let span: Span | undefined;
  for (let side = 0; side <= columns; side++) {
    const goesOn = side < columns && inked[first + side];
    if (!span && !goesOn) continue;
    if (!span) spans.push((span = { sides: [], levels: [], upward: [], downward: [] }));
    const left = first + (side > 0 ? side - 1 : 0);
    const right = first + (side < columns ? side : side - 1);
    const level = (thresholds[left] + thresholds[right]) / 2;
    span.sides.push(lefts[side] * 4 + 1);
    span.levels.push(level);
    span.upward.push((thresholds[left - up] + thresholds[right - up]) / 2 - level);
    span.downward.push((thresholds[left + down] + thresholds[right + down]) / 2 - level);
    if (!goesOn) span = undefined;
  }
  return spans;
}

/** `offset` is how far the line lies below the middle of its cells, from -0.5 to 0.5. */
function traceLine(line: Uint8Array, spans: Span[], offset: number, edges: Uint16Array) {
  const lean = Math.abs(offset);
  let count = 0;
  for (const { sides, levels, upward, downward } of spans) {
    const changes = offset < 0 ? upward : downward;
    let at = sides[0] | 0;
    let threshold = levels[0] + lean * changes[0];
    for (let side = 1, end = sides.length; side < end; side++) {
      const stop = sides[side] | 0;
      const slope = (4 * (levels[side] + lean * changes[side] - threshold)) / (stop - at);
      while (at < stop) {
        if (count & 1) for (; at < stop && line[at] < threshold; at += 4) threshold += slope;
        else for (; at < stop && line[at] >= threshold; at += 4) threshold += slope;
        if (at < stop) {
          edges[count++] = at >> 2;
          at += 4;
          threshold += slope;
        }
      }
    }
    if (count & 1) edges[count++] = at >> 2;
  }
  return edges.slice(0, count);
}

/** Writes a strip's black runs. A threshold holds at its cell's middle and slides between them. */
export function traceRuns(strip: Strip, lefts: number[], levels: InkLevels, page: Bilevel) {
  const spans = findSpans(strip.row, lefts, levels);
  const rowBytes = page.widthPx * 4;
  const heightPx = strip.rgba.length / rowBytes;
  const edges = new Uint16Array(page.widthPx + 1);
  for (let y = 0; y < heightPx; y++) {
    const line = strip.rgba.subarray(y * rowBytes, (y + 1) * rowBytes);
    page.rows[strip.topPx + y] = traceLine(line, spans, (y + 0.5) / heightPx - 0.5, edges);
  }
}
