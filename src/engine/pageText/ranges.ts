import type { PageRegion } from '@/domain/openPdf';
import {
  endOfRun,
  turnPoint,
  type PageText,
  type TextPoint,
  type TextQuad,
  type TextRange,
  type TextRun,
} from '@/domain/pageText';

/** A line across the text, between two characters. */
export interface Caret {
  top: TextPoint;
  foot: TextPoint;
}

/** Part of a line, on its own axes. */
interface Strip extends Pick<TextRun, 'angleDeg' | 'topPt' | 'bottomPt'> {
  leftPt: number;
  rightPt: number;
}

// In heights of the line. A wider gap is one between columns, and stays unmarked.
const WIDEST_BRIDGED_GAP = 1.5;
const BROKEN_WORD = /([^\s\d])[-\u00ad]\n(?=(.))/g;

export const wholeRange = ({ text }: Pick<PageText, 'text'>): TextRange => ({
  start: 0,
  end: text.length,
});

/** The text to copy. A word that was broken at the end of a line is whole again. */
export const rangeText = ({ text }: Pick<PageText, 'text'>, { start, end }: TextRange): string =>
  text
    .slice(start, end)
    .replace(BROKEN_WORD, (broken: string, before: string, after: string) =>
      after === after.toUpperCase() ? broken : before,
    );

const runsIn = ({ runs }: PageText, { start, end }: TextRange) =>
  runs.filter((run) => Math.max(start, run.start) < Math.min(end, endOfRun(run)));

const edgeAt = ({ start, edgesPt }: TextRun, offset: number) =>
  edgesPt[Math.min(Math.max(offset - start, 0), edgesPt.length - 1)];

function isSameLine(a: Strip, b: Strip) {
  const heightPt = Math.min(a.bottomPt - a.topPt, b.bottomPt - b.topPt);
  const sharedPt = Math.min(a.bottomPt, b.bottomPt) - Math.max(a.topPt, b.topPt);
  const gapPt = Math.max(a.leftPt, b.leftPt) - Math.min(a.rightPt, b.rightPt);
  return (
    a.angleDeg === b.angleDeg && sharedPt > heightPt / 2 && gapPt < heightPt * WIDEST_BRIDGED_GAP
  );
}

function stripsOf(page: PageText, range: TextRange) {
  const strips: Strip[] = [];
  for (const run of runsIn(page, range)) {
    const { angleDeg, topPt, bottomPt } = run;
    const ends = [edgeAt(run, range.start), edgeAt(run, range.end)];
    const [leftPt, rightPt] = [Math.min(...ends), Math.max(...ends)];
    const strip = { angleDeg, topPt, bottomPt, leftPt, rightPt };
    const last = strips[strips.length - 1];
    if (last && isSameLine(last, strip)) {
      last.leftPt = Math.min(last.leftPt, leftPt);
      last.rightPt = Math.max(last.rightPt, rightPt);
      last.topPt = Math.min(last.topPt, topPt);
      last.bottomPt = Math.max(last.bottomPt, bottomPt);
    } else strips.push(strip);
  }
  return strips;
}

/** One shape for each line of a range, turned as its text is. */
const rangeQuads = (page: PageText, range: TextRange): TextQuad[] =>
  stripsOf(page, range).map(({ angleDeg, leftPt, topPt, rightPt, bottomPt }) => [
    turnPoint({ xPt: leftPt, yPt: topPt }, angleDeg),
    turnPoint({ xPt: rightPt, yPt: topPt }, angleDeg),
    turnPoint({ xPt: rightPt, yPt: bottomPt }, angleDeg),
    turnPoint({ xPt: leftPt, yPt: bottomPt }, angleDeg),
  ]);

/** One upright rectangle around each line of a range. */
export const rangeRects = (page: PageText, range: TextRange): PageRegion[] =>
  rangeQuads(page, range).map((quad) => {
    const [xs, ys] = [quad.map(({ xPt }) => xPt), quad.map(({ yPt }) => yPt)];
    const [leftPt, topPt] = [Math.min(...xs), Math.min(...ys)];
    return { leftPt, topPt, widthPt: Math.max(...xs) - leftPt, heightPt: Math.max(...ys) - topPt };
  });

function caretIn(run: TextRun, offset: number): Caret {
  const xPt = edgeAt(run, offset);
  return {
    top: turnPoint({ xPt, yPt: run.topPt }, run.angleDeg),
    foot: turnPoint({ xPt, yPt: run.bottomPt }, run.angleDeg),
  };
}

/** Where a selection's handles stand. Null for a range of nothing but white space. */
export function rangeEnds(page: PageText, range: TextRange): { start: Caret; end: Caret } | null {
  const runs = runsIn(page, range);
  if (runs.length === 0) return null;
  return { start: caretIn(runs[0], range.start), end: caretIn(runs[runs.length - 1], range.end) };
}
