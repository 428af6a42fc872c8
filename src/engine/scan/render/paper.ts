import type { Task } from '@/domain/task';

import { dilate, erode, type Field } from './grid';
import type { Survey } from './survey';

const SAMPLE_STEP = 13;
// Light changes by less than this across three cells, except at the edge of a shadow.
const SMOOTH_RANGE = 0.1;
const STEP_DOWN = 0.955;
const LEVEL_NOISE = 2;
// How far paper's hue may stray from warm to cool: in full light, and then in the deepest shade.
const TINT_IN_LIGHT = 0.075;
const TINT_IN_SHADE = 0.13;
// Lamps differ much less from green to pink than they do from warm to cool.
const GREEN_WEIGHT = 1.2;
// Darker than this share of the paper, an area with a crisp outline is print unless it bears ink.
const DEEP = 0.42;

const OTHER = 0;
const OPEN = 1;
const TRIED = 2;
const PAPER = 3;

/** The usual colour of the lightest part of the page. */
function samplePaper({ ground, groundColour: [red, green, blue] }: Survey) {
  const cells: number[] = [];
  for (let at = 0; at < ground.length; at += SAMPLE_STEP) cells.push(at);
  cells.sort((one, other) => ground[other] - ground[one]);
  const level = ground[cells[Math.floor(cells.length * 0.08)]];
  const lit = cells.filter((at, rank) => rank <= cells.length / 2 && ground[at] >= level * 0.8);
  const median = (channel: Field) =>
    Float64Array.from(lit, (at) => channel[at] / (red[at] + green[at] + blue[at])).sort()[
      lit.length >> 1
    ];
  return { level, shares: [median(red), median(green), median(blue)] };
}

function markPaperHues(
  { ground, groundColour: [red, green, blue] }: Survey,
  level: number,
  shares: number[],
) {
  const warmth = shares[0] - shares[2];
  const greenness = shares[1];
  const state = new Uint8Array(ground.length);
  for (let at = 0, end = ground.length; at < end; at++) {
    const r = red[at];
    const g = green[at];
    const b = blue[at];
    const sum = r + g + b;
    const warmer = (r - b) / sum - warmth;
    const greener = (g / sum - greenness) * 3 * GREEN_WEIGHT;
    const shade = 1 - ground[at] / level;
    const limit = TINT_IN_LIGHT + TINT_IN_SHADE * (shade < 0 ? -shade : shade) + 6 / sum;
    state[at] = warmer * warmer + greener * greener <= limit * limit ? OPEN : OTHER;
  }
  return state;
}

/**
 * Marks with 1 the cells whose ground is bare paper, lit or shaded; null for a page that has none.
 * Paper spreads from its lightest part down gentle slopes, which stops it at anything printed.
 * A shadow comes from outside the page, so paper also spreads uphill from the page's border.
 */
export async function findPaper(survey: Survey, task: Task): Promise<Uint8Array | null> {
  const { columns, rows, ground, darkest } = survey;
  const [red, green, blue] = survey.groundColour;
  const count = ground.length;
  const { level, shares } = samplePaper(survey);
  const state = markPaperHues(survey, level, shares);
  await task.checkpoint();
  const highs = dilate(survey, ground, 1);
  const lows = erode(survey, ground, 1);
  const queue = new Int32Array(count);
  let queued = 0;
  let paperContacts = 0;
  let otherContacts = 0;

  const bearsInk = (at: number) => darkest[at] >>> 24 < lows[at] * 0.85 - LEVEL_NOISE;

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
    let [deep, deepSum, inked, ranges, squares] = [0, 0, 0, 0, 0];
    for (const at of region) {
      const range = highs[at] - lows[at];
      ranges += range;
      squares += range * range;
      if (ground[at] > level * DEEP) continue;
      deep++;
      deepSum += ground[at];
      if (bearsInk(at)) inked++;
    }
    if (deep < region.length * 0.3 || inked > deep * 0.08) return true;
    return squares / ranges < 0.35 * (level - deepSum / deep);
  }

  const isPaper = new Uint8Array(count);
  let paperCount = 0;
  function accept(region: Int32Array) {
    for (let next = 0, end = region.length; next < end; next++) {
      const at = region[next];
      state[at] = PAPER;
      isPaper[at] = 1;
    }
    paperCount += region.length;
  }

  let lightMarks = 0;
  let darkMarks = 0;
  for (let at = 0; at < count; at++) {
    if (ground[at] > level * 1.6) lightMarks++;
    else if (bearsInk(at)) darkMarks++;
    if (lows[at] >= level * 0.96 && state[at] === OPEN) enter(at);
  }
  await task.checkpoint();
  accept(spread(0));
  await task.checkpoint();
  for (const at of borderCells(columns, rows).sort((one, other) => ground[one] - ground[other])) {
    if (state[at] !== OPEN) continue;
    enter(at);
    const region = spread(queued - 1);
    if (isShadow(region)) accept(region);
  }

  // The stronger its colour, the more of the page a ground must cover to pass for paper.
  const saturation = 1 - Math.min(...shares) / Math.max(...shares);
  const isSheet = paperCount / count > Math.max(0.05, 2 * saturation - 0.4);
  return isSheet && lightMarks <= darkMarks + count * 0.002 ? isPaper : null;
}

function borderCells(columns: number, rows: number) {
  const cells: number[] = [];
  for (let x = 0; x < columns; x++) cells.push(x, (rows - 1) * columns + x);
  for (let y = 0; y < rows; y++) cells.push(y * columns, (y + 1) * columns - 1);
  return cells;
}
