import { nameKey, numberedName } from '@/domain/names';

import { LIST, type Sql } from './database';

const PARENT_COLUMN = { documents: 'folderId', folders: 'parentId' } as const;

/** For each name, the first of `name`, `name (2)`, `name (3)`… that is free in the folder. */
export async function findFreeNames(
  sql: Sql,
  table: keyof typeof PARENT_COLUMN,
  parentId: string | null,
  wanted: string[],
): Promise<string[]> {
  const isTaken = new Map<string, boolean>();

  async function askAbout(names: string[]) {
    const keys = names.map(nameKey).filter((key) => !isTaken.has(key));
    const rows = await sql.all<{ nameKey: string }>(
      `SELECT nameKey FROM ${table}
       WHERE ifnull(${PARENT_COLUMN[table]}, '') = ? AND deletedAt IS NULL AND nameKey IN ${LIST}`,
      [parentId ?? '', JSON.stringify(keys)],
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
  const free: string[] = [];
  for (const name of wanted) free.push(await claim(name));
  return free;
}
