import type { DocumentType } from '@/domain/document';
import { nameKey, numberedName } from '@/domain/names';

import { LIST, type Sql } from './database';

export const PARENT_COLUMN = { documents: 'folderId', folders: 'parentId' } as const;
export const TYPE_COLUMN = { documents: 'type', folders: 'NULL' } as const;
export type ItemTable = keyof typeof PARENT_COLUMN;

interface Place {
  table: ItemTable;
  parentId: string | null;
  /** The item that is giving up its own name. */
  exceptId?: string | null;
}

/** A folder has no type. */
export interface WantedName {
  name: string;
  type?: DocumentType | null;
}

/**
 * For each name, the first of `name`, `name (2)`, `name (3)`… that is free in the folder. Documents
 * of different types may share a name, as their files differ in the extension.
 */
export async function findFreeNames(sql: Sql, place: Place, wanted: WantedName[]) {
  const freeByType = new Map<WantedName['type'], string[]>();
  for (const type of new Set(wanted.map((one) => one.type))) {
    const names = wanted.filter((one) => one.type === type).map(({ name }) => name);
    freeByType.set(type, (await findFreeOfType(sql, place, type ?? null, names)).reverse());
  }
  return wanted.map(({ type }) => freeByType.get(type)!.pop()!);
}

async function findFreeOfType(
  sql: Sql,
  { table, parentId, exceptId = null }: Place,
  type: DocumentType | null,
  wanted: string[],
): Promise<string[]> {
  const isTaken = new Map<string, boolean>();

  async function askAbout(names: string[]) {
    const keys = names.map(nameKey).filter((key) => !isTaken.has(key));
    const rows = await sql.all<{ nameKey: string }>(
      `SELECT nameKey FROM ${table}
       WHERE ifnull(${PARENT_COLUMN[table]}, '') = ? AND deletedAt IS NULL AND nameKey IN ${LIST}
       AND ${TYPE_COLUMN[table]} IS ? AND id IS NOT ?`,
      [parentId ?? '', JSON.stringify(keys), type, exceptId],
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
