import { SINGLE_LINE_PT } from '../../../office/word/format/paragraph';
import type { Line, LineMetrics } from '../../../typeset/types';
import type { Mark, SetParagraph } from '../content';
import { clearOf, freeStretches, type Stretch } from './obstacles';
import { type Region, SLACK_PT } from './types';

/** One line of a paragraph. A float in its middle parts it into several stretches. */
export interface TextLine {
  parts: Line<Mark>[];
  topPt: number;
  baselinePt: number;
  /** Of its letters. The spacing below them need not fit on the page. */
  bottomPt: number;
  nextTopPt: number;
  end: number;
  isLast: boolean;
}

// Where a line's height is forced on it, this share lies above the baseline.
const FORCED_ASCENT_SHARE = 0.8;

const heightOf = ({ ascentPt, descentPt, gapPt }: LineMetrics) => ascentPt + descentPt + gapPt;

function spaced({ format, gridPitchPt }: SetParagraph, line: Line<Mark>) {
  const { lineRule, linePt } = format;
  if (lineRule === 'exact')
    return { heightPt: linePt, ascentPt: linePt * FORCED_ASCENT_SHARE, belowPt: 0 };
  const ownPt = heightOf(line);
  const ascentPt = line.gapPt + line.ascentPt;
  const factor = lineRule === 'auto' ? linePt / SINGLE_LINE_PT : 1;
  const leastPt = lineRule === 'atLeast' ? linePt : 0;
  if (gridPitchPt > 0) {
    const count = Math.max(factor, Math.ceil((ownPt - SLACK_PT) / gridPitchPt));
    const heightPt = Math.max(leastPt, count * gridPitchPt);
    return { heightPt, ascentPt: ascentPt + (heightPt - ownPt) / 2, belowPt: 0 };
  }
  const extraPt = (factor - 1) * heightOf(line.text);
  const abovePt = extraPt < 0 ? extraPt : Math.max(0, leastPt - ownPt);
  return { heightPt: ownPt + abovePt, ascentPt: ascentPt + abovePt, belowPt: Math.max(0, extraPt) };
}

function stack(paragraph: SetParagraph, parts: Line<Mark>[], topPt: number): TextLine {
  const tallest = parts.reduce((one, other) => (heightOf(other) > heightOf(one) ? other : one));
  const { heightPt, ascentPt, belowPt } = spaced(paragraph, tallest);
  const { end, isLast } = parts[parts.length - 1];
  const bottomPt = topPt + heightPt;
  return {
    parts,
    topPt,
    baselinePt: topPt + ascentPt,
    bottomPt,
    nextTopPt: bottomPt + belowPt,
    end,
    isLast,
  };
}

/** Between the paragraph's indents, with `extraPt` more at its starting side. */
export function stretchOf({ format }: SetParagraph, region: Region, extraPt: number): Stretch {
  const [startPt, endPt] = [format.startIndentPt + extraPt, format.endIndentPt];
  const [leftPt, rightPt] = format.isRightToLeft ? [endPt, startPt] : [startPt, endPt];
  return [region.leftPt + leftPt, region.leftPt + region.widthPt - rightPt];
}

const partIn = (
  { text }: SetParagraph,
  start: number,
  [leftPt, rightPt]: Stretch,
  region: Region,
) =>
  text.lineAt(start, {
    leftPt: leftPt - region.leftPt,
    widthPt: Math.max(1, rightPt - leftPt),
    rightPt: region.leftPt + region.widthPt - rightPt,
    overhangPt: Math.max(0, (region.sheet?.widthPt ?? region.leftPt + region.widthPt) - rightPt),
  });

function partsBeside(paragraph: SetParagraph, start: number, stretches: Stretch[], region: Region) {
  const parts: Line<Mark>[] = [];
  for (const stretch of paragraph.format.isRightToLeft ? stretches.reverse() : stretches) {
    const part = partIn(paragraph, parts[parts.length - 1]?.end ?? start, stretch, region);
    if (part.isForced) continue;
    parts.push(part);
    if (part.isLast || part.endsInBreak) break;
  }
  return parts;
}

/** The line that begins at `start`, at `topPt` or as far below as floats push it. */
export function lineAt(
  paragraph: SetParagraph,
  start: number,
  topPt: number,
  region: Region,
): TextLine {
  const whole = stretchOf(paragraph, region, start === 0 ? paragraph.format.firstLinePt : 0);
  const unhindered = [partIn(paragraph, start, whole, region)];
  for (let line = stack(paragraph, unhindered, topPt); ;) {
    const free = freeStretches(region.obstacles, whole, line.topPt, line.bottomPt);
    if (!free) return line;
    const parts = partsBeside(paragraph, start, free.stretches, region);
    if (parts.length > 0) {
      const beside = stack(paragraph, parts, line.topPt);
      const clears = parts[parts.length - 1].tags.some(({ kind }) => kind === 'clear');
      if (clears) beside.nextTopPt = clearOf(region.obstacles, whole, beside.nextTopPt, 1);
      return beside;
    }
    line = stack(paragraph, unhindered, free.nextTopPt);
  }
}
