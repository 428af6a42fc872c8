import type { Timestamp } from '@/domain/document';
import type { Signature } from '@/domain/marks';

import type { Sql } from './database';

const SELECT = 'SELECT id, imagePath, widthPx, heightPx FROM signatures';

/** Newest first. */
export const selectSignatures = (sql: Sql) =>
  sql.all<Signature>(`${SELECT} ORDER BY createdAt DESC`);

export const selectSignature = (sql: Sql, id: string) =>
  sql.first<Signature>(`${SELECT} WHERE id = ?`, [id]);

export const insertSignature = (tx: Sql, signature: Signature, now: Timestamp) =>
  tx.run(
    'INSERT INTO signatures (id, imagePath, widthPx, heightPx, createdAt) VALUES (?, ?, ?, ?, ?)',
    [signature.id, signature.imagePath, signature.widthPx, signature.heightPx, now],
  );

export const deleteSignature = (tx: Sql, id: string) =>
  tx.run('DELETE FROM signatures WHERE id = ?', [id]);
