import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';
import { crc32 } from '@/utils/crc32';

import { forEachRow, type Bilevel } from './bilevel';
import { encodePixels } from './encode';

const HEADER = { type: 12, width: 16, bitDepth: 24, checksum: 29, end: 33 };
const CHUNK_OVERHEAD = 12;
const IDAT = 0x49444154;

function clearRuns(packed: Uint8Array, start: number, row: Uint16Array) {
  for (let at = 0, count = row.length; at < count; at += 2) {
    const from = row[at];
    const to = row[at + 1] - 1;
    const last = start + (to >> 3);
    let kept = 0xff00 >> (from & 7);
    for (let byte = start + (from >> 3); byte < last; byte++, kept = 0) packed[byte] &= kept;
    packed[last] &= kept | (0x7f >> (to & 7));
  }
}

/**
 * A PNG one bit deep. Skia writes none and deflating in JavaScript is slow, but PNG filters packed
 * bits just as it does grey bytes: so Skia encodes them as grey, and only the header is rewritten.
 */
export async function encodeBilevelPng(graphics: Graphics, picture: Bilevel, task: Task) {
  const rowBytes = Math.ceil(picture.widthPx / 8);
  const grey = new Uint8Array(rowBytes * picture.heightPx).fill(0xff);
  await forEachRow(picture.rows, task, (row, y) => clearRuns(grey, y * rowBytes, row));
  await task.giveWay();
  const png = encodePixels(
    graphics,
    { widthPx: rowBytes, heightPx: picture.heightPx, grey },
    'png',
  );

  const view = new DataView(png.buffer, png.byteOffset);
  view.setUint32(HEADER.width, picture.widthPx);
  view.setUint8(HEADER.bitDepth, 1);
  view.setUint32(HEADER.checksum, crc32(png.subarray(HEADER.type, HEADER.checksum)));
  // The chunks between the header and the data describe eight bits.
  let data = HEADER.end;
  while (view.getUint32(data + 4) !== IDAT) data += view.getUint32(data) + CHUNK_OVERHEAD;
  return png.copyWithin(HEADER.end, data).slice(0, png.length - data + HEADER.end);
}
