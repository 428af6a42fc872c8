// Each function changes pixels in place. Boxes here are in pixels.
import type { PageBox } from '@/domain/pageContent';

import type { PagePixels } from '../draw';

const SAMPLES_ALONG_SIDE = 8;
// Darker than this, the ground is the page's design and not its paper.
const DARKEST_PAPER = 150;
// Paper's grain lies within this of its middle tone.
const GRAIN = 8;
const FAINTEST_INK = 40;
// In heights of a word.
const REACH_ACROSS = 0.6;
const REACH_DOWN = 0.25;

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

/** A word's box is seldom exact. Each edge that cuts ink moves out, if there is paper near. */
function edgesAroundInk(pixels: PagePixels, word: PageBox, ground: number) {
  const { widthPx, heightPx, rgba } = pixels;
  const edges = edgesOf(pixels, word);
  const lineHeightPx = edges.bottom - edges.top;

  function isClear(isUpright: boolean, at: number) {
    const [from, to] = isUpright ? [edges.top, edges.bottom] : [edges.left, edges.right];
    for (let along = from; along <= to; along++) {
      const pixel = isUpright ? along * widthPx + at : at * widthPx + along;
      if (Math.abs(rgba[pixel * 4 + 1] - ground) > FAINTEST_INK) return false;
    }
    return true;
  }

  for (const side of ['top', 'bottom', 'left', 'right'] as const) {
    const isUpright = side === 'left' || side === 'right';
    const step = side === 'top' || side === 'left' ? -1 : 1;
    const reachPx = lineHeightPx * (isUpright ? REACH_ACROSS : REACH_DOWN);
    for (let at = edges[side]; Math.abs(at - edges[side]) <= reachPx; at += step) {
      if (at < 0 || at >= (isUpright ? widthPx : heightPx)) break;
      if (!isClear(isUpright, at)) continue;
      edges[side] = at;
      break;
    }
  }
  return edges;
}

/** Paints over a word in the colour that surrounds it. */
export function wipe(pixels: PagePixels, word: PageBox) {
  const [red, green, blue] = groundAround(pixels, word);
  const { left, right, top, bottom } = edgesAroundInk(pixels, word, green);
  const packed = new Uint32Array(pixels.rgba.buffer);
  for (let y = top; y <= bottom; y++) {
    const start = y * pixels.widthPx;
    packed.fill(0xff000000 | (blue << 16) | (green << 8) | red, start + left, start + right + 1);
  }
}
