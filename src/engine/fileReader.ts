import { AppError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

// Few calls to the disk, yet little enough to search within one slice on Hermes.
const WINDOW_BYTES = 256 * 1024;

/** Walks a file of any size without holding it whole, and lets the screen run on the way. */
export interface FileReader {
  path: StoredPath;
  sizeBytes: number;
  /** Shorter than `length` at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Like `read`, followed by as many more bytes as are at hand. */
  readAtLeast(offset: number, length: number): Promise<Uint8Array>;
}

export async function openFileReader(files: Files, path: StoredPath): Promise<FileReader> {
  const sizeBytes = await files.sizeOf(path);
  if (sizeBytes === null) throw new AppError('missing', 'The file is no longer on this phone.');
  const task = createTask();
  let window: Uint8Array = new Uint8Array(0);
  let windowStart = 0;

  const readAtLeast = async (offset: number, length: number) => {
    if (offset >= sizeBytes) return new Uint8Array(0);
    const end = Math.min(offset + length, sizeBytes);
    if (offset < windowStart || end > windowStart + window.length) {
      await task.checkpoint();
      window = await files.readRange(path, offset, Math.max(end - offset, WINDOW_BYTES));
      windowStart = offset;
    }
    return window.subarray(offset - windowStart);
  };

  return {
    path,
    sizeBytes,
    readAtLeast,
    read: async (offset, length) => (await readAtLeast(offset, length)).subarray(0, length),
  };
}
