import type { Document } from '@/domain/document';
import type { FileFacts } from '@/domain/engine';
import type { StoredPath } from '@/domain/ports/files';

import { LIST, type Sql } from './database';

// A try is counted before it starts, so a file that crashes the decoder cannot do so at every start.
export const THUMBNAIL_TRIES = 2;

export interface AwaitingThumbnail extends Pick<
  Document,
  'id' | 'name' | 'path' | 'type' | 'sizeBytes' | 'pageCount' | 'warning'
> {
  isInspected: number;
}

export const requestThumbnail = (tx: Sql, documentId: string) =>
  tx.run('UPDATE documents SET thumbnailPath = NULL, thumbnailTriesLeft = ? WHERE id = ?', [
    THUMBNAIL_TRIES,
    documentId,
  ]);

/** The thumbnail that it has stays until the new one is made. */
export const requestRedraw = (tx: Sql, documentId: string) =>
  tx.run('UPDATE documents SET thumbnailTriesLeft = ? WHERE id = ?', [THUMBNAIL_TRIES, documentId]);

export const requestThumbnailAgain = (tx: Sql, thumbnailPath: StoredPath) =>
  tx.run('UPDATE documents SET thumbnailTriesLeft = ? WHERE thumbnailPath = ?', [
    THUMBNAIL_TRIES,
    thumbnailPath,
  ]);

export const selectAwaitingThumbnail = (sql: Sql, exceptPaths: StoredPath[]) =>
  sql.first<AwaitingThumbnail>(
    `SELECT id, name, path, type, sizeBytes, pageCount, warning, isInspected FROM documents
     WHERE thumbnailTriesLeft > 0 AND path NOT IN ${LIST} ORDER BY modifiedAt DESC LIMIT 1`,
    [JSON.stringify(exceptPaths)],
  );

// These find the document by its file, so they do nothing once that is replaced or erased.

export const countThumbnailTry = (sql: Sql, path: StoredPath) =>
  sql.run('UPDATE documents SET thumbnailTriesLeft = thumbnailTriesLeft - 1 WHERE path = ?', [
    path,
  ]);

/** A redraw that was asked for while this one was being made stays asked for. */
export const updateThumbnail = (tx: Sql, path: StoredPath, thumbnailPath: StoredPath | null) =>
  tx.run(
    `UPDATE documents SET thumbnailPath = ?,
       thumbnailTriesLeft = iif(thumbnailTriesLeft = ?, thumbnailTriesLeft, 0) WHERE path = ?`,
    [thumbnailPath, THUMBNAIL_TRIES, path],
  );

export const updateFacts = (sql: Sql, path: StoredPath, facts: FileFacts) =>
  sql.run(
    'UPDATE documents SET type = ?, pageCount = ?, warning = ?, isInspected = 1 WHERE path = ?',
    [facts.type, facts.pageCount, facts.warning, path],
  );
