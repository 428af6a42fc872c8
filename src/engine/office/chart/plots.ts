import { child, children, type XmlElement } from '../xml/tree';
import {
  type ChartContext,
  type Data,
  flagIn,
  numberIn,
  readData,
  readName,
  wordIn,
} from './values';

export type PlotKind = 'area' | 'bar' | 'line' | 'scatter' | 'bubble' | 'radar' | 'pie';

export interface Series {
  element: XmlElement;
  plot: Plot;
  /** Chooses its automatic colour and marker. */
  number: number;
  name: string;
  /** Its x values in a scatter chart. */
  categories: Data;
  values: Data;
  /** Its points' own formats, by index. */
  points: Map<number, XmlElement>;
  /** Where each point begins and ends on the value axis. Null begins at the other axis. */
  spans: ({ from: number | null; to: number } | null)[];
}

/** The series of one chart type that share their axes. */
export interface Plot {
  element: XmlElement;
  kind: PlotKind;
  series: Series[];
  pointCount: number;
  isStacked: boolean;
  isPercent: boolean;
  /** Each point has a colour and a legend entry of its own. */
  isVaried: boolean;
}

/** From the back to the front. */
const KINDS = new Map<string, PlotKind>([
  ['areaChart', 'area'],
  ['barChart', 'bar'],
  ['lineChart', 'line'],
  ['scatterChart', 'scatter'],
  ['bubbleChart', 'bubble'],
  ['radarChart', 'radar'],
  ['pieChart', 'pie'],
  ['ofPieChart', 'pie'],
  ['doughnutChart', 'pie'],
]);
const DEPTHS = [...KINDS.values()];

export const byIndex = (elements: XmlElement[]) =>
  new Map(elements.map((one) => [numberIn(one, 'idx') ?? 0, one]));

export const hasNumberAxes = ({ kind }: Plot) => kind === 'scatter' || kind === 'bubble';

function stack({ series, pointCount, kind, isStacked, isPercent }: Plot, blanksAreZero: boolean) {
  const fillsBlanks = kind === 'area' || (kind === 'line' && (isStacked || blanksAreZero));
  for (let index = 0; index < pointCount; index++) {
    const values = series.map((one) => one.values.numbers[index] ?? (fillsBlanks ? 0 : null));
    const whole = isPercent ? values.reduce<number>((sum, one) => sum + Math.abs(one ?? 0), 0) : 1;
    const piles = { up: 0, down: 0 };
    values.forEach((value, at) => {
      if (value === null) return void series[at].spans.push(null);
      const pile = kind === 'bar' && value < 0 ? 'down' : 'up';
      const from = isStacked ? piles[pile] : null;
      piles[pile] = (from ?? 0) + value / (whole || 1);
      series[at].spans.push({ from, to: piles[pile] });
    });
  }
}

function readPlot(element: XmlElement, kind: PlotKind, context: ChartContext): Plot {
  const grouping = wordIn(element, 'grouping');
  const isPercent = grouping === 'percentStacked';
  const isStacked = isPercent || grouping === 'stacked';
  const plot: Plot = {
    element,
    kind,
    series: [],
    pointCount: 0,
    isStacked,
    isPercent,
    isVaried: false,
  };
  const orderOf = (one: XmlElement) => numberIn(one, 'order') ?? 0;
  plot.series = children(element, 'ser')
    .sort((one, other) => orderOf(one) - orderOf(other))
    .map((one) => ({
      element: one,
      plot,
      number: Math.abs(Math.round(numberIn(one, 'idx') ?? 0)),
      name: readName(child(one, 'tx'), context) || `Series${orderOf(one) + 1}`,
      categories: readData(child(one, 'cat') ?? child(one, 'xVal'), context),
      values: readData(child(one, 'val') ?? child(one, 'yVal'), context),
      points: byIndex(children(one, 'dPt')),
      spans: [],
    }));
  plot.pointCount = Math.max(0, ...plot.series.map(({ values }) => values.numbers.length));
  const mayVary = kind === 'pie' || (kind === 'bar' && plot.series.length === 1);
  plot.isVaried = mayVary && (flagIn(element, 'varyColors') ?? kind === 'pie');
  stack(plot, wordIn(child(context.space, 'chart'), 'dispBlanksAs') === 'zero');
  return plot;
}

/** Throws for a chart that holds a type which is not drawn. */
export function readPlots(plotArea: XmlElement, context: ChartContext): Plot[] {
  const elements = children(plotArea).filter(({ tag }) => tag.endsWith('Chart'));
  const plots = elements.map((element) => {
    const kind = KINDS.get(element.tag.replace('3D', ''));
    if (!kind) throw new Error(`A ${element.tag} is not drawn`);
    if (element.tag.includes('3D')) context.typesetter.notes.add('3-D charts are drawn flat.');
    return readPlot(element, kind, context);
  });
  return plots.sort((one, other) => DEPTHS.indexOf(one.kind) - DEPTHS.indexOf(other.kind));
}

/** Categories that are not all numbers count as 1, 2, 3. */
export function xValuesOf({ categories, values }: Series): (number | null)[] {
  const areNumbers = categories.numbers.length > 0 && !categories.texts.some(Boolean);
  return values.numbers.map((_, index) =>
    areNumbers ? (categories.numbers[index] ?? null) : index + 1,
  );
}
