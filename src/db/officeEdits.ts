import type { Sql } from './database';

/** Oldest first. */
export async function selectOfficeEdits(sql: Sql, documentId: string) {
  const rows = await sql.all<{ edit: string }>(
    'SELECT edit FROM officeEdits WHERE documentId = ? ORDER BY seq',
    [documentId],
  );
  return rows.map(({ edit }): unknown => JSON.parse(edit));
}

/** They are numbered from 1, without gaps. */
export async function countOfficeEdits(sql: Sql, documentId: string): Promise<number> {
  const row = await sql.first<{ count: number | null }>(
    'SELECT max(seq) AS count FROM officeEdits WHERE documentId = ?',
    [documentId],
  );
  return row?.count ?? 0;
}

export async function appendOfficeEdits(tx: Sql, documentId: string, edits: unknown[]) {
  await tx.run('INSERT INTO officeEdits SELECT ?, ? + key + 1, value FROM json_each(?)', [
    documentId,
    await countOfficeEdits(tx, documentId),
    JSON.stringify(edits.map((edit) => JSON.stringify(edit))),
  ]);
}

export const deleteOfficeEditsAfter = (tx: Sql, documentId: string, keptCount: number) =>
  tx.run('DELETE FROM officeEdits WHERE documentId = ? AND seq > ?', [documentId, keptCount]);
