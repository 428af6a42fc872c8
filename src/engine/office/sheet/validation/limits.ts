import type { CellValue } from '@/domain/sheet';

import { show } from '../book/show';
import { GENERAL } from '../book/styles';
import { compareNumbers } from '../formula/compare';
import type { Validation } from './readValidations';

type Operator = [words: string, holds: (first: number, second: number) => boolean];

/** Each is given how the value compares with the limits. */
const OPERATORS = new Map<string, Operator>([
  ['between', ['from %1 to %2', (first, second) => first >= 0 && second <= 0]],
  ['notBetween', ['outside %1 to %2', (first, second) => first < 0 || second > 0]],
  ['equal', ['equal to %1', (order) => order === 0]],
  ['notEqual', ['other than %1', (order) => order !== 0]],
  ['lessThan', ['below %1', (order) => order < 0]],
  ['lessThanOrEqual', ['up to %1', (order) => order <= 0]],
  ['greaterThan', ['above %1', (order) => order > 0]],
  ['greaterThanOrEqual', ['of %1 or more', (order) => order >= 0]],
]);

const TYPES = new Map<string, { what: string; format?: string }>([
  ['whole', { what: 'a whole number' }],
  ['decimal', { what: 'a number' }],
  ['date', { what: 'a date', format: 'd mmm yyyy' }],
  ['time', { what: 'a time', format: 'h:mm' }],
  ['textLength', { what: 'text with a length', format: GENERAL }],
]);

const inTime = (words: string) =>
  words.replace('below', 'before').replace('above', 'after').replace('more', 'later');

/** What the cell takes, such as "a number from 1 to 10", or undefined if the value is that. */
export function missedLimits(
  { type, operator }: Validation,
  limits: (CellValue | undefined)[],
  value: CellValue,
  cell: { format: string; is1904: boolean },
): string | undefined {
  const kind = TYPES.get(type);
  const [words, holds] = OPERATORS.get(operator) ?? [];
  if (!kind || !words || !holds) return undefined;
  const [first, second] = words.includes('%2') ? limits : [limits[0], limits[0]];
  if (typeof first !== 'number' || typeof second !== 'number') return undefined;

  const size = type === 'textLength' ? show(value, GENERAL, cell.is1904).text.length : value;
  const isOfType = typeof size === 'number' && (type !== 'whole' || Number.isInteger(size));
  if (isOfType && holds(compareNumbers(size, first), compareNumbers(size, second)))
    return undefined;

  const filled = (type === 'date' || type === 'time' ? inTime(words) : words).replace(
    /%\d/g,
    (mark) =>
      show(mark === '%1' ? first : second, kind.format ?? cell.format, cell.is1904).text.trim(),
  );
  return `${kind.what} ${filled}`;
}
