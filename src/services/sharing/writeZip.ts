import JSZip from 'jszip';

import type { Document, Timestamp } from '@/domain/document';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { joinBytes } from '@/engine/image/bytes';
import { drainZip } from '@/utils/drainZip';

import type { ZipEntry } from './zipEntries';

// Reading this much holds the screen up for a few milliseconds.
const PART_BYTES = 1 << 20;
const MINUTE_MS = 60_000;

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
    const appendAndReport = async (chunks: Uint8Array[]) => {
      const bytes = joinBytes(chunks);
      await append(bytes);
      task.report(Math.min((writtenBytes += bytes.length), totalBytes), totalBytes);
    };
    // Scans, PDFs and Office files are compressed already.
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    return drainZip(stream, appendAndReport, task);
  });
}
