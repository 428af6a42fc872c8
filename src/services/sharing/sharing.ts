import { requireDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { fileNameOf } from '@/domain/names';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import { fileAsSeen } from '../marks/asSeen';
import { SHARE_COPIES } from '../storage/layout';
import { removeAll } from '../storage/leftovers';
import { requireFreeBytes } from '../storage/space';
import { createOnce } from './once';
import { requireFiles } from './requireFiles';
import { listZipEntries, type Selection, type ZipEntry } from './zipEntries';

export type Version = 'asSeen' | 'original';

interface Parcel {
  documents: Document[];
  fileName: string;
  mimeType: string;
  writeCopy(target: StoredPath): Promise<void>;
}

/** The receiver gets a copy under the document's name, and never the stored file. */
export function createSharing(core: Core) {
  const { db, files, storage, shareSheet, newId } = core;
  const once = createOnce<void>();

  async function send({ documents, fileName, mimeType, writeCopy }: Parcel) {
    const folder: StoredPath = `${SHARE_COPIES}/${newId()}`;
    const totalBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    try {
      await requireFiles(files, documents);
      await requireFreeBytes(files, totalBytes);
      await writeCopy(`${folder}/${fileName}`);
      // One that was erased meanwhile must not live on in the copy.
      await requireFiles(files, documents);
      // The receiver may read on after the sheet closes, so the copy stays until the next start.
      await shareSheet.share(`${folder}/${fileName}`, mimeType);
    } catch (error) {
      await removeAll(files, [folder]);
      if (error instanceof AppError && error.code !== 'cannotSave') throw error;
      throw new AppError('cannotShare', 'Nothing was sent. Try again.', error);
    }
  }

  /** The task hears once of progress: when the copy is ready for the sheet. */
  async function shareDocument(id: string, version: Version, task: Task) {
    const document = await requireDocument(db, id);
    const { extension, mimeType } = FILE_KINDS[document.type];
    const quietTask = { ...task, report() {} };
    await send({
      documents: [document],
      fileName: fileNameOf(document.name, extension),
      mimeType,
      writeCopy: (target) =>
        storage.write(async (write) => {
          const path =
            version === 'original'
              ? document.path
              : await fileAsSeen(core, document, () => write.newPath('scratch'), quietTask);
          await (path === document.path ? files.copy(path, target) : files.move(path, target));
          await task.checkpoint();
          task.report(1, 1);
        }),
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
        await storage.write(async (write) => {
          const seen: ZipEntry[] = [];
          for (const { document, ...entry } of entries) {
            const path =
              document && (await fileAsSeen(core, document, () => write.newPath('scratch'), task));
            seen.push(path ? { ...entry, document: { ...document, path } } : entry);
          }
          await writeZip(files, seen, target, task);
        });
      },
    });
  }

  /** The names of the documents whose digital signature a ZIP with their marks would not keep. */
  async function losingSignatures(selection: Selection, task = createTask()): Promise<string[]> {
    const names: string[] = [];
    for (const { document } of await listZipEntries(db, selection)) {
      if (!document?.hasMarks) continue;
      if ((await core.engine.signatureFate(document.path, task)) === 'lost')
        names.push(document.name);
    }
    return names;
  }

  return {
    losingSignatures,
    shareDocument: (id: string, version: Version = 'asSeen', task: Task = createTask()) =>
      once(id, () => shareDocument(id, version, task)),
    shareAsZip: (name: string, selection: Selection, task: Task = createTask()) =>
      once(JSON.stringify(selection), () => shareAsZip(name, selection, task)),
  };
}
