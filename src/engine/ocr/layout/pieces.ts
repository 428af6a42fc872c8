import type { ReadWord } from '@/domain/ocr';
import { turnPoint } from '@/domain/pageText';

/** Words side by side, measured on axes that are turned as the page's text is. */
export interface Piece {
  words: ReadWord[];
  leftPt: number;
  rightPt: number;
  middlePt: number;
  heightPt: number;
}

/** The pieces of one line across a column, from the left. */
export type Row = Piece[];

// In heights of the line. Anything wider may be the gap between two columns or two cells.
const WIDEST_SPACE = 1;
// Neither a digit, a sign nor punctuation.
const LETTERS = /[^\s!-@[-`{-¿×÷\u2000-\u2bff]/g;

export const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const countLetters = (text: string) => text.match(LETTERS)?.length ?? 0;

export const startsSmall = ([{ text }]: ReadWord[]) => text[0] !== text[0].toUpperCase();

export const widthOf = ({ leftPt, rightPt }: Piece) => rightPt - leftPt;

/** The bare paper between two lines. */
export const gapBetween = (upper: Piece, lower: Piece) =>
  lower.middlePt - upper.middlePt - (upper.heightPt + lower.heightPt) / 2;

export const joinPieces = (pieces: Piece[]): Piece => ({
  words: pieces.flatMap(({ words }) => words),
  leftPt: Math.min(...pieces.map(({ leftPt }) => leftPt)),
  rightPt: Math.max(...pieces.map(({ rightPt }) => rightPt)),
  middlePt: median(pieces.map(({ middlePt }) => middlePt)),
  heightPt: median(pieces.map(({ heightPt }) => heightPt)),
});

function measure(word: ReadWord, angleDeg: number): Piece {
  const { leftPt, topPt, widthPt, heightPt } = word;
  const half = turnPoint({ xPt: widthPt / 2, yPt: heightPt / 2 }, word.angleDeg);
  const { xPt, yPt } = turnPoint({ xPt: leftPt + half.xPt, yPt: topPt + half.yPt }, -angleDeg);
  const ends = { leftPt: xPt - widthPt / 2, rightPt: xPt + widthPt / 2 };
  return { words: [word], ...ends, middlePt: yPt, heightPt };
}

/** Cuts a line at its wide gaps. */
export function intoPieces(line: ReadWord[], angleDeg: number): Piece[] {
  const groups: Piece[][] = [];
  let last: Piece | undefined;
  for (const word of line) {
    const next = measure(word, angleDeg);
    const gapPt = last
      ? Math.max(next.leftPt - last.rightPt, last.leftPt - next.rightPt)
      : Infinity;
    if (gapPt > next.heightPt * WIDEST_SPACE) groups.push([]);
    groups[groups.length - 1].push((last = next));
  }
  return groups.map(joinPieces);
}
