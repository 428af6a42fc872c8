import { across, along, intersect, lineThrough, pointAt, type Line, type Point } from './plane';

/** The way that one side of a page might run: straight, or bent by a curl or a fold. */
export interface Course {
  /** Places on the course are given in pixels along this line. */
  axis: Line;
  /** Its straight legs in order. The first and the last run on without end. */
  legs: Line[];
  /** True for a border of the photo, where a page is cut off. */
  isFrame: boolean;
}

export const straightCourse = (axis: Line, isFrame = false): Course => ({
  axis,
  legs: [axis],
  isFrame,
});

export const bentCourse = (knots: Point[]): Course => ({
  axis: lineThrough(knots[0], knots[knots.length - 1]),
  legs: knots.slice(1).map((knot, index) => lineThrough(knots[index], knot)),
  isFrame: false,
});

function legAt({ axis, legs }: Course, placePx: number): Line {
  let index = legs.length - 1;
  while (index > 0 && along(axis, legs[index]) > placePx) index--;
  return legs[index];
}

/** The point at a place on the course, with the course's direction there. */
export function tangentAt(course: Course, placePx: number): Line {
  const { axis } = course;
  const leg = legAt(course, placePx);
  const offsetPx = -across(leg, pointAt(axis, placePx, 0)) / (leg.dx * axis.dx + leg.dy * axis.dy);
  const { x, y } = pointAt(axis, placePx, offsetPx);
  return { x, y, dx: leg.dx, dy: leg.dy };
}

/** Not finite where the courses run side by side. */
export function crossingOf(a: Course, b: Course): Point {
  let point = intersect(a.axis, b.axis);
  if (a.legs.length + b.legs.length === 2) return point;
  // The axes' crossing may pick the neighbouring leg, and a second round corrects that.
  for (let round = 0; round < 2; round++) {
    point = intersect(legAt(a, along(a.axis, point)), legAt(b, along(b.axis, point)));
  }
  return point;
}
