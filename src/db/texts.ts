import type { Document } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';
import type { Script } from '@/domain/ports/recogniser';

import { LIST, type Sql } from './database';

// So that a file on which a reader stops does not stop it at every start.
export const TEXT_TRIES = 3;

export interface TextRow {
  path: StoredPath;
  pageIndex: number;
  /** Null for a document's own text. */
  script: Script | null;
  words: string;
}

export type AwaitingText = Pick<Document, 'id' | 'path' | 'type'>;

export const selectAwaitingText = (sql: Sql, exceptIds: string[]) =>
  sql.first<AwaitingText>(
    `SELECT id, path, type FROM documents
     WHERE textTriesLeft > 0 AND type NOT IN ('jpeg', 'png') AND warning IS NULL
       AND id NOT IN ${LIST}
     ORDER BY modifiedAt DESC LIMIT 1`,
    [JSON.stringify(exceptIds)],
  );

export const selectRecognisedPages = (sql: Sql, documentId: string) =>
  sql.all<Omit<TextRow, 'words'>>(
    'SELECT path, pageIndex, script FROM texts WHERE documentId = ? AND script IS NOT NULL',
    [documentId],
  );

/** Those that hold the most of these words come first. */
export function selectTextsHolding(sql: Sql, documentId: string, words: string[], limit: number) {
  const heldCount = words.map(() => '(instr(words, ?) > 0)').join(' + ');
  return sql.all<Pick<TextRow, 'path' | 'pageIndex'>>(
    `SELECT path, pageIndex, ${heldCount} AS heldCount FROM texts
     WHERE documentId = ? AND heldCount > 0 ORDER BY heldCount DESC, pageIndex LIMIT ?`,
    [...words, documentId, limit],
  );
}

// These find the document by its file, so they do nothing once that is replaced or erased.

const OF_FILE = '(SELECT id FROM documents WHERE path = ?)';

async function insertTexts(tx: Sql, file: StoredPath, rows: TextRow[]) {
  for (const { path, pageIndex, script, words } of rows) {
    await tx.run(
      `INSERT INTO texts (documentId, path, pageIndex, script, words)
       SELECT id, ?, ?, ?, ? FROM documents WHERE path = ?`,
      [path, pageIndex, script, words, file],
    );
  }
}

export async function replaceOwnText(tx: Sql, file: StoredPath, rows: TextRow[]) {
  await tx.run(`DELETE FROM texts WHERE documentId = ${OF_FILE} AND script IS NULL`, [file]);
  await insertTexts(tx, file, rows);
  await tx.run('UPDATE documents SET textTriesLeft = 0 WHERE path = ?', [file]);
}

export async function replaceRecognisedPage(tx: Sql, file: StoredPath, row: TextRow) {
  await tx.run(
    `DELETE FROM texts WHERE documentId = ${OF_FILE} AND pageIndex = ? AND script IS NOT NULL`,
    [file, row.pageIndex],
  );
  await insertTexts(tx, file, [row]);
}

export const countTextTry = (sql: Sql, file: StoredPath) =>
  sql.run('UPDATE documents SET textTriesLeft = textTriesLeft - 1 WHERE path = ?', [file]);
