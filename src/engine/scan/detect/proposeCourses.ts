import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { growBentRun } from './bentRuns';
import { worthOf, type Border } from './borders';
import { straightCourse, type Course } from './course';
import { cosine } from './plane';
import { bestFirst } from './ranking';
import { inSlices } from './slices';
import { growStraightRun, type Run } from './straightRuns';

// Outlines multiply with the fourth power of these.
const MAX_COURSES = 72;
const MAX_PARALLEL = 28;
// The cosine of 15°. A cap on each direction keeps stripes from crowding out the rest.
const PARALLEL = 0.966;
// A page's side nearly always holds one of the best pieces.
const STRAIGHT_SEEDS = 200;
const BENT_SEEDS = 60;

async function growRuns(
  borders: Border[],
  seedCount: number,
  grow: (seed: Border, free: Border[]) => Run | null,
  task: Task,
): Promise<Run[]> {
  const runs: Run[] = [];
  const free = borders.slice();
  await inSlices(task, 0, Math.min(seedCount, borders.length), (index) => {
    const run = free.includes(borders[index]) ? grow(borders[index], free) : null;
    if (!run) return;
    runs.push(run);
    for (const piece of run.pieces) free.splice(free.indexOf(piece), 1);
  });
  return runs;
}

const frameCourses = ({ widthPx, heightPx }: PixelSize) =>
  [
    { x: 0, y: 0, dx: 1, dy: 0 },
    { x: widthPx, y: 0, dx: 0, dy: 1 },
    { x: widthPx, y: heightPx, dx: -1, dy: 0 },
    { x: 0, y: heightPx, dx: 0, dy: -1 },
  ].map((line) => straightCourse(line, true));

/** The photo's four borders, then the likeliest courses of a page's side. */
export async function proposeCourses(size: PixelSize, borders: Border[], task: Task) {
  const straight = await growRuns(borders, STRAIGHT_SEEDS, growStraightRun, task);
  const bent = await growRuns(borders, BENT_SEEDS, growBentRun, task);
  const kept: Course[] = [];
  for (const { course } of bestFirst([...straight, ...bent], (run) => worthOf(run.pieces))) {
    const parallel = kept.filter(({ axis }) => Math.abs(cosine(axis, course.axis)) > PARALLEL);
    if (parallel.length < MAX_PARALLEL) kept.push(course);
    if (kept.length === MAX_COURSES) break;
  }
  return [...frameCourses(size), ...kept];
}
