import type { Junctions } from './junctions';
import { across, lineThrough, signedArea, squash } from './plane';
import type { Outline } from './shortlist';

// Closer than this, another course follows the same edge.
const SAME_EDGE_PX = 2.5;
// As a share of the outline's size: beyond any margin.
const REACH = 0.25;

/**
 * The best other side that could close the outline a little further out, far out, and a little
 * further in. A printed frame has the page's edge outside it; that edge has nothing.
 */
export function describeRivals(
  { profiles, corners, sideScores }: Junctions,
  outline: Outline,
  side: number,
): number[] {
  const count = profiles.length;
  const before = profiles.indexOf(outline.sides[(side + 3) % 4]);
  const after = profiles.indexOf(outline.sides[(side + 1) % 4]);
  const line = lineThrough(outline.corners[side], outline.corners[(side + 1) % 4]);
  const reachPx = REACH * Math.sqrt(signedArea(outline.corners));
  const outer = { score: 0, awayPx: reachPx };
  const inner = { score: 0, awayPx: reachPx };
  const far = { score: 0, awayPx: reachPx };

  for (let other = 0; other < count; other++) {
    const score = sideScores[(other * count + before) * count + after];
    if (score <= 0 || profiles[other].course.isFrame) continue;
    const start = corners[other * count + before];
    const end = corners[other * count + after];
    if (!start || !end) continue;
    const depthPx = (across(line, start) + across(line, end)) / 2;
    const awayPx = depthPx < 0 ? -depthPx : depthPx;
    if (awayPx < SAME_EDGE_PX || depthPx > reachPx) continue;
    const rival = depthPx > 0 ? inner : awayPx < reachPx ? outer : far;
    if (score <= rival.score) continue;
    rival.score = score;
    rival.awayPx = awayPx;
  }
  return [
    outer.score / 2,
    far.score / 2,
    inner.score / 2,
    squash(outer.awayPx, reachPx / 4),
    squash(inner.awayPx, reachPx / 4),
  ];
}
