import type { Path } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { penAt, type Pen } from '../pen';
import {
  inset,
  oval,
  polygon,
  type Preset,
  type Presets,
  ratio,
  rectangle,
  shape,
  type Size,
  transposed,
  upended,
  upTo,
} from './kit';

/** A front panel that lies `drop` lower than the two forked tails behind it. */
function ribbonOf({ w }: Size, height: number, drop: number, front: number) {
  const left = (w * (1 - clamp(front, 0.25, 0.75))) / 2;
  const [inner, foot] = [left + w / 8, height - drop];
  const onBothSides = (...points: number[]) =>
    [points, points.map((value, at) => (at % 2 ? value : w - value))].map((all) => polygon(...all));
  const tails = onBothSides(0, 0, inner, 0, left, drop, left, foot, 0, foot, w / 8, foot / 2);
  const folds = onBothSides(inner, 0, inner, drop, left, drop);
  return shape(
    [left, drop, w - left, height],
    ...tails,
    ...folds.map((path) => ({ path, shading: 'darkenLess' })),
    rectangle(left, drop, w - left, height),
  );
}

const ribbon: Preset = (size, drop = 1 / 6, front = 0.5) =>
  ribbonOf(size, size.h, size.h * upTo(drop, 1 / 3), front);

/** Lowers each point of a polygon by `sagAt` its x. A parabola bends its sides into quadratic curves. */
function sagging({ points }: Path, sagAt: (x: number) => number): Path {
  let [fromX, fromY] = points.slice(-2);
  const pen = penAt(fromX, fromY + sagAt(fromX));
  for (let at = 0; at < points.length; at += 2) {
    const [x, y] = [points[at], points[at + 1]];
    const pull = 2 * sagAt((fromX + x) / 2) - (sagAt(fromX) + sagAt(x)) / 2;
    pen.quad((fromX + x) / 2, (fromY + y) / 2 + pull, x, y + sagAt(x));
    [fromX, fromY] = [x, y];
  }
  return pen.close();
}

const ellipseRibbon: Preset = (size, drop = 0.25, front = 0.5, curve = 0.125) => {
  const { w, h } = size;
  const sag = h * upTo(curve, upTo(drop, 1));
  const sagAt = (x: number) => 4 * sag * ratio(x, w) * (1 - ratio(x, w));
  const { parts, text } = ribbonOf(size, h - sag, h * upTo(drop, 1) - sag, front);
  const [left, top, right, bottom] = text!;
  const bent = parts.map((part) => ({ ...part, path: sagging(part.path, sagAt) }));
  return shape([left, top + sag, right, bottom + sagAt(left)], ...bent);
};

const waving =
  (waves: number, usualHeight: number): Preset =>
  (size, height = usualHeight, shift = 0) => {
    const { w, h } = size;
    const y = h * upTo(height, 0.2);
    const skew = 2 * w * clamp(shift, -0.1, 0.1);
    const length = (w - Math.abs(skew)) / waves;
    const ripple = (pen: Pen, x: number, level: number, way: number) => {
      // A cubic curve rises to three tenths of the height of its handles.
      const [step, pull] = [(way * length) / 3, (way * y * 10) / 3];
      for (let wave = 0; wave < waves; wave++, x += 3 * step) {
        pen.curve(x + step, level - pull, x + 2 * step, level + pull, x + 3 * step, level);
      }
      return pen;
    };
    const start = Math.max(0, -skew);
    const upper = ripple(penAt(start, y), start, y, 1);
    const band = ripple(upper.line(w - start, h - y), w - start, h - y, -1);
    return shape(inset(size, Math.abs(skew), 2 * y), band.close());
  };

const horizontalScroll: Preset = ({ w, h, ss }, roll = 0.125) => {
  const d = ss * upTo(roll, 0.25);
  const r = d / 2;
  const paper = penAt(0, d + r)
    .arc(r, r, 180, 90)
    .line(w - d, d, w - d, r, w, r, w, h - d - r)
    .arc(r, r, 0, 90)
    .line(d, h - d, d, h - r)
    .arc(r, r, 0, 180);
  const rollEnd = (x: number, y: number) => ({ path: oval(x, y, r), shading: 'darkenLess' });
  const rollEdge = { path: polygon(d, d + r, d, h - d), shading: 'none' };
  return shape([d, d, w - r, h - d], paper.close(), rollEdge, rollEnd(r, d + r), rollEnd(w - r, r));
};

export const BANNERS: Presets = {
  ribbon,
  ribbon2: upended(ribbon),
  ellipseRibbon,
  ellipseRibbon2: upended(ellipseRibbon),
  wave: waving(1, 0.125),
  doubleWave: waving(2, 0.0625),
  horizontalScroll,
  verticalScroll: transposed(horizontalScroll),
  leftRightRibbon({ w, h, ss }, shaft = 0.5, head = 0.5, drop = 1 / 6) {
    const step = h * upTo(drop, 1 / 3);
    const thickness = upTo(h * shaft, h - step);
    const [neck, tip] = [upTo(ss * head, w * 0.47), (h - step) / 2];
    const [top, bottom] = [tip - thickness / 2, tip + thickness / 2];
    const [near, far] = [w / 2 - w / 32, w / 2 + w / 32];
    const left = [far, top, neck, top, neck, 0, 0, tip, neck, 2 * tip, neck, bottom, far, bottom];
    const right = left.map((value, at) => (at % 2 ? h : w) - value);
    const fold = {
      path: polygon(far, top, far, top + step, near, top + step),
      shading: 'darkenLess',
    };
    return shape([neck, top, w - neck, h - top], polygon(...left), fold, polygon(...right));
  },
};
