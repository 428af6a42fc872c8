import type { CanvasKit as CanvasKitApi } from 'canvaskit-wasm';

import { fitWithin, type PixelSize } from '@/domain/geometry';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';
import type { PhotoCodec, RecodeOptions } from '@/domain/ports/photos';
import { openFileReader } from '@/engine/fileReader';
import type { Pixels } from '@/engine/graphics/pixels';
import {
  ALPHA_PREMULTIPLIED,
  COLOR_RGBA_8888,
  FORMAT_JPEG,
  FORMAT_PNG,
} from '@/engine/graphics/skiaEnums';
import { isExif, readOrientation, UPRIGHT } from '@/engine/image/exif';
import { JPEG, MARKER, readJpegSegments, readSegmentBody } from '@/engine/image/jpeg';

import { reduceByArea, turnUpright } from './resample';

// Loading the graphics sets it.
declare const CanvasKit: CanvasKitApi;

const describe = ({ widthPx, heightPx }: PixelSize) => ({
  width: widthPx,
  height: heightPx,
  colorType: COLOR_RGBA_8888,
  alphaType: ALPHA_PREMULTIPLIED,
});

/** A JPEG's EXIF is relabelled as a comment, so that CanvasKit leaves the slow turn to us. */
async function readUnturned(files: Files, path: StoredPath) {
  const bytes = await files.read(path);
  if (JPEG.matches(bytes)) {
    const file = await openFileReader(files, path);
    for (const segment of await readJpegSegments(file, MARKER.SOS)) {
      const body = await readSegmentBody(file, segment);
      if (!isExif(body)) continue;
      const unturned = new Uint8Array(bytes);
      unturned[segment.start + 1] = MARKER.COM;
      return { bytes: unturned, orientation: readOrientation(body) ?? UPRIGHT };
    }
  }
  return { bytes, orientation: UPRIGHT };
}

/** The full-size pixels stay in CanvasKit's heap, and are freed at once and not by the collector. */
export function decodePixels(
  bytes: Uint8Array,
  maxSidePx = Infinity,
  orientation = UPRIGHT,
): Pixels {
  const image = CanvasKit.MakeImageFromEncoded(bytes);
  if (!image) throw new Error('CanvasKit knows no such picture');
  const [width, height] = [image.width(), image.height()];
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  try {
    const { ColorType, AlphaType, ColorSpace } = CanvasKit;
    const layout = {
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
      colorSpace: ColorSpace.SRGB,
    };
    const rgba = image.readPixels(0, 0, { width, height, ...layout }, memory, width * 4);
    if (!(rgba instanceof Uint8Array)) throw new Error('CanvasKit decoded no pixels');
    const whole = { widthPx: width, heightPx: height, rgba };
    const result = turnUpright(reduceByArea(whole, fitWithin(whole, maxSidePx)), orientation);
    return result === whole ? { ...whole, rgba: new Uint8Array(rgba) } : result;
  } finally {
    CanvasKit.Free(memory);
    image.delete();
  }
}

function encodeWithAlpha(
  { skia }: Graphics,
  pixels: Pixels,
  { format, quality }: Pick<RecodeOptions, 'format' | 'quality'>,
): Uint8Array {
  const data = skia.Data.fromBytes(pixels.rgba);
  const image = skia.Image.MakeImage(describe(pixels), data, pixels.widthPx * 4);
  if (!image) throw new Error('Skia made no image');
  try {
    return image.encodeToBytes(format === 'png' ? FORMAT_PNG : FORMAT_JPEG, quality * 100);
  } finally {
    image.dispose();
  }
}

export function createNodePhotoCodec(files: Files, graphics: Graphics): PhotoCodec {
  return {
    async recode(source, target, options) {
      const { bytes, orientation } = await readUnturned(files, source);
      const upright = decodePixels(bytes, options.maxSidePx, orientation);
      await files.write(target, encodeWithAlpha(graphics, upright, options));
      return { widthPx: upright.widthPx, heightPx: upright.heightPx };
    },
  };
}
