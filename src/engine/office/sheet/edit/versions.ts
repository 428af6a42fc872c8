import type { Step } from '@/domain/office';
import type { SheetEdit } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import type { LoadingBook } from '../loadBook';
import { applyEdit } from './applyEdit';

interface Version {
  previous: Version | undefined;
  edit: SheetEdit;
  /** Let go of when memory is short, and made again from the edits if Undo comes this far. */
  book: Book | undefined;
  ownCells: number;
}

// About 100 MB. Each new column makes a copy of every cell to its right.
const MOST_CELLS_KEPT = 500_000;

/** An edit is worked out when it is prepared, so a step only switches between two versions. */
export function createVersions(loading: LoadingBook, mostCellsKept = MOST_CELLS_KEPT) {
  let present: Version | undefined;
  let presentBook: Book | undefined;
  const kept: Version[] = [];
  let cellsKept = 0;

  function keep(version: Version, book: Book) {
    version.book = book;
    kept.push(version);
    for (cellsKept += version.ownCells; cellsKept > mostCellsKept && kept.length > 2;) {
      const oldest = kept.shift()!;
      cellsKept -= oldest.ownCells;
      oldest.book = undefined;
    }
  }

  async function goTo(version: Version | undefined, task: Task) {
    const missing: Version[] = [];
    let known = version;
    for (; known && !known.book; known = known.previous) missing.push(known);
    let book = known?.book ?? loading.book;
    for (const one of missing.reverse()) {
      book = (await applyEdit(book, one.edit, task)) ?? book;
      keep(one, book);
    }
    [present, presentBook] = [version, book];
  }

  const book = () => presentBook ?? loading.book;

  async function prepare(edit: SheetEdit, task: Task): Promise<Step | null> {
    await loading.loadSheets(task);
    const [previous, before] = [present, book()];
    const after = await applyEdit(before, edit, task);
    if (!after) return null;
    const version = { previous, edit, book: after, ownCells: after.cellsMade - before.cellsMade };
    keep(version, after);
    return { apply: (own) => goTo(version, own), revert: (own) => goTo(previous, own) };
  }

  return { book, prepare };
}
