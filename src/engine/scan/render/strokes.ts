import type { Field } from './grid';

// Across a cell. They are scattered over its rows and columns, so no ruled line slips between.
const PROBES_PER_CELL = 4;

/** The full-size pixels of one row of cells. Their green byte holds the grey. */
export interface Strip {
  row: number;
  topPx: number;
  rgba: Uint8Array;
}

/** What each cell holds at full size, as shares of its ground. */
export interface Strokes {
  /** How far its darkest pixel lies under the ground. */
  strength: Field;
  /** Its steepest step between neighbouring probes. */
  edge: Field;
}

export function probeStrokes(
  { row, rgba }: Strip,
  lefts: number[],
  marked: Uint8Array,
  ground: Field,
  { strength, edge }: Strokes,
) {
  const columns = lefts.length - 1;
  const rowBytes = lefts[columns] * 4;
  const stridePx = Math.max(1, Math.round(lefts[columns] / columns / PROBES_PER_CELL));
  const across = stridePx * 4;
  const down = stridePx * rowBytes;
  const gap = stridePx * across;
  const end = rgba.length;
  for (let column = 0, cell = row * columns; column < columns; column++, cell++) {
    if (!marked[cell]) continue;
    const left = lefts[column] * 4 + 1;
    const right = lefts[column + 1] * 4 + 1;
    const drawnTo = column + 1 < columns && marked[cell + 1] ? right : right - across;
    let least = 255;
    let steepest = 0;
    for (
      let line = 0, stagger = 0;
      line < end;
      line += rowBytes, stagger = (stagger + across + 4) % gap
    ) {
      const vertical = line + down < end ? down : line >= down ? -down : 0;
      const reach = line + drawnTo;
      for (let at = line + left + stagger, stop = line + right; at < stop; at += gap) {
        const grey = rgba[at];
        if (grey < least) least = grey;
        const stepX = at < reach ? rgba[at + across] - grey : 0;
        const stepY = rgba[at + vertical] - grey;
        const slope = stepX * stepX + stepY * stepY;
        if (slope > steepest) steepest = slope;
      }
    }
    const level = ground[cell];
    if (least < level) strength[cell] = 1 - least / level;
    edge[cell] = Math.sqrt(steepest) / level;
  }
}
