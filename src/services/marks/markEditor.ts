import type { Sql } from '@/db/database';
import {
  deleteMarks,
  deleteUnneededPictures,
  insertMarks,
  selectStoredMarks,
  type StoredMark,
} from '@/db/marks';
import { requestRedraw } from '@/db/thumbnails';

import type { Editor } from '../history/editor';

/** The marks that a step takes away, and those that it puts in their place. */
export interface MarkEdit {
  before: StoredMark[];
  after: StoredMark[];
}

const isOnFirstPage = ({ mark }: StoredMark) => mark.pageIndex === 0;
const firstPageOf = (marks: StoredMark[]) => JSON.stringify(marks.filter(isOnFirstPage));

async function apply(tx: Sql, documentId: string, { before, after }: MarkEdit) {
  if (before.length > 0) await deleteMarks(tx, before);
  if (after.length > 0) await insertMarks(tx, documentId, after);
  if (firstPageOf(before) !== firstPageOf(after)) await requestRedraw(tx, documentId);
}

export const markEditor: Editor<MarkEdit, StoredMark[]> = {
  apply,
  revert: (tx, id, { before, after }) => apply(tx, id, { before: after, after: before }),
  read: selectStoredMarks,
  restore: async (tx, id, content) =>
    apply(tx, id, { before: await selectStoredMarks(tx, id), after: content ?? [] }),
  tidy: deleteUnneededPictures,
};
