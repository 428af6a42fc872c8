import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const UNITS = ['B', 'kB', 'MB', 'GB'];

/** In thousands, as Android counts. No line breaks before the unit. */
export function formatSize(bytes: number): string {
  let value = bytes;
  let unit = 0;
  for (; value >= 999.5 && unit < UNITS.length - 1; unit++) value /= 1000;
  return `${value.toFixed(unit >= 2 && value < 99.95 ? 1 : 0)}\u00a0${UNITS[unit]}`;
}

export function formatDay(time: number, now: number): string {
  if (isSameDay(time, now)) return `Today, ${format(time, 'HH:mm')}`;
  if (isSameDay(time, subDays(now, 1))) return `Yesterday, ${format(time, 'HH:mm')}`;
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Sorts by date, and has no colon, which a name may not hold. */
export const datedName = (stem: string, time: number) =>
  `${stem} ${format(time, 'yyyy-MM-dd HH.mm')}`;

export const joinFacts = (...facts: (string | false | null)[]) => facts.filter(Boolean).join(' · ');
