import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import type { ColourPlanes } from './colours';
import { inSlices } from './slices';

export interface Edges extends PixelSize {
  /** The size of the colour step at each pixel, in grey levels. */
  strength: Float32Array;
  /** The unit vector across the step. Its sign means nothing. */
  normalX: Float32Array;
  normalY: Float32Array;
  /** Where the step peaks within this pixel, or 0 when it peaks in another. */
  crestX: Float32Array;
  crestY: Float32Array;
}

// Reducing the photo averages its noise away, so a step this faint can still be a page's edge.
const FAINTEST_STEP = 1.6;

/** Sobel's gradient of each plane, joined by Di Zenzo's rule. */
function measureRow({ widthPx, light, red, yellow }: ColourPlanes, edges: Edges, y: number) {
  const { strength, normalX, normalY } = edges;
  const { sqrt } = Math;
  for (let at = y * widthPx + 1, end = at + widthPx - 2; at < end; at++) {
    const above = at - widthPx;
    const below = at + widthPx;
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (let channel = 0; channel < 3; channel++) {
      const plane = channel === 0 ? light : channel === 1 ? red : yellow;
      const falling = plane[below + 1] - plane[above - 1];
      const rising = plane[above + 1] - plane[below - 1];
      const gx = falling + rising + 2 * (plane[at + 1] - plane[at - 1]);
      const gy = falling - rising + 2 * (plane[below] - plane[above]);
      xx += gx * gx;
      xy += gx * gy;
      yy += gy * gy;
    }
    const lean = (xx - yy) / 2;
    const spread = sqrt(lean * lean + xy * xy);
    const step = sqrt((xx + yy) / 2 + spread) / 4;
    strength[at] = step;
    if (step < FAINTEST_STEP || spread === 0) continue;
    const nx = lean > 0 ? spread + lean : xy;
    const ny = lean > 0 ? xy : spread - lean;
    const length = sqrt(nx * nx + ny * ny);
    normalX[at] = nx / length;
    normalY[at] = ny / length;
  }
}

function markCrests({ widthPx, strength, normalX, crestX, crestY }: Edges, y: number) {
  for (let x = 1, at = y * widthPx + 1; x < widthPx - 1; x++, at++) {
    const here = strength[at];
    if (here < FAINTEST_STEP) continue;
    const isUpright = normalX[at] * normalX[at] > 0.5;
    const stride = isUpright ? 1 : widthPx;
    const before = strength[at - stride];
    const after = strength[at + stride];
    if (here <= before || here < after) continue;
    const shift = (after - before) / (2 * (2 * here - before - after));
    crestX[at] = x + 0.5 + (isUpright ? shift : 0);
    crestY[at] = y + 0.5 + (isUpright ? 0 : shift);
  }
}

export async function findEdges(planes: ColourPlanes, task: Task): Promise<Edges> {
  const { widthPx, heightPx } = planes;
  const plane = () => new Float32Array(widthPx * heightPx);
  const edges: Edges = {
    widthPx,
    heightPx,
    strength: plane(),
    normalX: plane(),
    normalY: plane(),
    crestX: plane(),
    crestY: plane(),
  };
  await inSlices(task, 1, heightPx - 1, (y) => measureRow(planes, edges, y));
  await inSlices(task, 1, heightPx - 1, (y) => markCrests(edges, y));
  return edges;
}

// The sine of 22°: noise turns a faint edge's normal by about that much.
const MAX_TURN = 0.38;

/** The nearest pixel whose crest runs along (dx, dy) within `reachPx` of the point, or -1. */
export function crestNear(
  { widthPx, heightPx, normalX, normalY, crestX, crestY }: Edges,
  x: number,
  y: number,
  dx: number,
  dy: number,
  reachPx: number,
): number {
  if (x < 1 || y < 1 || x >= widthPx - 1 || y >= heightPx - 1) return -1;
  const stride = dx * dx > 0.5 ? widthPx : 1;
  const centre = (y | 0) * widthPx + (x | 0);
  let nearest = -1;
  let least = reachPx * reachPx;
  for (let at = centre - stride; at <= centre + stride; at += stride) {
    if (crestX[at] === 0) continue;
    const turn = normalX[at] * dx + normalY[at] * dy;
    if (turn > MAX_TURN || turn < -MAX_TURN) continue;
    const offset = (crestY[at] - y) * dx - (crestX[at] - x) * dy;
    if (offset * offset >= least) continue;
    least = offset * offset;
    nearest = at;
  }
  return nearest;
}
