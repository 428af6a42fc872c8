import type { Path } from '@/domain/drawing';

import { transformPath } from '../../../../drawing/paths';
import { penAt } from '../pen';
import {
  fillOnly,
  inset,
  polygon,
  polyline,
  type Preset,
  type Presets,
  ratio,
  rectangle,
  shape,
  type Size,
  stretched,
  strokeOnly,
  together,
  upTo,
  withLowerHalf,
  withRightHalf,
} from './kit';

function trapezoid({ w, h, ss }: Size, leftShare: number, rightShare: number) {
  const [left, right] = [upTo(ss * leftShare, w / 2), upTo(ss * rightShare, w / 2)];
  const textTop = (h * 2 * ratio(Math.max(left, right), w)) / 3;
  return shape(
    [(left * 2) / 3, textTop, w - (right * 2) / 3, h],
    polygon(0, h, left, 0, w - right, 0, w, h),
  );
}

/** A small tab in each corner. */
const tabs =
  (tab: (side: number) => Path): Preset =>
  (size) => {
    const side = Math.hypot(size.w, size.h) / 20;
    const inCorner = (x: number, y: number) =>
      transformPath(tab(side), [1 - 2 * x, 0, 0, 1 - 2 * y, x * size.w, y * size.h]);
    return shape(inset(size, side), inCorner(0, 0), inCorner(1, 0), inCorner(0, 1), inCorner(1, 1));
  };

const SQUARE = fillOnly(rectangle(0, 0, 1, 1));
const DIAGONALS = together(polyline(0, 0, 1, 1), polyline(0, 1, 1, 0));
const UPRIGHT = polyline(0.5, 0, 0.5, 1);

export const POLYGONS: Presets = {
  triangle({ w, h }, apex = 0.5) {
    const x = w * upTo(apex, 1);
    return shape([x / 2, h / 2, (x + w) / 2, h], polygon(0, h, x, 0, w, h));
  },
  rtTriangle: stretched([1 / 12, 7 / 12, 7 / 12, 11 / 12], polygon(0, 1, 0, 0, 1, 1)),
  diamond: stretched([0.25, 0.25, 0.75, 0.75], polygon(0, 0.5, 0.5, 0, 1, 0.5, 0.5, 1)),
  parallelogram(size, slant = 0.25) {
    const { w, h, ss } = size;
    const x = upTo(ss * slant, w);
    const margin = (1 + 5 * ratio(x, w)) / 12;
    return shape(inset(size, w * margin, h * margin), polygon(0, h, x, 0, w, 0, w - x, h));
  },
  trapezoid: (size, slant = 0.25) => trapezoid(size, slant, slant),
  nonIsoscelesTrapezoid: (size, left = 0.25, right = 0.25) => trapezoid(size, left, right),
  hexagon(size, point = 0.25) {
    const { w, h, ss } = size;
    const x = upTo(ss * point, w / 2);
    const margin = (1 + 4 * ratio(x, w)) / 12;
    const outline = polygon(0, h / 2, x, 0, w - x, 0, w, h / 2, w - x, h, x, h);
    return shape(inset(size, w * margin, h * margin), outline);
  },
  plus(size, corner = 0.25) {
    const { w, h, ss } = size;
    const d = ss * upTo(corner, 0.5);
    const outline = polygon(...withLowerHalf(h, withRightHalf(w, [0, d, d, d, d, 0])));
    return shape(w > h ? inset(size, 0, d) : inset(size, d, 0), outline);
  },
  frame(size, thickness = 0.125) {
    const hole = inset(size, size.ss * upTo(thickness, 0.5));
    return shape(hole, together(rectangle(0, 0, size.w, size.h), rectangle(...hole)));
  },
  halfFrame({ w, h, ss }, top = 1 / 3, side = 1 / 3) {
    const x = upTo(ss * side, w);
    const foot = h - h * ratio(x, w);
    const y = upTo(ss * top, foot);
    return shape(null, polygon(0, 0, w, 0, w - w * ratio(y, h), y, x, y, x, foot, 0, h));
  },
  corner({ w, h, ss }, foot = 0.5, side = 0.5) {
    const [x, y] = [upTo(ss * side, w), h - upTo(ss * foot, h)];
    return shape(w > h ? [0, y, w, h] : [0, 0, x, h], polygon(0, 0, x, 0, x, y, w, y, w, h, 0, h));
  },
  diagStripe({ w, h }, gap = 0.5) {
    const [x, y] = [w * upTo(gap, 1), h * upTo(gap, 1)];
    return shape([0, 0, (x + w) / 2, (y + h) / 2], polygon(0, y, x, 0, w, 0, 0, h));
  },
  cube({ w, h, ss }, depth = 0.25) {
    const d = ss * upTo(depth, 1);
    return shape(
      [0, d, w - d, h],
      rectangle(0, d, w - d, h),
      { path: polygon(w - d, d, w, 0, w, h - d, w - d, h), shading: 'darkenLess' },
      { path: polygon(0, d, d, 0, w, 0, w - d, d), shading: 'lightenLess' },
    );
  },
  bevel(size, edge = 0.125) {
    const { w, h, ss } = size;
    const face = inset(size, ss * upTo(edge, 0.5));
    const [d, , right, bottom] = face;
    return shape(
      face,
      rectangle(...face),
      { path: polygon(0, 0, w, 0, right, d, d, d), shading: 'lightenLess' },
      { path: polygon(0, h, d, bottom, right, bottom, w, h), shading: 'darkenLess' },
      { path: polygon(0, 0, d, d, d, bottom, 0, h), shading: 'lighten' },
      { path: polygon(w, 0, w, h, right, bottom, right, d), shading: 'darken' },
    );
  },
  foldedCorner({ w, h, ss }, fold = 1 / 6) {
    const d = ss * upTo(fold, 0.5);
    const flap = polygon(w - d, h, w - 0.8 * d, h - 0.8 * d, w, h - d);
    const sheet = polygon(0, 0, w, 0, w, h - d, w - d, h, 0, h);
    return shape([0, 0, w, h - d], sheet, { path: flap, shading: 'darkenLess' });
  },
  cornerTabs: tabs((side) => polygon(0, 0, side, 0, 0, side)),
  squareTabs: tabs((side) => rectangle(0, 0, side, side)),
  plaqueTabs: tabs((side) => penAt(0, 0).line(side, 0).arc(side, side, 0, 90).close()),
  chartX: stretched(null, SQUARE, strokeOnly(DIAGONALS)),
  chartStar: stretched(null, SQUARE, strokeOnly(DIAGONALS, UPRIGHT)),
  chartPlus: stretched(null, SQUARE, strokeOnly(UPRIGHT, polyline(0, 0.5, 1, 0.5))),
};
