import type { Box, Drawn, Path } from '@/domain/drawing';

import { joinPaths, linePath, polylinePath } from '../../drawing/paths';
import type { MaybeElement } from '../drawingMl/units';
import { child, type XmlElement } from '../xml/tree';
import { type Axis, crossingOf, labelPlaceOf, pointOn, readAxes } from './axes';
import { layOutLabels } from './axisLabels';
import { drawBars } from './bars';
import { drawLines } from './lines';
import { backdrop, lineOf, PLAIN_LINE } from './looks';
import type { Plot } from './plots';
import { asDragged, handLayoutOf, inset } from './room';
import { placeTitle } from './titles';
import { type ChartContext, wordIn } from './values';

const TICK_PT = 3;
// Closer ticks and gridlines would run together.
const LEAST_PITCH_PT = 3;
// The labels' room depends on the plot's size, and that on their room.
const FITTING_ROUNDS = 3;

function rule(paths: Path[], owner: MaybeElement, context: ChartContext): Drawn[] {
  const stroke = owner && lineOf([owner], context, PLAIN_LINE);
  return stroke ? [{ kind: 'path', path: joinPaths(paths), stroke }] : [];
}

function ruledShares(axis: Axis, box: Box): number[] {
  const skip = Math.ceil(
    (axis.ruled.length * LEAST_PITCH_PT) / (axis.isLevel ? box.widthPt : box.heightPt),
  );
  return axis.ruled.filter((_, at) => at % skip === 0).map(axis.shareOf);
}

function drawGridlines(axis: Axis, box: Box, context: ChartContext): Drawn[] {
  const across = (share: number) =>
    polylinePath([0, 1].map((end) => pointOn(axis, share, end, box)));
  return rule(ruledShares(axis, box).map(across), child(axis.element, 'majorGridlines'), context);
}

function drawAxisLine(axis: Axis, box: Box, context: ChartContext): Drawn[] {
  const at = (share: number) => pointOn(axis, share, crossingOf(axis), box);
  const mark = wordIn(axis.element, 'majorTickMark') ?? 'out';
  const outwardPt = 'lt'.includes(labelPlaceOf(axis).side) ? -TICK_PT : TICK_PT;
  const [from, to] = [mark === 'out' ? 0 : -outwardPt, mark === 'in' ? 0 : outwardPt];
  const ticks = (mark === 'none' ? [] : ruledShares(axis, box))
    .map(at)
    .map(([x, y]) =>
      axis.isLevel ? linePath(x, y + from, x, y + to) : linePath(x + from, y, x + to, y),
    );
  return rule([polylinePath([at(0), at(1)]), ...ticks], axis.element, context);
}

/** The largest plot whose axes' labels stay inside `outer`. */
function fitInside(outer: Box, labelBoxesAround: (plot: Box) => Box[]): Box {
  let plot = outer;
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const reach = { l: 0, t: 0, r: 0, b: 0 };
    for (const { leftPt, topPt, widthPt, heightPt } of labelBoxesAround(plot)) {
      reach.l = Math.max(reach.l, plot.leftPt - leftPt);
      reach.t = Math.max(reach.t, plot.topPt - topPt);
      reach.r = Math.max(reach.r, leftPt + widthPt - plot.leftPt - plot.widthPt);
      reach.b = Math.max(reach.b, topPt + heightPt - plot.topPt - plot.heightPt);
    }
    plot = inset(outer, reach);
  }
  return plot;
}

export function drawAxisChart(
  plots: Plot[],
  plotArea: XmlElement,
  room: Box,
  chart: Box,
  context: ChartContext,
): Drawn[] {
  const { pairs, axes } = readAxes(plots, plotArea, asDragged(plotArea, room, chart), context);
  const shown = axes.filter(({ isShown }) => isShown);
  const titles = axes.flatMap((axis) => {
    const element = child(axis.element, 'title');
    if (!element) return [];
    const title = {
      element,
      side: labelPlaceOf(axis).side,
      automaticText: 'Axis Title',
      usual: { isBold: true },
    };
    const placed = placeTitle(title, room, chart, context);
    room = placed.rest;
    return placed.items;
  });

  const labelsAround = (plot: Box) =>
    shown.flatMap((axis) => layOutLabels(axis, plot, chart, context));
  const outer = asDragged(plotArea, room, chart);
  const isInner = wordIn(handLayoutOf(plotArea), 'layoutTarget') === 'inner';
  const box = isInner
    ? outer
    : fitInside(outer, (plot) => labelsAround(plot).map((label) => label.box));
  const plotted = plots.map((plot, at) =>
    (plot.kind === 'bar' ? drawBars : drawLines)(plot, { axes: pairs[at], box, chart }, context),
  );
  return [
    backdrop(box, plotArea, context),
    axes.flatMap((axis) => drawGridlines(axis, box, context)),
    plotted.flatMap(({ marks }) => marks),
    shown.flatMap((axis) => drawAxisLine(axis, box, context)),
    labelsAround(box).map(({ draw }) => draw()),
    plotted.flatMap(({ labels }) => labels),
    titles,
  ].flat();
}
