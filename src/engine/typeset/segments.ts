import { hyphenWidthAt } from './breaks';
import { type MeasuredText, type Run, runIndexAt } from './runs';
import { beforeSpaces } from './takeLine';
import type { Line } from './types';

const IDEOGRAPH = /[\u3040-\u30ff\u3400-\u9fff]/;

/** The part of a run that lies on one line. */
export interface Segment {
  run: Run;
  level: number;
  start: number;
  end: number;
  leftPt: number;
  widthPt: number;
  /** What justifying adds to each space, and to each letter. */
  wordSpacingPt: number;
  letterSpacingPt: number;
  leader: string | undefined;
  isHyphenated: boolean;
}

/** In the order of typing, without the spaces at the line's end, and not yet placed. */
export function segmentsOf(measured: MeasuredText, line: Line): Segment[] {
  const { text, runs, pens } = measured;
  const last = beforeSpaces(text, line.start, line.end);
  const segments: Segment[] = [];
  let tabCount = 0;
  for (let index = runIndexAt(runs, line.start); runs[index]?.start < last; index++) {
    const run = runs[index];
    const start = Math.max(run.start, line.start);
    const end = Math.min(run.end, last);
    const tab = run.kind === 'tab' ? line.tabs[tabCount++] : undefined;
    const hyphenPt = end === line.end ? hyphenWidthAt(measured, end) : 0;
    segments.push({
      run,
      level: run.level,
      start,
      end,
      leftPt: 0,
      widthPt: tab ? tab.widthPt : pens[end] - pens[start] + hyphenPt,
      wordSpacingPt: 0,
      letterSpacingPt: 0,
      leader: tab?.leader,
      isHyphenated: hyphenPt > 0,
    });
  }
  return segments;
}

function countSpaces({ text }: MeasuredText, start: number, end: number) {
  let count = 0;
  for (let at = text.indexOf(' ', start); at >= 0 && at < end; at = text.indexOf(' ', at + 1)) {
    count++;
  }
  return count;
}

function countLetters({ pens }: MeasuredText, start: number, end: number) {
  let count = 0;
  for (let at = start; at < end; at++) if (pens[at + 1] > pens[at]) count++;
  return count;
}

/**
 * Shares spare room out over what follows the last tab: between words, or between letters in
 * Chinese, Japanese and distributed text. Gives how much of it was used.
 */
export function stretchSegments(
  measured: MeasuredText,
  segments: Segment[],
  sparePt: number,
  isDistributed: boolean,
): number {
  const afterTab = segments.map(({ run }) => run.kind).lastIndexOf('tab') + 1;
  const texts = segments.slice(afterTab).filter(({ run }) => run.kind === 'text');
  const hasIdeographs = ({ start, end }: Segment) =>
    IDEOGRAPH.test(measured.text.slice(start, end));
  const isByLetter =
    (isDistributed || (!measured.isCommon && texts.some(hasIdeographs))) &&
    texts.every(({ level }) => level % 2 === 0);
  const count = isByLetter ? countLetters : countSpaces;
  const counts = texts.map(({ start, end }) => count(measured, start, end));
  // The last letter's share hangs past the line's end.
  const gapCount = counts.reduce((sum, one) => sum + one, isByLetter ? -1 : 0);
  if (gapCount < 1) return 0;
  texts.forEach((segment, index) => {
    segment[isByLetter ? 'letterSpacingPt' : 'wordSpacingPt'] = sparePt / gapCount;
    segment.widthPt += (counts[index] * sparePt) / gapCount;
  });
  return sparePt;
}

/** Where an offset of the text lies in a placed segment, or the segment's nearer end. */
export function xAt(measured: MeasuredText, segment: Segment, offset: number): number {
  const { start, end, leftPt, widthPt } = segment;
  const at = Math.max(start, offset);
  const alongPt =
    at >= end
      ? widthPt
      : measured.pens[at] -
        measured.pens[start] +
        segment.wordSpacingPt * countSpaces(measured, start, at) +
        segment.letterSpacingPt * countLetters(measured, start, at);
  return segment.level % 2 === 1 ? leftPt + widthPt - alongPt : leftPt + alongPt;
}
