// CanvasKit takes over a second to reduce or turn a 12-megapixel photo. With a JIT, loops are faster.
import type { PixelSize } from '@/domain/geometry';
import type { Pixels } from '@/engine/graphics/pixels';

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Uint32Array(buffer, byteOffset, length / 4);

/** Averages the pixels under each new one, so that fine print cannot alias. Takes premultiplied pixels. */
export function reduceByArea(from: Pixels, { widthPx, heightPx }: PixelSize): Pixels {
  if (widthPx === from.widthPx && heightPx === from.heightPx) return from;
  const source = wordsOf(from.rgba);
  const rgba = new Uint8Array(widthPx * heightPx * 4);
  const row = new Float32Array(from.widthPx * 4);
  const stepX = from.widthPx / widthPx;
  const stepY = from.heightPx / heightPx;

  for (let y = 0; y < heightPx; y++) {
    const top = y * stepY;
    const bottom = Math.min(top + stepY, from.heightPx);
    row.fill(0);
    for (let line = Math.floor(top); line < bottom; line++) {
      const share = (Math.min(line + 1, bottom) - Math.max(line, top)) / (stepX * stepY);
      addRow(row, source.subarray(line * from.widthPx, (line + 1) * from.widthPx), share);
    }
    narrowRow(row, rgba.subarray(y * widthPx * 4, (y + 1) * widthPx * 4), stepX);
  }
  return { widthPx, heightPx, rgba };
}

function addRow(sums: Float32Array, pixels: Uint32Array, share: number) {
  for (let x = 0, at = 0; x < pixels.length; x++, at += 4) {
    const pixel = pixels[x];
    sums[at] += (pixel & 0xff) * share;
    sums[at + 1] += ((pixel >>> 8) & 0xff) * share;
    sums[at + 2] += ((pixel >>> 16) & 0xff) * share;
    sums[at + 3] += (pixel >>> 24) * share;
  }
}

function narrowRow(sums: Float32Array, rgba: Uint8Array, step: number) {
  for (let at = 0; at < rgba.length; at += 4) {
    const left = (at / 4) * step;
    const right = Math.min(left + step, sums.length / 4);
    let red = 0.5;
    let green = 0.5;
    let blue = 0.5;
    let alpha = 0.5;
    for (let x = Math.floor(left); x < right; x++) {
      const share = Math.min(x + 1, right) - Math.max(x, left);
      red += sums[x * 4] * share;
      green += sums[x * 4 + 1] * share;
      blue += sums[x * 4 + 2] * share;
      alpha += sums[x * 4 + 3] * share;
    }
    rgba[at] = red;
    rgba[at + 1] = green;
    rgba[at + 2] = blue;
    rgba[at + 3] = alpha;
  }
}

/** Applies an EXIF orientation. */
export function turnUpright(from: Pixels, orientation: number): Pixels {
  if (orientation === 1) return from;
  const startsAtRight = [2, 3, 7, 8].includes(orientation);
  const startsAtBottom = [3, 4, 6, 7].includes(orientation);
  const across = startsAtRight ? -1 : 1;
  const down = startsAtBottom ? -from.widthPx : from.widthPx;
  const start =
    (startsAtRight ? from.widthPx - 1 : 0) +
    (startsAtBottom ? (from.heightPx - 1) * from.widthPx : 0);
  const [widthPx, heightPx, stepX, stepY] =
    orientation > 4
      ? [from.heightPx, from.widthPx, down, across]
      : [from.widthPx, from.heightPx, across, down];

  const source = wordsOf(from.rgba);
  const turned = new Uint32Array(source.length);
  for (let y = 0, at = 0; y < heightPx; y++) {
    for (let x = 0; x < widthPx; x++) turned[at++] = source[start + y * stepY + x * stepX];
  }
  return { widthPx, heightPx, rgba: new Uint8Array(turned.buffer) };
}
