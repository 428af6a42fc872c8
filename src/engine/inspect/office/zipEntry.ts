import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { Inflate } from 'fflate';

import type { FileReader } from '../../fileReader';
import { type ByteReader, findTag, hasTag, viewOf } from '../../image/bytes';
import type { ZipEntry } from './zipDirectory';

const HEADER_TAG = 'PK\x03\x04';
const HEADER_BYTES = 30;
// Deflate expands about 1,000 times at most, so an entry that lies is stopped within 2 MB.
const STEP_BYTES = 2048;

function inflateExactly(packed: Uint8Array, unpackedBytes: number): Uint8Array | null {
  const unpacked = new Uint8Array(unpackedBytes);
  let filledBytes = 0;
  const inflater = new Inflate((chunk) => {
    // Throws when there is more than was declared.
    unpacked.set(chunk, filledBytes);
    filledBytes += chunk.length;
  });
  try {
    for (let end = STEP_BYTES; end - STEP_BYTES < packed.length; end += STEP_BYTES) {
      inflater.push(packed.subarray(end - STEP_BYTES, end), end >= packed.length);
    }
  } catch {
    return null;
  }
  return filledBytes === unpackedBytes ? unpacked : null;
}

/** Where an entry's packed bytes start. Null when its header is damaged. */
export async function findContent(file: ByteReader, { headerOffset }: ZipEntry) {
  const header = await file.read(headerOffset, HEADER_BYTES);
  if (header.length < HEADER_BYTES || !hasTag(header, 0, HEADER_TAG)) return null;
  const view = viewOf(header);
  return headerOffset + HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
}

/** Null when the entry is damaged, or declares more than `mostBytes`. */
export async function readZipEntry(file: FileReader, entry: ZipEntry, mostBytes: number) {
  const { packedBytes, unpackedBytes, isStored } = entry;
  if (Math.max(packedBytes, unpackedBytes) > mostBytes) return null;
  const start = await findContent(file, entry);
  if (start === null) return null;
  const packed = await file.read(start, packedBytes);
  return isStored ? packed : inflateExactly(packed, unpackedBytes);
}

/** The names near the start of a ZIP, for one that has lost its directory. */
export async function readFirstNames(file: FileReader): Promise<string[]> {
  const start = await file.readAtLeast(0, HEADER_BYTES);
  const view = viewOf(start);
  const names: string[] = [];
  let header = findTag(start, HEADER_TAG);
  while (header >= 0 && header + HEADER_BYTES <= start.length) {
    const nameEnd = header + HEADER_BYTES + view.getUint16(header + 26, true);
    names.push(isomorphicDecode(start.subarray(header + HEADER_BYTES, nameEnd)));
    header = findTag(start, HEADER_TAG, nameEnd);
  }
  return names;
}
