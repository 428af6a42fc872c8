import type { Folder, ListedFolder } from '@/domain/document';
import { nameKey, searchKey } from '@/domain/names';

import type { Sql } from './database';
import { findFreeNames } from './freeNames';

const COLUMNS = 'id, name, parentId, createdAt, deletedAt';

export const selectFolder = (sql: Sql, id: string) =>
  sql.first<Folder>(`SELECT ${COLUMNS} FROM folders WHERE id = ?`, [id]);

export const selectFolders = (sql: Sql, parentId: string | null) =>
  sql.all<ListedFolder>(
    `SELECT ${COLUMNS},
       (SELECT count(*) FROM documents WHERE folderId = listed.id AND deletedAt IS NULL) +
       (SELECT count(*) FROM folders WHERE parentId = listed.id AND deletedAt IS NULL) AS itemCount
     FROM folders listed WHERE parentId IS ? AND deletedAt IS NULL ORDER BY searchKey`,
    [parentId],
  );

/** From the top of the library down to the folder itself. */
export async function selectBreadcrumb(sql: Sql, folderId: string | null): Promise<Folder[]> {
  const trail: Folder[] = [];
  let nextId = folderId;
  while (nextId !== null && !trail.some(({ id }) => id === nextId)) {
    const folder = await selectFolder(sql, nextId);
    if (folder) trail.unshift(folder);
    nextId = folder?.parentId ?? null;
  }
  return trail;
}

/** What is meant for a folder that has since been deleted goes to the top of the library. */
export async function liveFolderOrRoot(sql: Sql, id: string | null): Promise<string | null> {
  const folder = id === null ? null : await selectFolder(sql, id);
  return folder?.deletedAt === null ? id : null;
}

/** Gives a duplicate name its suffix. */
export async function insertFolder(tx: Sql, wanted: Omit<Folder, 'deletedAt'>): Promise<Folder> {
  const parentId = await liveFolderOrRoot(tx, wanted.parentId);
  const [name] = await findFreeNames(tx, 'folders', parentId, [wanted.name]);
  await tx.run(
    'INSERT INTO folders (id, name, nameKey, searchKey, parentId, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
    [wanted.id, name, nameKey(name), searchKey(name), parentId, wanted.createdAt],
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
