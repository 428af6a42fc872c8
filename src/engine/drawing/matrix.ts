import type { Box, Matrix, Point } from '@/domain/drawing';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export const translation = (xPt: number, yPt: number): Matrix => [1, 0, 0, 1, xPt, yPt];

/** About a point. A factor of -1 flips. */
export const scaling = (x: number, y = x, [aboutX, aboutY]: Point = [0, 0]): Matrix => [
  x,
  0,
  0,
  y,
  aboutX * (1 - x),
  aboutY * (1 - y),
];

/** Clockwise on the page, about a point. */
export function rotation(degrees: number, [x, y]: Point = [0, 0]): Matrix {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos];
}

/** Does the first step, then the second, and so on. */
export const compose = (...steps: Matrix[]): Matrix =>
  steps.reduce(
    (m, n) => [
      m[0] * n[0] + m[1] * n[2],
      m[0] * n[1] + m[1] * n[3],
      m[2] * n[0] + m[3] * n[2],
      m[2] * n[1] + m[3] * n[3],
      m[4] * n[0] + m[5] * n[2] + n[4],
      m[4] * n[1] + m[5] * n[3] + n[5],
    ],
    IDENTITY,
  );

export const transformPoint = (m: Matrix, x: number, y: number): Point => [
  m[0] * x + m[2] * y + m[4],
  m[1] * x + m[3] * y + m[5],
];

/** Lays one box exactly over another. A side of no length keeps its scale. */
export function boxOnto(from: Box, to: Box): Matrix {
  const x = from.widthPt ? to.widthPt / from.widthPt : 1;
  const y = from.heightPt ? to.heightPt / from.heightPt : 1;
  return [x, 0, 0, y, to.leftPt - from.leftPt * x, to.topPt - from.topPt * y];
}

export const unitSquareOnto = (box: Box): Matrix =>
  boxOnto({ leftPt: 0, topPt: 0, widthPt: 1, heightPt: 1 }, box);

/** Null for a matrix that flattens everything, or holds what is no number. */
export function inverseOf(m: Matrix): Matrix | null {
  const area = m[0] * m[3] - m[1] * m[2];
  if (!area) return null;
  const x = (m[2] * m[5] - m[3] * m[4]) / area;
  const y = (m[1] * m[4] - m[0] * m[5]) / area;
  return [m[3] / area, -m[1] / area, -m[2] / area, m[0] / area, x, y];
}

/** The most by which it lengthens either axis. */
export const scaleOf = (m: Matrix) => Math.max(Math.hypot(m[0], m[1]), Math.hypot(m[2], m[3]));
