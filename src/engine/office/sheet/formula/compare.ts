import type { CellError } from '@/domain/sheet';

import { toExcelDigits } from './coercions';
import type { Scalar } from './values';

export type Plain = Exclude<Scalar, CellError>;

// Excel sorts these before digits and letters, in this order, and passes over hyphens and apostrophes.
const SIGNS = ' !"#$%&()*,./:;?@[\\]^_`{|}~+<=>';
const TYPE_ORDER = ['number', 'string', 'boolean'];
// Further apart than this, two numbers differ within Excel's 15 digits.
const SURELY_DIFFERENT = 1e-13;

const sign = <Kind>(one: Kind, other: Kind) => (one < other ? -1 : one > other ? 1 : 0);

const sortKey = (lowerCase: string) =>
  /^[a-z\d]*$/.test(lowerCase)
    ? lowerCase
    : lowerCase
        .normalize('NFD')
        .replace(/[\u0300-\u036f'-]/g, '')
        .replace(/[ -/:-@[-`{-~]/g, (found) => String.fromCharCode(SIGNS.indexOf(found) + 16));

export function compareNumbers(one: number, other: number): number {
  if (one === other) return 0;
  if (Math.abs(one - other) > Math.abs(one) * SURELY_DIFFERENT) return one < other ? -1 : 1;
  return sign(toExcelDigits(one), toExcelDigits(other));
}

function compareTexts(one: string, other: string): number {
  const [first, second] = [one.toLowerCase(), other.toLowerCase()];
  if (first === second) return 0;
  return (
    sign(sortKey(first), sortKey(second)) ||
    sign(first.length, second.length) ||
    sign(first, second)
  );
}

const emptyLike = (other: Plain) =>
  typeof other === 'string' ? '' : typeof other === 'boolean' ? false : 0;

/** Numbers come before text, and text before FALSE and TRUE. Letter case does not count. */
export function compare(left: Plain, right: Plain): number {
  const one = left ?? emptyLike(right);
  const other = right ?? emptyLike(left);
  if (typeof one === 'number' && typeof other === 'number') return compareNumbers(one, other);
  if (typeof one === 'string' && typeof other === 'string') return compareTexts(one, other);
  return sign(TYPE_ORDER.indexOf(typeof one), TYPE_ORDER.indexOf(typeof other)) || sign(one, other);
}

export const isEqual = (one: Plain, other: Plain) =>
  typeof one === 'string' && typeof other === 'string'
    ? one === other || one.toLowerCase() === other.toLowerCase()
    : compare(one, other) === 0;

export const hasWildcards = (pattern: string) => /[*?~]/.test(pattern);

/**
 * Gives the place where a pattern with `*`, `?` and `~` starts in a text, or -1. Each stretch between
 * two stars is looked for once, since one expression for the whole could take for ever.
 */
export function wildcardSearch(pattern: string, isWhole: boolean) {
  const sources = [''];
  for (const token of pattern.toLowerCase().match(/~[^]|[^~]/g) ?? []) {
    const literal = token.slice(-1).replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
    if (token === '*') sources.push('');
    else sources[sources.length - 1] += token === '?' ? '[^]' : literal;
  }
  if (isWhole) {
    sources[0] = `^${sources[0]}`;
    sources[sources.length - 1] += '$';
  }
  const stretches = sources.map((source) => new RegExp(source, 'g'));
  return (text: string, from = 0): number => {
    const lowerCase = text.toLowerCase();
    let [start, at] = [-1, from];
    for (const stretch of stretches) {
      stretch.lastIndex = at;
      const found = stretch.exec(lowerCase);
      if (!found) return -1;
      if (start < 0) start = found.index;
      at = found.index + found[0].length;
    }
    return start;
  };
}
