import type { Box, Drawn, Point } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { joinPaths, polylinePath } from '../../drawing/paths';
import { child, type XmlElement } from '../xml/tree';
import { type Axis, readAxes } from './axes';
import { captionOf } from './captions';
import { labelBeside } from './lines';
import { lineOf, paintPoint, PLAIN_LINE, seriesLine } from './looks';
import { drawMarker } from './markers';
import type { Plot } from './plots';
import { beside } from './pointLabels';
import { asDragged, centerOf, insetAll } from './room';
import { type ChartContext, wordIn } from './values';

// Room for the categories' names.
const RIM_PT = 18;

export function drawRadar(
  plot: Plot,
  plotArea: XmlElement,
  room: Box,
  chart: Box,
  context: ChartContext,
): Drawn[] {
  const box = asDragged(plotArea, insetAll(room, RIM_PT), chart);
  const radiusPt = Math.min(box.widthPt, box.heightPt) / 2;
  const [[spokes, values]] = readAxes(
    [plot],
    plotArea,
    { ...box, heightPt: radiusPt },
    context,
  ).pairs;
  const [centerX, centerY] = centerOf(box);

  function towards(index: number): Point {
    const angle = (2 * Math.PI * index) / Math.max(1, plot.pointCount);
    return [Math.sin(angle), -Math.cos(angle)];
  }
  function at(index: number, share: number): Point {
    const [right, down] = towards(index).map((part) => part * radiusPt * clamp(share, 0, 1));
    return [centerX + right, centerY + down];
  }
  const labelsOf = (axis: Axis, place: (value: number) => [at: Point, direction: Point]) =>
    (axis.isShown ? axis.labelled : []).map((value) => {
      const caption = captionOf([{ text: axis.labelOf(value), style: axis.style }], context);
      return caption.draw(beside(...place(value), caption));
    });

  const web = joinPaths([
    ...values.ruled.map((value) =>
      polylinePath(
        spokes.labelled.map((index) => at(index, values.shareOf(value))),
        true,
      ),
    ),
    ...spokes.labelled.map((index) => polylinePath([at(index, 0), at(index, 1)])),
  ]);
  const shapes = plot.series.flatMap((series): Drawn[] => {
    const points = series.spans.map((span, index) => at(index, span ? values.shareOf(span.to) : 0));
    const path = polylinePath(points, true);
    const labels = points.flatMap((point, index) =>
      labelBeside(point, series, index, chart, context),
    );
    if (wordIn(plot.element, 'radarStyle') === 'filled')
      return [paintPoint(path, series, null, context), ...labels];
    const markers = points.flatMap((point, index) => drawMarker(point, series, index, context));
    return [{ kind: 'path', path, stroke: seriesLine(series, context) }, ...markers, ...labels];
  });
  return [
    {
      kind: 'path',
      path: web,
      stroke: lineOf([child(values.element, 'majorGridlines')], context, PLAIN_LINE),
    },
    ...shapes,
    ...labelsOf(spokes, (index) => [at(index, 1), towards(index)]),
    ...labelsOf(values, (value) => [at(0, values.shareOf(value)), [-1, 0]]),
  ];
}
