import type { Box, Color, Drawn, LinkTarget, Stroke } from '@/domain/drawing';

import type { FontKind } from '../fonts/families';

export type { FontKind };
export type Underline = 'single' | 'double' | 'thick' | 'dotted' | 'dashed' | 'wavy' | 'words';

/** What is worked out from a style is kept by its identity: reuse the object, and never change it. */
export interface TextStyle {
  /** As the file names it. Symbol, Wingdings and Webdings text is turned into Unicode. */
  family: string;
  /** Decides the replacement of a family that is not known by name. */
  familyKind?: FontKind;
  sizePt: number;
  isBold?: boolean;
  isItalic?: boolean;
  /** Black unless given. */
  color?: Color;
  outline?: Stroke;
  underline?: Underline;
  underlineColor?: Color;
  strike?: 'single' | 'double';
  /** Fills the text's own height behind it. */
  highlight?: Color;
  /** Makes the text smaller, and raises or lowers it. */
  script?: 'super' | 'sub';
  /** Up is positive. With `script`, it replaces the usual rise or drop. */
  baselineShiftPt?: number;
  caps?: 'all' | 'small';
  letterSpacingPt?: number;
  /** 1 is the font's own width. */
  widthScale?: number;
  /** Off unless given. */
  isKerned?: boolean;
  link?: LinkTarget;
}

/** `\t` is a tab, `\n` ends the line, U+00AD is a soft hyphen. An empty span can carry a tag. */
export interface Span<Tag = unknown> {
  text: string;
  style: TextStyle;
  tag?: Tag;
}

/** A picture or shape that flows like one large letter. */
export interface InlineObject<Tag = unknown> {
  widthPt: number;
  heightPt: number;
  /** How much of its height hangs below the baseline. None unless given. */
  descentPt?: number;
  /** From its own top left. Or leave them out, and draw at the tag's place. */
  items?: readonly Drawn[];
  tag?: Tag;
}

export type Inline<Tag = unknown> = Span<Tag> | InlineObject<Tag>;

export interface TabStop {
  atPt: number;
  align: 'left' | 'center' | 'right' | 'decimal';
  /** The character that fills the gap, such as ".", "-" or "_". */
  leader?: string;
}

export interface ParagraphOptions {
  /** Gives a line without text its height: the style of the paragraph's mark. */
  emptyStyle: TextStyle;
  isRightToLeft?: boolean;
  /** In any order. A hanging indent counts as one, so add it. */
  tabStops?: readonly TabStop[];
  /** The spacing of the stops after the last given one. 36 unless given. */
  defaultTabPt?: number;
}

/** Where one line may lie. `leftPt` and the tab stops count from the same edge, such as the column's. */
export interface Room {
  leftPt: number;
  /** Infinity for text that does not wrap: it is then aligned about `leftPt`. */
  widthPt: number;
  /** Right to left, tab stops count from the right edge: this is the line's distance from that. */
  rightPt?: number;
  /** How far past the line's end a right, centre or decimal stop may lie. Any way unless given. */
  overhangPt?: number;
}

/** Single spacing is their sum, and the baseline lies `gapPt + ascentPt` below the top. */
export interface LineMetrics {
  ascentPt: number;
  descentPt: number;
  gapPt: number;
}

export interface Line<Tag = unknown> extends LineMetrics {
  /** Offsets in the paragraph's own text. Hand `end` to `lineAt` for the next line. */
  start: number;
  end: number;
  room: Room;
  /** Without the spaces at its end. */
  widthPt: number;
  /** The metrics without the inline objects, which proportional spacing does not multiply. */
  text: LineMetrics;
  /** The largest font size on it. */
  sizePt: number;
  isLast: boolean;
  /** Ended by a `\n`. Tag that span to tell a page break from a line break. */
  endsInBreak: boolean;
  /** Not even its first word or object fitted: the word was cut, or the object sticks out. */
  isForced: boolean;
  /** Of the spans and objects that begin on it, in order. */
  tags: readonly Tag[];
  /** The gap that each of its tabs leaves. */
  tabs: readonly { widthPt: number; leader?: string }[];
}

/** `justify` leaves the last line at the paragraph's starting side; `distribute` stretches it too. */
export type Align = 'left' | 'center' | 'right' | 'justify' | 'distribute';

export interface Placing {
  /** The edge that the room's `leftPt` counts from. */
  xPt: number;
  baselinePt: number;
  /** The side of the page, whatever the direction. The paragraph's starting side unless given. */
  align?: Align;
}

export interface PlacedLine<Tag = unknown> {
  items: Drawn[];
  /** Where each of the line's `tags` came to lie. */
  places: { tag: Tag; box: Box }[];
}

/** It holds no position, so any line can be taken again with other room. */
export interface Paragraph<Tag = unknown> {
  /** Start at 0. An empty paragraph has one line, and so has the end of one after a last `\n`. */
  lineAt(start: number, room: Room): Line<Tag>;
  /** All its lines in the same room. */
  lines(room: Room): Line<Tag>[];
  place(line: Line<Tag>, placing: Placing): PlacedLine<Tag>;
  /** Its widest word or object, and its widest line when nothing wraps. */
  contentWidths(): { minPt: number; maxPt: number };
}
