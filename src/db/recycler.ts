import type { Timestamp } from '@/domain/document';
import { idsOf, type Placement } from '@/domain/listing';
import type { SqlValue } from '@/domain/ports/database';

import { LIST, type Sql } from './database';
import { LIVE_SUBTREE, liveFolderOrRoot, selectTrails } from './folders';
import { type ItemTable, PARENT_COLUMN } from './freeNames';
import { ITEM_TABLES, type Placed, placeItems, selectPlaced } from './placing';

// What goes to the recycler inside a folder gets the folder's time, and its id in `deletedWith`.

export type ItemIds = Record<ItemTable, string[]>;

export interface RecycledTotals {
  documentCount: number;
  folderCount: number;
  sizeBytes: number;
}

/** Returns the recycler's new entries, without the items that went inside one of them. */
export async function recycleItems(tx: Sql, ids: string[], now: Timestamp): Promise<Placed[]> {
  const chosen = await selectPlaced(tx, 'folders', ids, 'live');
  const trailTo = await selectTrails(tx, idsOf(chosen));
  const chosenIds = new Set(ids);
  const folders = chosen.filter(
    ({ parentId }) => !trailTo(parentId).some(({ id }) => chosenIds.has(id)),
  );
  for (const { id } of folders) {
    // Documents first, while the folders that hold them can still be found.
    for (const table of ['documents', 'folders'] as const) {
      await tx.run(
        `UPDATE ${table} SET deletedAt = ?, deletedWith = ?
         WHERE ${PARENT_COLUMN[table]} IN ${LIVE_SUBTREE} AND deletedAt IS NULL`,
        [now, id, JSON.stringify([id])],
      );
    }
  }

  const entries = { folders, documents: await selectPlaced(tx, 'documents', ids, 'live') };
  for (const table of ITEM_TABLES) {
    await tx.run(`UPDATE ${table} SET deletedAt = ? WHERE id IN ${LIST}`, [
      now,
      JSON.stringify(idsOf(entries[table])),
    ]);
  }
  return [...folders, ...entries.documents];
}

/** By the folder that they were in, from the top of the library down. */
async function groupByParent(sql: Sql, items: Placed[]) {
  const groups = new Map<string | null, Placed[]>(items.map(({ parentId }) => [parentId, []]));
  for (const item of items) groups.get(item.parentId)?.push(item);
  const trailTo = await selectTrails(sql, Array.from(groups.keys()));
  return Array.from(groups).sort(([one], [other]) => trailTo(one).length - trailTo(other).length);
}

export async function restoreItems(tx: Sql, ids: string[]): Promise<Placement[]> {
  const placements: Placement[][] = [];
  for (const table of ITEM_TABLES) {
    const entries = await selectPlaced(tx, table, ids, 'recycled');
    for (const [parentId, items] of await groupByParent(tx, entries)) {
      placements.push(await placeItems(tx, table, items, await liveFolderOrRoot(tx, parentId)));
      if (table === 'folders') await restoreContents(tx, idsOf(items));
    }
  }
  return placements.flat();
}

async function restoreContents(tx: Sql, folderIds: string[]) {
  for (const table of ITEM_TABLES) {
    await tx.run(
      `UPDATE ${table} SET deletedAt = NULL, deletedWith = NULL
       WHERE deletedWith IN ${LIST} AND deletedAt IS NOT NULL`,
      [JSON.stringify(folderIds)],
    );
  }
}

async function selectIds(sql: Sql, where: string, params: SqlValue[]): Promise<ItemIds> {
  const idsIn = async (table: ItemTable) =>
    idsOf(await sql.all<{ id: string }>(`SELECT id FROM ${table} WHERE ${where}`, params));
  return { documents: await idsIn('documents'), folders: await idsIn('folders') };
}

export const selectDeletedBefore = (sql: Sql, time: Timestamp) =>
  selectIds(sql, 'deletedAt < ?', [time]);

/** These entries of the recycler, and what went with them. */
export const selectWithContents = (sql: Sql, ids: string[]) =>
  selectIds(sql, `deletedAt IS NOT NULL AND ifnull(deletedWith, id) IN ${LIST}`, [
    JSON.stringify(ids),
  ]);

export async function totalDeletedBefore(sql: Sql, time: Timestamp): Promise<RecycledTotals> {
  const [totals] = await sql.all<RecycledTotals>(
    `SELECT count(*) AS documentCount, total(sizeBytes) AS sizeBytes,
       (SELECT count(*) FROM folders WHERE deletedAt < ?) AS folderCount
     FROM documents WHERE deletedAt < ?`,
    [time, time],
  );
  return totals;
}

/** What had been deleted from them earlier stays in the recycler, and will return to the top. */
export async function deleteFolders(tx: Sql, ids: string[]) {
  if (ids.length === 0) return;
  const params = [JSON.stringify(ids)];
  // A job's title is the name of the folder that it made.
  await tx.run(`DELETE FROM jobs WHERE outputFolderId IN ${LIST}`, params);
  for (const table of ITEM_TABLES) {
    const parent = PARENT_COLUMN[table];
    await tx.run(`UPDATE ${table} SET ${parent} = NULL WHERE ${parent} IN ${LIST}`, params);
  }
  await tx.run(`DELETE FROM folders WHERE id IN ${LIST}`, params);
}
