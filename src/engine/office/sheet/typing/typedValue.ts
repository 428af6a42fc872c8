import { storedError } from '../book/errors';
import type { Content } from '../edit/contentAt';
import { booleanInText } from '../formula/coercions';
import type { FormatFacts } from './formatFacts';
import { type Calendar, readDate } from './typedDate';
import { readNumber } from './typedNumber';

// No number or date is written longer.
const LONGEST_FIGURE = 60;
// Arabic, Persian, Devanagari and Bengali.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

const MARKS_TEXT = /^['‘’]/;
export const IS_FORMULA = /^\s*(?:[=＝]\s*\S|\{=[^]*\}\s*$)/;

/** The plain signs for those that phone keyboards and pasted text bring. */
export const plainSigns = (text: string) =>
  text
    .replace(/[\uff01-\uff5e]/g, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String((code & 15) - (code > 0x900 ? 6 : 0));
    })
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[‘’\u066c]/g, "'");

/** What text that is no formula stands for. Whatever is not plainly something else stays as typed. */
export function readValue(text: string, cell: FormatFacts, calendar: Calendar): Content {
  if (text === '') return {};
  if (cell.kind === 'text' && !text.startsWith("'=")) return { value: text };
  // A quotation keeps both of its marks.
  if (MARKS_TEXT.test(text) && !/^‘[^]*’/.test(text))
    return text[1] ? { value: text.slice(1) } : {};
  if (text.length > LONGEST_FIGURE) return { value: text };
  const plain = plainSigns(text).trim().replace(/ +/g, ' ');
  const constant = booleanInText(plain) ?? storedError(plain.toUpperCase());
  if (constant !== undefined) return { value: constant };
  return readNumber(plain, cell) ?? readDate(plain, cell, calendar) ?? { value: text };
}
