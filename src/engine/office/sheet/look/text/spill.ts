import type { CellRange } from '@/domain/sheet';

import type { Align } from '../../../../typeset/types';
import type { Cell } from '../../model';
import type { SheetLook } from '../sheetLook';
import type { CellLook } from '../styles/cellLook';

export const maySpill = ({ value, isStale }: Cell, look: CellLook) =>
  typeof value === 'string' &&
  !(isStale || look.isWrapped || look.isShrunk || look.isStacked) &&
  look.degrees === 0 &&
  look.horizontal !== 'fill';

/** The nearest cell that shows something, before `column` or after it. */
export function neighbourOf(view: SheetLook, row: number, column: number, step: 1 | -1) {
  const cells = view.sheet.cellsOf(row);
  let [at, end] = [0, cells.length];
  while (at < end) {
    const middle = (at + end) >> 1;
    if (cells[middle].column < column + Math.max(0, step)) at = middle + 1;
    else end = middle;
  }
  for (at += Math.min(0, step); at >= 0 && at < cells.length; at += step) {
    if (cells[at].value !== null && view.columns.sizeOf(cells[at].column) > 0) return cells[at];
  }
  return undefined;
}

/** The cells that a line covers, where it is `extraPt` longer than its own and they are empty. */
export function spillOf(view: SheetLook, own: CellRange, align: Align, extraPt: number): CellRange {
  const { columns } = view;
  const afterShare = align === 'center' ? 0.5 : Number((align === 'left') !== view.isRightToLeft);
  let { left, right } = own;
  if (afterShare < 1) {
    const wanted = columns.lineAt(columns.startOf(left) - extraPt * (1 - afterShare));
    left = Math.max(wanted, (neighbourOf(view, own.top, left, -1)?.column ?? -1) + 1);
  }
  if (afterShare > 0) {
    const wanted = columns.lineAt(columns.startOf(right + 1) + extraPt * afterShare);
    right = Math.min(wanted, (neighbourOf(view, own.top, right, 1)?.column ?? Infinity) - 1);
  }
  for (const merge of view.mergesIn({ ...own, left, right })) {
    if (merge.left > own.right) right = Math.min(right, merge.left - 1);
    else left = Math.min(own.left, Math.max(left, merge.right + 1));
  }
  return { ...own, left, right };
}

/** "Centre across selection" takes in the empty cells that follow with the same alignment. */
export function centredAcross({ sheet, book }: SheetLook, own: CellRange): CellRange {
  const joins = (cell: Cell | undefined) =>
    cell?.value === null && book.styles.lookOf(cell.style).horizontal === 'centerContinuous';
  let { right } = own;
  while (joins(sheet.cell(own.top, right + 1))) right++;
  return { ...own, right };
}
