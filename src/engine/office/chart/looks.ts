import type { Box, Color, Drawn, DrawnPath, Path, Stroke } from '@/domain/drawing';

import { BLACK, colorOf } from '../../drawing/colors';
import { boundsOf, rectPath } from '../../drawing/paths';
import { schemeColor } from '../drawingMl/color';
import { withTransforms } from '../drawingMl/colorTransforms';
import { fillIn } from '../drawingMl/fill';
import { inherited, type Lineage } from '../drawingMl/inherit';
import { strokeOf } from '../drawingMl/outline';
import { type MaybeElement, WHOLE } from '../drawingMl/units';
import { element } from '../xml/build';
import { child } from '../xml/tree';
import type { Series } from './plots';
import type { ChartContext } from './values';

/** What Office draws axes, gridlines and frames with where the file is silent. */
export const PLAIN_LINE: Stroke = { color: colorOf(134, 134, 134), widthPt: 0.75 };
const SERIES_LINE_PT = 2.25;
const ACCENT_COUNT = 6;
/** Each further round of the accents is darker or lighter: a factor and an offset of lightness. */
const ROUNDS = [
  [1, 0],
  [0.6, 0],
  [0.8, 0.2],
  [0.8, 0],
  [0.6, 0.4],
];

export function automaticColor(series: Series, index: number | null, context: ChartContext): Color {
  const number = series.plot.isVaried && index !== null ? index : series.number;
  const accent = schemeColor(`accent${(number % ACCENT_COUNT) + 1}`, context) ?? BLACK;
  const [factor, offset] = ROUNDS[Math.floor(number / ACCENT_COUNT) % ROUNDS.length];
  if (factor === 1) return accent;
  const step = (tag: string, share: number) => element('', tag, { val: share * WHOLE });
  return withTransforms(accent, [step('lumMod', factor), step('lumOff', offset)]);
}

/** The line of the first of these owners that says anything about one. */
export const lineOf = (owners: Lineage, context: ChartContext, automatic?: Stroke) =>
  strokeOf(
    owners.map((owner) => child(child(owner, 'spPr'), 'ln')),
    context,
    automatic,
  );

export function paint(
  path: Path,
  owners: Lineage,
  context: ChartContext,
  automatic: { fill?: Color; stroke?: Stroke } = {},
): DrawnPath {
  const fill = inherited(owners, (owner) => fillIn(child(owner, 'spPr'), boundsOf(path), context));
  const stroke = lineOf(owners, context, automatic.stroke);
  return { kind: 'path', path, fill: fill === null ? undefined : (fill ?? automatic.fill), stroke };
}

/** A bar, a slice or an area. Null stands for the whole series. */
export const paintPoint = (
  path: Path,
  series: Series,
  index: number | null,
  context: ChartContext,
) =>
  paint(path, [series.points.get(index ?? -1), series.element], context, {
    fill: automaticColor(series, index, context),
  });

export function seriesLine(series: Series, context: ChartContext): Stroke | undefined {
  const automatic = { color: automaticColor(series, null, context), widthPt: SERIES_LINE_PT };
  const stroke = lineOf([series.element], context, automatic);
  return stroke && { ...stroke, join: 'round' };
}

/** The fill and border that an owner gives itself, if any. */
export function backdrop(box: Box, owner: MaybeElement, context: ChartContext): Drawn[] {
  const painted = paint(rectPath(box), [owner], context);
  return painted.fill || painted.stroke ? [painted] : [];
}
