import { LIMITS } from '@/domain/limits';

import type { Book } from '../book/book';
import type { StoredCell } from '../book/cells';
import { VALUE } from '../book/errors';
import { cellAt, cellsIn, placeOfColumn, rowAt, rowCountOf } from '../book/rows';
import {
  type Area,
  type CellSource,
  giveUp,
  heightOf,
  type Matrix,
  type Scalar,
  Uncalculable,
  widthOf,
} from '../formula/values';
import { nameOfArea } from './cellKeys';

export const CYCLE = new Uncalculable('It depends on a formula that refers to itself.', 0);
const USES_STALE = new Uncalculable('It uses a result that could not be recalculated.');
// Running totals ask for thousands of ranges, each once.
const MOST_VALUES_KEPT = 500_000;

export function failAsStale(reason: string): never {
  throw reason === CYCLE.reason ? CYCLE : USES_STALE;
}

export function valueOfCell(cell: StoredCell | undefined): Scalar {
  if (!cell) return null;
  if (cell.isStale) failAsStale(cell.staleReason!);
  // A picture or a linked data type is stored as an error, with its true value elsewhere.
  if (cell.value === VALUE && cell.xml.includes(' vm=')) giveUp();
  return cell.value;
}

/** Results that are not in the cells yet. */
export interface Overlay {
  valueOf(sheet: number, row: number, column: number, cell: StoredCell | undefined): Scalar;
  /** Called before and after the cells of a range are read. It throws if the reading has to wait. */
  check(area: Area, isRead: boolean): void;
}

const NO_OVERLAY: Overlay = {
  valueOf: (_sheet, _row, _column, cell) => valueOfCell(cell),
  check: () => undefined,
};

export function createCellSource(book: Book, overlay = NO_OVERLAY): CellSource {
  const matrices = new Map<string, Matrix>();
  let valuesKept = 0;
  const sheetAt = (index: number) => book.sheets[index] ?? giveUp();

  function read(area: Area): Matrix {
    const sheet = sheetAt(area.sheet);
    const [height, width] = [heightOf(area), widthOf(area)];
    const held = Math.min(Math.max(rowCountOf(sheet) - area.top, 0) + 1, height);
    if (held * width > 2 * LIMITS.workbookCells) giveUp('Its ranges are too large for Deckle.');
    overlay.check(area, false);
    const values = new Array<Scalar>(held * width).fill(null);
    for (let down = 0; down < held; down++) {
      const row = area.top + down;
      const cells = cellsIn(sheet, rowAt(sheet, row));
      for (let at = placeOfColumn(cells, area.left); at < cells.length; at++) {
        const cell = cells[at];
        if (cell.column > area.right) break;
        const value = overlay.valueOf(area.sheet, row, cell.column, cell);
        values[down * width + cell.column - area.left] = value;
      }
    }
    overlay.check(area, true);
    return { height, width, values };
  }

  return {
    valueAt: (sheet, row, column) =>
      overlay.valueOf(sheet, row, column, cellAt(sheetAt(sheet), row, column)),
    matrixOf(area) {
      const name = nameOfArea(area);
      let matrix = matrices.get(name);
      if (matrix) return matrix;
      matrix = read(area);
      if ((valuesKept += matrix.values.length) > MOST_VALUES_KEPT) {
        matrices.clear();
        valuesKept = 0;
      }
      matrices.set(name, matrix);
      return matrix;
    },
  };
}
