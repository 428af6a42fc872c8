import type { Graphics } from '@/domain/ports/graphics';

import { makeImage, type Pixels } from './pixels';
import { FORMAT_JPEG, FORMAT_PNG } from './skiaEnums';

/** Opaque pixels as a file. `quality` is 0–100, and PNG ignores it. */
export function encodePixels(
  graphics: Graphics,
  pixels: Pixels,
  format: 'jpeg' | 'png',
  quality: number,
): Uint8Array {
  const image = makeImage(graphics, pixels);
  try {
    const bytes = image.encodeToBytes(format === 'jpeg' ? FORMAT_JPEG : FORMAT_PNG, quality);
    if (!bytes) throw new Error('Skia encoded nothing');
    return bytes;
  } finally {
    image.dispose();
  }
}
