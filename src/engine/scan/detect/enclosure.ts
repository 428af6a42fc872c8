import type { Task } from '@/domain/task';

import { colourAt, colourGap, type ColourPlanes } from './colours';
import { inSlices } from './slices';

// Uneven light changes a desk by up to this many grey levels from cell to cell, at no cost.
const FREE_STEP = 3;
// Each sweep lets a path turn once more; a desk seldom needs more to get round its clutter.
const SWEEPS = 4;

/**
 * For each cell, the least colour change on any path to it from the photo's border.
 * The desk is reached for next to nothing, and a page only by crossing its edge.
 */
export async function measureEnclosure(ground: ColourPlanes, task: Task): Promise<Float32Array> {
  const { widthPx: columns, heightPx: rows } = ground;
  const enclosure = new Float32Array(columns * rows);
  const costRight = new Float32Array(columns * rows);
  const costDown = new Float32Array(columns * rows);

  await inSlices(task, 0, rows - 1, (row) => {
    if (row > 0) enclosure.fill(Infinity, row * columns + 1, (row + 1) * columns - 1);
    for (let at = row * columns; at < (row + 1) * columns - 1; at++) {
      const here = colourAt(ground, at);
      costRight[at] = Math.max(0, colourGap(here, colourAt(ground, at + 1)) - FREE_STEP);
      costDown[at] = Math.max(0, colourGap(here, colourAt(ground, at + columns)) - FREE_STEP);
    }
  });

  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    await inSlices(task, 1, rows - 1, (row) => {
      for (let step = row * columns + 1; step < (row + 1) * columns - 1; step++) {
        const at = sweep % 2 === 0 ? step : enclosure.length - 1 - step;
        enclosure[at] = Math.min(
          enclosure[at - 1] + costRight[at - 1],
          enclosure[at + 1] + costRight[at],
          enclosure[at - columns] + costDown[at - columns],
          enclosure[at + columns] + costDown[at],
        );
      }
    });
  }
  return enclosure;
}
