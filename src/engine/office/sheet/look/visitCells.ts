import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Cell, Worksheet } from '../model';
import { lastUpTo } from './axis';

const ROWS_PER_STEP = 16;

/** Goes through the rows of a range that the file lists, in slices. */
export async function visitRows(
  { listedRows }: Worksheet,
  { top, bottom }: Pick<CellRange, 'top' | 'bottom'>,
  visit: (row: number) => void,
  task: Task,
) {
  for (let at = lastUpTo(listedRows, top - 1) + 1; listedRows[at] <= bottom; at++) {
    visit(listedRows[at]);
    if (at % ROWS_PER_STEP === 0) await task.checkpoint();
  }
}

/** The same for the cells that hold anything. */
export function visitCells(
  sheet: Worksheet,
  range: CellRange,
  visit: (cell: Cell) => void,
  task: Task,
) {
  const visitRow = (row: number) => {
    for (const cell of sheet.cellsOf(row)) {
      if (cell.column > range.right) break;
      if (cell.column >= range.left && (cell.value !== null || cell.isStale)) visit(cell);
    }
  };
  return visitRows(sheet, range, visitRow, task);
}
