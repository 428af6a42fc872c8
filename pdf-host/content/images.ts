import { toBase64 } from '@exodus/bytes/base64.js';

import type { PagePicture } from '@/domain/pageContent';

import type { PagePixels } from '../draw';
import type { Pdfium } from '../pdfium';

/** A `data:` address, or opaque pixels that are still to become a JPEG. */
export type HostImage = string | PagePixels;
type EncodeJpeg = (pixels: PagePixels) => Promise<string>;

// Higher levels take twice as long for a tenth less.
const PNG_LEVEL = 3;
const SAMPLED_PIXELS = 4000;
// Of the sample. Drawings and screenshots have far fewer colours.
const PHOTO_COLOURS = 200;
const PHOTO_CHANGE_SHARE = 0.4;

export const addressOf = (format: 'jpeg' | 'png', bytes: Uint8Array) =>
  `data:image/${format};base64,${toBase64(bytes)}`;

function toPng(pdfium: Pdfium, { widthPx, heightPx, rgba }: PagePixels): string {
  const { scratch, pdfium: runtime } = pdfium;
  const { malloc, free } = runtime.wasmExports;
  const at = malloc(rgba.length);
  runtime.HEAPU8.set(rgba, at);
  const length = pdfium.EPDF_PNG_EncodeRGBA(at, widthPx, heightPx, widthPx * 4, PNG_LEVEL, scratch);
  free(at);
  if (!length) throw new Error('PDFium made no PNG');
  const start = runtime.HEAPU32[scratch / 4];
  const png = runtime.HEAPU8.slice(start, start + length);
  free(start);
  return addressOf('png', png);
}

/** The outermost pixels are left out, since a picture's edge seldom falls between two. */
export function isOpaque({ widthPx, heightPx, rgba }: PagePixels) {
  for (let y = 1; y < heightPx - 1; y++) {
    for (let x = 1; x < widthPx - 1; x++) if (rgba[(y * widthPx + x) * 4 + 3] < 255) return false;
  }
  return widthPx > 2 && heightPx > 2;
}

function isPhoto(pixels: Uint32Array) {
  const step = Math.ceil(pixels.length / SAMPLED_PIXELS);
  const colours = new Set<number>();
  let changeCount = 0;
  for (let index = 1; index < pixels.length; index += step) {
    colours.add(pixels[index]);
    if (pixels[index] !== pixels[index - 1]) changeCount++;
  }
  return colours.size > PHOTO_COLOURS && changeCount * step > pixels.length * PHOTO_CHANGE_SHARE;
}

/** Null where nothing was drawn. */
export function imageOf(pdfium: Pdfium, drawn: PagePixels): HostImage | null {
  const pixels = new Uint32Array(drawn.rgba.buffer);
  if (!pixels.some((pixel) => pixel >>> 24)) return null;
  return isPhoto(pixels) && isOpaque(drawn) ? drawn : toPng(pdfium, drawn);
}

/** PDFium has no JPEG encoder, so the host's surroundings lend theirs. */
export const finishImage = async (image: HostImage, encodeJpeg: EncodeJpeg) =>
  typeof image === 'string' ? image : encodeJpeg(image);

export const finishPictures = (pictures: PagePicture<HostImage>[], encodeJpeg: EncodeJpeg) =>
  Promise.all(
    pictures.map(async ({ box, image }) => ({ box, image: await finishImage(image, encodeJpeg) })),
  );
