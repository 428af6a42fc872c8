import type { CellAddress, CellPlace } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { formulaOf } from '../book/anchors';
import type { Book } from '../book/book';
import { isEmpty } from '../book/cellChanges';
import { cellAt } from '../book/rows';
import { type CellKey, keyOf } from '../calc/cellKeys';
import { dependentsOf } from '../calc/dependents';
import { type Piece, pieceOf, splitFormula } from '../formula/pieces';
import { contentAt } from './contentAt';
import { isProtected } from './refusals';
import { type PieceChange, rewriteCells } from './rewriteCells';
import { linesOf, withLines } from './shift';

// A row that is added just before a total lies outside its range, and its figure would be left out.

const MOST_EMPTY_CELLS = 20;
const IS_TOTAL = /^\+?\(?(ROUND\()?(SUM|SUBTOTAL|AVERAGE|MIN|MAX|COUNTA?)\(/i;

/** The total after an empty cell, down its column or along its row, whose range stops just short of it. */
export function totalAfter(book: Book, place: CellPlace, isRows: boolean) {
  const sheet = book.sheets[place.sheet];
  const [line, across] = isRows ? [place.row, place.column] : [place.column, place.row];
  const addressOf = (at: number): CellAddress =>
    isRows ? { row: at, column: across } : { row: across, column: at };
  const cellOf = (at: number) => cellAt(sheet, addressOf(at).row, addressOf(at).column);
  function nearestFilled(step: number) {
    let at = line;
    while (at >= 0 && Math.abs(at - line) <= MOST_EMPTY_CELLS && isEmpty(cellOf(at))) at += step;
    return at;
  }

  const [before, after] = [nearestFilled(-1), nearestFilled(1)];
  const total = { sheet: place.sheet, ...addressOf(after) };
  const { formula, array } = contentAt(book, total);
  if (after === line || !formula || array || !IS_TOTAL.test(formula)) return undefined;
  // With several, as in SUM(A1:A9*B1:B9), one cannot grow alone.
  const [range, ...more] = splitFormula(formula).filter(
    ({ reference }) => reference?.shape === 'range',
  ) as (Piece | undefined)[];
  const reference = range?.reference;
  if (!reference || reference.prefix || more.length > 0) return undefined;

  const [first, last] = linesOf({ isRows }, reference);
  const isInLine = linesOf({ isRows: !isRows }, reference).every((one) => one === across);
  const isShort = isInLine && first <= before && last >= before && last < line;
  // It may add this cell by name already, as a subtotal plus a tax.
  const isNamed = readsFrom(formula, place);
  if (!isShort || isNamed || isProtected(book, sheet, cellOf(after)!.style)) return undefined;
  return { total, range, grown: pieceOf(withLines({ isRows }, reference, first, line)) };
}

const readsFrom = (formula: string, { row, column }: CellAddress) =>
  splitFormula(formula).some(
    ({ reference }) => reference?.top === row && reference.left === column,
  );

/** A formula that reads its own column is a subtotal or a tax, and a total must not count it again. */
export const readsOwnLine = (formula: string, { row, column }: CellAddress, isRows: boolean) =>
  splitFormula(formula).some(({ reference }) => {
    if (!reference || reference.prefix) return false;
    const [first, last] = linesOf({ isRows: !isRows }, reference);
    return first <= (isRows ? column : row) && last >= (isRows ? column : row);
  });

/** As in Excel, the total takes in a figure that is typed before it. Gives its cell. */
export async function growTotal(
  book: Book,
  place: CellPlace,
  isRows: boolean,
  task: Task,
): Promise<CellKey[]> {
  const found = totalAfter(book, place, isRows);
  if (!found) return [];
  const { sheet, row, column } = found.total;
  const totalCell = () => cellAt(book.sheets[sheet], row, column)!;
  const { formula } = formulaOf(book.sheets[sheet], row, totalCell());
  const piece: PieceChange = (one, home) =>
    home?.top === row && home.left === column && one.value === found.range.value
      ? found.grown
      : one;
  await rewriteCells(book, sheet, { piece, concerns: (one) => one === formula }, task);
  (await dependentsOf(book, task)).add(book, sheet, row, totalCell());
  return [keyOf(sheet, row, column)];
}
