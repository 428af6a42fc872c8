import { dateFromSerial, dateToSerial } from 'numfmt';

// No local `Date` is made here, so a serial number is the same in every time zone.

export const SECONDS_PER_DAY = 86_400;
/** 31 December 9999, counted from 1900. */
export const LAST_DAY = 2_958_465;
const DAYS_FROM_1900_TO_1904 = 1462;
const ISO_DATE = /^(?:(\d{4})-(\d\d)-(\d\d))?T?(?:(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?)?/;

/** What to add to a workbook's serial number to count it from 1900. */
export const epochOf = (is1904: boolean) => (is1904 ? DAYS_FROM_1900_TO_1904 : 0);

/** Counted from 1900, with the 29 February that Excel gives that year. Months and days run over. */
export const dayOf = (year: number, month: number, day: number) =>
  (dateToSerial([year, month, 1]) ?? NaN) + day - 1;

export const daysInMonth = (year: number, month: number) =>
  dayOf(year, month + 1, 1) - dayOf(year, month, 1);

export function calendarOf(dayFrom1900: number) {
  const [year, month, day] = dateFromSerial(Math.floor(dayFrom1900));
  return { year, month, day };
}

export function serialOfIsoDate(text: string, is1904: boolean): number | undefined {
  const [whole, year, month, day, hours = 0, minutes = 0, seconds = 0] = ISO_DATE.exec(text)!;
  if (whole.length < 2) return undefined;
  const time = (+hours * 3600 + +minutes * 60 + +seconds) / SECONDS_PER_DAY;
  return Math.max(year ? dayOf(+year, +month, +day) - epochOf(is1904) : 0, 0) + time;
}
