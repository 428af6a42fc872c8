import type { Path, Point } from '@/domain/drawing';

import { createPath } from '../../../drawing/paths';
import { radiansOf } from '../units';

const FULL_TURN = 2 * Math.PI;

/** DrawingML measures an angle on the ellipse itself, and a path on the circle it was squeezed from. */
function unsqueezed(radiusX: number, radiusY: number, degrees: number): number {
  const seen = radiansOf(degrees);
  if (!radiusX || !radiusY) return seen;
  const angle = Math.atan2(Math.abs(radiusX) * Math.sin(seen), Math.abs(radiusY) * Math.cos(seen));
  return angle + Math.round((seen - angle) / FULL_TURN) * FULL_TURN;
}

/** From the ellipse's centre. Degrees run clockwise from three o'clock. */
export function onEllipse(radiusX: number, radiusY: number, degrees: number): Point {
  const angle = unsqueezed(radiusX, radiusY, degrees);
  return [radiusX * Math.cos(angle), radiusY * Math.sin(angle)];
}

export interface Pen {
  move(x: number, y: number): Pen;
  /** Through any number of points, as x and y in turn. */
  line(...points: number[]): Pen;
  quad(controlX: number, controlY: number, x: number, y: number): Pen;
  curve(x1: number, y1: number, x2: number, y2: number, x: number, y: number): Pen;
  /** Goes on from where the pen is, which lies at `startDegrees` on the ellipse. */
  arc(radiusX: number, radiusY: number, startDegrees: number, sweepDegrees: number): Pen;
  /** A line to the start of an arc about a given centre, then the arc. */
  around(center: Point, radii: Point, startDegrees: number, sweepDegrees: number): Pen;
  close(): Path;
  end(): Path;
}

export function createPen(): Pen {
  const path = createPath();
  const pen: Pen = {
    move: (x, y) => path.moveTo(x, y) && pen,
    line(...points) {
      for (let at = 0; at < points.length; at += 2) path.lineTo(points[at], points[at + 1]);
      return pen;
    },
    quad: (...points) => path.quadTo(...points) && pen,
    curve: (...points) => path.curveTo(...points) && pen,
    arc(radiusX, radiusY, startDegrees, sweepDegrees) {
      const [x, y] = path.pen();
      const [fromX, fromY] = onEllipse(radiusX, radiusY, startDegrees);
      return pen.around([x - fromX, y - fromY], [radiusX, radiusY], startDegrees, sweepDegrees);
    },
    around(center, radii, startDegrees, sweepDegrees) {
      const start = unsqueezed(...radii, startDegrees);
      path.arc(center, radii, start, unsqueezed(...radii, startDegrees + sweepDegrees) - start);
      return pen;
    },
    close: () => path.close().build(),
    end: () => path.build(),
  };
  return pen;
}

export const penAt = (x: number, y: number) => createPen().move(x, y);
