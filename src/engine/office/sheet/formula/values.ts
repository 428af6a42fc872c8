import { LIMITS } from '@/domain/limits';
import type { CellError, CellRange, CellValue } from '@/domain/sheet';

import type { Book } from '../book/book';
import { isError, NA } from '../book/errors';
import type { Node } from './syntaxTree';

export type Scalar = CellValue;

export interface Area extends CellRange {
  sheet: number;
}

/** A reference. It has several areas if it is a union, or runs through sheets. */
export interface Areas {
  areas: Area[];
}

export interface Matrix {
  height: number;
  width: number;
  /** Row by row. Where it stops short, as for a whole column, its last row stands for the rest. */
  values: Scalar[];
}

export interface Lambda {
  names: string[];
  body: Node;
  scope: Scope;
}

export type Value = Scalar | Areas | Matrix | Lambda;

export interface CellSource {
  valueAt(sheet: number, row: number, column: number): Scalar;
  matrixOf(area: Area): Matrix;
}

export interface Scope {
  book: Book;
  cells: CellSource;
  /** The cells that the formula fills. */
  home: Area;
  rowOffset: number;
  columnOffset: number;
  /**
   * What a range means where one value is wanted. In a `cell` formula it is the value in line with
   * the cell. In an `array` formula, and `within` an argument such as SUMPRODUCT's, it is all of them.
   */
  mode: 'cell' | 'within' | 'array';
  locals: ReadonlyMap<string, Value> | undefined;
  /** Names can refer to each other without end. */
  nameUses: { left: number };
}

/** Thrown where the answer is not known to be Excel's. The cell is then marked, with this reason. */
export class Uncalculable {
  constructor(
    readonly reason: string,
    /** What to show in a cell that has no old result. */
    readonly shown: Scalar = null,
  ) {}
}

export function giveUp(reason = 'Deckle cannot calculate this formula.'): never {
  throw new Uncalculable(reason);
}

/** Ends the function or operator at hand with one of Excel's errors. */
export function fail(error: CellError): never {
  throw error;
}

export function caught(thrown: unknown): CellError {
  if (isError(thrown)) return thrown;
  throw thrown;
}

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
export const isAreas = (value: unknown): value is Areas => isObject(value) && 'areas' in value;
export const isMatrix = (value: unknown): value is Matrix => isObject(value) && 'values' in value;
export const isLambda = (value: unknown): value is Lambda => isObject(value) && 'body' in value;

export const heightOf = ({ top, bottom }: CellRange) => bottom - top + 1;
export const widthOf = ({ left, right }: CellRange) => right - left + 1;
export const isOneCell = (range: CellRange) => heightOf(range) * widthOf(range) === 1;
export const heldRows = ({ values, width }: Matrix) => values.length / width;

export function valueIn({ values, width }: Matrix, row: number, column: number): Scalar {
  const at = row * width + column;
  return values[at < values.length ? at : values.length - width + column];
}

/** One row or column is repeated to any size, and anything else ends in #N/A. */
export function stretchedValue(from: Scalar | Matrix, row: number, column: number): Scalar {
  if (!isMatrix(from)) return from;
  const ownRow = from.height === 1 ? 0 : row;
  const ownColumn = from.width === 1 ? 0 : column;
  return ownRow < from.height && ownColumn < from.width ? valueIn(from, ownRow, ownColumn) : NA;
}

export function makeMatrix(
  height: number,
  width: number,
  valueAt: (row: number, column: number) => Scalar,
  rowsToHold = height,
): Matrix {
  if (rowsToHold * width > LIMITS.workbookCells) giveUp('Its ranges are too large for Deckle.');
  const values: Scalar[] = [];
  for (let row = 0; row < rowsToHold; row++) {
    for (let column = 0; column < width; column++) values.push(valueAt(row, column));
  }
  return { height, width, values };
}

/** A matrix as large as all of these together. */
export function across(all: Matrix[], valueAt: (row: number, column: number) => Scalar): Matrix {
  const height = Math.max(...all.map((one) => one.height));
  const width = Math.max(...all.map((one) => one.width));
  const differing = all.map((one) => (one.height === height ? heldRows(one) : one.height + 1));
  return makeMatrix(height, width, valueAt, Math.min(Math.max(...differing), height));
}

/** `times` is above 1 for the row that stands for the rest. */
export function eachInMatrix(
  matrix: Matrix,
  visit: (value: Scalar, times: number, at: number) => void,
) {
  const { values } = matrix;
  const lastRow = values.length - matrix.width;
  const lastTimes = matrix.height - heldRows(matrix) + 1;
  for (let at = 0; at < values.length; at++) visit(values[at], at < lastRow ? 1 : lastTimes, at);
}
