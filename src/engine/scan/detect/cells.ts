import type { Task } from '@/domain/task';

import { createPlanes, type ColourPlanes } from './colours';
import type { Edges } from './edges';
import { norm, squash } from './plane';
import { inSlices } from './slices';

// Regions need no detail, and a cell this wide nearly always holds some bare paper.
export const CELL_PX = 4;
// A stroke is darker than what lies this far away on both sides of it.
const STROKE_REACH_PX = 2;
// Shallower dips, in grey levels, are noise and grain.
const FAINTEST_STROKE = 4;
const CROSSWISE_NOISE = 1.5;
// The share of its light that a cell of faint print loses to strokes.
const TYPICAL_INK = 0.02;

export interface Cells {
  /** One pixel a cell: the colour of its brightest pixel, which leaves print out. */
  ground: ColourPlanes;
  /** 0–1: how much print each cell holds, as thin dark strokes in more than one direction. */
  ink: Float32Array;
}

/** A cell's colour steps against its main direction: letters have them, lines do not. */
function crosswiseStep({ widthPx, strength, normalX, normalY }: Edges, first: number): number {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let start = first; start < first + CELL_PX * widthPx; start += widthPx) {
    for (let at = start; at < start + CELL_PX; at++) {
      const x = strength[at] * normalX[at];
      const y = strength[at] * normalY[at];
      xx += x * x;
      xy += x * y;
      yy += y * y;
    }
  }
  return Math.sqrt(Math.max(0, (xx + yy) / 2 - norm((xx - yy) / 2, xy))) / CELL_PX;
}

function summariseRow(planes: ColourPlanes, edges: Edges, { ground, ink }: Cells, row: number) {
  const { widthPx, heightPx, light } = planes;
  const reachDown = STROKE_REACH_PX * widthPx;
  for (let column = 0; column < ground.widthPx; column++) {
    const first = (row * widthPx + column) * CELL_PX;
    let brightest = first;
    let strokes = 0;
    for (let y = row * CELL_PX; y < (row + 1) * CELL_PX; y++) {
      const isRim = y < STROKE_REACH_PX || y >= heightPx - STROKE_REACH_PX;
      for (let x = column * CELL_PX, end = x + CELL_PX; x < end; x++) {
        const at = y * widthPx + x;
        const here = light[at];
        if (here > light[brightest]) brightest = at;
        if (isRim || x < STROKE_REACH_PX || x >= widthPx - STROKE_REACH_PX) continue;
        const left = light[at - STROKE_REACH_PX];
        const right = light[at + STROKE_REACH_PX];
        const above = light[at - reachDown];
        const below = light[at + reachDown];
        const level = left < right ? left : right;
        const upright = above < below ? above : below;
        const dip = (level > upright ? level : upright) - here - FAINTEST_STROKE;
        if (dip > 0) strokes += dip;
      }
    }
    const cell = row * ground.widthPx + column;
    ground.light[cell] = light[brightest];
    ground.red[cell] = planes.red[brightest];
    ground.yellow[cell] = planes.yellow[brightest];
    if (strokes === 0) continue;
    const print = Math.min(
      strokes / (CELL_PX * CELL_PX),
      crosswiseStep(edges, first) - CROSSWISE_NOISE,
    );
    ink[cell] = squash(Math.max(0, print) / (light[brightest] + 1), TYPICAL_INK);
  }
}

export async function summariseCells(
  planes: ColourPlanes,
  edges: Edges,
  task: Task,
): Promise<Cells> {
  const columns = Math.floor(planes.widthPx / CELL_PX);
  const rows = Math.floor(planes.heightPx / CELL_PX);
  const cells = { ground: createPlanes(columns, rows), ink: new Float32Array(columns * rows) };
  await inSlices(task, 0, rows, (row) => summariseRow(planes, edges, cells, row));
  return cells;
}
