import type { Border } from './borders';
import { straightCourse, type Course } from './course';
import { addToFit, createLineFit, fittedLine } from './lineFit';
import { across, along, sine } from './plane';

/** Pieces of border that belong to one edge. */
export interface Run {
  course: Course;
  pieces: Border[];
}

// The sine of 7°, which a short piece's direction can be off by.
const MAX_TURN = 0.12;
// Less than the two edges of a thin line are apart.
const REACH_PX = 1.1;
// A line is less certain the further it is carried past its pieces.
const REACH_PER_PX = 0.012;

/** Joins the free pieces that lie in line with `seed`, across any gap, such as a thumb's. */
export function growStraightRun(seed: Border, free: Border[]): Run {
  const fit = createLineFit();
  const pieces: Border[] = [];
  let { line } = seed;

  function take(piece: Border) {
    pieces.push(piece);
    addToFit(fit, piece.start.x, piece.start.y, piece.lengthPx * piece.promise);
    addToFit(fit, piece.end.x, piece.end.y, piece.lengthPx * piece.promise);
    line = fittedLine(fit, line);
  }

  take(seed);
  for (let index = 0; index < free.length; index++) {
    const piece = free[index];
    const turn = sine(line, piece.line);
    if (turn > MAX_TURN || turn < -MAX_TURN || piece === seed) continue;
    const gapPx = Math.abs(along(seed.line, piece.line)) - (seed.lengthPx + piece.lengthPx) / 2;
    const strayPx = Math.max(
      Math.abs(across(line, piece.start)),
      Math.abs(across(line, piece.end)),
    );
    if (strayPx < REACH_PX + REACH_PER_PX * Math.max(0, gapPx)) take(piece);
  }
  return { course: straightCourse(line), pieces };
}
