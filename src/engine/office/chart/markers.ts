import type { Drawn, Path, Point } from '@/domain/drawing';

import {
  ellipsePath,
  joinPaths,
  linePath,
  polylinePath,
  rectPath,
  transformPath,
} from '../../drawing/paths';
import { inherited } from '../drawingMl/inherit';
import { child } from '../xml/tree';
import { automaticColor, paint } from './looks';
import type { Series } from './plots';
import { type ChartContext, numberIn, wordIn } from './values';

const UNIT = { leftPt: -1, topPt: -1, widthPt: 2, heightPt: 2 };
const CROSS = joinPaths([linePath(-1, -1, 1, 1), linePath(-1, 1, 1, -1)]);
const UPRIGHT = linePath(0, -1, 0, 1);
const polygon = (...corners: Point[]) => polylinePath(corners, true);

/** In the order in which series get them. */
const SYMBOLS = new Map<string, Path>([
  ['diamond', polygon([0, -1], [1, 0], [0, 1], [-1, 0])],
  ['square', rectPath(UNIT)],
  ['triangle', polygon([0, -1], [1, 1], [-1, 1])],
  ['x', CROSS],
  ['star', joinPaths([CROSS, UPRIGHT])],
  ['circle', ellipsePath(UNIT)],
  ['plus', joinPaths([linePath(-1, 0, 1, 0), UPRIGHT])],
  ['dot', rectPath({ leftPt: -0.4, topPt: -0.4, widthPt: 0.8, heightPt: 0.8 })],
  ['dash', rectPath({ ...UNIT, topPt: -0.2, heightPt: 0.4 })],
]);
const IN_TURN = [...SYMBOLS.values()];
const USUAL_SIZE_PT = 6;

/** Null stands for the whole series, as in the legend. */
export function drawMarker(
  [x, y]: Point,
  series: Series,
  index: number | null,
  context: ChartContext,
): Drawn[] {
  const markers = [series.points.get(index ?? -1), series.element].map((one) =>
    child(one, 'marker'),
  );
  const symbol = inherited(markers, wordIn, 'symbol') ?? 'auto';
  if (symbol === 'none' || series.plot.element.tag.includes('3D')) return [];
  const shape = SYMBOLS.get(symbol) ?? IN_TURN[series.number % IN_TURN.length];
  const radiusPt = (inherited(markers, numberIn, 'size') ?? USUAL_SIZE_PT) / 2;
  const color = automaticColor(series, index, context);
  const path = transformPath(shape, [radiusPt, 0, 0, radiusPt, x, y]);
  return [paint(path, markers, context, { fill: color, stroke: { color, widthPt: 0.75 } })];
}
