import type { Point } from '@/domain/drawing';

import { radiansOf } from '../../units';
import { createPen, onEllipse, penAt } from '../pen';
import {
  degreesOf,
  mirrored,
  type Preset,
  type Presets,
  ratio,
  shape,
  type Size,
  inset,
  sweepBetween,
  transposed,
  upTo,
} from './kit';

/** A band that leaves the top right, swings round by the left side and comes back pointing right. */
const curvedRightArrow: Preset = ({ w, h, ss }, shaft = 0.25, spread = 0.5, head = 0.25) => {
  const across = upTo(ss * spread, h / 2);
  const thickness = upTo(ss * shaft, across);
  const radius = h / 2 - (thickness + across) / 4;
  const radii: Point = [w, radius];
  const [upper, lower]: Point[] = [
    [w, radius],
    [w, radius + thickness],
  ];
  const degreesAt = (x: number, y: number) => (Math.atan2(y, x) * 180) / Math.PI;

  const crossingX = w * Math.sqrt(upTo(1 - ratio(thickness / 2, radius) ** 2, 1));
  const crossing = degreesAt(crossingX, thickness / 2);
  const length = upTo(ss * head, crossingX);
  const drop = radius * Math.sqrt(upTo(1 - ratio(length, w) ** 2, 1));
  const sweep = degreesAt(length, drop);
  const [neck, wing] = [w - length, (across - thickness) / 2];

  const front = createPen()
    .around(upper, radii, 180, -sweep)
    .line(neck, radius + drop - wing, w, h - across / 2, neck, radius + drop + thickness + wing)
    .around(lower, radii, 180 - sweep, sweep);
  const back = createPen()
    .around(upper, radii, 180 - crossing, 90 + crossing)
    .around(lower, radii, 270, crossing - 90);
  return shape(null, { path: back.close(), shading: 'darkenLess' }, front.close());
};

interface Ring {
  shaft: number;
  spread: number;
  headDegrees: number;
  from: number;
  sweep: number;
  hasTwoHeads?: boolean;
}

function ringArrow(size: Size, { shaft, spread, headDegrees, from, sweep, hasTwoHeads }: Ring) {
  const center: Point = [size.w / 2, size.h / 2];
  const wing = size.ss * upTo(spread, 0.25);
  const half = upTo((size.ss * shaft) / 2, wing);
  const radii = (out: number): Point => [center[0] - wing + out, center[1] - wing + out];
  const at = (degrees: number, out: number) => {
    const [x, y] = onEllipse(...radii(0), degrees);
    const angle = radiansOf(degrees);
    return [center[0] + x + out * Math.cos(angle), center[1] + y + out * Math.sin(angle)];
  };
  const [to, reach] = [from + sweep, Math.sign(sweep) * headDegrees];

  const pen = createPen()
    .around(center, radii(half), from, sweep)
    .line(...at(to, wing), ...at(to + reach, 0), ...at(to, -wing))
    .around(center, radii(-half), to, -sweep);
  if (hasTwoHeads) pen.line(...at(from, -wing), ...at(from - reach, 0), ...at(from, wing));
  const [x, y] = radii(half).map((radius, axis) => center[axis] - radius * Math.SQRT1_2);
  return shape(inset(size, x, y), pen.close());
}

const circular =
  (direction: 1 | -1, usualFrom: number, usualTo: number, hasTwoHeads = false): Preset =>
  (size, shaft = 0.125, head, end, start, spread = 0.125) => {
    const [from, to] = [degreesOf(start, usualFrom), degreesOf(end, usualTo)];
    const sweep = direction > 0 ? sweepBetween(from, to) : -sweepBetween(to, from);
    const headDegrees = degreesOf(head, 19);
    return ringArrow(size, { shaft, spread, headDegrees, from, sweep, hasTwoHeads });
  };

export const CURVED_ARROWS: Presets = {
  curvedRightArrow,
  curvedLeftArrow: mirrored(curvedRightArrow),
  curvedDownArrow: transposed(curvedRightArrow),
  curvedUpArrow: transposed(mirrored(curvedRightArrow)),
  circularArrow: circular(1, 180, 341),
  leftCircularArrow: circular(-1, 180, 19),
  leftRightCircularArrow: circular(1, 199, 341, true),
  bentArrow({ w, h, ss }, shaft = 0.25, spread = 0.25, head = 0.25, bend = 0.4375) {
    const wing = ss * upTo(spread, 0.5);
    const thickness = upTo(ss * shaft, 2 * wing);
    const [neck, top] = [w - ss * upTo(head, 0.5), wing - thickness / 2];
    const outer = upTo(ss * bend, Math.min(neck, h - top));
    const inner = Math.max(0, outer - thickness);
    const arrow = penAt(0, h)
      .line(0, top + outer)
      .arc(outer, outer, 180, 90)
      .line(neck, top, neck, 0, w, wing, neck, 2 * wing)
      .line(neck, top + thickness, thickness + inner, top + thickness)
      .arc(inner, inner, 270, -90)
      .line(thickness, h);
    return shape(null, arrow.close());
  },
  uturnArrow({ w, h, ss }, shaft = 0.25, spread = 0.25, head = 0.25, bend = 0.4375, reach = 0.75) {
    const wing = ss * upTo(spread, 0.25);
    const thickness = upTo(ss * shaft, 2 * wing);
    const tip = h * upTo(reach, 1);
    const neck = tip - upTo(ss * head, tip - thickness);
    const right = w - wing + thickness / 2;
    const outer = upTo(ss * bend, Math.min(right / 2, neck));
    const inner = Math.max(0, outer - thickness);
    const arrow = penAt(0, h)
      .line(0, outer)
      .arc(outer, outer, 180, 90)
      .line(right - outer, 0)
      .arc(outer, outer, 270, 90)
      .line(right, neck, w, neck, w - wing, tip, w - 2 * wing, neck)
      .line(right - thickness, neck, right - thickness, thickness + inner)
      .arc(inner, inner, 0, -90)
      .line(thickness + inner, thickness)
      .arc(inner, inner, 270, -90)
      .line(thickness, h);
    return shape(null, arrow.close());
  },
  swooshArrow({ w, h, ss }, shaft = 0.25, head = 1 / 6) {
    // The base of the head leans a little, to stand square to the curve.
    const lean = 0.113;
    const [neck, wing, thickness] = [w - upTo(ss * head, w * 0.7), ss / 8, h * upTo(shaft, 0.75)];
    const base = (y: number) => [neck + lean * (y - wing), y] as const;
    const foot = thickness + 2 * wing;
    const arrow = penAt(0, h)
      .quad(w / 6, h / 3, neck, wing)
      .line(...base(0), w, foot / 2 - h / 20, ...base(foot), ...base(foot - wing))
      .quad(w / 4, foot - wing + h / 12, 0, h);
    return shape(null, arrow.close());
  },
};
