import { clamp } from '@/utils/numbers';

import { BLACK, colorOf, rgbOf, WHITE } from '../../../drawing/colors';
import { attribute, children, numberAttribute, type XmlElement } from '../../xml/tree';

/** By Word's names for them, such as `minorHAnsi` and `accent1`. */
export interface ThemeLookup {
  font(name: string): string | undefined;
  color(name: string): string | undefined;
}

export interface Border {
  /** As the file names it: `single`, `double`, `dashed` and so on. */
  style: string;
  /** Of all its lines and the gaps between them. 0 where the file turns the border off. */
  widthPt: number;
  /** Between it and the text. */
  gapPt: number;
  color: string;
}

export const SIDES = ['top', 'left', 'bottom', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type Sides<Value> = Record<Side, Value>;
export type Borders = Partial<Record<Side | 'insideH' | 'insideV' | 'between' | Diagonal, Border>>;
type Diagonal = 'tl2br' | 'tr2bl';

const HEX = /^#?([0-9a-f]{6})$/i;

/** Strict files name the sides by reading direction. */
export const sideNamed = (tag: string) =>
  (tag === 'start' ? 'left' : tag === 'end' ? 'right' : tag) as Side;

export function mixColors(top: string, ground: string, topShare: number): string {
  const under = rgbOf(ground);
  const [red, green, blue] = rgbOf(top).map(
    (share, at) => 255 * (share * topShare + under[at] * (1 - topShare)),
  );
  return colorOf(red, green, blue);
}

/** As `#rrggbb`. Null is Word's "automatic". */
export function readColor(
  element: XmlElement | undefined,
  name: 'val' | 'color' | 'fill',
  theme: ThemeLookup,
): string | null {
  const digits = HEX.exec(attribute(element, name) ?? '')?.[1];
  const stored = digits ? `#${digits.toLowerCase()}` : null;
  const stem = name === 'fill' ? 'themeFill' : 'theme';
  const slot = attribute(element, name === 'fill' ? stem : 'themeColor');
  const themed = slot && theme.color(slot);
  if (!themed) return stored;
  const [tint, shade] = [attribute(element, `${stem}Tint`), attribute(element, `${stem}Shade`)];
  const share = parseInt(tint ?? shade ?? '', 16) / 255;
  if (!(share <= 1)) return themed;
  // Word stores the exact result beside its recipe.
  return stored ?? mixColors(themed, tint ? WHITE : BLACK, share);
}

// Stripes and crosses are too fine to tell from an even tone.
const HATCH_SHARE = 0.3;

/** A pattern becomes the tone that it gives from a distance. */
export function readShading(shading: XmlElement, theme: ThemeLookup): string | null {
  const pattern = attribute(shading, 'val') ?? 'clear';
  if (pattern === 'nil') return null;
  const fill = readColor(shading, 'fill', theme);
  if (pattern === 'clear') return fill;
  const percent = pattern === 'solid' ? 100 : Number(/^pct(\d\d?)$/.exec(pattern)?.[1]);
  const ink = readColor(shading, 'color', theme) ?? BLACK;
  return mixColors(ink, fill ?? WHITE, percent / 100 || HATCH_SHARE);
}

function fullWidthPt(style: string, linePt: number): number {
  if (style === 'nil' || style === 'none') return 0;
  if (style === 'double' || style === 'doubleWave') return linePt * 3;
  if (style === 'triple') return linePt * 5;
  if (style.endsWith('MediumGap')) return linePt * 2;
  if (style.endsWith('LargeGap')) return linePt + 2.25;
  return style.endsWith('SmallGap') || style.startsWith('threeD') ? linePt + 1.5 : linePt;
}

export function readBorder(border: XmlElement, theme: ThemeLookup): Border {
  const style = attribute(border, 'val') ?? 'none';
  const eighths = clamp(numberAttribute(border, 'sz') ?? 4, 2, 96);
  return {
    style,
    widthPt: fullWidthPt(style, eighths / 8),
    gapPt: clamp(numberAttribute(border, 'space') ?? 0, 0, 31),
    color: readColor(border, 'color', theme) ?? BLACK,
  };
}

export function readBorders(list: XmlElement | undefined, theme: ThemeLookup): Borders {
  const borders: Borders = {};
  for (const border of children(list)) borders[sideNamed(border.tag)] = readBorder(border, theme);
  return borders;
}
