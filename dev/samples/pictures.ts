import type { ImageFormat } from '@shopify/react-native-skia';

import { decodeImage, readScaled, type Pixels } from '@/engine/graphics/pixels';
import {
  ALPHA_PREMULTIPLIED,
  COLOR_RGBA_8888,
  FORMAT_JPEG,
  FORMAT_PNG,
} from '@/engine/graphics/skiaEnums';

import { loadNodeGraphics } from '../standins/node/graphics';

/** Keeps small print sharp and all the samples together under 4 MB. */
const JPEG_QUALITY = 80;

export async function decode(bytes: Uint8Array): Promise<Pixels> {
  const graphics = await loadNodeGraphics();
  const image = decodeImage(graphics, bytes);
  const pixels = readScaled(graphics, image, { widthPx: image.width(), heightPx: image.height() });
  image.dispose();
  return pixels;
}

async function encode({ widthPx, heightPx, rgba }: Pixels, format: ImageFormat) {
  const { skia } = await loadNodeGraphics();
  const image = skia.Image.MakeImage(
    {
      width: widthPx,
      height: heightPx,
      colorType: COLOR_RGBA_8888,
      alphaType: ALPHA_PREMULTIPLIED,
    },
    skia.Data.fromBytes(rgba),
    widthPx * 4,
  );
  if (!image) throw new Error(`Skia made no ${widthPx}×${heightPx} image`);
  const bytes = image.encodeToBytes(format, JPEG_QUALITY);
  image.dispose();
  return bytes;
}

export const encodeJpeg = (pixels: Pixels) => encode(pixels, FORMAT_JPEG);
export const encodePng = (pixels: Pixels) => encode(pixels, FORMAT_PNG);
