import { insertDocuments, requireDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';
import type { Storage } from '../storage/storage';
import { checkOutput } from './checkOutput';

export interface Made extends Pick<Document, 'name' | 'type' | 'folderId'> {
  write(target: StoredPath): Promise<void>;
  /** Another change, which lands in the same transaction if it commits with what it is given. */
  landWith?(path: StoredPath, commit: Storage['commit']): Promise<void>;
}

/** Adds a file that an editor writes. */
export function addMade(core: Core, made: Made): Promise<Document> {
  const { storage, clock, newId } = core;
  const { name, type, folderId, landWith = (_, commit) => commit(async () => {}) } = made;
  return storage.write(async (write) => {
    const path = write.newPath('documents', FILE_KINDS[type].extension);
    await made.write(path);
    const file = await checkOutput(core, { path, type });
    const id = newId();
    let added!: Document;
    await landWith(path, (work) =>
      write.commit(async (tx) => {
        const arrival = { folderId, createdAt: clock.now() };
        await insertDocuments(tx, [{ ...file, id, name, type, origin: 'edit' }], arrival);
        added = await requireDocument(tx, id);
        return work(tx);
      }),
    );
    return added;
  });
}
