import { expect, test } from 'vitest';

import { boundsOf, inkPath, markAt, moveMark, resizeMark } from '@/domain/markGeometry';
import type { InkMark, TextMark } from '@/domain/marks';

const PAGE = { widthPt: 600, heightPt: 800 };
const common = { pageIndex: 0, color: '#000000' };
const box = { leftPt: 100, topPt: 100, widthPt: 200, heightPt: 20 };
const text: TextMark = { ...common, id: 'text', kind: 'text', text: 'Date', fontSizePt: 16, box };
const corner: InkMark = {
  ...common,
  id: 'ink',
  kind: 'ink',
  widthPt: 4,
  strokes: [
    [
      [150, 50],
      [150, 300],
      [400, 300],
    ],
  ],
};

test('ink is bounded by the outer edge of its line', () => {
  expect(boundsOf(corner)).toEqual({ leftPt: 148, topPt: 48, widthPt: 254, heightPt: 254 });
});

test('a tap takes the mark that is under it before one that is only near', () => {
  const idAt = (x: number, y: number) => markAt([corner, text], [x, y], 10)?.id;

  expect(idAt(151, 110)).toBe('ink');
  expect(idAt(158, 110)).toBe('text');
  expect(idAt(158, 200)).toBe('ink');
  expect(idAt(300, 200)).toBeUndefined();
});

test('a mark stops at the edges of its page', () => {
  expect(moveMark(text, [1000, -1000], PAGE).box).toEqual({ ...box, leftPt: 400, topPt: 0 });
});

test('text grows with its box, no wider than the page and no smaller than can be read', () => {
  expect(resizeMark(text, 10, PAGE)).toMatchObject({
    fontSizePt: 48,
    box: { leftPt: 0, widthPt: 600, heightPt: 60 },
  });
  expect(resizeMark(text, -1, PAGE)).toMatchObject({ fontSizePt: 4, box: { widthPt: 50 } });
});

test('a stroke curves through its corners, and a tap leaves a dot', () => {
  expect(inkPath(corner.strokes)).toBe('M150 50Q150 300 275 300L400.01 300');
  expect(inkPath([[[5, 6]]])).toBe('M5 6L5.01 6');
});
