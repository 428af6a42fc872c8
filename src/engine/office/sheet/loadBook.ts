import { hasCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { createTurns } from '@/utils/turns';

import { openPackage } from '../package/openPackage';
import type { Book } from './book/book';
import { readBook } from './book/readBook';
import { readSheet } from './book/readSheet';
import { judgeStoredResults, type StoredResults } from './book/storedResults';

/** The file as it was opened. Its sheets are read as they are needed. */
export interface LoadingBook {
  readonly book: Book;
  /** All of them, unless some are named. */
  loadSheets(task: Task, indexes?: readonly number[]): Promise<void>;
  settleResults(index: number, task: Task): Promise<void>;
}

export async function loadBook(files: Files, path: StoredPath, task: Task): Promise<LoadingBook> {
  let book = await readBook(await openPackage(files, path, 'xlsx', task), task);
  const all = book.source.tabs.map((_, index) => index);
  const results: StoredResults[] = [];
  let cellsLeft: number = LIMITS.workbookCells;
  let isSettled = false;
  // So that one caller's Cancel does not fail another.
  const turns = createTurns();

  async function read(indexes: readonly number[], task: Task) {
    for (const index of indexes) {
      if (book.sheets[index]) continue;
      const { sheet, cellCount } = await readSheet(book, index, cellsLeft, task);
      results[index] = await judgeStoredResults(book, sheet, task);
      book.sheets[index] = sheet;
      cellsLeft -= cellCount;
    }
  }

  const isSound = (index: number) =>
    (results[index] === 'sound' || results[index] === 'none') &&
    !book.sheets[index].pivots.some((pivot) => pivot.isOutdated);

  async function load(indexes: readonly number[], task: Task) {
    await read(indexes, task);
    if (isSettled || indexes.every(isSound)) return;
    await read(all, task);
    const { calculateOnOpening } = await import('./calc/calculateOnOpening');
    book = await calculateOnOpening(book, results, task);
    isSettled = true;
  }

  const loadSheets = (task: Task, indexes: readonly number[] = all) =>
    turns.take(() => load(indexes, task));

  return {
    get book() {
      return book;
    },
    loadSheets,
    async settleResults(index, task) {
      await loadSheets(task, [index]);
      if (results[index] === 'none') return;
      await loadSheets(task).catch((error: unknown) => {
        // Another sheet's damage is no reason to hide this one.
        if (!hasCode(error, 'cannotOpen')) throw error;
      });
    },
  };
}
