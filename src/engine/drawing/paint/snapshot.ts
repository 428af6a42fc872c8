import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

/** An image in main memory, which any thread can draw. The caller disposes of it. */
export function snapshotOf(
  { skia }: Graphics,
  { widthPx, heightPx }: PixelSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error('Skia made no surface');
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
