import { clamp } from '@/utils/numbers';

import { attribute, numberAttribute, type XmlElement } from '../../xml/tree';
import { type Border, readBorder, readColor, readShading, type ThemeLookup } from './paint';
import { isOn, lengthPt, setStated } from './values';

/** Colours are `#rrggbb`. "Complex" is Word's name for Arabic, Hebrew, Indic and Thai text. */
export interface RunFormat {
  font: string;
  /** For Latin, Greek and Cyrillic letters beyond ASCII. */
  accentedFont: string;
  eastAsianFont: string;
  complexFont: string;
  sizePt: number;
  complexSizePt: number;
  isBold: boolean;
  isItalic: boolean;
  isComplexBold: boolean;
  isComplexItalic: boolean;
  isRightToLeft: boolean;
  /** As the file names it: `single`, `double`, `wave` and so on. */
  underline: string | null;
  underlineColor: string | null;
  isStruck: boolean;
  isDoubleStruck: boolean;
  isCaps: boolean;
  isSmallCaps: boolean;
  isHidden: boolean;
  /** Null is black, or white on a dark ground. */
  color: string | null;
  highlight: string | null;
  shading: string | null;
  border: Border | null;
  script: 'baseline' | 'superscript' | 'subscript';
  raisePt: number;
  letterSpacingPt: number;
  widthScale: number;
  /** Pairs are kerned from this size up. 0 is never. */
  kernsFromPt: number;
}

/** What Word assumes where a file says nothing. */
export const PLAIN_RUN: RunFormat = {
  font: 'Times New Roman',
  accentedFont: 'Times New Roman',
  eastAsianFont: 'Times New Roman',
  complexFont: 'Times New Roman',
  sizePt: 10,
  complexSizePt: 10,
  isBold: false,
  isItalic: false,
  isComplexBold: false,
  isComplexItalic: false,
  isRightToLeft: false,
  underline: null,
  underlineColor: null,
  isStruck: false,
  isDoubleStruck: false,
  isCaps: false,
  isSmallCaps: false,
  isHidden: false,
  color: null,
  highlight: null,
  shading: null,
  border: null,
  script: 'baseline',
  raisePt: 0,
  letterSpacingPt: 0,
  widthScale: 1,
  kernsFromPt: 0,
};

/** A character style that sets one of these flips what the paragraph's style set. */
export const TOGGLES = new Map([
  ['b', 'isBold'],
  ['i', 'isItalic'],
  ['bCs', 'isComplexBold'],
  ['iCs', 'isComplexItalic'],
  ['strike', 'isStruck'],
  ['dstrike', 'isDoubleStruck'],
  ['caps', 'isCaps'],
  ['smallCaps', 'isSmallCaps'],
  ['vanish' as string, 'isHidden'],
] as const);

const HIGHLIGHTS = new Map(
  Object.entries({
    black: '#000000',
    blue: '#0000ff',
    cyan: '#00ffff',
    green: '#00ff00',
    magenta: '#ff00ff',
    red: '#ff0000',
    yellow: '#ffff00',
    white: '#ffffff',
    darkBlue: '#000080',
    darkCyan: '#008080',
    darkGreen: '#008000',
    darkMagenta: '#800080',
    darkRed: '#800000',
    darkYellow: '#808000',
    darkGray: '#808080',
    lightGray: '#c0c0c0',
  }),
);

function readFonts(fonts: XmlElement, theme: ThemeLookup): Partial<RunFormat> {
  const named = (name: string, themeName: string) => {
    const slot = attribute(fonts, themeName);
    return (slot && theme.font(slot)) || attribute(fonts, name) || undefined;
  };
  return {
    font: named('ascii', 'asciiTheme'),
    accentedFont: named('hAnsi', 'hAnsiTheme'),
    eastAsianFont: named('eastAsia', 'eastAsiaTheme'),
    complexFont: named('cs', 'cstheme'),
  };
}

const halfPoints = (element: XmlElement) => lengthPt(element, 'val', 2);

function sizeOf(element: XmlElement) {
  const sizePt = halfPoints(element);
  return sizePt ? Math.max(1, sizePt) : undefined;
}

function readProperty(one: XmlElement, theme: ThemeLookup): Partial<RunFormat> | undefined {
  const value = attribute(one, 'val');
  switch (one.tag) {
    case 'rFonts':
      return readFonts(one, theme);
    case 'sz':
      return { sizePt: sizeOf(one) };
    case 'szCs':
      return { complexSizePt: sizeOf(one) };
    case 'color':
      return { color: readColor(one, 'val', theme) };
    case 'u':
      return {
        underline: value === 'none' ? null : value,
        underlineColor: readColor(one, 'color', theme),
      };
    case 'highlight':
      return { highlight: HIGHLIGHTS.get(value ?? '') ?? null };
    case 'shd':
      return { shading: readShading(one, theme) };
    case 'bdr':
      return { border: readBorder(one, theme) };
    case 'vertAlign':
      return { script: value === 'superscript' || value === 'subscript' ? value : 'baseline' };
    case 'position':
      return { raisePt: halfPoints(one) };
    case 'spacing':
      return { letterSpacingPt: lengthPt(one) };
    case 'w':
      return { widthScale: clamp(numberAttribute(one, 'val') || 100, 1, 600) / 100 };
    case 'kern':
      return { kernsFromPt: halfPoints(one) };
    case 'rtl':
      return { isRightToLeft: isOn(one) };
  }
}

/** What one `w:rPr` says by itself. */
export function readRunProperties(properties: XmlElement | undefined, theme: ThemeLookup) {
  const format: Partial<RunFormat> = {};
  for (const one of properties?.children ?? []) {
    const toggle = TOGGLES.get(one.tag);
    if (toggle) format[toggle] = isOn(one);
    const stated = !toggle && readProperty(one, theme);
    if (stated) setStated(format, stated);
  }
  return format;
}
