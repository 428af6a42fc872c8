import { parseValue } from 'numfmt';

import { epochOf } from '../book/dates';
import { NUM, VALUE } from '../book/errors';
import {
  type Area,
  type Areas,
  fail,
  giveUp,
  isAreas,
  isLambda,
  isMatrix,
  isOneCell,
  type Matrix,
  type Scalar,
  type Scope,
  type Value,
} from './values';

export const EXCEL_DIGITS = 15;
export const LONGEST_TEXT = 32_767;
// Excel writes a number with an exponent once it would be longer than this without.
const LONGEST_WITHOUT_EXPONENT = 20;
const PLAIN_NUMBER = /^ *[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)? *$/i;
const ONLY_FIGURES = /^[\s\d.,:'/%+-]+$/;
const EITHER_ORDER = /^\s*0?([1-9]|1[0-2])[/-]0?([1-9]|1[0-2])(?!\d)/;
const DATE_FORMAT_IDS = [14, 15, 16, 17, 22];
const DATE_WITHOUT_YEAR_ID = 16;

/** As an English Excel reads it. */
export function numberInText(text: string, is1904: boolean): number | undefined {
  if (PLAIN_NUMBER.test(text)) return Number.isFinite(+text) ? +text : undefined;
  const parsed = /\d/.test(text) ? parseValue(text.trim()) : undefined;
  if (typeof parsed?.value !== 'number') return undefined;
  return parsed.value - (DATE_FORMAT_IDS.includes(parsed.formatId ?? 0) ? epochOf(is1904) : 0);
}

function textToNumber(text: string, scope: Scope): number {
  const number = numberInText(text, scope.book.source.is1904);
  if (PLAIN_NUMBER.test(text) || !/\d/.test(text)) return number ?? fail(VALUE);
  const order = EITHER_ORDER.exec(text);
  const dependsOnCountry =
    number === undefined
      ? ONLY_FIGURES.test(text)
      : (order && order[1] !== order[2]) || parseValue(text)?.formatId === DATE_WITHOUT_YEAR_ID;
  if (dependsOnCountry) giveUp(`What Excel makes of the text "${text}" depends on its settings.`);
  return number ?? fail(VALUE);
}

export function toNumber(value: Scalar | undefined, scope: Scope): number {
  if (typeof value === 'number') return value;
  if (typeof value === 'string') return textToNumber(value, scope);
  if (!value) return 0;
  return value === true ? 1 : fail(value);
}

export const finite = (number: number) => (Number.isFinite(number) ? number + 0 : fail(NUM));

export const toExcelDigits = (number: number) => Number(number.toPrecision(EXCEL_DIGITS));

export function numberToText(number: number): string {
  if (number < 0) return `-${numberToText(-number)}`;
  if (Number.isInteger(number) && number < 10 ** EXCEL_DIGITS) return String(number);
  const [mantissa, power] = number.toExponential(EXCEL_DIGITS - 1).split('e');
  const digits = mantissa.replace('.', '').replace(/0+$/, '');
  const pointAt = Number(power) + 1;
  const whole = pointAt > 0 ? digits.slice(0, pointAt).padEnd(pointAt, '0') : '0';
  const fraction = pointAt > 0 ? digits.slice(pointAt) : '0'.repeat(-pointAt) + digits;
  const plain = fraction ? `${whole}.${fraction}` : whole;
  if (plain.length <= LONGEST_WITHOUT_EXPONENT) return plain;
  return `${mantissa.replace(/\.?0*$/, '')}E${power[0]}${power.slice(1).padStart(2, '0')}`;
}

export function toText(value: Scalar | undefined): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return numberToText(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return value ? fail(value) : '';
}

export const booleanInText = (text: string) =>
  /^(true|false)$/i.test(text) ? text.length === 'true'.length : undefined;

export function toBoolean(value: Scalar | undefined): boolean {
  if (typeof value === 'string') return booleanInText(value) ?? fail(VALUE);
  return typeof value === 'object' && value ? fail(value) : Boolean(value);
}

export const onlyArea = ({ areas }: Areas): Area => (areas.length === 1 ? areas[0] : fail(VALUE));

export function toMatrix(value: Value | undefined, scope: Scope): Matrix {
  if (isMatrix(value)) return value;
  if (isAreas(value)) return scope.cells.matrixOf(onlyArea(value));
  return isLambda(value) ? giveUp() : { height: 1, width: 1, values: [value ?? null] };
}

/** The cell of an area that is in line with the formula's own. */
export function inLineWith(home: Area, area: Area): Area | undefined {
  const row = area.top === area.bottom ? area.top : home.top;
  const column = area.left === area.right ? area.left : home.left;
  if (row < area.top || row > area.bottom || column < area.left || column > area.right) return;
  return { sheet: area.sheet, top: row, left: column, bottom: row, right: column };
}

/** What an operator gets: one value, or a matrix to work through. */
export function toOperand(value: Value, scope: Scope): Scalar | Matrix {
  if (typeof value !== 'object' || value === null) return value;
  if (isAreas(value)) {
    if (value.areas.length !== 1) return VALUE;
    const whole = value.areas[0];
    if (isOneCell(whole)) return scope.cells.valueAt(whole.sheet, whole.top, whole.left);
    if (scope.mode !== 'cell') return scope.cells.matrixOf(whole);
    const cell = inLineWith(scope.home, whole);
    return cell ? scope.cells.valueAt(cell.sheet, cell.top, cell.left) : VALUE;
  }
  if (isMatrix(value)) return value.height * value.width === 1 ? value.values[0] : value;
  return isLambda(value) ? giveUp() : value;
}

export function firstValueOf(value: Value, scope: Scope): Scalar {
  if (!isAreas(value)) return toMatrix(value, scope).values[0];
  const { sheet, top, left } = onlyArea(value);
  return scope.cells.valueAt(sheet, top, left);
}
