import type { Sql } from '@/db/database';
import { selectDocumentAt } from '@/db/documents';
import { updateDraft } from '@/db/drafts';
import { deleteEditOps, insertEditOp } from '@/db/editOps';
import type { FreshFile } from '@/db/freshFiles';
import { appendOfficeEdits, selectOfficeEdits } from '@/db/officeEdits';
import { selectSavedDraft } from '@/db/savedDrafts';
import { requestRedraw } from '@/db/thumbnails';
import type { Document } from '@/domain/document';

/**
 * Runs `dropFile`, and makes the edits that the torn file held a draft again, with any that were
 * made on it since. Gives the document that has them.
 */
export async function rescuingEdits(
  tx: Sql,
  { path, writtenAt }: FreshFile,
  dropFile: () => Promise<void>,
): Promise<Document | null> {
  const saved = await selectSavedDraft(tx, path);
  const torn = saved && (await selectDocumentAt(tx, path));
  const since = torn ? await selectOfficeEdits(tx, torn.id) : [];
  await dropFile();

  const base = saved && (await selectDocumentAt(tx, saved.basePath));
  if (!base || base.hasDraft) return null;
  const edits = [...saved.edits, ...since];
  await deleteEditOps(tx, base.id);
  await insertEditOp(tx, { id: path, documentId: base.id, seq: 1, op: edits });
  await appendOfficeEdits(tx, base.id, edits);
  await updateDraft(tx, base.id, writtenAt);
  await requestRedraw(tx, base.id);
  return base;
}
