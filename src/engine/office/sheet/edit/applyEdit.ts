import { rangeOfCell, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { SheetEdit } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { type Book, draftOf } from '../book/book';
import { keysIn } from '../calc/cellKeys';
import { recalculate } from '../calc/recalculate';
import { refreshCharts } from '../calc/refreshCharts';
import type { Area } from '../formula/values';
import { clearCells, setCell } from './changeCells';
import { moveLines } from './moveLines';
import { refuse } from './refusals';
import { linesOf, shiftOf } from './shift';
import { widenColumn } from './widenColumn';

const isBelow = (end: number, ...numbers: number[]) =>
  numbers.every((number) => Number.isInteger(number) && number >= 0 && number < end);

function isOnSheet(edit: SheetEdit): boolean {
  if (edit.kind !== 'cell' && edit.kind !== 'clear') {
    return isBelow(shiftOf(edit).lastLine + 1, edit.at, edit.count - 1);
  }
  const { top, left, bottom, right } = edit.kind === 'cell' ? rangeOfCell(edit) : edit;
  return isBelow(SHEET_ROWS, top, bottom) && isBelow(SHEET_COLUMNS, left, right);
}

/** Whether lines have come or gone in an area, or at its edge. */
function isAtSeam(edit: SheetEdit, area: Area): boolean {
  if (edit.kind === 'cell' || edit.kind === 'clear' || area.sheet !== edit.sheet) return false;
  const [first, last] = linesOf(shiftOf(edit), area);
  return first <= edit.at && last >= edit.at - 1;
}

/** The next version of a workbook whose sheets are all read, or null if the edit changes nothing. */
export async function applyEdit(before: Book, edit: SheetEdit, task: Task) {
  if (!before.sheets[edit.sheet] || !isOnSheet(edit)) refuse('That place is not on the sheet.');
  const book = draftOf(before);
  const causes = await (edit.kind === 'cell'
    ? setCell(book, edit, task)
    : edit.kind === 'clear'
      ? clearCells(book, edit, task)
      : moveLines(book, edit, task));
  if (!causes) return null;
  const changed = await recalculate(book, causes, task);
  if (edit.kind === 'cell') widenColumn(book, edit);
  await refreshCharts(
    book,
    (area) => isAtSeam(edit, area) || keysIn(area, changed).length > 0,
    task,
  );
  return book;
}
