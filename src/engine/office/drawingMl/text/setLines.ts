import type { Drawn } from '@/domain/drawing';

import type { Align } from '../../../typeset/types';
import type { DrawingContext } from '../context';
import { bulletOf } from './bullet';
import { inlinesOf, scaledFormat, type Upright } from './inlines';
import type { Spacing } from './paragraphFormat';
import type { TextParagraph } from './paragraphs';
import { textStyleOf } from './textStyle';

// In PowerPoint a line is this many times its font size, whatever the font.
const LINE_SHARE = 1.2;
// Of a line's height, below its baseline.
const DESCENT_SHARE = 0.2;
// Wider than any line, for text that does not wrap.
const OPEN_WIDTH_PT = 100_000;

const ALIGNS = new Map(
  Object.entries<Align>({
    l: 'left',
    ctr: 'center',
    r: 'right',
    just: 'justify',
    justLow: 'justify',
    dist: 'distribute',
    thaiDist: 'distribute',
  }),
);
const SLACK_SHARES: Partial<Record<Align, number>> = { left: 0, center: 0.5, right: 1 };

/** How far text is shrunk to fit its shape. */
export interface Fit {
  fontScale: number;
  /** Taken off proportional line spacing. */
  spacingCut: number;
}

export interface Measure {
  widthPt: number;
  isWrapped: boolean;
  upright?: Upright;
}

export interface SetLine {
  /** The paragraph's spacing, on its first and last line. */
  beforePt: number;
  afterPt: number;
  heightPt: number;
  /** With its margins and bullet. */
  widthPt: number;
  /** Aligned within `widthPt`, which may be less than the measure that it was set to. */
  draw(leftPt: number, topPt: number, widthPt: number): Drawn[];
}

function gapOf(spacing: Spacing | undefined, singlePt: number): number {
  if (!spacing) return 0;
  return 'points' in spacing ? spacing.points : spacing.lines * singlePt;
}

export function setLines(
  source: TextParagraph,
  measure: Measure,
  fit: Fit,
  context: DrawingContext,
) {
  const { marginPt = 0, endMarginPt = 0, indentPt = 0, ...format } = source.format;
  const { isRightToLeft, tabStops = [], lnSpc = { lines: 1 } } = format;
  const { fontScale, spacingCut } = fit;
  const paragraph = context.typesetter.paragraph(
    inlinesOf(source.runs, fontScale, measure.upright, context),
    {
      emptyStyle: textStyleOf(scaledFormat(source.endFormat, fontScale), context),
      isRightToLeft,
      tabStops: indentPt < 0 ? [...tabStops, { atPt: marginPt, align: 'left' }] : tabStops,
      defaultTabPt: format.defaultTabPt || 72,
    },
  );

  const bullet = bulletOf(source, fontScale, context);
  const bulletPt = bullet ? Math.max(bullet.widthPt, Math.abs(indentPt)) : 0;
  const firstPt = Math.max(0, marginPt + (bullet ? Math.min(0, indentPt) : indentPt)) + bulletPt;
  const startSide = isRightToLeft ? 'right' : 'left';
  const wanted = ALIGNS.get(format.align ?? '') ?? startSide;
  const side = wanted in SLACK_SHARES ? wanted : startSide;
  const slackShare = SLACK_SHARES[side]!;
  const measurePt = measure.isWrapped ? measure.widthPt : OPEN_WIDTH_PT;

  const lines: SetLine[] = [];
  for (let start = 0, isLast = false; !isLast;) {
    const isFirst = lines.length === 0;
    const startPt = isFirst ? firstPt : marginPt;
    const [leftPt, rightPt] = isRightToLeft ? [endMarginPt, startPt] : [startPt, endMarginPt];
    const roomPt = measurePt - leftPt - rightPt;
    const line = paragraph.lineAt(start, { leftPt, rightPt, widthPt: roomPt });
    ({ end: start, isLast } = line);

    const singlePt = LINE_SHARE * (line.sizePt || line.ascentPt + line.descentPt);
    const spaced = 'points' in lnSpc ? lnSpc.points : singlePt * (lnSpc.lines - spacingCut);
    const heightPt = spaced > 0 ? spaced : singlePt;
    lines.push({
      beforePt: isFirst ? gapOf(format.spcBef, singlePt) : 0,
      afterPt: isLast ? gapOf(format.spcAft, singlePt) : 0,
      heightPt,
      widthPt: leftPt + line.widthPt + rightPt,
      draw(atPt, topPt, widthPt) {
        const xPt = atPt + (widthPt - measurePt) * slackShare;
        const baselinePt = topPt + heightPt * (1 - DESCENT_SHARE);
        const align = measure.isWrapped && !line.endsInBreak ? wanted : side;
        const { items } = paragraph.place(line, { xPt, baselinePt, align });
        if (!bullet || !isFirst) return items;
        const textPt = xPt + leftPt + (roomPt - line.widthPt) * slackShare;
        const offsetPt = isRightToLeft ? line.widthPt + bulletPt - bullet.widthPt : -bulletPt;
        return [...bullet.draw(textPt + offsetPt, baselinePt), ...items];
      },
    });
  }
  return lines;
}
