import { SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import type { StoredCell } from '../book/cells';
import { columnAt, columnCountOf } from '../book/layout';
import { cellAt, isRowHidden, rowCountOf } from '../book/rows';
import { evaluateFormula, scopeOf } from '../formula/evaluate';
import { LIBRARY_NEEDED } from '../formula/functions/library';
import type { FormulaText } from '../formula/pieces';
import { type Area, heightOf, isAreas, Uncalculable, widthOf } from '../formula/values';
import { createCellSource } from './cellSource';

export interface SeriesCell {
  cell: StoredCell | undefined;
  isHidden: boolean;
}

const ROWS_PER_STEP = 100;

export const cornerOf = (sheet: number): Area => ({ sheet, top: 0, left: 0, bottom: 0, right: 0 });

function areasOfSeries(book: Book, formula: FormulaText, sheet: number): Area[] | undefined {
  try {
    const scope = scopeOf(book, createCellSource(book), cornerOf(sheet), 'array');
    const value = evaluateFormula(formula, scope);
    return isAreas(value) ? value.areas : undefined;
  } catch (thrown) {
    if (thrown instanceof Uncalculable || thrown === LIBRARY_NEEDED) return undefined;
    throw thrown;
  }
}

/** The cells that a chart or a sparkline is drawn from, in rows. Undefined if it names none. */
export async function cellsOfSeries(book: Book, formula: FormulaText, own: number, task: Task) {
  const areas = areasOfSeries(book, formula, own);
  if (!areas) return undefined;
  const rows: SeriesCell[][] = [];
  for (const area of areas) {
    const sheet = book.sheets[area.sheet];
    const bottom = heightOf(area) === SHEET_ROWS ? rowCountOf(sheet) - 1 : area.bottom;
    const length = widthOf(area) === SHEET_COLUMNS ? columnCountOf(sheet) : widthOf(area);
    const hidden = Array.from({ length }, (_, at) => columnAt(sheet, area.left + at)?.isHidden);
    const rowOf = (row: number) =>
      hidden.map((isHidden, at) => ({
        cell: cellAt(sheet, row, area.left + at),
        isHidden: isHidden || isRowHidden(sheet, row),
      }));
    for (let row = area.top; row <= bottom; row++) {
      if (rows.push(rowOf(row)) % ROWS_PER_STEP === 0) await task.checkpoint();
    }
  }
  return rows;
}
