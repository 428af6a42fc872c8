import { formatCount } from '../../word/numberFormats';
import { attribute, numberAttribute } from '../../xml/tree';
import type { MaybeElement } from '../units';

/** From how a scheme's name starts to Word's name for the same numerals. */
const NUMERALS = Object.entries({
  alphaLc: 'lowerLetter',
  alphaUc: 'upperLetter',
  romanLc: 'lowerRoman',
  romanUc: 'upperRoman',
  circleNum: 'decimalEnclosedCircle',
  arabicDb: 'decimalFullWidth',
  arabic1: 'arabicAlpha',
  arabic2: 'arabicAbjad',
  ea1: 'chineseCounting',
  hebrew2: 'hebrew2',
  hindiNum: 'hindiNumbers',
});

const PUNCTUATION = Object.entries({ ParenBoth: '(#)', ParenR: '#)', Period: '#.', Minus: '#-' });

function labelOf(count: number, scheme: string): string {
  const numerals = NUMERALS.find(([start]) => scheme.startsWith(start))?.[1] ?? 'decimal';
  const form = PUNCTUATION.find(([end]) => scheme.endsWith(end))?.[1] ?? '#';
  return form.replace('#', formatCount(count, numerals));
}

/** Call it for each paragraph that has text. A count goes on past deeper paragraphs, and no others. */
export function createNumbering() {
  const lists: ({ scheme: string; start: number; count: number } | undefined)[] = [];
  return (level: number, bullet: MaybeElement): string | undefined => {
    const last = lists[level];
    lists.length = level;
    if (bullet?.tag !== 'buAutoNum') return undefined;
    const scheme = attribute(bullet, 'type') ?? 'arabicPeriod';
    const start = numberAttribute(bullet, 'startAt') ?? 1;
    const count = last?.scheme === scheme && last.start === start ? last.count + 1 : start;
    lists[level] = { scheme, start, count };
    return labelOf(count, scheme);
  };
}
