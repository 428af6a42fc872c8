import type { Path, Point } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { rotation } from '../../../../drawing/matrix';
import { transformPath } from '../../../../drawing/paths';
import { radiansOf } from '../../units';
import { createPen, onEllipse, penAt } from '../pen';
import {
  inset,
  oval,
  polygon,
  type Preset,
  type Presets,
  ratio,
  shape,
  stretched,
  strokeOnly,
  upTo,
} from './kit';

/** Where the puffs of a cloud meet, clockwise. */
const CREASES: Point[] = [
  [0.09, 0.33],
  [0.32, 0.13],
  [0.52, 0.08],
  [0.69, 0.06],
  [0.88, 0.14],
  [0.96, 0.37],
  [0.87, 0.7],
  [0.66, 0.85],
  [0.38, 0.9],
  [0.14, 0.81],
  [0.05, 0.59],
];
// How far a puff's handles stand out, as a share of its chord.
const PUFF = 0.48;

function cloudPath(): Path {
  let [fromX, fromY] = CREASES[CREASES.length - 1];
  const pen = penAt(fromX, fromY);
  for (const [x, y] of CREASES) {
    const [outX, outY] = [(y - fromY) * PUFF * 0.7, (fromX - x) * PUFF * 1.1];
    pen.curve(fromX + outX, fromY + outY, x + outX, y + outY, x, y);
    [fromX, fromY] = [x, y];
  }
  return pen.close();
}

const gear =
  (teeth: number, usualDepth: number, usualSlope: number): Preset =>
  (size, depth = usualDepth, slope = usualSlope) => {
    const { w, h, ss } = size;
    const [height, run] = [ss * upTo(depth, 0.2), ss * upTo(slope, 0.054)];
    const radii: Point = [w / 2 - height, h / 2 - height];
    const halfFoot = (height + run) / 2;
    const halfTop = halfFoot - run;
    const footDegrees = (Math.atan(ratio(halfFoot, ss / 2 - height)) * 180) / Math.PI;
    const pen = createPen();
    for (let tooth = 0; tooth < teeth; tooth++) {
      const degrees = 270 + (360 * tooth) / teeth;
      const [cos, sin] = [Math.cos(radiansOf(degrees)), Math.sin(radiansOf(degrees))];
      const [rootX, rootY] = onEllipse(...radii, degrees);
      const [x, y] = [w / 2 + rootX + cos * height * 0.9, h / 2 + rootY + sin * height * 0.9];
      pen.line(x + sin * halfTop, y - cos * halfTop, x - sin * halfTop, y + cos * halfTop);
      pen.around([w / 2, h / 2], radii, degrees + footDegrees, 360 / teeth - 2 * footDegrees);
    }
    return shape(inset(size, w / 2 - radii[0] * 0.74, h / 2 - radii[1] * 0.68), pen.close());
  };

export const FIGURES: Presets = {
  cloud: stretched([0.138, 0.151, 0.791, 0.803], cloudPath()),
  heart: stretched(
    [1 / 6, 1 / 4, 5 / 6, 2 / 3],
    penAt(0.5, 0.25)
      .curve(0.71, -0.33, 1.52, 0.25, 0.5, 1)
      .curve(-0.52, 0.25, 0.29, -0.33, 0.5, 0.25)
      .close(),
  ),
  lightningBolt: stretched(
    [0.4, 0.34, 0.64, 0.66],
    penAt(0.39, 0)
      .line(0.6, 0.28, 0.51, 0.31, 0.77, 0.56, 0.68, 0.6, 1, 1)
      .line(0.46, 0.69, 0.57, 0.65, 0.23, 0.45, 0.35, 0.39, 0, 0.18)
      .close(),
  ),
  sun(size, rays = 0.25) {
    const radius = 0.5 - clamp(rays, 0.125, 0.47);
    const [foot, half] = [0.5 + radius * 0.75 + 0.11, radius * 0.19 + 0.024];
    const ray = polygon(1, 0.5, foot, 0.5 + half, foot, 0.5 - half);
    const all = [0, 1, 2, 3, 4, 5, 6, 7].map((n) =>
      transformPath(ray, rotation(45 * n, [0.5, 0.5])),
    );
    const [near, far] = [0.5 - radius * Math.SQRT1_2, 0.5 + radius * Math.SQRT1_2];
    return stretched([near, near, far, far], oval(0.5, 0.5, radius), ...all)(size);
  },
  smileyFace(size, smile = 0.047) {
    const lift = clamp(smile, -0.047, 0.047);
    const eye = (x: number) => ({ path: oval(x, 0.35, 0.052), shading: 'darkenLess' });
    const mouth = penAt(0.23, 0.765 - lift).quad(0.5, 0.765 + 3 * lift, 0.77, 0.765 - lift);
    const face = [oval(0.5, 0.5, 0.5), eye(0.34), eye(0.66), strokeOnly(mouth.end())];
    return stretched([0.146, 0.146, 0.854, 0.854], ...face)(size);
  },
  gear6: gear(6, 0.15, 0.035),
  gear9: gear(9, 0.1, 0.018),
};
