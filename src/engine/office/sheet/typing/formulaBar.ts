import { format } from 'numfmt';

import { rangeOfCell } from '@/domain/cellNames';
import type { CellFacts, CellPlace, CellValue } from '@/domain/sheet';

import type { Book } from '../book/book';
import { epochOf, LAST_DAY, SECONDS_PER_DAY } from '../book/dates';
import { styleAt } from '../book/layout';
import { cellAt } from '../book/rows';
import { show } from '../book/show';
import { formatOf, GENERAL } from '../book/styles';
import { type Content, contentAt } from '../edit/contentAt';
import { refusalOfCells } from '../edit/refusals';
import { tableHeadedBy } from '../edit/tableCells';
import { numberToText } from '../formula/coercions';
import { splitFormula } from '../formula/pieces';
import { barSpelling } from './fileSpelling';
import { factsOf, type FormatFacts } from './formatFacts';
import { IS_FORMULA, readValue } from './typedValue';

// Excel takes no longer span of time as it is typed.
const MOST_HOURS = 10_000;
// Whether text can pass for a date does not depend on the year, so long as it has a 29 February.
const A_LEAP_YEAR = 2000;

export const formatAt = (book: Book, { sheet, row, column }: CellPlace) =>
  formatOf(book, styleAt(book.sheets[sheet], row, column));

/** A table's headings are always text. */
export const factsAt = (book: Book, place: CellPlace) =>
  factsOf(tableHeadedBy(book, place) ? '@' : formatAt(book, place));

function numberInBar(value: number, { kind }: FormatFacts, is1904: boolean): string {
  if (kind === 'percent') return `${numberToText(value * 100)}%`;
  if ((kind !== 'date' && kind !== 'time') || value < 0) return numberToText(value);
  const seconds = Math.round(value * SECONDS_PER_DAY) % SECONDS_PER_DAY;
  const time = `:mm${seconds % 60 ? ':ss' : ''}`;
  const isSpan = kind === 'time' ? value * 24 < MOST_HOURS : value < 1 && !is1904;
  if (isSpan) return format(`[h]${time}`, value);
  if (value + epochOf(is1904) > LAST_DAY) return numberToText(value);
  return format(seconds ? `yyyy-mm-dd h${time}` : 'yyyy-mm-dd', value, { epoch1904: is1904 });
}

function plainValueOf(text: string, cell: FormatFacts, is1904: boolean) {
  try {
    return readValue(text, cell, { thisYear: A_LEAP_YEAR, is1904 }).value;
  } catch {
    return undefined;
  }
}

const staysText = (text: string, cell: FormatFacts, is1904: boolean) =>
  (cell.kind === 'text' || !IS_FORMULA.test(text)) && plainValueOf(text, cell, is1904) === text;

export function textInBar(
  { value, formula, array }: Content,
  cell: FormatFacts,
  is1904: boolean,
): string {
  if (formula) {
    const text = `=${barSpelling(splitFormula(formula))}`;
    return array === 'fixed' ? `{${text}}` : text;
  }
  if (typeof value === 'number') return numberInBar(value, cell, is1904);
  if (typeof value !== 'string') return show(value ?? null, GENERAL, is1904).text;
  return value === '' || staysText(value, cell, is1904) ? value : `'${value}`;
}

export function describeCell(book: Book, place: CellPlace): CellFacts {
  const { is1904 } = book.source;
  const sheet = book.sheets[place.sheet];
  const cell = cellAt(sheet, place.row, place.column);
  return {
    typed: textInBar(contentAt(book, place), factsAt(book, place), is1904),
    shown: show(cell?.value ?? null, formatAt(book, place), is1904).text,
    isStale: cell?.isStale ?? false,
    staleReason: cell?.staleReason ?? null,
    refusal: refusalOfCells(book, sheet, rangeOfCell(place), true) ?? null,
  };
}

/** The text that puts a value in a cell. */
export const textFor = (book: Book, place: CellPlace, value: CellValue) =>
  textInBar({ value: value ?? undefined }, factsAt(book, place), book.source.is1904);

/** What a text would be in a cell. One that can be read in two ways stays text. */
export function valueOfText(book: Book, place: CellPlace, text: string): CellValue {
  return plainValueOf(text, factsAt(book, place), book.source.is1904) ?? text;
}
