import type { Drawn, Matrix, Path, Stroke } from '@/domain/drawing';

import { transformPath } from '../../drawing/paths';
import { attribute } from '../xml/tree';
import { oval, polygon, polyline } from './geometry/presets/kit';
import type { MaybeElement } from './units';

/** In widths of the line. */
const SIZES = new Map(Object.entries({ sm: 2, med: 3, lg: 5 }));
// Office gives a thinner line the head of one this wide.
const THINNEST_LINE_PT = 2;

/** Each is 1 long and 1 wide, and points right. The line stops `covered` short, to keep the tip sharp. */
const HEADS = new Map(
  Object.entries({
    triangle: { outline: polygon(0, 0, -1, 0.5, -1, -0.5), covered: 0.9 },
    stealth: { outline: polygon(0, 0, -1, 0.5, -0.65, 0, -1, -0.5), covered: 0.6 },
    arrow: { outline: polyline(-1.15, 0.5, -0.25, 0, -1.15, -0.5), covered: 0.3 },
    diamond: { outline: polygon(0.5, 0, 0, 0.5, -0.5, 0, 0, -0.5), covered: 0 },
    oval: { outline: oval(0, 0, 0.5), covered: 0 },
  }),
);

/** Strokes a path, with a `headEnd` at its start and a `tailEnd` at its end if it is open. */
export function strokeWithEnds(path: Path, stroke: Stroke, ends: MaybeElement[]): Drawn[] {
  if (path.verbs.endsWith('Z')) return [{ kind: 'path', path, stroke }];
  const points = [...path.points];
  const unitPt = Math.max(stroke.widthPt, THINNEST_LINE_PT);

  const heads = ends.flatMap((end, index): Drawn[] => {
    const head = HEADS.get(attribute(end, 'type') ?? '');
    const [tip, step] = index === 0 ? [0, 2] : [points.length - 2, -2];
    const [x, y] = [points[tip], points[tip + 1]];
    let from = tip + step;
    while (points[from] === x && points[from + 1] === y) from += step;
    const distance = Math.hypot(x - points[from], y - points[from + 1]);
    if (!head || !(distance > 0)) return [];

    const [cos, sin] = [(x - points[from]) / distance, (y - points[from + 1]) / distance];
    const [length, width] = ['len', 'w'].map(
      (name) => unitPt * (SIZES.get(attribute(end, name) ?? '') ?? 3),
    );
    const coveredPt = Math.min(distance * 0.99, length * head.covered);
    points[tip] -= cos * coveredPt;
    points[tip + 1] -= sin * coveredPt;
    const matrix: Matrix = [cos * length, sin * length, -sin * width, cos * width, x, y];
    const outline = transformPath(head.outline, matrix);
    if (outline.verbs.endsWith('Z')) return [{ kind: 'path', path: outline, fill: stroke.color }];
    const { color, widthPt } = stroke;
    return [
      { kind: 'path', path: outline, stroke: { color, widthPt, cap: 'round', join: 'miter' } },
    ];
  });
  return [{ kind: 'path', path: { verbs: path.verbs, points }, stroke }, ...heads];
}
