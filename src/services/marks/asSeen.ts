import { selectMarks } from '@/db/marks';
import { selectOfficeEdits } from '@/db/officeEdits';
import type { Document } from '@/domain/document';
import { isOfficeType } from '@/domain/office';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { checkOutput } from '../library/checkOutput';
import { openDraft } from '../office/draft';
import { requireFreeBytes } from '../storage/space';

/** A document's file as the user sees it: the stored one, or a scratch copy with its marks or edits. */
export async function fileAsSeen(
  core: Core,
  document: Pick<Document, 'id' | 'name' | 'type' | 'path' | 'sizeBytes' | 'pageCount'>,
  newScratchPath: () => StoredPath,
  task: Task,
  isPageWanted: (pageIndex: number) => boolean = () => true,
): Promise<StoredPath> {
  const { id, type } = document;
  const marks = (await selectMarks(core.db, id)).filter(({ pageIndex }) => isPageWanted(pageIndex));
  const edits = isOfficeType(type) ? await selectOfficeEdits(core.db, id) : [];
  if (marks.length === 0 && edits.length === 0) return document.path;

  await requireFreeBytes(core.files, document.sizeBytes);
  const path = newScratchPath();
  if (isOfficeType(type)) {
    const { file } = await openDraft(core, { ...document, type }, edits, task);
    await file.write(path, task);
  } else {
    await core.engine.writeMarks(document, marks, path, task);
  }
  await checkOutput(core, { path, type, pageCount: document.pageCount ?? undefined });
  return path;
}
