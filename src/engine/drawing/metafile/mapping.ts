import type { Matrix, Point } from '@/domain/drawing';

export const [MAP_PIXELS, MAP_ISOTROPIC, MAP_ANISOTROPIC] = [1, 7, 8];
// The modes that measure in parts of a millimetre or an inch, with y running up.
const MM_PER_UNIT: Partial<Record<number, number>> = {
  2: 0.1,
  3: 0.01,
  4: 0.254,
  5: 0.0254,
  6: 25.4 / 1440,
};

/** How GDI takes a drawing's own units to its device's pixels. */
export interface Mapping {
  mapMode: number;
  windowOrigin: Point;
  windowExtent: Point;
  viewportOrigin: Point;
  viewportExtent: Point;
  pixelsPerMm: Point;
}

function scalesOf({ mapMode, windowExtent, viewportExtent, pixelsPerMm }: Mapping): Point {
  const unitMm = MM_PER_UNIT[mapMode];
  if (unitMm) return [unitMm * pixelsPerMm[0], -unitMm * pixelsPerMm[1]];
  if (mapMode < MAP_ISOTROPIC) return [1, 1];
  const [x, y] = [0, 1].map((axis) => viewportExtent[axis] / (windowExtent[axis] || 1));
  if (mapMode === MAP_ANISOTROPIC) return [x, y];
  const least = Math.min(Math.abs(x), Math.abs(y));
  return [Math.sign(x) * least, Math.sign(y) * least];
}

export function matrixOfMapping(mapping: Mapping): Matrix {
  const [x, y] = scalesOf(mapping);
  const { windowOrigin: from, viewportOrigin: to } = mapping;
  return [x, 0, 0, y, to[0] - from[0] * x, to[1] - from[1] * y];
}
