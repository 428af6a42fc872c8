import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { inSlices } from './slices';

/** Brightness, and two tints that are relative to it, so that a shadow hardly changes them. */
export interface Colour {
  light: number;
  red: number;
  yellow: number;
}

export const CHANNELS = ['light', 'red', 'yellow'] as const;

export type ColourPlanes = PixelSize & Record<keyof Colour, Float32Array>;

// White paper often differs from a white desk by tint alone, so there tint counts 1.3 times.
const TINT_GAIN = 360;
// Keeps the noise of dark pixels from passing for tint.
const DARK_FLOOR = 80;

function splitRow(rgba: Uint8Array, { widthPx, light, red, yellow }: ColourPlanes, y: number) {
  for (let at = y * widthPx, end = at + widthPx; at < end; at++) {
    const r = rgba[at * 4];
    const g = rgba[at * 4 + 1];
    const b = rgba[at * 4 + 2];
    const mean = (r + g + b) / 3;
    const gain = TINT_GAIN / (mean + DARK_FLOOR);
    light[at] = mean;
    red[at] = (r - g) * gain;
    yellow[at] = ((r + g) / 2 - b) * gain;
  }
}

export function createPlanes(widthPx: number, heightPx: number): ColourPlanes {
  const plane = () => new Float32Array(widthPx * heightPx);
  return { widthPx, heightPx, light: plane(), red: plane(), yellow: plane() };
}

export async function splitColours(pixels: Pixels, task: Task): Promise<ColourPlanes> {
  const planes = createPlanes(pixels.widthPx, pixels.heightPx);
  await inSlices(task, 0, pixels.heightPx, (y) => splitRow(pixels.rgba, planes, y));
  return planes;
}

/** The planes at half the width and height. */
export async function halve(planes: ColourPlanes, task: Task): Promise<ColourPlanes> {
  const { widthPx, heightPx } = planes;
  const half = createPlanes(widthPx >> 1, heightPx >> 1);
  await inSlices(task, 0, half.heightPx, (y) => {
    const end = (y + 1) * half.widthPx;
    for (const channel of CHANNELS) {
      const source = planes[channel];
      const target = half[channel];
      for (let at = y * half.widthPx, from = 2 * y * widthPx; at < end; at++, from += 2) {
        const below = from + widthPx;
        target[at] = (source[from] + source[from + 1] + source[below] + source[below + 1]) / 4;
      }
    }
  });
  return half;
}

/** The index of the pixel under a point, or of the nearest one when the point is outside. */
export function pixelAt({ widthPx, heightPx }: PixelSize, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= widthPx ? widthPx - 1 : x | 0;
  const row = y < 0 ? 0 : y >= heightPx ? heightPx - 1 : y | 0;
  return row * widthPx + column;
}

export const colourAt = ({ light, red, yellow }: ColourPlanes, at: number): Colour => ({
  light: light[at],
  red: red[at],
  yellow: yellow[at],
});

export function meanColour(planes: ColourPlanes, pixels: number[]): Colour {
  let light = 0;
  let red = 0;
  let yellow = 0;
  const count = pixels.length;
  for (let index = 0; index < count; index++) {
    const at = pixels[index];
    light += planes.light[at];
    red += planes.red[at];
    yellow += planes.yellow[at];
  }
  return { light: light / count, red: red / count, yellow: yellow / count };
}

export function colourGap(a: Colour, b: Colour): number {
  const light = a.light - b.light;
  const red = a.red - b.red;
  const yellow = a.yellow - b.yellow;
  return Math.sqrt(light * light + red * red + yellow * yellow);
}

export function tintGap(a: Colour, b: Colour): number {
  const red = a.red - b.red;
  const yellow = a.yellow - b.yellow;
  return Math.sqrt(red * red + yellow * yellow);
}
