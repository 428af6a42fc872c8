import type { FileReader } from '../fileReader';

export type ByteReader = Pick<FileReader, 'sizeBytes' | 'read' | 'readAtLeast'>;

export const readerOf = (bytes: Uint8Array): ByteReader => ({
  sizeBytes: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
  readAtLeast: async (offset) => bytes.subarray(offset),
});

/** Reading past its end throws, which is how a damaged header shows. */
export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Whether a format's tag, written one character to a byte, stands at this offset. */
export function hasTag(bytes: Uint8Array, offset: number, tag: string): boolean {
  for (let index = 0; index < tag.length; index++) {
    if (bytes[offset + index] !== tag.charCodeAt(index)) return false;
  }
  return true;
}

/** The offset of a tag, or -1. */
export function findTag(bytes: Uint8Array, tag: string, from = 0): number {
  const first = tag.charCodeAt(0);
  let offset = bytes.indexOf(first, from);
  while (offset >= 0 && !hasTag(bytes, offset, tag)) offset = bytes.indexOf(first, offset + 1);
  return offset;
}

export function joinBytes(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function areSameBytes(one: Uint8Array, other: Uint8Array): boolean {
  if (one.length !== other.length) return false;
  for (let index = one.length - 1; index >= 0; index--) {
    if (one[index] !== other[index]) return false;
  }
  return true;
}
