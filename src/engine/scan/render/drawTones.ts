import type { PixelSize } from '@/domain/geometry';
import type { GreyPixels, Pixels } from '@/engine/graphics/pixels';

import { markedBands, wholeBands, type Band } from './bands';
import { quantile, type Field } from './grid';
import type { Light } from './light';
import { paintBands, type Sheet, type Toning } from './painter';
import { sparePictures } from './pictures';
import { toneMatrix } from './toneMatrix';
import { chooseWhiteMargins, WHITE_MARGIN } from './whiteMargins';

// Cameras lift black ink to grey. This share of the page's darker ink is taken off again.
const BLACK_SHARE = 0.62;
const DARKER_INK = 0.15;
// Pictures would lose their shadows, so black falls as they come to cover a tenth of the page.
const HIGHEST_BLACK = { ofText: 0.45, ofPictures: 0.14 };
const PICTURE_SHARE = 0.1;

function chooseBlack(inkDepths: Field, paperShare: number) {
  const { ofText, ofPictures } = HIGHEST_BLACK;
  const highest = ofText - (ofText - ofPictures) * Math.min(1, (1 - paperShare) / PICTURE_SHARE);
  return Math.min(highest, BLACK_SHARE * (1 - quantile(inkDepths, 1 - DARKER_INK, WHITE_MARGIN)));
}

/** The shade that whitens the paper, and which cells hold anything that stays darker than white. */
async function planShade({ task }: Sheet, light: Light) {
  const { columns, rows, isDesk, darkest } = light;
  const { paper, isPaper } = await sparePictures(light, task);
  await task.checkpoint();
  const margins = isPaper && chooseWhiteMargins(light);
  await task.checkpoint();
  const [red, green, blue] = paper;
  const count = columns * rows;
  const shade = new Uint32Array(count);
  const marked = new Uint8Array(count);
  const inkDepths = new Float64Array(count);
  let paperCount = 0;
  for (let at = 0; at < count; at++) {
    const white = margins ? 1 - margins[at] : 1;
    const r = red[at] * white;
    const g = green[at] * white;
    const b = blue[at] * white;
    shade[at] = ~((r + 0.5) | ((g + 0.5) << 8) | ((b + 0.5) << 16));
    const pixel = darkest[at];
    const tone = ((pixel >> 8) & 255) / g;
    if (light.isPaper?.[at]) {
      paperCount++;
      inkDepths[at] = 1 - tone;
    }
    if (isDesk[at]) continue;
    // A fine line is paler in the survey than on the page, so half the margin is enough to count.
    const bare = (1 + 1 / white) / 2;
    if (tone < bare || (pixel & 255) < r * bare || ((pixel >> 16) & 255) < b * bare) marked[at] = 1;
  }
  return {
    shade: { widthPx: columns, heightPx: rows, rgba: new Uint8Array(shade.buffer) },
    black: isPaper ? chooseBlack(inkDepths, paperCount / count) : 0,
    marked,
  };
}

async function paintColour(sheet: Sheet, size: PixelSize, toning: Toning, bands: Band[]) {
  const rgba = new Uint8Array(size.widthPx * size.heightPx * 4);
  new Int32Array(rgba.buffer).fill(-1);
  await paintBands(sheet, size, toning, bands, (band, { topPx }) =>
    rgba.set(band, topPx * size.widthPx * 4),
  );
  return { ...size, rgba };
}

export const drawOriginal = (sheet: Sheet, size: PixelSize): Promise<Pixels> =>
  paintColour(sheet, size, {}, wholeBands(size));

export async function drawEnhanced(sheet: Sheet, size: PixelSize, light: Light): Promise<Pixels> {
  const { shade, black, marked } = await planShade(sheet, light);
  // Stretching the tones stretches colour too, which would tint black ink; most is taken back.
  const toning = { shade, matrix: toneMatrix(black, 1 - 0.8 * black) };
  return paintColour(sheet, size, toning, markedBands(size, light, marked));
}

function copyGrey(rgba: Uint8Array, { topPx, areas }: Band, { widthPx, grey }: GreyPixels) {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  for (const { x, y, width, height } of areas) {
    for (let row = y; row < y + height; row++) {
      const from = (row - topPx) * widthPx + x;
      // Setting bytes from words keeps each word's first byte, in a native loop.
      grey.set(pixels.subarray(from, from + width), row * widthPx + x);
    }
  }
}

export async function drawGrayscale(sheet: Sheet, size: PixelSize, light: Light) {
  const { shade, black, marked } = await planShade(sheet, light);
  const page = { ...size, grey: new Uint8Array(size.widthPx * size.heightPx).fill(255) };
  const toning = { shade, matrix: toneMatrix(black, 0) };
  await paintBands(sheet, size, toning, markedBands(size, light, marked), (rgba, band) =>
    copyGrey(rgba, band, page),
  );
  return page;
}
