// What the preset shapes are built from.
import type { Matrix, Path } from '@/domain/drawing';

import { transformPoint } from '../../../../drawing/matrix';
import { joinPaths, transformPath } from '../../../../drawing/paths';
import { ANGLE_UNITS_PER_DEGREE, WHOLE } from '../../units';
import type { Edges, Geometry, GeometryPart } from '../geometry';
import { createPen } from '../pen';

/** Width, height and the shorter side, in points and under the standard's names. */
export interface Size {
  w: number;
  h: number;
  ss: number;
}

/** Its parameters' defaults are the shape's usual adjust values. Most are shares of the shorter side. */
export type Preset = (size: Size, ...adjusts: (number | undefined)[]) => Geometry;
export type Presets = Record<string, Preset>;

export const shape = (text: Edges | null, ...parts: (Path | GeometryPart)[]): Geometry => ({
  text,
  parts: parts.map((part) => ('path' in part ? part : { path: part })),
});

export const upTo = (length: number, most: number) => Math.max(0, Math.min(length, most));

/** A shape may have no width or no height. */
export const ratio = (part: number, whole: number) => (whole ? part / whole : 0);

/** An adjust value that is an angle. */
export const degreesOf = (adjust: number | undefined, usualDegrees: number) =>
  adjust === undefined ? usualDegrees : (adjust * WHOLE) / ANGLE_UNITS_PER_DEGREE;

/** Clockwise, and a full turn where the two are the same. */
export const sweepBetween = (from: number, to: number) => (((to - from) % 360) + 360) % 360 || 360;

export const inset = ({ w, h }: Size, x: number, y = x): Edges => [x, y, w - x, h - y];

/** The largest rectangle inside the ellipse that fills the shape. */
export const insideEllipse = (size: Size) =>
  inset(size, (size.w * (1 - Math.SQRT1_2)) / 2, (size.h * (1 - Math.SQRT1_2)) / 2);

/** Points are x and y in turn. */
export const polyline = (...points: number[]): Path => ({
  verbs: `M${'L'.repeat(points.length / 2 - 1)}`,
  points,
});

export const polygon = (...points: number[]): Path => ({
  verbs: `${polyline(...points).verbs}Z`,
  points,
});

export const rectangle = (left: number, top: number, right: number, bottom: number) =>
  polygon(left, top, right, top, right, bottom, left, bottom);

export const oval = (x: number, y: number, radiusX: number, radiusY = radiusX) =>
  createPen().around([x, y], [radiusX, radiusY], 180, 360).close();

export const together = (...paths: Path[]) => joinPaths(paths);

const flipAcross = (w: number): Matrix => [-1, 0, 0, 1, w, 0];
const flipDown = (h: number): Matrix => [1, 0, 0, -1, 0, h];

function thereAndBack(points: number[], flip: Matrix): number[] {
  const all = [...points];
  for (let at = points.length - 2; at >= 0; at -= 2) {
    all.push(...transformPoint(flip, points[at], points[at + 1]));
  }
  return all;
}

/** The points of a shape's left half, followed by those of its right half. */
export const withRightHalf = (w: number, points: number[]) => thereAndBack(points, flipAcross(w));
export const withLowerHalf = (h: number, points: number[]) => thereAndBack(points, flipDown(h));

export const strokeOnly = (...paths: Path[]): GeometryPart => ({
  path: joinPaths(paths),
  shading: 'none',
});

export const fillOnly = (path: Path, shading?: string): GeometryPart => ({
  path,
  shading,
  isUnstroked: true,
});

export function moved({ parts, text }: Geometry, matrix: Matrix): Geometry {
  const [x1, y1, x2, y2] = transformPath({ verbs: '', points: text ?? [] }, matrix).points;
  return {
    parts: parts.map((part) => ({ ...part, path: transformPath(part.path, matrix) })),
    text: text && [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)],
  };
}

/** Left becomes right. */
export const mirrored =
  (preset: Preset): Preset =>
  (size, ...adjusts) =>
    moved(preset(size, ...adjusts), flipAcross(size.w));

/** Top becomes bottom. */
export const upended =
  (preset: Preset): Preset =>
  (size, ...adjusts) =>
    moved(preset(size, ...adjusts), flipDown(size.h));

/** Right becomes down. */
export const transposed =
  (preset: Preset): Preset =>
  ({ w, h, ss }, ...adjusts) =>
    moved(preset({ w: h, h: w, ss }, ...adjusts), [0, 1, 1, 0, 0, 0]);

/** A shape that is drawn in a square of side 1, and only ever stretched. */
export const stretched =
  (text: Edges | null, ...parts: (Path | GeometryPart)[]): Preset =>
  ({ w, h }) =>
    moved(shape(text, ...parts), [w, 0, 0, h, 0, 0]);
