import { degrees, PDFDocument, PDFName, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';

import { findInText } from '@/engine/pageText/find';
import { wordAt } from '@/engine/pageText/pointing';
import { rangeRects, rangeText, wholeRange } from '@/engine/pageText/ranges';

import type { HostDocument } from '../../pdf-host/document';
import { numberedPdf } from '../support/readerPdfs';
import { bareFontPdf } from '../support/textPdfs';
import { openPdf } from './openPdf';

const RED = rgb(1, 0, 0);
// A line of 12 pt Helvetica reaches 2.7 pt above its tallest letter, and a pixel adds a little.
const LINE_MARGIN_PT = 3.3;

/** Left, top, right and bottom of all that is drawn in red, in points. */
function redBounds(document: HostDocument) {
  const { widthPt } = document.pages[0];
  const { rgba, widthPx } = document.draw({ pageIndex: 0, widthPx: widthPt * 3 });
  const [xs, ys]: number[][] = [[], []];
  for (let pixel = 0; pixel < rgba.length / 4; pixel++) {
    if (rgba[pixel * 4] - rgba[pixel * 4 + 1] < 128) continue;
    xs.push(((pixel % widthPx) * widthPt) / widthPx);
    ys.push((Math.floor(pixel / widthPx) * widthPt) / widthPx);
  }
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** The match's rectangle holds the red ink, with no more to spare than a line's own margins. */
function expectOverRedInk(document: HostDocument, word: string, mostSparePt = LINE_MARGIN_PT) {
  const page = document.readText(0);
  const [range] = findInText(page.text, word);
  const [{ leftPt, topPt, widthPt, heightPt }, ...others] = rangeRects(page, range);
  const [left, top, right, bottom] = redBounds(document);
  const spare = [left - leftPt, top - topPt, leftPt + widthPt - right, topPt + heightPt - bottom];

  expect(others).toEqual([]);
  expect(Math.min(...spare)).toBeGreaterThan(-0.5);
  expect(Math.max(...spare)).toBeLessThan(mostSparePt);
  expect(wordAt(page, { xPt: (left + right) / 2, yPt: (top + bottom) / 2 })).toEqual(range);
}

async function leaseLine(textAngleDeg = 0) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([900, 900]);
  page.drawText('The', { x: 720, y: 800, size: 12 });
  page.drawText('deposit', { x: 760, y: 800, size: 12, color: RED, rotate: degrees(textAngleDeg) });
  page.drawText('Cut off', { x: 20, y: 20, size: 12 });
  page.setCropBox(690.25, 730.5, 180.3, 150.7);
  return { pdf, page };
}

/** A page of raw operators in 10 pt Helvetica, some of whose letters stand for other text. */
async function typeset(operators: string, meanings: Record<string, string> = {}) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const hexOf = (text: string) => Buffer.from(text, 'utf16le').swap16().toString('hex');
  const pairs = Object.entries(meanings).map(
    ([key, text]) => `<${hexOf(key).slice(2)}> <${hexOf(text)}>`,
  );
  const map = `begincmap ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: StandardFonts.Helvetica,
    Encoding: 'WinAnsiEncoding',
    ToUnicode: context.register(context.stream(map)),
  });
  const { node } = pdf.addPage([400, 400]);
  node.setFontDictionary(PDFName.of('F'), context.register(font));
  node.addContentStream(context.register(context.stream(`BT /F 10 Tf 50 300 Td ${operators} ET`)));
  const document = await openPdf(pdf);
  const page = document.readText(0);
  expect(document.readPlainTexts(0)).toEqual([page.text]);
  return page;
}

describe.each([0, 90, 180, 270])('on a page turned by %d°', (pageAngleDeg) => {
  it.each(['own', 'inherited'])('a match lies on its word under an %s crop box', async (kind) => {
    const { pdf, page } = await leaseLine();
    page.setRotation(degrees(pageAngleDeg));
    for (const key of kind === 'own' ? [] : ['MediaBox', 'CropBox', 'Rotate']) {
      pdf.catalog.Pages().set(PDFName.of(key), page.node.get(PDFName.of(key))!);
      page.node.delete(PDFName.of(key));
    }
    pdf.getForm().createTextField('empty').addToPage(page, { x: 700, y: 740, height: 10 });
    const document = await openPdf(pdf);

    expect(document.readPlainTexts(0)).toEqual(['The deposit']);
    expectOverRedInk(document, 'deposit');
  });

  it.each([90, 180, 30, 45])('a match lies on a word that is set at %d°', async (angleDeg) => {
    const { pdf, page } = await leaseLine(angleDeg);
    page.setRotation(degrees(pageAngleDeg));

    expectOverRedInk(await openPdf(pdf), 'deposit', LINE_MARGIN_PT * (angleDeg % 90 ? 2 : 1));
  });
});

it.each(['has', 'lacks'])('finds the value of a field that %s an appearance', async (kind) => {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('tenant');
  field.setText('Ingrid');
  field.addToPage(pdf.addPage([300, 200]), { x: 50, y: 100, height: 14, textColor: RED });
  if (kind === 'lacks') field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));

  expectOverRedInk(await openPdf(pdf), 'Ingrid');
});

it('keeps the text of a page that has a field and inherits its fonts', async () => {
  const pdf = await bareFontPdf([{ text: 'Ключ', fontName: 'ArialMT', kind: 'TrueType' }]);
  const page = pdf.getPage(0);
  pdf.getForm().createTextField('tenant').addToPage(page, { x: 200, y: 5, height: 14 });
  pdf.catalog.Pages().set(PDFName.of('Resources'), page.node.get(PDFName.of('Resources'))!);
  page.node.delete(PDFName.of('Resources'));
  const document = await openPdf(pdf);

  expect([document.readText(0).text, ...document.readPlainTexts(0)]).toEqual(['Ключ', 'Ключ']);
});

it('copies a hyphenated word whole, and marks it on both lines', async () => {
  const page = await typeset('(Pay the de-) Tj 0 -12 Td (posit today) Tj');

  expect(rangeText(page, wholeRange(page))).toBe('Pay the deposit today');
  expect(rangeRects(page, findInText(page.text, 'deposit')[0])).toHaveLength(2);
});

it('keeps a raised figure in its line', async () => {
  const page = await typeset('(45 m) Tj /F 6 Tf 22.3 6 Td (2) Tj /F 10 Tf 6 -6 Td (or so) Tj');

  expect(page.text).toBe('45 m2 or so');
});

it('drops a space that takes no room after a ligature, and keeps a real one', async () => {
  const page = await typeset('[(The ofX ) 278 (ce wiX code)] TJ', { X: 'fi' });

  expect(page.text).toBe('The office wifi code');
});

it('joins an accent to the letter over which it is printed', async () => {
  const page = await typeset('[(f) -110 (\\250) 443 (ur `you`)] TJ');

  expect(page.text.normalize()).toBe('für `you`');
});

it('reads Arabic from the right, with the letters of a ligature in their order', async () => {
  const page = await typeset('(ABC) Tj', { A: 'م', B: 'لا', C: 'س' });
  const [first] = rangeRects(page, { start: 0, end: 1 });

  expect(page.text).toBe('سلام');
  expect(page.runs).toHaveLength(1);
  expect(first.leftPt).toBeCloseTo(50 + 2 * 6.67, 0);
});

it('reads a Hebrew phrase in its own order inside an English line', async () => {
  const page = await typeset('(we call it AB CD in our town) Tj', {
    A: 'ד',
    B: 'ג',
    C: 'ב',
    D: 'א',
  });

  expect(page.text.split(' ').slice(2, 6)).toEqual(['it', 'אב', 'גד', 'in']);
});

it('puts no space inside a Hindi word whose syllables take two glyphs', async () => {
  const syllable = (hex: string) => `/Span <</ActualText <FEFF${hex}>>> BDC (i) Tj (n) Tj EMC`;
  const word = `${syllable('0915093F')} ${syllable('0930093E')}`;
  const page = await typeset(`(A ) Tj ${word}`, { A: 'न' });

  expect(page.text).toBe('न किरा');
});

it('reads past a damaged page', async () => {
  const pdf = await numberedPdf(3);
  pdf.context.delete(pdf.getPage(1).ref);
  const document = await openPdf(pdf);

  expect([0, 1, 2].map((index) => document.readPlainTexts(index)[0])).toEqual([
    'Page 1',
    '',
    'Page 3',
  ]);
});
