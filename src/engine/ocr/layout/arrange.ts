import type { ReadParagraph, ReadWord } from '@/domain/ocr';

import { intoColumns } from './columns';
import { intoParagraphs } from './paragraphs';
import { intoPieces, joinPieces, median, type Piece, type Row } from './pieces';

// A line that is turned further than this from the rest is a stamp, or a note up the margin.
const MOST_SLANT_DEG = 25;

/** From -180 up to 180. */
const angleFrom = (baseDeg: number, angleDeg: number) =>
  ((((angleDeg - baseDeg) % 360) + 540) % 360) - 180;

export const runAlike = (aDeg: number, bDeg: number) =>
  Math.abs(angleFrom(aDeg, bDeg)) <= MOST_SLANT_DEG;

/** A line runs as its first word does, and counts once for each word. */
export function commonestAngle(lines: ReadWord[][]): number {
  const angles = lines.flatMap((words) => words.map(() => words[0].angleDeg));
  const [largest] = [0, 45, 90, 135, 180, 225, 270, 315]
    .map((baseDeg) => angles.filter((angleDeg) => runAlike(baseDeg, angleDeg)))
    .sort((a, b) => b.length - a.length);
  return largest[0] + median(largest.map((angleDeg) => angleFrom(largest[0], angleDeg)));
}

/** Puts lines that come in any order into reading order: column by column, and a table by rows. */
export function arrange(lines: ReadWord[][]): ReadParagraph[] {
  if (lines.length === 0) return [];
  const angleDeg = commonestAngle(lines);
  const isInBody = ([first]: ReadWord[]) => runAlike(angleDeg, first.angleDeg);
  const pieces = lines.filter(isInBody).flatMap((line) => intoPieces(line, angleDeg));
  return [
    ...intoParagraphs(intoColumns(pieces)),
    ...arrange(lines.filter((line) => !isInBody(line))),
  ];
}

const liesUnder = (upper: Piece, lower: Piece) =>
  upper.words[0].angleDeg === lower.words[0].angleDeg && lower.middlePt > upper.middlePt;

/** Finds the paragraphs of lines that are in reading order already, as a PDF's own are. */
export function arrangeAsGiven(lines: ReadWord[][]): ReadParagraph[] {
  const columns: Row[][] = [];
  let last: Piece | undefined;
  for (const words of lines) {
    const row = intoPieces(words, words[0].angleDeg);
    const line = joinPieces(row);
    if (!last || !liesUnder(last, line)) columns.push([]);
    columns[columns.length - 1].push(row);
    last = line;
  }
  return intoParagraphs(columns);
}
