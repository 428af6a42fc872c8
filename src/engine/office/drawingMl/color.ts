import cssColors from 'color-name';

import type { Color } from '@/domain/drawing';

import { BLACK, colorOf, WHITE } from '../../drawing/colors';
import { attribute, type XmlElement } from '../xml/tree';
import { colorFromShares, fromHsl, fromLinear, withTransforms } from './colorTransforms';
import type { Theme } from './theme';
import { degreesAttribute, type MaybeElement, shareAttribute } from './units';

/** From a colour's role, such as `tx1`, to its slot in the theme. A role that is not listed is a slot. */
export type ColorMap = Readonly<Record<string, string | undefined>>;

export interface Palette {
  theme: Theme;
  colorMap: ColorMap;
  /** What `phClr` stands for inside one of the theme's styles. */
  styleColor?: Color;
}

export const STANDARD_COLOR_MAP: ColorMap = { bg1: 'lt1', tx1: 'dk1', bg2: 'lt2', tx2: 'dk2' };

/** From a `clrMap`, an `overrideClrMapping` or a chart's `clrMapOvr`. */
export const colorMapOf = (mapping: MaybeElement, base = STANDARD_COLOR_MAP): ColorMap =>
  mapping ? { ...base, ...mapping.attributes } : base;

/** By role or slot: `tx1`, `accent2`, `hlink`. */
export function schemeColor(name: string, { theme, colorMap, styleColor }: Palette) {
  const color = name === 'phClr' ? styleColor : theme.colors[colorMap[name] ?? name];
  // A file can name "constructor".
  return typeof color === 'string' ? color : undefined;
}

const hexColor = (hex = '') => (/^[\da-f]{6}$/i.test(hex) ? `#${hex.toLowerCase()}` : undefined);

/** The names are those of CSS, with three words shortened. */
function presetColor(name: string): Color | undefined {
  const cssName = name
    .replace(/^dk/, 'dark')
    .replace(/^lt/, 'light')
    .replace(/^med(?!ium)/, 'medium')
    .toLowerCase();
  const rgb = cssColors[cssName as keyof typeof cssColors];
  return Array.isArray(rgb) ? colorOf(rgb[0], rgb[1], rgb[2]) : undefined;
}

function baseColor(color: XmlElement, palette: Palette): Color | undefined {
  const value = attribute(color, 'val') ?? '';
  const share = (name: string) => shareAttribute(color, name) ?? 0;
  switch (color.tag) {
    case 'srgbClr':
      return hexColor(value);
    case 'schemeClr':
      return schemeColor(value, palette);
    case 'sysClr':
      return hexColor(attribute(color, 'lastClr')) ?? (/Text|Frame|Dk/.test(value) ? BLACK : WHITE);
    case 'prstClr':
      return presetColor(value);
    case 'scrgbClr':
      return colorFromShares(['r', 'g', 'b'].map(share).map(fromLinear));
    case 'hslClr': {
      const hue = (degreesAttribute(color, 'hue') ?? 0) / 360;
      return colorFromShares(fromHsl([hue, share('sat'), share('lum')]));
    }
    default:
      return undefined;
  }
}

/** Of a colour element itself, such as `schemeClr`. Undefined for any other. */
export function readColor(color: XmlElement, palette: Palette): Color | undefined {
  const base = baseColor(color, palette);
  return base && withTransforms(base, color.children);
}

/** The colour that an element such as `solidFill`, `gs` or `fontRef` holds. */
export function colorIn(holder: MaybeElement, palette: Palette): Color | undefined {
  const color = holder?.children.find(({ tag }) => tag.endsWith('Clr'));
  return color && readColor(color, palette);
}
