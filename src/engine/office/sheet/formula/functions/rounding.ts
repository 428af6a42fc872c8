import { round } from 'numfmt';

import { DIV0, NUM } from '../../book/errors';
import { toExcelDigits } from '../coercions';
import { power } from '../operators';
import { define, type Definitions } from './define';

// Excel rounds the 15 digits that it shows, so that 2.675 goes up. The library rounds the binary number.

type Way = (number: number) => number;

const awayFromZero: Way = (number) => Math.sign(number) * Math.ceil(Math.abs(number));

const toMultiple = (number: number, step: number, way: Way) =>
  step === 0 ? 0 : toExcelDigits(way(toExcelDigits(number / step)) * step);

const toPlaces = (way: Way) =>
  define('nn', ([number, places]) => {
    const result = toMultiple(number, Number(`1e${Math.min(-Math.trunc(places), 308)}`), way);
    return places > 0 && (places > 300 || !Number.isFinite(result)) ? number : result;
  });

const toStep = (way: Way) =>
  define('nn', ([number, step]) => {
    if (number > 0 && step < 0) return NUM;
    return step === 0 && number !== 0 && way === Math.floor ? DIV0 : toMultiple(number, step, way);
  });

const toStepOfAnySign = (way: Way, otherWay: Way) =>
  define('n|on', ([number, step = 1, mode]) =>
    toMultiple(number, Math.abs(step), mode && number < 0 ? otherWay : way),
  );

export const ROUNDING: Definitions = {
  ROUND: define('nn', ([number, places]) => round(number, Math.trunc(places))),
  ROUNDUP: toPlaces(awayFromZero),
  ROUNDDOWN: toPlaces(Math.trunc),
  TRUNC: define('n|n', ([number, places = 0], scope) =>
    ROUNDING.ROUNDDOWN.run!([number, places] as never, scope),
  ),
  INT: define('n', ([number]) =>
    Number.isInteger(number) ? number : Math.floor(toExcelDigits(number)),
  ),
  MROUND: define('NN', ([number, step]) =>
    number * step < 0 ? NUM : toMultiple(number, step, Math.round),
  ),
  FLOOR: toStep(Math.floor),
  CEILING: toStep(Math.ceil),
  'FLOOR.MATH': toStepOfAnySign(Math.floor, Math.ceil),
  'CEILING.MATH': toStepOfAnySign(Math.ceil, Math.floor),
  MOD: define('nn', ([number, divisor]) => {
    if (divisor === 0) return DIV0;
    const rest = number % divisor;
    return rest !== 0 && rest < 0 !== divisor < 0 ? rest + divisor : rest;
  }),
  ATAN2: define('nn', ([x, y]) => (x === 0 && y === 0 ? DIV0 : Math.atan2(y, x))),
  POWER: define('nn', ([base, exponent]) => power(base, exponent)),
};
