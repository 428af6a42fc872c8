import type { ShownTable } from '@/domain/word';
import { clamp } from '@/utils/numbers';

import { children, type XmlElement } from '../../../xml/tree';
import { lengthPt, numberOf } from '../../format/values';
import { type Branch, paragraphsIn } from '../body/outline';

// A letter of a bold heading, as a share of the type's size.
const LETTER_SHARE = 0.56;
const LONGEST_UNBROKEN_WORD = 16;
// Sentences in a column narrower than this many letters are hard to follow.
const LETTERS_OF_PROSE = 17;
const LINES_OF_A_SHORT_CELL = 3;
const LONGEST_LABEL = 36;
// A whole line has spaces and narrow letters in it.
const LINE_SHARE = 0.85;
const [SMALLEST_PT, USUAL_PT, LARGEST_PT] = [9, 11, 16];
const EMPTY_CELL_PT = 26;
const CELL_PADDING_PT = 10;
const TEXT_WIDTH_PT = 460;
const TEXT = /<(?:[\w.-]+:)?(?:t(?:\s[^>]*)?>([^<]*)|(?:br|tab)\/>)/g;

// Two East Asian letters are as wide as a short word.
const WIDE_LETTERS = /[\u2e80-\ud7ff]{1,2}/g;
const SHOWS_A_BLOCK = /(note|comment)Reference\s|txbxContent/;
const SHOWS_A_PICTURE = /[<:](drawing|pict|object)[\s>]/;

const wordsIn = (cell: Branch) =>
  paragraphsIn(cell)
    .map(({ content }) =>
      Array.from(content.xml.matchAll(TEXT), ([, text]) => text ?? ' ').join(''),
    )
    .map((line) =>
      line
        .replace(WIDE_LETTERS, 'wide ')
        .trim()
        .split(/[ \t]+|(?=-)/),
    );

function leastWidthPt(cell: Branch): number {
  const lines = wordsIn(cell);
  const longestLine = lines.reduce((most, words) => Math.max(most, words.join(' ').length), 0);
  // People stack labels in one cell and figures in the next. A wrapped label would part them.
  let letters =
    lines.length > LINES_OF_A_SHORT_CELL && longestLine <= LONGEST_LABEL
      ? LINE_SHARE * longestLine
      : 0;
  for (const words of lines) {
    const longest = words.reduce((most, { length }) => Math.max(most, length), 0);
    const prose = Math.min(words.join(' ').length / LINES_OF_A_SHORT_CELL, LETTERS_OF_PROSE);
    letters = Math.max(letters, Math.min(longest + 0.5, LONGEST_UNBROKEN_WORD), prose);
  }
  for (const { content } of paragraphsIn(cell)) {
    if (SHOWS_A_BLOCK.test(content.xml)) letters = Math.max(letters, LETTERS_OF_PROSE);
    else if (SHOWS_A_PICTURE.test(content.xml)) letters = Math.max(letters, LETTERS_OF_PROSE / 2);
  }
  const halfPoints = /[<:]sz\s[^>]*?(\d+)/.exec(paragraphsIn(cell)[0]?.content.xml ?? '')?.[1];
  const sizePt = clamp(Number(halfPoints) / 2 || USUAL_PT, SMALLEST_PT, LARGEST_PT);
  return letters < 1 ? 0 : letters * LETTER_SHARE * sizePt;
}

export interface SampledRow {
  properties: XmlElement | undefined;
  cells: { cell: Branch; properties: XmlElement | undefined }[];
}

/** Guesses from the raw text how narrow each column can get, so that no paragraph is parsed. */
export function measureColumns(grid: XmlElement | undefined, rows: SampledRow[]) {
  const least: number[] = [];
  const spanning: { column: number; span: number; needPt: number }[] = [];
  for (const row of rows) {
    let column = clamp(numberOf(row.properties, 'gridBefore') ?? 0, 0, 63);
    for (const { cell, properties } of row.cells) {
      const span = Math.round(clamp(numberOf(properties, 'gridSpan') ?? 1, 1, 63));
      spanning.push({ column, span, needPt: leastWidthPt(cell) });
      column += span;
    }
    while (least.length < column) least.push(0);
  }
  const stated = children(grid, 'gridCol');
  const columns: ShownTable['columns'] = least.map((leastPt, index) => {
    // Some programs write a grid of 100 twips for each column, and leave the rest to Word.
    const isSet = stated.some((one) => (lengthPt(one, 'w') ?? 0) > EMPTY_CELL_PT / 2);
    const widthPt = (isSet && lengthPt(stated[index], 'w')) || TEXT_WIDTH_PT / least.length;
    return { widthPt: Math.abs(widthPt), leastPt };
  });

  for (const { column, span, needPt } of spanning.sort((one, other) => one.span - other.span)) {
    const covered = columns.slice(column, column + span);
    const sumOf = (name: 'widthPt' | 'leastPt') => covered.reduce((sum, one) => sum + one[name], 0);
    const widthPt = sumOf('widthPt');
    const wantedPt = needPt
      ? needPt + CELL_PADDING_PT
      : Math.min(widthPt, EMPTY_CELL_PT + CELL_PADDING_PT);
    const lackingPt = Math.max(0, wantedPt - sumOf('leastPt'));
    for (const one of covered) one.leastPt += (lackingPt * one.widthPt) / widthPt;
  }
  return columns;
}
