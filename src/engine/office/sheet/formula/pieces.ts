import { parseA1Range, parseA1Ref, type Token, tokenize, tokenTypes } from '@borgar/fx/xlsx';

import { columnName, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

import { REF } from '../book/errors';

export interface Reference extends CellRange {
  /** As written, with its "!". */
  prefix: string;
  /** Empty for the formula's own sheet, and `First:Last` for a run of sheets. */
  sheetName: string;
  isExternal: boolean;
  shape: 'cell' | 'range' | 'rows' | 'columns';
  isTopFixed: boolean;
  isLeftFixed: boolean;
  isBottomFixed: boolean;
  isRightFixed: boolean;
}

/** A token of a formula. Their values, joined, are its text. */
export interface Piece {
  type: string;
  value: string;
  reference?: Reference;
}

/** A cell's formula, a name or a rule. It keeps its pieces, as a WeakMap of so many is slow. */
export interface FormulaText {
  readonly text: string;
  pieces?: readonly Piece[];
}

const { ERROR, REF_RANGE, REF_BEAM, CONTEXT, CONTEXT_QUOTE, WHITESPACE, NEWLINE } = tokenTypes;
const OWN_SHEET = { sheetName: '', isExternal: false };
const MOST_PREFIXES_KEPT = 500;
const prefixes = new Map<string, typeof OWN_SHEET>();

export const isSpace = ({ type }: Piece) => type === WHITESPACE || type === NEWLINE;

/** `[0]` is the workbook itself. */
export const isOtherWorkbook = (name: string | undefined) => Boolean(name) && name !== '0';

export function readPrefix(prefix: string) {
  let known = prefix ? prefixes.get(prefix) : OWN_SHEET;
  if (!known) {
    const parsed = parseA1Ref(`${prefix}A1`);
    const isExternal = !parsed || isOtherWorkbook(parsed.workbookName);
    if (prefixes.size > MOST_PREFIXES_KEPT) prefixes.clear();
    prefixes.set(prefix, (known = { sheetName: parsed?.sheetName ?? '', isExternal }));
  }
  return known;
}

function readReference(text: string): Reference | undefined {
  const start = text.lastIndexOf('!') + 1;
  const range = parseA1Range(text.slice(start), false);
  if (!range || range.trim) return undefined;
  const prefix = text.slice(0, start);
  const { sheetName, isExternal } = readPrefix(prefix);
  const [isColumns, isRows] = [range.top === null, range.left === null];
  const bounded = text.includes(':', start) ? 'range' : 'cell';
  return {
    top: range.top ?? 0,
    left: range.left ?? 0,
    bottom: range.bottom ?? SHEET_ROWS - 1,
    right: range.right ?? SHEET_COLUMNS - 1,
    prefix,
    sheetName,
    isExternal,
    shape: isColumns ? 'columns' : isRows ? 'rows' : bounded,
    isTopFixed: isColumns || range.$top === true,
    isLeftFixed: isRows || range.$left === true,
    isBottomFixed: isColumns || range.$bottom === true,
    isRightFixed: isRows || range.$right === true,
  };
}

function writeCorner(
  { shape }: Reference,
  row: number,
  isRowFixed: boolean,
  column: number,
  isColumnFixed: boolean,
): string {
  const letters = shape === 'rows' ? '' : (isColumnFixed ? '$' : '') + columnName(column);
  return shape === 'columns' ? letters : letters + (isRowFixed ? '$' : '') + (row + 1);
}

export function pieceOf(reference: Reference): Piece {
  const { prefix, shape, top, left, bottom, right } = reference;
  const first = writeCorner(reference, top, reference.isTopFixed, left, reference.isLeftFixed);
  if (shape === 'cell') return { type: REF_RANGE, value: prefix + first, reference };
  const last = writeCorner(
    reference,
    bottom,
    reference.isBottomFixed,
    right,
    reference.isRightFixed,
  );
  return { type: REF_RANGE, value: `${prefix}${first}:${last}`, reference };
}

export const lostPiece = (prefix = ''): Piece => ({ type: ERROR, value: prefix + REF.error });

export const isLost = ({ type, value }: Piece) =>
  type === ERROR && value.toUpperCase().includes(REF.error);

/** The library leaves `Data!#REF!`, `#REF!A1` and `Data!A1:Data!B2` in several tokens. */
function takeIn(pieces: Piece[], { type, value }: Token) {
  const reference = type === REF_RANGE || type === REF_BEAM ? readReference(value) : undefined;
  const piece: Piece = { type, value, reference };
  const last = pieces[pieces.length - 1] as Piece | undefined;
  const beforeLast = pieces[pieces.length - 2] as Piece | undefined;
  if (last && (reference || type === ERROR)) {
    if (isLost(last)) return void (last.value += value);
    const isSheet = beforeLast?.type === CONTEXT || beforeLast?.type === CONTEXT_QUOTE;
    if (last.value === '!' && isSheet && isLost(piece)) {
      piece.value = joinPieces(pieces.splice(-2)) + value;
    }
    const first = last.value === ':' ? beforeLast?.reference : undefined;
    if (
      first?.shape === 'cell' &&
      reference?.shape === 'cell' &&
      first.prefix === reference.prefix
    ) {
      const start = joinPieces(pieces.splice(-2));
      piece.reference = readReference(start + value.slice(first.prefix.length));
      piece.value = start + value;
    }
  }
  pieces.push(piece);
}

export function splitFormula(text: string): Piece[] {
  const pieces: Piece[] = [];
  try {
    for (const token of tokenize(text)) takeIn(pieces, token);
  } catch {
    return [{ type: tokenTypes.UNKNOWN, value: text }];
  }
  return pieces;
}

export const piecesOf = (formula: FormulaText) => (formula.pieces ??= splitFormula(formula.text));

export function joinPieces(pieces: readonly Piece[]): string {
  let text = '';
  for (let at = 0; at < pieces.length; at++) text += pieces[at].value;
  return text;
}

// As in Excel, a reference that is copied off one edge of the sheet comes in at the other.
const along = (line: number, isFixed: boolean, offset: number, size: number) =>
  isFixed ? line : (line + offset + size) % size;

/** Where a reference points once its formula is copied so many rows down and columns across. */
export function copied(from: Reference, rows: number, columns: number): Reference {
  if (rows === 0 && columns === 0) return from;
  const top = along(from.top, from.isTopFixed, rows, SHEET_ROWS);
  const bottom = along(from.bottom, from.isBottomFixed, rows, SHEET_ROWS);
  const left = along(from.left, from.isLeftFixed, columns, SHEET_COLUMNS);
  const right = along(from.right, from.isRightFixed, columns, SHEET_COLUMNS);
  const isUpright = top <= bottom;
  const isForward = left <= right;
  return {
    top: isUpright ? top : bottom,
    left: isForward ? left : right,
    bottom: isUpright ? bottom : top,
    right: isForward ? right : left,
    prefix: from.prefix,
    sheetName: from.sheetName,
    isExternal: from.isExternal,
    shape: from.shape,
    isTopFixed: isUpright ? from.isTopFixed : from.isBottomFixed,
    isLeftFixed: isForward ? from.isLeftFixed : from.isRightFixed,
    isBottomFixed: isUpright ? from.isBottomFixed : from.isTopFixed,
    isRightFixed: isForward ? from.isRightFixed : from.isLeftFixed,
  };
}

export const copiedPieces = (pieces: readonly Piece[], rows: number, columns: number) =>
  rows === 0 && columns === 0
    ? pieces
    : pieces.map((one) => (one.reference ? pieceOf(copied(one.reference, rows, columns)) : one));

/** A function's name as people know it. Files mark those that came after Excel 2007. */
export const functionName = (written: string) =>
  (written[0] === '_' ? written.replace(/^(_xl(fn|ws)\.)+/i, '') : written).toUpperCase();
