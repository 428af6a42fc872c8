import type { Picture } from '@/domain/drawing';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import type { GreyPixels, Pixels } from '../../graphics/pixels';
import { joinBytes, readerOf } from '../../image/bytes';
import { readCodedJpeg } from '../../image/codedJpeg';
import type { CodedPicture } from '../../image/codedPicture';
import { readPngParts } from '../../image/codedPng';
import { deflatePixels, type PixelWords } from '../../image/deflatePixels';
import { UPRIGHT } from '../../image/exif';
import { JPEG } from '../../image/jpeg';
import { planeOf } from '../../image/planes';
import { checkPngData, PNG } from '../../image/png';
import type { PicturePorts } from '../../image/readCodedPicture';
import { effectsOf } from '../pictures/picturesIn';
import { pixelsOf, type Raster, withImage } from '../pictures/raster';

const ALPHA_CHANNEL = 3;
const JPEG_QUALITY = 92;
// Drawings and screenshots pack to less than this. Photographs do not, and lose nothing visible as JPEGs.
const PHOTO_BYTES_PER_PIXEL = 0.6;
// Icons and logos stay exact, however they pack.
const SMALLEST_PHOTO_PIXELS = 100_000;
const SPARE_BYTES = 10_000;

/** The file's own data, where a PDF can hold it. */
async function asStored(raster: Raster): Promise<CodedPicture | null> {
  if ('rgba' in raster) return null;
  if (raster.format === JPEG) return readCodedJpeg(readerOf(raster.file));
  if (raster.format !== PNG) return null;
  const { picture, needsDecoding, paletteOpacity } = readPngParts(raster.file);
  if (needsDecoding || paletteOpacity) return null;
  await checkPngData(readerOf(raster.file));
  return picture;
}

function isPhoto(raster: Raster): boolean {
  const count = raster.widthPx * raster.heightPx;
  if ('rgba' in raster || count < SMALLEST_PHOTO_PIXELS) return false;
  const { format, file } = raster;
  return format === JPEG || (format === PNG && file.length > count * PHOTO_BYTES_PER_PIXEL);
}

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Int32Array(buffer, byteOffset, length >> 2);

/** Grey pixels go four to a word. Readers pass over the few bytes that fill the last one. */
function pixelWordsOf(pixels: Pixels | GreyPixels): PixelWords {
  const { widthPx } = pixels;
  if ('rgba' in pixels) return { words: wordsOf(pixels.rgba), unitBytes: 3, wordsPerRow: widthPx };
  const words = wordsOf(joinBytes([pixels.grey, Uint8Array.of(0xff, 0xff, 0xff)]));
  // Where a row is no whole number of words, four rows are.
  return { words, unitBytes: 4, wordsPerRow: widthPx % 4 ? widthPx : widthPx / 4 };
}

function isAllWhite(plane: GreyPixels): boolean {
  const { words } = pixelWordsOf(plane);
  for (let at = 0, count = words.length; at < count; at++) if (words[at] !== -1) return false;
  return true;
}

async function asDeflated(
  pixels: Pixels | GreyPixels,
  mostBytes: number,
  task: Task,
): Promise<CodedPicture | null> {
  const data = await deflatePixels(pixelWordsOf(pixels), mostBytes, task);
  const { widthPx, heightPx } = pixels;
  const layout = {
    components: 'rgba' in pixels ? 3 : 1,
    bitsPerComponent: 8,
    orientation: UPRIGHT,
  };
  return data && { coding: 'deflated', data, widthPx, heightPx, ...layout };
}

async function bySkia(
  graphics: Graphics,
  pixels: Pixels | GreyPixels,
  asJpeg: boolean,
  task: Task,
) {
  await task.checkpoint();
  const jpeg =
    asJpeg && (await readCodedJpeg(readerOf(encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY))));
  return jpeg || readPngParts(encodePixels(graphics, pixels, 'png')).picture;
}

/** A picture, ready for a PDF. Where it must be decoded, its colours and its opacity are coded apart. */
export async function codeRaster(
  ports: PicturePorts,
  picture: Picture,
  raster: Raster,
  task: Task,
): Promise<CodedPicture> {
  const stored = !effectsOf(picture) && (await asStored(raster));
  if (stored) return stored;
  const { graphics } = ports;
  const pixels = await withImage(ports, raster, task, (image) =>
    pixelsOf(graphics, image, picture, task),
  );
  const count = pixels.widthPx * pixels.heightPx;
  const mostBytes = Math.ceil(count * PHOTO_BYTES_PER_PIXEL) + SPARE_BYTES;
  const colors =
    (!isPhoto(raster) && (await asDeflated(pixels, mostBytes, task))) ||
    (await bySkia(graphics, pixels, count >= SMALLEST_PHOTO_PIXELS, task));
  const plane = planeOf(pixels, ALPHA_CHANNEL);
  if (isAllWhite(plane)) return colors;
  const opacity =
    (await asDeflated(plane, mostBytes >> 2, task)) ?? (await bySkia(graphics, plane, false, task));
  return { ...colors, opacity };
}
