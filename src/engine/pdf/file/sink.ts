import { typedArrayFor } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';

// Few calls to the disk, each short enough for the thread that the screen uses.
const MIN_WRITE_BYTES = 256 * 1024;
const MAX_WRITE_BYTES = 4 * 1024 * 1024;

export type Sink = ReturnType<typeof createSink>;

/** Gathers a file's small parts into larger writes, and passes large ones on without a copy. */
export function createSink(append: (bytes: Uint8Array) => Promise<void>, task: Task) {
  const waiting: Uint8Array[] = [];
  let sizeBytes = 0;
  let writtenBytes = 0;
  return {
    offset: () => sizeBytes,
    isFull: () => sizeBytes - writtenBytes >= MIN_WRITE_BYTES,
    push(part: string | Uint8Array) {
      waiting.push(typedArrayFor(part));
      sizeBytes += part.length;
    },
    async flush() {
      const small: Uint8Array[] = [];
      for (const part of waiting.splice(0)) {
        if (part.length < MIN_WRITE_BYTES) {
          small.push(part);
          continue;
        }
        await append(joinBytes(small.splice(0)));
        for (let offset = 0; offset < part.length; offset += MAX_WRITE_BYTES) {
          await append(part.subarray(offset, offset + MAX_WRITE_BYTES));
          await task.checkpoint();
        }
      }
      await append(joinBytes(small));
      writtenBytes = sizeBytes;
    },
  };
}
