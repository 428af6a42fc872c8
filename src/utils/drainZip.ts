import type { JSZipStreamHelper } from 'jszip';

import type { Task } from '@/domain/task';

// JSZip needs one tick to resume. Then it takes 16 KB in each, which is about 5 ms without a JIT.
const TICKS_PER_STEP = 2;
// It gives out a whole entry at once when it writes one.
const CHUNKS_PER_STEP = 64;

const nextTick = () => new Promise<void>((resolve) => setImmediate(resolve));

/**
 * JSZip moves on by `setImmediate`, which on the phone never lets the screen run. So it is given a
 * few ticks at a time, and is paused while its output is taken and the screen has its turn.
 */
export async function drainZip(
  stream: JSZipStreamHelper<Uint8Array>,
  take: (chunks: Uint8Array[]) => Promise<void> | void,
  task: Task,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const state: { isEnded: boolean; error?: Error } = { isEnded: false };
  stream
    .on('data', (chunk) => chunks.push(chunk))
    .on('error', (error) => (state.error = error))
    .on('end', () => (state.isEnded = true));

  while (!state.isEnded || chunks.length > 0 || state.error) {
    if (state.error) throw state.error;
    if (chunks.length > 0) {
      await take(chunks.splice(0, CHUNKS_PER_STEP));
    } else {
      stream.resume();
      for (let tick = 0; tick < TICKS_PER_STEP && !state.isEnded; tick++) await nextTick();
      stream.pause();
    }
    await task.checkpoint();
  }
}
