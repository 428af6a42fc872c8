import { parseRange } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Workbook, Worksheet } from '../../model';

export interface ReferredCell {
  value: number | string | null;
  shown: string;
  formatCode: string;
  isHidden: boolean;
  /** An error or an old result has no value either, but is not blank. */
  isBlank: boolean;
}

// `Sheet1!A1:A9` or `'Its name'!Total`, alone or several in brackets.
const AREA = /(?:'((?:[^']|'')+)'|([^'!,()]+))!([^,()]+)/g;
// Far more points than a chart can show apart.
const MOST_CELLS = 100_000;

function readCell(workbook: Workbook, sheet: Worksheet, row: number, column: number): ReferredCell {
  const cell = sheet.cell(row, column);
  // A bar cannot carry the mark of an old result, so it is left out.
  const value = !cell || cell.isStale ? null : cell.value;
  const formatCode = workbook.formatOf(cell?.style ?? 0);
  const isHidden =
    sheet.rowShape(row)?.isHidden ||
    sheet.columns.some((span) => span.isHidden && column >= span.first && column <= span.last);
  return {
    value: typeof value === 'object' ? null : typeof value === 'boolean' ? Number(value) : value,
    shown: workbook.show(value, formatCode).text,
    formatCode,
    isHidden,
    isBlank: value === null && !cell?.isStale,
  };
}

const cellCountOf = ({ top, left, bottom, right }: CellRange) =>
  (bottom - top + 1) * (right - left + 1);

/** The present cells behind a chart's series, row by row. Undefined if they are not plain cells of this file. */
export async function readReference(workbook: Workbook, reference: string, task: Task) {
  const cells: ReferredCell[] = [];
  for (const [, quoted, bare, name] of reference.matchAll(AREA)) {
    const sheetName = (quoted?.replace(/''/g, "'") ?? bare).toLowerCase();
    const index = workbook.tabs.findIndex((tab) => tab.name.toLowerCase() === sheetName);
    if (index < 0) return undefined;
    const sheet = await workbook.readSheet(index, task);
    const plain = parseRange(name);
    for (let range of plain ? [plain] : sheet.namedRanges(name)) {
      const lastRow = sheet.listedRows[sheet.listedRows.length - 1] ?? 0;
      if (cellCountOf(range) > MOST_CELLS)
        range = { ...range, bottom: Math.min(range.bottom, lastRow) };
      if (cellCountOf(range) > MOST_CELLS) return undefined;
      for (let row = range.top; row <= range.bottom; row++) {
        for (let column = range.left; column <= range.right; column++) {
          cells.push(readCell(workbook, sheet, row, column));
        }
        await task.checkpoint();
      }
    }
  }
  return cells.length > 0 ? cells : undefined;
}
