import type { TextRange } from '@/domain/pageText';

import { foldText, unfoldRanges, type FoldedText } from './fold';
import { isUnspaced } from './words';

// A word may be broken at the end of a line, and many files call every hyphen a soft one.
const BREAK_IN_WORD = '(?:[-\\u00ad]\\n|\\u00ad)?';
const HYPHEN = '[-\\u00ad]\\n?';
// Korean has spaces, and yet a line may end in the middle of a word.
const HANGUL = /[\uac00-\ud7a3]/;

/** By its number, so that nothing typed has a meaning in the pattern. */
const literal = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
const breaksAnywhere = (unit: string) => isUnspaced(unit) || HANGUL.test(unit);

function patternOf(unit: string, index: number, units: string[]) {
  if (unit === ' ') return '\\s+';
  const next = units[index + 1];
  if (unit === '-') return next ? HYPHEN : '[-\\u00ad]';
  if (!next || next === ' ') return literal(unit);
  return literal(unit) + (breaksAnywhere(unit) || breaksAnywhere(next) ? '\\s*' : BREAK_IN_WORD);
}

/** Prepares a query once, for any number of pages. Null when it holds nothing to look for. */
export function createFinder(query: string) {
  const { folded } = foldText(query.normalize('NFC').replace(/\u00ad/g, ''));
  const units = folded.trim().replace(/\s+/g, ' ').split('');
  if (units.length === 0) return null;
  const pattern = new RegExp(units.map(patternOf).join(''), 'g');

  return (text: FoldedText): TextRange[] => {
    const ranges: TextRange[] = [];
    for (let match; (match = pattern.exec(text.folded));) {
      ranges.push({ start: match.index, end: pattern.lastIndex });
    }
    return unfoldRanges(text, ranges);
  };
}

/** Every match, ignoring case, accents and ligatures, also across the ends of lines. */
export const findInText = (text: string, query: string): TextRange[] =>
  createFinder(query)?.(foldText(text)) ?? [];
