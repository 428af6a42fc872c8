import type { Box, Fill, GradientStop, Point } from '@/domain/drawing';

import { radiansOf } from '../../../office/drawingMl/units';
import { vmlNumber } from '../../../office/word/vml/style';
import type { VmlShape } from './shape';

const reversed = (stops: GradientStop[]) =>
  stops.map(({ color, offset }) => ({ color, offset: 1 - offset })).reverse();

/** A focus of 100% reverses the colours, and one of 50% or -50% runs them to the middle and back. */
function focused(stops: GradientStop[], focus: number): GradientStop[] {
  if (Math.abs(focus) < 0.25) return stops;
  if (Math.abs(focus) > 0.75) return reversed(stops);
  const half = (focus > 0 ? stops : reversed(stops)).map(({ color, offset }) => ({
    color,
    offset: offset / 2,
  }));
  return half.concat(reversed(half));
}

export function gradientOf(shape: VmlShape, given: GradientStop[], box: Box): Fill {
  const stops = focused(given, vmlNumber(shape.ofPart('fill', 'focus')) ?? 0);
  const radii: Point = [box.widthPt / 2, box.heightPt / 2];
  const [x, y] = [box.leftPt + radii[0], box.topPt + radii[1]];
  if (shape.ofPart('fill', 'type') === 'gradientRadial')
    return { kind: 'radial', center: [x, y], radii, stops: reversed(stops) };
  // The angle runs anticlockwise from straight up.
  const angle = radiansOf(vmlNumber(shape.ofPart('fill', 'angle')) ?? 0);
  const [reachX, reachY] = [-Math.sin(angle) * radii[0], -Math.cos(angle) * radii[1]];
  return { kind: 'linear', from: [x - reachX, y - reachY], to: [x + reachX, y + reachY], stops };
}
