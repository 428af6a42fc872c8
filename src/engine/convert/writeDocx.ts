import { type Document, Packer } from 'docx';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { openArchive } from '../office/package/archive';
import { partsOf } from '../office/package/parts';

const MEDIA_FOLDER = 'word/media/';

/**
 * `docx` hashes and deflates every picture in one go, at over a second for each megabyte on a
 * phone. So it is given a ticket in a picture's place, which `writeDocx` exchanges for the bytes.
 */
export function createMediaStore() {
  const pictures: Uint8Array[] = [];
  return {
    ticketFor: (bytes: Uint8Array): Uint8Array =>
      new Uint8Array(Uint32Array.of(pictures.push(bytes) - 1).buffer),
    redeem: (ticket: Uint8Array) => pictures[new Uint32Array(ticket.slice().buffer)[0]],
  };
}

export type MediaStore = ReturnType<typeof createMediaStore>;

/** The document's text must have been through `withoutForbidden`. */
export async function writeDocx(
  files: Files,
  document: Document,
  target: StoredPath,
  task: Task,
  media?: MediaStore,
): Promise<void> {
  await task.giveWay();
  const packed = new Uint8Array(await Packer.toArrayBuffer(document));
  await task.checkpoint();
  if (!media) return files.write(target, packed);

  const parts = partsOf(await openArchive(packed));
  const pictures: Record<string, Uint8Array> = {};
  for (const name of parts.names().filter((one) => one.startsWith(MEDIA_FOLDER))) {
    pictures[name] = media.redeem(await parts.readBytes(name, task));
  }
  await parts.with(pictures).write(files, target, task);
}
