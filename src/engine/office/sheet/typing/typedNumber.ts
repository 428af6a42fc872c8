import { parseNumber } from 'numfmt';

import { EXCEL_DIGITS, numberToText } from '../formula/coercions';
import { ambiguous, CURRENCY_SIGNS, type Figure, type FormatFacts } from './formatFacts';

const SIGN = `[${CURRENCY_SIGNS}]`;
const NUMBER = new RegExp(
  `^(\\(?)([+-]?) ?(${SIGN}?) ?([+-]?)([.,]?\\d(?:[\\d.,' ]*\\d)?\\.?)(e[+-]?\\d{1,3})? ?(%|${SIGN}|)(\\)?)$`,
  'i',
);
const FRACTION = /^-?(\d+ )?\d+\/[1-9]\d*$/;
// In threes, or as in India: 12,34,567.
const GROUPED = /^[1-9]\d{0,2}(?:([,.' ])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const PHONE_NUMBER = /^\+\d[\d ]{7,}$|^\d{3}([ .])\d{3}(\1\d{3})+$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface Digits {
  whole: string;
  decimals: string;
  isGrouped: boolean;
}

/** For the one mark in a figure such as 1,234. */
function partsThousands(figure: string, unit: string, cell: FormatFacts): boolean {
  const mark = figure[figure.length - 4];
  if (mark === cell.groupMark) return true;
  if (mark === '.' || mark === cell.decimalMark) return false;
  if (unit === '$' || unit === '£' || (cell.kind === 'number' && cell.decimals < 3)) return true;
  return refuseComma(figure);
}

export function refuseComma(figure: string): never {
  const [thousands, decimals] = [figure.replace(',', ''), figure.replace(',', '.')];
  return ambiguous(`${figure} can mean ${thousands} or ${decimals}. Type it in one of those ways.`);
}

function readDigits(figure: string, unit: string, cell: FormatFacts): Digits | undefined {
  const isWhole = THOUSANDS_OR_DECIMALS.test(figure)
    ? partsThousands(figure, unit, cell)
    : GROUPED.test(figure);
  const markAt = isWhole ? -1 : Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const whole = markAt < 0 ? figure : figure.slice(0, markAt);
  const decimals = markAt < 0 ? '' : figure.slice(markAt + 1);
  const isGrouped = GROUPED.test(whole) && !whole.includes(figure[markAt]);
  if (/\D/.test(decimals) || (!isGrouped && /\D/.test(whole))) return undefined;
  return { whole: whole.replace(/\D/g, ''), decimals, isGrouped };
}

function formatFor(
  { decimals, isGrouped }: Digits,
  before: string,
  after: string,
  cell: FormatFacts,
) {
  const places = decimals && `.${'0'.repeat(decimals.length)}`;
  if (after === '%') return cell.kind === 'percent' ? undefined : `0${places}%`;
  if (!before && !after) return isGrouped && cell.kind === 'general' ? `#,##0${places}` : undefined;
  if (cell.kind === 'number' && (cell.currency ?? before + after) === before + after)
    return undefined;
  const amount = `#,##0${places && places.padEnd('.00'.length, '0')}`;
  return before ? `"${before}"${amount}` : `${amount}\\ "${after}"`;
}

function readFraction(text: string, cell: FormatFacts): Figure | undefined {
  if (cell.kind !== 'number' && !text.includes(' ')) return undefined;
  const value = parseNumber(text.includes(' ') ? text : text.replace(/\d/, '0 $&'))?.value;
  const places = '?'.repeat(text.length - text.indexOf('/') - 1);
  if (value === undefined) return undefined;
  return cell.kind === 'general' ? { value, format: `# ${places}/${places}` } : { value };
}

/** Undefined for what is no number, and for codes that only look like one. */
export function readNumber(text: string, cell: FormatFacts): Figure | undefined {
  if (FRACTION.test(text)) return readFraction(text, cell);
  const found = NUMBER.exec(text);
  if (!found || (cell.kind !== 'number' && PHONE_NUMBER.test(text))) return undefined;
  const [, open, sign, before, laterSign, figure, exponent = '', after, close] = found;
  const signs = open + sign + laterSign;
  if (signs.length > 1 || open.length !== close.length || (before && after)) return undefined;
  const digits = readDigits(figure, before + after, cell);
  if (!digits) return undefined;

  const { whole, decimals } = digits;
  const isBare = !before && !after;
  const isCode = /^0\d/.test(whole) && !decimals && !cell.showsLeadingZeros;
  if (isBare && (isCode || whole.length > EXCEL_DIGITS)) return undefined;
  const isPercent = after === '%' || (isBare && cell.kind === 'percent');
  const power = Number(exponent.slice(1)) - (isPercent ? 2 : 0);
  const value = Number(`${/[(-]/.test(signs) ? '-' : ''}0${whole}.${decimals}0e${power}`) + 0;
  if (!Number.isFinite(value)) return undefined;
  if (isPercent && isBare && value !== 0 && Math.abs(value) < 0.01) {
    const hundredfold = numberToText(value * 1e4);
    ambiguous(`Here ${text} can mean ${text}% or ${hundredfold}%. Type it with the % sign.`);
  }
  const isScientific = exponent && isBare && cell.kind === 'general';
  const format = isScientific ? '0.00E+00' : formatFor(digits, before, after, cell);
  return format ? { value, format } : { value };
}
