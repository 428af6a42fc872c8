import type { Box, Color, Drawn, DrawnPath, Path, Stroke } from '@/domain/drawing';

import { BLACK, colorOf } from '../../drawing/colors';
import { boundsOf, rectPath } from '../../drawing/paths';
import { resolvedChildren } from '../drawingMl/alternateContent';
import { schemeColor } from '../drawingMl/color';
import { withTransforms } from '../drawingMl/colorTransforms';
import { fillIn } from '../drawingMl/fill';
import { inherited, type Lineage } from '../drawingMl/inherit';
import { strokeOf } from '../drawingMl/outline';
import { type MaybeElement, WHOLE } from '../drawingMl/units';
import { element } from '../xml/build';
import { child, numberAttribute } from '../xml/tree';
import type { Series } from './plots';
import type { ChartContext } from './values';

/** What Office draws axes, gridlines and frames with where the file is silent. */
export const PLAIN_LINE: Stroke = { color: colorOf(134, 134, 134), widthPt: 0.75 };
const SERIES_LINE_PT = 2.25;
const ACCENT_COUNT = 6;
const STYLES_PER_ROW = 8;
// Shades of one accent run this far towards black and towards white.
const SHADES_REACH = 0.7;
/** Each further round of the accents is darker or lighter: a factor and an offset of lightness. */
const ROUNDS = [
  [1, 0],
  [0.6, 0],
  [0.8, 0.2],
  [0.8, 0],
  [0.6, 0.4],
];

function lightened(color: Color, factor: number, offset: number): Color {
  const step = (tag: string, share: number) => element('', tag, { val: share * WHOLE });
  return factor === 1
    ? color
    : withTransforms(color, [step('lumMod', factor), step('lumOff', offset)]);
}

/** Of the chart styles, the first in each eight is grey, the second colourful, and the rest have one accent each. */
export function automaticColor(series: Series, index: number | null, context: ChartContext): Color {
  const { plot } = series;
  const number = plot.isVaried && index !== null ? index : series.number;
  const accent = (at: number) => schemeColor(`accent${(at % ACCENT_COUNT) + 1}`, context) ?? BLACK;
  const style = resolvedChildren(context.space).find(({ tag }) => tag === 'style');
  const column = ((numberAttribute(style, 'val') ?? 2) - 1) % STYLES_PER_ROW;
  if (column === 1) {
    const [factor, offset] = ROUNDS[Math.floor(number / ACCENT_COUNT) % ROUNDS.length];
    return lightened(accent(number), factor, offset);
  }
  const count = Math.max(number + 1, plot.isVaried ? plot.pointCount : plot.series.length);
  const tint = SHADES_REACH * ((2 * (number + 1)) / (count + 1) - 1);
  const base = column > 1 ? accent(column - 2) : PLAIN_LINE.color;
  return lightened(base, 1 - Math.abs(tint), Math.max(0, tint));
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
