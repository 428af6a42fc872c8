import {
  turnPoint,
  type PageText,
  type TextPoint,
  type TextRange,
  type TextRun,
} from '@/domain/pageText';

import { wordAround } from './words';

// How far a finger may miss: about half a line of body text.
const USUAL_REACH_PT = 6;
// A finger past the end of a short line means that line, and not the long one above it.
const ACROSS_LINES_WEIGHT = 20;

interface Hit {
  run: TextRun;
  alongPt: number;
}

function nearestRun({ runs }: PageText, point: TextPoint, reachPt: number): Hit | null {
  let hit: Hit | null = null;
  let least = Infinity;
  for (const run of runs) {
    const { xPt, yPt } = run.angleDeg === 0 ? point : turnPoint(point, -run.angleDeg);
    const { edgesPt, topPt, bottomPt } = run;
    const firstPt = edgesPt[0];
    const lastPt = edgesPt[edgesPt.length - 1];
    const besidePt = Math.max(Math.min(firstPt, lastPt) - xPt, xPt - Math.max(firstPt, lastPt), 0);
    const acrossPt = Math.max(topPt - yPt, yPt - bottomPt, 0);
    if (besidePt > reachPt || acrossPt > reachPt) continue;
    // Where runs overlap, as close lines and watermarks do, the nearest middle decides.
    const offMiddlePt = Math.abs(yPt - (topPt + bottomPt) / 2);
    const distance = besidePt + acrossPt * ACROSS_LINES_WEIGHT + offMiddlePt;
    if (distance < least) [least, hit] = [distance, { run, alongPt: xPt }];
  }
  return hit;
}

function indexOfLeast(count: number, costOf: (index: number) => number) {
  let best = 0;
  for (let index = 1; index < count; index++) if (costOf(index) < costOf(best)) best = index;
  return best;
}

/** The nearest character that is not white space. */
function characterAt(text: string, { run: { start, edgesPt }, alongPt }: Hit) {
  const distanceTo = (index: number) => {
    if (text[start + index] === ' ') return Infinity;
    const [fromPt, toPt] = [edgesPt[index], edgesPt[index + 1]];
    return Math.abs(alongPt - (fromPt + toPt) / 2) - Math.abs(toPt - fromPt) / 2;
  };
  return start + indexOfLeast(edgesPt.length - 1, distanceTo);
}

export const isOnText = (page: PageText, point: TextPoint, reachPt = USUAL_REACH_PT): boolean =>
  nearestRun(page, point, reachPt) !== null;

/** What a long press selects. */
export function wordAt(
  page: PageText,
  point: TextPoint,
  reachPt = USUAL_REACH_PT,
): TextRange | null {
  const hit = nearestRun(page, point, reachPt);
  return hit && wordAround(page.text, characterAt(page.text, hit));
}

// An accent, or the second half of a character that takes two units.
const CONTINUES_A_CHARACTER = /[\u0300-\u036f\udc00-\udfff]/;

/** The offset to which a dragged handle goes, from anywhere. Null on a page without text. */
export function caretNear(page: PageText, point: TextPoint): number | null {
  const hit = nearestRun(page, point, Infinity);
  if (!hit) return null;
  const { start, edgesPt } = hit.run;
  const distanceTo = (index: number) =>
    CONTINUES_A_CHARACTER.test(page.text.charAt(start + index))
      ? Infinity
      : Math.abs(edgesPt[index] - hit.alongPt);
  return start + indexOfLeast(edgesPt.length, distanceTo);
}

// A stroke that begins in the margin is followed in this many steps, until it meets text.
const STROKE_STEPS = 16;

/** The whole words that a highlighter's stroke takes. Null when it meets none, and marks an area. */
export function draggedRange(
  page: PageText,
  from: TextPoint,
  to: TextPoint,
  reachPt = USUAL_REACH_PT,
): TextRange | null {
  let first = wordAt(page, from, reachPt);
  for (let step = 1; !first && step <= STROKE_STEPS; step++) {
    const share = step / STROKE_STEPS;
    const xPt = from.xPt + (to.xPt - from.xPt) * share;
    const yPt = from.yPt + (to.yPt - from.yPt) * share;
    const met = nearestRun(page, { xPt, yPt }, 0);
    if (met) first = wordAt({ text: page.text, runs: [met.run] }, from, Infinity);
  }
  const last = first && wordAt(page, to, Infinity);
  if (!first || !last) return null;
  return { start: Math.min(first.start, last.start), end: Math.max(first.end, last.end) };
}
