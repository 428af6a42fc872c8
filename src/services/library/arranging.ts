import type { Sql } from '@/db/database';
import { selectDocumentsById, updateFavorites } from '@/db/documents';
import { selectBreadcrumb } from '@/db/folders';
import { ITEM_TABLES, placeItems, selectPlaced } from '@/db/placing';
import { AppError } from '@/domain/errors';
import type { Placement } from '@/domain/listing';
import { acceptDocumentName, acceptName } from '@/domain/names';

import type { Core } from '../core';

async function rename(tx: Sql, id: string, typed: string): Promise<Placement[]> {
  const [document] = await selectDocumentsById(tx, [id]);
  if (document) {
    const name = acceptDocumentName(typed, document.type);
    return placeItems(tx, 'documents', [{ id, name }], document.folderId);
  }
  const [folder] = await selectPlaced(tx, 'folders', [id], 'live');
  if (!folder) throw new AppError('missing', 'This is no longer in your library.');
  return placeItems(tx, 'folders', [{ id, name: acceptName(typed) }], folder.parentId);
}

async function move(tx: Sql, ids: string[], folderId: string | null): Promise<Placement[]> {
  const trail = await selectBreadcrumb(tx, folderId);
  if (folderId !== null && trail.at(-1)?.deletedAt !== null) {
    throw new AppError('cannotMove', 'That folder has been deleted. Choose another.');
  }
  if (trail.some(({ id }) => ids.includes(id))) {
    throw new AppError(
      'cannotMove',
      'A folder cannot be moved into itself or into a folder inside it.',
    );
  }
  const placements: Placement[][] = [];
  for (const table of ITEM_TABLES) {
    const items = await selectPlaced(tx, table, ids, 'live');
    const arriving = items.filter(({ parentId }) => parentId !== folderId);
    placements.push(await placeItems(tx, table, arriving, folderId));
  }
  return placements.flat();
}

/** One transaction, announced to the lists and to the result cards, which show documents too. */
export async function rearrange<Result>(
  { db, changes }: Core,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction(work);
  changes.emit('library', 'jobs');
  return result;
}

/** An id is a document's or a folder's. None of this changes a document's modified date. */
export const createArranging = (core: Core) => ({
  rename: async (id: string, name: string) =>
    (await rearrange(core, (tx) => rename(tx, id, name)))[0],
  /** Resolves with the items that were not in that folder already. */
  move: (ids: string[], folderId: string | null) =>
    rearrange(core, (tx) => move(tx, ids, folderId)),
  setFavorite: (ids: string[], isFavorite: boolean) =>
    rearrange(core, (tx) => updateFavorites(tx, ids, isFavorite)),
});
