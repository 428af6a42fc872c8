import type { ToolFormValues } from '@/domain/tools';

import type { Sql } from './database';

/** Newest first. */
export async function selectToolForms(sql: Sql): Promise<ToolFormValues[]> {
  const rows = await sql.all<Omit<ToolFormValues, 'documentIds'> & { documentIds: string }>(
    'SELECT * FROM toolForms ORDER BY rowid DESC',
  );
  return rows.map((row) => ({ ...row, documentIds: row.documentIds.split(',') }));
}

export const saveToolForm = (sql: Sql, { route, documentIds, name }: ToolFormValues) =>
  sql.run('REPLACE INTO toolForms VALUES (?, ?, ?)', [route, documentIds.join(), name]);

export const deleteToolForm = (sql: Sql, route: string) =>
  sql.run('DELETE FROM toolForms WHERE route = ?', [route]);
