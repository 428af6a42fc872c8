import type { Color, Drawn, DrawnPath, Fill } from '@/domain/drawing';

import { alphaOf, withAlpha } from '../../drawing/colors';
import { compose, scaling, translation } from '../../drawing/matrix';
import { attribute, numberAttribute, type XmlElement } from '../xml/tree';
import { colorIn, type Palette } from './color';
import { type Frame, matrixOf } from './frame';
import { alignmentShares } from './paint';
import { degreesAttribute, pointsAttribute, radiansOf, shareAttribute } from './units';

/** A PDF has no blur, so a soft edge is a few faint strokes of these shares of the blur's width. */
const FRINGES = [1.3, 0.95, 0.6, 0.3];
const FRINGE_ALPHA = 0.11;
const SOFT_CORE_ALPHA = 0.5;
const OPAQUE_PICTURE = /\.jpe?g$/i;

function isOpaque(fill: Fill): boolean {
  if (typeof fill === 'string') return alphaOf(fill) === 1;
  if (fill.kind === 'picture') return OPAQUE_PICTURE.test(fill.picture.key);
  return fill.kind === 'pattern' || fill.stops.every(({ color }) => isOpaque(color));
}

/** Whatever can be seen through casts none, as the shadow would darken it. */
function casterOf(item: Drawn): DrawnPath | undefined {
  if (item.kind === 'path') return !item.fill || isOpaque(item.fill) ? item : undefined;
  if (item.kind !== 'group' || !item.clip || item.items[0].kind !== 'picture') return undefined;
  return casterOf({ kind: 'path', path: item.clip, fill: item.items[0] });
}

function silhouette({ path, fill, stroke }: DrawnPath, color: Color, blurPt: number): Drawn[] {
  const faded = (share: number) => withAlpha(color, alphaOf(color) * share);
  if (!fill && stroke) {
    const widthPt = stroke.widthPt + blurPt / 2;
    const share = widthPt ? stroke.widthPt / (stroke.widthPt + blurPt) : 1;
    return [{ kind: 'path', path, stroke: { ...stroke, widthPt, color: faded(share) } }];
  }
  if (blurPt < 1) return [{ kind: 'path', path, fill: color, isEvenOdd: true }];
  const fringes = FRINGES.map((share): Drawn => ({
    kind: 'path',
    path,
    stroke: { color: faded(FRINGE_ALPHA), widthPt: blurPt * share, join: 'round' },
  }));
  return [...fringes, { kind: 'path', path, fill: faded(SOFT_CORE_ALPHA), isEvenOdd: true }];
}

/** The `outerShdw` of items that are drawn from the frame's top left. One in perspective is not drawn. */
export function drawShadow(
  shadow: XmlElement,
  items: Drawn[],
  frame: Frame,
  palette: Palette,
): Drawn[] {
  const color = colorIn(shadow, palette);
  if (!color || numberAttribute(shadow, 'kx') || numberAttribute(shadow, 'ky')) return [];
  const casters = items.flatMap((item) => casterOf(item) ?? []);
  const filled = casters.filter(({ fill }) => fill);
  const blurPt = Math.max(0, pointsAttribute(shadow, 'blurRad') ?? 0);

  const distancePt = pointsAttribute(shadow, 'dist') ?? 0;
  const direction = radiansOf(degreesAttribute(shadow, 'dir') ?? 0);
  const [x, y] = alignmentShares(attribute(shadow, 'algn') ?? 'b');
  const [scaleX = 1, scaleY = 1] = ['sx', 'sy'].map((name) => shareAttribute(shadow, name));
  const matrix = compose(
    scaling(scaleX, scaleY, [x * frame.widthPt, y * frame.heightPt]),
    matrixOf(frame),
    translation(distancePt * Math.cos(direction), distancePt * Math.sin(direction)),
  );
  const cast = (filled.length > 0 ? filled : casters).flatMap((one) =>
    silhouette(one, color, blurPt),
  );
  return cast.length > 0 ? [{ kind: 'group', matrix, items: cast }] : [];
}
