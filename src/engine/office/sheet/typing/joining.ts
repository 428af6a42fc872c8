import type { CellAddress, CellEdit, CellPlace } from '@/domain/sheet';

import type { Book } from '../book/book';
import { type Content, contentAt } from '../edit/contentAt';
import { tableAbove } from '../edit/growTable';
import { totalAfter } from '../edit/growTotal';
import { linesOf } from '../edit/shift';
import { splitFormula } from '../formula/pieces';
import { factsOf } from './formatFacts';
import { formatAt } from './formulaBar';

// Under a table, this starts a line of totals and not another entry.
const NAMES_A_TOTAL = /^\s*(grand |sub-?)?(totals?|sum):?\s*$/i;

/** A formula that reads its own column is a subtotal or a tax, and a total must not count it again. */
const readsOwnLine = (formula: string, { row, column }: CellAddress, isRows: boolean) =>
  splitFormula(formula).some(({ reference }) => {
    if (!reference || reference.prefix) return false;
    const [first, last] = linesOf({ isRows: !isRows }, reference);
    return first <= (isRows ? column : row) && last >= (isRows ? column : row);
  });

function kindOfFigure(format: string) {
  const { kind } = factsOf(format);
  return kind === 'general' ? 'number' : kind;
}

/** It must be like the figure before it: a date or a rate under a column of amounts is not one more. */
function joinsTotal(book: Book, place: CellPlace, entry: Content, isRows: boolean): boolean {
  const found = totalAfter(book, place, isRows);
  if (!found) return false;
  const last = contentAt(book, found.lastFigure);
  const isAlike = entry.formula
    ? last.formula !== undefined && !readsOwnLine(entry.formula, place, isRows)
    : typeof entry.value === 'number' && (typeof last.value === 'number' || !!last.formula);
  const format = entry.format ?? formatAt(book, place);
  return isAlike && kindOfFigure(format) === kindOfFigure(formatAt(book, found.lastFigure));
}

export function whatItJoins(book: Book, place: CellPlace, entry: Content): CellEdit['joins'] {
  const { value, formula, array } = entry;
  if (array || (value === undefined && !formula)) return undefined;
  if (tableAbove(book, place)) {
    const isTotal = formula
      ? readsOwnLine(formula, place, true) || formula.includes('[')
      : NAMES_A_TOTAL.test(String(value));
    return isTotal ? undefined : 'table';
  }
  if (joinsTotal(book, place, entry, true)) return 'totalBelow';
  return joinsTotal(book, place, entry, false) ? 'totalBeside' : undefined;
}
