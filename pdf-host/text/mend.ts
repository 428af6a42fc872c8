// Each function changes a line, or its characters' codes, in place.
import type { Measurer } from './boxes';
import { SPACE, type Line } from './characters';
import { isRightToLeft } from './runs';

// As PDFium spells the ligatures that have a code point of their own, which it gets right.
const IN_READING_ORDER = /^(\u0644[\u0622\u0623\u0625\u0627]|\u0627\u0644\u0644\u0647)$/;

const LOOSE_ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸˛';
const JOINED_ACCENTS =
  '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328';
const JOINED_BY_LOOSE = new Map(
  [...LOOSE_ACCENTS].map((accent, index) => [
    accent.charCodeAt(0),
    JOINED_ACCENTS.charCodeAt(index),
  ]),
);
const DOTLESS_I = 0x131;

export const isLooseAccent = (code: number) =>
  (code > 0x7f || code === 0x60) && JOINED_BY_LOOSE.has(code);

/** In turning a right-to-left line round, PDFium also turns the letters inside each ligature. */
export function mendLigatures(line: Line, codes: number[], { sharesBox }: Measurer) {
  for (let start = 0, end = 1; start < line.length; start = end++) {
    if (!isRightToLeft(codes[line[start]])) continue;
    while (isRightToLeft(codes[line[end]]) && sharesBox(line[start], line[end])) end++;
    const letters = line.slice(start, end);
    const spelling = letters.map((index) => String.fromCodePoint(codes[index])).join('');
    if (!IN_READING_ORDER.test(spelling)) line.splice(start, letters.length, ...letters.reverse());
  }
}

/** TeX and older presses print an accent over a bare letter, so that "für" reads "f¨ur". */
export function mendAccents(line: Line, codes: number[], { boxOf }: Measurer) {
  for (let place = 0; place < line.length; place++) {
    const accent = line[place];
    if (!isLooseAccent(codes[accent])) continue;
    const middlePt = (boxOf(accent).leftPt + boxOf(accent).rightPt) / 2;
    const letter = [line[place + 1], line[place - 1]].find(
      (index = SPACE) =>
        index !== SPACE && boxOf(index).leftPt < middlePt && middlePt < boxOf(index).rightPt,
    );
    if (letter === undefined) continue;
    codes[accent] = JOINED_BY_LOOSE.get(codes[accent])!;
    if (codes[letter] === DOTLESS_I) codes[letter] = 'i'.charCodeAt(0);
    if (letter === line[place + 1]) line.splice(place, 2, letter, accent);
  }
}

/** In a line that is mostly Latin, PDFium gives the words of a Hebrew phrase from left to right. */
export function mendPhrases(line: Line, codes: number[], { boxOf }: Measurer) {
  for (let start = 0, end = 0; start < line.length; start = ++end) {
    const words: Line[] = [];
    for (let from = start; isRightToLeft(codes[line[from]]); from = end + 1) {
      if (words.length > 0 && boxOf(line[from]).leftPt < boxOf(words[0][0]).leftPt) break;
      for (end = from; isRightToLeft(codes[line[end]]);) end++;
      words.unshift(line.slice(from, end));
      if (line[end] !== SPACE) break;
    }
    if (words.length > 1) {
      line.splice(start, end - start, ...words.flatMap((word) => [SPACE, ...word]).slice(1));
    }
  }
}
