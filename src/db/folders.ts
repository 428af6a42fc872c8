import type { Folder, ListedFolder, Timestamp } from '@/domain/document';
import type { ListQuery, Trail } from '@/domain/listing';
import { keyedName } from '@/domain/names';
import type { SqlValue } from '@/domain/ports/database';

import { LIST, type Sql } from './database';
import { findFreeNames } from './freeNames';
import { folderClauses, RECYCLED_BEFORE } from './listClauses';

const COLUMNS = 'id, name, parentId, createdAt, deletedAt';

/** Like `LIST`, for those folders and all that lie inside them, unless they are deleted. */
export const LIVE_SUBTREE = `(WITH RECURSIVE subtree (folder) AS (
  SELECT id FROM folders WHERE id IN ${LIST} AND deletedAt IS NULL
  UNION SELECT id FROM subtree CROSS JOIN folders ON parentId = folder AND deletedAt IS NULL
) SELECT folder FROM subtree)`;

export const selectFolder = (sql: Sql, id: string) =>
  sql.first<Folder>(`SELECT ${COLUMNS} FROM folders WHERE id = ?`, [id]);

// A deleted folder's contents have its time of deletion.
const selectListed = (sql: Sql, clauses: string, params: SqlValue[]) =>
  sql.all<ListedFolder>(
    `SELECT ${COLUMNS},
       (SELECT count(*) FROM documents WHERE folderId = listed.id AND deletedAt IS listed.deletedAt) +
       (SELECT count(*) FROM folders WHERE parentId = listed.id AND deletedAt IS listed.deletedAt) AS itemCount
     FROM folders listed ${clauses}`,
    params,
  );

export const selectFolders = (sql: Sql, folderId: string | null, query?: Partial<ListQuery>) =>
  selectListed(sql, ...folderClauses({ ...query, folderId }));

/** Those that were deleted by themselves before a time, latest first. */
export const selectRecycledFolders = (sql: Sql, before: Timestamp, limit: number) =>
  selectListed(sql, RECYCLED_BEFORE, [before, limit]);

/** Reads the trails of these folders in one query, and returns the way to look one up. */
export async function selectTrails(sql: Sql, folderIds: (string | null)[]) {
  const ids = Array.from(new Set(folderIds)).filter((id) => id !== null);
  const folders =
    ids.length === 0
      ? []
      : await sql.all<Folder>(
          `WITH RECURSIVE above (folder) AS (
             SELECT value FROM json_each(?)
             UNION SELECT parentId FROM above CROSS JOIN folders ON id = folder)
           SELECT ${COLUMNS} FROM above CROSS JOIN folders ON id = folder`,
          [JSON.stringify(ids)],
        );
  const byId = new Map<string | null, Folder>(folders.map((folder) => [folder.id, folder]));

  return function trailTo(folderId: string | null): Trail {
    const trail: Trail = [];
    let folder = byId.get(folderId);
    // Damaged rows could form a ring.
    for (; folder && !trail.includes(folder); folder = byId.get(folder.parentId)) {
      trail.unshift(folder);
    }
    return trail;
  };
}

export const selectBreadcrumb = async (sql: Sql, folderId: string | null) =>
  (await selectTrails(sql, [folderId]))(folderId);

/** What is meant for a folder that has since been deleted goes to the top of the library. */
export async function liveFolderOrRoot(sql: Sql, id: string | null): Promise<string | null> {
  const folder = id === null ? null : await selectFolder(sql, id);
  return folder?.deletedAt === null ? id : null;
}

/** Gives a duplicate name its suffix. */
export async function insertFolder(tx: Sql, wanted: Omit<Folder, 'deletedAt'>): Promise<Folder> {
  const parentId = await liveFolderOrRoot(tx, wanted.parentId);
  const [name] = await findFreeNames(tx, { table: 'folders', parentId }, [wanted]);
  const { nameKey, searchKey, sortKey } = keyedName(name);
  await tx.run(
    `INSERT INTO folders (id, name, nameKey, searchKey, sortKey, parentId, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [wanted.id, name, nameKey, searchKey, sortKey, parentId, wanted.createdAt],
  );
  return { ...wanted, name, parentId, deletedAt: null };
}

export const deleteFolderIfEmpty = (tx: Sql, id: string) =>
  tx.run(
    `DELETE FROM folders WHERE id = ?1
     AND NOT EXISTS (SELECT 1 FROM documents WHERE folderId = ?1)
     AND NOT EXISTS (SELECT 1 FROM folders WHERE parentId = ?1)`,
    [id],
  );
