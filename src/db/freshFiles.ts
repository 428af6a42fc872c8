import type { Timestamp } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';

import { LIST, type Sql } from './database';
import { FILE_OWNERS } from './fileOwners';

/** A file that the system may still hold only in memory. */
export interface FreshFile {
  path: StoredPath;
  fingerprint: string;
  writtenAt: Timestamp;
  replacedPath: StoredPath | null;
}

/** Records new files. A row that `changeRows` points at one of them keeps its old file too. */
export async function withFreshFiles<Result>(
  tx: Sql,
  fingerprints: Map<StoredPath, string>,
  now: Timestamp,
  changeRows: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  if (fingerprints.size === 0) return changeRows(tx);
  const files = JSON.stringify(Object.fromEntries(fingerprints));
  await tx.run(
    'INSERT INTO freshFiles (path, fingerprint, writtenAt) SELECT key, value, ? FROM json_each(?)',
    [now, files],
  );
  await tx.run('INSERT INTO arrivingFiles SELECT key FROM json_each(?)', [files]);
  const result = await changeRows(tx);
  await tx.run('DELETE FROM arrivingFiles');
  return result;
}

/** Newest first, which is the order to undo them in. */
export const selectFreshFiles = (sql: Sql) =>
  sql.all<FreshFile>('SELECT * FROM freshFiles ORDER BY seq DESC');

export const forgetFreshFiles = (tx: Sql, paths: StoredPath[]) =>
  tx.run(`DELETE FROM freshFiles WHERE path IN ${LIST}`, [JSON.stringify(paths)]);

/** Keeps the list short. A row's latest replacement always waits for the check at start-up. */
export const forgetFlushedFiles = (tx: Sql, writtenBefore: Timestamp) =>
  tx.run(
    `DELETE FROM freshFiles WHERE writtenAt < ?
     AND (replacedPath IS NULL OR path IN (SELECT replacedPath FROM freshFiles))`,
    [writtenBefore],
  );

/** Returns the row of a torn or unwanted file to the file before it. With none, the row goes too. */
export async function undoFreshFile(tx: Sql, { path, replacedPath }: FreshFile): Promise<void> {
  for (const { table, column, describedBy } of FILE_OWNERS) {
    if (!describedBy) {
      await tx.run(`UPDATE ${table} SET ${column} = NULL WHERE ${column} = ?`, [path]);
    } else if (!replacedPath) {
      await tx.run(`DELETE FROM ${table} WHERE ${column} = ?`, [path]);
    } else {
      const values = describedBy.map((name) => `, ${name} = fresh.replacedValues ->> '${name}'`);
      await tx.run(
        `UPDATE ${table} SET ${column} = fresh.replacedPath ${values.join('')}
         FROM freshFiles fresh WHERE fresh.path = ? AND ${table}.${column} = fresh.path`,
        [path],
      );
    }
  }
  await forgetFreshFiles(tx, [path]);
}
