// Windows' device-independent bitmap: a BMP file without the first 14 bytes.
import { joinBytes, viewOf } from '../../image/bytes';

const FILE_HEADER_BYTES = 14;
const [INFO_HEADER_BYTES, ALPHA_HEADER_BYTES] = [40, 108];
const [BIT_FIELDS, JPEG_INSIDE, PNG_INSIDE] = [3, 4, 5];
const RGBA_MASKS = [0xff0000, 0xff00, 0xff, 0xff000000];

export interface Dib {
  /** The header with the colours or masks that follow it. */
  head: Uint8Array;
  bits: Uint8Array;
}

export function layoutOf({ head }: Pick<Dib, 'head'>) {
  const view = viewOf(head);
  return {
    headerBytes: view.getUint32(0, true),
    widthPx: view.getInt32(4, true),
    heightPx: Math.abs(view.getInt32(8, true)),
    isBottomUp: view.getInt32(8, true) > 0,
    depth: view.getUint16(14, true),
    coding: view.getUint32(16, true),
    colorCount: view.getUint32(32, true),
  };
}

/** Parts a bitmap whose bits follow its colours directly. */
export function splitDib(packed: Uint8Array): Dib {
  const { headerBytes, depth, coding, colorCount } = layoutOf({ head: packed });
  const maskCount = coding === BIT_FIELDS && headerBytes === INFO_HEADER_BYTES ? 3 : 0;
  const size = headerBytes + 4 * (maskCount + (colorCount || (depth <= 8 ? 2 ** depth : 0)));
  return { head: packed.subarray(0, size), bits: packed.subarray(size) };
}

/** Four bytes a pixel with premultiplied colours, as a bitmap whose header says that it has alpha. */
export function withStraightAlpha({ head, bits }: Dib): Dib {
  const header = new Uint8Array(ALPHA_HEADER_BYTES);
  header.set(head.subarray(0, INFO_HEADER_BYTES));
  const view = viewOf(header);
  view.setUint32(0, ALPHA_HEADER_BYTES, true);
  view.setUint32(16, BIT_FIELDS, true);
  RGBA_MASKS.forEach((mask, index) => view.setUint32(INFO_HEADER_BYTES + 4 * index, mask, true));
  const straight = new Uint8ClampedArray(bits);
  for (let at = 3; at < straight.length; at += 4) {
    const alpha = straight[at];
    if (alpha === 0 || alpha === 255) continue;
    for (let part = at - 3; part < at; part++) straight[part] *= 255 / alpha;
  }
  return { head: header, bits: new Uint8Array(straight.buffer) };
}

export function fileOfDib(dib: Dib): Uint8Array {
  const { coding } = layoutOf(dib);
  if (coding === JPEG_INSIDE || coding === PNG_INSIDE) return dib.bits;
  const file = joinBytes([new Uint8Array(FILE_HEADER_BYTES), dib.head, dib.bits]);
  file.set([0x42, 0x4d]);
  viewOf(file).setUint32(2, file.length, true);
  viewOf(file).setUint32(10, file.length - dib.bits.length, true);
  return file;
}
