import { clamp } from '@/utils/numbers';

import { radiansOf } from '../../units';
import {
  degreesOf,
  inset,
  oval,
  polygon,
  type Presets,
  ratio,
  rectangle,
  shape,
  type Size,
  upTo,
  withLowerHalf,
  withRightHalf,
} from './kit';

// A sign leaves this share of the shape empty on each side.
const MARGIN = 0.1325;
const USUAL_WEIGHT = 0.235;

const bar = ({ w }: Size, top: number, bottom: number) =>
  rectangle(w * MARGIN, top, w - w * MARGIN, bottom);

/** The edges of the upper bar of an equals sign. */
function upperBar({ h }: Size, weight: number, gap: number) {
  const bottom = (h * (1 - upTo(gap, 1))) / 2;
  return [bottom - upTo(h * weight, bottom), bottom];
}

export const MATHS: Presets = {
  mathPlus(size, weight = USUAL_WEIGHT) {
    const { w, h, ss } = size;
    const half = (ss * upTo(weight, 1 - 2 * MARGIN)) / 2;
    const [x, y] = [w / 2 - half, h / 2 - half];
    const upper = withRightHalf(w, [w * MARGIN, y, x, y, x, h * MARGIN]);
    return shape(inset(size, w * MARGIN, y), polygon(...withLowerHalf(h, upper)));
  },
  mathMinus(size, weight = USUAL_WEIGHT) {
    const top = (size.h * (1 - upTo(weight, 1))) / 2;
    return shape(inset(size, size.w * MARGIN, top), bar(size, top, size.h - top));
  },
  mathMultiply(size, weight = USUAL_WEIGHT) {
    const { w, h, ss } = size;
    const half = (ss * upTo(weight, 0.52)) / 2;
    const [cos, sin] = [ratio(w, Math.hypot(w, h)), ratio(h, Math.hypot(w, h))];
    const [x, y] = [w * 0.24, h * 0.24];
    const armEnd = [x - sin * half, y + cos * half, x + sin * half, y - cos * half];
    const quarter = [w / 2 - ratio(half, sin), h / 2, ...armEnd, w / 2, h / 2 - ratio(half, cos)];
    const cross = polygon(...withLowerHalf(h, withRightHalf(w, quarter)));
    return shape(inset(size, armEnd[0], armEnd[3]), cross);
  },
  mathDivide(size, weight = USUAL_WEIGHT, gap = USUAL_WEIGHT / 4, dot = USUAL_WEIGHT / 2) {
    const { w, h } = size;
    const top = (h * (1 - upTo(weight, 1))) / 2;
    const y = top - h * (gap + dot);
    const dots = [oval(w / 2, y, h * dot), oval(w / 2, h - y, h * dot)];
    return shape(inset(size, w * MARGIN, top), bar(size, top, h - top), ...dots);
  },
  mathEqual(size, weight = USUAL_WEIGHT, gap = USUAL_WEIGHT / 2) {
    const [top, bottom] = upperBar(size, weight, gap);
    const bars = [bar(size, top, bottom), bar(size, size.h - bottom, size.h - top)];
    return shape(inset(size, size.w * MARGIN, top), ...bars);
  },
  mathNotEqual(size, weight = USUAL_WEIGHT, angle, gap = USUAL_WEIGHT / 2) {
    const { w, h } = size;
    const [top, bottom] = upperBar(size, weight, gap);
    const lean = radiansOf(clamp(degreesOf(angle, 110), 70, 110) - 90);
    const half = (bottom - top) / Math.cos(lean) / 2;
    const onSlash = (y: number) => [w / 2 + (h / 2 - y) * Math.tan(lean) - half, y];
    const barEnd = (from: number, to: number) =>
      onSlash(from).concat(w * MARGIN, from, w * MARGIN, to, onSlash(to));
    const left = onSlash(0).concat(barEnd(top, bottom), barEnd(h - bottom, h - top), onSlash(h));
    const right = left.map((value, at) => (at % 2 ? h : w) - value);
    return shape(inset(size, w * MARGIN, top), polygon(...left, ...right));
  },
};
