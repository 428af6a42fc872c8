import { nameKey, numberedName } from '@/domain/names';

import { LIST, type Sql } from './database';

export const PARENT_COLUMN = { documents: 'folderId', folders: 'parentId' } as const;
export type ItemTable = keyof typeof PARENT_COLUMN;

/** For each name, the first of `name`, `name (2)`, `name (3)`… that is free in the folder. */
export async function findFreeNames(
  sql: Sql,
  table: ItemTable,
  parentId: string | null,
  wanted: string[],
  /** The item that is giving up its own name. */
  exceptId: string | null = null,
): Promise<string[]> {
  const isTaken = new Map<string, boolean>();

  async function askAbout(names: string[]) {
    const keys = names.map(nameKey).filter((key) => !isTaken.has(key));
    const rows = await sql.all<{ nameKey: string }>(
      `SELECT nameKey FROM ${table}
       WHERE ifnull(${PARENT_COLUMN[table]}, '') = ? AND deletedAt IS NULL AND nameKey IN ${LIST}
       AND id IS NOT ?`,
      [parentId ?? '', JSON.stringify(keys), exceptId],
    );
    for (const key of keys) isTaken.set(key, false);
    for (const row of rows) isTaken.set(row.nameKey, true);
  }

  const lastCopyOf = new Map<string, number>();
  async function claim(name: string): Promise<string> {
    for (let copy = (lastCopyOf.get(name) ?? 0) + 1; ; copy++) {
      const candidate = numberedName(name, copy);
      const key = nameKey(candidate);
      // Each query looks as far ahead again, so a long run of copies takes only a few.
      if (!isTaken.has(key)) {
        await askAbout(
          Array.from({ length: copy }, (_, ahead) => numberedName(name, copy + ahead)),
        );
      }
      if (isTaken.get(key)) continue;
      isTaken.set(key, true);
      lastCopyOf.set(name, copy);
      return candidate;
    }
  }

  await askAbout(wanted);
  // Free names are claimed first, so that no new suffix takes one of them.
  const keepsName = wanted.map(nameKey).map((key) => {
    const isFree = !isTaken.get(key);
    isTaken.set(key, true);
    return isFree;
  });
  const free: string[] = [];
  for (const name of wanted) free.push(keepsName[free.length] ? name : await claim(name));
  return free;
}
