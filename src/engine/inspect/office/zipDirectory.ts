import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js';

import { type ByteReader, hasTag, joinBytes, viewOf } from '../../image/bytes';
import { nullIfOutOfRange } from './outOfRange';

/** What a ZIP's directory declares about one of its files. */
export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  isStored: boolean;
  checksum: number;
  packedBytes: number;
  unpackedBytes: number;
  headerOffset: number;
  record: Uint8Array;
}

const END_TAG = 'PK\x05\x06';
const END_BYTES = 22;
const LONGEST_COMMENT_BYTES = 0xffff;
const LOCATOR_64_TAG = 'PK\x06\x07';
const LOCATOR_64_BYTES = 20;
const END_64_BYTES = 56;
const ENTRY_TAG = 'PK\x01\x02';
const ENTRY_BYTES = 46;
const EXTRA_64_ID = 1;
/** Stands for a number that is in the entry's ZIP64 field. */
const IN_EXTRA_64 = 0xffffffff;
// All that a plain ZIP can hold, and far more parts than any document has.
const MOST_ENTRIES = 0xffff;

const uint64At = (view: DataView, offset: number) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

async function locateDirectory(file: ByteReader) {
  const tailBytes = Math.min(file.sizeBytes, LOCATOR_64_BYTES + END_BYTES + LONGEST_COMMENT_BYTES);
  const tail = await file.read(file.sizeBytes - tailBytes, tailBytes);
  let end = tail.length - END_BYTES;
  while (end >= 0 && !hasTag(tail, end, END_TAG)) end--;
  if (end < 0) return null;

  const view = viewOf(tail);
  const locator = end - LOCATOR_64_BYTES;
  if (!hasTag(tail, locator, LOCATOR_64_TAG)) {
    return { count: view.getUint16(end + 10, true), offset: view.getUint32(end + 16, true) };
  }
  const end64 = viewOf(await file.read(uint64At(view, locator + 8), END_64_BYTES));
  return { count: uint64At(end64, 32), offset: uint64At(end64, 48) };
}

function parseEntry(record: Uint8Array): ZipEntry {
  const view = viewOf(record);
  const nameEnd = ENTRY_BYTES + view.getUint16(28, true);
  let wideCount = 0;

  /** Call it in the order of the ZIP64 field, which holds only the numbers that did not fit. */
  function numberAt(offset: number): number {
    const narrow = view.getUint32(offset, true);
    if (narrow !== IN_EXTRA_64) return narrow;
    let field = nameEnd;
    while (view.getUint16(field, true) !== EXTRA_64_ID) {
      field += 4 + view.getUint16(field + 2, true);
    }
    return uint64At(view, field + 4 + 8 * wideCount++);
  }

  return {
    // Some Windows programs write backslashes.
    name: isomorphicDecode(record.subarray(ENTRY_BYTES, nameEnd)).replace(/\\/g, '/'),
    isEncrypted: (view.getUint16(8, true) & 1) === 1,
    isStored: view.getUint16(10, true) === 0,
    checksum: view.getUint32(16, true),
    unpackedBytes: numberAt(24),
    packedBytes: numberAt(20),
    headerOffset: numberAt(42),
    record,
  };
}

async function readEntries(file: ByteReader): Promise<ZipEntry[] | null> {
  const directory = await locateDirectory(file);
  if (!directory) return null;
  const entries: ZipEntry[] = [];
  for (let { offset } = directory; entries.length < MOST_ENTRIES;) {
    const fixed = await file.read(offset, ENTRY_BYTES);
    if (!hasTag(fixed, 0, ENTRY_TAG)) return entries.length < directory.count ? null : entries;
    const view = viewOf(fixed);
    // Its name, its extra fields and its comment follow.
    const length = [28, 30, 32].reduce((sum, at) => sum + view.getUint16(at, true), ENTRY_BYTES);
    entries.push(parseEntry(await file.read(offset, length)));
    offset += length;
  }
  return entries;
}

/** Reads the directory alone, which JSZip cannot. Null when it is missing or broken. */
export const readZipDirectory = (file: ByteReader) => readEntries(file).catch(nullIfOutOfRange);

/** The directory that follows at `offset`, for entries whose place or packed size has changed. */
export function writeZipDirectory(entries: ZipEntry[], offset: number): Uint8Array {
  const end = isomorphicEncode(END_TAG.padEnd(END_BYTES, '\0'));
  const directory = joinBytes([...entries.map(({ record }) => record), end]);
  const view = viewOf(directory);
  let at = 0;
  for (const { record, packedBytes, headerOffset } of entries) {
    view.setUint32(at + 20, packedBytes, true);
    view.setUint32(at + 42, headerOffset, true);
    at += record.length;
  }
  // The count on this disk and on all, then the directory's size and place.
  view.setUint16(at + 8, entries.length, true);
  view.setUint16(at + 10, entries.length, true);
  view.setUint32(at + 12, at, true);
  view.setUint32(at + 16, offset, true);
  return directory;
}
