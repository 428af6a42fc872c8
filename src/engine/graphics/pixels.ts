import type { AlphaType, SkCanvas, SkData, SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

import {
  ALPHA_OPAQUE,
  COLOR_GRAY_8,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  MIPMAP_NEAREST,
} from './skiaEnums';

export interface Pixels extends PixelSize {
  /** Four bytes a pixel, row by row. */
  rgba: Uint8Array;
}

export interface GreyPixels extends PixelSize {
  grey: Uint8Array;
}

export function withData<Result>(
  { skia }: Graphics,
  bytes: Uint8Array,
  read: (data: SkData) => Result,
) {
  // Native Skia copies a view's whole buffer, whatever its offset and length.
  const exact = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const data = skia.Data.fromBytes(exact);
  try {
    return read(data);
  } finally {
    data.dispose();
  }
}

/** The caller disposes of the image: the collector frees its pixels too late. */
export function decodeImage(graphics: Graphics, bytes: Uint8Array): SkImage {
  const image = withData(graphics, bytes, graphics.decode);
  if (!image) throw new AppError('cannotOpen', 'The picture is damaged.');
  return image;
}

/** The bytes of a canvas that is opaque all over are copied as they are. */
export function readCanvas(
  canvas: SkCanvas,
  { widthPx, heightPx }: PixelSize,
  alphaType: AlphaType = ALPHA_OPAQUE,
): Pixels {
  const rgba = canvas.readPixels(0, 0, {
    width: widthPx,
    height: heightPx,
    colorType: COLOR_RGBA_8888,
    alphaType,
  });
  if (!(rgba instanceof Uint8Array)) throw new Error('Skia returned no pixels');
  return { widthPx, heightPx, rgba };
}

/** The whole image at another size, on white. */
export function readScaled(graphics: Graphics, image: SkImage, size: PixelSize): Pixels {
  return graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    // Drawn from a source rectangle, the image would be sampled without its mipmaps, and alias.
    canvas.scale(size.widthPx / image.width(), size.heightPx / image.height());
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST);
    return readCanvas(canvas, size);
  });
}

/** An image of these pixels, for the caller to dispose of. */
export function makeImage(
  graphics: Graphics,
  pixels: Pixels | GreyPixels,
  alphaType: AlphaType = ALPHA_OPAQUE,
): SkImage {
  const { widthPx: width, heightPx: height } = pixels;
  const [bytes, colorType] =
    'rgba' in pixels ? [pixels.rgba, COLOR_RGBA_8888] : [pixels.grey, COLOR_GRAY_8];
  const info = { width, height, colorType, alphaType };
  const image = withData(graphics, bytes, (data) =>
    graphics.skia.Image.MakeImage(info, data, bytes.length / height),
  );
  if (!image) throw new Error('Skia made no image');
  return image;
}
