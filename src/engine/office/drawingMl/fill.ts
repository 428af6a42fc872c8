import type { Box, Color, Fill } from '@/domain/drawing';

import { alphaOf, BLACK, rgbOf, WHITE } from '../../drawing/colors';
import { attribute, child, numberAttribute, type XmlElement } from '../xml/tree';
import { pictureAlpha, pictureOf } from './blip';
import { colorIn, type Palette } from './color';
import { colorFromShares } from './colorTransforms';
import type { DrawingContext } from './context';
import { gradientOf, stopsOf } from './gradient';
import { patternRows } from './patterns';
import { type MaybeElement, sideShares } from './units';

const FILL_TAGS = new Set(['noFill', 'solidFill', 'gradFill', 'blipFill', 'pattFill', 'grpFill']);

/** The fill element inside an `spPr`, `ln`, `tcPr`, `rPr` or the like. */
export const findFill = (holder: MaybeElement) =>
  holder?.children.find(({ tag }) => FILL_TAGS.has(tag));

/** A fill element, with the context in which its colours and pictures are found. */
export interface FillSource {
  element: XmlElement;
  context: DrawingContext;
}

/** The theme's fill that a `fillRef` or `bgRef` names. */
export function referencedFill(reference: MaybeElement, context: DrawingContext) {
  const { fills, backgroundFills, relationships } = context.theme;
  const index = numberAttribute(reference, 'idx') ?? 0;
  if (!reference || index % 1000 === 0) return undefined;
  const list = index > 1000 ? backgroundFills : fills;
  const source: FillSource = {
    element: list[Math.min(index % 1000, list.length) - 1] ?? { ...reference, tag: 'solidFill' },
    context: { ...context, relationships, styleColor: colorIn(reference, context) },
  };
  return source;
}

export function insetByShares(box: Box, sides: ReturnType<typeof sideShares>): Box {
  return {
    leftPt: box.leftPt + box.widthPt * sides.left,
    topPt: box.topPt + box.heightPt * sides.top,
    widthPt: box.widthPt * (1 - sides.left - sides.right),
    heightPt: box.heightPt * (1 - sides.top - sides.bottom),
  };
}

function stretchedPicture(fill: XmlElement, box: Box, context: DrawingContext): Fill | undefined {
  const blip = child(fill, 'blip');
  const picture = pictureOf(blip, context);
  return picture && { kind: 'picture', picture, box, alpha: pictureAlpha(blip) };
}

/** Of a fill element, for a path whose bounds are `box`. Undefined when it paints nothing. */
export function readFill(fill: MaybeElement, box: Box, context: DrawingContext): Fill | undefined {
  switch (fill?.tag) {
    case 'solidFill':
      return colorIn(fill, context);
    case 'gradFill':
      return gradientOf(fill, box, context);
    case 'blipFill':
      return stretchedPicture(fill, box, context);
    case 'pattFill':
      return {
        kind: 'pattern',
        rows: patternRows(attribute(fill, 'prst') ?? 'pct5'),
        color: colorIn(child(fill, 'fgClr'), context) ?? BLACK,
        background: colorIn(child(fill, 'bgClr'), context) ?? WHITE,
      };
    default:
      return undefined;
  }
}

/** The fill of an `spPr` or the like: null where it asks for none, undefined where it is silent. */
export function fillIn(holder: MaybeElement, box: Box, context: DrawingContext) {
  const fill = findFill(holder);
  return fill && (readFill(fill, box, context) ?? null);
}

function blend(colors: Color[]): Color | undefined {
  const mean = (read: (color: Color) => number) =>
    colors.reduce((sum, color) => sum + read(color), 0) / colors.length;
  const rgb = [0, 1, 2].map((channel) => mean((color) => rgbOf(color)[channel]));
  return colors.length > 0 ? colorFromShares(rgb, mean(alphaOf)) : undefined;
}

/** The one colour nearest to a fill element, for text and lines. */
export function flatColorOf(fill: MaybeElement, palette: Palette): Color | undefined {
  switch (fill?.tag) {
    case 'gradFill':
      return blend(stopsOf(fill, palette).map(({ color }) => color));
    case 'pattFill':
      return blend(fill.children.flatMap((one) => colorIn(one, palette) ?? []));
    default:
      return colorIn(fill, palette);
  }
}
