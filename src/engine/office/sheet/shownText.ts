import type { CellPlace } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { createFinder } from '../../pageText/find';
import { foldText } from '../../pageText/fold';
import type { Cell, Workbook, Worksheet } from './model';

const shownText = (workbook: Workbook, { value, style }: Cell) =>
  value === null ? '' : workbook.show(value, workbook.formatOf(style)).text;

const shownLine = (workbook: Workbook, cells: readonly Cell[]) =>
  cells.map((cell) => shownText(workbook, cell)).join(' ');

export function* shownRows(workbook: Workbook, sheet: Worksheet): Generator<string> {
  for (const row of sheet.listedRows) yield shownLine(workbook, sheet.cellsOf(row)).trim();
}

/** A match may run along its row, and the cell is the one in which it starts. */
export async function findCell(
  workbook: Workbook,
  query: string,
  task: Task,
): Promise<CellPlace | null> {
  const find = createFinder(query);
  for (const [index, { isHidden }] of workbook.tabs.entries()) {
    if (isHidden || !find) continue;
    const sheet = await workbook.readSheet(index, task);
    for (const row of sheet.listedRows) {
      await task.checkpoint();
      const cells = sheet.cellsOf(row);
      const match = find(foldText(shownLine(workbook, cells))).at(0);
      let end = 0;
      const cell =
        match && cells.find((one) => (end += shownText(workbook, one).length + 1) > match.start);
      if (cell) return { sheet: index, row, column: cell.column };
    }
  }
  return null;
}
