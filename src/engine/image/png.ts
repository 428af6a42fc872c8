import { crc32 } from '@/utils/crc32';

import { type ByteReader, hasTag, viewOf } from './bytes';
import { cutShortPicture, damagedPicture, type PictureFormat } from './pictureFormat';

export const SIGNATURE = '\x89PNG\r\n\x1a\n';
// A chunk is a length, a type, its data and a checksum.
const FIELD_BYTES = 4;

/** The span that each picture chunk's checksum covers. Rejects a file with no IEND. */
async function findPictureChunks(file: ByteReader) {
  const chunks: { start: number; end: number }[] = [];
  for (let offset = SIGNATURE.length; ;) {
    const head = await file.read(offset, 2 * FIELD_BYTES);
    if (head.length < 2 * FIELD_BYTES) throw cutShortPicture();
    if (hasTag(head, FIELD_BYTES, 'IEND')) return chunks;
    const end = offset + head.length + viewOf(head).getUint32(0);
    if (hasTag(head, FIELD_BYTES, 'IDAT')) chunks.push({ start: offset + FIELD_BYTES, end });
    offset = end + FIELD_BYTES;
  }
}

export async function checkPngEnd(file: ByteReader): Promise<void> {
  const lastType = await file.read(file.sizeBytes - 2 * FIELD_BYTES, FIELD_BYTES);
  if (!hasTag(lastType, 0, 'IEND')) await findPictureChunks(file);
}

/** Decoders leave the rows after a fault blank and report nothing, so the checksums are read. */
export async function checkPngData(file: ByteReader): Promise<void> {
  for (const { start, end } of await findPictureChunks(file)) {
    let crc = 0;
    for (let offset = start; offset < end;) {
      const part = (await file.readAtLeast(offset, 1)).subarray(0, end - offset);
      if (part.length === 0) throw cutShortPicture();
      crc = crc32(part, crc);
      offset += part.length;
    }
    if (crc !== viewOf(await file.read(end, FIELD_BYTES)).getUint32(0)) throw damagedPicture();
  }
}

export const PNG: PictureFormat = {
  matches: (head) => hasTag(head, 0, SIGNATURE),
  async readHeader(file) {
    const head = await file.read(0, 24);
    if (!hasTag(head, 12, 'IHDR')) throw damagedPicture();
    const view = viewOf(head);
    return { widthPx: view.getUint32(16), heightPx: view.getUint32(20), isSurelyOpaque: false };
  },
};
