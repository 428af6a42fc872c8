import type { Timestamp } from '@/domain/document';
import type { PickPurpose } from '@/domain/picks';

import type { Sql } from './database';

export async function selectOpenPick(sql: Sql) {
  const row = await sql.first<{ purpose: string; openedAt: Timestamp }>(
    'SELECT * FROM openPick WHERE json_valid(purpose)',
  );
  return row && { purpose: JSON.parse(row.purpose) as PickPurpose, openedAt: row.openedAt };
}

export const saveOpenPick = (sql: Sql, purpose: PickPurpose, now: Timestamp) =>
  sql.run('REPLACE INTO openPick VALUES (1, ?, ?)', [JSON.stringify(purpose), now]);

export const deleteOpenPick = (sql: Sql) => sql.run('DELETE FROM openPick');
