import type { SkImage } from '@shopify/react-native-skia';

import type { Picture } from '@/domain/drawing';
import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { decodeImage, makeImage, type Pixels, readCanvas } from '../../graphics/pixels';
import { ALPHA_STRAIGHT, COLOR_RGBA_8888 } from '../../graphics/skiaEnums';
import { readerOf } from '../../image/bytes';
import { readCodedJpeg } from '../../image/codedJpeg';
import { readPngParts } from '../../image/codedPng';
import { JPEG } from '../../image/jpeg';
import { withOwnCanvas } from '../../image/ownCanvas';
import type { PictureFormat } from '../../image/pictureFormat';
import { PNG } from '../../image/png';
import {
  LARGEST_DECODED_PIXELS,
  longestSideFor,
  type PicturePorts,
} from '../../image/readCodedPicture';
import { takePhotoIn } from '../../image/takePhotoIn';
import { withScratchFile } from '../../scratchFile';
import { rgbOf } from '../colors';

// A JPEG's even background strays by about this much.
const CLEAR_TOLERANCE = 8;
// Some 20 ms on the phone.
const SLICE_BYTES = 1 << 20;

/** A picture of pixels: a file that Skia reads, or the pixels themselves, not premultiplied. */
export type Raster = Pixels | (PixelSize & { file: Uint8Array; format: PictureFormat });

/** Office shows a picture as it is stored, and turns it in the document: its own turn must not count. */
async function decodableFile(ports: PicturePorts, raster: Exclude<Raster, Pixels>) {
  let { file } = raster;
  if (raster.format === PNG) file = readPngParts(file).toBareFile();
  if (raster.format === JPEG) file = (await readCodedJpeg(readerOf(file)))?.data ?? file;
  if (raster.widthPx * raster.heightPx <= LARGEST_DECODED_PIXELS) return file;
  // The codec reduces a picture as it decodes it, where Skia would decode it at full size.
  const { files } = ports;
  return withScratchFile(files, (whole) =>
    withScratchFile(files, async (reduced) => {
      await files.write(whole, file);
      await takePhotoIn(ports, whole, reduced, longestSideFor(raster));
      return files.read(reduced);
    }),
  );
}

/** Lends the decoded picture. */
export async function withImage<Result>(
  ports: PicturePorts,
  raster: Raster,
  task: Task,
  work: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  await task.checkpoint();
  const image =
    'rgba' in raster
      ? makeImage(ports.graphics, raster, ALPHA_STRAIGHT)
      : decodeImage(ports.graphics, await decodableFile(ports, raster));
  try {
    await task.checkpoint();
    return await work(image);
  } finally {
    image.dispose();
  }
}

async function clear({ rgba }: Pixels, color: string, task: Task) {
  const [red, green, blue] = rgbOf(color).map((share) => Math.round(share * 255) - CLEAR_TOLERANCE);
  // Below the lowest value that counts, the difference wraps round to a very large one.
  const span = 2 * CLEAR_TOLERANCE;
  for (let start = 0; start < rgba.length; start += SLICE_BYTES) {
    for (let at = start, end = Math.min(rgba.length, start + SLICE_BYTES); at < end; at += 4) {
      const isNear =
        (rgba[at] - red) >>> 0 <= span &&
        (rgba[at + 1] - green) >>> 0 <= span &&
        (rgba[at + 2] - blue) >>> 0 <= span;
      if (isNear) rgba[at + 3] = 0;
    }
    await task.checkpoint();
  }
}

function recolor(graphics: Graphics, pixels: Pixels, colorMatrix: readonly number[]) {
  return withOwnCanvas(graphics, pixels, async (canvas) => {
    const image = makeImage(graphics, pixels, ALPHA_STRAIGHT);
    const filter = graphics.skia.ColorFilter.MakeMatrix([...colorMatrix]);
    const paint = graphics.skia.Paint();
    paint.setColorFilter(filter);
    canvas.drawImage(image, 0, 0, paint);
    for (const made of [image, filter, paint]) made.dispose();
    return readCanvas(canvas, pixels, ALPHA_STRAIGHT);
  });
}

async function straightPixelsOf(graphics: Graphics, image: SkImage): Promise<Pixels> {
  const [width, height] = [image.width(), image.height()];
  const size = { widthPx: width, heightPx: height };
  try {
    const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_STRAIGHT };
    const rgba = image.readPixels(0, 0, info);
    if (rgba instanceof Uint8Array) return { ...size, rgba };
  } catch {
    // On the phone that call asks for a GL context. A canvas is slower, and needs none.
  }
  return withOwnCanvas(graphics, size, async (canvas) => {
    canvas.drawImage(image, 0, 0);
    return readCanvas(canvas, size, ALPHA_STRAIGHT);
  });
}

/** An image's pixels with a picture's effects, not premultiplied. */
export async function pixelsOf(
  graphics: Graphics,
  image: SkImage,
  { clearColor, colorMatrix }: Picture,
  task: Task,
): Promise<Pixels> {
  const pixels = await straightPixelsOf(graphics, image);
  if (clearColor) await clear(pixels, clearColor, task);
  return colorMatrix ? recolor(graphics, pixels, colorMatrix) : pixels;
}
