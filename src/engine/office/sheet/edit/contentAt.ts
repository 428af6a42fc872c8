import type { CellEdit, CellPlace } from '@/domain/sheet';

import { formulaOf } from '../book/anchors';
import type { Book } from '../book/book';
import { cellAt } from '../book/rows';
import { copiedPieces, joinPieces, piecesOf } from '../formula/pieces';

export type Content = Pick<CellEdit, 'value' | 'formula' | 'array' | 'format'>;

/** What a cell holds, as an edit would put it there. */
export function contentAt(book: Book, { sheet, row, column }: CellPlace): Content {
  const cell = cellAt(book.sheets[sheet], row, column);
  const placed = cell?.formula && formulaOf(book.sheets[sheet], row, cell);
  if (!placed?.formula.text) return !cell || cell.value === null ? {} : { value: cell.value };
  const { kind } = placed.formula;
  const pieces = copiedPieces(piecesOf(placed.formula), placed.rowOffset, placed.columnOffset);
  const formula = joinPieces(pieces);
  if (kind !== 'array' && kind !== 'spill') return { formula };
  return { formula, array: kind === 'array' ? 'fixed' : kind };
}
