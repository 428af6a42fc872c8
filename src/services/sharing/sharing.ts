import { requireDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { fileNameOf } from '@/domain/names';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import { SHARE_COPIES } from '../storage/layout';
import { removeAll } from '../storage/leftovers';
import { requireFreeBytes } from '../storage/space';
import { listZipEntries, type Selection } from './zipEntries';

interface Parcel {
  documents: Document[];
  fileName: string;
  mimeType: string;
  writeCopy(target: StoredPath): Promise<void>;
}

/** The receiver gets a copy under the document's name, and never the stored file. */
export function createSharing({ db, files, shareSheet, newId }: Core) {
  const underWay = new Map<string, Promise<void>>();

  /** A second tap joins the first: Android refuses to open two sheets. */
  function once(key: string, share: () => Promise<void>): Promise<void> {
    const sharing = underWay.get(key) ?? share().finally(() => underWay.delete(key));
    underWay.set(key, sharing);
    return sharing;
  }

  async function requireFiles(documents: Document[]) {
    for (const { name, path } of documents) {
      if ((await files.sizeOf(path)) !== null) continue;
      throw new AppError('missing', `The file of “${name}” is no longer on this phone.`);
    }
  }

  async function send({ documents, fileName, mimeType, writeCopy }: Parcel) {
    const folder: StoredPath = `${SHARE_COPIES}/${newId()}`;
    const totalBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    try {
      await requireFiles(documents);
      await requireFreeBytes(files, totalBytes);
      await writeCopy(`${folder}/${fileName}`);
      // One that was erased meanwhile must not live on in the copy.
      await requireFiles(documents);
      // The receiver may read on after the sheet closes, so the copy stays until the next start.
      await shareSheet.share(`${folder}/${fileName}`, mimeType);
    } catch (error) {
      await removeAll(files, [folder]);
      if (error instanceof AppError && error.code !== 'cannotSave') throw error;
      throw new AppError('cannotShare', 'Nothing was sent. Try again.', error);
    }
  }

  async function shareDocument(id: string) {
    const document = await requireDocument(db, id);
    const { extension, mimeType } = FILE_KINDS[document.type];
    await send({
      documents: [document],
      fileName: fileNameOf(document.name, extension),
      mimeType,
      writeCopy: (target) => files.copy(document.path, target),
    });
  }

  async function shareAsZip(name: string, selection: Selection, task: Task) {
    const entries = await listZipEntries(db, selection);
    await send({
      documents: entries.flatMap(({ document }) => document ?? []),
      fileName: fileNameOf(name, 'zip'),
      mimeType: 'application/zip',
      async writeCopy(target) {
        const { writeZip } = await import('./writeZip');
        await writeZip(files, entries, target, task);
      },
    });
  }

  return {
    shareDocument: (id: string) => once(id, () => shareDocument(id)),
    shareAsZip: (name: string, selection: Selection, task: Task = createTask()) =>
      once(JSON.stringify(selection), () => shareAsZip(name, selection, task)),
  };
}
