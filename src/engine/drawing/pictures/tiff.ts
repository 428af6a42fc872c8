import UTIF from 'utif2';

import type { Pixels } from '../../graphics/pixels';
import { viewOf } from '../../image/bytes';
import { damagedPicture } from '../../image/pictureFormat';

// A4 at 600 dpi. The decoder holds all of it, at four bytes a pixel.
const MOST_PIXELS = 36_000_000;
const ENTRY_BYTES = 12;
const INKS = 5;
// Sub-directories, EXIF, GPS, a maker's notes and DNG's private data.
const POINTER_TAGS = [330, 34665, 34853, 37500, 50740, 61440];

/** The decoder follows every pointer from one directory to another, also round in a circle. */
function withOneDirectory(file: Uint8Array): ArrayBuffer {
  const copy = new Uint8Array(file);
  const view = viewOf(copy);
  const isLittleEndian = file[0] === 0x49;
  const first = view.getUint32(4, isLittleEndian) + 2;
  const end = first + view.getUint16(first - 2, isLittleEndian) * ENTRY_BYTES;
  for (let at = first; at < end; at += ENTRY_BYTES) {
    if (view.getUint32(at + 4, isLittleEndian) > file.length) throw damagedPicture();
    if (POINTER_TAGS.includes(view.getUint16(at, isLittleEndian))) view.setUint16(at, 0xffff);
  }
  copy.fill(0, end, end + 4);
  return copy.buffer;
}

function fromInks(inks: Uint8Array, pixelCount: number): Uint8Array {
  const rgba = new Uint8Array(4 * pixelCount).fill(255);
  const stride = Math.floor(inks.length / pixelCount);
  if (stride < 4 || stride > 5) throw damagedPicture();
  for (let from = 0, to = 0; to < rgba.length; from += stride, to += 4) {
    const light = 1 - inks[from + 3] / 255;
    for (let part = 0; part < 3; part++) rgba[to + part] = (255 - inks[from + part]) * light;
  }
  return rgba;
}

/** Its first page. Neither Skia nor Android reads TIFF. */
export function decodeTiff(file: Uint8Array): Pixels {
  const buffer = withOneDirectory(file);
  const [page] = UTIF.decode(buffer);
  const [widthPx, heightPx] = [Number(page.t256), Number(page.t257)];
  if (!(widthPx > 0 && heightPx > 0 && widthPx * heightPx <= MOST_PIXELS)) throw damagedPicture();
  UTIF.decodeImage(buffer, page);
  // The decoder's own conversion of inks looks for a browser's window.
  const rgba =
    Number(page.t262) === INKS ? fromInks(page.data, widthPx * heightPx) : UTIF.toRGBA8(page);
  return { widthPx, heightPx, rgba };
}
