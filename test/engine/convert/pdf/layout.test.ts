import { degrees, rgb } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import {
  cameraJpeg,
  decodeJpeg,
  GPS_PLACE,
  halfTransparentPng,
  textOf,
} from '../../../support/pictures';
import { convert, fontNamed, newPdf, PITCH_PT, PROSE } from './converting';

const PNG_TYPE_AT = 25;
const WITH_ALPHA = 6;
const PRICES = [
  ['Paper', 'Sheets', 'Price'],
  ['Laid', '20', '4.50'],
  ['Wove', '100', '18.00'],
];

test('a one-column paper stays one column on the same pages, with its formula as a picture', async () => {
  const { pdf, addPage, ...first } = await newPdf();
  const font = await fontNamed(pdf, 'CMMI10');
  for (const { wrap, write, rule } of [first, addPage()]) {
    wrap(`${PROSE} ${PROSE}`, 72, 200, 456);
    write('q =', 260, 294, { font });
    write('a + b', 284, 286, { font });
    rule(282, 291, 312, 291);
    write('2t', 292, 303, { font });
    wrap(PROSE, 72, 340, 456);
  }
  const { texts, xml, pageCount } = await convert(pdf);
  expect(texts).toEqual([`${PROSE} ${PROSE}`, PROSE, `${PROSE} ${PROSE}`, PROSE]);
  expect(pageCount).toBe(2);
  expect(xml).not.toMatch(/<w:cols|<w:tbl>/);
  expect(xml.match(/<wp:inline.*?descr="q = a \+ b 2t"/g)).toHaveLength(2);
});

test('two columns are real ones, read one after the other whatever order they were drawn in', async () => {
  const { pdf, wrap } = await newPdf();
  const second = PROSE.replace('mill', 'press');
  wrap(second, 310, 100, 218);
  wrap(PROSE, 72, 100, 218);
  const { texts, xml } = await convert(pdf);
  expect(texts).toEqual([PROSE, second]);
  expect(xml).toMatch(/<w:cols[^>]* w:num="2"/);
});

test('a ruled table keeps its cells, merges and shading', async () => {
  const { pdf, page, write, rule } = await newPdf();
  page.drawRectangle({ x: 72, y: 680, width: 300, height: 20, color: rgb(0, 1, 1) });
  for (const y of [100, 120, 160]) rule(72, y, 372, y);
  for (const x of [72, 372]) rule(x, 100, x, 160);
  rule(222, 120, 222, 160);
  rule(222, 140, 372, 140);
  write('Stock', 78, 114);
  write('Rag', 78, 134);
  write('Laid', 228, 134);
  write('Wove', 228, 154);
  const { rows, xml, media } = await convert(pdf);
  expect(rows).toEqual([['Stock'], ['Rag', 'Laid'], ['', 'Wove']]);
  expect(xml).toMatch(/gridSpan w:val="2".*w:fill="00FFFF".*"restart".*"continue"/);
  expect(media).toEqual([]);
});

test.each([
  ['no rules', []],
  ['rules between its columns only', [66, 216, 366, 516]],
])('data with %s becomes a table with a row for each line', async (_, uprights) => {
  const { pdf, write, rule } = await newPdf();
  PRICES.forEach((cells, row) =>
    cells.forEach((text, at) => write(text, 72 + at * 150, 100 + row * PITCH_PT)),
  );
  for (const x of uprights) rule(x, 86, x, 136);
  if (uprights.length > 0) for (const y of [86, 136]) rule(66, y, 516, y);
  expect((await convert(pdf)).rows).toEqual(PRICES);
});

test('a JPEG keeps its pixels and loses its place, is stored once, and a PNG stays see-through', async () => {
  const { pdf, page, addPage, write } = await newPdf();
  const photo = cameraJpeg();
  const [jpeg, png] = [await pdf.embedJpg(photo), await pdf.embedPng(halfTransparentPng())];
  const second = addPage();
  for (const one of [page, second.page])
    one.drawImage(jpeg, { x: 72, y: 400, width: 96, height: 128 });
  page.drawImage(png, { x: 72, y: 200, width: 64, height: 48 });
  write('The wheel', 72, 200);
  second.write('The same wheel', 72, 200);
  const { media } = await convert(pdf);
  expect(media).toHaveLength(2);
  expect(decodeJpeg(media[0]).data).toEqual(decodeJpeg(photo).data);
  expect(textOf(media[0])).not.toContain(GPS_PLACE);
  expect(media[1][PNG_TYPE_AT]).toBe(WITH_ALPHA);
});

test.each([
  ['clear of its words comes in front of the shading', 250, true],
  ['under its words has the panel drawn beneath it, and not painted over it', 100, false],
])('a picture that hangs over a panel %s', async (_, x, isShaded) => {
  const { pdf, page, write } = await newPdf();
  page.drawRectangle({ x: 72, y: 600, width: 300, height: 60, color: rgb(0, 1, 1) });
  page.drawImage(await pdf.embedJpg(cameraJpeg()), { x, y: 620, width: 48, height: 64 });
  write('Harvest', 80, 170);
  const { xml } = await convert(pdf);
  expect([xml.includes('w:fill="00FFFF"'), xml.includes('behindDoc="0"')]).toEqual([
    isShaded,
    isShaded,
  ]);
});

test('art lies behind the text that stands on it', async () => {
  const { pdf, page, write } = await newPdf();
  page.drawEllipse({ x: 300, y: 600, xScale: 90, yScale: 40, color: rgb(1, 1, 0) });
  write('Open on Sundays', 260, 204);
  const { texts, xml } = await convert(pdf);
  expect(texts).toEqual(['Open on Sundays']);
  expect(xml.match(/behindDoc="1"/g)).toHaveLength(1);
});

test.each([
  [90, 'tbRl'],
  [270, 'btLr'],
])(
  'a cropped page that is turned by %i degrees comes out as it is shown',
  async (angle, direction) => {
    const { pdf, page, wrap, write } = await newPdf();
    wrap(PROSE, 72, 100, 300);
    write('Cut off', 72, 700);
    page.setCropBox(0, 300, 400, 500);
    page.setRotation(degrees(angle));
    const { texts, xml } = await convert(pdf);
    expect(texts).toEqual([PROSE]);
    expect(xml).toContain('<w:pgSz w:w="10000" w:h="8000"');
    expect(xml).toContain(`<w:textDirection w:val="${direction}"`);
  },
);
