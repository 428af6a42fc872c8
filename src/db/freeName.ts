import { nameKey, numberedName } from '@/domain/names';

import { LIST, type Sql } from './database';

const PARENT_COLUMN = { documents: 'folderId', folders: 'parentId' } as const;

/** The name itself, or else the first of `name (2)`, `name (3)`… that the folder does not hold. */
export async function findFreeName(
  sql: Sql,
  table: keyof typeof PARENT_COLUMN,
  parentId: string | null,
  name: string,
): Promise<string> {
  // Most names are free, so the first query asks about one, and each further one about twice as many.
  for (let count = 1; ; count *= 2) {
    const names = Array.from({ length: count }, (_, index) => numberedName(name, count + index));
    const keys = names.map(nameKey);
    const rows = await sql.all<{ nameKey: string }>(
      `SELECT nameKey FROM ${table}
       WHERE ifnull(${PARENT_COLUMN[table]}, '') = ? AND deletedAt IS NULL AND nameKey IN ${LIST}`,
      [parentId ?? '', JSON.stringify(keys)],
    );
    const taken = new Set(rows.map((row) => row.nameKey));
    const free = keys.findIndex((key) => !taken.has(key));
    if (free >= 0) return names[free];
  }
}
