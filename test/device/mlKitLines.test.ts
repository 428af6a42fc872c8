import type { TextBlock, TextElement, TextLine } from '@react-native-ml-kit/text-recognition';
import { expect, test } from 'vitest';

import { linesOf } from '@/device/mlKitLines';
import { uprightQuad } from '@/domain/ports/recogniser';
import { arrange } from '@/engine/ocr/layout/arrange';
import { plainText } from '@/engine/ocr/layout/spell';

import { placed } from '../support/printedLines';

type Boxes = Omit<TextElement, 'text'>;

const recognizedLanguages = [{ languageCode: 'und' }];
const framed = (left: number, top: number, width: number, height: number) => ({
  frame: { left, top, width, height },
});
const line = (text: string, boxes: Boxes = {}, elements?: TextElement[]): TextLine => ({
  ...{ text, recognizedLanguages, ...boxes },
  elements: elements ?? text.split(' ').map((word) => ({ text: word })),
});
const block = (lines: TextLine[], boxes: Boxes = {}): TextBlock => ({
  ...{ lines, recognizedLanguages, ...boxes },
  text: lines.map(({ text }) => text).join('\n'),
});
const map = (...blocks: TextBlock[]) =>
  linesOf({ blocks, text: blocks.map(({ text }) => text).join('\n') });
const read = (...blocks: TextBlock[]) => plainText(arrange(placed(map(...blocks))));

test('corner points, which show how a line is turned, are preferred to its frame', () => {
  const cornerPoints = [
    { x: 50, y: 10 },
    { x: 50, y: 90 },
    { x: 30, y: 90 },
    { x: 30, y: 10 },
  ] as const;
  const boxes = { ...framed(30, 10, 20, 80), cornerPoints };

  expect(placed(map(block([line('Down', boxes, [{ text: 'Down', ...boxes }])], boxes)))).toEqual([
    [{ text: 'Down', leftPt: 50, topPt: 10, widthPt: 80, heightPt: 20, angleDeg: 90 }],
  ]);
});

test('a word without a box takes its share of the line, and its neighbours keep theirs', () => {
  const elements = [{ text: 'Pay', ...framed(1, 2, 28, 18) }, { text: 'me' }, { text: 'now' }];

  expect(map(block([line('Pay me now', framed(0, 0, 100, 20), elements)]))[0].words).toEqual([
    { text: 'Pay', quad: uprightQuad(1, 2, 29, 20) },
    { text: 'me', quad: uprightQuad(40, 0, 60, 20) },
    { text: 'now', quad: uprightQuad(70, 0, 100, 20) },
  ]);
});

test('a line without a box spans its words, or else takes its share of the block', () => {
  const elements = [
    { text: 'a', ...framed(5, 0, 10, 20) },
    { text: 'b', ...framed(25, 0, 10, 20) },
  ];
  const lines = map(block([line('a b', {}, elements), line('c')], framed(0, 0, 100, 60)));

  expect(lines.map(({ quad }) => quad)).toEqual([
    uprightQuad(5, 0, 35, 20),
    uprightQuad(0, 30, 100, 60),
  ]);
});

test('text with no box anywhere, or no elements, is kept in its order', () => {
  expect(
    read(
      block([line('First line.'), line('Second line.', {}, [])]),
      block([line('Third.'), line('', {}, [])]),
    ),
  ).toBe('First line.\nSecond line.\nThird.');
});

test('a receipt whose prices come as a block of their own is read row by row', () => {
  const column = (left: number, ...texts: string[]) =>
    block(texts.map((text, row) => line(text, framed(left, 40 * row, 16 * text.length, 30))));

  expect(read(column(0, 'BREAD', 'WHOLE MILK', 'TOTAL'), column(500, '3.80', '1.65', '5.45'))).toBe(
    'BREAD 3.80\nWHOLE MILK 1.65\nTOTAL 5.45',
  );
});

test('a picture without text gives no lines', () => {
  expect(map()).toEqual([]);
});
