import type { Sql } from '@/db/database';
import { selectDocuments, selectDocumentsById } from '@/db/documents';
import { selectBreadcrumb, selectFolders } from '@/db/folders';
import { type Document, FILE_KINDS, type Folder, type Timestamp } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { fileNameOf, nameKey } from '@/domain/names';

import { megabytes } from '../storage/space';

export interface Selection {
  documentIds?: string[];
  folderIds?: string[];
}

export interface ZipEntry {
  /** Its place in the ZIP. A folder's ends in a slash. */
  name: string;
  modifiedAt: Timestamp;
  document?: Document;
}

function requireWithinLimits(documents: Document[]) {
  const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
  const pageCount = documents.reduce((sum, document) => sum + (document.pageCount ?? 1), 0);
  const refusal = (limit: string, found: string) =>
    new AppError(
      'overLimit',
      `A ZIP can hold up to ${limit}, and these come to ${found}. Share fewer at a time.`,
    );
  if (sizeBytes > LIMITS.toolInputBytes) {
    throw refusal(megabytes(LIMITS.toolInputBytes), megabytes(sizeBytes));
  }
  if (pageCount > LIMITS.toolInputPages) {
    throw refusal(`${LIMITS.toolInputPages} pages`, String(pageCount));
  }
}

/** Leaves out a folder that lies inside another of them. */
async function outermostFolders(sql: Sql, ids: string[]): Promise<Folder[]> {
  const folders: Folder[] = [];
  for (const id of new Set(ids)) {
    const above = await selectBreadcrumb(sql, id);
    const folder = above.pop();
    const isCovered = above.some((parent) => ids.includes(parent.id));
    if (folder?.deletedAt === null && !isCovered) folders.push(folder);
  }
  return folders;
}

/** Everything in the selection, once, under names that stay apart on any file system. */
export async function listZipEntries(sql: Sql, selection: Selection): Promise<ZipEntry[]> {
  const entries = new Map<string, ZipEntry>();
  const takenKeys = new Set<string>();

  function claimName(prefix: string, name: string, extension: string | null): string {
    for (let copy = 1; ; copy++) {
      const candidate = prefix + fileNameOf(name, extension, copy);
      if (takenKeys.has(nameKey(candidate))) continue;
      takenKeys.add(nameKey(candidate));
      return candidate;
    }
  }

  async function add(prefix: string, folders: Folder[], documents: Document[]) {
    for (const { id, name, createdAt } of folders) {
      if (entries.has(id)) continue;
      const inside = `${claimName(prefix, name, null)}/`;
      entries.set(id, { name: inside, modifiedAt: createdAt });
      await add(inside, await selectFolders(sql, id), await selectDocuments(sql, { folderId: id }));
    }
    for (const document of documents) {
      if (entries.has(document.id)) continue;
      const name = claimName(prefix, document.name, FILE_KINDS[document.type].extension);
      entries.set(document.id, { name, modifiedAt: document.modifiedAt, document });
    }
  }

  await add(
    '',
    await outermostFolders(sql, selection.folderIds ?? []),
    await selectDocumentsById(sql, selection.documentIds ?? []),
  );
  const listed = Array.from(entries.values());
  if (listed.length === 0) throw new AppError('missing', 'These are no longer in your library.');
  requireWithinLimits(listed.flatMap(({ document }) => document ?? []));
  return listed;
}
