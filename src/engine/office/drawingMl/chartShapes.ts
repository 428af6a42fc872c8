import type { Box, Drawn } from '@/domain/drawing';

import { findRelated } from '../package/relationships';
import { child, children, descend, textOf, type XmlElement } from '../xml/tree';
import { type DrawingContext, inPart } from './context';
import { boxOf, type Placer, unturnedBox } from './frame';
import type { DrawMembers } from './placed';

/** Its corners are shares of the chart. */
function anchoredBox(anchor: XmlElement, chart: Box): Box {
  const share = (corner: string, axis: string) =>
    Number(textOf(descend(anchor, corner, axis))) || 0;
  const stretched = child(anchor, 'to') && {
    widthPt: (share('to', 'x') - share('from', 'x')) * chart.widthPt,
    heightPt: (share('to', 'y') - share('from', 'y')) * chart.heightPt,
  };
  return {
    ...(stretched ?? boxOf(undefined, child(anchor, 'ext'))),
    leftPt: chart.leftPt + share('from', 'x') * chart.widthPt,
    topPt: chart.topPt + share('from', 'y') * chart.heightPt,
  };
}

/** The text boxes and shapes that were drawn on a chart. */
export async function drawChartShapes(
  chartPart: string,
  chart: Box,
  context: DrawingContext,
  drawMembers: DrawMembers,
) {
  const { parts, task } = context;
  const name = await findRelated(parts, chartPart, 'chartUserShapes', task);
  if (!name) return [];
  const within = await inPart(context, name);
  const drawn: Drawn[][] = [];
  for (const anchor of children(await parts.readXml(name, task))) {
    for (const object of children(anchor)) {
      const place: Placer = (own) => ({
        ...own,
        ...unturnedBox(object, anchoredBox(anchor, chart)),
      });
      drawn.push(await drawMembers([object], { place }, within));
    }
  }
  return drawn.flat();
}
