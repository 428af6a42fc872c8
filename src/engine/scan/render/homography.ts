import type { Corners, PixelSize } from '@/domain/geometry';

/** A 3×3 matrix row by row, as Skia takes it. */
export type Homography = number[];

export const scaling = (x: number, y: number, shiftX = 0, shiftY = 0): Homography =>
  [
    [x, 0, shiftX],
    [0, y, shiftY],
    [0, 0, 1],
  ].flat();

/** Applies the last step first. */
export const compose = (...steps: Homography[]): Homography =>
  steps.reduce((outer, inner) =>
    outer.map((_, cell) => {
      const column = cell % 3;
      const row = cell - column;
      return (
        outer[row] * inner[column] +
        outer[row + 1] * inner[column + 3] +
        outer[row + 2] * inner[column + 6]
      );
    }),
  );

export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export function project(matrix: Homography, x: number, y: number): [x: number, y: number] {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return [
    (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  ];
}

/** Takes the unit square to the corners, in the photo's pixels. */
export function squareToPhoto(corners: Corners, { widthPx, heightPx }: PixelSize): Homography {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const [gapX, gapY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const span = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (gapX * (y3 - y2) - (x3 - x2) * gapY) / span;
  const h = ((x1 - x2) * gapY - gapX * (y1 - y2)) / span;
  const toShares = [
    [x1 - x0 + g * x1, x3 - x0 + h * x3, x0],
    [y1 - y0 + g * y1, y3 - y0 + h * y3, y0],
    [g, h, 1],
  ].flat();
  return compose(scaling(widthPx, heightPx), toShares);
}

/** The matrix without perspective that agrees with this one around a point. */
export function tangentAt(matrix: Homography, x: number, y: number): Homography {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  const to = project(matrix, x, y);
  const a = (matrix[0] - matrix[6] * to[0]) / depth;
  const b = (matrix[1] - matrix[7] * to[0]) / depth;
  const c = (matrix[3] - matrix[6] * to[1]) / depth;
  const d = (matrix[4] - matrix[7] * to[1]) / depth;
  return [a, b, to[0] - a * x - b * y, c, d, to[1] - c * x - d * y, 0, 0, 1];
}
