import type { SkRect } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';

import type { Grid } from './grid';

// About 40 ms of drawing where Skia is slowest, on a browser's CPU.
const BAND_PIXELS = 160_000;

/** Full-width rows of a page, and the parts of them that are worth drawing. */
export interface Band {
  topPx: number;
  heightPx: number;
  areas: SkRect[];
}

/** Where each of `count` equal parts of a side begins, and then where the last one ends. */
export const cutsOf = (sidePx: number, count: number) =>
  Array.from({ length: count + 1 }, (_, index) => Math.round((index * sidePx) / count));

export function wholeBands({ widthPx, heightPx }: PixelSize): Band[] {
  const cuts = cutsOf(heightPx, Math.ceil((widthPx * heightPx) / BAND_PIXELS));
  return cuts.slice(1).map((bottom, index) => {
    const area = { x: 0, y: cuts[index], width: widthPx, height: bottom - cuts[index] };
    return { topPx: area.y, heightPx: area.height, areas: [area] };
  });
}

/** Bands of whole grid rows that cover the marked cells. Most of a page is bare, and is left out. */
export function markedBands(size: PixelSize, { columns, rows }: Grid, marked: Uint8Array): Band[] {
  const lefts = cutsOf(size.widthPx, columns);
  const tops = cutsOf(size.heightPx, rows);
  const bands: Band[] = [];
  let band: Band | undefined;
  for (let row = 0; row < rows; row++) {
    const y = tops[row];
    const height = tops[row + 1] - y;
    const cells = marked.subarray(row * columns, (row + 1) * columns);
    let from = cells.indexOf(1);
    if (from < 0 || height === 0) continue;
    if (!band || band.topPx + band.heightPx < y || band.heightPx * size.widthPx >= BAND_PIXELS) {
      band = { topPx: y, heightPx: 0, areas: [] };
      bands.push(band);
    }
    band.heightPx += height;
    while (from >= 0) {
      const gap = cells.indexOf(0, from);
      const to = gap < 0 ? columns : gap;
      band.areas.push({ x: lefts[from], y, width: lefts[to] - lefts[from], height });
      from = cells.indexOf(1, to);
    }
  }
  return bands;
}
