import type { Timestamp } from '@/domain/document';
import type { Mark } from '@/domain/marks';
import type { StoredPath } from '@/domain/ports/files';

import { LIST, type Sql } from './database';

/** A mark with its place in the pile, which it keeps through every change, undo and redo. */
export interface StoredMark {
  mark: Mark;
  createdAt: Timestamp;
}

async function select(sql: Sql, condition: string, params: string[]): Promise<StoredMark[]> {
  const rows = await sql.all<{ data: string; createdAt: Timestamp }>(
    `SELECT data, createdAt FROM annotations WHERE ${condition} AND json_valid(data)
     ORDER BY createdAt`,
    params,
  );
  return rows.map(({ data, createdAt }) => ({ mark: JSON.parse(data) as Mark, createdAt }));
}

export const selectStoredMarks = (sql: Sql, documentId: string) =>
  select(sql, 'documentId = ?', [documentId]);

export const selectStoredMark = async (sql: Sql, documentId: string, id: string) =>
  (await select(sql, 'documentId = ? AND id = ?', [documentId, id])).at(0) ?? null;

/** Oldest first. */
export const selectMarks = async (sql: Sql, documentId: string) =>
  (await selectStoredMarks(sql, documentId)).map(({ mark }) => mark);

/** A new mark lies on top, even if the phone's clock has been set back. */
export async function timeOnTop(sql: Sql, documentId: string, now: Timestamp): Promise<Timestamp> {
  const [{ latest }] = await sql.all<{ latest: number | null }>(
    'SELECT max(createdAt) AS latest FROM annotations WHERE documentId = ?',
    [documentId],
  );
  return Math.max(now, (latest ?? 0) + 1);
}

/** Leaves out a mark whose picture was lost to a power cut. */
export const insertMarks = (tx: Sql, documentId: string, marks: StoredMark[]) =>
  tx.run(
    `INSERT INTO annotations (documentId, id, page, kind, color, data, createdAt, picturePath)
     SELECT ?, value ->> '$.mark.id', value ->> '$.mark.pageIndex', value ->> '$.mark.kind',
       ifnull(value ->> '$.mark.color', ''), value ->> '$.mark', value ->> '$.createdAt',
       value ->> '$.mark.picturePath' AS picture
     FROM json_each(?) WHERE picture IS NULL OR picture IN
       (SELECT p.path FROM markPictures p WHERE documentId = ?)`,
    [documentId, JSON.stringify(marks), documentId],
  );

export const deleteMarks = (tx: Sql, marks: StoredMark[]) =>
  tx.run(`DELETE FROM annotations WHERE id IN ${LIST}`, [
    JSON.stringify(marks.map(({ mark }) => mark.id)),
  ]);

export const insertMarkPicture = (
  tx: Sql,
  documentId: string,
  path: StoredPath,
  signatureId: string | null,
) => tx.run('INSERT INTO markPictures VALUES (?, ?, ?)', [path, documentId, signatureId]);

export const selectSignatureCopy = (sql: Sql, documentId: string, signatureId: string) =>
  sql.first<{ path: StoredPath }>(
    'SELECT path FROM markPictures WHERE documentId = ? AND signatureId = ?',
    [documentId, signatureId],
  );

export const selectDocumentShowing = (sql: Sql, picturePath: StoredPath) =>
  sql.first<{ id: string; name: string }>(
    'SELECT id, name FROM documents JOIN markPictures p ON id = documentId WHERE p.path = ?',
    [picturePath],
  );

/** Lets go of the pictures that no mark, step of history or restore point names. */
export const deleteUnneededPictures = (tx: Sql, documentId: string) =>
  tx.run(
    `DELETE FROM markPictures AS p WHERE documentId = ?
     AND NOT EXISTS (SELECT 1 FROM annotations WHERE picturePath = p.path)
     AND NOT EXISTS (SELECT 1 FROM editOps WHERE documentId = p.documentId AND instr(op, p.path))
     AND NOT EXISTS (SELECT 1 FROM restorePoints r WHERE documentId = p.documentId
       AND (instr(r.content, p.path) OR instr(r.editOps, p.path)))`,
    [documentId],
  );
