import { fromBase64 } from '@exodus/bytes/base64.js';

import { type PageSize, WHOLE_PHOTO } from '@/domain/geometry';
import type { OpenPdf } from '@/domain/openPdf';
import type { Graphics } from '@/domain/ports/graphics';
import { RENDER_PREFIX, renderSizeOf } from '@/domain/ports/pdfReader';
import type { Task } from '@/domain/task';

import { type Pixels, readScaled } from '../../graphics/pixels';
import { POINTS_PER_INCH } from '../../paperSizes';
import { evenOut, type SheetPicture, withImage } from './sheetPicture';

const READING_DPI = 300;
// A small page may hold a large photo.
const LEAST_LONG_SIDE_PX = 2400;
const GLANCE_SIDE_PX = 384;
const TILE_PX = 16;
// In levels of green. A flatbed's paper is whiter than this, and varies by less than a speck does.
const WHITE_PAPER = 232;
const FAINTEST_MARK = 6;
const MOST_SHADED_SHARE = 0.1;

/** The lightest and the darkest level of each tile. */
function surveyTiles({ widthPx, heightPx, rgba }: Pixels) {
  const columns = Math.ceil(widthPx / TILE_PX);
  const lightest = new Uint8Array(columns * Math.ceil(heightPx / TILE_PX));
  const darkest = new Uint8Array(lightest.length).fill(255);
  for (let y = 0, at = 1; y < heightPx; y++) {
    const firstTile = Math.floor(y / TILE_PX) * columns;
    for (let x = 0; x < widthPx; x++, at += 4) {
      const tile = firstTile + ((x / TILE_PX) | 0);
      if (rgba[at] > lightest[tile]) lightest[tile] = rgba[at];
      if (rgba[at] < darkest[tile]) darkest[tile] = rgba[at];
    }
  }
  return { lightest, darkest };
}

/** Null for a blank page. Only a page whose paper is shaded, as a photo's is, is evened out. */
export async function drawPdfPage(
  graphics: Graphics,
  pdf: OpenPdf,
  { pageIndex, ...page }: PageSize & { pageIndex: number },
  task: Task,
): Promise<SheetPicture | null> {
  const longPt = Math.max(page.widthPt, page.heightPt);
  async function render(longSidePx: number): Promise<SheetPicture> {
    const widthPx = (longSidePx * page.widthPt) / longPt;
    const address = await pdf.renderPage({ pageIndex, widthPx });
    await task.checkpoint();
    const bytes = fromBase64(address.slice(RENDER_PREFIX.length));
    return { ...page, ...renderSizeOf(page, widthPx), bytes };
  }

  const glance = await render(GLANCE_SIDE_PX);
  const { lightest, darkest } = await withImage(graphics, glance.bytes, task, async (image) =>
    surveyTiles(readScaled(graphics, image, glance)),
  );
  if (lightest.every((level, tile) => level - darkest[tile] < FAINTEST_MARK)) return null;

  const whole = await render(
    Math.max(LEAST_LONG_SIDE_PX, (longPt * READING_DPI) / POINTS_PER_INCH),
  );
  const shaded = lightest.filter((level) => level < WHITE_PAPER);
  if (shaded.length <= lightest.length * MOST_SHADED_SHARE) return whole;
  const evened = await withImage(graphics, whole.bytes, task, (photo) =>
    evenOut(graphics, photo, { corners: WHOLE_PHOTO, rotation: 0 }, task),
  );
  return { ...evened, ...page };
}
