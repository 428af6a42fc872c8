import type { Measurer } from '../text/boxes';
import { type Line, SPACE } from '../text/characters';

const LEAST_LETTERS = 5;
const LEAST_LONE_SHARE = 0.5;
// Times the gap between letters.
const NARROWEST_SPACE = 1.4;
// In heights of the line. Letters further apart head the columns of a table.
const WIDEST_GAP = 0.75;
const CASED_LETTER = /[\p{Lu}\p{Ll}]/u;

/** PDFium takes each letter of a spaced-out title for a word. This gives the words back. */
export function joinSpacedLetters(
  line: Line,
  codes: number[],
  { boxOf, isGuessed }: Measurer,
): Line {
  const isLone = (index: number, at: number) =>
    index !== SPACE &&
    (line[at - 1] ?? SPACE) === SPACE &&
    (line[at + 1] ?? SPACE) === SPACE &&
    CASED_LETTER.test(String.fromCodePoint(codes[index]));
  const letters = line.filter((index) => index !== SPACE);
  if (line.filter(isLone).length < Math.max(LEAST_LETTERS, letters.length * LEAST_LONE_SHARE))
    return line;

  const gapBetween = (left: number, right: number) => boxOf(right).leftPt - boxOf(left).rightPt;
  const gapsPt = letters.slice(1).map((index, at) => gapBetween(letters[at], index));
  const usualPt = gapsPt.sort((a, b) => a - b)[gapsPt.length >> 1];
  const { topPt, bottomPt } = boxOf(letters[0]);
  if (usualPt > (bottomPt - topPt) * WIDEST_GAP) return line;
  const isTrueSpace = (at: number) =>
    gapBetween(line[at - 1], line[at + 1]) > usualPt * NARROWEST_SPACE ||
    codes
      .slice(line[at - 1] + 1, line[at + 1])
      .some((_, step) => !isGuessed(line[at - 1] + 1 + step));
  return line.filter((index, at) => index !== SPACE || isTrueSpace(at));
}
