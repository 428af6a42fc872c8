import { SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { CellAddress, CellRange, LinesEdit } from '@/domain/sheet';

import type { Book } from '../book/book';
import { findSheet } from '../book/names';
import {
  joinPieces,
  lostPiece,
  type Piece,
  pieceOf,
  type Reference,
  splitFormula,
} from '../formula/pieces';

/** How the lines of one sheet, its rows or its columns, move in an edit. */
export interface Shift {
  sheet: number;
  isRows: boolean;
  /** The lines from `at` up to `end` are deleted: none, when lines are added. */
  at: number;
  end: number;
  /** How far the lines from `end` on move. */
  distance: number;
  lastLine: number;
}

export function shiftOf({ kind, sheet, at, count }: LinesEdit): Shift {
  const [isRows, isInsert] = [kind.endsWith('Rows'), kind.startsWith('insert')];
  const lastLine = (isRows ? SHEET_ROWS : SHEET_COLUMNS) - 1;
  const end = isInsert ? at : Math.min(at + count, lastLine + 1);
  return { sheet, isRows, at, end, distance: isInsert ? count : at - end, lastLine };
}

export const linesOf = ({ isRows }: Pick<Shift, 'isRows'>, range: CellRange) =>
  isRows ? [range.top, range.bottom] : [range.left, range.right];

export const withLines = <Range extends CellRange>(
  { isRows }: Pick<Shift, 'isRows'>,
  range: Range,
  first: number,
  last: number,
): Range =>
  isRows ? { ...range, top: first, bottom: last } : { ...range, left: first, right: last };

/** A deleted line gives the one that takes its place. */
export const nearestLine = ({ at, end, distance, lastLine }: Shift, line: number) =>
  Math.min(line >= end ? line + distance : Math.min(line, at), lastLine);

export function movedLine({ at, end, distance, lastLine }: Shift, line: number) {
  if (line < at) return line;
  return line >= end && line + distance <= lastLine ? line + distance : undefined;
}

/** A span that reaches the sheet's edge goes on reaching it. */
export function movedSpan(shift: Shift, first: number, last: number): number[] | undefined {
  const { at, end, distance, lastLine } = shift;
  if (first >= at && last < end) return undefined;
  const newLast = last >= end ? last + distance : Math.min(last, at - 1);
  return [nearestLine(shift, first), last === lastLine ? last : Math.min(newLast, lastLine)];
}

/** The same object if it stays as it is, and undefined if all of it is deleted. */
export function movedRange<Range extends CellRange>(shift: Shift, range: Range): Range | undefined {
  const [first, last] = linesOf(shift, range);
  const span = movedSpan(shift, first, last);
  if (!span) return undefined;
  return span[0] === first && span[1] === last ? range : withLines(shift, range, span[0], span[1]);
}

export function movedAddress(shift: Shift, { row, column }: CellAddress): CellAddress | undefined {
  const line = movedLine(shift, shift.isRows ? row : column);
  if (line === undefined) return undefined;
  return shift.isRows ? { row: line, column } : { row, column: line };
}

/** Whether a range gains or loses lines. */
export function isResized(shift: Shift, range: CellRange): boolean {
  const [first, last] = linesOf(shift, range);
  return first < shift.end && last >= shift.at;
}

export const pointsAt = (
  book: Book,
  shift: Pick<Shift, 'sheet'>,
  reference: Reference,
  ownSheet?: number,
) =>
  !reference.isExternal &&
  (reference.sheetName ? findSheet(book, reference.sheetName) : ownSheet) === shift.sheet;

export function movedPiece(book: Book, shift: Shift, piece: Piece, ownSheet?: number): Piece {
  const { reference } = piece;
  if (!reference || !pointsAt(book, shift, reference, ownSheet)) return piece;
  if (reference.shape === (shift.isRows ? 'columns' : 'rows')) return piece;
  const moved = movedRange(shift, reference);
  return moved === reference ? piece : moved ? pieceOf(moved) : lostPiece(reference.prefix);
}

export const movedText = (book: Book, shift: Shift, text: string, ownSheet?: number) =>
  joinPieces(splitFormula(text).map((piece) => movedPiece(book, shift, piece, ownSheet)));
