import type { Box, Path, Point } from '@/domain/drawing';

import {
  boundsOf,
  createPath,
  joinPaths,
  type PathBuilder,
  polylinePath,
  rectPath,
} from '../paths';
import type { Fields } from './fields';

const TURN = 2 * Math.PI;

export function roundedRectPath(corners: Box, [cornerWidth, cornerHeight]: Point): Path {
  const { leftPt, topPt, widthPt, heightPt } = boundsOf(rectPath(corners));
  const x = Math.min(Math.abs(cornerWidth), widthPt) / 2;
  const y = Math.min(Math.abs(cornerHeight), heightPt) / 2;
  const [left, right] = [leftPt + x, leftPt + widthPt - x];
  const [top, bottom] = [topPt + y, topPt + heightPt - y];
  const centers: Point[] = [
    [right, bottom],
    [left, bottom],
    [left, top],
    [right, top],
  ];
  const path = createPath();
  centers.forEach((center, index) => path.arc(center, [x, y], (index * TURN) / 4, TURN / 4));
  return path.close().build();
}

/** Part of the ellipse in a box, between the rays from its centre through two points. */
export interface Arc {
  box: Box;
  from: Point;
  to: Point;
  isClockwise: boolean;
}

export function addArc(path: PathBuilder, arc: Arc, kind: 'open' | 'chord' | 'pie'): PathBuilder {
  const { leftPt, topPt, widthPt, heightPt } = boundsOf(rectPath(arc.box));
  const center: Point = [leftPt + widthPt / 2, topPt + heightPt / 2];
  const angleOf = ([x, y]: Point) =>
    Math.atan2((y - center[1]) * widthPt, (x - center[0]) * heightPt);
  const start = angleOf(arc.from);
  const direction = arc.isClockwise ? 1 : -1;
  const sweep = ((angleOf(arc.to) - start) * direction + TURN) % TURN || TURN;
  path.arc(center, [widthPt / 2, heightPt / 2], start, sweep * direction);
  if (kind === 'pie') path.lineTo(...center);
  return kind === 'open' ? path : path.close();
}

export function addCurves(path: PathBuilder, points: Point[]): PathBuilder {
  for (let at = 0; at + 2 < points.length; at += 3) {
    path.curveTo(...points[at], ...points[at + 1], ...points[at + 2]);
  }
  return path;
}

/** Several polygons or lines, of so many points each. */
export const readFigures = (
  fields: Fields,
  counts: number[],
  point: () => Point,
  isClosed: boolean,
) => joinPaths(counts.map((count) => polylinePath(fields.list(count, point), isClosed)));
