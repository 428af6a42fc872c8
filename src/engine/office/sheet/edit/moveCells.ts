import type { Task } from '@/domain/task';

import { type Book, noAnchors, type Sheet } from '../book/book';
import { emptyCell, isEmpty } from '../book/cellChanges';
import type { StoredCell } from '../book/cells';
import { columnAt } from '../book/layout';
import { noteDropped } from '../book/putCells';
import { enclose, tagWith } from '../book/rawTags';
import {
  cellsIn,
  eachRow,
  editRows,
  placeOfColumn,
  type Row,
  rowAt,
  rowTagOf,
  rowWith,
  shapeOf,
} from '../book/rows';
import { isProtected, refuse } from './refusals';
import { movedLine, type Shift } from './shift';

// A new line looks like the one before it, as in Excel. Beyond this many, the rest stay plain.
const MOST_LINES_FORMATTED = 100;
// The memory that a row's place in a page takes.
const CELLS_PER_ROW_PLACE = 0.05;

const hasOwnLook = (sheet: Sheet, { style, column }: StoredCell) =>
  style !== (columnAt(sheet, column)?.style ?? 0);

const newLines = ({ at, distance, lastLine }: Shift) =>
  Array.from(
    { length: Math.min(distance, MOST_LINES_FORMATTED, lastLine + 1 - at) },
    (_, index) => at + index,
  );

function newRowIn(sheet: Sheet, { at }: Shift): Row | undefined {
  const isUnderHeadings = sheet.tables.some(
    (one) => one.headerRows > 0 && one.range.top === at - 1,
  );
  const model = at > 0 ? rowAt(sheet, isUnderHeadings ? at : at - 1) : undefined;
  if (!model || shapeOf(model).isHidden) return undefined;
  const cells = cellsIn(sheet, model)
    .filter((cell) => hasOwnLook(sheet, cell) || shapeOf(model).style !== undefined)
    .map(({ column, style }) => emptyCell(sheet.prefix, column, style));
  const height = shapeOf(model).isFixed ? {} : { ht: undefined };
  const tag = tagWith(rowTagOf(sheet, model), { collapsed: undefined, ...height });
  return rowWith(enclose(tag, 'row', ''), cells);
}

function withMovedColumns(sheet: Sheet, row: Row, shift: Shift, lose: (cell: StoredCell) => void) {
  const old = cellsIn(sheet, row);
  const from = placeOfColumn(old, shift.at);
  const model = old[from - 1] as StoredCell | undefined;
  const cells = old.slice(0, from);
  if (model?.column === shift.at - 1 && hasOwnLook(sheet, model)) {
    for (const column of newLines(shift)) cells.push(emptyCell(sheet.prefix, column, model.style));
  }
  if (from === old.length && cells.length === from) return row;
  for (let at = from; at < old.length; at++) {
    const column = movedLine(shift, old[at].column);
    if (column === undefined) lose(old[at]);
    else cells.push({ ...old[at], column });
  }
  return rowWith(row.xml, cells);
}

/** Puts the cells of a draft's sheet in their new places. Rows that only move are not even parsed. */
export async function moveCells(book: Book, shift: Shift, task: Task): Promise<void> {
  const sheet = book.sheets[shift.sheet];
  const rows = editRows([]);
  const lost: StoredCell[] = [];
  const lose = (cell: StoredCell) => void lost.push(cell);

  await eachRow(sheet, task, (row, index) => {
    if (!shift.isRows) {
      const moved = withMovedColumns(sheet, row, shift, lose);
      if (moved !== row) book.cellsMade += moved.cells!.length;
      return rows.set(index, moved);
    }
    book.cellsMade += CELLS_PER_ROW_PLACE;
    const to = movedLine(shift, index);
    if (to === undefined) cellsIn(sheet, row).forEach(lose);
    else rows.set(to, row);
  });
  const added = shift.isRows && shift.distance > 0 && newRowIn(sheet, shift);
  if (added) for (const line of newLines(shift)) rows.set(line, added);

  if (shift.distance > 0 && !lost.every(isEmpty)) refuse('That would push cells off the sheet.');
  if (shift.distance < 0 && lost.some(({ style }) => isProtected(book, sheet, style))) {
    refuse('This sheet is protected, and some of these cells are locked.');
  }
  noteDropped(book, lost);
  book.sheets[shift.sheet] = { ...sheet, rows: rows.pages, anchors: noAnchors(), isChanged: true };
  book.isChainOutdated = true;
  book.layout = {};
}
