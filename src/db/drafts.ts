import type { Document, Timestamp } from '@/domain/document';

import type { Sql } from './database';
import { deleteEditOps, selectPosition } from './editOps';

export interface HistoryState {
  canUndo: boolean;
  canRedo: boolean;
  /** It differs from the last save or Keep draft, so leaving has to ask. */
  isDirty: boolean;
  /** It has edits that were never saved, kept or not. */
  hasDraft: boolean;
}

export async function selectHistoryState(sql: Sql, documentId: string): Promise<HistoryState> {
  const [row] = await sql.all<Record<'least' | 'most' | 'dirty', number | null>>(
    `SELECT min(undone) AS least, max(undone) AS most,
       (SELECT dirty FROM drafts WHERE documentId = ?) AS dirty
     FROM editOps WHERE documentId = ?`,
    [documentId, documentId],
  );
  return {
    canUndo: row.least === 0,
    canRedo: row.most === 1,
    isDirty: row.dirty === 1,
    hasDraft: row.dirty !== null,
  };
}

/** Brings a document's row of `drafts` in line with its history. True when it is dirty. */
export async function updateDraft(tx: Sql, documentId: string, now: Timestamp): Promise<boolean> {
  const position = await selectPosition(tx, documentId);
  const kept = await tx.first<{ position: number | null }>(
    "SELECT position FROM restorePoints WHERE documentId = ? AND kind = 'kept'",
    [documentId],
  );
  const isDirty = position !== (kept ? kept.position : 0);
  if (isDirty || position > 0) {
    await tx.run('REPLACE INTO drafts VALUES (?, ?, ?)', [documentId, now, Number(isDirty)]);
  } else {
    await tx.run('DELETE FROM drafts WHERE documentId = ?', [documentId]);
  }
  return isDirty;
}

/** Dates a document by its last edit, if it has one that was neither kept nor saved yet. */
export const dateByLastEdit = (tx: Sql, documentId: string) =>
  tx.run(
    'UPDATE documents SET modifiedAt = updatedAt FROM drafts WHERE id = ? AND documentId = id AND dirty',
    [documentId],
  );

export type Drafted = Pick<Document, 'id' | 'name' | 'deletedAt'> & { updatedAt: Timestamp };

export const selectDrafted = (sql: Sql) =>
  sql.all<Drafted>(
    `SELECT id, name, deletedAt, updatedAt FROM drafts JOIN documents ON id = documentId
     ORDER BY updatedAt DESC`,
  );

/** Stores the content with the history as it stands. */
export async function insertRestorePoint(
  tx: Sql,
  documentId: string,
  kind: 'saved' | 'kept',
  content: unknown,
) {
  await tx.run(
    `REPLACE INTO restorePoints (documentId, kind, position, content, editOps)
     SELECT ?, ?, ?, ?, json_group_array(json_array(id, seq, op, undone))
     FROM editOps WHERE documentId = ?`,
    [documentId, kind, await selectPosition(tx, documentId), JSON.stringify(content), documentId],
  );
}

export const deleteKeptPoint = (tx: Sql, documentId: string) =>
  tx.run("DELETE FROM restorePoints WHERE documentId = ? AND kind = 'kept'", [documentId]);

/** For when the steps after `position` give way to others. */
export const strandRestorePointsAfter = (tx: Sql, documentId: string, position: number) =>
  tx.run('UPDATE restorePoints SET position = NULL WHERE documentId = ? AND position > ?', [
    documentId,
    position,
  ]);

/** Puts back the history of the latest restore point, and gives its content. Null without one. */
export async function rewindToRestorePoint<Content>(tx: Sql, documentId: string) {
  await deleteEditOps(tx, documentId);
  const point = await tx.first<{ kind: string; content: string }>(
    "SELECT kind, content FROM restorePoints WHERE documentId = ? ORDER BY kind = 'saved' LIMIT 1",
    [documentId],
  );
  if (!point) return null;
  await tx.run(
    `INSERT INTO editOps (documentId, id, seq, op, undone)
     SELECT documentId, value ->> 0, value ->> 1, value ->> 2, value ->> 3
     FROM restorePoints, json_each(restorePoints.editOps) WHERE documentId = ? AND kind = ?`,
    [documentId, point.kind],
  );
  await tx.run('UPDATE restorePoints SET position = ? WHERE documentId = ? AND kind = ?', [
    await selectPosition(tx, documentId),
    documentId,
    point.kind,
  ]);
  return JSON.parse(point.content) as Content;
}
