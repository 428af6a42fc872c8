import type { SkCanvas } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

import { decodeImage } from '../graphics/pixels';

/** Unlike the shared surface, this one lasts across waits and may be larger than a GPU texture. */
export async function withOwnCanvas<Result>(
  { skia }: Graphics,
  { widthPx, heightPx }: PixelSize,
  draw: (canvas: SkCanvas) => Promise<Result>,
): Promise<Result> {
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error('Skia made no surface');
  try {
    return await draw(surface.getCanvas());
  } finally {
    surface.dispose();
  }
}

/** Draws a JPEG or PNG pixel for pixel. */
export function drawFile(
  graphics: Graphics,
  canvas: SkCanvas,
  file: Uint8Array,
  leftPx = 0,
  topPx = 0,
) {
  const image = decodeImage(graphics, file);
  try {
    canvas.drawImage(image, leftPx, topPx);
  } finally {
    image.dispose();
  }
}
