import type { PageText } from '@/domain/pageText';

import type { Pdfium, Pointer } from '../pdfium';
import { createMeasurer } from './boxes';
import { LINE_END_HYPHEN, SPACE, withTextPage, type Line } from './characters';
import { findLines } from './lines';
import { joinIntoRuns, type Glyph } from './runs';

type OnPlaced = (index: number, start: number, end: number) => void;

const isAccent = (code: number) => code >= 0x300 && code <= 0x36f;

function spell(lines: Line[], codes: number[], onPlaced?: OnPlaced) {
  let lineStart = 0;
  const texts = lines.map((line) => {
    let text = '';
    for (const index of line) {
      const start = lineStart + text.length;
      if (index === SPACE) text += ' ';
      else {
        text += codes[index] === LINE_END_HYPHEN ? '-' : String.fromCodePoint(codes[index]);
        onPlaced?.(index, start, lineStart + text.length);
      }
    }
    lineStart += text.length + 1;
    return text;
  });
  return texts.join('\n');
}

export const readPlainText = (pdfium: Pdfium, page: Pointer): string =>
  withTextPage(pdfium, page, ({ textPage, codes }) =>
    spell(findLines(codes, createMeasurer(pdfium, page, textPage)), codes),
  );

export const readText = (pdfium: Pdfium, page: Pointer): PageText =>
  withTextPage(pdfium, page, ({ textPage, codes }) => {
    const measurer = createMeasurer(pdfium, page, textPage);
    const glyphs: Glyph[] = [];
    let lastIndex = 0;
    const text = spell(findLines(codes, measurer), codes, (index, start, end) => {
      const last = glyphs.at(-1);
      const isPart = isAccent(codes[index]) || measurer.sharesBox(lastIndex, index);
      if (last?.end === start && isPart) last.end = end;
      else glyphs.push({ box: measurer.boxOf(index), start, end });
      lastIndex = index;
    });
    return { text, runs: joinIntoRuns(text, glyphs) };
  });
