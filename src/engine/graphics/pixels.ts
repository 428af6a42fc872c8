import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

import {
  ALPHA_OPAQUE,
  ALPHA_PREMULTIPLIED,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  MIPMAP_LINEAR,
} from './skiaEnums';

export interface Pixels extends PixelSize {
  /** Four bytes a pixel, row by row. */
  rgba: Uint8Array;
}

/** The caller disposes of the image: the collector frees its pixels too late. */
export function decodeImage({ skia }: Graphics, bytes: Uint8Array): SkImage {
  // Native Skia copies a view's whole buffer, whatever its offset and length.
  const exact = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const data = skia.Data.fromBytes(exact);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('cannotOpen', 'The picture is damaged.');
  return image;
}

export function readCanvas(canvas: SkCanvas, { widthPx, heightPx }: PixelSize): Pixels {
  const rgba = canvas.readPixels(0, 0, {
    width: widthPx,
    height: heightPx,
    colorType: COLOR_RGBA_8888,
    alphaType: ALPHA_PREMULTIPLIED,
  });
  if (!(rgba instanceof Uint8Array)) throw new Error('Skia returned no pixels');
  return { widthPx, heightPx, rgba };
}

/** The whole image at another size, on white. */
export function readScaled(graphics: Graphics, image: SkImage, size: PixelSize): Pixels {
  const { skia } = graphics;
  return graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    canvas.drawImageRectOptions(
      image,
      skia.XYWHRect(0, 0, image.width(), image.height()),
      skia.XYWHRect(0, 0, size.widthPx, size.heightPx),
      FILTER_LINEAR,
      MIPMAP_LINEAR,
    );
    return readCanvas(canvas, size);
  });
}

/** An opaque image of these pixels, for the caller to dispose of. */
export function makeImage({ skia }: Graphics, { widthPx, heightPx, rgba }: Pixels): SkImage {
  const data = skia.Data.fromBytes(rgba);
  const image = skia.Image.MakeImage(
    { width: widthPx, height: heightPx, colorType: COLOR_RGBA_8888, alphaType: ALPHA_OPAQUE },
    data,
    widthPx * 4,
  );
  data.dispose();
  if (!image) throw new Error('Skia made no image');
  return image;
}
