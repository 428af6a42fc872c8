import { fitWithin, type PixelSize } from '@/domain/geometry';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';
import type { PhotoCodec, RecodeOptions } from '@/domain/ports/photos';
import { openFileReader } from '@/engine/fileReader';
import { decodeImage, type Pixels } from '@/engine/graphics/pixels';
import {
  ALPHA_PREMULTIPLIED,
  COLOR_RGBA_8888,
  FORMAT_JPEG,
  FORMAT_PNG,
} from '@/engine/graphics/skiaEnums';
import { isExif, readOrientation, UPRIGHT } from '@/engine/image/exif';
import { JPEG, MARKER, readJpegSegments, readSegmentBody } from '@/engine/image/jpeg';

import { reduceByArea, turnUpright } from './resample';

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

export function decodePixels(graphics: Graphics, bytes: Uint8Array): Pixels {
  const image = decodeImage(graphics, bytes);
  try {
    const size = { widthPx: image.width(), heightPx: image.height() };
    const rgba = image.readPixels(0, 0, describe(size));
    if (!(rgba instanceof Uint8Array)) throw new Error('Skia decoded no pixels');
    return { ...size, rgba };
  } finally {
    image.dispose();
  }
}

export function encodeWithAlpha(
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
      const whole = decodePixels(graphics, bytes);
      const reduced = reduceByArea(whole, fitWithin(whole, options.maxSidePx));
      const upright = turnUpright(reduced, orientation);
      await files.write(target, encodeWithAlpha(graphics, upright, options));
      return { widthPx: upright.widthPx, heightPx: upright.heightPx };
    },
  };
}
