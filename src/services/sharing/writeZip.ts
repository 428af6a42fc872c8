import JSZip from 'jszip';

import type { Document, Timestamp } from '@/domain/document';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { ZipEntry } from './zipEntries';

// Reading this much holds the screen up for a few milliseconds.
const PART_BYTES = 1 << 20;
// JSZip sums 16 KB in each tick, which is about a millisecond without a JIT.
const TICKS_PER_STEP = 12;
const MINUTE_MS = 60_000;

const nextTick = () => new Promise<void>((resolve) => setImmediate(resolve));

async function readInParts(files: Files, { path }: Document, task: Task): Promise<Uint8Array> {
  const bytes = new Uint8Array((await files.sizeOf(path)) ?? 0);
  for (let offset = 0; offset < bytes.length; offset += PART_BYTES) {
    await task.checkpoint();
    bytes.set(await files.readRange(path, offset, PART_BYTES), offset);
  }
  return bytes;
}

/** A ZIP's times are local ones, but JSZip writes a date's UTC fields. */
const asLocalTime = (time: Timestamp) =>
  new Date(time - new Date(time).getTimezoneOffset() * MINUTE_MS);

function join(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((offset, chunk) => (joined.set(chunk, offset), offset + chunk.length), 0);
  return joined;
}

/**
 * JSZip moves on by `setImmediate`, which on the phone never lets the screen run. So it is given a
 * few ticks at a time, and is paused while its output is written and the screen has its turn.
 */
async function generate(zip: JSZip, append: (bytes: Uint8Array) => Promise<void>, task: Task) {
  const chunks: Uint8Array[] = [];
  const state: { isEnded: boolean; error?: Error } = { isEnded: false };
  const stream = zip
    // Scans, PDFs and Office files are compressed already.
    .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
    .on('data', (chunk) => chunks.push(chunk))
    .on('error', (error) => (state.error = error))
    .on('end', () => (state.isEnded = true));

  while (!state.isEnded || chunks.length > 0) {
    if (state.error) throw state.error;
    if (chunks.length > 0) {
      await append(join(chunks.splice(0, TICKS_PER_STEP)));
    } else {
      stream.resume();
      for (let tick = 0; tick < TICKS_PER_STEP; tick++) await nextTick();
      stream.pause();
    }
    await task.checkpoint();
  }
}

export async function writeZip(files: Files, entries: ZipEntry[], target: StoredPath, task: Task) {
  const zip = new JSZip();
  let totalBytes = 0;
  for (const { name, modifiedAt, document } of entries) {
    const bytes = document ? await readInParts(files, document, task) : '';
    zip.file(name, bytes, { dir: !document, date: asLocalTime(modifiedAt) });
    totalBytes += bytes.length;
  }

  let writtenBytes = 0;
  await files.writeInParts(target, (append) => {
    const appendAndReport = async (bytes: Uint8Array) => {
      await append(bytes);
      task.report(Math.min((writtenBytes += bytes.length), totalBytes), totalBytes);
    };
    return generate(zip, appendAndReport, task);
  });
}
