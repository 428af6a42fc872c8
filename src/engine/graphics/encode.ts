import type { Graphics } from '@/domain/ports/graphics';

import { makeImage, type GreyPixels, type Pixels } from './pixels';
import { FORMAT_JPEG, FORMAT_PNG } from './skiaEnums';

const FIRST_APP_MARKER = 0xe0;
const PROFILE_MARKER = 0xe2;

/** CanvasKit adds an sRGB profile, which says nothing and is not even valid in a grey JPEG. */
function withoutProfile(jpeg: Uint8Array) {
  let at = 2;
  while (jpeg[at + 1] >= FIRST_APP_MARKER) {
    const length = 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (jpeg[at + 1] === PROFILE_MARKER) return jpeg.copyWithin(at, at + length).slice(0, -length);
    at += length;
  }
  return jpeg;
}

/** Opaque pixels as a file without metadata. `quality` is 0–100, and PNG ignores it. */
export function encodePixels(
  graphics: Graphics,
  pixels: Pixels | GreyPixels,
  format: 'jpeg' | 'png',
  quality = 100,
): Uint8Array {
  const image = makeImage(graphics, pixels);
  try {
    const bytes = image.encodeToBytes(format === 'jpeg' ? FORMAT_JPEG : FORMAT_PNG, quality);
    if (!bytes) throw new Error('Skia encoded nothing');
    return format === 'jpeg' ? withoutProfile(bytes) : bytes;
  } finally {
    image.dispose();
  }
}
