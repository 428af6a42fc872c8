import type { PagePart } from '@/domain/pageContent';
import { areaOf, heightOf, widthOf } from '@/utils/pageBoxes';

import { type Pdfium, SCRATCH_BYTES } from '../pdfium';
import { drawObjects, type ListedPage } from './drawObjects';
import { addressOf, type HostImage, imageOf, isOpaque } from './images';
import { IMAGE_OBJECT, matrixOf, type PageObject } from './objects';

// 288 dpi keeps a formula sharp in print, and a whole page of art comes out at 150.
const MOST_PX_PER_PT = 4;
const MOST_PIXELS = 2_200_000;
const MOST_SIDE_PX = 4096;
const LEAST_PX_PER_PT = 1;
const PROBE_SIDE_PX = 96;
// Less than this is cut off by rounding, and not on purpose.
const WHOLE_SHARE = 0.98;
// PDFium's numbers for DeviceGray, DeviceRGB, CalGray, CalRGB and ICCBased.
const PLAIN_COLOUR_SPACES = [1, 2, 4, 5, 7];
const PLAIN_DEPTHS = [8, 24];
const FIRST_APP_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;

/** Its own density, so that drawing it neither blurs it nor makes up pixels. */
function densityOf(pdfium: Pdfium, { handle, toPage }: PageObject) {
  const [a, b, c, d] = matrixOf(pdfium, handle, toPage);
  pdfium.FPDFImageObj_GetImagePixelSize(handle, pdfium.scratch, pdfium.scratch + 4);
  const [widthPx, heightPx] = pdfium.pdfium.HEAPU32.subarray(pdfium.scratch / 4);
  return Math.max(LEAST_PX_PER_PT, widthPx / Math.hypot(a, b), heightPx / Math.hypot(c, d));
}

/** True for a grey or RGB JPEG that is shown whole and upright. */
function isPlainJpeg(pdfium: Pdfium, { page }: ListedPage, picture: PageObject) {
  const { scratch, pdfium: runtime } = pdfium;
  const { handle, box } = picture;
  const [a, b, c, d] = matrixOf(pdfium, handle, picture.toPage);
  const isUpright = a > 0 && d < 0 && Math.abs(b) + Math.abs(c) < 0.5;
  if (!isUpright || picture.hasShapedClip || areaOf(box) < a * -d * WHOLE_SHARE) return false;
  if (pdfium.FPDFImageObj_GetImageFilterCount(handle) !== 1) return false;
  pdfium.FPDFImageObj_GetImageFilter(handle, 0, scratch, SCRATCH_BYTES);
  if (runtime.UTF8ToString(scratch) !== 'DCTDecode') return false;
  if (!pdfium.FPDFImageObj_GetImageMetadata(handle, page, scratch)) return false;
  const [, , , , depth, colourSpace] = runtime.HEAPU32.subarray(scratch / 4);
  return PLAIN_DEPTHS.includes(depth) && PLAIN_COLOUR_SPACES.includes(colourSpace);
}

function storedBytesOf(pdfium: Pdfium, { handle }: PageObject) {
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const length = pdfium.FPDFImageObj_GetImageDataRaw(handle, 0, 0);
  const start = malloc(length);
  pdfium.FPDFImageObj_GetImageDataRaw(handle, start, length);
  const bytes = pdfium.pdfium.HEAPU8.slice(start, start + length);
  free(start);
  return bytes;
}

/** A PDF ignores a JPEG's EXIF. Word would turn the picture by it, and pass on where it was taken. */
function withoutExif(jpeg: Uint8Array) {
  let [at, end] = [2, jpeg.length];
  while (jpeg[at] === 0xff && jpeg[at + 1] >= FIRST_APP_MARKER) {
    const length = 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (at + length >= end) break;
    if (jpeg[at + 1] === EXIF_MARKER) {
      jpeg.copyWithin(at, at + length);
      end -= length;
    } else at += length;
  }
  return jpeg.subarray(0, end);
}

/** A part of a page as a picture: the file's own JPEG, where that looks the same. */
export function drawPart(pdfium: Pdfium, page: ListedPage, part: PagePart): HostImage | null {
  const { box, objects } = part;
  if (!(areaOf(box) > 0) || objects.length === 0) return null;
  const [[first, last]] = objects;
  const only = objects.length === 1 && first === last ? page.objects[first] : undefined;
  const picture = only?.type === IMAGE_OBJECT ? only : undefined;
  const longSidePt = Math.max(widthOf(box), heightOf(box));

  if (picture && isPlainJpeg(pdfium, page, picture)) {
    // PDFium does not say whether a picture has a mask.
    const probe = drawObjects(pdfium, page, part, PROBE_SIDE_PX / longSidePt);
    if (isOpaque(probe)) return addressOf('jpeg', withoutExif(storedBytesOf(pdfium, picture)));
  }
  const pxPerPt = Math.min(
    picture ? densityOf(pdfium, picture) : Infinity,
    MOST_PX_PER_PT,
    MOST_SIDE_PX / longSidePt,
    Math.sqrt(MOST_PIXELS / areaOf(box)),
  );
  return imageOf(pdfium, drawObjects(pdfium, page, part, pxPerPt));
}
