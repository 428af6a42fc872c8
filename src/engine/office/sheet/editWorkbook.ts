import type { Files, StoredPath } from '@/domain/ports/files';
import type { OpenWorkbook } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { createVersions } from './edit/versions';
import { loadBook } from './loadBook';
import type { Workbook } from './model';
import { workbookOf } from './readWorkbook';
import { partsToSave } from './save/partsToSave';
import { findCell } from './shownText';
import { describeCell } from './typing/formulaBar';
import { readTyped } from './typing/readTyped';
import { createGuidance } from './validation/guidance';

export type EditedWorkbook = Omit<OpenWorkbook, 'viewSheet'> & { workbook: Workbook };

/** All of an open workbook but its look, which needs fonts. */
export async function editWorkbook(
  files: Files,
  path: StoredPath,
  task: Task,
): Promise<EditedWorkbook> {
  const loading = await loadBook(files, path, task);
  const { tabs, firstTab } = loading.book.source;
  await loading.loadSheets(task, [firstTab]);
  const { book, prepare } = createVersions(loading);
  const workbook = workbookOf(loading, book);
  return {
    workbook,
    tabs,
    firstTab,
    prepare,
    ...createGuidance(loading, book),
    findCell: (query, own) => findCell(workbook, query, own),
    describeCell: (place) => describeCell(book(), place),
    readTyped: (place, text, thisYear) => readTyped(book(), place, text, thisYear),
    write: async (target, own) => (await partsToSave(book(), own)).write(files, target, own),
  };
}
