import type { StoredPath } from '@/domain/ports/files';

import type { Sql } from './database';
import { selectOfficeEdits } from './officeEdits';

/** Keeps a draft's edits until the file that they were saved to is known to be on the disk. */
export async function insertSavedDraft(tx: Sql, documentId: string, savedPath: StoredPath) {
  await tx.run('INSERT INTO savedDrafts SELECT ?, id, path, ? FROM documents WHERE id = ?', [
    savedPath,
    JSON.stringify(await selectOfficeEdits(tx, documentId)),
    documentId,
  ]);
}

export async function selectSavedDraft(sql: Sql, savedPath: StoredPath) {
  const row = await sql.first<{ basePath: StoredPath; edits: string }>(
    'SELECT basePath, edits FROM savedDrafts WHERE savedPath = ?',
    [savedPath],
  );
  return row && { basePath: row.basePath, edits: JSON.parse(row.edits) as unknown[] };
}
