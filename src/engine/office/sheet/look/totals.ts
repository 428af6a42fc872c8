import type { CellAddress, CellRange } from '@/domain/sheet';
import type { RangeSummary } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';

import type { Cell } from '../model';
import type { SheetLook } from './sheetLook';
import { visitCells } from './visitCells';

export async function summarise(
  { sheet, book }: SheetLook,
  range: CellRange,
  task: Task,
): Promise<RangeSummary> {
  let [count, numbers, sum, isStale] = [0, 0, 0, false];
  let format = '';
  function add(cell: Cell) {
    count++;
    isStale ||= cell.isStale;
    if (typeof cell.value !== 'number') return;
    numbers++;
    sum += cell.value;
    format ||= book.workbook.formatOf(cell.style);
  }
  await visitCells(sheet, range, add, task);
  const show = (value: number) => book.workbook.show(value, format).text.trim();
  return {
    count,
    figures: numbers === 0 || isStale ? null : { sum: show(sum), average: show(sum / numbers) },
  };
}

export async function numbersBeside(
  { sheet }: SheetLook,
  { row, column }: CellAddress,
  task: Task,
) {
  const isNumber = (y: number, x: number) => y >= 0 && typeof sheet.cell(y, x)?.value === 'number';
  let [top, left] = [row, column];
  for (; isNumber(top - 1, column); top--) await task.checkpoint();
  while (isNumber(row, left - 1)) left--;
  if (top < row) return { top, bottom: row - 1, left: column, right: column };
  return left < column ? { top: row, bottom: row, left, right: column - 1 } : undefined;
}
