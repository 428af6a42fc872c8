import { splitByFace, uncoveredCharacters } from '@/engine/fonts/coverage';
import { findInText } from '@/engine/pageText/find';
import { createPdfSearch } from '@/engine/pageText/pdfSearch';
import { caretNear, draggedRange, wordAt } from '@/engine/pageText/pointing';
import { rangeEnds, rangeRects, rangeText } from '@/engine/pageText/ranges';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { SEARCHES } from '../../../engine/pageText/searches';
import { pointAt, typedPage } from '../../../support/typedPage';

const CLAUSE = 'The tenant’s duty is to keep the rooms in good order, and to pay the rent.';
const page = typedPage(
  'A café pays a de-',
  'posit of £1,450.00.',
  ...Array<string>(40).fill(CLAUSE),
);

const pages = Array.from({ length: 1000 }, () => ({ widthPt: 595, heightPt: 842 }));
const search = createPdfSearch({
  pages,
  readPlainTexts: async (first) =>
    pages.slice(first, first + 20).map((_, index) => `${page.text}\nPage ${first + index + 1}`),
});

async function countMatches(query: string) {
  let count = 0;
  await search(query, 0, (_, ranges) => (count += ranges.length), createTask());
  return count;
}

export const cases: Cases = {
  finding: () => SEARCHES.map(([, text, query]) => findInText(text, query)),
  selecting() {
    const range = draggedRange(page, pointAt(0, 3), pointAt(1, 12))!;
    const pressed = [wordAt(page, pointAt(1, 12)), caretNear(page, pointAt(1, 40))];
    return [pressed, rangeText(page, range), rangeRects(page, range), rangeEnds(page, range)];
  },
  faces: () => [splitByFace('Łukasz ✓ عقد 租 합'), uncoveredCharacters('a 🥲 ก')],
  firstSearch: () => countMatches('deposit'),
  nextSearch: () => countMatches('page 47'),
};
