import type { Task } from '@/domain/task';

import { borderCells, dilate, erode } from './grid';
import { findPaperHue } from './paperHue';
import type { Survey } from './survey';

// Light changes by less than this across three cells, except at the edge of a shadow.
const SMOOTH_RANGE = 0.1;
const STEP_DOWN = 0.955;
const LEVEL_NOISE = 2;
// How far paper's hue may stray. Shade is lit by the sky or another lamp, and strays the most.
const TINT = { ofSeed: 0.025, step: 0.03, inLight: 0.075, perCrispShade: 0.13, perSoftShade: 0.35 };
// The share of a change of level that falls within three cells, past which an outline is crisp.
const CRISP = 0.62;
// Darker than this share of the paper, an area with a crisp outline is print unless it bears ink.
const DEEP = 0.42;
// The darker side of a plain mark, as a share of its lighter side.
const MARK = 0.72;

const OTHER = 0;
const OPEN = 1;
const TRIED = 2;
const PAPER = 3;

/**
 * Marks with 1 the cells whose ground is bare paper, lit or shaded; null for a page that has none.
 * Paper spreads from its lightest part down gentle slopes, which stops it at anything printed.
 * A shadow comes from outside the page, so paper also spreads uphill from the page's border.
 */
export async function findPaper(survey: Survey, task: Task): Promise<Uint8Array | null> {
  const { columns, ground, darkest } = survey;
  const [red, green, blue] = survey.groundColour;
  const count = ground.length;
  const { level, saturation, tint } = findPaperHue(survey);
  await task.checkpoint();
  const highs = dilate(survey, ground, 1);
  const lows = erode(survey, ground, 1);
  const farHighs = dilate(survey, highs, 2);
  const farLows = erode(survey, lows, 2);
  const leastTints = erode(survey, tint, 1, 1);
  await task.checkpoint();
  const state = new Uint8Array(count);
  const isPaper = new Uint8Array(count);
  const queue = new Int32Array(count);
  let [queued, paperContacts, otherContacts] = [0, 0, 0];
  let paperCount = 0;

  const bearsInk = (at: number) => darkest[at] >>> 24 < lows[at] * 0.88 - LEVEL_NOISE;

  function enter(at: number) {
    state[at] = TRIED;
    queue[queued++] = at;
  }

  function step(from: number, to: number) {
    const kind = state[to];
    if (kind === PAPER) paperContacts++;
    if (kind === OTHER) otherContacts++;
    if (kind !== OPEN) return;
    const there = ground[to];
    if (there < ground[from] && highs[to] - lows[to] > there * SMOOTH_RANGE + LEVEL_NOISE) return;
    if (tint[to] > tint[from] && tint[to] - leastTints[to] > TINT.step + LEVEL_NOISE / there)
      return;
    if (blue[to] + LEVEL_NOISE < blue[from] * STEP_DOWN) return;
    if (red[to] + LEVEL_NOISE < red[from] * STEP_DOWN) return;
    if (green[to] + LEVEL_NOISE >= green[from] * STEP_DOWN) enter(to);
  }

  function spread(first: number) {
    paperContacts = otherContacts = 0;
    for (let next = first; next < queued; next++) {
      const at = queue[next];
      const x = at % columns;
      if (x > 0) step(at, at - 1);
      if (x < columns - 1) step(at, at + 1);
      if (at >= columns) step(at, at - columns);
      if (at < count - columns) step(at, at + columns);
    }
    return queue.subarray(first, queued);
  }

  function isShadow(region: Int32Array) {
    if (otherContacts > paperContacts) return false;
    let [deep, inked, tinted, nearChange, farChange] = [0, 0, 0, 0, 0];
    for (let next = 0, end = region.length; next < end; next++) {
      const at = region[next];
      const range = highs[at] - lows[at];
      nearChange += range * range;
      farChange += range * (farHighs[at] - farLows[at]);
      const share = ground[at] / level;
      if (tint[at] > TINT.inLight + TINT.perCrispShade * (1 - share)) tinted++;
      if (share > DEEP) continue;
      deep++;
      if (bearsInk(at)) inked++;
    }
    if (nearChange < CRISP * farChange) return true;
    return tinted < region.length / 2 && (deep < region.length / 3 || inked > deep / 12);
  }

  function accept(region: Int32Array) {
    for (let next = 0, end = region.length; next < end; next++) {
      const at = region[next];
      state[at] = PAPER;
      isPaper[at] = 1;
    }
    paperCount += region.length;
  }

  // Light lettering on a dark card outnumbers its dark marks; on paper it is the other way round.
  let lightMarks = 0;
  for (let at = 0; at < count; at++) {
    const shade = 1 - ground[at] / level;
    const least = (darkest[at] >>> 24) + LEVEL_NOISE;
    if (least < MARK * ground[at])
      lightMarks += least > MARK * level && level < MARK * ground[at] ? 1 : -1;
    if (tint[at] > TINT.inLight + TINT.perSoftShade * (shade < 0 ? -shade : shade)) continue;
    if (lows[at] >= level * STEP_DOWN && tint[at] < TINT.ofSeed) enter(at);
    else state[at] = OPEN;
  }
  await task.checkpoint();
  accept(spread(0));
  await task.checkpoint();
  const darkestFirst = (one: number, other: number) => ground[one] - ground[other] || one - other;
  for (const at of borderCells(survey).sort(darkestFirst)) {
    if (state[at] !== OPEN) continue;
    enter(at);
    const region = spread(queued - 1);
    if (isShadow(region)) accept(region);
  }

  // The stronger its colour, the more of the page a ground must cover to pass for paper.
  const coversPage = paperCount / count > Math.max(0.05, 2 * saturation - 0.4);
  return coversPage && lightMarks <= count / 500 ? isPaper : null;
}
