import type { Task } from '@/domain/task';

import { crestNear, type Edges } from './edges';
import { addToFit, createLineFit, fittedLine } from './lineFit';
import { across, along, pointAt, type Line, type Point } from './plane';
import { inSlices } from './slices';
import type { Survey } from './survey';

/** A straight run of edge. Its line points from `start` to `end`. */
export interface Segment {
  line: Line;
  start: Point;
  end: Point;
  lengthPx: number;
  /** The mean colour step along it. */
  strength: number;
}

// Shorter runs are mostly letters and grain.
const MIN_CRESTS = 10;
// Noise drops a pixel or two from a faint edge.
const MAX_GAP_PX = 2;
// A curve ends the run once it strays this far from straight.
const REACH_PX = 0.9;
// One pixel's direction is rough, so the run steers by its own fit, renewed this often.
const REFIT_EVERY = 4;
// A run at half size adds nothing when one at full size follows this share of it, this closely.
const COVERED_SHARE = 0.7;
const COVERED_PX = 1.5;

/** Walks both ways from a crest pixel, taking the crests that continue it. */
function trace(edges: Edges, isTaken: Uint8Array, seed: number): Segment | null {
  const { crestX, crestY, normalX, normalY } = edges;
  let line: Line = { x: crestX[seed], y: crestY[seed], dx: -normalY[seed], dy: normalX[seed] };
  const fit = createLineFit();
  addToFit(fit, line.x, line.y, 1);
  isTaken[seed] = 1;
  let strength = edges.strength[seed];
  let first = seed;
  let last = seed;
  // One row or column a step, so that no pixel is met twice.
  const stepPx = 1 / Math.max(Math.abs(line.dx), Math.abs(line.dy));

  for (let way = 1; way >= -1; way -= 2) {
    let tip = seed;
    for (let gap = 0; gap <= MAX_GAP_PX; gap++) {
      const { x, y, dx, dy } = line;
      const ahead = (crestX[tip] - x) * dx + (crestY[tip] - y) * dy + way * stepPx * (gap + 1);
      const next = crestNear(edges, x + dx * ahead, y + dy * ahead, dx, dy, REACH_PX);
      if (next < 0 || isTaken[next]) continue;
      isTaken[next] = 1;
      addToFit(fit, crestX[next], crestY[next], 1);
      strength += edges.strength[next];
      if (fit.weight % REFIT_EVERY === 0) line = fittedLine(fit, line);
      tip = next;
      gap = -1;
    }
    if (way > 0) last = tip;
    else first = tip;
  }
  if (fit.weight < MIN_CRESTS) return null;

  line = fittedLine(fit, line);
  const from = along(line, { x: crestX[first], y: crestY[first] });
  const to = along(line, { x: crestX[last], y: crestY[last] });
  return {
    line,
    start: pointAt(line, from, 0),
    end: pointAt(line, to, 0),
    lengthPx: to - from,
    strength: strength / fit.weight,
  };
}

async function traceAll(edges: Edges, task: Task): Promise<Segment[]> {
  const isTaken = new Uint8Array(edges.crestX.length);
  const segments: Segment[] = [];
  await inSlices(task, 1, edges.heightPx - 1, (y) => {
    const { widthPx, crestX } = edges;
    for (let at = y * widthPx, end = at + widthPx; at < end; at++) {
      if (crestX[at] === 0 || isTaken[at]) continue;
      const segment = trace(edges, isTaken, at);
      if (segment && segment.lengthPx > 0) segments.push(segment);
    }
  });
  return segments;
}

const doubled = ({ x, y }: Point): Point => ({ x: 2 * x, y: 2 * y });

function covers(sharp: Segment, soft: Segment): boolean {
  if (sharp.lengthPx < soft.lengthPx * COVERED_SHARE) return false;
  const asidePx = across(sharp.line, soft.line);
  if (asidePx > COVERED_PX || asidePx < -COVERED_PX) return false;
  const isParallel = Math.abs(across(sharp.line, soft.end)) < 2 * COVERED_PX;
  return isParallel && Math.abs(along(sharp.line, soft.line)) < sharp.lengthPx / 2;
}

/** The runs at full size, and those that only show at half size: blurred, faint or torn edges. */
export async function findSegments({ edges, softEdges }: Survey, task: Task): Promise<Segment[]> {
  const segments = await traceAll(edges, task);
  const long = segments.filter(({ lengthPx }) => lengthPx > 2 * MIN_CRESTS * COVERED_SHARE);
  const soft = (await traceAll(softEdges, task)).map(
    ({ line, start, end, lengthPx, strength }) => ({
      line: { x: 2 * line.x, y: 2 * line.y, dx: line.dx, dy: line.dy },
      start: doubled(start),
      end: doubled(end),
      lengthPx: 2 * lengthPx,
      strength,
    }),
  );
  await inSlices(task, 0, soft.length, (index) => {
    if (!long.some((sharp) => covers(sharp, soft[index]))) segments.push(soft[index]);
  });
  return segments;
}
