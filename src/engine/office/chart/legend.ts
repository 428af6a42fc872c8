import type { Box, Drawn, Point } from '@/domain/drawing';
import { sum } from '@/utils/numbers';

import { linePath, rectPath } from '../../drawing/paths';
import { children, descend } from '../xml/tree';
import { type Caption, captionOf, styleOf } from './captions';
import { backdrop, paintPoint, seriesLine } from './looks';
import { drawMarker } from './markers';
import { byIndex, type Plot, type Series } from './plots';
import { asDragged, boxAround, dock, GAP_PT, handLayoutOf, keptInside, type Side } from './room';
import type { Placed } from './titles';
import { type ChartContext, flagIn, numberIn, showPoint, wordIn } from './values';

interface Entry {
  series: Series;
  index: number | null;
  text: string;
}

const LINE_KEY_PT = 22;
// Of the text's size.
const SWATCH_SHARE = 0.6;
// Of the chart's width.
const WIDEST = { beside: 0.35, across: 0.92 };

const isLine = ({ kind, element }: Plot) =>
  kind === 'line' ||
  kind === 'scatter' ||
  (kind === 'radar' && wordIn(element, 'radarStyle') !== 'filled');

function entriesOf(plot: Plot, context: ChartContext): Entry[] {
  const [series] = plot.series;
  if (!plot.isVaried)
    return plot.series.map((one) => ({ series: one, index: null, text: one.name }));
  return Array.from({ length: plot.pointCount }, (_, index) => ({
    series,
    index,
    text: showPoint(series.categories, index, context) || String(index + 1),
  }));
}

function drawKey(
  { series, index }: Entry,
  [x, y]: Point,
  sidePt: number,
  context: ChartContext,
): Drawn[] {
  if (!isLine(series.plot)) {
    const swatch = rectPath(boxAround([x, y], { widthPt: sidePt, heightPt: sidePt }));
    return [paintPoint(swatch, series, index, context)];
  }
  const path = linePath(x - LINE_KEY_PT / 2, y, x + LINE_KEY_PT / 2, y);
  return [
    { kind: 'path', path, stroke: seriesLine(series, context) },
    ...drawMarker([x, y], series, null, context),
  ];
}

/** One row where all fit side by side, and otherwise equal columns. */
function arrange(captions: Caption[], extraPt: number, roomPt: number) {
  const widths = captions.map(({ widthPt }) => widthPt + extraPt);
  const widestPt = Math.max(...widths);
  const isOneRow = widths.reduce((sum, one) => sum + one, 0) <= roomPt;
  const perRow = isOneRow ? widths.length : Math.max(1, Math.floor(roomPt / widestPt));
  const heights: number[] = [];
  captions.forEach(({ heightPt }, at) => {
    const row = Math.floor(at / perRow);
    heights[row] = Math.max(heights[row] ?? 0, heightPt + GAP_PT / 2);
  });
  return { widths: isOneRow ? widths : Array<number>(perRow).fill(widestPt), heights };
}

/** Where one of some lengths starts, when they are spread evenly over a longer or shorter one. */
const startOf = (lengths: number[], at: number, wholePt: number) =>
  sum(lengths.slice(0, at)) + ((wholePt - sum(lengths)) * (at + 0.5)) / lengths.length;

export function placeLegend(plots: Plot[], room: Box, chart: Box, context: ChartContext): Placed {
  const legend = descend(context.space, 'chart', 'legend');
  const settings = byIndex(children(legend, 'legendEntry'));
  const style = styleOf([legend], context);
  const entries = (legend ? plots : [])
    .flatMap((plot) => entriesOf(plot, context))
    .filter((_, at) => !flagIn(settings.get(at), 'delete'))
    .slice(0, Math.ceil(chart.heightPt / style.sizePt) * 4);
  if (entries.length === 0) return { items: [], rest: room };

  const side =
    (['l', 't', 'b'] as Side[]).find((one) => one === wordIn(legend, 'legendPos')) ?? 'r';
  const isBeside = side === 'l' || side === 'r';
  // Beside a pile, or beside bars that lie down, the legend reads in the order that they are seen.
  if (isBeside && plots.length === 1 && !plots[0].isVaried) {
    if (plots[0].isStacked !== (wordIn(plots[0].element, 'barDir') === 'bar')) entries.reverse();
  }
  const swatchPt = style.sizePt * SWATCH_SHARE;
  const keyPt = plots.some(isLine) ? LINE_KEY_PT : swatchPt;
  const extraPt = keyPt + 2 * GAP_PT;
  const givenPt = (numberIn(handLayoutOf(legend), 'w') ?? 0) * chart.widthPt;
  const widestPt = givenPt || chart.widthPt * WIDEST[isBeside ? 'beside' : 'across'];
  const options = { widthPt: Math.max(widestPt - keyPt, 4 * style.sizePt), isFlushLeft: true };
  const captions = entries.map(({ text }) => captionOf([{ text, style }], context, options));
  const { widths, heights } = arrange(captions, extraPt, isBeside ? givenPt : widestPt);
  while (heights.length > 1 && sum(heights) > room.heightPt / (isBeside ? 1 : 2)) heights.pop();

  const docked = dock(room, side, { widthPt: sum(widths), heightPt: sum(heights) });
  const box = keptInside(asDragged(legend, docked.box, chart), chart);
  const items = entries.slice(0, widths.length * heights.length).flatMap((entry, at) => {
    const row = Math.floor(at / widths.length);
    const x = box.leftPt + startOf(widths, at % widths.length, box.widthPt) + GAP_PT / 2;
    const y = box.topPt + startOf(heights, row, box.heightPt) + heights[row] / 2;
    const text = captions[at].draw([x + keyPt + GAP_PT / 2 + captions[at].widthPt / 2, y]);
    return [...drawKey(entry, [x + keyPt / 2, y], swatchPt, context), text];
  });
  return {
    items: [...backdrop(box, legend, context), ...items],
    rest: flagIn(legend, 'overlay') ? room : docked.rest,
  };
}
