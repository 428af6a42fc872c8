import type { Box, Drawn } from '@/domain/drawing';

import type { RunFormat } from '../drawingMl/text/runFormat';
import type { MaybeElement } from '../drawingMl/units';
import { child } from '../xml/tree';
import { captionOf, styleOf, turnOf, typedSpans } from './captions';
import { backdrop } from './looks';
import type { Plot } from './plots';
import { asDragged, centerOf, dock, keptInside, type Side } from './room';
import { type ChartContext, flagIn, readName } from './values';

export interface Placed {
  items: Drawn[];
  /** The room that is left for the rest of the chart. */
  rest: Box;
}

interface Title {
  element: MaybeElement;
  side: Side;
  /** For a title that was never typed in. */
  automaticText: string;
  usual: RunFormat;
}

// Of the chart's side, before it wraps.
const LONGEST_SHARE = 0.8;
const CHART_TITLE = { sizePt: 18, isBold: true };

export function placeTitle(title: Title, room: Box, chart: Box, context: ChartContext): Placed {
  const { element, side, automaticText, usual } = title;
  const spans = typedSpans([element], context, usual) ?? [
    {
      text: readName(child(element, 'tx'), context) || automaticText,
      style: styleOf([element], context, usual),
    },
  ];
  const isBeside = side === 'l' || side === 'r';
  const degrees = turnOf(element) ?? (isBeside ? -90 : 0);
  const levelPt = chart.widthPt * (isBeside ? 1 - LONGEST_SHARE : LONGEST_SHARE);
  const widthPt = Math.abs(degrees) > 45 ? chart.heightPt * LONGEST_SHARE : levelPt;
  const caption = captionOf(spans, context, { widthPt, degrees });
  const docked = dock(room, side, caption);
  const { leftPt, topPt } = asDragged(element, docked.box, chart);
  const box = keptInside({ ...docked.box, leftPt, topPt }, chart);
  return {
    items: [...backdrop(box, element, context), caption.draw(centerOf(box))],
    rest: flagIn(element, 'overlay') ? room : docked.rest,
  };
}

/** A chart of one series is named after it, unless its title was deleted. */
export function placeChartTitle(
  plots: Plot[],
  room: Box,
  chart: Box,
  context: ChartContext,
): Placed {
  const owner = child(context.space, 'chart');
  const element = child(owner, 'title');
  const [first, second] = plots.flatMap(({ series }) => series);
  const name = first && !second && child(first.element, 'tx') ? first.name : undefined;
  if (!element && (!name || flagIn(owner, 'autoTitleDeleted') !== false))
    return { items: [], rest: room };
  const automaticText = name ?? 'Chart Title';
  return placeTitle(
    { element, side: 't', automaticText, usual: CHART_TITLE },
    room,
    chart,
    context,
  );
}
