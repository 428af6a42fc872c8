import type { Box, Fill, GradientStop, Point } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { attribute, child, children, flagAttribute, type XmlElement } from '../xml/tree';
import { colorIn, type Palette } from './color';
import {
  degreesAttribute,
  type MaybeElement,
  radiansOf,
  shareAttribute,
  sideShares,
} from './units';

// A gradient that follows a rectangle is drawn as an ellipse between its sides and its corners.
const RECTANGLE_REACH = 1.15;

function linear(line: MaybeElement, box: Box, stops: GradientStop[]): Fill {
  const [width, height] = [box.widthPt || 1, box.heightPt || 1];
  let angle = radiansOf(degreesAttribute(line, 'ang') ?? (line ? 0 : 90));
  if (flagAttribute(line, 'scaled')) {
    angle = Math.atan2(Math.sin(angle) / height, Math.cos(angle) / width);
  }
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const reach = (Math.abs(width * cos) + Math.abs(height * sin)) / 2;
  const along = (distance: number): Point => [
    box.leftPt + width / 2 + cos * distance,
    box.topPt + height / 2 + sin * distance,
  ];
  return { kind: 'linear', from: along(-reach), to: along(reach), stops };
}

function radial(path: XmlElement, box: Box, stops: GradientStop[]): Fill {
  const { left, top, right, bottom } = sideShares(child(path, 'fillToRect'));
  const [x, y] = [(left + 1 - right) / 2, (top + 1 - bottom) / 2];
  const across = Math.max(x, 1 - x) * (box.widthPt || 1);
  const down = Math.max(y, 1 - y) * (box.heightPt || 1);
  const radii: Point =
    attribute(path, 'path') === 'circle'
      ? [Math.hypot(across, down), Math.hypot(across, down)]
      : [across * RECTANGLE_REACH, down * RECTANGLE_REACH];
  const center: Point = [box.leftPt + x * box.widthPt, box.topPt + y * box.heightPt];
  return { kind: 'radial', center, radii, stops };
}

export const stopsOf = (gradient: XmlElement, palette: Palette): GradientStop[] =>
  children(child(gradient, 'gsLst'), 'gs')
    .flatMap((stop) => {
      const color = colorIn(stop, palette);
      return color ? { offset: clamp(shareAttribute(stop, 'pos') ?? 0, 0, 1), color } : [];
    })
    .sort((one, other) => one.offset - other.offset);

export function gradientOf(gradient: XmlElement, box: Box, palette: Palette): Fill | undefined {
  const stops = stopsOf(gradient, palette);
  if (stops.every(({ color }) => color === stops[0].color)) return stops[0]?.color;
  const path = child(gradient, 'path');
  return path ? radial(path, box, stops) : linear(child(gradient, 'lin'), box, stops);
}
