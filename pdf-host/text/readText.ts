import type { PageText } from '@/domain/pageText';

import type { Pdfium, Pointer } from '../pdfium';
import { createMeasurer, type Box } from './boxes';
import { withTextPage } from './characters';
import { joinIntoRuns, type Glyph } from './runs';

// PDFium puts this for a hyphen that ends a line, and gives no line break after it.
const LINE_END_HYPHEN = 2;
const LINE_FEED = 10;

const isBlank = (code: number) =>
  code === 32 || (code >= 9 && code <= 13) || code === 0xa0 || (code >= 0x2000 && code <= 0x200a);
const isUnknown = (code: number) => code < 32 || code === 0xfffe || code === 0xffff;

/** Sets the characters out with single spaces and line feeds, and tells where each has come to be. */
function spell(codes: number[], onPlaced?: (index: number, start: number, end: number) => void) {
  let text = '';
  let gap = '';
  codes.forEach((code, index) => {
    if (code === LINE_FEED) gap = '\n';
    else if (isBlank(code)) gap ||= ' ';
    else if (code === LINE_END_HYPHEN || !isUnknown(code)) {
      if (text) text += gap;
      const start = text.length;
      text += code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(code);
      gap = code === LINE_END_HYPHEN ? '\n' : '';
      onPlaced?.(index, start, text.length);
    }
  });
  return text;
}

const isSameBox = (a: Box, b: Box) =>
  a.leftPt === b.leftPt && a.rightPt === b.rightPt && a.topPt === b.topPt;

export const readPlainText = (pdfium: Pdfium, page: Pointer): string =>
  withTextPage(pdfium, page, ({ codes }) => spell(codes));

export const readText = (pdfium: Pdfium, page: Pointer): PageText =>
  withTextPage(pdfium, page, ({ textPage, codes }) => {
    const measure = createMeasurer(pdfium, page, textPage);
    const glyphs: Glyph[] = [];
    const text = spell(codes, (index, start, end) => {
      const [box, last] = [measure(index), glyphs.at(-1)];
      if (last?.end === start && isSameBox(last.box, box)) last.end = end;
      else glyphs.push({ box, start, end });
    });
    return { text, runs: joinIntoRuns(text, glyphs) };
  });
