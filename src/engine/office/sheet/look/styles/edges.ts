import type { Color } from '@/domain/drawing';

import { BLACK } from '../../../../drawing/colors';
import { attribute, child, children, flagAttribute, type XmlElement } from '../../../xml/tree';
import type { Edge, Edges, Side } from './cellLook';
import type { Palette } from './palette';

const [THIN, MEDIUM, THICK] = [0.75, 1.5, 2.25];
const [DASH, DASH_DOT, DASH_DOT_DOT] = [
  [6, 2],
  [6, 2, 2, 2],
  [6, 2, 2, 2, 2, 2],
];

const LINES = new Map<string, [widthPt: number, dashPt?: number[]]>([
  ['hair', [0.25]],
  ['thin', [THIN]],
  ['dotted', [THIN, [THIN, THIN]]],
  ['dashed', [THIN, [3, 1]]],
  ['dashDot', [THIN, DASH_DOT]],
  ['dashDotDot', [THIN, DASH_DOT_DOT]],
  ['medium', [MEDIUM]],
  ['mediumDashed', [MEDIUM, DASH]],
  ['mediumDashDot', [MEDIUM, DASH_DOT]],
  ['mediumDashDotDot', [MEDIUM, DASH_DOT_DOT]],
  ['slantDashDot', [MEDIUM, DASH_DOT]],
  ['thick', [THICK]],
  ['double', [THICK]],
]);

const OTHER_NAMES = new Map<string, Side>([
  ['start', 'left'],
  ['end', 'right'],
]);

// Equal edges are one object, so that neighbouring cells' can be joined into one line.
const made = new Map<string, Edge>();

export function edgeOf(style: string, color: Color): Edge | undefined {
  const line = LINES.get(style);
  if (line && !made.has(style + color)) {
    made.set(style + color, {
      color,
      widthPt: line[0],
      dashPt: line[1],
      isDouble: style === 'double',
    });
  }
  return made.get(style + color);
}

/** A side without a line is left out. */
export function readEdges(border: XmlElement | undefined, palette: Palette): Edges {
  const edges: Edges = {};
  for (const side of children(border)) {
    const edge = edgeOf(
      attribute(side, 'style') ?? '',
      palette.read(child(side, 'color')) ?? BLACK,
    );
    if (!edge) continue;
    if (side.tag !== 'diagonal') edges[OTHER_NAMES.get(side.tag) ?? (side.tag as Side)] = edge;
    else {
      if (flagAttribute(border, 'diagonalUp')) edges.up = edge;
      if (flagAttribute(border, 'diagonalDown')) edges.down = edge;
    }
  }
  return edges;
}
