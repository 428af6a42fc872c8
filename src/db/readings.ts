import type { Reading } from '@/domain/ocr';

import type { Sql } from './database';

export const selectReading = (sql: Sql, documentId: string) =>
  sql.first<Reading>('SELECT * FROM readings WHERE documentId = ?', [documentId]);

/** The newest that found text, without it, and without those of deleted documents. */
export const selectLatestReadings = (sql: Sql, limit: number) =>
  sql.all<Pick<Reading, 'documentId' | 'createdAt'>>(
    `SELECT documentId, readings.createdAt FROM readings JOIN documents ON id = documentId
     WHERE deletedAt IS NULL AND text <> '' ORDER BY readings.createdAt DESC LIMIT ?`,
    [limit],
  );

export const replaceReading = (tx: Sql, reading: Reading) => {
  const { documentId, script, pages, note, createdAt, text } = reading;
  return tx.run(
    `REPLACE INTO readings (documentId, script, pages, note, createdAt, text)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [documentId, script, pages, note, createdAt, text],
  );
};
