import type { Border } from './borders';
import { colourGap } from './colours';
import { bentCourse } from './course';
import { across, along, cosine, lineThrough, type Point } from './plane';
import type { Run } from './straightRuns';

// The cosine of 28°: a fold turns a side by less, and a corner by more.
const MIN_ALIGNMENT = 0.88;
// Wide enough for a notebook's spiral.
const MAX_GAP_PX = 18;
// Where one piece hands over to the next, they may overlap or step aside this much.
const SLACK_PX = 2.5;
// The page's own side of the edge keeps its colour, give or take a fold's shading.
const MAX_COLOUR_GAP = 45;
// A piece this many times fainter than its neighbour is JPEG's echo of the edge.
const MAX_FADE = 8;
// A straight course follows anything flatter.
const MIN_BEND_PX = 1.5;

const reversed = (piece: Border): Border => ({
  ...piece,
  line: { ...piece.line, dx: -piece.line.dx, dy: -piece.line.dy },
  start: piece.end,
  end: piece.start,
  left: piece.right,
  right: piece.left,
});

/** How well `next` carries on from the end of `tip`; 0 when it does not. */
function continuity(tip: Border, next: Border): number {
  const gapPx = along(tip.line, next.start) - along(tip.line, tip.end);
  if (gapPx < -SLACK_PX || gapPx > MAX_GAP_PX) return 0;
  if (Math.max(tip.strength / next.strength, next.strength / tip.strength) > MAX_FADE) return 0;
  const asidePx = Math.min(
    Math.abs(across(tip.line, next.start)),
    Math.abs(across(next.line, tip.end)),
  );
  if (asidePx > SLACK_PX + Math.max(0, gapPx) / 5) return 0;
  const change = Math.min(colourGap(tip.left, next.left), colourGap(tip.right, next.right));
  return (Math.max(0, MAX_COLOUR_GAP - change) * next.promise * next.lengthPx) / (1 + asidePx);
}

/** Follows the edge on from the end of `seed`, adding what it takes to `pieces`. */
function follow(seed: Border, aligned: Border[], pieces: Border[]): Point[] {
  const knots: Point[] = [];
  for (let tip = seed; ;) {
    let best: { piece: Border; next: Border; fit: number } | undefined;
    for (const piece of aligned) {
      if (Math.abs(across(piece.line, tip.end)) > MAX_GAP_PX || pieces.includes(piece)) continue;
      const next = cosine(seed.line, piece.line) < 0 ? reversed(piece) : piece;
      const fit = cosine(tip.line, next.line) < MIN_ALIGNMENT ? 0 : continuity(tip, next);
      if (fit > (best?.fit ?? 0)) best = { piece, next, fit };
    }
    if (!best) return [...knots, tip.end];
    knots.push({ x: (tip.end.x + best.next.start.x) / 2, y: (tip.end.y + best.next.start.y) / 2 });
    pieces.push(best.piece);
    tip = best.next;
  }
}

/** Joins free pieces end to end around a curl or over a fold. Null when they run straight. */
export function growBentRun(seed: Border, free: Border[]): Run | null {
  const aligned = free.filter((piece) => Math.abs(cosine(seed.line, piece.line)) > MIN_ALIGNMENT);
  const pieces = [seed];
  const behind = follow(reversed(seed), aligned, pieces).reverse();
  const knots = [...behind, ...follow(seed, aligned, pieces)];
  const chord = lineThrough(knots[0], knots[knots.length - 1]);
  const isBent = knots.some((knot) => Math.abs(across(chord, knot)) > MIN_BEND_PX);
  return isBent ? { course: bentCourse(knots), pieces } : null;
}
