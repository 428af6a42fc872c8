import type { Files, StoredPath } from '@/domain/ports/files';

// Linux starts writing a file out within about 35 seconds. The rest is for a slow, busy disk.
export const FLUSH_MS = 120_000;

// A file goes to the disk front to back, so a power cut leaves it short or ending in zeros.
const TAIL_BYTES = 1024;

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Tells a whole file from a torn one without reading all of it. Null when it is missing. */
export async function fingerprintOf(files: Files, path: StoredPath): Promise<string | null> {
  const sizeBytes = await files.sizeOf(path);
  if (sizeBytes === null) return null;
  const tail = await files.readRange(path, Math.max(0, sizeBytes - TAIL_BYTES), TAIL_BYTES);
  let hash = FNV_OFFSET;
  for (let index = 0; index < tail.length; index++) hash = Math.imul(hash ^ tail[index], FNV_PRIME);
  return `${sizeBytes}:${hash >>> 0}`;
}
