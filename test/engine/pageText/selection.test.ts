import { expect, it } from 'vitest';

import type { TextRange } from '@/domain/pageText';
import { caretNear, draggedRange, isOnText, wordAt } from '@/engine/pageText/pointing';
import { rangeEnds, rangeRects, rangeText, wholeRange } from '@/engine/pageText/ranges';

import { pointAt, typedPage } from '../../support/typedPage';

const page = typedPage('The tenant’s (sole) deposit', 'is £1,450.00.', '押金 📄');
const textOf = (range: TextRange | null) => range && rangeText(page, range);

it.each([
  [0, 5, 'tenant’s'],
  [0, 15, 'sole'],
  [0, 2.8, 'The'],
  [1, 5, '1,450.00'],
  [2, 1, '金'],
  [2, 4, '📄'],
  [1, 20, null],
])('a press on line %d at column %d selects %s', (row, column, word) => {
  expect(textOf(wordAt(page, pointAt(row, column)))).toBe(word);
  expect(isOnText(page, pointAt(row, column))).toBe(word !== null);
});

it('a handle goes to the nearest gap, to the end of its own short line, and never into a character', () => {
  expect(caretNear(page, pointAt(0, 4.2))).toBe(5);
  expect(caretNear(page, pointAt(1, 24))).toBe(page.text.indexOf('\n押'));
  expect(caretNear(page, pointAt(2, 3.6))).toBe(page.text.length);
  expect(caretNear(typedPage(), pointAt(0, 0))).toBeNull();
});

it('a range has one rectangle for each line, and a handle at each end', () => {
  const range = { start: 20, end: 30 };

  expect(rangeRects(page, range)).toEqual([
    { leftPt: 300, topPt: 100, widthPt: 70, heightPt: 10 },
    { leftPt: 100, topPt: 120, widthPt: 20, heightPt: 10 },
  ]);
  expect(rangeEnds(page, range)).toMatchObject({
    start: { foot: { xPt: 300, yPt: 110 } },
    end: { foot: { xPt: 120, yPt: 130 } },
  });
});

it('words that each have a box of their own join into a line, but not across columns', () => {
  const runs = [0, 25, 200].map((leftPt, index) => ({
    start: index * 3,
    angleDeg: 0,
    topPt: index,
    bottomPt: 10 + index,
    edgesPt: [leftPt, leftPt + 10, leftPt + 20],
  }));
  const words = { text: 'to be 12', runs };

  expect(rangeRects(words, wholeRange(words))).toEqual([
    { leftPt: 0, topPt: 0, widthPt: 45, heightPt: 11 },
    { leftPt: 200, topPt: 2, widthPt: 20, heightPt: 10 },
  ]);
});

it('a highlighter takes whole words, in either direction and from the margin', () => {
  expect(textOf(draggedRange(page, pointAt(0, 15), pointAt(0, 6)))).toBe('tenant’s (sole');
  expect(textOf(draggedRange(page, pointAt(0, -5), pointAt(0, 6)))).toBe('The tenant’s');
  expect(draggedRange(page, pointAt(6, 0), pointAt(8, 20))).toBeNull();
});

it('Copy keeps the hyphen of a name or a span of numbers', () => {
  const broken = typedPage('de-', 'posit, Smith-', 'Jones, 12-', 'month');

  expect(rangeText(broken, wholeRange(broken))).toBe('deposit, Smith-\nJones, 12-\nmonth');
});
