import { format, parseDate, parseTime } from 'numfmt';

import { dayOf, daysInMonth, epochOf, LAST_DAY } from '../book/dates';
import { ambiguous, type Figure, type FormatFacts } from './formatFacts';

export interface Calendar {
  thisYear: number;
  is1904: boolean;
}

const TIME = /(?:^|,? |T)(\d{1,4}:[0-5]?\d(?::[0-5]?\d(?:\.\d+)?)?(?: ?[ap]m)?|\d{1,2} ?[ap]m)$/i;
const YEAR_FIRST = /^(\d{4})([/.-])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([/-]|\. ?)(\d\d?)(?:\2(\d{4}|\d\d))?$/;
const WITH_MONTH_NAME =
  /^(?:[a-z]+,? )?(?:\d\d?[ /-][a-z]{3,9}|[a-z]{3,9} \d\d?)(,? \d{4}|[ /-]\d\d|[/-]\d{4})?$/i;
const MONTH_AND_YEAR = /^[a-z]{3,9}[ -]\d{4}$/i;
// As in Excel, 29 is 2029 and 30 is 1930.
const FIRST_SHORT_YEAR = 1930;

const realDay = (year: number, month: number, day: number) =>
  year >= 1900 && month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month)
    ? dayOf(year, month, day)
    : undefined;

const fullYear = (year: string) =>
  year.length > 2 ? +year : FIRST_SHORT_YEAR + ((+year + 100 - (FIRST_SHORT_YEAR % 100)) % 100);

function readYearLast(text: string, cell: FormatFacts, thisYear: number): Figure | undefined {
  const found = YEAR_LAST.exec(text);
  if (!found) return undefined;
  const [, first, mark, second, year = ''] = found;
  // 1-2 is a score, 1.2.30 a version and 10-20-30 a bank's code, unless the cell is for dates.
  const isPlainlyADate = mark === '/' || year.length === 4;
  if (!isPlainlyADate && (cell.kind !== 'date' || (!year && mark !== '-'))) return undefined;

  const ownYear = year ? fullYear(year) : thisYear;
  const dayFirst = realDay(ownYear, +second, +first);
  const monthFirst = mark[0] === '.' ? undefined : realDay(ownYear, +first, +second);
  const spelled = (day: number) => format('d mmm yyyy', day);
  if (dayFirst && monthFirst) {
    if (!year && cell.kind !== 'date') {
      ambiguous(
        `${text} can be a date or a fraction. Type ${spelled(dayFirst)}, or =${text}, or '${text} for text.`,
      );
    }
    if (dayFirst !== monthFirst && cell.isDayFirst === undefined) {
      ambiguous(
        `${text} can mean ${spelled(dayFirst)} or ${spelled(monthFirst)}. Type it in one of those ways.`,
      );
    }
  }
  const isDayFirst = dayFirst !== undefined && (!monthFirst || cell.isDayFirst !== false);
  const value = isDayFirst ? dayFirst : monthFirst;
  if (value === undefined) return undefined;
  // 4/4/2027 does not tell which comes first, so its format must not either.
  if (dayFirst === monthFirst) return { value, format: 'd mmm yyyy' };
  const width = first[0] === '0' || second[0] === '0' ? 2 : 1;
  const letters = (isDayFirst ? ['d', 'm'] : ['m', 'd']).map((letter) => letter.repeat(width));
  return { value, format: [...letters, 'yyyy'].join(mark[0] === '.' ? '\\.' : mark) };
}

function readDay(text: string, cell: FormatFacts, thisYear: number): Figure | undefined {
  const found = YEAR_FIRST.exec(text);
  if (found) {
    const value = realDay(+found[1], +found[3], +found[4]);
    return value ? { value, format: 'yyyy-mm-dd' } : undefined;
  }
  const spelled = text.replace(/(\d)(st|nd|rd|th)\b( of)?/i, '$1').replace(/\bsept\b/i, 'Sep');
  const named = WITH_MONTH_NAME.exec(spelled);
  if (!named && !MONTH_AND_YEAR.test(spelled)) return readYearLast(text, cell, thisYear);
  const whole = named && !named[1] ? `${spelled} ${thisYear}` : spelled;
  const value = parseDate(whole.replace(/[/-]/g, ' '), { mode: 1 })?.value;
  return value ? { value, format: named ? 'd mmm yyyy' : 'mmm yyyy' } : undefined;
}

function readTime(text: string): Figure | undefined {
  const value = parseTime(text.replace(/ ?([ap]m)$/i, ' $1'))?.value;
  if (value === undefined) return undefined;
  const seconds = text.split(':').length > 2 ? ':ss' : '';
  const clock = /m$/i.test(text) ? ' AM/PM' : '';
  return { value, format: `${value >= 1 ? '[h]' : 'h'}:mm${seconds}${clock}` };
}

/** A date, a time or both, as the workbook's serial number. */
export function readDate(text: string, cell: FormatFacts, calendar: Calendar): Figure | undefined {
  const found = TIME.exec(text);
  const time = found ? readTime(found[1]) : undefined;
  if (found?.index === 0) return time && (cell.kind === 'time' ? { value: time.value } : time);
  const day = readDay(time ? text.slice(0, found!.index) : text, cell, calendar.thisYear);
  const epoch = epochOf(calendar.is1904);
  if (!day || day.value < epoch || day.value > LAST_DAY || (time && time.value >= 1))
    return undefined;
  const value = day.value - epoch + (time?.value ?? 0);
  if (cell.kind === 'date') return { value };
  return { value, format: time ? `${day.format} ${time.format}` : day.format };
}
