import { selectMarks } from '@/db/marks';
import type { Document } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { checkOutput } from '../library/checkOutput';
import { requireFreeBytes } from '../storage/space';

/** A document's file as the user sees it: the stored one, or a scratch copy that has its marks. */
export async function fileAsSeen(
  core: Core,
  document: Pick<Document, 'id' | 'name' | 'path' | 'sizeBytes' | 'pageCount'>,
  newScratchPath: () => StoredPath,
  task: Task,
  isPageWanted: (pageIndex: number) => boolean = () => true,
): Promise<StoredPath> {
  const all = await selectMarks(core.db, document.id);
  const marks = all.filter(({ pageIndex }) => isPageWanted(pageIndex));
  if (marks.length === 0) return document.path;

  await requireFreeBytes(core.files, document.sizeBytes);
  const path = newScratchPath();
  await core.engine.writeMarks(document, marks, path, task);
  await checkOutput(core, { path, type: 'pdf', pageCount: document.pageCount ?? undefined });
  return path;
}
