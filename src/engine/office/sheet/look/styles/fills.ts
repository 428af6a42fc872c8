import { BLACK, WHITE } from '../../../../drawing/colors';
import { attribute, child, children, numberAttribute, type XmlElement } from '../../../xml/tree';
import type { CellFill } from './cellLook';
import type { Palette } from './palette';

/** Rows of eight dots, repeated down the cell. */
const PATTERNS = new Map(
  Object.entries({
    darkGray: [0xee, 0xbb],
    mediumGray: [0xaa, 0x55],
    lightGray: [0x88, 0x22],
    gray125: [0x88, 0, 0x22, 0],
    gray0625: [0x80, 0, 0x08, 0],
    darkHorizontal: [0xff, 0xff, 0, 0],
    darkVertical: [0xcc],
    darkDown: [0xcc, 0x66, 0x33, 0x99],
    darkUp: [0x33, 0x66, 0xcc, 0x99],
    darkGrid: [0xcc, 0xcc, 0x33, 0x33],
    darkTrellis: [0xff, 0x66, 0xff, 0x99],
    lightHorizontal: [0xff, 0, 0, 0],
    lightVertical: [0x88],
    lightDown: [0x88, 0x44, 0x22, 0x11],
    lightUp: [0x11, 0x22, 0x44, 0x88],
    lightGrid: [0xff, 0x88, 0x88, 0x88],
    lightTrellis: [0x88, 0x55, 0x22, 0x55],
  }),
);

function readGradient(gradient: XmlElement, palette: Palette): CellFill | undefined {
  const stops = children(gradient, 'stop').map((stop) => ({
    offset: numberAttribute(stop, 'position') ?? 0,
    color: palette.read(child(stop, 'color')) ?? WHITE,
  }));
  const isRound = attribute(gradient, 'type') === 'path';
  const degrees = isRound ? undefined : (numberAttribute(gradient, 'degree') ?? 0);
  return stops.length > 1 ? { kind: 'gradient', degrees, stops } : stops[0]?.color;
}

/** An accent's plain colour is written as its background, and a cell's as its foreground. */
export function readFill(
  fill: XmlElement | undefined,
  palette: Palette,
  isAccent = false,
): CellFill | undefined {
  const gradient = child(fill, 'gradientFill');
  if (gradient) return readGradient(gradient, palette);
  const pattern = child(fill, 'patternFill');
  const type = attribute(pattern, 'patternType') ?? (isAccent ? 'solid' : 'none');
  const [front, back] = ['fgColor', 'bgColor'].map((tag) => palette.read(child(pattern, tag)));
  if (type === 'solid') return isAccent ? (back ?? front) : front;
  const dots = PATTERNS.get(type);
  if (!dots) return undefined;
  const rows = Array.from({ length: 8 }, (_, row) => dots[row % dots.length]);
  return { kind: 'pattern', rows, color: front ?? BLACK, background: back ?? WHITE };
}
