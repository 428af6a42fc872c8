import type { Sql } from './database';

/** How many steps lead from the saved state to the present one, dropped steps included. */
export async function selectPosition(sql: Sql, documentId: string): Promise<number> {
  const row = await sql.first<{ position: number | null }>(
    `SELECT ifnull(max(seq) FILTER (WHERE NOT undone), min(seq) - 1) AS position
     FROM editOps WHERE documentId = ?`,
    [documentId],
  );
  return row?.position ?? 0;
}

interface EditOp {
  id: string;
  documentId: string;
  seq: number;
  op: unknown;
}

export const insertEditOp = (tx: Sql, { id, documentId, seq, op }: EditOp) =>
  tx.run('INSERT INTO editOps (id, documentId, seq, op) VALUES (?, ?, ?, ?)', [
    id,
    documentId,
    seq,
    JSON.stringify(op),
  ]);

/** Drops what was undone, and what came before `oldestSeq`. */
export const trimEditOps = (tx: Sql, documentId: string, oldestSeq: number) =>
  tx.run('DELETE FROM editOps WHERE documentId = ? AND (undone OR seq < ?)', [
    documentId,
    oldestSeq,
  ]);

export const deleteEditOps = (tx: Sql, documentId: string) =>
  tx.run('DELETE FROM editOps WHERE documentId = ?', [documentId]);

const NEXT = { undo: 'NOT undone ORDER BY seq DESC', redo: 'undone ORDER BY seq' };

/** Flips the step that is next in that direction, and gives it. Null when there is none. */
export async function flipEditOp<Op>(tx: Sql, documentId: string, direction: keyof typeof NEXT) {
  const row = await tx.first<{ op: string }>(
    `UPDATE editOps SET undone = NOT undone
     WHERE id = (SELECT id FROM editOps WHERE documentId = ? AND ${NEXT[direction]} LIMIT 1)
     RETURNING op`,
    [documentId],
  );
  return row && (JSON.parse(row.op) as Op);
}
