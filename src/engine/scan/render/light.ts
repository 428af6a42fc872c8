import { findDesk } from './desk';
import { fillGaps } from './fillGaps';
import { blur, erode, quantile, type Field } from './grid';
import type { Sheet } from './painter';
import { findPaper } from './paper';
import { surveyPage, type Colours, type Survey } from './survey';

// A picture without paper is only brightened, and by no more than this level's gap to white.
const DIMMEST_WHITE = 170;
// The margins show the grain. It is taken to be coarser only if the page has no calm spot at all.
const GRAIN_BOUNDS = [
  { quietShare: 0.04, most: 0.06 },
  { quietShare: 0.0005, most: 0.16 },
];
// In levels, so that it counts for more in the shade.
export const SENSOR_NOISE = 3;

/** The one estimate that Enhance, Grayscale and B&W share. */
export interface Light extends Survey {
  /** The colour that bare paper has, or would have, in each cell. */
  paper: Colours;
  isPaper: Uint8Array | null;
  /** 1 for the cells that lie off the sheet, and are left white. */
  isDesk: Uint8Array;
  /** How far each cell's darkest pixel lies under its ground, 0–1. */
  depth: Field;
  /** The mean depth of a cell and its neighbours. */
  detail: Field;
  /** The depth of the quietest place nearby: noise and texture, or else print too dense for gaps. */
  roughness: Field;
  /** The part of the roughness that is surely not print. */
  grain: Field;
}

function lightOver(survey: Survey, channel: Field, isPaper: Uint8Array) {
  const known = new Float64Array(channel.length);
  for (let at = 0, end = known.length; at < end; at++) if (isPaper[at]) known[at] = channel[at];
  fillGaps(survey, known);
  return known;
}

function evenLight({ groundColour: [red, green, blue] }: Survey): Colours {
  let white = DIMMEST_WHITE;
  for (let at = 0; at < red.length; at++) white = Math.max(white, red[at], green[at], blue[at]);
  const level = new Float64Array(red.length).fill(white);
  return [level, level, level];
}

export const paperColours = (survey: Survey, isPaper: Uint8Array | null) =>
  isPaper
    ? (survey.groundColour.map((channel) => lightOver(survey, channel, isPaper)) as Colours)
    : evenLight(survey);

function measureDepth({ ground, darkest }: Survey) {
  const depth = new Float64Array(ground.length);
  for (let at = 0, end = depth.length; at < end; at++) {
    const share = 1 - (darkest[at] >>> 24) / ground[at];
    if (share > 0) depth[at] = share;
  }
  return depth;
}

function measureGrain(survey: Survey, depth: Field) {
  const { ground } = survey;
  const detail = blur(survey, depth, 1);
  const roughness = erode(survey, detail, 3, 6);
  const grain = roughness.slice();
  const bound = Math.max(
    ...GRAIN_BOUNDS.map(({ quietShare, most }) => Math.min(most, 2 * quantile(detail, quietShare))),
  );
  for (let at = 0, end = grain.length; at < end; at++) {
    const most = bound + SENSOR_NOISE / ground[at];
    if (grain[at] > most) grain[at] = most;
  }
  return { detail, roughness, grain };
}

export async function estimateLight(sheet: Sheet): Promise<Light> {
  const { task } = sheet;
  const survey = await surveyPage(sheet);
  await task.checkpoint();
  const isPaper = await findPaper(survey, task);
  await task.checkpoint();
  const paper = paperColours(survey, isPaper);
  const isDesk = await findDesk(sheet, survey, paper);
  await task.checkpoint();
  const depth = measureDepth(survey);
  return { ...survey, paper, isPaper, isDesk, depth, ...measureGrain(survey, depth) };
}
