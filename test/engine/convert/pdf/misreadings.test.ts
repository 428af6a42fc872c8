import { expect, test } from 'vitest';

import type { ReadWord } from '@/domain/ocr';
import { withoutMisreadings } from '@/engine/convert/pdf/read/misreadings';

import { convert, newPdf } from './converting';

const SENTENCE = 'The rent for the mill and both of its ponds is due on the first day';

function lineOf(text: string, topPt = 100, heightPt = 10, angleDeg = 0): ReadWord[] {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    leftPt: 60 + index * 4,
    widthPt: word.length * 4,
    topPt,
    heightPt,
    angleDeg,
  }));
}

const keptOf = (line: ReadWord[]) =>
  withoutMisreadings([lineOf(SENTENCE), line])[1]
    ?.map(({ text }) => text)
    .join(' ');

test.each([
  ['signs in their places', lineOf('(+5%), US$1,200* 5%-10% R&D #42 §§3 C# 20€ & ~7')],
  [
    'an amount',
    lineOf('−£45.00 Total:£1,200.00 3x£4.50 ***$1,200.00*** 12€50 120€TTC Rent....$950'),
  ],
  ['a percentage', lineOf('20%VAT 5%p.a. 4.5%+VAT %18 «5%» 5%¹ 10%、')],
  ['a reference', lineOf('Invoice#12345 Apt#4B No.#12 BGB§535 ####1234 12/3-A 1&2 &Co.')],
  ['a range', lineOf('2026.1.1~2026.12.31 09:00~18:00 $5~$10 5%~8%')],
  ['an address', lineOf('https://example.org/a?b=1&c=%20')],
  ['text without spaces', lineOf('税率は10%です')],
  ['a short title', lineOf('FAQ 2027', 40, 30)],
  ['a total in large type', lineOf('Net pay: 950 €', 40, 30)],
  ['a title in another script', lineOf('ДОГОВОР АРЕНДЫ', 40, 30)],
  ['a long title', lineOf('the mill', 40, 30)],
  ['a line on a curled page', lineOf('of each month', 120, 10, 355)],
])('%s stays text', (_, line) => {
  expect(keptOf(line)).toBe(line.map(({ text }) => text).join(' '));
});

test.each(['1,4%%', '1£4', 'r€nt', 'f£#'])('%s is left as ink', (word) => {
  expect(keptOf(lineOf(`pay ${word} now`))).toBe('pay now');
});

/** Each word's ink is a black bar. */
async function convertScan(read: ReadWord[][]) {
  const { pdf, page } = await newPdf();
  for (const { leftPt, topPt, widthPt, heightPt } of read.flat())
    page.drawRectangle({
      x: leftPt,
      y: page.getHeight() - topPt - heightPt,
      width: widthPt,
      height: heightPt,
    });
  const keeper = {
    recall: async () => read.map((line) => ({ lines: [line], after: 'gap' as const })),
    keep: async () => {},
  };
  return convert(pdf, undefined, undefined, { script: 'latin', keeper });
}

test('a smudged figure, a signature and a stamp keep their ink, and give no letters', async () => {
  const { texts, xml } = await convertScan([
    lineOf(SENTENCE),
    lineOf('It comes to 1 48g *_&f', 200),
    lineOf('wfLy Q/', 300, 30),
    lineOf('RECEIVED', 400, 10, 345),
  ]);
  expect(texts).toEqual([SENTENCE, 'It comes to']);
  expect(xml.match(/<w:drawing>/g)).toHaveLength(3);
});

test('justified text does not close up over a smudge', async () => {
  const [before, after] = SENTENCE.toLowerCase().split(' ponds ');
  const { texts } = await convertScan([lineOf(SENTENCE), lineOf(`${before} 1,4%% ${after}`, 112)]);
  expect(texts).toEqual([SENTENCE, `${before}\t${after}`]);
});
