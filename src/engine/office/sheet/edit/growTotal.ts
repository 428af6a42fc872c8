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
// The user did not touch that formula, so it grows only where Excel's would.

const MOST_EMPTY_CELLS = 20;
const LEAST_FIGURES = 3;
const IS_TOTAL = /^\+?(SUM|SUBTOTAL|AVERAGE|MIN|MAX|COUNTA?)\(/i;

/** The total after an empty cell, down its column or along its row, whose range ends next to it. */
export function totalAfter(book: Book, place: CellPlace, isRows: boolean) {
  const sheet = book.sheets[place.sheet];
  const [line, across] = isRows ? [place.row, place.column] : [place.column, place.row];
  const placeOf = (at: number): CellPlace =>
    isRows ? { ...place, row: at } : { ...place, column: at };
  const cellOf = ({ row, column }: CellAddress) => cellAt(sheet, row, column);

  let after = line;
  while (after - line <= MOST_EMPTY_CELLS && isEmpty(cellOf(placeOf(after)))) after++;
  const total = placeOf(after);
  const { formula, array } = contentAt(book, total);
  if (after === line || !formula || array || !IS_TOTAL.test(formula)) return undefined;
  const [range, ...more]: (Piece | undefined)[] = splitFormula(formula).filter(
    ({ reference }) => reference,
  );
  const reference = range?.reference;
  if (!range || reference?.shape !== 'range' || reference.prefix || more.length > 0)
    return undefined;

  const [first, last] = linesOf({ isRows }, reference);
  const grows =
    linesOf({ isRows: !isRows }, reference).every((one) => one === across) &&
    last === line - 1 &&
    line - first >= LEAST_FIGURES &&
    !range.value.includes('$') &&
    !isProtected(book, sheet, cellOf(total)!.style);
  if (!grows) return undefined;
  const grown = pieceOf(withLines({ isRows }, reference, first, line));
  return { total, range, grown, lastFigure: placeOf(last) };
}

/** Gives the total's cell. */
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
