import { getFormatDateInfo, getFormatInfo } from 'numfmt';

import { AppError } from '@/domain/errors';

import { show } from '../book/show';

export const CURRENCY_SIGNS = '$€£¥₹₩₽₺₪₫฿₴₦₱';

export type FormatKind = 'general' | 'text' | 'date' | 'time' | 'percent' | 'number';

/** What a cell's number format says about the things typed into it. */
export interface FormatFacts {
  kind: FormatKind;
  /** The marks that it shows between thousands and before decimals. */
  groupMark: string | undefined;
  decimalMark: string | undefined;
  decimals: number;
  currency: string | undefined;
  showsLeadingZeros: boolean;
  /** Only where it shows both as figures, and before the year. */
  isDayFirst: boolean | undefined;
}

/** A typed number or date, and the format for it where the cell's does not fit. */
export interface Figure {
  value: number;
  format?: string;
}

// Each part of these two can be told from the others, however it is shown.
const TELLING_NUMBER = 1234567.1;
const TELLING_DATE = { serial: 36_487, day: '23', month: '11' };
const MOST_KEPT = 200;
const known = new Map<string, FormatFacts>();

export function ambiguous(reason: string): never {
  throw new AppError('cannotEdit', reason);
}

function kindOf(code: string): FormatKind {
  const { type, isDate, isText, isPercent } = getFormatInfo(code);
  if (isText) return 'text';
  if (isDate) return getFormatDateInfo(code).type === 'time' ? 'time' : 'date';
  if (isPercent) return 'percent';
  return type === 'error' || /^general$/i.test(code) ? 'general' : 'number';
}

function readFacts(code: string): FormatFacts {
  const kind = kindOf(code);
  const shown = (value: number) => show(value, code, false).text;
  const number = kind === 'number' ? shown(TELLING_NUMBER) : '';
  const order = kind === 'date' && /^\D*(\d+)\D{1,3}(\d+)/.exec(shown(TELLING_DATE.serial));
  const { day, month } = TELLING_DATE;
  const isOrdered = order && [order[1], order[2]].sort().join() === `${month},${day}`;
  return {
    kind,
    groupMark: /4([^\d-])567/.exec(number)?.[1],
    decimalMark: /567(\D)1/.exec(number)?.[1],
    decimals: getFormatInfo(code).maxDecimals,
    currency: [...CURRENCY_SIGNS].find((sign) => number.includes(sign)),
    showsLeadingZeros: kind === 'number' && /^\D*0\D*\d*\D*\d*7/.test(shown(7)),
    isDayFirst: isOrdered ? order[1] === day : undefined,
  };
}

export function factsOf(code: string): FormatFacts {
  if (known.size > MOST_KEPT) known.clear();
  if (!known.has(code)) known.set(code, readFacts(code));
  return known.get(code)!;
}
