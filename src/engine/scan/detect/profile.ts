import { clamp } from '@/utils/numbers';

import { colourAt, colourGap, pixelAt, tintGap } from './colours';
import { tangentAt, type Course } from './course';
import { crestNear } from './edges';
import { nearestColour, PALETTE_SIZE } from './palette';
import { along, squash, type Line } from './plane';
import { cellAt, type Survey } from './survey';

/** What is read on the course itself: indices into a reading. */
export const ON = {
  inView: 0,
  edge: 1,
  strength: 2,
  step: 3,
  tintStep: 4,
  farStep: 5,
  rise: 6,
  groove: 7,
  clean: 8,
  softEdge: 9,
  farRise: 10,
};
/** What is read on each hand, counted from `LEFT` or `RIGHT`. The palette's shares come last. */
export const BESIDE = {
  light: 0,
  red: 1,
  yellow: 2,
  roughness: 3,
  fade: 4,
  nearInk: 5,
  farInk: 6,
  enclosure: 7,
  palette: 8,
};
export const LEFT = 11;
export const RIGHT = LEFT + BESIDE.palette + PALETTE_SIZE;
export const READING_SIZE = RIGHT + BESIDE.palette + PALETTE_SIZE;

/** Readings all along a course as running totals, so that any stretch is one subtraction. */
export interface Profile {
  course: Course;
  firstPx: number;
  stops: number;
  totals: Float32Array;
}

const STOP_PX = 4;
// How far an edge may wander from its course.
const REACH_PX = 1.4;
const SOFT_REACH_PX = 2.2;
// Just past the edge's blur; past its shadow; and twice where print begins beyond a margin.
const NEAR_PX = 2.6;
const FAR_PX = 6.5;
const PRINT_PX = 15;
const DEEP_PRINT_PX = 28;
// In grey levels, a step that is plain to see.
const CLEAR_STEP = 14;

function readBeside(
  survey: Survey,
  { x, y, dx, dy }: Line,
  hand: number,
  totals: Float32Array,
  at: number,
) {
  const { planes, edges, ink } = survey;
  const outX = -dy * hand;
  const outY = dx * hand;
  const nearAt = pixelAt(planes, x + outX * NEAR_PX, y + outY * NEAR_PX);
  const farAt = pixelAt(planes, x + outX * FAR_PX, y + outY * FAR_PX);
  const cell = cellAt(survey, x + outX * FAR_PX, y + outY * FAR_PX);
  const near = colourAt(planes, nearAt);
  const far = colourAt(planes, farAt);
  const roughness = edges.strength[farAt];
  totals[at + BESIDE.light] += near.light;
  totals[at + BESIDE.red] += near.red;
  totals[at + BESIDE.yellow] += near.yellow;
  totals[at + BESIDE.roughness] += squash(roughness, CLEAR_STEP / 3);
  totals[at + BESIDE.fade] += squash(far.light - near.light, CLEAR_STEP / 2);
  totals[at + BESIDE.nearInk] += ink[cell];
  totals[at + BESIDE.farInk] +=
    ink[cellAt(survey, x + outX * PRINT_PX, y + outY * PRINT_PX)] / 2 +
    ink[cellAt(survey, x + outX * DEEP_PRINT_PX, y + outY * DEEP_PRINT_PX)] / 2;
  totals[at + BESIDE.enclosure] += squash(survey.enclosure[cell], 2 * CLEAR_STEP);
  totals[at + BESIDE.palette + nearestColour(survey.palette, planes, nearAt)] += 1;
  return { near, far, roughness };
}

function read(survey: Survey, tangent: Line, totals: Float32Array) {
  const { planes, edges, softEdges } = survey;
  const { x, y, dx, dy } = tangent;
  if (x < 0 || y < 0 || x > planes.widthPx || y > planes.heightPx) return;
  const left = readBeside(survey, tangent, -1, totals, LEFT);
  const right = readBeside(survey, tangent, 1, totals, RIGHT);
  const darkest = Math.min(
    planes.light[pixelAt(planes, x + dy, y - dx)],
    planes.light[pixelAt(planes, x, y)],
    planes.light[pixelAt(planes, x - dy, y + dx)],
  );
  const groove = Math.min(left.near.light, right.near.light) - darkest;
  totals[ON.inView] += 1;
  totals[ON.step] += squash(colourGap(left.near, right.near), CLEAR_STEP);
  totals[ON.tintStep] += squash(tintGap(left.near, right.near), CLEAR_STEP / 2);
  totals[ON.farStep] += squash(colourGap(left.far, right.far), CLEAR_STEP);
  totals[ON.rise] += squash(right.near.light - left.near.light, CLEAR_STEP / 2);
  totals[ON.farRise] += squash(right.far.light - left.far.light, CLEAR_STEP / 2);
  if (groove > 0) totals[ON.groove] += squash(groove, CLEAR_STEP);

  const crest = crestNear(edges, x, y, dx, dy, REACH_PX);
  const softCrest = crestNear(softEdges, x / 2, y / 2, dx, dy, SOFT_REACH_PX / 2);
  if (crest < 0 && softCrest < 0) return;
  const strength = crest < 0 ? softEdges.strength[softCrest] / 2 : edges.strength[crest];
  if (crest >= 0) totals[ON.edge] += 1;
  if (softCrest >= 0) totals[ON.softEdge] += 1;
  totals[ON.strength] += squash(strength, CLEAR_STEP);
  totals[ON.clean] += squash(strength, 1 + 2 * Math.min(left.roughness, right.roughness));
}

export function readProfile(survey: Survey, course: Course): Profile {
  const { widthPx, heightPx } = survey.planes;
  const { axis } = course;
  const spanPx = Math.abs(axis.dx) * widthPx + Math.abs(axis.dy) * heightPx;
  const firstPx = along(axis, { x: widthPx / 2, y: heightPx / 2 }) - spanPx / 2;
  const stops = Math.floor(spanPx / STOP_PX);
  const totals = new Float32Array((stops + 1) * READING_SIZE);
  const running = new Float32Array(READING_SIZE);
  for (let stop = 0; stop < stops; stop++) {
    read(survey, tangentAt(course, firstPx + (stop + 0.5) * STOP_PX), running);
    totals.set(running, (stop + 1) * READING_SIZE);
  }
  return { course, firstPx, stops, totals };
}

export const stopAt = ({ firstPx, stops }: Profile, placePx: number) =>
  clamp(Math.round((placePx - firstPx) / STOP_PX), 0, stops);

/** The mean of one entry between two stops, in either order. Stops out of view count as 0. */
export function meanBetween({ stops, totals }: Profile, entry: number, from: number, to: number) {
  const start = clamp(from, 0, stops) * READING_SIZE;
  const end = clamp(to, 0, stops) * READING_SIZE;
  return (totals[end + entry] - totals[start + entry]) / (to - from);
}
