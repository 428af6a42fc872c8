import type { Box, Drawn, Point } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { boundsOf, polylinePath, rectPath } from '../../drawing/paths';
import { type AxisPair, crossingOf, pointOn } from './axes';
import { paintPoint } from './looks';
import type { Plot } from './plots';
import { beside, drawPointLabel, type LabelPlacer } from './pointLabels';
import { centerOf } from './room';
import { type ChartContext, numberIn } from './values';

/** Where a plot is drawn. */
export interface Stage {
  axes: AxisPair;
  box: Box;
  chart: Box;
}

/** Labels go over the marks of every plot. */
export interface Plotted {
  marks: Drawn[];
  labels: Drawn[];
}

// In hundredths of a bar's width.
const USUAL_GAP = 150;

export function drawBars(plot: Plot, { axes, box, chart }: Stage, context: ChartContext): Plotted {
  const [along, values] = axes;
  const gap = (numberIn(plot.element, 'gapWidth') ?? USUAL_GAP) / 100;
  const stride = 1 - (numberIn(plot.element, 'overlap') ?? (plot.isStacked ? 100 : 0)) / 100;
  const barsWide = 1 + (plot.series.length - 1) * stride;
  const barShare = 1 / (along.labelled.length * (barsWide + gap));
  const shareOf = (value: number) => clamp(values.shareOf(value), 0, 1);
  const [low, high] = [0, 1].map((share) => pointOn(along, 0, share, box));
  const plotted: Plotted = { marks: [], labels: [] };

  plot.series.forEach((series, order) =>
    series.spans.forEach((span, index) => {
      if (!span) return;
      const start = along.shareOf(index) + barShare * (order * stride - barsWide / 2);
      const [from, to] = [
        span.from === null ? crossingOf(along) : shareOf(span.from),
        shareOf(span.to),
      ];
      const bar = boundsOf(
        polylinePath([pointOn(along, start, from, box), pointOn(along, start + barShare, to, box)]),
      );
      if (from !== to) plotted.marks.push(paintPoint(rectPath(bar), series, index, context));

      const [base, end] = [from, to].map((share) =>
        pointOn(along, start + barShare / 2, share, box),
      );
      const towards = (sign: number): Point => [
        sign * Math.sign(high[0] - low[0]),
        sign * Math.sign(high[1] - low[1]),
      ];
      const outward = to < from ? -1 : 1;
      const place: LabelPlacer = (size, position = plot.isStacked ? 'ctr' : 'outEnd') => {
        if (position === 'ctr') return centerOf(bar);
        if (position === 'inEnd') return beside(end, towards(-outward), size);
        return beside(position === 'inBase' ? base : end, towards(outward), size);
      };
      plotted.labels.push(...drawPointLabel(series, index, place, chart, context));
    }),
  );
  return plotted;
}
