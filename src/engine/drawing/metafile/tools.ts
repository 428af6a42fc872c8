// GDI's pens, brushes and fonts.
import type { Color, Fill, Stroke } from '@/domain/drawing';

import type { FontKind } from '../../fonts/families';
import { BLACK, colorOf, WHITE, withAlpha } from '../colors';
import type { Fields } from './fields';

export interface GdiPen {
  style: number;
  /** In the drawing's units. 0 is one pixel, however large the drawing is shown. */
  width: number;
  color: Color;
}

export interface GdiFont {
  family: string;
  familyKind?: FontKind;
  /** Negative for the size of the em, positive for that of the line. */
  height: number;
  /** Anticlockwise. */
  degrees: number;
  isBold: boolean;
  isItalic: boolean;
  isUnderlined: boolean;
  isStruck: boolean;
  charset: number;
}

export interface Tools {
  pen: GdiPen;
  brush: Fill | undefined;
  font: GdiFont;
}

/** Selecting one lays it over the state. A palette or a region is an empty one. */
export type Tool = Partial<Tools>;

export const CLEAR = withAlpha(WHITE, 0);
const NULL_PEN = 5;
const [NULL_BRUSH, HATCHED_BRUSH] = [1, 2];
// By a pen's style, in its widths.
const DASHES = [[], [6, 2], [1, 1], [3, 2, 1, 2], [3, 1, 1, 1, 1, 1]];
const CAPS = ['round', 'square', 'butt'] as const;
const JOINS = ['round', 'bevel', 'miter'] as const;
// Across, down, the two diagonals, and the two crosses.
const HATCHES = [
  [0, 0, 0, 255, 0, 0, 0, 0],
  [8, 8, 8, 8, 8, 8, 8, 8],
  [128, 64, 32, 16, 8, 4, 2, 1],
  [1, 2, 4, 8, 16, 32, 64, 128],
  [8, 8, 8, 255, 8, 8, 8, 8],
  [129, 66, 36, 24, 24, 36, 66, 129],
];
const KINDS = [undefined, 'serif', 'sans', 'mono'] as const;
const LIGHTEST_BOLD = 600;

export const FIRST_TOOLS: Tools = {
  pen: { style: 0, width: 0, color: BLACK },
  brush: WHITE,
  font: {
    family: 'Arial',
    height: -12,
    degrees: 0,
    isBold: false,
    isItalic: false,
    isUnderlined: false,
    isStruck: false,
    charset: 0,
  },
};

const STOCK_TOOLS: Tool[] = [
  ...[255, 192, 128, 64, 0].map((grey) => ({ brush: colorOf(grey, grey, grey) })),
  { brush: undefined },
  { pen: { ...FIRST_TOOLS.pen, color: WHITE } },
  { pen: FIRST_TOOLS.pen },
  { pen: { ...FIRST_TOOLS.pen, style: NULL_PEN } },
];
const STOCK_FONTS = [10, 11, 12, 13, 14, 16, 17];

export const stockTool = (number: number): Tool =>
  STOCK_TOOLS[number] ?? (STOCK_FONTS.includes(number) ? { font: FIRST_TOOLS.font } : {});

export function brushOf(style: number, color: Color, hatch: number): Tool {
  if (style === NULL_BRUSH) return { brush: undefined };
  const rows = style === HATCHED_BRUSH && HATCHES[hatch];
  return { brush: rows ? { kind: 'pattern', rows, color, background: CLEAR } : color };
}

/** The two formats differ in the size of a font's numbers, and in the coding of its name. */
export function readFont(
  fields: Fields,
  number: () => number,
  decode: (name: Uint8Array, charset: number) => string,
): Tool {
  const [height, , escapement, , weight] = fields.list(5, number);
  const [italic, underline, strike, charset, , , , pitchAndFamily] = fields.list(8, fields.byte);
  const font = {
    family: decode(fields.bytes(64), charset).split('\0')[0].replace(/^@/, ''),
    familyKind: KINDS[pitchAndFamily >> 4],
    height,
    degrees: escapement / 10,
    isBold: weight >= LIGHTEST_BOLD,
    isItalic: italic > 0,
    isUnderlined: underline > 0,
    isStruck: strike > 0,
    charset,
  };
  return { font };
}

export function strokeOf({ style, width, color }: GdiPen, scale: number): Stroke | undefined {
  if ((style & 0xf) === NULL_PEN) return undefined;
  const widthPt = Math.abs(width) * scale;
  return {
    color,
    widthPt,
    dashPt: DASHES[style & 0xf]?.map((length) => length * Math.max(1, widthPt)),
    cap: CAPS[(style >> 8) & 0xf],
    join: JOINS[(style >> 12) & 0xf],
  };
}
