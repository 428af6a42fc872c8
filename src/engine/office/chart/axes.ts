import type { Box, Point } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import type { TextStyle } from '../../typeset/types';
import { type MaybeElement } from '../drawingMl/units';
import { attribute, child, children, type XmlElement } from '../xml/tree';
import { styleOf } from './captions';
import { hasNumberAxes, type Plot, xValuesOf } from './plots';
import type { Side } from './room';
import { categoryScale, dateScale, type Scale, valueScale } from './scales';
import {
  type ChartContext,
  flagIn,
  numberIn,
  ownFormatCode,
  showNumber,
  showPoint,
  wordIn,
} from './values';

export interface Axis extends Scale {
  element: MaybeElement;
  isShown: boolean;
  isLevel: boolean;
  isCategories: boolean;
  style: TextStyle;
  labelOf(value: number): string;
  /** The axis that it crosses. */
  other: Axis;
}

/** The axis of a plot's categories or x values, and that of its values. */
export type AxisPair = [along: Axis, values: Axis];

const UNITS = [
  'hundreds',
  'thousands',
  'tenThousands',
  'hundredThousands',
  'millions',
  'tenMillions',
  'hundredMillions',
  'billions',
  '',
  '',
  'trillions',
];
// The room of one label, in sizes of its text.
const LABEL_ROOM = { level: 4, upright: 1.5 };

const isNumber = (value: number | null) => value !== null;

function categoriesOn(
  element: MaybeElement,
  plots: Plot[],
  crossing: MaybeElement,
  context: ChartContext,
) {
  const all = plots.flatMap(({ series }) => series).map(({ categories }) => categories);
  const data = all.find(({ texts }) => texts.length > 0);
  const count = Math.max(...plots.map(({ pointCount }) => pointCount));
  const hasBars = plots.some(({ kind }) => kind === 'bar');
  const isBetweenTicks = hasBars || wordIn(crossing, 'crossBetween') !== 'midCat';
  const dates = element?.tag === 'dateAx' && !hasBars ? data?.numbers.filter(isNumber) : undefined;
  return {
    ...(dates?.length === count
      ? dateScale(dates, isBetweenTicks)
      : categoryScale(count, isBetweenTicks)),
    labelOf: (index: number) =>
      data ? showPoint(data, index, context, ownFormatCode(element)) : String(index + 1),
  };
}

function valuesOn(
  element: MaybeElement,
  plots: Plot[],
  isX: boolean,
  stepsThatFit: number,
  context: ChartContext,
) {
  const series = plots.flatMap((plot) => plot.series);
  const values = series.flatMap((one) =>
    isX ? xValuesOf(one) : one.spans.flatMap((span) => (span ? [span.from, span.to] : [])),
  );
  const isPercent = plots.some((plot) => plot.isPercent);
  const dataFormat = isPercent ? '0%' : series[0]?.[isX ? 'categories' : 'values'].formatCode;
  const formatCode = ownFormatCode(element) ?? dataFormat ?? 'General';
  const unitName = wordIn(child(element, 'dispUnits'), 'builtInUnit');
  const unit = unitName ? 10 ** (UNITS.indexOf(unitName) + 2) : 1;
  return {
    ...valueScale(values.filter(isNumber), element, { stepsThatFit, isPercent }),
    labelOf: (value: number) => showNumber(value / unit, formatCode, context),
  };
}

/** The axes of each plot, for a plot area of about this size. Plots that name the same axis share it. */
export function readAxes(plots: Plot[], plotArea: XmlElement, box: Box, context: ChartContext) {
  const elements = new Map(
    children(plotArea)
      .filter(({ tag }) => tag.endsWith('Ax'))
      .map((one) => [wordIn(one, 'axId'), one]),
  );
  const idOf = (plot: Plot, role: number) => attribute(children(plot.element, 'axId')[role], 'val');
  const known = new Map<string, Axis>();

  function axisOf(plot: Plot, role: 0 | 1): Axis {
    const id = idOf(plot, role);
    const shared = known.get(`${role} ${id}`);
    if (shared) return shared;

    const element = elements.get(id);
    const users = plots.filter((one) => idOf(one, role) === id);
    const isLevel = (role === 0) !== (wordIn(plot.element, 'barDir') === 'bar');
    const isCategories = role === 0 && !hasNumberAxes(plot);
    const style = styleOf([element], context);
    const stepsThatFit =
      (isLevel ? box.widthPt / LABEL_ROOM.level : box.heightPt / LABEL_ROOM.upright) / style.sizePt;
    const scale = isCategories
      ? categoriesOn(element, users, elements.get(idOf(plot, 1)), context)
      : valuesOn(element, users, role === 0, stepsThatFit, context);
    const isShown = element !== undefined && !flagIn(element, 'delete');
    const axis = { ...scale, element, isShown, isLevel, isCategories, style } as Axis;
    known.set(`${role} ${id}`, axis);
    return axis;
  }

  const pairs = plots.map((plot): AxisPair => {
    const [along, values] = [axisOf(plot, 0), axisOf(plot, 1)];
    [along.other, values.other] = [values, along];
    return [along, values];
  });
  return { pairs, axes: [...known.values()] };
}

/** How far a share of an axis lies from the left or the top, also as a share. */
function onPage({ element, isLevel }: Axis, share: number): number {
  const isReversed = wordIn(child(element, 'scaling'), 'orientation') === 'maxMin';
  return isLevel === isReversed ? 1 - share : share;
}

/** The point at a share of an axis, and at a share of the other. */
export function pointOn(axis: Axis, share: number, otherShare: number, box: Box): Point {
  const [own, across] = [onPage(axis, share), onPage(axis.other, otherShare)];
  const [x, y] = axis.isLevel ? [own, across] : [across, own];
  return [box.leftPt + x * box.widthPt, box.topPt + y * box.heightPt];
}

/** Where an axis lies on the other one. */
export function crossingOf({ element, other }: Axis): number {
  const [way, value] = [wordIn(element, 'crosses'), numberIn(element, 'crossesAt')];
  if (way === 'max' || way === 'min') return Number(way === 'max');
  const atValue = other.isCategories ? (other.ruled[(value ?? 1) - 1] ?? -1) : (value ?? 0);
  return clamp(other.shareOf(atValue), 0, 1);
}

/** Where an axis's labels lie on the other one, and the side of the plot that they face. */
export function labelPlaceOf(axis: Axis): { share: number; side: Side } {
  const way = wordIn(axis.element, 'tickLblPos');
  const share = way === 'low' || way === 'high' ? Number(way === 'high') : crossingOf(axis);
  const isFar = onPage(axis.other, Number(share === 1)) === 1;
  return { share, side: axis.isLevel ? (isFar ? 'b' : 't') : isFar ? 'r' : 'l' };
}
