import { insertDocuments, type NewDocument } from '@/db/documents';
import { insertFolder } from '@/db/folders';
import { knowsEveryFile, markEveryFileKnown } from '@/db/upkeep';
import { type DocumentType, FILE_KINDS } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';
import { AREAS } from './layout';
import { findUnowned } from './sweep';

const RECOVERED_FOLDER = 'Recovered';

/** Scan photos have no extension. Most are JPEG, and the inspection that follows corrects the rest. */
function guessType(path: StoredPath): DocumentType {
  const types = Object.keys(FILE_KINDS) as DocumentType[];
  return types.find((type) => path.endsWith(`.${FILE_KINDS[type].extension}`)) ?? 'jpeg';
}

/**
 * Gives a new database a row for each file that is already on the disk. It is one transaction, and
 * nothing is swept until it lands. Returns what to tell the user.
 */
export async function recoverFiles(core: Core): Promise<string[]> {
  const { db, files, clock, newId } = core;
  if (await knowsEveryFile(db)) return [];

  const paths = (await findUnowned(core, [AREAS.documents, AREAS.scanPhotos])).sort();
  const folder = { id: newId(), name: RECOVERED_FOLDER, parentId: null, createdAt: clock.now() };
  const documents: NewDocument[] = [];
  for (const path of paths) {
    const isPhoto = path.startsWith(AREAS.scanPhotos);
    const number = String(documents.length + 1).padStart(String(paths.length).length, '0');
    documents.push({
      id: newId(),
      name: `${isPhoto ? 'Scan photo' : 'Document'} ${number}`,
      type: guessType(path),
      path,
      sizeBytes: (await files.sizeOf(path)) ?? 0,
      pageCount: null,
      warning: null,
      origin: isPhoto ? 'scan' : 'import',
    });
  }

  await db.transaction(async (tx) => {
    if (documents.length > 0) await insertFolder(tx, folder);
    const arrival = { folderId: folder.id, createdAt: folder.createdAt, isInspected: false };
    await insertDocuments(tx, documents, arrival);
    await markEveryFileKnown(tx);
  });
  if (documents.length === 0) return [];
  return [
    `The list of your documents was lost, with their names and folders. The files themselves are in the folder “${RECOVERED_FOLDER}”.`,
  ];
}
