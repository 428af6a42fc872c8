import { nameOfField, wordsOfField } from '../../../office/word/fields';
import type { Field } from '../../../office/word/model';
import { formatCount } from '../../../office/word/numberFormats';
import type { PageFacts } from '../content';
import type { PagedText } from './story';

const COUNTS = new Map([
  ['PAGE', 'number'],
  ['NUMPAGES', 'count'],
  ['SECTIONPAGES' as string, 'countInSection'],
] as const);

const FORMATS = new Map(
  Object.entries({
    Arabic: 'decimal',
    ArabicDash: 'numberInDash',
    roman: 'lowerRoman',
    Roman: 'upperRoman',
    ROMAN: 'upperRoman',
    alphabetic: 'lowerLetter',
    ALPHABETIC: 'upperLetter',
    CardText: 'cardinalText',
    OrdText: 'ordinalText',
    Ordinal: 'ordinal',
  }),
);

/** Every other field shows the result that the file stores. */
export const isPageField = (field: Field) => COUNTS.has(nameOfField(field));

export function textOfPageField(field: Field, page: PageFacts): string {
  const name = COUNTS.get(nameOfField(field))!;
  const asked = wordsOfField(field)
    .map((word) => FORMATS.get(word))
    .find(Boolean);
  return formatCount(page[name], asked ?? (name === 'number' ? page.numberFormat : 'decimal'));
}

/** For the body, whose pages are known only after a pass. `pages` are the last pass's, by reference. */
export function createPagedText(pages: Map<number, PageFacts>) {
  const guesses: { text: string; word: (page?: PageFacts) => string }[] = [];
  const paged: PagedText = (word) => {
    const index = guesses.length;
    const text = word(pages.get(index));
    guesses.push({ text, word });
    return { text, tag: { kind: 'reference', index } };
  };
  const isRightFor = (found: Map<number, PageFacts>) =>
    guesses.every(({ text, word }, index) => word(found.get(index)) === text);
  return { paged, isRightFor };
}
