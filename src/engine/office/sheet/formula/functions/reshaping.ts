import { CALC, isError, NA, NUM, VALUE } from '../../book/errors';
import { fail, giveUp, makeMatrix, type Matrix, valueIn } from '../values';
import { turnedIf, upTo, withRows } from './arrays';
import { defineMany, type Definitions } from './define';

// About a second on the phone.
const MOST_PRODUCTS = 5_000_000;

const stacking = (isSideBySide: boolean) =>
  defineMany('m(m)', (list) => {
    const all = list.map((one) => turnedIf(isSideBySide, one));
    const height = all.reduce((sum, one) => sum + one.height, 0);
    const stacked = makeMatrix(height, Math.max(...all.map((one) => one.width)), (row, column) => {
      let [at, down] = [0, row];
      while (down >= all[at].height) down -= all[at++].height;
      return column < all[at].width ? valueIn(all[at], down, column) : NA;
    });
    return turnedIf(isSideBySide, stacked);
  });

/** A count below 0 goes from the end. */
const cutting = (isKept: boolean) =>
  defineMany('mo|o', ([source, ...counts]) => {
    const [[top, height], [left, width]] = [source.height, source.width].map((size, side) => {
      const count = counts[side];
      if (count === undefined) return [0, size];
      if (!Number.isInteger(count)) giveUp();
      const cut = Math.min(Math.abs(count), size);
      return isKept ? [count < 0 ? size - cut : 0, cut] : [count < 0 ? 0 : cut, size - cut];
    });
    if (height === 0 || width === 0) return CALC;
    return makeMatrix(height, width, (row, column) => valueIn(source, top + row, left + column));
  });

const choosing = (isColumns: boolean) =>
  defineMany('mm(m)', ([source, ...lists]) => {
    const matrix = turnedIf(isColumns, source);
    const rows = lists.flatMap(({ values, height, width }) =>
      values.map((number) => {
        if (!Number.isInteger(number) || (height > 1 && width > 1)) giveUp();
        const at = Number(number) + (Number(number) < 0 ? matrix.height : -1);
        return at >= 0 && at < matrix.height ? at : fail(VALUE);
      }),
    );
    return turnedIf(isColumns, withRows(matrix, rows));
  });

function numberIn(matrix: Matrix, row: number, column: number): number {
  const value = valueIn(matrix, row, column);
  return typeof value === 'number' ? value : isError(value) ? giveUp() : fail(VALUE);
}

export const RESHAPING: Definitions = {
  VSTACK: stacking(false),
  HSTACK: stacking(true),
  TAKE: cutting(true),
  DROP: cutting(false),
  CHOOSEROWS: choosing(false),
  CHOOSECOLS: choosing(true),
  MMULT: defineMany('mm', ([one, other]) => {
    if (one.width !== other.height) return VALUE;
    if (one.height * one.width * other.width > MOST_PRODUCTS) giveUp();
    const terms = upTo(one.width);
    return makeMatrix(one.height, other.width, (row, column) => {
      const total = terms.reduce(
        (sum, at) => sum + numberIn(one, row, at) * numberIn(other, at, column),
        0,
      );
      return Number.isFinite(total) ? total : NUM;
    });
  }),
};
