import { DIV0, NUM } from '../../book/errors';
import { giveUp, type Scalar } from '../values';
import type { Definitions } from './define';
import { type Check, take } from './library';

// Each is taken only for the arguments for which it gives the results that Excel stores.

const only = (isSure: boolean) => (isSure ? undefined : giveUp());
const areWhole = (numbers: number[], most: number) =>
  numbers.every((number) => Number.isInteger(number) && number >= 0 && number <= most);
const isFlag = (type = 0) => type === 0 || type === 1;
const isUsualRate = (rate: number) => rate === 0 || (rate > -1 && Math.abs(rate) > 1e-6);
const varies = (list: number[]) => list.some((number) => number !== list[0]);

const ofList = (names: string, least: number, otherwise: Scalar, check?: Check<number[]>) =>
  take<[number[]]>('r(r)', names, ([list]) => (list.length < least ? otherwise : check?.(list)));

/** `whole` is 1 for a percentile and 4 for a quartile. */
const ofShare = (names: string, whole: number, isInclusive: boolean) =>
  take<[number[], number]>('an', names, ([list, share]) => {
    const rank = (share / whole) * (list.length + 1);
    if (list.length === 0 || share < 0 || (whole === 1 && share > 1)) return NUM;
    only(whole === 1 || areWhole([share], whole));
    if (!isInclusive)
      return rank < 1 || rank > list.length ? NUM : only(rank > 1 && rank < list.length);
    if (share > 0 && share < whole) return undefined;
    return list.reduce((one, other) => (share === 0 ? Math.min(one, other) : Math.max(one, other)));
  });

const spreadOfBoth: Check<number[][]> = (args) => {
  const [one, other] = args.slice(-2);
  return varies(other) ? only(varies(one) && one.length > 2) : one.length > 1 ? DIV0 : giveUp();
};

export const FROM_LIBRARY: Definitions = {
  ...take('', 'PI RAND'),
  ...take(
    'n',
    'ABS SIGN SQRT EXP LN LOG10 ASIN ACOS ATAN SINH COSH RADIANS DEGREES EVEN ODD FISHER',
  ),
  ...take('n', 'SIN COS TAN COT SEC CSC', ([angle]) =>
    Math.abs(angle) < 2 ** 27 ? undefined : NUM,
  ),
  ...take('n', 'TANH ASINH ACOSH ATANH', ([number]) => only(Math.abs(number) < 100)),
  ...take('n', 'FACT GAMMALN', ([number]) => (number < 0 ? NUM : only(number <= 170))),
  ...take('N', 'ISEVEN ISODD SQRTPI', ([number]) => only(Math.abs(number) < 2 ** 31)),
  ...take('n|n', 'LOG', ([number, base = 10]) =>
    number <= 0 || base <= 0 ? NUM : base === 1 ? DIV0 : undefined,
  ),
  ...take('nn', 'COMBIN PERMUT', (numbers) =>
    only(areWhole(numbers, 170) && numbers[1] <= numbers[0]),
  ),
  ...take('NN', 'QUOTIENT', ([number, divisor]) =>
    divisor === 0
      ? DIV0
      : Math.abs(number / divisor) < 1
        ? 0
        : only(Math.abs(number / divisor) < 1e15),
  ),
  ...take('NN', 'RANDBETWEEN', (ends) => only(ends.every(Number.isInteger) && ends[0] <= ends[1])),
  ...take('NN', 'EFFECT NOMINAL'),
  ...take('s', 'LEN CLEAN'),
  // JavaScript changes the length or the form of a few letters, such as ß and the last sigma.
  ...take<[string]>('s', 'UPPER LOWER', ([text]) =>
    only(!/[ßµıİſŉΣς\u01c4-\u01f3\u1e96-\u1e9e\u1f00-\u1fff\ufb00-\ufb17]/.test(text)),
  ),
  ...take<[string]>('s', 'PROPER', ([text]) => only(/^[a-z ]*$/i.test(text))),
  ...take('ss', 'EXACT'),

  ...ofList('SUMSQ', 1, 0),
  ...ofList('MEDIAN AVEDEV DEVSQ', 1, NUM),
  ...ofList('STDEVP STDEV.P VARP VAR.P', 1, DIV0),
  ...ofList('STDEV STDEV.S VAR VAR.S', 2, DIV0),
  ...ofList('SKEW', 3, DIV0, (list) => (varies(list) ? undefined : DIV0)),
  ...ofList('KURT', 4, DIV0, (list) => (varies(list) ? undefined : DIV0)),
  ...ofList('GEOMEAN HARMEAN', 1, NUM, (list) =>
    list.some((number) => number <= 0)
      ? NUM
      : only(Math.abs(Math.log10(list.reduce((one, other) => one * other))) < 300),
  ),
  ...ofShare('PERCENTILE PERCENTILE.INC', 1, true),
  ...ofShare('PERCENTILE.EXC', 1, false),
  ...ofShare('QUARTILE QUARTILE.INC', 4, true),
  ...ofShare('QUARTILE.EXC', 4, false),
  ...take('mm', 'CORREL PEARSON RSQ SLOPE INTERCEPT', spreadOfBoth),
  ...take('nmm', 'FORECAST FORECAST.LINEAR', spreadOfBoth),
  ...take<number[][]>('mm', 'COVAR COVARIANCE.P COVARIANCE.S', ([list]) => only(list.length > 1)),

  ...take('nnn|nn', 'PMT PV FV', ([rate, , , , type]) => only(isUsualRate(rate) && isFlag(type))),
  ...take('nnn|nn', 'NPER', ([rate, , , , type]) => only(rate > 0 && isFlag(type))),
  ...take('nnnn|nn', 'IPMT PPMT', ([rate, period, periods, , , type]) =>
    period < 1 || period >= periods + 1
      ? NUM
      : only(isUsualRate(rate) && rate < 0.5 && isFlag(type)),
  ),
  ...take('NNNNNN', 'CUMIPMT CUMPRINC', ([rate, periods, , first, last]) =>
    only(rate < 0.5 && areWhole([periods, first, last], Math.min(periods, 2400))),
  ),
  ...take<[number, number[]]>(
    'nr(r)',
    'NPV',
    ([rate, list]) => only(rate > -1) ?? (list.length === 0 ? 0 : undefined),
  ),
  ...take('nnn', 'SLN', ([, , life]) => (life === 0 ? DIV0 : undefined)),
  ...take('nnnn', 'SYD', (numbers) =>
    only(areWhole(numbers.slice(2), numbers[2]) && numbers[1] >= 0),
  ),
  ...take('nnnn|n', 'DDB', ([cost, salvage, life, period]) =>
    only(areWhole([period], 2400) && period >= 1 && period <= life && salvage < cost),
  ),
  ...take('nnn', 'STANDARDIZE', ([, , deviation]) => (deviation > 0 ? undefined : NUM)),
  ...take('nnnb', 'NORM.DIST NORMDIST', ([, , deviation]) => (deviation > 0 ? undefined : NUM)),
  ...take('nb', 'NORM.S.DIST'),
  ...take('n', 'NORM.S.INV NORMSINV', ([share]) => only(share > 1e-6 && share < 1 - 1e-6)),
  ...take('nnn', 'NORM.INV NORMINV', ([share, , deviation]) =>
    only(share > 1e-6 && share < 1 - 1e-6 && deviation > 0),
  ),
};
