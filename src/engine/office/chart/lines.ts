import type { Box, Drawn, Path, Point } from '@/domain/drawing';

import { createPath, ellipsePath, joinPaths, polylinePath, rectPath } from '../../drawing/paths';
import { child } from '../xml/tree';
import { crossingOf, pointOn } from './axes';
import type { Plotted, Stage } from './bars';
import { paintPoint, seriesLine } from './looks';
import { drawMarker } from './markers';
import { hasNumberAxes, type Plot, type Series, xValuesOf } from './plots';
import { beside, drawPointLabel } from './pointLabels';
import { boxAround, insetAll } from './room';
import { type ChartContext, flagIn, numberIn, readData, wordIn } from './values';

const DIRECTIONS = new Map<string, Point>(
  Object.entries({ l: [-1, 0], t: [0, -1], r: [1, 0], b: [0, 1] } as const),
);
// Of the plot's shorter side.
const LARGEST_BUBBLE_SHARE = 0.25;
// A line along the plot's edge keeps its thickness.
const CLIP_MARGIN_PT = 2;

function pointsOf(series: Series, end: 'from' | 'to', { axes, box }: Stage): (Point | null)[] {
  const [along, values] = axes;
  const xs = hasNumberAxes(series.plot) ? xValuesOf(series) : null;
  return series.spans.map((span, index) => {
    const x = xs ? xs[index] : index;
    if (!span || x === null) return null;
    const value = span[end];
    const share = along.shareOf(xs && along.isCategories ? x - 1 : x);
    return pointOn(along, share, value === null ? crossingOf(along) : values.shareOf(value), box);
  });
}

/** A Catmull-Rom curve. */
function smoothPath(points: Point[]): Path {
  const path = createPath().moveTo(...points[0]);
  const slopeAt = (at: number) => {
    const [before, after] = [points[at - 1] ?? points[at], points[at + 1] ?? points[at]];
    return [(after[0] - before[0]) / 6, (after[1] - before[1]) / 6];
  };
  for (let at = 1; at < points.length; at++) {
    const [[x0, y0], [x, y], out, into] = [
      points[at - 1],
      points[at],
      slopeAt(at - 1),
      slopeAt(at),
    ];
    path.curveTo(x0 + out[0], y0 + out[1], x - into[0], y - into[1], x, y);
  }
  return path.build();
}

function drawLine(series: Series, points: (Point | null)[], context: ChartContext): Drawn {
  const spansBlanks = wordIn(child(context.space, 'chart'), 'dispBlanksAs') === 'span';
  const stretches: Point[][] = [[]];
  for (const point of points) {
    if (point) stretches[stretches.length - 1].push(point);
    else if (!spansBlanks) stretches.push([]);
  }
  const trace = flagIn(series.element, 'smooth') ? smoothPath : polylinePath;
  const path = joinPaths(stretches.filter(({ length }) => length > 1).map((one) => trace(one)));
  return { kind: 'path', path, stroke: seriesLine(series, context) };
}

function bubbleDrawer(plot: Plot, box: Box, context: ChartContext) {
  const sizes = new Map(
    plot.series.map((one) => [one, readData(child(one.element, 'bubbleSize'), context).numbers]),
  );
  const largest =
    [...sizes.values()].flat().reduce<number>((most, size) => Math.max(most, size ?? 0), 0) || 1;
  const scale = (numberIn(plot.element, 'bubbleScale') ?? 100) / 100;
  const largestPt = Math.min(box.widthPt, box.heightPt) * LARGEST_BUBBLE_SHARE * scale;
  return (point: Point, series: Series, index: number): Drawn[] => {
    const acrossPt = largestPt * Math.sqrt(Math.max(0, sizes.get(series)![index] ?? 1) / largest);
    const path = ellipsePath(boxAround(point, { widthPt: acrossPt, heightPt: acrossPt }));
    return [paintPoint(path, series, index, context)];
  };
}

export const labelBeside = (
  point: Point,
  series: Series,
  index: number,
  chart: Box,
  context: ChartContext,
) =>
  drawPointLabel(
    series,
    index,
    (size, position = 'r') => beside(point, DIRECTIONS.get(position) ?? [0, 0], size),
    chart,
    context,
  );

/** Lines, areas, scatters and bubbles. */
export function drawLines(plot: Plot, stage: Stage, context: ChartContext): Plotted {
  const { box, chart } = stage;
  const within = insetAll(box, -CLIP_MARGIN_PT);
  const isWithin = ([x, y]: Point) =>
    x >= within.leftPt &&
    x <= within.leftPt + within.widthPt &&
    y >= within.topPt &&
    y <= within.topPt + within.heightPt;
  const drawPoint = plot.kind === 'bubble' ? bubbleDrawer(plot, box, context) : drawMarker;
  const { marks, labels }: Plotted = { marks: [], labels: [] };
  const addClipped = (item: Drawn) =>
    marks.push({ kind: 'group', clip: rectPath(within), items: [item] });

  for (const series of plot.series) {
    const points = pointsOf(series, 'to', stage);
    const feet = plot.kind === 'area' ? pointsOf(series, 'from', stage) : null;
    if (feet) {
      const outline = [...points, ...[...feet].reverse()].filter((point) => point !== null);
      addClipped(paintPoint(polylinePath(outline, true), series, null, context));
    } else if (plot.kind !== 'bubble') {
      addClipped(drawLine(series, points, context));
    }
    points.forEach((point, index) => {
      if (!point || !isWithin(point)) return;
      const foot = feet?.[index];
      if (foot) {
        const middle = (): Point => [point[0], (point[1] + foot[1]) / 2];
        labels.push(...drawPointLabel(series, index, middle, chart, context));
      } else {
        marks.push(...drawPoint(point, series, index, context));
        labels.push(...labelBeside(point, series, index, chart, context));
      }
    });
  }
  return { marks, labels };
}
