import { PDFDict, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { convert, newPdf } from './converting';

const CODES = '0123456789abcdefghijklnopqrstuvxyzBCDEFGHLOPQSTUZ';
const SIZE_PT = 25;

/** Courier's letters stand for the syllables. A `|` starts another text object. */
async function converted(lines: string[]) {
  const { pdf, write } = await newPdf();
  const syllables = [...new Set(lines.join('').replace(/[ |]/g, ''))];
  const hexOf = (letter: string, digits = 2) =>
    `<${letter.charCodeAt(0).toString(16).padStart(digits, '0')}>`;
  const names = syllables.map((one, at) => `${hexOf(CODES[at])} ${hexOf(one, 4)}`);
  const map = pdf.context.stream(`${names.length} beginbfchar ${names.join(' ')} endbfchar`);
  const font = await pdf.embedFont(StandardFonts.Courier);
  lines.forEach((line, index) => {
    let x = 60;
    for (const part of line.split('|')) {
      const coded = part.replace(/\S/g, (one) => CODES[syllables.indexOf(one)]);
      write(coded, x, 100 + index * SIZE_PT * 1.3, { font, size: SIZE_PT });
      x += part.length * SIZE_PT * 0.6;
    }
  });
  await pdf.flush();
  pdf.context.lookup(font.ref, PDFDict).set(PDFName.of('ToUnicode'), pdf.context.register(map));
  return (await convert(pdf)).texts;
}

test.each([
  ['with its word', ' '],
  ['by itself', '| '],
])('a Korean line ends a word only where the file writes a space, %s', async (_, space) => {
  const lines = [
    '우리 마을의 오래된 방앗간은 위쪽 연못에서 물을 끌어오',
    `고 아래쪽 개울로 다시 물을 돌려보내는 마을의 오래된 집${space}`,
    '하나다',
  ];
  expect(await converted(lines)).toEqual([lines.join('').replace('|', '')]);
});

test('where the file writes none, the other words show which was broken', async () => {
  const lines = [
    '우리 마을의 방앗간은 위쪽 연못에서 물을 받고 그 방앗',
    '간은 아래쪽 개울로 물을 보내고 우리 마을의 논은 물을',
    '받고 있다',
  ];
  expect(await converted(lines)).toEqual([`${lines[0]}${lines[1]} ${lines[2]}`]);
});

test('a word in another script keeps the space before a Korean one', async () => {
  const lines = [
    '우리 방앗간은 물을 받고 곡식을 찧고 물을 보내고 있는 mill',
    '고객은 아래쪽 개울을 건너고 다리를 지나고 언덕을 넘어서',
  ];
  expect(await converted(lines)).toEqual([lines.join(' ')]);
});
