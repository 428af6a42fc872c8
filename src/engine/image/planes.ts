import type { GreyPixels, Pixels } from '../graphics/pixels';

/** Takes the first channel out of the pixels, so that the next call gives the second. */
export function takePlane({ widthPx, heightPx, rgba }: Pixels): GreyPixels {
  // Bytes made from words keep each word's first byte, and the loop is a native one.
  const grey = new Uint8Array(new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4));
  rgba.set(rgba.subarray(1));
  return { widthPx, heightPx, grey };
}
