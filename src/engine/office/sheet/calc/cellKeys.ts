import { holdsCell, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { CellPlace } from '@/domain/sheet';

import { type Area, heightOf, widthOf } from '../formula/values';

/** One number for a cell of a workbook. They ascend in the order in which cells are read. */
export type CellKey = number;

export const keyOf = (sheet: number, row: number, column: number): CellKey =>
  (sheet * SHEET_ROWS + row) * SHEET_COLUMNS + column;

export function placeOf(key: CellKey): CellPlace {
  const rows = Math.floor(key / SHEET_COLUMNS);
  return {
    sheet: Math.floor(rows / SHEET_ROWS),
    row: rows % SHEET_ROWS,
    column: key % SHEET_COLUMNS,
  };
}

export function eachPlace(area: Area, visit: (row: number, column: number, key: CellKey) => void) {
  for (let row = area.top; row <= area.bottom; row++) {
    for (let column = area.left; column <= area.right; column++) {
      visit(row, column, keyOf(area.sheet, row, column));
    }
  }
}

/** Looks through the area or through the keys, whichever is less. */
export function keysIn(area: Area, keys: ReadonlySet<CellKey> | ReadonlyMap<CellKey, unknown>) {
  const found: CellKey[] = [];
  if (heightOf(area) * widthOf(area) <= keys.size) {
    eachPlace(area, (_row, _column, key) => keys.has(key) && found.push(key));
  } else {
    keys.forEach((_: unknown, key: CellKey) => {
      const { sheet, row, column } = placeOf(key);
      if (sheet === area.sheet && holdsCell(area, row, column)) found.push(key);
    });
  }
  return found;
}

export const nameOfArea = ({ sheet, top, left, bottom, right }: Area) =>
  `${sheet} ${top} ${left} ${bottom} ${right}`;
