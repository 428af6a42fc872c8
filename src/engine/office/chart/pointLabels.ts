import type { Box, Drawn, Point } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';

import { inherited, perElement } from '../drawingMl/inherit';
import { attribute, child, children, descendants, textOf, type XmlElement } from '../xml/tree';
import { captionOf, styleOf, turnOf, typedSpans } from './captions';
import { backdrop } from './looks';
import { byIndex, type Series } from './plots';
import { asDragged, boxAround, centerOf, GAP_PT, keptInside } from './room';
import { type ChartContext, flagIn, ownFormatCode, showNumber, showPoint, wordIn } from './values';

/** Gives the middle of a label of this size, for a position such as `outEnd`. */
export type LabelPlacer = (size: PageSize, position: string | undefined) => Point;

// Of the chart's width, before a label wraps.
const WIDEST_SHARE = 0.25;

const ownLabelsIn = perElement((series: XmlElement) =>
  byIndex(children(child(series, 'dLbls'), 'dLbl')),
);
const totalOf = perElement(({ values }: Series) =>
  values.numbers.reduce<number>((sum, one) => sum + Math.abs(one ?? 0), 0),
);

export const shareOfWhole = (series: Series, index: number) =>
  Math.abs(series.values.numbers[index] ?? 0) / (totalOf(series) || 1);

/** The middle of a label that stands clear of a point, in a direction of length 1. */
export function beside([x, y]: Point, [right, down]: Point, size: PageSize): Point {
  return [x + (right * (size.widthPt + GAP_PT)) / 2, y + (down * (size.heightPt + GAP_PT)) / 2];
}

function settingsOf(series: Series, index: number) {
  const shared = child(series.element, 'dLbls') ?? child(series.plot.element, 'dLbls');
  return [ownLabelsIn(series.element).get(index), shared].filter((one) => one !== undefined);
}

export function drawPointLabel(
  series: Series,
  index: number,
  place: LabelPlacer,
  chart: Box,
  context: ChartContext,
): Drawn[] {
  const owners = settingsOf(series, index);
  const [nearest] = owners;
  if (!nearest || flagIn(nearest, 'delete') || series.values.numbers[index] == null) return [];

  const formatCode = inherited(owners, ownFormatCode);
  const showsPercent = series.plot.kind === 'pie' && flagIn(nearest, 'showPercent');
  const percentCode = formatCode?.includes('%') ? formatCode : '0%';
  const valueCode = showsPercent && formatCode === percentCode ? undefined : formatCode;
  const parts = [
    { field: 'SERIESNAME', isShown: flagIn(nearest, 'showSerName'), text: () => series.name },
    {
      field: 'CATEGORYNAME',
      isShown: flagIn(nearest, 'showCatName'),
      text: () => showPoint(series.categories, index, context),
    },
    {
      field: 'VALUE',
      isShown: flagIn(nearest, 'showVal'),
      text: () => showPoint(series.values, index, context, valueCode),
    },
    {
      field: 'PERCENTAGE',
      isShown: showsPercent,
      text: () => showNumber(shareOfWhole(series, index), percentCode, context),
    },
    { field: 'CELLRANGE', isShown: false, text: () => cellText(series, index) },
  ];
  const shown = parts.filter(({ isShown }) => isShown).map(({ text }) => text());
  const separator = textOf(inherited(owners, child, 'separator')) || (showsPercent ? '\n' : ', ');
  const fieldText = (one: XmlElement) =>
    parts.find(({ field }) => field === attribute(one, 'type'))?.text();
  const typed = typedSpans(owners, context, {}, fieldText);
  if (!typed && shown.length === 0) return [];

  const spans = typed ?? [{ text: shown.join(separator), style: styleOf(owners, context) }];
  const degrees = inherited(owners, turnOf);
  const wrapped = captionOf(spans, context, { widthPt: chart.widthPt * WIDEST_SHARE, degrees });
  const caption = wrapped.isForced ? captionOf(spans, context, { degrees }) : wrapped;
  const automatic = boxAround(place(caption, inherited(owners, wordIn, 'dLblPos')), caption);
  const { leftPt, topPt } = asDragged(nearest, automatic, chart);
  const box = keptInside({ ...automatic, leftPt, topPt }, chart);
  const painter = owners.find((one) => child(one, 'spPr'));
  return [...backdrop(box, painter, context), caption.draw(centerOf(box))];
}

function cellText({ element }: Series, index: number): string {
  const points = children(descendants(child(element, 'extLst'), 'dlblRangeCache')[0], 'pt');
  return textOf(points.find((point) => attribute(point, 'idx') === String(index))) || ' ';
}
