import type { Picture } from '@/domain/drawing';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import type { GreyPixels, Pixels } from '../../graphics/pixels';
import { readerOf } from '../../image/bytes';
import { readCodedJpeg } from '../../image/codedJpeg';
import type { CodedPicture } from '../../image/codedPicture';
import { readPngParts } from '../../image/codedPng';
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

function isAllWhite({ grey }: GreyPixels): boolean {
  const words = new Int32Array(grey.buffer, 0, grey.length >> 2);
  for (let at = 0; at < words.length; at++) if (words[at] !== -1) return false;
  return grey.subarray(4 * words.length).every((value) => value === 0xff);
}

async function code(graphics: Graphics, pixels: Pixels | GreyPixels, asJpeg: boolean, task: Task) {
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
  const opacity = planeOf(pixels, ALPHA_CHANNEL);
  return {
    ...(await code(graphics, pixels, isPhoto(raster), task)),
    opacity: isAllWhite(opacity) ? undefined : await code(graphics, opacity, false, task),
  };
}
