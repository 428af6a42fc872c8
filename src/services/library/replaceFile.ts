import { requireDocument, updateDocumentFile } from '@/db/documents';
import { insertSavedDraft } from '@/db/savedDrafts';
import { type Document, FILE_KINDS } from '@/domain/document';
import { isOfficeType } from '@/domain/office';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';
import { checkOutput } from './checkOutput';

export type WriteVersion = (target: StoredPath, current: Document) => Promise<void>;

/** Gives a document new content. The old file stays until a later start has checked the new one. */
export function replaceFile(core: Core, id: string, writeVersion: WriteVersion): Promise<Document> {
  const { db, storage, clock } = core;
  return storage.write(async (write) => {
    const current = await requireDocument(db, id);
    const path = write.newPath('documents', FILE_KINDS[current.type].extension);
    await writeVersion(path, current);
    const file = await checkOutput(core, { path, type: current.type });
    return write.commit(async (tx) => {
      if (isOfficeType(current.type)) await insertSavedDraft(tx, id, path);
      await updateDocumentFile(tx, id, file, clock.now());
      return requireDocument(tx, id);
    });
  });
}
