import type { Box, Drawn } from '@/domain/drawing';

import { rectPath } from '../../drawing/paths';
import { colorMapOf, schemeColor } from '../drawingMl/color';
import { type DrawingContext, inPart } from '../drawingMl/context';
import { readThemeOverride } from '../drawingMl/theme';
import { child, descend, type XmlElement } from '../xml/tree';
import { drawAxisChart } from './axisChart';
import { placeLegend } from './legend';
import { paint, PLAIN_LINE } from './looks';
import { drawPie } from './pie';
import { type Plot, readPlots } from './plots';
import { drawRadar } from './radar';
import { insetAll } from './room';
import { placeChartTitle } from './titles';
import type { ChartContext } from './values';

const MARGIN_PT = 7;

function noteWhatIsLeftOut(plots: Plot[], plotArea: XmlElement, { typesetter }: ChartContext) {
  const inSeries = (tag: string) =>
    plots.some(({ series }) => series.some(({ element }) => child(element, tag)));
  const found = {
    trendlines: inSeries('trendline'),
    'error bars': inSeries('errBars'),
    'charts’ data tables': child(plotArea, 'dTable'),
  };
  for (const [things, isThere] of Object.entries(found))
    if (isThere) typesetter.notes.leftOut(things);
}

function drawPlots(
  plots: Plot[],
  plotArea: XmlElement,
  room: Box,
  box: Box,
  context: ChartContext,
) {
  const isRound = ({ kind }: Plot) => kind === 'pie' || kind === 'radar';
  const onAxes = plots.filter((plot) => !isRound(plot));
  return [
    onAxes.length > 0 ? drawAxisChart(onAxes, plotArea, room, box, context) : [],
    ...plots
      .filter(isRound)
      .map((plot) =>
        (plot.kind === 'pie' ? drawPie : drawRadar)(plot, plotArea, room, box, context),
      ),
  ].flat();
}

/** For documents, sheets and slides alike. Rejects a chart of a type that is not drawn. */
export async function drawChart(
  partName: string,
  box: Box,
  around: DrawingContext,
): Promise<Drawn[]> {
  const { parts, task } = around;
  const space = await parts.readXml(partName, task);
  const context: ChartContext = {
    ...(await inPart(around, partName)),
    space,
    theme: await readThemeOverride(parts, partName, around.theme, task),
    colorMap: colorMapOf(child(space, 'clrMapOvr'), around.colorMap),
  };
  const plotArea = descend(space, 'chart', 'plotArea');
  const plots = plotArea ? readPlots(plotArea, context) : [];
  if (!plotArea || child(plotArea, 'plotAreaRegion'))
    throw new Error('This kind of chart is not drawn');
  noteWhatIsLeftOut(plots, plotArea, context);
  await task.checkpoint();

  const title = placeChartTitle(plots, insetAll(box, MARGIN_PT), box, context);
  const legend = placeLegend(plots, title.rest, box, context);
  // A chart that says nothing of its ground lets a slide show through, and is a white card elsewhere.
  const ground = partName.startsWith('ppt/')
    ? {}
    : { fill: schemeColor('bg1', context), stroke: PLAIN_LINE };
  const items = [
    drawPlots(plots, plotArea, legend.rest, box, context),
    title.items,
    legend.items,
  ].flat();
  return [
    paint(rectPath(box), [space], context, ground),
    { kind: 'group', clip: rectPath(box), items },
  ];
}
