import type { Box, Drawn, Path } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { BLACK } from '../../../../drawing/colors';
import { createPath, ellipsePath, linePath, rectPath } from '../../../../drawing/paths';
import {
  attribute,
  child,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../../xml/tree';
import { grown } from '../draw/frame';
import type { Palette } from '../styles/palette';

/** A line stops at a gap, and runs on across a span. */
export type Plotted = number | 'gap' | 'span';

export interface Extremes {
  low: number;
  high: number;
}

const MARKER_PT = 1.5;
const BAR_SHARE = 0.8;
// The axis starts at the lowest value, whose bar must still show.
const SHORTEST_BAR_PT = 0.75;
const AXIS_PT = 0.5;

export const extremesOf = (values: Plotted[]) =>
  values.reduce<Extremes>(
    ({ low, high }, value) =>
      typeof value === 'number'
        ? { low: Math.min(low, value), high: Math.max(high, value) }
        : { low, high },
    { low: Infinity, high: -Infinity },
  );

function axisOf(group: XmlElement, own: Extremes, shared = own): Extremes {
  const type = attribute(group, 'type');
  if (type === 'stacked') return { low: -1, high: 1 };
  function endOf(end: keyof Extremes, kindName: string, customName: string) {
    const kind = attribute(group, kindName);
    if (kind === 'custom') return numberAttribute(group, customName) ?? 0;
    return (kind === 'group' ? shared : own)[end];
  }
  const [low, high] = [
    endOf('low', 'minAxisType', 'manualMin'),
    endOf('high', 'maxAxisType', 'manualMax'),
  ];
  return type === 'column' && low === high
    ? { low: Math.min(0, low), high: Math.max(0, high) }
    : { low, high };
}

/** `shared` are the extremes of the whole group, where it asks for one axis. */
export function drawSparkline(
  group: XmlElement,
  all: Plotted[],
  box: Box,
  palette: Palette,
  shared?: Extremes,
): Drawn[] {
  const type = attribute(group, 'type') ?? 'line';
  const own = extremesOf(all);
  const { low, high } = axisOf(group, own, shared);
  const yOf = (value: number) =>
    box.topPt + box.heightPt * (high > low ? clamp((high - value) / (high - low), 0, 1) : 0.5);
  const stepPt = box.widthPt / all.length;
  const isReversed = flagAttribute(group, 'rightToLeft');
  const points = all.flatMap((value, at) => {
    if (typeof value !== 'number') return [];
    const xPt = box.leftPt + (isReversed ? all.length - at - 0.5 : at + 0.5) * stepPt;
    return { value, at, xPt, yPt: yOf(type === 'stacked' ? Math.sign(value) : value) };
  });
  if (points.length === 0) return [];
  const colorOf = (part: string) => palette.read(child(group, `color${part}`));
  const color = colorOf('Series') ?? BLACK;

  function barOf({ value, xPt, yPt }: (typeof points)[number]): Path {
    const heightPt = Math.max(SHORTEST_BAR_PT, Math.abs(yPt - yOf(0)));
    const stem = { leftPt: xPt, topPt: yOf(0) - (value > 0 ? heightPt : 0), widthPt: 0, heightPt };
    return rectPath(grown(stem, (stepPt * BAR_SHARE) / 2, 0));
  }

  const items = points.flatMap((point, index): Drawn[] => {
    const { value, xPt, yPt } = point;
    const roles = {
      High: value === own.high,
      Low: value === own.low,
      First: index === 0,
      Last: index === points.length - 1,
      Negative: value < 0,
      Markers: type === 'line',
    };
    const role = Object.entries(roles).find(
      ([name, holds]) => holds && flagAttribute(group, name.toLowerCase()),
    );
    const fill = (role && colorOf(role[0])) ?? color;
    if (type !== 'line') return value === 0 ? [] : [{ kind: 'path', path: barOf(point), fill }];
    const dot = grown({ leftPt: xPt, topPt: yPt, widthPt: 0, heightPt: 0 }, MARKER_PT);
    return role ? [{ kind: 'path', path: ellipsePath(dot), fill }] : [];
  });

  if (type === 'line') {
    const line = createPath();
    points.forEach(({ at, xPt, yPt }, index) => {
      if (index === 0 || all.slice(points[index - 1].at, at).includes('gap')) line.moveTo(xPt, yPt);
      else line.lineTo(xPt, yPt);
    });
    const widthPt = numberAttribute(group, 'lineWeight') ?? 0.75;
    items.unshift({ kind: 'path', path: line.build(), stroke: { color, widthPt, join: 'round' } });
  }
  if (flagAttribute(group, 'displayXAxis') && low <= 0 && high >= 0) {
    const path = linePath(box.leftPt, yOf(0), box.leftPt + box.widthPt, yOf(0));
    items.push({
      kind: 'path',
      path,
      stroke: { color: colorOf('Axis') ?? BLACK, widthPt: AXIS_PT },
    });
  }
  return items;
}
