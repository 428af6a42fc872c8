import type { Sql } from '@/db/database';
import {
  deleteMark,
  deleteMarks,
  deleteUnneededPictures,
  insertMarks,
  selectStoredMarks,
  type StoredMark,
} from '@/db/marks';
import { requestRedraw } from '@/db/thumbnails';

import type { Editor } from '../history/editor';

/** Adding has no `before`, and deleting no `after`. */
export interface MarkEdit {
  before: StoredMark | null;
  after: StoredMark | null;
}

const isOnFirstPage = (stored: StoredMark | null) => stored?.mark.pageIndex === 0;
const firstPageOf = (marks: StoredMark[]) => JSON.stringify(marks.filter(isOnFirstPage));

async function apply(tx: Sql, documentId: string, { before, after }: MarkEdit) {
  if (before) await deleteMark(tx, before.mark.id);
  if (after) await insertMarks(tx, documentId, [after]);
  if ([before, after].some(isOnFirstPage)) await requestRedraw(tx, documentId);
}

export const markEditor: Editor<MarkEdit, StoredMark[]> = {
  apply,
  revert: (tx, id, { before, after }) => apply(tx, id, { before: after, after: before }),
  read: selectStoredMarks,
  async restore(tx, documentId, content) {
    const marks = content ?? [];
    const present = await selectStoredMarks(tx, documentId);
    await deleteMarks(tx, documentId);
    await insertMarks(tx, documentId, marks);
    if (firstPageOf(present) !== firstPageOf(marks)) await requestRedraw(tx, documentId);
  },
  tidy: deleteUnneededPictures,
};
