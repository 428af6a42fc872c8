import { dateFromSerial } from 'numfmt';

import {
  calendarOf,
  dayOf,
  daysInMonth,
  epochOf,
  LAST_DAY,
  SECONDS_PER_DAY,
} from '../../book/dates';
import { NUM, VALUE } from '../../book/errors';
import { toNumber } from '../coercions';
import { fail, giveUp, type Scope } from '../values';
import { define, type Definitions } from './define';

// The library's own go through local time, and lose a day in some zones.

const MOST_IN_A_TIME_PART = 32_767;
// Excel's calendar has a day too many up to here, and its functions disagree about it.
const FIRST_OF_MARCH_1900 = 61;

const epochIn = ({ book }: Scope) => epochOf(book.source.is1904);

/** A serial number's day, counted from 1900. */
export function dayIn(serial: number, scope: Scope): number {
  const day = Math.floor(serial) + epochIn(scope);
  return serial < 0 || day > LAST_DAY ? fail(NUM) : day;
}

export const serialOf = (day: number, scope: Scope) =>
  day >= epochIn(scope) && day <= LAST_DAY ? day - epochIn(scope) : fail(NUM);

/** From 0 for Monday. */
export const weekdayOf = (day: number) => (day + 5) % 7;

const trueDay = (day: number) => (day < FIRST_OF_MARCH_1900 ? giveUp() : day);

const realDay = (day: number) => (day === FIRST_OF_MARCH_1900 - 1 ? day - 1 : day);

const partOf = (at: number) =>
  define('n', ([serial], scope) => {
    const seconds = Math.round((serial % 1) * SECONDS_PER_DAY);
    return dateFromSerial(dayIn(serial, scope) + seconds / SECONDS_PER_DAY)[at];
  });

const monthsLater = (isAtEnd: boolean) =>
  define('NN', ([serial, months], scope) => {
    const { year, month, day } = calendarOf(dayIn(serial, scope));
    const later = month + Math.trunc(months);
    const last = daysInMonth(year, later);
    return serialOf(realDay(dayOf(year, later, isAtEnd ? last : Math.min(day, last))), scope);
  });

/** The day that a week starts on, for a type of WEEKDAY or WEEKNUM. */
function weekStartOf(type: number): number {
  if (type === 1 || type === 2) return type === 1 ? 6 : 0;
  return type >= 11 && type <= 17 ? type - 11 : fail(NUM);
}

function isoWeekOf(day: number): number {
  const thursday = trueDay(day) - weekdayOf(day) + 3;
  return Math.floor((thursday - dayOf(calendarOf(thursday).year, 1, 1)) / 7) + 1;
}

function now(scope: Scope): number {
  const clock = new Date();
  const seconds = clock.getHours() * 3600 + clock.getMinutes() * 60 + clock.getSeconds();
  const day = dayOf(clock.getFullYear(), clock.getMonth() + 1, clock.getDate());
  return serialOf(day, scope) + seconds / SECONDS_PER_DAY;
}

const fromText = (take: (serial: number) => number) =>
  define('v', ([text], scope) =>
    typeof text === 'string' && /\d ?[/:-] ?\d|\.\d+\.|[a-z]{2}/i.test(text)
      ? take(toNumber(text, scope))
      : VALUE,
  );

export const DATES: Definitions = {
  DATE: define('nnn', (parts, scope) => {
    const [year, month, day] = parts.map(Math.floor);
    if (year < 0 || year > 9999) return NUM;
    if (Math.abs(day) > MOST_IN_A_TIME_PART || Math.abs(month) >= MOST_IN_A_TIME_PART) giveUp();
    return serialOf(dayOf(year < 1900 ? year + 1900 : year, month, day), scope);
  }),
  TIME: define('nnn', (parts) => {
    const [hours, minutes, seconds] = parts.map(Math.trunc);
    const total = hours * 3600 + minutes * 60 + seconds;
    if (total < 0 || Math.max(hours, minutes, seconds) > MOST_IN_A_TIME_PART) return NUM;
    return (total % SECONDS_PER_DAY) / SECONDS_PER_DAY;
  }),
  YEAR: partOf(0),
  MONTH: partOf(1),
  DAY: partOf(2),
  HOUR: partOf(3),
  MINUTE: partOf(4),
  SECOND: partOf(5),
  EDATE: monthsLater(false),
  EOMONTH: monthsLater(true),
  DAYS: define('nn', ([end, start], scope) => dayIn(end, scope) - dayIn(start, scope)),
  WEEKDAY: define('n|n', ([serial, type = 1], scope) => {
    const weekday = weekdayOf(dayIn(serial, scope));
    if (Math.trunc(type) === 3) return weekday;
    return ((weekday - weekStartOf(Math.trunc(type)) + 7) % 7) + 1;
  }),
  WEEKNUM: define('N|N', ([serial, type = 1], scope) => {
    const day = dayIn(serial, scope);
    if (Math.trunc(type) === 21) return isoWeekOf(day);
    const newYear = dayOf(calendarOf(day).year, 1, 1);
    const daysBefore = (weekdayOf(newYear) - weekStartOf(Math.trunc(type)) + 7) % 7;
    return Math.floor((day - newYear + daysBefore) / 7) + 1;
  }),
  ISOWEEKNUM: define('n', ([serial], scope) => isoWeekOf(dayIn(serial, scope))),
  DATEDIF: define('nns', ([from, to, unit], scope) => {
    const [first, last] = [dayIn(from, scope), dayIn(to, scope)];
    if (first > last) return NUM;
    const [start, end] = [calendarOf(first), calendarOf(last)];
    const isShort = end.day < start.day;
    const months = (end.year - start.year) * 12 + end.month - start.month - Number(isShort);
    const byUnit = new Map([
      ['D', last - first],
      ['M', months],
      ['Y', Math.floor(months / 12)],
      ['YM', months % 12],
      ['MD', end.day - start.day + (isShort ? daysInMonth(end.year, end.month - 1) : 0)],
    ]);
    return byUnit.get(unit.toUpperCase()) ?? (/^yd$/i.test(unit) ? giveUp() : NUM);
  }),
  DATEVALUE: fromText(Math.floor),
  TIMEVALUE: fromText((serial) => serial % 1),
  TODAY: define('', (_, scope) => Math.floor(now(scope))),
  NOW: define('', (_, scope) => now(scope)),
};
