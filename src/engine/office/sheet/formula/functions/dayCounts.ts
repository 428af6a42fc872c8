import { calendarOf, dayOf, daysInMonth, SECONDS_PER_DAY } from '../../book/dates';
import { isError, NUM, VALUE } from '../../book/errors';
import { toNumber } from '../coercions';
import type { Plain } from '../compare';
import { fail, giveUp, type Scope, type Value } from '../values';
import { dayIn, serialOf, weekdayOf } from './dates';
import { define, type Definitions } from './define';
import { eachValue } from './lists';

const HALF_A_SECOND = 0.5 / SECONDS_PER_DAY;

/** Days of the week, from 0 for Monday. */
function weekendOf(code: Plain): number[] {
  if (typeof code === 'string') {
    if (!/^[01]{7}$/.test(code)) fail(VALUE);
    return [...code].flatMap((flag, weekday) => (flag === '1' ? weekday : []));
  }
  if (typeof code === 'boolean') return giveUp();
  const number = Math.trunc(code ?? 1);
  if (number >= 1 && number <= 7) return [(number + 4) % 7, (number + 5) % 7];
  return number >= 11 && number <= 17 ? [(number + 2) % 7] : fail(NUM);
}

function workdayTest(weekend: number[], holidays: Value | undefined, scope: Scope) {
  const daysOff = new Set<number>();
  eachValue([holidays], scope, (value) => {
    if (isError(value) || typeof value === 'boolean') fail(isError(value) ? value : VALUE);
    if (value !== null) daysOff.add(dayIn(toNumber(value, scope), scope));
  });
  return (day: number) => !weekend.includes(weekdayOf(day)) && !daysOff.has(day);
}

type WorkArgs = [from: number, other: number, weekend?: Plain, holidays?: Value];

function countWorkdays([from, to, weekend = 1, holidays]: WorkArgs, scope: Scope): number {
  const [first, last] = [dayIn(Math.min(from, to), scope), dayIn(Math.max(from, to), scope)];
  const isWorkday = workdayTest(weekendOf(weekend), holidays, scope);
  let count = 0;
  for (let day = first; day <= last; day++) if (isWorkday(day)) count++;
  return Math.floor(from) <= to ? count : -count;
}

function addWorkdays([from, days, code = 1, holidays]: WorkArgs, scope: Scope): number {
  let day = dayIn(from, scope);
  const weekend = weekendOf(code);
  if (weekend.length === 7) fail(VALUE);
  if (days < 0 && !Number.isInteger(days)) giveUp();
  const isWorkday = workdayTest(weekend, holidays, scope);
  for (let left = Math.abs(Math.trunc(days)); left > 0;) {
    day += Math.sign(days);
    serialOf(day + (left - 1) * Math.sign(days), scope);
    if (isWorkday(day)) left--;
  }
  return serialOf(day, scope);
}

type Calendar = ReturnType<typeof calendarOf>;

const endsFebruary = ({ year, month, day }: Calendar) =>
  month === 2 && day === daysInMonth(year, 2);

/** In a year of twelve months of 30 days. YEARFRAC has an American rule of its own. */
function days360(first: number, last: number, rule: 'europe' | 'america' | 'fraction'): number {
  const [start, end] = [calendarOf(first), calendarOf(last)];
  const startDay = rule !== 'europe' && endsFebruary(start) ? 30 : Math.min(start.day, 30);
  const isEndCut = rule === 'europe' || (rule === 'america' ? startDay : start.day) >= 30;
  const isEndRaised = rule === 'fraction' && endsFebruary(start) && endsFebruary(end);
  const endDay = isEndRaised ? 30 : Math.min(end.day, isEndCut ? 30 : 31);
  return (end.year - start.year) * 360 + (end.month - start.month) * 30 + endDay - startDay;
}

function actualYearLength(first: number, last: number): number {
  const [start, end] = [calendarOf(first), calendarOf(last)];
  const isWithinAYear = last <= dayOf(start.year + 1, start.month, start.day);
  if (start.year === end.year || !isWithinAYear) {
    return (dayOf(end.year + 1, 1, 1) - dayOf(start.year, 1, 1)) / (end.year - start.year + 1);
  }
  const hasLeapDay = [start.year, end.year].some(
    (year) =>
      daysInMonth(year, 2) === 29 && first <= dayOf(year, 2, 29) && last >= dayOf(year, 2, 29),
  );
  return hasLeapDay ? 366 : 365;
}

export const DAY_COUNTS: Definitions = {
  NETWORKDAYS: define('NN|a', ([from, to, off], scope) => countWorkdays([from, to, 1, off], scope)),
  'NETWORKDAYS.INTL': define('NN|va', countWorkdays),
  WORKDAY: define('NN|a', ([from, days, off], scope) => addWorkdays([from, days, 1, off], scope)),
  'WORKDAY.INTL': define('NN|va', addWorkdays),
  DAYS360: define('nn|b', ([from, to, isEuropean], scope) =>
    days360(
      dayIn(from + HALF_A_SECOND, scope),
      dayIn(to + HALF_A_SECOND, scope),
      isEuropean ? 'europe' : 'america',
    ),
  ),
  YEARFRAC: define('NN|N', ([from, to, code = 0], scope) => {
    const [first, last] = [dayIn(Math.min(from, to), scope), dayIn(Math.max(from, to), scope)];
    const basis = Math.floor(code);
    if (basis === 0 || basis === 4)
      return days360(first, last, basis ? 'europe' : 'fraction') / 360;
    if (basis === 1) return (last - first) / actualYearLength(first, last);
    return basis === 2 || basis === 3 ? (last - first) / (basis === 2 ? 360 : 365) : NUM;
  }),
};
