import type { Box, Point } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';
import { clamp } from '@/utils/numbers';

import { type MaybeElement } from '../drawingMl/units';
import { descend } from '../xml/tree';
import { numberIn, wordIn } from './values';

/** As a chart names them. */
export type Side = 'l' | 't' | 'r' | 'b';

export const GAP_PT = 5;

export const centerOf = (box: Box): Point => [
  box.leftPt + box.widthPt / 2,
  box.topPt + box.heightPt / 2,
];

export const boxAround = ([x, y]: Point, { widthPt, heightPt }: PageSize): Box => ({
  leftPt: x - widthPt / 2,
  topPt: y - heightPt / 2,
  widthPt,
  heightPt,
});

export function inset(
  box: Box,
  { l = 0, t = 0, r = 0, b = 0 }: Partial<Record<Side, number>>,
): Box {
  return {
    leftPt: box.leftPt + l,
    topPt: box.topPt + t,
    widthPt: Math.max(1, box.widthPt - l - r),
    heightPt: Math.max(1, box.heightPt - t - b),
  };
}

export const insetAll = (box: Box, pt: number) => inset(box, { l: pt, t: pt, r: pt, b: pt });

/** Puts something in the middle of one side, and gives the room that is left. */
export function dock(room: Box, side: Side, size: PageSize): { box: Box; rest: Box } {
  const box = boxAround(centerOf(room), size);
  if (side === 'l') box.leftPt = room.leftPt;
  if (side === 't') box.topPt = room.topPt;
  if (side === 'r') box.leftPt = room.leftPt + room.widthPt - size.widthPt;
  if (side === 'b') box.topPt = room.topPt + room.heightPt - size.heightPt;
  const takenPt = (side === 'l' || side === 'r' ? size.widthPt : size.heightPt) + GAP_PT;
  return { box, rest: inset(room, { [side]: takenPt }) };
}

export const keptInside = (box: Box, chart: Box): Box => ({
  ...box,
  leftPt: clamp(box.leftPt, chart.leftPt, chart.leftPt + chart.widthPt - box.widthPt),
  topPt: clamp(box.topPt, chart.topPt, chart.topPt + chart.heightPt - box.heightPt),
});

export const handLayoutOf = (owner: MaybeElement) => descend(owner, 'layout', 'manualLayout');

/** Where the author dragged something to, in place of its automatic box. */
export function asDragged(owner: MaybeElement, automatic: Box, chart: Box): Box {
  const layout = handLayoutOf(owner);
  const start = (name: 'x' | 'y', edge: 'leftPt' | 'topPt', lengthPt: number) => {
    const share = numberIn(layout, name);
    const isFromEdge = share !== undefined && wordIn(layout, `${name}Mode`) === 'edge';
    return (isFromEdge ? chart : automatic)[edge] + (share ?? 0) * lengthPt;
  };
  return {
    leftPt: start('x', 'leftPt', chart.widthPt),
    topPt: start('y', 'topPt', chart.heightPt),
    widthPt: (numberIn(layout, 'w') ?? 0) * chart.widthPt || automatic.widthPt,
    heightPt: (numberIn(layout, 'h') ?? 0) * chart.heightPt || automatic.heightPt,
  };
}
