import { BLACK } from '../../../drawing/colors';
import type { Reference, SetBlock } from '../content';
import { boxBetween, filled } from '../flow/borders';
import { flow } from '../flow/flow';
import { bottomWithSpace, openRegion } from '../flow/region';
import { type Cursor, type Draw, type FootnoteMeasure, type Region, START } from '../flow/types';

/** A footnote, or what is left of one. */
export interface Footnote {
  blocks: SetBlock[];
  from: Cursor;
}

// The rule above the footnotes, and the band that it lies in the middle of.
const RULE = { lengthPt: 144, widthPt: 0.5, bandPt: 6.2 };
// A footnote begins on its reference's page if this much of it fits: two small lines.
const LEAST_START_PT = 24;
// Measuring stops here, as no page is taller.
const TALLEST_PT = 1600;

const heights = new WeakMap<SetBlock[], { widthPt: number; from: Cursor; heightPt: number }>();

function heightOf({ blocks, from }: Footnote, widthPt: number): number {
  const known = heights.get(blocks);
  if (known?.widthPt === widthPt && known.from === from) return known.heightPt;
  const heightPt = bottomWithSpace(
    flow(blocks, from, { ...openRegion(widthPt), bottomPt: TALLEST_PT }),
  );
  heights.set(blocks, { widthPt, from, heightPt });
  return heightPt;
}

export const footnotesOf = (references: readonly Reference[]): Footnote[] =>
  references.flatMap(({ footnote }) => (footnote ? [{ blocks: footnote, from: START }] : []));

const heightOfAll = (footnotes: Footnote[], widthPt: number) =>
  footnotes.reduce(
    (total, one) => total + heightOf(one, widthPt),
    footnotes.length > 0 ? RULE.bandPt : 0,
  );

/** `carried` are those that ran over from the last page. */
export const measureFootnotes =
  (widthPt: number, carried: Footnote[] = []): FootnoteMeasure =>
  (references, isWhole) => {
    if (references.length + carried.length === 0) return 0;
    const own = footnotesOf(references);
    const lastPt = isWhole || own.length === 0 ? 0 : heightOf(own[own.length - 1], widthPt);
    return heightOfAll([...carried, ...own], widthPt) - Math.max(0, lastPt - LEAST_START_PT);
  };

/** Stacks footnotes at the foot of a region. Gives those that run over. */
export function placeFootnotes(
  footnotes: Footnote[],
  region: Region,
): { draw: Draw; rest: Footnote[] } {
  const { leftPt, widthPt, bottomPt } = region;
  const bandTopPt = Math.max(region.topPt, bottomPt - heightOfAll(footnotes, widthPt));
  const draws: Draw[] = [];
  let topPt = bandTopPt + RULE.bandPt;
  let rest: Footnote[] = [];
  for (const [index, { blocks, from }] of footnotes.entries()) {
    const mustAdvance = region.mustAdvance && index === 0;
    const flowed = flow(blocks, from, {
      ...openRegion(widthPt),
      leftPt,
      topPt,
      bottomPt,
      mustAdvance,
    });
    if (!flowed.isEmpty) draws.push(flowed.draw);
    topPt = bottomWithSpace(flowed);
    if (!flowed.rest) continue;
    rest = [{ blocks, from: flowed.rest }, ...footnotes.slice(index + 1)];
    break;
  }
  return {
    rest,
    draw(canvas, xPt, yPt) {
      const [left, top] = [xPt + leftPt, yPt + bandTopPt + RULE.bandPt / 2];
      const rule = boxBetween(
        left,
        top,
        left + Math.min(widthPt, RULE.lengthPt),
        top + RULE.widthPt,
      );
      if (draws.length > 0) canvas.items.push(filled(rule, BLACK));
      for (const draw of draws) draw(canvas, xPt, yPt);
    },
  };
}
