import { DIV0, isError, NA, NUM, VALUE } from '../../book/errors';
import { numberInText, toNumber } from '../coercions';
import { withoutDust } from '../operators';
import { across, fail, giveUp, type Matrix, type Scalar, type Scope, valueIn } from '../values';
import { define, type Definitions } from './define';
import { eachNumber, eachValue, type List, numbersIn } from './lists';

export function tally(list: List, scope: Scope) {
  let [sum, last, count, least, most] = [0, 0, 0, Infinity, -Infinity];
  eachNumber(list, scope, (number, times) => {
    sum += number * times;
    last = number || last;
    count += times;
    if (number < least) least = number;
    if (number > most) most = number;
  });
  return {
    sum: withoutDust(sum, last),
    average: count === 0 ? DIV0 : sum / count,
    least: count === 0 ? 0 : least,
    most: count === 0 ? 0 : most,
  };
}

type Test = (value: Scalar) => boolean;

function count(list: List, scope: Scope, countsHeld: Test, countsOwn = countsHeld): number {
  let found = 0;
  const counter = (counts: Test) => (value: Scalar, times: number) => {
    if (counts(value)) found += times;
  };
  eachValue(list, scope, counter(countsHeld), counter(countsOwn));
  return found;
}

/** For AVERAGEA and its like, text counts as 0 and TRUE as 1. */
function tallyAll(list: List, scope: Scope) {
  const values: number[] = [];
  const add = (value: Scalar) => values.push(toNumber(value, scope));
  eachValue(
    list,
    scope,
    (value) => value === null || add(typeof value === 'string' ? 0 : value),
    add,
  );
  return tally(values, scope);
}

const ranked = (direction: number) =>
  define('an', ([list, rank], scope) => {
    const numbers = numbersIn([list], scope).sort((one, other) => direction * (one - other));
    if (rank < 1 || rank > numbers.length) return NUM;
    return numbers[(direction < 0 ? Math.ceil(rank) : Math.floor(rank)) - 1];
  });

const rank = (shareOfTies: number) =>
  define('nR|b', ([number, list, isAscending], scope) => {
    let [before, ties] = [0, 0];
    eachValue([list], scope, (value) => {
      if (value === number) ties++;
      else if (typeof value === 'number' && value < number === Boolean(isAscending)) before++;
    });
    return ties === 0 ? NA : before + 1 + (ties - 1) * shareOfTies;
  });

const commonest = define('m(m)', (list, scope) => {
  const isLoneOther = ({ values }: Matrix) => values.length === 1 && typeof values[0] !== 'number';
  if (list.some(isLoneOther)) giveUp();
  const counts = new Map<number, number>();
  for (const number of numbersIn(list, scope)) counts.set(number, (counts.get(number) ?? 0) + 1);
  let [found, most]: [Scalar, number] = [NA, 1];
  for (const [number, times] of counts) if (times > most) [found, most] = [number, times];
  return found;
});

export const TOTALS: Definitions = {
  SUM: define('r(r)', (list, scope) => tally(list, scope).sum),
  AVERAGE: define('r(r)', (list, scope) => tally(list, scope).average),
  MIN: define('r(r)', (list, scope) => tally(list, scope).least),
  MAX: define('r(r)', (list, scope) => tally(list, scope).most),
  AVERAGEA: define('r(r)', (list, scope) => tallyAll(list, scope).average),
  MINA: define('r(r)', (list, scope) => tallyAll(list, scope).least),
  MAXA: define('r(r)', (list, scope) => tallyAll(list, scope).most),
  PRODUCT: define('r(r)', (list, scope) => {
    const numbers = numbersIn(
      list.filter((one) => one !== undefined),
      scope,
    );
    return numbers.length === 0 ? 0 : numbers.reduce((product, number) => product * number);
  }),
  COUNT: define('r(r)', (list, scope) =>
    count(
      list,
      scope,
      (value) => typeof value === 'number',
      (value) =>
        typeof value === 'string' ? numberInText(value, false) !== undefined : !isError(value),
    ),
  ),
  COUNTA: define('r(r)', (list, scope) =>
    count(
      list,
      scope,
      (value) => value !== null,
      () => true,
    ),
  ),
  COUNTBLANK: define('R', (list, scope) =>
    count(list, scope, (value) => value === null || value === ''),
  ),
  SUMPRODUCT: define('m(m)', (all, scope) => {
    const [{ height, width }] = all;
    if (all.some((one) => one.height !== height || one.width !== width)) return VALUE;
    if (height * width === 1 && all.some(({ values }) => typeof values[0] === 'string')) giveUp();
    const productAt = (row: number, column: number) => {
      let product = 1;
      for (let at = 0; at < all.length; at++) {
        const value = valueIn(all[at], row, column);
        product *= typeof value === 'number' ? value : isError(value) ? fail(value) : 0;
      }
      return product;
    };
    return tally([across(all, productAt)], scope).sum;
  }),
  MODE: commonest,
  'MODE.SNGL': commonest,
  LARGE: ranked(-1),
  SMALL: ranked(1),
  RANK: rank(0),
  'RANK.EQ': rank(0),
  'RANK.AVG': rank(0.5),
};
