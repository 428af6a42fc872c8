// Each function changes pixels in place. Boxes here are in pixels.
import type { PageBox } from '@/domain/pageContent';

import type { PagePixels } from '../draw';

const SAMPLES_ALONG_SIDE = 8;
// Darker than this, the ground is the page's design and not its paper.
const DARKEST_PAPER = 150;
// Paper's grain lies within this of its middle tone.
const GRAIN = 8;

const medianColour = (colours: ArrayLike<number>[]) =>
  [0, 1, 2].map(
    (channel) => colours.map((one) => one[channel]).sort((a, b) => a - b)[colours.length >> 1],
  );

function edgesOf({ widthPx, heightPx }: PagePixels, box: PageBox) {
  const within = (value: number, size: number) =>
    Math.min(size - 1, Math.max(0, Math.round(value)));
  const [left, right] = [within(box.leftPt, widthPx), within(box.rightPt, widthPx)];
  return { left, right, top: within(box.topPt, heightPx), bottom: within(box.bottomPt, heightPx) };
}

function groundAround(pixels: PagePixels, box: PageBox) {
  const { left, right, top, bottom } = edgesOf(pixels, box);
  const samples = [top, bottom].flatMap((y) =>
    Array.from({ length: SAMPLES_ALONG_SIDE + 1 }, (_, step) => {
      const x = Math.round(left + ((right - left) * step) / SAMPLES_ALONG_SIDE);
      return pixels.rgba.subarray((y * pixels.widthPx + x) * 4);
    }),
  );
  return medianColour(samples);
}

/** Makes the page opaque, and the paper around its words white. */
export function whitenPaper(pixels: PagePixels, words: PageBox[]) {
  const { rgba } = pixels;
  const paper = medianColour(words.map((word) => groundAround(pixels, word)));
  const isPaper = paper.every((level) => level >= DARKEST_PAPER);
  const gains = paper.map((level) => (isPaper ? 255 / (level - GRAIN) : 1));
  for (let at = 0; at < rgba.length; at += 4) {
    const cover = rgba[at + 3] / 255;
    for (let channel = 0; channel < 3; channel++) {
      rgba[at + channel] = rgba[at + channel] * gains[channel] * cover + 255 * (1 - cover);
    }
    rgba[at + 3] = 255;
  }
}

/** Paints over a word in the colour that surrounds it. */
export function wipe(pixels: PagePixels, word: PageBox) {
  const { left, right, top, bottom } = edgesOf(pixels, word);
  const [red, green, blue] = groundAround(pixels, word);
  const packed = new Uint32Array(pixels.rgba.buffer);
  for (let y = top; y <= bottom; y++) {
    const start = y * pixels.widthPx;
    packed.fill(0xff000000 | (blue << 16) | (green << 8) | red, start + left, start + right + 1);
  }
}
