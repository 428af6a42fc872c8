import type { PageRequest } from '@/domain/openPdf';
import type { PageSize, PixelSize } from '@/domain/geometry';
import { renderSizeOf } from '@/domain/ports/pdfReader';

import type { LoadedPage } from './file';
import type { Pdfium, Pointer } from './pdfium';

export interface PagePixels extends PixelSize {
  rgba: Uint8ClampedArray<ArrayBuffer>;
}

/** At a phone's pixel density this shows no fringe on text, and a scan is a tenth of its PNG. */
export const JPEG_QUALITY = 0.9;

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const WITHOUT_ALPHA = 0;
const UNROTATED = 0;

function toRgba(bgrx: Uint32Array) {
  const rgba = new Uint32Array(bgrx.length);
  for (let i = 0; i < bgrx.length; i++) {
    const pixel = bgrx[i];
    rgba[i] = 0xff000000 | ((pixel & 0xff) << 16) | (pixel & 0xff00) | ((pixel >> 16) & 0xff);
  }
  return new Uint8ClampedArray(rgba.buffer);
}

export const sizeOfLoadedPage = (pdfium: Pdfium, page: Pointer): PageSize => ({
  widthPt: pdfium.FPDF_GetPageWidthF(page),
  heightPt: pdfium.FPDF_GetPageHeightF(page),
});

/** Draws part of a page on white, with its annotations and filled fields. */
export function drawPage(
  pdfium: Pdfium,
  { page, form }: LoadedPage,
  request: PageRequest,
): PagePixels {
  const pageSize = sizeOfLoadedPage(pdfium, page);
  const region = request.region ?? { leftPt: 0, topPt: 0, ...pageSize };
  const { widthPx, heightPx } = renderSizeOf(region, request.widthPx);
  const acrossPx = (lengthPt: number) => Math.round((lengthPt * widthPx) / region.widthPt);
  const downPx = (lengthPt: number) => Math.round((lengthPt * heightPx) / region.heightPt);
  // Where the whole page would lie on the bitmap, which clips it to the region.
  const placement = [
    -acrossPx(region.leftPt),
    -downPx(region.topPt),
    acrossPx(pageSize.widthPt),
    downPx(pageSize.heightPt),
  ] as const;

  const bitmap = pdfium.FPDFBitmap_Create(widthPx, heightPx, WITHOUT_ALPHA);
  if (!bitmap) throw new Error(`PDFium made no ${widthPx}×${heightPx} bitmap`);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, widthPx, heightPx, WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, page, ...placement, UNROTATED, WITH_ANNOTATIONS);
    pdfium.FPDF_FFLDraw(form, bitmap, page, ...placement, UNROTATED, WITH_ANNOTATIONS);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap) / 4;
    const bgrx = pdfium.pdfium.HEAPU32.subarray(start, start + widthPx * heightPx);
    return { widthPx, heightPx, rgba: toRgba(bgrx) };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
