import type { Pixels } from '@/engine/graphics/pixels';

import { pixelAt } from './colours';
import { pointAt, type Line, type Point } from './plane';

// In pixels of the small copy: how far a course can be off the page's edge as a whole,
// and how far the edge can wander about that.
const SHIFT_PX = 2;
const WANDER_PX = 1.5;
// Neighbours along the edge are summed to quieten the large copy's noise.
const ALONG_PX = [-4, -2, 0, 2, 4];

type Rgb = [number, number, number];

const dot = (a: Rgb, b: Rgb) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const indexOfMax = (values: number[]) => values.indexOf(Math.max(...values));

/** The colour step at each pixel across a station, from `-reachPx` to `reachPx`. */
function stepsAcross(large: Pixels, { x, y, dx, dy }: Line, reachPx: number): Rgb[] {
  const colours: Rgb[] = [];
  for (let offset = -reachPx - 1; offset <= reachPx + 1; offset++) {
    const sum: Rgb = [0, 0, 0];
    for (const ahead of ALONG_PX) {
      const at = 4 * pixelAt(large, x + dx * ahead - dy * offset, y + dy * ahead + dx * offset);
      for (let channel = 0; channel < 3; channel++) sum[channel] += large.rgba[at + channel];
    }
    colours.push(sum);
  }
  return colours.slice(2).map((after, index) => {
    const before = colours[index];
    return [after[0] - before[0], after[1] - before[1], after[2] - before[2]];
  });
}

/**
 * Where the page's edge crosses each station of a side, or null where it does not show.
 * The sharpest step that the stations share is the edge: print differs between them, and the
 * far rim of a shadow is softer.
 */
export function findEdgePoints(large: Pixels, stations: Line[], scale: number): (Point | null)[] {
  const shiftPx = Math.ceil(SHIFT_PX * scale);
  const wanderPx = Math.ceil(WANDER_PX * scale);
  const rows = stations.map((station) => stepsAcross(large, station, shiftPx + wanderPx));
  const shared = Array.from({ length: 2 * shiftPx + 1 }, (_, index): Rgb => {
    const total = (channel: number) =>
      rows.reduce((sum, row) => sum + row[index + wanderPx][channel], 0);
    return [total(0), total(1), total(2)];
  });
  // Nearness counts too, or a frame printed just inside the edge would take over.
  const best = indexOfMax(
    shared.map((step, index) => dot(step, step) * (shiftPx + 1 - Math.abs(index - shiftPx))),
  );

  return rows.map((row, station) => {
    const matches = row.slice(best, best + 2 * wanderPx + 1).map((step) => dot(step, shared[best]));
    const peak = indexOfMax(matches);
    const isFaint = matches[peak] * rows.length < dot(shared[best], shared[best]) / 4;
    if (isFaint || peak === 0 || peak === matches.length - 1) return null;
    const [before, here, after] = matches.slice(peak - 1, peak + 2);
    const fraction = (after - before) / (2 * (2 * here - before - after));
    return pointAt(stations[station], 0, best - shiftPx + peak - wanderPx + fraction);
  });
}
