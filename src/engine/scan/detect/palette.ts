import type { Task } from '@/domain/task';

import { CHANNELS, meanColour, type Colour, type ColourPlanes } from './colours';

// Enough for paper and desk, each in light and shade, and a few other things.
export const PALETTE_SIZE = 8;
// Light varies across one surface far more than tint does.
const LIGHT_WEIGHT = 0.4;
// A prime, so that the sampled cells do not line up in columns.
const SAMPLE_STRIDE = 11;

/** The index of the palette colour that is closest to a pixel's. */
export function nearestColour(palette: Colour[], planes: ColourPlanes, at: number): number {
  const light = planes.light[at];
  const red = planes.red[at];
  const yellow = planes.yellow[at];
  let nearest = 0;
  let least = Infinity;
  for (let index = 0; index < palette.length; index++) {
    const colour = palette[index];
    const l = colour.light - light;
    const r = colour.red - red;
    const y = colour.yellow - yellow;
    const gap = LIGHT_WEIGHT * l * l + r * r + y * y;
    if (gap >= least) continue;
    least = gap;
    nearest = index;
  }
  return nearest;
}

/** Some cells, with the channel in which they differ most. */
function describeGroup(ground: ColourPlanes, cells: number[]) {
  const mean = meanColour(ground, cells);
  const scatters = CHANNELS.map((channel) => {
    const gaps = cells.map((at) => ground[channel][at] - mean[channel]);
    return gaps.reduce((sum, gap) => sum + gap * gap, 0) * (channel === 'light' ? LIGHT_WEIGHT : 1);
  });
  const scatter = Math.max(...scatters);
  return { cells, mean, scatter, channel: CHANNELS[scatters.indexOf(scatter)] };
}

/** The photo's main colours: the most varied group is halved until there are enough. */
export async function choosePalette(ground: ColourPlanes, task: Task): Promise<Colour[]> {
  const sample: number[] = [];
  for (let at = 0; at < ground.light.length; at += SAMPLE_STRIDE) sample.push(at);
  let groups = [describeGroup(ground, sample)];
  while (groups.length < PALETTE_SIZE) {
    const widest = groups.reduce((a, b) => (b.scatter > a.scatter ? b : a));
    const isLow = (at: number) => ground[widest.channel][at] < widest.mean[widest.channel];
    const halves = [widest.cells.filter(isLow), widest.cells.filter((at) => !isLow(at))];
    if (halves.some((half) => half.length === 0)) break;
    groups = groups
      .filter((group) => group !== widest)
      .concat(halves.map((half) => describeGroup(ground, half)));
    await task.checkpoint();
  }
  return groups.map((group) => group.mean);
}
