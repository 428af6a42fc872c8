import type { Sides } from '../../../office/word/format/paint';
import { type PlacedFloat, SLACK_PT } from './types';

export type Stretch = [leftPt: number, rightPt: number];

// Word runs no text in a gap narrower than a quarter of an inch.
const NARROWEST_PT = 18;

/** The edges of the room that text keeps out of. */
export function reachOf({ box, float: { floating, overhangPt } }: PlacedFloat): Sides<number> {
  const { distancePt } = floating;
  return {
    left: box.leftPt - distancePt.left - (overhangPt?.left ?? 0),
    top: box.topPt - distancePt.top - (overhangPt?.top ?? 0),
    right: box.leftPt + box.widthPt + distancePt.right + (overhangPt?.right ?? 0),
    bottom: box.topPt + box.heightPt + distancePt.bottom + (overhangPt?.bottom ?? 0),
  };
}

export const wrapsText = ({ float }: PlacedFloat) => float.floating.wrap !== 'none';

function blockedBy(obstacle: PlacedFloat, [leftPt, rightPt]: Stretch): Stretch {
  const { wrap, wrapSide } = obstacle.float.floating;
  const { left, right } = reachOf(obstacle);
  if (wrap === 'topAndBottom') return [leftPt, rightPt];
  const larger = left - leftPt >= rightPt - right ? 'left' : 'right';
  const side = wrapSide === 'largest' ? larger : wrapSide;
  return [side === 'right' ? leftPt : left, side === 'left' ? rightPt : right];
}

/** What floats leave free of a band, and where the first of them ends. Null if none touches it. */
export function freeStretches(
  obstacles: readonly PlacedFloat[],
  whole: Stretch,
  topPt: number,
  bottomPt: number,
): { stretches: Stretch[]; nextTopPt: number } | null {
  let stretches = [whole];
  let nextTopPt = Infinity;
  for (const obstacle of obstacles) {
    if (!wrapsText(obstacle)) continue;
    const { left, top, right, bottom } = reachOf(obstacle);
    const isLevel = bottom > topPt + SLACK_PT && top < bottomPt - SLACK_PT;
    if (!isLevel || right <= whole[0] || left >= whole[1]) continue;
    const [from, to] = blockedBy(obstacle, whole);
    nextTopPt = Math.min(nextTopPt, bottom);
    stretches = stretches
      .flatMap(([start, end]): Stretch[] => [
        [start, Math.min(end, from)],
        [Math.max(start, to), end],
      ])
      .filter(([start, end]) => end - start >= NARROWEST_PT);
  }
  return nextTopPt === Infinity ? null : { stretches, nextTopPt };
}

/** The first place from `topPt` down where a box of this width and height touches no float. */
export function clearOf(
  obstacles: readonly PlacedFloat[],
  whole: Stretch,
  topPt: number,
  heightPt: number,
) {
  for (let clearPt = topPt; ;) {
    const free = freeStretches(obstacles, whole, clearPt, clearPt + heightPt);
    if (!free) return clearPt;
    clearPt = free.nextTopPt;
  }
}
