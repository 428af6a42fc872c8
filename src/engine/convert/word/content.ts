// A document's text with its fonts, labels and pictures settled, ready to flow into any room.
import type { Drawn } from '@/domain/drawing';

import type { Floating, Frame } from '../../office/word/format/frame';
import type { Border, Sides } from '../../office/word/format/paint';
import type { ParagraphFormat } from '../../office/word/format/paragraph';
import type { Section } from '../../office/word/format/section';
import type { CellFormat, RowFormat, TableFormat } from '../../office/word/format/table';
import type { Paragraph } from '../../typeset/types';

export interface Float {
  floating: Floating;
  staysInCell: boolean;
  widthPt: number;
  heightPt: number;
  overhangPt?: Sides<number>;
  /** From its own top left. */
  items(): readonly Drawn[];
}

/** A place in the text whose page must be known. */
export interface Reference {
  kind: 'reference';
  /** A bookmark's name, or else a count. The same in every pass over a document. */
  key: string | number;
  footnote?: SetBlock[];
  /** Changes a field's text, where nothing but its own paragraph has to be set again. */
  reword?(text: string): void;
}

/** The page of each reference, by its key. */
export type Landings = ReadonlyMap<Reference['key'], PageFacts>;

export const hasFootnote = ({ footnote }: Reference) => footnote !== undefined;

/** What travels with a place in a paragraph's text. */
export type Mark =
  | Reference
  | { kind: 'anchor'; name: string }
  | { kind: 'float'; float: Float }
  | { kind: 'boxed'; border: Border }
  | { kind: 'change' }
  | { kind: 'clear' };

export interface SetParagraph {
  kind: 'paragraph';
  styleId: string;
  /** Its own copy, with spacing and keeps as its surroundings leave them. */
  format: ParagraphFormat;
  text: Paragraph<Mark>;
  isEmpty: boolean;
  floats: Float[];
  /** 0 where lines snap to no grid. */
  gridPitchPt: number;
  /** Shares one border and ground with its neighbour. */
  joinsPrevious: boolean;
  joinsNext: boolean;
  stretchesBrokenLines: boolean;
  heading?: { title: string; level: number };
}

export interface SetCell {
  format: CellFormat;
  column: number;
  columnSpan: number;
  firstRow: number;
  lastRow: number;
  blocks: SetBlock[];
}

export interface SetRow {
  format: RowFormat;
  /** In the grid's order, with those that reach down from rows above. */
  cells: SetCell[];
  keepsWithNext: boolean;
  startsPage: boolean;
}

export interface SetTable {
  kind: 'table';
  format: TableFormat;
  gridPt: number[];
  rows: SetRow[];
  /** Its first cell's text, and not its edge, lines up with the paragraphs around it. */
  hangsInMargin: boolean;
}

export interface SetFrame {
  kind: 'frame';
  frame: Partial<Frame>;
  blocks: SetBlock[];
}

export interface Break {
  kind: 'break';
  to: 'page' | 'column';
}

export type SetBlock = SetParagraph | SetTable | SetFrame | Break;

export interface SetSection {
  section: Section;
  blocks: SetBlock[];
}

/** What the fields on a page show. */
export interface PageFacts {
  index: number;
  number: number;
  numberFormat: string;
  count: number;
  countInSection: number;
  landings: Landings;
}
