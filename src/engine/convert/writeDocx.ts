import { type Document, Packer } from 'docx';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { openArchive } from '../office/package/archive';
import { type PartContent, partsOf } from '../office/package/parts';
import type { Tickets } from './docxTickets';

const MAIN_PART = 'word/document.xml';
const MEDIA_FOLDER = 'word/media/';

/** The document's text must have been through `withoutForbidden`. */
export async function writeDocx(
  files: Files,
  document: Document,
  target: StoredPath,
  task: Task,
  tickets?: Tickets,
): Promise<void> {
  await task.giveWay();
  const packed = new Uint8Array(await Packer.toArrayBuffer(document));
  await task.checkpoint();
  if (!tickets) return files.write(target, packed);

  const parts = partsOf(await openArchive(packed));
  const redeemed: Record<string, PartContent> = {
    [MAIN_PART]: tickets.redeemXml(await parts.readText(MAIN_PART, task)),
  };
  for (const name of parts.names().filter((one) => one.startsWith(MEDIA_FOLDER))) {
    redeemed[name] = tickets.redeemPicture(await parts.readBytes(name, task));
  }
  await parts.with(redeemed).write(files, target, task);
}
