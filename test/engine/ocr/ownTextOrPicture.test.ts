import { expect, test } from 'vitest';

import type { RecognisedLine } from '@/domain/ports/recogniser';
import { lineText } from '@/engine/ocr/layout/spell';
import { isScanned, withoutOwnText } from '@/engine/ocr/ownTextOrPicture';
import { toPageText } from '@/engine/ocr/pageText';

import { placed, printed } from '../../support/printedLines';

const PAGE = { widthPt: 600, heightPt: 800 };
const strip = (topPt: number, heightPt: number) => ({ leftPt: 0, topPt, widthPt: 600, heightPt });
const asOwn = (lines: RecognisedLine[]) => toPageText([{ lines: placed(lines), after: 'gap' }]);
const body = (topPt: number, count: number) =>
  asOwn(printed(50, topPt, ...new Array<string>(count).fill('sixteen-letters- '.repeat(6))));

const FOOTER = asOwn(printed(50, 780, 'Scanned at the front desk'));
const WATERMARK = {
  text: 'C',
  runs: [{ start: 0, angleDeg: 0, topPt: 300, bottomPt: 450, edgesPt: [20, 580] }],
};

test.each([
  ['has no text at all', [], asOwn([]), true],
  ['is a scan with a one-line footer', [strip(0, 800)], FOOTER, true],
  ['is a scan stored in strips', [0, 200, 400, 600].map((top) => strip(top, 200)), FOOTER, true],
  ['is a scan under a watermark', [strip(0, 800)], WATERMARK, true],
  ['has a large picture over its text', [strip(0, 500)], body(520, 20), true],
  ['is a scan that was made searchable', [strip(0, 800)], body(60, 40), false],
  [
    'has a small picture, drawn three times',
    [0, 0, 0].map((top) => strip(top, 300)),
    FOOTER,
    false,
  ],
  ['has one line and no picture', [], FOOTER, false],
])('a page that %s', (_, pictures, own, isRead) => {
  expect(isScanned(PAGE, pictures, own)).toBe(isRead);
});

test('the page’s own words are not taken twice, and those under a watermark are not lost', () => {
  const recognised = placed([
    ...printed(50, 781, 'Scanncd at the front desk'),
    ...printed(50, 350, 'Rent'),
  ]);

  expect(withoutOwnText(recognised, FOOTER).map(lineText)).toEqual(['Rent']);
  expect(withoutOwnText(recognised, WATERMARK)).toEqual(recognised);
});
