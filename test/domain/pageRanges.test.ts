import { expect, test } from 'vitest';

import { readRanges, togglePage, writeRanges } from '@/domain/pageRanges';

test.each([
  '1-3,5',
  ' 1 - 3 , 5 ',
  '1–3; 5',
  '1—3,5,',
  '1-3 5',
  '1 to 3 and 5',
  '1..3\n5',
  '１－３、５',
  '01-03,\u00a05\u200e',
])('%j is pages 1 to 3, and 5', (typed) => {
  expect(readRanges(typed, 5).ranges).toEqual([
    { first: 1, last: 3 },
    { first: 5, last: 5 },
  ]);
});

test.each([
  ['3-6', '“3-6” goes past the end. The last page is 4.'],
  ['0-2', 'Pages count from 1.'],
  ['3-1', '“3-1” runs backwards. Write 1-3.'],
  ['2-', 'Add the last page after “2-”.'],
  ['1-2-3', '“1-2-3” is not a page or a range. Write them like 1-3, 5.'],
  ['1.3', '“1.3” is not a page or a range. Write them like 1-3, 5.'],
  [' , ', 'Enter pages, such as 1-3, 5.'],
])('%j is refused for four pages', (typed, problem) => {
  expect(readRanges(typed, 4)).toEqual({ ranges: null, problem });
});

test.each([
  ['1-5', 3, '1-2, 4-5'],
  ['1-2, 4-5', 3, '1-5'],
  ['2, 8', 5, '2, 5, 8'],
  ['2, 8', 7, '2, 7-8'],
  ['2, 1-3', 2, '1, 3'],
  ['4', 4, ''],
])('in %s, a tap on page %d gives %j', (typed, page, result) => {
  expect(writeRanges(togglePage(readRanges(typed, 9).ranges!, page))).toBe(result);
});
