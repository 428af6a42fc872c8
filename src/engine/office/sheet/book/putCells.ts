import type { Task } from '@/domain/task';

import { type Book, noAnchors, type Sheet } from './book';
import { emptyCell } from './cellChanges';
import type { StoredCell } from './cells';
import { styleAt } from './layout';
import { cellAt, cellsIn, editRows, placeOfColumn, rowAt, rowTagOf, rowWith } from './rows';

export interface PlacedCell {
  row: number;
  cell: StoredCell;
}

const ROWS_PER_STEP = 500;

/** The cell, or an empty one that looks as its place does now. */
export const cellToChange = (sheet: Sheet, row: number, column: number) =>
  cellAt(sheet, row, column) ?? emptyCell(sheet.prefix, column, styleAt(sheet, row, column));

export function noteDropped(book: Book, cells: readonly StoredCell[]) {
  const dropped = cells.flatMap(({ sharedString }) => sharedString ?? []);
  if (dropped.length > 0) book.droppedStrings = [...book.droppedStrings, dropped];
}

/** Gives a draft a new version of one sheet, with these cells in it. */
export async function putCells(
  book: Book,
  index: number,
  placed: readonly PlacedCell[],
  task: Task,
): Promise<void> {
  if (placed.length === 0) return;
  const sheet = book.sheets[index];
  const byRow = new Map<number, StoredCell[]>();
  for (const { row, cell } of placed) {
    if (!byRow.get(row)?.push(cell)) byRow.set(row, [cell]);
  }

  const rows = editRows(sheet.rows);
  const replaced: StoredCell[] = [];
  let { anchors } = sheet;
  function putRow(at: number, changed: StoredCell[]) {
    const row = rowAt(sheet, at);
    const cells = cellsIn(sheet, row).slice();
    for (const cell of changed) {
      const place = placeOfColumn(cells, cell.column);
      const old = cells[place]?.column === cell.column ? cells[place] : undefined;
      if (old) cells[place] = cell;
      else cells.splice(place, 0, cell);
      if (old && old.sharedString !== cell.sharedString) replaced.push(old);
      if (old?.formula === cell.formula) continue;
      book.isChainOutdated = true;
      if (old?.formula?.range || cell.formula?.range) anchors = noAnchors();
    }
    rows.set(at, rowWith(row?.xml ?? rowTagOf(sheet, row), cells));
  }

  let count = 0;
  for (const [at, changed] of byRow) {
    putRow(at, changed);
    if (++count % ROWS_PER_STEP === 0) await task.checkpoint();
  }
  noteDropped(book, replaced);
  book.cellsMade += placed.length + byRow.size;
  book.sheets[index] = { ...sheet, rows: rows.pages, anchors, isChanged: true };
}
