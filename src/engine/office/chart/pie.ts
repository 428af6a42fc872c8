import type { Box, Drawn, Point } from '@/domain/drawing';

import { createPath } from '../../drawing/paths';
import { radiansOf } from '../drawingMl/units';
import { attribute, descendants, type XmlElement } from '../xml/tree';
import { backdrop, paintPoint } from './looks';
import type { Plot, Series } from './plots';
import { beside, drawPointLabel, type LabelPlacer, shareOfWhole } from './pointLabels';
import { asDragged, centerOf, handLayoutOf } from './room';
import { type ChartContext, numberIn } from './values';

// Of the room, where the pie's size is left to us: with labels outside it, and without.
const SIZE_SHARES = { labelled: 0.78, bare: 0.94 };
// Of the radius, for a label that is left to find its best place.
const BEST_REACH = 0.68;
const UNTILTING = 1.3;

const pullOf = ({ points, element }: Series, index: number) =>
  (numberIn(points.get(index), 'explosion') ?? numberIn(element, 'explosion') ?? 0) / 100;

/** A pie, or a doughnut with a ring for each series. */
export function drawPie(
  plot: Plot,
  plotArea: XmlElement,
  room: Box,
  chart: Box,
  context: ChartContext,
): Drawn[] {
  const { element } = plot;
  const box = asDragged(plotArea, room, chart);
  const isDoughnut = element.tag === 'doughnutChart';
  const rings = isDoughnut ? plot.series : plot.series.slice(0, 1);
  const mayLabelOutside = descendants(element, 'dLblPos').some((one) =>
    /outEnd|bestFit/.test(attribute(one, 'val') ?? ''),
  );
  const sizeShare = handLayoutOf(plotArea) ? 1 : SIZE_SHARES[mayLabelOutside ? 'labelled' : 'bare'];
  const outermost = rings.at(-1);
  const mostPull =
    outermost?.spans.reduce((most, _, index) => Math.max(most, pullOf(outermost, index)), 0) ?? 0;
  // The box of a tilted pie is far lower than it is wide.
  const isTilted = element.tag === 'pie3DChart' && handLayoutOf(plotArea);
  const heightPt = isTilted ? Math.min(box.heightPt * UNTILTING, room.heightPt) : box.heightPt;
  const radiusPt = (Math.min(box.widthPt, heightPt) * sizeShare) / 2 / (1 + mostPull);
  const holePt = isDoughnut ? (radiusPt * (numberIn(element, 'holeSize') ?? 50)) / 100 : 0;
  const ringPt = (radiusPt - holePt) / rings.length;
  const [centerX, centerY] = centerOf(box);
  const labels: Drawn[] = [];

  const slices = rings.flatMap((series, ring) => {
    const [innerPt, outerPt] = [holePt + ring * ringPt, holePt + (ring + 1) * ringPt];
    let end = radiansOf((numberIn(element, 'firstSliceAng') ?? 0) - 90);
    return series.spans.flatMap((_, index) => {
      const sweep = 2 * Math.PI * shareOfWhole(series, index);
      if (sweep === 0) return [];
      end += sweep;
      const [right, down] = [Math.cos(end - sweep / 2), Math.sin(end - sweep / 2)];
      const pullPt = series === outermost ? radiusPt * pullOf(series, index) : 0;
      const at = (reachPt: number): Point => [
        centerX + right * (pullPt + reachPt),
        centerY + down * (pullPt + reachPt),
      ];

      const place: LabelPlacer = (size, position) => {
        if (isDoughnut || position === 'ctr') return at((innerPt + outerPt) / 2);
        if (position === 'inEnd') return beside(at(outerPt), [-right, -down], size);
        const neededPt = Math.abs(down) * size.widthPt + Math.abs(right) * size.heightPt;
        const fits =
          neededPt < Math.min(sweep * BEST_REACH, 0.9) * outerPt &&
          size.widthPt < outerPt * BEST_REACH;
        return fits && position !== 'outEnd'
          ? at(outerPt * BEST_REACH)
          : beside(at(outerPt), [right, down], size);
      };
      labels.push(...drawPointLabel(series, index, place, chart, context));
      const path = createPath()
        .arc(at(0), [outerPt, outerPt], end - sweep, sweep)
        .arc(at(0), [innerPt, innerPt], end, -sweep);
      return paintPoint(path.close().build(), series, index, context);
    });
  });
  return [backdrop(box, plotArea, context), slices, labels].flat();
}
