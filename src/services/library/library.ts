import { selectDocument, selectDocuments, selectRecents, updateLastOpened } from '@/db/documents';
import { insertFolder, selectBreadcrumb, selectFolder, selectFolders } from '@/db/folders';
import type { Document, Folder } from '@/domain/document';
import type { ListQuery } from '@/domain/listing';
import { acceptName } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';

import type { Core } from '../core';
import { addFile, type AddTerms } from './addFile';
import { addMade, type Made } from './addMade';
import { createArranging } from './arranging';
import { browse, listDocumentsUnder } from './browse';
import { replaceFile, type WriteVersion } from './replaceFile';
import { measureStorage } from './storageUse';
import { ANNOUNCE_EVERY_MS, type Thumbnails } from './thumbnails';

const RECENTS_SHOWN = 10;

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(core: Core, thumbnails: Thumbnails) {
  const { db, changes, clock, newId } = core;

  function announceAll() {
    changes.emit('library');
    thumbnails.catchUp();
  }

  function announce(document: Document): Document {
    announceAll();
    return document;
  }

  /** Many files in a row. The lists follow now and then, and the thumbnails wait for `end`. */
  function beginAdding() {
    let announcedAt = clock.now();
    return {
      async addFile(file: IncomingFile, folderId: string | null, terms: AddTerms) {
        const document = await addFile(core, file, folderId, terms);
        if (Math.abs(clock.now() - announcedAt) >= ANNOUNCE_EVERY_MS) {
          announcedAt = clock.now();
          changes.emit('library');
        }
        return document;
      },
      end: announceAll,
    };
  }

  return {
    getDocument: (id: string) => selectDocument(db, id),
    getFolder: (id: string) => selectFolder(db, id),
    listFolders: (parentId: string | null) => selectFolders(db, parentId),
    listDocuments: (query: ListQuery) => selectDocuments(db, query),
    listDocumentsUnder: (ids: string[], limit: number) => listDocumentsUnder(db, ids, limit),
    browse: (query: ListQuery) => browse(db, query),
    breadcrumb: (folderId: string | null) => selectBreadcrumb(db, folderId),
    recents: () => selectRecents(db, RECENTS_SHOWN),
    storageUse: () => measureStorage(core),
    ...createArranging(core),

    /** Never rejects: a document must open on a full disk too. */
    async markOpened(id: string): Promise<void> {
      await updateLastOpened(db, id, clock.now()).catch(() => {});
      changes.emit('library');
    },

    async createFolder(name: string, parentId: string | null): Promise<Folder> {
      const wanted = { id: newId(), name: acceptName(name), parentId, createdAt: clock.now() };
      const folder = await db.transaction((tx) => insertFolder(tx, wanted));
      changes.emit('library');
      return folder;
    },

    addFile: (file: IncomingFile, folderId: string | null, terms?: AddTerms) =>
      addFile(core, file, folderId, terms).then(announce),
    beginAdding,
    addMade: (made: Made) => addMade(core, made).then(announce),
    replaceFile: (id: string, writeVersion: WriteVersion) =>
      replaceFile(core, id, writeVersion).then(announce),
  };
}
