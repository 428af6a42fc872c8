import { CALC, isError, VALUE } from '../../book/errors';
import { finite, toBoolean, toNumber } from '../coercions';
import { compare } from '../compare';
import { fail, giveUp, heldRows, makeMatrix, type Matrix, type Scalar, valueIn } from '../values';
import { defineMany, type Definitions } from './define';

const transposed = (matrix: Matrix) =>
  makeMatrix(matrix.width, matrix.height, (row, column) => valueIn(matrix, column, row));

export const turnedIf = (isTurned: unknown, matrix: Matrix) =>
  isTurned ? transposed(matrix) : matrix;
export const upTo = (length: number) => Array.from({ length }, (_, at) => at);

export const withRows = (matrix: Matrix, rows: number[]) =>
  rows.length === 0
    ? fail(CALC)
    : makeMatrix(rows.length, matrix.width, (row, column) => valueIn(matrix, rows[row], column));

interface SortKey {
  valueAt(row: number): Scalar;
  direction: number;
}

/** Errors come after all values, and empty cells come last in both directions. */
function order(one: Scalar, other: Scalar, direction: number): number {
  if (one === null || other === null) return Number(one === null) - Number(other === null);
  if (!isError(one) && !isError(other)) return compare(one, other) * direction;
  if (isError(one) && isError(other) && one.error !== other.error) giveUp();
  return (Number(isError(one)) - Number(isError(other))) * direction;
}

function sorted(matrix: Matrix, keys: SortKey[]): Matrix {
  if (keys.some(({ direction }) => Math.abs(direction) !== 1)) fail(VALUE);
  const rows = upTo(matrix.height).sort((one, other) => {
    for (const { valueAt, direction } of keys) {
      const found = order(valueAt(one), valueAt(other), direction);
      if (found !== 0) return found;
    }
    return one - other;
  });
  return withRows(matrix, rows);
}

export const ARRAYS: Definitions = {
  TRANSPOSE: defineMany('m', ([matrix]) => transposed(matrix)),
  SEQUENCE: defineMany('o|ooo', ([rows = 1, columns = 1, start = 1, step = 1]) => {
    const [height, width] = [Math.trunc(rows), Math.trunc(columns)];
    if (rows < 0 || columns < 0) return VALUE;
    if (height === 0 || width === 0) return CALC;
    return makeMatrix(height, width, (row, column) =>
      finite(start + (row * width + column) * step),
    );
  }),
  FILTER: defineMany('mm|a', ([source, wanted, ifNone = CALC]) => {
    const isDown = wanted.width === 1 && wanted.height === source.height;
    if (!isDown && (wanted.height !== 1 || wanted.width !== source.width)) return VALUE;
    const flags = wanted.values.map(toBoolean);
    const length = flags[flags.length - 1] ? wanted.height * wanted.width : flags.length;
    const kept = upTo(length).filter((at) => flags[at] ?? true);
    if (kept.length === 0) return ifNone;
    return turnedIf(!isDown, withRows(turnedIf(!isDown, source), kept));
  }),
  UNIQUE: defineMany('m|bb', ([source, isByColumn, isOnceOnly]) => {
    const matrix = turnedIf(isByColumn, source);
    const places = new Map<string, number[]>();
    for (const row of upTo(Math.min(heldRows(matrix) + 1, matrix.height))) {
      const values = upTo(matrix.width).map((column) => valueIn(matrix, row, column));
      const key = JSON.stringify(values).toLowerCase();
      if (!places.get(key)?.push(row)) places.set(key, [row]);
    }
    const kept = [...places.values()].flatMap((rows) => (isOnceOnly && rows[1] ? [] : rows[0]));
    return turnedIf(isByColumn, withRows(matrix, kept));
  }),
  SORT: defineMany('m|aab', ([source, number = 1, direction = 1, isByColumn]) => {
    if (typeof number !== 'number' || typeof direction !== 'number') return giveUp();
    const matrix = turnedIf(isByColumn, source);
    if (number < 1 || number >= matrix.width + 1) return VALUE;
    const valueAt = (row: number) => valueIn(matrix, row, Math.floor(number) - 1);
    return turnedIf(isByColumn, sorted(matrix, [{ valueAt, direction }]));
  }),
  SORTBY: defineMany('mm(m)', ([source, ...rest], scope) => {
    const isByColumn = rest[0].width > 1;
    const matrix = turnedIf(isByColumn, source);
    const keys = upTo(Math.ceil(rest.length / 2)).map((at): SortKey => {
      const [line, direction] = [turnedIf(isByColumn, rest[at * 2]), rest[at * 2 + 1]?.values];
      if (line.width > 1 || line.height !== matrix.height) fail(VALUE);
      if (direction?.length > 1) giveUp();
      return {
        valueAt: (row) => valueIn(line, row, 0),
        direction: toNumber(direction?.[0] ?? 1, scope),
      };
    });
    return turnedIf(isByColumn, sorted(matrix, keys));
  }),
};
