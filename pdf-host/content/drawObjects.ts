import type { PagePart } from '@/domain/pageContent';
import { heightOf, widthOf } from '@/utils/pageBoxes';

import type { PagePixels } from '../draw';
import type { Pdfium, Pointer } from '../pdfium';
import type { PageObject } from './objects';

export interface ListedPage {
  page: Pointer;
  objects: PageObject[];
}

const WITH_ALPHA = 1;
const CLEAR = 0x00ffffff;
const RED_FIRST = 0x10;

/** Draws some of a page's objects on nothing. Colours are not multiplied by their alpha. */
export function drawObjects(
  pdfium: Pdfium,
  { page, objects }: ListedPage,
  { box, objects: ranges }: PagePart,
  pxPerPt: number,
): PagePixels {
  const { scratch, pdfium: runtime } = pdfium;
  const isShown = new Uint8Array(objects.length);
  for (const [first, last] of ranges) isShown.fill(1, first, last + 1);
  const hidden = objects.filter((_, number) => !isShown[number]);
  const showHidden = (isActive: boolean) =>
    hidden.forEach(({ handle }) => runtime.wasmExports.FPDFPageObj_SetIsActive(handle, isActive));

  const toPx = (lengthPt: number) => Math.max(1, Math.round(lengthPt * pxPerPt));
  const [widthPx, heightPx] = [toPx(widthOf(box)), toPx(heightOf(box))];
  const [across, down] = [widthPx / widthOf(box), heightPx / heightOf(box)];
  const bitmap = pdfium.FPDFBitmap_Create(widthPx, heightPx, WITH_ALPHA);
  if (!bitmap) throw new Error(`PDFium made no ${widthPx}×${heightPx} bitmap`);
  showHidden(false);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, widthPx, heightPx, CLEAR);
    const matrix = [across, 0, 0, down, -box.leftPt * across, -box.topPt * down];
    runtime.HEAPF32.set([...matrix, 0, 0, widthPx, heightPx], scratch / 4);
    const clip = scratch + matrix.length * 4;
    pdfium.FPDF_RenderPageBitmapWithMatrix(bitmap, page, scratch, clip, RED_FIRST);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const bytes = runtime.HEAPU8.subarray(start, start + widthPx * heightPx * 4);
    return { widthPx, heightPx, rgba: new Uint8ClampedArray(bytes) };
  } finally {
    showHidden(true);
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
