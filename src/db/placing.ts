import type { Placement } from '@/domain/listing';
import { keyedName } from '@/domain/names';

import { LIST, type Sql } from './database';
import {
  findFreeNames,
  type ItemTable,
  PARENT_COLUMN,
  TYPE_COLUMN,
  type WantedName,
} from './freeNames';

/** Folders first: a document can only return to a folder that is already back. */
export const ITEM_TABLES: ItemTable[] = ['folders', 'documents'];

export type Placed = Omit<Placement, 'isNumbered'>;

// The plus signs keep SQLite on the index of ids.
const STATES = {
  live: '+deletedAt IS NULL',
  recycled: '+deletedAt IS NOT NULL AND +deletedWith IS NULL',
};

export const selectPlaced = (
  sql: Sql,
  table: ItemTable,
  ids: string[],
  state: keyof typeof STATES,
) =>
  sql.all<Placed>(
    `SELECT id, name, ${PARENT_COLUMN[table]} AS parentId FROM ${table}
     WHERE id IN ${LIST} AND ${STATES[state]} ORDER BY createdAt`,
    [JSON.stringify(ids)],
  );

/** Puts items in a folder, not deleted, under names that are free there. Rename, move and restore are all this. */
export async function placeItems(
  tx: Sql,
  table: ItemTable,
  items: Pick<Placed, 'id' | 'name'>[],
  parentId: string | null,
): Promise<Placement[]> {
  if (items.length === 0) return [];
  const typed = await tx.all<{ id: string; type: WantedName['type'] }>(
    `SELECT id, ${TYPE_COLUMN[table]} AS type FROM ${table} WHERE id IN ${LIST}`,
    [JSON.stringify(items.map(({ id }) => id))],
  );
  const types = new Map(typed.map(({ id, type }) => [id, type]));
  const wanted = items.map(({ id, name }) => ({ name, type: types.get(id) }));
  const exceptId = items.length === 1 ? items[0].id : null;
  const names = await findFreeNames(tx, { table, parentId, exceptId }, wanted);
  const rows = Object.fromEntries(items.map(({ id }, index) => [id, keyedName(names[index])]));
  const naming = Object.keys(rows[items[0].id]).map(
    (column) => `${column} = value ->> '${column}'`,
  );
  await tx.run(
    `UPDATE ${table} SET ${naming.join()}, ${PARENT_COLUMN[table]} = ?, deletedAt = NULL, deletedWith = NULL
     FROM json_each(?) WHERE ${table}.id = key`,
    [parentId, JSON.stringify(rows)],
  );
  return items.map(({ id, name }, index) => ({
    id,
    parentId,
    name: names[index],
    isNumbered: names[index] !== name,
  }));
}
