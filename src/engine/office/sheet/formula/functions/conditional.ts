import { isError, storedError, VALUE } from '../../book/errors';
import { booleanInText, numberInText, onlyArea } from '../coercions';
import { compare, compareNumbers, hasWildcards, wildcardSearch } from '../compare';
import {
  across,
  type Area,
  type Areas,
  fail,
  heightOf,
  type Scalar,
  type Scope,
  valueIn,
  widthOf,
} from '../values';
import { define, type Definitions } from './define';
import { tally } from './totals';

type Test = (value: Scalar) => boolean;

function equalTo(wanted: NonNullable<Scalar>, is1904: boolean): Test {
  if (isError(wanted)) return (value) => isError(value) && value.error === wanted.error;
  if (typeof wanted === 'boolean') return (value) => value === wanted;
  if (typeof wanted === 'number') {
    return (value) => {
      const number = typeof value === 'string' ? numberInText(value, is1904) : value;
      return typeof number === 'number' && compareNumbers(number, wanted) === 0;
    };
  }
  if (hasWildcards(wanted)) {
    const search = wildcardSearch(wanted, true);
    return (value) => typeof value === 'string' && search(value) === 0;
  }
  const lowerCase = wanted.toLowerCase();
  return (value) =>
    value === wanted ||
    (typeof value === 'string' &&
      value.length === wanted.length &&
      value.toLowerCase() === lowerCase);
}

/** Reads a criterion such as 5, "app*" or ">=10". */
function testOf(criterion: Scalar, is1904: boolean): Test {
  if (typeof criterion !== 'string') return equalTo(criterion ?? 0, is1904);
  if (criterion === '') return (value) => value === null || value === '';
  if (criterion === '=') return (value) => value === null;
  if (criterion === '<>') return (value) => value !== null;

  const operator = /^(<>|[<>]=?|=)?/.exec(criterion)![0];
  const text = criterion.slice(operator.length);
  const wanted =
    numberInText(text, is1904) ?? booleanInText(text) ?? storedError(text.toUpperCase()) ?? text;
  const isWanted = equalTo(wanted, is1904);
  if (operator === '' || operator === '=') return isWanted;
  if (operator === '<>') return (value) => typeof value !== typeof wanted || !isWanted(value);
  return (value) => {
    if (isError(value) || isError(wanted) || typeof value !== typeof wanted || !text) return false;
    const order = compare(value, wanted);
    return order === 0 ? operator.length === 2 : order < 0 === (operator[0] === '<');
  };
}

/** Tallies the values that meet each pair of a range and a criterion, or a 1 for each such place. */
function tallyWhere(pairs: (Areas | Scalar)[], scope: Scope, summed?: Area) {
  const { cells, book } = scope;
  const areas = pairs.filter((_, at) => at % 2 === 0).map((one) => onlyArea(one as Areas));
  const tests = areas.map((_, at) => testOf(pairs[at * 2 + 1] as Scalar, book.source.is1904));
  const all = (summed ? [...areas, summed] : areas).map((area) => cells.matrixOf(area));
  const [{ height, width }] = all;
  if (all.some((one) => one.height !== height || one.width !== width)) fail(VALUE);
  const chosen = across(all, (row, column) => {
    for (let at = 0; at < tests.length; at++) {
      if (!tests[at](valueIn(all[at], row, column))) return null;
    }
    return summed ? valueIn(all[tests.length], row, column) : 1;
  });
  return tally([chosen], scope);
}

/** SUMIF takes only the first cell of the range to add, and gives it the size of the one tested. */
export const sizedLike = (tested: Area, summed: Area): Area => ({
  ...summed,
  bottom: summed.top + heightOf(tested) - 1,
  right: summed.left + widthOf(tested) - 1,
});

type Figure = keyof ReturnType<typeof tally>;

const withOneTest = (figure: Figure) =>
  define('Re|R', ([tested, criterion, summed = tested], scope) => {
    const area = sizedLike(onlyArea(tested), onlyArea(summed));
    return tallyWhere([tested, criterion], scope, area)[figure];
  });

const withTests = (figure: Figure) =>
  define(
    'RRe(Re)',
    ([summed, ...pairs], scope) => tallyWhere(pairs, scope, onlyArea(summed))[figure],
  );

export const CONDITIONAL: Definitions = {
  COUNTIF: define('Re', (pair, scope) => tallyWhere(pair, scope).sum),
  COUNTIFS: define('Re(Re)', (pairs, scope) => tallyWhere(pairs, scope).sum),
  SUMIF: withOneTest('sum'),
  AVERAGEIF: withOneTest('average'),
  SUMIFS: withTests('sum'),
  AVERAGEIFS: withTests('average'),
  MINIFS: withTests('least'),
  MAXIFS: withTests('most'),
};
