import type { StoredPath } from '@/domain/ports/files';

import { LIST, type Sql } from './database';

export interface FileOwner {
  table: string;
  column: string;
  /**
   * The columns that describe the file, for a row that cannot do without it. When such a file is
   * replaced, the old one and these values are kept until the new one is known to be whole.
   */
  describedBy?: string[];
}

/** Every column that names a file in `data/`. A file that none of them names is removed. */
export const FILE_OWNERS: FileOwner[] = [
  {
    table: 'documents',
    column: 'path',
    describedBy: ['sizeBytes', 'pageCount', 'warning', 'modifiedAt'],
  },
  { table: 'documents', column: 'thumbnailPath' },
  {
    table: 'scanPages',
    column: 'sourcePath',
    describedBy: ['sourceWidthPx', 'sourceHeightPx', 'corners', 'cropSource', 'rotation'],
  },
  { table: 'signatures', column: 'imagePath', describedBy: [] },
  { table: 'markPictures', column: 'path', describedBy: [] },
  { table: 'texts', column: 'path', describedBy: [] },
  { table: 'freshFiles', column: 'replacedPath' },
];

function triggersOf({ table, column, describedBy }: FileOwner): string {
  const release = `INSERT INTO releasedFiles VALUES (OLD.${column});`;
  const oldValues = describedBy?.map((name) => `'${name}', OLD.${name}`).join(', ');
  const keepOld = `UPDATE freshFiles
    SET replacedPath = OLD.${column}, replacedValues = json_object(${oldValues})
    WHERE path = NEW.${column} AND path IN arrivingFiles;`;
  return `
    CREATE TEMP TRIGGER ${table}_${column}_deleted AFTER DELETE ON ${table}
    WHEN OLD.${column} IS NOT NULL BEGIN ${release} END;
    CREATE TEMP TRIGGER ${table}_${column}_changed AFTER UPDATE OF ${column} ON ${table}
    WHEN OLD.${column} IS NOT NULL AND OLD.${column} IS NOT NEW.${column}
    BEGIN ${release} ${describedBy ? keepOld : ''} END;`;
}

/**
 * Notes each file that a statement lets go of, cascades included, so that no query has to remember
 * to. It lives in the connection's memory and is no part of the stored format.
 */
export const FILE_TRACKING = `
  CREATE TEMP TABLE arrivingFiles (path TEXT PRIMARY KEY);
  CREATE TEMP TABLE releasedFiles (path TEXT);
  ${FILE_OWNERS.map(triggersOf).join('')}`;

const IS_UNOWNED = FILE_OWNERS.map(
  ({ table, column }) => `NOT EXISTS (SELECT 1 FROM ${table} o WHERE o.${column} = file.value)`,
).join(' AND ');

export async function selectUnowned(sql: Sql, paths: StoredPath[]): Promise<StoredPath[]> {
  if (paths.length === 0) return [];
  const rows = await sql.all<{ value: StoredPath }>(
    `SELECT DISTINCT value FROM json_each(?) file WHERE ${IS_UNOWNED}`,
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.value);
}

/** The files that rows have let go of, with the older versions that were kept for them. */
export async function takeReleased(tx: Sql): Promise<StoredPath[]> {
  const rows = await tx.all<{ path: StoredPath }>('DELETE FROM releasedFiles RETURNING path');
  const candidates = rows.map((row) => row.path);
  const paths = await selectUnowned(tx, candidates);
  if (paths.length === 0) return [];
  await tx.run(`DELETE FROM freshFiles WHERE path IN ${LIST}`, [JSON.stringify(paths)]);
  return [...paths, ...(await takeReleased(tx))];
}
