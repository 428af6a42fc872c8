import type { Color, Fill, GradientStop, Stroke } from '@/domain/drawing';

import type { TextStyle } from '../../../../typeset/types';
import { remember } from '../../book/remember';

export interface Edge extends Stroke {
  isDouble: boolean;
}

/** `vertical` and `horizontal` lie between the cells of a table, and `up` and `down` cross a cell. */
export type Side = 'left' | 'right' | 'top' | 'bottom' | 'vertical' | 'horizontal' | 'up' | 'down';
export type Edges = Partial<Record<Side, Edge>>;

export type CellFill =
  | Color
  | Extract<Fill, { kind: 'pattern' }>
  /** Without an angle, it spreads from the middle. */
  | { kind: 'gradient'; degrees: number | undefined; stops: GradientStop[] };

export interface CellLook {
  font: TextStyle;
  /** Its font has another colour than the workbook's usual one, which a table's style would replace. */
  hasOwnInk: boolean;
  fill: CellFill | undefined;
  edges: Edges;
  format: string;
  /** Both as the file names them. */
  horizontal: string;
  vertical: string;
  indent: number;
  isWrapped: boolean;
  isShrunk: boolean;
  /** Its letters stand one under another. */
  isStacked: boolean;
  /** Clockwise, from -90 to 90. */
  degrees: number;
  /** Undefined leaves it to the first letter. */
  isRightToLeft: boolean | undefined;
}

/** What a rule or a table's style changes in a look. */
export interface Accent {
  font?: Partial<TextStyle>;
  fill?: CellFill;
  edges?: Edges;
  format?: string;
}

/** The same pair always gives the same object, as the typesetter keeps its work by a font's identity. */
function remembered(mix: (look: CellLook, accent: Accent) => CellLook) {
  const mixerOf = remember((accent: Accent) => remember((look: CellLook) => mix(look, accent)));
  return (look: CellLook, accent: Accent) => mixerOf(accent)(look);
}

/** A rule comes before the cell's own look. */
export const withAccentOver = remembered((look, accent) => ({
  ...look,
  font: { ...look.font, ...accent.font },
  fill: accent.fill ?? look.fill,
  edges: { ...look.edges, ...accent.edges },
  format: accent.format ?? look.format,
}));

/** A table's style comes after it. */
export const withAccentUnder = remembered((look, accent) => ({
  ...look,
  font: {
    ...look.font,
    isBold: look.font.isBold || accent.font?.isBold,
    isItalic: look.font.isItalic || accent.font?.isItalic,
    color: look.hasOwnInk ? look.font.color : (accent.font?.color ?? look.font.color),
  },
  fill: look.fill ?? accent.fill,
  edges: { ...accent.edges, ...look.edges },
}));

export const hasEdges = ({ edges }: CellLook) =>
  Boolean(edges.left || edges.right || edges.top || edges.bottom || edges.up || edges.down);
