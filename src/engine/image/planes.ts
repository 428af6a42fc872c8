import type { GreyPixels, Pixels } from '../graphics/pixels';
import { joinBytes, readerOf } from './bytes';
import { MARKER, readJpegSegments } from './jpeg';

/** One of the four channels, as a grey picture. */
export function planeOf({ widthPx, heightPx, rgba }: Pixels, channel = 0): GreyPixels {
  const { buffer, byteOffset } =
    channel === 0 ? rgba : joinBytes([rgba.subarray(channel), new Uint8Array(channel)]);
  // Bytes made from words keep each word's first byte, and the loop is a native one.
  const grey = new Uint8Array(new Int32Array(buffer, byteOffset, widthPx * heightPx));
  return { widthPx, heightPx, grey };
}

const ONE_SAMPLE_A_PIXEL = 0x11;

const segmentOf = (marker: number, body: number[]) =>
  Uint8Array.of(0xff, marker, 0, 2 + body.length, ...body);

/**
 * Makes grey JPEGs of one size and quality the components of one JPEG, such as a CMYK one, which
 * Skia cannot write. Each keeps its coded data and Huffman tables, as a scan of its own.
 */
export async function joinPlanes(planes: Uint8Array[]): Promise<Uint8Array> {
  const parts: Uint8Array[] = [Uint8Array.of(0xff, MARKER.SOI)];
  for (const [index, plane] of planes.entries()) {
    for (const { marker, start, end } of await readJpegSegments(readerOf(plane), MARKER.SOS)) {
      const segment = plane.subarray(start, end);
      if (marker === MARKER.DHT || (marker === MARKER.DQT && index === 0)) parts.push(segment);
      if (marker === MARKER.SOF0 && index === 0) {
        const [depthAndSize, quantiser] = [segment.subarray(4, 9), segment[12]];
        const components = planes.flatMap((_, at) => [at + 1, ONE_SAMPLE_A_PIXEL, quantiser]);
        parts.push(segmentOf(marker, [...depthAndSize, planes.length, ...components]));
      }
      if (marker === MARKER.SOS) {
        parts.push(
          segmentOf(marker, [1, index + 1, ...segment.subarray(6)]),
          plane.subarray(end, -2),
        );
      }
    }
  }
  return joinBytes([...parts, Uint8Array.of(0xff, MARKER.EOI)]);
}
