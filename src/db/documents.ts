import { type Document, FILE_KINDS, type Timestamp } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { keyedName } from '@/domain/names';
import type { SqlValue } from '@/domain/ports/database';
import type { StoredPath } from '@/domain/ports/files';

import { LIST, type Sql } from './database';
import { LIVE_SUBTREE, liveFolderOrRoot } from './folders';
import { findFreeNames } from './freeNames';
import { documentClauses, type DocumentQuery, RECYCLED_BEFORE } from './listClauses';
import { TEXT_TRIES } from './texts';
import { requestThumbnail, THUMBNAIL_TRIES } from './thumbnails';

export type DocumentFile = Pick<Document, 'path' | 'sizeBytes' | 'pageCount' | 'warning'>;

export type NewDocument = DocumentFile & Pick<Document, 'id' | 'name' | 'type' | 'origin'>;

/** What documents that arrive together have in common. */
export interface Arrival extends Pick<Document, 'folderId' | 'createdAt'> {
  /** False when their types are guesses and their page counts unknown. */
  isInspected?: boolean;
}

type Flag = 'isFavorite' | 'hasMarks' | 'hasDraft';
type DocumentRow = Omit<Document, Flag> & Record<Flag, number>;

const COLUMNS = `id, name, type, path, thumbnailPath, folderId, sizeBytes, pageCount, warning,
  isFavorite, createdAt, modifiedAt, lastOpenedAt, deletedAt, origin,
  EXISTS (SELECT 1 FROM annotations WHERE documentId = documents.id) AS hasMarks,
  EXISTS (SELECT 1 FROM drafts WHERE documentId = documents.id) AS hasDraft`;

function toDocument(row: DocumentRow): Document {
  const document = {
    ...row,
    isFavorite: row.isFavorite === 1,
    hasMarks: row.hasMarks === 1,
    hasDraft: row.hasDraft === 1,
  };
  if (Object.keys(FILE_KINDS).includes(row.type)) return document;
  return { ...document, type: 'txt', warning: 'Its entry in the library is damaged.' };
}

const select = async (sql: Sql, clauses: string, params: SqlValue[]) =>
  (await sql.all<DocumentRow>(`SELECT ${COLUMNS} FROM documents ${clauses}`, params)).map(
    toDocument,
  );

export const selectDocument = async (sql: Sql, id: string): Promise<Document | null> =>
  (await select(sql, 'WHERE id = ?', [id]))[0] ?? null;

export async function requireDocument(sql: Sql, id: string): Promise<Document> {
  const document = await selectDocument(sql, id);
  if (!document) throw new AppError('missing', 'This document is no longer in your library.');
  return document;
}

export const selectDocumentAt = async (sql: Sql, path: StoredPath): Promise<Document | null> =>
  (await select(sql, 'WHERE path = ?', [path]))[0] ?? null;

/** In the order of `ids`, without those that are deleted or gone. */
export async function selectDocumentsById(sql: Sql, ids: string[]): Promise<Document[]> {
  if (ids.length === 0) return [];
  const found = await select(sql, `WHERE id IN ${LIST} AND deletedAt IS NULL`, [
    JSON.stringify(ids),
  ]);
  const byId = new Map(found.map((document) => [document.id, document]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const selectDocuments = (sql: Sql, query: DocumentQuery) =>
  select(sql, ...documentClauses(query));

/** These documents, and those at any depth in these folders, by name. */
export const selectDocumentsUnder = (sql: Sql, ids: string[], limit: number) =>
  select(
    sql,
    `WHERE (id IN ${LIST} OR folderId IN ${LIVE_SUBTREE}) AND deletedAt IS NULL ORDER BY sortKey LIMIT ?`,
    [JSON.stringify(ids), JSON.stringify(ids), limit],
  );

/** Those that were deleted by themselves before a time, latest first. */
export const selectRecycledDocuments = (sql: Sql, before: Timestamp, limit: number) =>
  select(sql, RECYCLED_BEFORE, [before, limit]);

export const selectRecents = (sql: Sql, limit: number) =>
  select(
    sql,
    'WHERE lastOpenedAt IS NOT NULL AND deletedAt IS NULL ORDER BY lastOpenedAt DESC LIMIT ?',
    [limit],
  );

/** Gives duplicate names their suffixes. Any number of documents takes the same few queries. */
export async function insertDocuments(tx: Sql, documents: NewDocument[], arrival: Arrival) {
  if (documents.length === 0) return;
  const { createdAt, isInspected = true } = arrival;
  const folderId = await liveFolderOrRoot(tx, arrival.folderId);
  const names = await findFreeNames(tx, { table: 'documents', parentId: folderId }, documents);
  const rows = documents.map(
    ({ id, type, origin, path, sizeBytes, pageCount, warning }, index) => ({
      ...{
        id,
        type,
        origin,
        path,
        sizeBytes,
        pageCount,
        warning,
        folderId,
        isInspected,
        createdAt,
      },
      modifiedAt: createdAt,
      ...keyedName(names[index]),
      thumbnailTriesLeft: warning === null ? THUMBNAIL_TRIES : 0,
      textTriesLeft: TEXT_TRIES,
    }),
  );
  const columns = Object.keys(rows[0]);
  await tx.run(
    `INSERT INTO documents (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function updateDocumentFile(tx: Sql, id: string, file: DocumentFile, now: Timestamp) {
  await tx.run(
    'UPDATE documents SET path = ?, sizeBytes = ?, pageCount = ?, warning = ?, modifiedAt = ? WHERE id = ?',
    [file.path, file.sizeBytes, file.pageCount, file.warning, now, id],
  );
  await requestThumbnail(tx, id);
}

export const updateLastOpened = (sql: Sql, id: string, now: Timestamp) =>
  sql.run('UPDATE documents SET lastOpenedAt = ? WHERE id = ?', [now, id]);

export const updateFavorites = (sql: Sql, ids: string[], isFavorite: boolean) =>
  sql.run(`UPDATE documents SET isFavorite = ? WHERE id IN ${LIST}`, [
    Number(isFavorite),
    JSON.stringify(ids),
  ]);

export const deleteDocuments = (tx: Sql, ids: string[]) =>
  tx.run(`DELETE FROM documents WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
