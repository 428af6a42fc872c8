import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import type { Junctions } from './junctions';
import { isConvexClockwise, lineThrough, type Point } from './plane';
import type { Profile } from './profile';
import { createShortlist, type Outline } from './shortlist';
import { inSlices } from './slices';

// By how many sides are the photo's border. Their rough scores do not compare, so each has a list.
const PLACES = [170, 50, 25, 10, 1];
// A smaller page would be too coarse to read.
const MIN_AREA_SHARE = 0.025;
// Keeps the page ahead of the many crisp boxes that are printed on it.
const SIZE_BONUS = 1.5;

/** Starts a clockwise outline at its top left, with the side that heads most to the right. */
function fromTopLeft(corners: Point[], sides: Profile[], roughScore: number): Outline {
  const headings = corners.map((corner, index) => lineThrough(corner, corners[(index + 1) % 4]).dx);
  const top = headings.indexOf(Math.max(...headings));
  return {
    corners: corners.map((_, index) => corners[(top + index) % 4]),
    sides: sides.map((_, index) => sides[(top + index) % 4]),
    roughScore,
  };
}

/** The likeliest rings of four courses. The last is always the whole photo. */
export async function proposeOutlines(size: PixelSize, junctions: Junctions, task: Task) {
  const { profiles, corners, sideScores } = junctions;
  const count = profiles.length;
  const frames = profiles.map(({ course }) => Number(course.isFrame));
  const shortlists = PLACES.map(createShortlist);

  function consider(a: number, b: number, c: number, d: number, sidesScore: number) {
    const shortlist = shortlists[frames[a] + frames[b] + frames[c] + frames[d]];
    if (sidesScore + SIZE_BONUS <= shortlist.cutoff) return;
    const da = corners[d * count + a];
    const ab = corners[a * count + b];
    const bc = corners[b * count + c];
    const cd = corners[c * count + d];
    if (!da || !ab || !bc || !cd) return;
    const area = ((bc.x - da.x) * (cd.y - ab.y) - (bc.y - da.y) * (cd.x - ab.x)) / 2;
    const share = (area < 0 ? -area : area) / (size.widthPx * size.heightPx);
    const score = sidesScore + SIZE_BONUS * Math.sqrt(share);
    if (share < MIN_AREA_SHARE || score <= shortlist.cutoff) return;
    const ring = area > 0 ? [da, ab, bc, cd] : [ab, da, cd, bc];
    if (!isConvexClockwise(ring)) return;
    const sides = (area > 0 ? [a, b, c, d] : [a, d, c, b]).map((index) => profiles[index]);
    shortlist.add(fromTopLeft(ring, sides, score));
  }

  /** Each ring with `a` as its first course and `c` opposite, once. */
  function closeRings(a: number, c: number) {
    const links: number[] = [];
    const linkScores: number[] = [];
    for (let b = a + 1; b < count; b++) {
      const scoreB = sideScores[(b * count + a) * count + c];
      if (scoreB <= 0) continue;
      const rowA = (a * count + b) * count;
      const rowC = (c * count + b) * count;
      for (let link = 0; link < links.length; link++) {
        const d = links[link];
        const scoreA = sideScores[rowA + d];
        const scoreC = sideScores[rowC + d];
        if (scoreA > 0 && scoreC > 0) {
          consider(a, b, c, d, scoreA + scoreB + scoreC + linkScores[link]);
        }
      }
      links.push(b);
      linkScores.push(scoreB);
    }
  }

  for (let a = 0; a < count; a++) await inSlices(task, a + 1, count, (c) => closeRings(a, c));
  const outlines: Outline[] = [];
  for (const shortlist of shortlists) outlines.push(...(await shortlist.close(task)));
  return outlines;
}
