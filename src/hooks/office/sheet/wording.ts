import { cellName, columnName, holdsRange, rangeName, rangeOfCell } from '@/domain/cellNames';
import type { CellFacts, CellRange } from '@/domain/sheet';
import { isWholeColumns, isWholeRows, type SheetView } from '@/domain/sheetLook';

import { type Choice, placeOf, rangeOf } from './sheetState';

const spanName = (first: string | number, last: string | number) =>
  first === last ? ` ${first}` : `s ${first}–${last}`;

export const rowsName = ({ top, bottom }: CellRange) => `row${spanName(top + 1, bottom + 1)}`;

export const columnsName = ({ left, right }: CellRange) =>
  `column${spanName(columnName(left), columnName(right))}`;

export const isOneCell = (view: SheetView, { cell, range }: Choice) =>
  holdsRange(view.withMerges(rangeOfCell(cell)), range);

export function choiceName(view: SheetView, choice: Choice): string {
  const range = rangeOf(view, choice);
  if (isWholeColumns(range)) {
    return isWholeRows(range) ? 'All' : `${columnName(range.left)}:${columnName(range.right)}`;
  }
  if (isWholeRows(range)) return `${range.top + 1}:${range.bottom + 1}`;
  return isOneCell(view, choice) ? cellName(placeOf(view, 0, choice.cell)) : rangeName(range);
}

/** As a screen reader says it. */
export function spokenCell(name: string, { shown, isStale }: CellFacts): string {
  return `${name}: ${isStale ? 'not recalculated' : shown.trim() || 'empty'}`;
}
