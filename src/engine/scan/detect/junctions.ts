import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { crossingOf } from './course';
import { along, sine, type Point } from './plane';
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
import { inSlices } from './slices';

/** Where courses cross, and a rough score for each stretch between two crossings. */
export interface Junctions {
  profiles: Profile[];
  /** For courses a and b of n, at `a * n + b`. */
  corners: (Point | undefined)[];
  /** For course a between b and c, at `(a * n + b) * n + c`. 0 where that is no side. */
  sideScores: Float32Array;
}

// The sine of 37°. Perspective that makes a corner sharper leaves the page unreadable.
const MIN_CORNER_SINE = 0.6;
// How far outside the photo a cut-off corner may lie, as a share of its size.
const OVERHANG = 0.25;
// The short side of a distant receipt.
const MIN_SIDE_STOPS = 7;
// A hand, glare or a white desk may hide the rest of a side.
const MIN_EDGE_SHARE = 0.25;
// That an edge is there counts for more than its contrast, which print has more of.
const EDGE_WEIGHT = 0.7;
const STEP_WEIGHT = 0.2;
// A page's edge ends at its corner, while stripes and planks run on.
const RUN_ON_STOPS = 4;
const RUN_ON_COST = 0.2;
// The photo's border shows nothing either way, so it scores as a middling side.
const FRAME_SCORE = 0.8;

/** The totals that the rough score needs, at one crossing. */
function readJunction(profile: Profile, other: number, corner: Point) {
  const { totals } = profile;
  const stop = stopAt(profile, along(profile.course.axis, corner));
  const at = stop * READING_SIZE;
  const edge = (totals[at + ON.edge] + totals[at + ON.softEdge]) / 2;
  return {
    other,
    stop,
    edge,
    evidence: (edge + totals[at + ON.clean]) * EDGE_WEIGHT + totals[at + ON.step] * STEP_WEIGHT,
    enclosure: (totals[at + RIGHT + BESIDE.enclosure] - totals[at + LEFT + BESIDE.enclosure]) / 2,
    runsBack: meanBetween(profile, ON.clean, stop - 1 - RUN_ON_STOPS, stop - 1),
    runsOn: meanBetween(profile, ON.clean, stop + 1, stop + 1 + RUN_ON_STOPS),
  };
}

function scoreSides(profiles: Profile[], index: number, { corners, sideScores }: Junctions) {
  const count = profiles.length;
  const { isFrame } = profiles[index].course;
  const junctions = profiles.flatMap((_, other) => {
    const corner = corners[index * count + other];
    return corner ? [readJunction(profiles[index], other, corner)] : [];
  });
  junctions.sort((a, b) => a.stop - b.stop);
  for (let first = 0; first < junctions.length; first++) {
    const from = junctions[first];
    for (let second = first + 1; second < junctions.length; second++) {
      const to = junctions[second];
      const stops = to.stop - from.stop;
      if (stops < MIN_SIDE_STOPS) continue;
      if (!isFrame && to.edge - from.edge < stops * MIN_EDGE_SHARE) continue;
      const evidence = to.evidence - from.evidence + Math.abs(to.enclosure - from.enclosure);
      const score = isFrame
        ? FRAME_SCORE
        : evidence / stops - RUN_ON_COST * (from.runsBack + to.runsOn);
      sideScores[(index * count + from.other) * count + to.other] = score;
      sideScores[(index * count + to.other) * count + from.other] = score;
    }
  }
}

export async function findJunctions(size: PixelSize, profiles: Profile[], task: Task) {
  const count = profiles.length;
  const junctions: Junctions = {
    profiles,
    corners: new Array<Point | undefined>(count * count).fill(undefined),
    sideScores: new Float32Array(count * count * count),
  };
  const isNearPhoto = ({ x, y }: Point) =>
    Math.max(Math.abs(x / size.widthPx - 0.5), Math.abs(y / size.heightPx - 0.5)) < 0.5 + OVERHANG;

  await inSlices(task, 0, count, (a) => {
    const { course } = profiles[a];
    for (let b = a + 1; b < count; b++) {
      if (Math.abs(sine(course.axis, profiles[b].course.axis)) < MIN_CORNER_SINE) continue;
      const corner = crossingOf(course, profiles[b].course);
      if (!isNearPhoto(corner)) continue;
      junctions.corners[a * count + b] = corner;
      junctions.corners[b * count + a] = corner;
    }
    scoreSides(profiles, a, junctions);
  });
  return junctions;
}
