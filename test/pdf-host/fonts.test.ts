import { expect, it } from 'vitest';

import type { HostDocument } from '../../pdf-host/document';
import { bareFontPdf, CELL_PT, type BareLine } from '../support/textPdfs';
import { openPdf } from './openPdf';

const LATIN: BareLine = { text: 'Rent', fontName: 'Helvetica', kind: 'Type1' };
// No line repeats a letter, so two cells that look alike are blanks or boxes.
const OTHER_SCRIPTS: BareLine[] = [
  { text: 'Ключ', fontName: 'ArialMT', kind: 'TrueType' },
  { text: 'Μίσθωη', fontName: 'TimesNewRomanPS-BoldMT', kind: 'Type1' },
  { text: 'תוריכש', fontName: 'ArialMT', kind: 'TrueType' },
  { text: '\ufead\ufe8e\ufea0', fontName: 'ArialMT', kind: 'Identity' },
  { text: 'Жук', fontName: 'Tahoma,Bold', kind: 'TrueType' },
  { text: 'ęőř', fontName: 'Verdana', kind: 'Type1' },
  { text: '租赁合同', fontName: 'STSong-Light', kind: 'GB1' },
  { text: '賃貸けい', fontName: 'HeiseiMin-W3', kind: 'Japan1' },
  { text: '임대차', fontName: 'HYGoThic-Medium', kind: 'Korea1' },
  { text: '押金', fontName: 'Microsoft YaHei', kind: 'Identity' },
  { text: 'करय', fontName: 'Mangal', kind: 'Identity' },
];

function cellOf(document: HostDocument, pageIndex: number, row: number, column: number) {
  const [leftPt, topPt] = [column * CELL_PT, row * CELL_PT];
  const region = { leftPt, topPt, widthPt: CELL_PT, heightPt: CELL_PT };
  return document.draw({ pageIndex, region, widthPx: CELL_PT }).rgba.join();
}

/** Counts the empty cell after the text too. */
const showsEachLetter = (document: HostDocument, pageIndex: number, row: number, text: string) =>
  new Set([...text, ''].map((_, column) => cellOf(document, pageIndex, row, column))).size ===
  text.length + 1;

it('shows every script whose font is not embedded, even where they share its name', async () => {
  const lines = [LATIN, ...OTHER_SCRIPTS];
  const document = await openPdf(await bareFontPdf(lines));

  expect(lines.filter(({ text }, row) => !showsEachLetter(document, 0, row, text))).toEqual([]);
});

it('shows a script that first appears on a later page, after a search has read it', async () => {
  const lines = [LATIN, ...OTHER_SCRIPTS.slice(0, 4)];
  const document = await openPdf(await bareFontPdf(...lines.map((line) => [line])));
  document.readPlainTexts(0);

  expect(lines.filter(({ text }, page) => !showsEachLetter(document, page, 0, text))).toEqual([]);
});

it('leaves Latin text its standard substitute beside another script', async () => {
  const alone = await openPdf(await bareFontPdf([LATIN]));
  const mixed = await openPdf(await bareFontPdf([OTHER_SCRIPTS[0], LATIN]));

  expect(cellOf(mixed, 0, 1, 0) === cellOf(alone, 0, 0, 0)).toBe(true);
});
