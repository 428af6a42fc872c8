import * as fontkit from 'fontkit';
import { expect, onTestFinished, test } from 'vitest';

import type { Engine } from '@/domain/engine';
import type { StoredPath } from '@/domain/ports/files';
import { buildBlankFont } from '@/engine/ocr/layer/blankFont';
import { arrange } from '@/engine/ocr/layout/arrange';
import { findInText } from '@/engine/pageText/find';
import { rangeRects } from '@/engine/pageText/ranges';

import { pdfJsTextsOf, withHiddenText } from '../../support/hiddenText';
import { awkwardPdf } from '../../support/markedPdfs';
import { jpegObject, photoJpeg, picturePdf } from '../../support/picturePdfs';
import { LETTER_PT, LINE_PT, placed, printed, TWO_COLUMNS } from '../../support/printedLines';

async function open(engine: Engine, path: StoredPath) {
  const pdf = await engine.openPdf(path);
  onTestFinished(() => pdf.close());
  return pdf;
}

test('a word lies on its picture on turned and cropped pages, whatever matrix they leave set', async () => {
  const source = await (await awkwardPdf([0, 90, 180, 270], '2 0 0 3 40 50 cm')).save();
  const { engine, target } = await withHiddenText(
    source,
    arrange(placed(printed(60, 90, 'a tidy garden'))),
  );

  const pdf = await open(engine, target);
  for (const pageIndex of pdf.pages.keys()) {
    const page = await pdf.readText(pageIndex);
    expect(page.text).toBe('a tidy garden');
    expect(rangeRects(page, findInText(page.text, 'garden')[0])).toEqual([
      {
        leftPt: expect.closeTo(60 + 7 * LETTER_PT, 0),
        topPt: expect.closeTo(90, 0),
        widthPt: expect.closeTo(6 * LETTER_PT, 0),
        heightPt: expect.closeTo(LINE_PT, 0),
      },
    ]);
  }
});

test('PDFium and pdf.js give every script back, with single spaces however wide the gaps', async () => {
  const lines = [
    'I   pay  the rent    (monthly) \\',
    'Łódź crème Việt',
    '合同签字𠮷 OK',
    '한국어 서명',
    'नमस्ते किताब',
  ];
  const source = await (await awkwardPdf([0])).save();
  const { engine, target, bytes } = await withHiddenText(
    source,
    arrange(placed(printed(20, 20, ...lines))),
  );

  const wanted = [lines.join('\n').replace(/ +/g, ' ')];
  expect(await (await open(engine, target)).readPlainTexts(0)).toEqual(wanted);
  expect(await pdfJsTextsOf(bytes)).toEqual(wanted);
});

test('two columns are copied one after the other', async () => {
  const source = await (await awkwardPdf([90])).save();
  const { engine, target } = await withHiddenText(source, arrange(placed(TWO_COLUMNS)));

  const [text] = await (await open(engine, target)).readPlainTexts(0);
  expect(text).toContain('when the\ntides allowed a crane to stand on\nthe slipway for six hours');
});

test('the picture keeps its bytes, and the page looks the same', async () => {
  const source = picturePdf(jpegObject('', 64));
  const made = await withHiddenText(source, arrange(placed(printed(20, 20, 'unseen words'))));

  const look = async (path: StoredPath) =>
    (await open(made.engine, path)).renderPage({ pageIndex: 0, widthPx: 300 });
  expect(Buffer.from(made.bytes).includes(Buffer.from(photoJpeg(64)))).toBe(true);
  expect(await look(made.target)).toBe(await look(made.source));
});

test('another font reader finds the blank glyph’s bounds', () => {
  const { bbox, advanceWidth } = (fontkit.create(buildBlankFont()) as fontkit.Font).getGlyph(1)!;

  expect({ ...bbox, advanceWidth }).toEqual({
    minX: 0,
    minY: -200,
    maxX: 500,
    maxY: 800,
    advanceWidth: 500,
  });
});
