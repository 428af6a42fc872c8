import type { PixelSize } from '@/domain/geometry';

import { colourGap, tintGap, type Colour } from './colours';
import { tangentAt } from './course';
import { across, along, distance, lineThrough, norm, squash, type Point } from './plane';
import {
  BESIDE,
  LEFT,
  meanBetween,
  ON,
  READING_SIZE,
  RIGHT,
  stopAt,
  type Profile,
} from './profile';
import type { Division } from './regions';
import type { Outline } from './shortlist';

// How many stops before and after a corner tell whether the edge ends there.
const CORNER_STOPS = 4;
// In grey levels, two colours that are plainly not the same.
const DIFFERENT = 25;
// The mean ink along a side with a few words beside it.
const SOME_PRINT = 0.1;

/** The mean readings of one side, with which hand is the inner one. */
function readSide(profile: Profile, start: Point, end: Point) {
  const { course, totals } = profile;
  const startPx = along(course.axis, start);
  const endPx = along(course.axis, end);
  const from = stopAt(profile, Math.min(startPx, endPx));
  const to = stopAt(profile, Math.max(startPx, endPx));
  const seen = Math.max(1, meanBetween(profile, ON.inView, from, to) * (to - from));
  const means: number[] = [];
  for (let entry = 0; entry < READING_SIZE; entry++) {
    means[entry] = (totals[to * READING_SIZE + entry] - totals[from * READING_SIZE + entry]) / seen;
  }
  const colourOf = (hand: number): Colour => ({
    light: means[hand + BESIDE.light],
    red: means[hand + BESIDE.red],
    yellow: means[hand + BESIDE.yellow],
  });
  const inner = endPx > startPx ? RIGHT : LEFT;
  const outer = endPx > startPx ? LEFT : RIGHT;
  const middle = tangentAt(course, (startPx + endPx) / 2);
  return {
    profile,
    start,
    end,
    middle,
    from,
    to,
    means,
    inner,
    outer,
    paper: colourOf(inner),
    desk: colourOf(outer),
  };
}
type Side = ReturnType<typeof readSide>;

function placeCues({ widthPx, heightPx }: PixelSize, { profile, start, end, middle }: Side) {
  const lengthPx = distance(start, end);
  const marginPx = Math.min(middle.x, middle.y, widthPx - middle.x, heightPx - middle.y);
  return [
    Number(profile.course.isFrame),
    lengthPx / norm(widthPx, heightPx),
    squash(Math.max(0, marginPx), 15),
    squash(Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) / lengthPx, 0.015),
    squash(Math.abs(across(lineThrough(start, end), middle)) / lengthPx, 0.02),
  ];
}

/** Is there an edge all along the side, and does it stop at the corners? */
function edgeCues({ profile, from, to, means, inner }: Side) {
  const atStart = meanBetween(profile, ON.clean, from, from + CORNER_STOPS);
  const atEnd = meanBetween(profile, ON.clean, to - CORNER_STOPS, to);
  const before = meanBetween(profile, ON.clean, from - 1 - CORNER_STOPS, from - 1);
  const after = meanBetween(profile, ON.clean, to + 1, to + 1 + CORNER_STOPS);
  const farBefore = meanBetween(profile, ON.strength, from - 4 * CORNER_STOPS, from);
  const farAfter = meanBetween(profile, ON.strength, to, to + 4 * CORNER_STOPS);
  return [
    means[ON.edge],
    means[ON.softEdge],
    means[ON.strength],
    means[ON.clean],
    means[ON.step],
    means[ON.tintStep],
    means[ON.farStep],
    means[ON.groove],
    inner === RIGHT ? means[ON.rise] : -means[ON.rise],
    inner === RIGHT ? means[ON.farRise] : -means[ON.farRise],
    Math.min(atStart, atEnd),
    Math.max(atStart, atEnd),
    Math.min(before, after),
    Math.max(before, after),
    Math.max(farBefore, farAfter),
  ];
}

/** What kind of surface lies on one hand, and whether its colours belong inside or outside. */
function surfaceCues(means: number[], hand: number, { inside, outside, belonging }: Division) {
  let belongs = 0;
  let likeInside = 0;
  let likeOutside = 0;
  for (let colour = 0; colour < belonging.length; colour++) {
    const share = means[hand + BESIDE.palette + colour];
    belongs += share * belonging[colour];
    likeInside += share * inside.cellsByColour[colour];
    likeOutside += share * outside.cellsByColour[colour];
  }
  return [
    means[hand + BESIDE.light] / 255,
    squash(norm(means[hand + BESIDE.red], means[hand + BESIDE.yellow]), 2 * DIFFERENT),
    means[hand + BESIDE.roughness],
    means[hand + BESIDE.fade],
    squash(means[hand + BESIDE.nearInk], SOME_PRINT),
    squash(means[hand + BESIDE.farInk], SOME_PRINT),
    means[hand + BESIDE.enclosure],
    belongs,
    likeInside / (inside.cells + 1),
    likeOutside / (outside.cells + 1),
  ];
}

/** A page has much the same paper inside all its sides, and much the same desk outside them. */
function agreementCues({ paper, desk }: Side, before: Side, opposite: Side, after: Side) {
  const nearest = (colour: Colour, surface: 'paper' | 'desk') =>
    Math.min(colourGap(colour, before[surface]), colourGap(colour, after[surface]));
  return [
    squash(nearest(paper, 'paper'), DIFFERENT),
    squash(nearest(paper, 'desk'), DIFFERENT),
    squash(nearest(desk, 'paper'), DIFFERENT),
    squash(nearest(desk, 'desk'), DIFFERENT),
    squash(tintGap(paper, opposite.paper), DIFFERENT / 2),
    squash(tintGap(desk, opposite.desk), DIFFERENT / 2),
  ];
}

/** For each side of an outline, the numbers that the scorer judges it by. */
export function describeSides(size: PixelSize, { corners, sides }: Outline, division: Division) {
  const read = sides.map((profile, index) =>
    readSide(profile, corners[index], corners[(index + 1) % 4]),
  );
  return read.map((side, index) =>
    placeCues(size, side).concat(
      edgeCues(side),
      surfaceCues(side.means, side.inner, division),
      surfaceCues(side.means, side.outer, division),
      agreementCues(side, read[(index + 3) % 4], read[(index + 2) % 4], read[(index + 1) % 4]),
    ),
  );
}
