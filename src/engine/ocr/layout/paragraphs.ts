import type { ReadParagraph, ReadWord } from '@/domain/ocr';

import { isUnspaced } from '../../pageText/words';
import {
  gapBetween,
  joinPieces,
  median,
  type Piece,
  type Row,
  startsSmall,
  widthOf,
} from './pieces';
import { lineText } from './spell';

// All in heights of the line.
const CELL_GAP = 2;
const EXTRA_GAP = 0.45;
const WIDEST_LEADING = 1.6;
const INDENT = 0.8;
const RAGGED_EDGE = 1.5;
// Shorter lines that start with capitals are an address or a list.
const NARROWEST_PROSE = 13;
const MOST_SIZE_RATIO = 1.3;

const LIST_MARKER = /^([•▪■●◦*–—«»+-]|\(?(\d{1,3}(\.\d{1,2})*|[a-z]|[ivx]{2,4})[.)])$/;
const ENDS_IN_AMOUNT = /\d[.,]\d\d ?[^\s.,;]{0,3}$/;
const ENDS_SENTENCE = /[.!?:。！？।]["”’)]?$/;

interface Line extends Piece {
  hasCells: boolean;
}

function toLine(row: Row): Line {
  const line = joinPieces(row);
  const isCell = (piece: Piece, index: number) =>
    index > 0 && piece.leftPt - row[index - 1].rightPt > line.heightPt * CELL_GAP;
  return { ...line, hasCells: row.some(isCell) };
}

const isMidSentence = (before: ReadWord[], after: ReadWord[]) =>
  !ENDS_SENTENCE.test(before[before.length - 1].text) && startsSmall(after);

/** Whether `upper` ended only because it was full. */
function wraps(upper: Line, lower: Line, edgePt: number, isFirstLine: boolean): boolean {
  const { heightPt } = upper;
  const [first] = lower.words;
  if (lower.hasCells || LIST_MARKER.test(first.text)) return false;
  const roomPt = edgePt - upper.rightPt;
  const neededPt = isUnspaced(first.text[0]) ? heightPt : first.widthPt;
  const isFull = roomPt < neededPt + heightPt * RAGGED_EDGE;
  const endsInAmount = ENDS_IN_AMOUNT.test(lineText(upper.words));
  if (isMidSentence(upper.words, lower.words)) {
    return !(upper.hasCells && endsInAmount) && (isFull || roomPt < widthOf(upper));
  }
  const sizeRatio = Math.max(heightPt / lower.heightPt, lower.heightPt / heightPt);
  // After a first line it may be the hanging indent of a list.
  const isIndented = !isFirstLine && Math.abs(lower.leftPt - upper.leftPt) > heightPt * INDENT;
  const isProse = !upper.hasCells && !endsInAmount && widthOf(upper) > heightPt * NARROWEST_PROSE;
  return isFull && isProse && !isIndented && sizeRatio < MOST_SIZE_RATIO;
}

function paragraphsOf(column: Row[]): ReadParagraph[] {
  const lines = column.map(toLine);
  const gaps = lines.slice(1).map((line, index) => gapBetween(lines[index], line) / line.heightPt);
  const middleGap = median(gaps);
  const leading = Math.min(WIDEST_LEADING, median(gaps.filter((gap) => gap <= middleGap)));

  const paragraphs: ReadParagraph[] = [{ lines: [lines[0].words], after: 'gap' }];
  gaps.forEach((gap, index) => {
    const [upper, lower] = [lines[index], lines[index + 1]];
    const open = paragraphs[paragraphs.length - 1].lines;
    // The margin is taken from the lines nearby, as a photographed page is seldom square.
    const near = lines.slice(Math.max(0, index - 5), index + 6);
    const edgePt = Math.max(...near.map(({ rightPt }) => rightPt));
    const slack = isMidSentence(upper.words, lower.words) ? 2 * EXTRA_GAP : EXTRA_GAP;
    const isApart = gap > leading + slack;
    if (!isApart && wraps(upper, lower, edgePt, open.length === 1)) open.push(lower.words);
    else paragraphs.push({ lines: [lower.words], after: isApart ? 'gap' : 'lineBreak' });
  });
  return paragraphs;
}

export function intoParagraphs(columns: Row[][]): ReadParagraph[] {
  const paragraphs: ReadParagraph[] = [];
  for (const column of columns) {
    const [first, ...rest] = paragraphsOf(column);
    const before = paragraphs.at(-1)?.lines ?? [];
    const carriesOn = before.length > 1 && isMidSentence(before[before.length - 1], first.lines[0]);
    paragraphs.push(carriesOn ? { ...first, after: 'nothing' } : first, ...rest);
  }
  return paragraphs;
}
