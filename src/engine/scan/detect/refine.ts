import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { tangentAt } from './course';
import { findEdgePoints } from './edgePoints';
import { addToFit, createLineFit, fittedLine } from './lineFit';
import { across, along, distance, intersect, lineThrough, type Line, type Point } from './plane';
import type { Outline } from './shortlist';

const STATIONS = 36;
// A corner is placed from the third of each side next to it, so that a curl does not pull it off.
const CORNER_STATIONS = 12;
// In pixels of the small copy: a point further off the line is a thumb or print,
// and a corner that would move further has found some other edge.
const ON_LINE_PX = 0.5;
const MAX_MOVE_PX = 6;

/** The line that most of the points agree on, or `fallback` when half of them do not. */
function agreedLine(found: (Point | null)[], fallback: Line, scale: number): Line {
  const points = found.filter((point) => point !== null);
  let agreeing: Point[] = [];
  points.forEach((from, index) => {
    for (const to of points.slice(index + CORNER_STATIONS / 3)) {
      const line = lineThrough(from, to);
      const near = points.filter((point) => Math.abs(across(line, point)) < ON_LINE_PX * scale);
      if (near.length > agreeing.length) agreeing = near;
    }
  });
  if (agreeing.length < found.length / 2) return fallback;
  const fit = createLineFit();
  for (const { x, y } of agreeing) addToFit(fit, x, y, 1);
  return fittedLine(fit, fallback);
}

/** Carries an outline over to the large copy, and settles its corners on the edges there. */
export async function refineCorners(
  small: PixelSize,
  large: Pixels,
  { corners, sides }: Outline,
  task: Task,
): Promise<Point[]> {
  const scale = large.widthPx / small.widthPx;
  const enlarge = <Place extends Point>(place: Place): Place => ({
    ...place,
    x: (place.x / small.widthPx) * large.widthPx,
    y: (place.y / small.heightPx) * large.heightPx,
  });

  const ends: { head: Line; tail: Line }[] = [];
  for (const [index, { course }] of sides.entries()) {
    const fromPx = along(course.axis, corners[index]);
    const toPx = along(course.axis, corners[(index + 1) % 4]);
    const tangent = (share: number) => enlarge(tangentAt(course, fromPx + (toPx - fromPx) * share));
    const stations = Array.from({ length: STATIONS }, (_, station) =>
      tangent((station + 0.5) / STATIONS),
    );
    const points = course.isFrame
      ? stations.map(() => null)
      : findEdgePoints(large, stations, scale);
    ends.push({
      head: agreedLine(points.slice(0, CORNER_STATIONS), tangent(0), scale),
      tail: agreedLine(points.slice(-CORNER_STATIONS), tangent(1), scale),
    });
    await task.checkpoint();
  }

  return corners.map(enlarge).map((rough, index) => {
    const refined = intersect(ends[(index + 3) % 4].tail, ends[index].head);
    return distance(refined, rough) < MAX_MOVE_PX * scale ? refined : rough;
  });
}
