import { quantile, type Field } from './grid';
import type { Light } from './light';

// A cell this close to the strongest beside it is a stroke's middle, and not its fringe.
const PEAK = 0.92;
// As shares of the ink around. Ink that merely fades has many marks between the two.
const STRONG = 0.75;
const WEAK = 0.6;
export const SOFT = 0.8;
const LEAST_SOFT_MARKS = { perStrong: 0.1, perWeak: 0.4, perMiddling: 2 };
const RULING = { mostBareShare: 0.05, ofInk: 0.4, spread: 1.45, mostCut: 0.45 };
const LEAST_BROAD_SHARE = 0.3;

/** The strength and edge of the strongest stroke in or beside each cell. */
export interface InkNearby {
  strength: Field;
  edge: Field;
  /** The strongest ink within about a centimetre. */
  around: Field;
}

export interface InkKind {
  /** The edge that the page's own ink has for its strength. */
  crispness: number;
  /** How strong the back of the sheet shows, as a share of the ink around; 0 when it does not. */
  showThrough: number;
  /** Whether strokes are wider than a cell, so that a fine texture cannot be small print. */
  isBroad: boolean;
}

/** Show-through is many weak marks, softer than the ink among them. Pencil is weak but crisp. */
export function studyInk({ ground, lightest }: Light, strength: Field, nearby: InkNearby): InkKind {
  const { strength: strongest, edge, around } = nearby;
  const weak: number[] = [];
  let [strongCount, middlingCount, broadCount, crispnessSum] = [0, 0, 0, 0];
  for (let at = 0, end = strength.length; at < end; at++) {
    const own = strength[at];
    if (own === 0 || own < PEAK * strongest[at]) continue;
    if (own < WEAK * around[at]) weak.push(at);
    else if (own < STRONG * around[at]) middlingCount++;
    else {
      strongCount++;
      crispnessSum += edge[at] / strongest[at];
      if (lightest[at] >>> 24 < ground[at] * (1 - own / 2)) broadCount++;
    }
  }
  const crispness = crispnessSum / Math.max(1, strongCount);
  const soft = weak.filter((at) => edge[at] < SOFT * crispness * strongest[at]);
  const { perStrong, perWeak, perMiddling } = LEAST_SOFT_MARKS;
  const showsThrough =
    soft.length >
    Math.max(perStrong * strongCount, perWeak * weak.length, perMiddling * middlingCount);
  const trust = showsThrough ? Math.min(1, soft.length / (2 * perMiddling * middlingCount)) : 0;
  const shares = Float64Array.from(soft, (at) => strength[at] / around[at]);
  return {
    crispness,
    showThrough: trust * quantile(shares, 0.8),
    isBroad: broadCount > LEAST_BROAD_SHARE * strongCount,
  };
}

/** The strength that a faint grid all over the page stays under, or 0. Half kept, it looks torn. */
export function findRuling(nearInk: Field, outline: Field, pageInk: number) {
  if (quantile(outline, RULING.mostBareShare) === 0) return 0;
  const [fainter, darker] = [0.2, 0.5].map((share) => quantile(nearInk, share, 0));
  const isRuled = darker < RULING.ofInk * pageInk && darker < RULING.spread * fainter;
  return isRuled ? Math.min(RULING.spread * darker, RULING.mostCut * pageInk) : 0;
}
