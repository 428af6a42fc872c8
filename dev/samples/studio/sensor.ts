import type { PixelSize } from '@/domain/geometry';
import type { Pixels } from '@/engine/graphics/pixels';

import type { Rgb } from './color';
import { hash } from './noise';

/** The share of the light that a lens loses in the photo's corners. */
const VIGNETTE = 0.11;
const GRAIN_LEVELS = 4;
/** A lens is softer toward its rim: the share of a pixel that comes from its neighbours. */
const SOFTNESS = { middle: 0.2, rim: 0.8 };

/** Records a view as a phone would: a little soft, darker toward the corners, and grainy. */
export function expose(size: PixelSize, colorAt: (xPx: number, yPx: number) => Rgb): Pixels {
  const { widthPx, heightPx } = size;
  const sharp = new Float32Array(widthPx * heightPx * 4);
  for (let y = 0, at = 0; y < heightPx; y++) {
    for (let x = 0; x < widthPx; x++, at += 4) {
      const color = colorAt(x + 0.5, y + 0.5);
      for (let channel = 0; channel < 3; channel++) sharp[at + channel] = color[channel];
    }
  }

  const recorded = new Uint8ClampedArray(sharp.length).fill(255);
  const squaredDiagonal = widthPx ** 2 + heightPx ** 2;
  for (let y = 0, at = 0; y < heightPx; y++) {
    const up = y > 0 ? widthPx * 4 : 0;
    const down = y < heightPx - 1 ? widthPx * 4 : 0;
    for (let x = 0; x < widthPx; x++, at += 4) {
      const left = x > 0 ? 4 : 0;
      const right = x < widthPx - 1 ? 4 : 0;
      const towardRim = ((2 * x - widthPx) ** 2 + (2 * y - heightPx) ** 2) / squaredDiagonal;
      const softness = SOFTNESS.middle + (SOFTNESS.rim - SOFTNESS.middle) * towardRim;
      const grain = (hash(x, y) - hash(y, -x)) * GRAIN_LEVELS;
      for (let i = at; i < at + 3; i++) {
        const around = (sharp[i - up] + sharp[i + down] + sharp[i - left] + sharp[i + right]) / 4;
        const soft = sharp[i] + (around - sharp[i]) * softness;
        recorded[i] = soft * (1 - VIGNETTE * towardRim) + grain;
      }
    }
  }
  return { widthPx, heightPx, rgba: new Uint8Array(recorded.buffer) };
}
