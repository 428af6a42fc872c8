// What is left of a scan once its words are wiped away: signatures, stamps, photos and rules.
import type { ObjectRange, PageBox, PagePicture } from '@/domain/pageContent';
import { areaOf, boundsOf, boxOfPage, grown, overlapOf, scaled, touches } from '@/utils/pageBoxes';

import { type PagePixels, sizeOfLoadedPage } from '../draw';
import type { Pdfium } from '../pdfium';
import { drawObjects, type ListedPage } from './drawObjects';
import { type HostImage, imageOf } from './images';
import { TEXT_OBJECT } from './objects';
import { whitenPaper, wipe } from './paper';

// 150 dpi on an A4 page.
const PAGE_PIXELS = 2_200_000;
const MOST_PX_PER_PT = 5;
const CELL_PX = 8;
// Of 255, in the darkest channel. Show-through and grain are lighter.
const INK_LEVEL = 205;
const LEAST_INK_IN_CELL_PX = 3;
// About a bullet's worth. Less is dust.
const LEAST_INK_PX = 40;
// Strokes this many cells apart belong to one picture.
const REACH_CELLS = 2;

/** The boxes around the ink, in pixels. */
function findIslands({ widthPx, heightPx, rgba }: PagePixels): PageBox[] {
  const [columns, rows] = [Math.ceil(widthPx / CELL_PX), Math.ceil(heightPx / CELL_PX)];
  const ink = new Uint8Array(columns * rows);
  for (let y = 0, at = 0; y < heightPx; y++) {
    const rowStart = Math.floor(y / CELL_PX) * columns;
    for (let x = 0; x < widthPx; x++, at += 4) {
      if (Math.min(rgba[at], rgba[at + 1], rgba[at + 2]) < INK_LEVEL) {
        ink[rowStart + Math.floor(x / CELL_PX)]++;
      }
    }
  }

  function takeIsland(start: number) {
    const cells: PageBox[] = [];
    let inkPx = 0;
    function take(x: number, y: number) {
      if (x < 0 || x >= columns || !(ink[y * columns + x] >= LEAST_INK_IN_CELL_PX)) return;
      inkPx += ink[y * columns + x];
      ink[y * columns + x] = 0;
      cells.push({ leftPt: x, topPt: y, rightPt: x + 1, bottomPt: y + 1 });
    }
    take(start % columns, Math.floor(start / columns));
    for (const { leftPt: x, topPt: y } of cells) {
      for (let down = -REACH_CELLS; down <= REACH_CELLS; down++) {
        for (let across = -REACH_CELLS; across <= REACH_CELLS; across++) take(x + across, y + down);
      }
    }
    return inkPx >= LEAST_INK_PX ? scaled(grown(boundsOf(cells), 0.5), CELL_PX) : null;
  }

  let islands: PageBox[] = [];
  ink.forEach((count, cell) => {
    const island = count >= LEAST_INK_IN_CELL_PX && takeIsland(cell);
    if (!island) return;
    const met = islands.filter((other) => touches(other, island));
    islands = [...islands.filter((other) => !met.includes(other)), boundsOf([island, ...met])];
  });
  const whole = boxOfPage({ widthPt: widthPx, heightPt: heightPx });
  return islands.map((island) => overlapOf(island, whole));
}

function cutOut(from: PagePixels, { leftPt: x, topPt: y, rightPt, bottomPt }: PageBox): PagePixels {
  const [widthPx, heightPx] = [rightPt - x, bottomPt - y];
  const rgba = new Uint8ClampedArray(widthPx * heightPx * 4);
  for (let row = 0; row < heightPx; row++) {
    const start = ((y + row) * from.widthPx + x) * 4;
    rgba.set(from.rgba.subarray(start, start + widthPx * 4), row * widthPx * 4);
  }
  return { widthPx, heightPx, rgba };
}

export function drawRemains(
  pdfium: Pdfium,
  page: ListedPage,
  words: PageBox[],
): PagePicture<HostImage>[] {
  const box = boxOfPage(sizeOfLoadedPage(pdfium, page.page));
  const pxPerPt = Math.min(MOST_PX_PER_PT, Math.sqrt(PAGE_PIXELS / areaOf(box)));
  const objects = page.objects.flatMap(({ type }, number): ObjectRange[] =>
    type === TEXT_OBJECT ? [] : [[number, number]],
  );
  const pixels = drawObjects(pdfium, page, { box, objects }, pxPerPt);
  const wordsInPixels = words.map((word) => scaled(word, pxPerPt));
  whitenPaper(pixels, wordsInPixels);
  for (const word of wordsInPixels) wipe(pixels, word);
  return findIslands(pixels).flatMap((island) => {
    const image = imageOf(pdfium, cutOut(pixels, island));
    return image ? [{ box: scaled(island, 1 / pxPerPt), image }] : [];
  });
}
