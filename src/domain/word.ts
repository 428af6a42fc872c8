import type { DrawnPage } from './drawing';
import type { Editable } from './office';
import type { Task } from './task';

export const EMPHASES = ['bold', 'italic', 'underline'] as const;
/** What is left out stays as it is. */
export type Emphasis = Partial<Record<(typeof EMPHASES)[number], boolean>>;

/**
 * Drafts hold these, so their meaning never changes. `paragraph` counts from 0 through the body and
 * its tables. Offsets count the paragraph's text in UTF-16 units, as docs/word-editor.md lays down.
 */
export type WordEdit =
  /** A line feed in `text` starts a paragraph. With `continues`, it stays in the link before it. */
  | ({ kind: 'type'; text: string; continues?: true } & Stretch & Emphasis)
  | ({ kind: 'emphasis' } & Stretch & Emphasis)
  /** With the paragraph before it. */
  | { kind: 'join'; paragraph: number }
  | { kind: 'add'; paragraph: number; side: 'above' | 'below'; outsideTable?: true }
  /** An empty last paragraph. */
  | { kind: 'append' }
  | { kind: 'delete'; paragraph: number }
  /** Level 0 is body text. */
  | { kind: 'heading'; paragraph: number; level: number }
  | { kind: 'list'; paragraph: number; list: 'bullets' | 'none' }
  /** In its list, from 0. */
  | { kind: 'level'; paragraph: number; level: number }
  /** Ticks or clears the check box at an offset. */
  | { kind: 'tick'; paragraph: number; at: number }
  /** `object` counts the paragraph's pictures, shapes and page breaks. */
  | { kind: 'deleteObject'; paragraph: number; object: number };

export interface Stretch {
  paragraph: number;
  start: number;
  end: number;
}

export interface TextLook extends Required<Emphasis> {
  family: string;
  sizePt: number;
  isStruck: boolean;
  isCaps: boolean;
  /** A tracked insertion. */
  isInserted: boolean;
  color: string;
  ground: string | null;
}

export interface ShownSpan {
  /**
   * Only `text` is edited letter by letter. A note's number or an equation is `whole`, a form's
   * `prompt` gives way to the first letter typed, and a `box` is ticked.
   */
  kind: 'text' | 'whole' | 'prompt' | 'box';
  /** Empty where it is hidden. */
  text: string;
  /** What it counts for in an edit's offsets. */
  length: number;
  look: TextLook;
}

/** What the editor shows but cannot edit. */
export interface Labelled {
  label: string;
  text: string;
}

export interface ShownNote extends Labelled {
  kind: 'note' | 'comment' | 'deleted' | 'section';
}

export interface ShownObject extends Labelled {
  index: number;
  isBreak: boolean;
  isAboveText: boolean;
  /** A shape with no words that floats over the page, and means little away from it. */
  isOrnament?: boolean;
  drawing?: { widthPt: number; heightPt: number; draw(task: Task): Promise<DrawnPage> };
}

export type Rules = Partial<
  Record<'top' | 'left' | 'bottom' | 'right', { widthPt: number; color: string }>
>;

export interface ShownParagraph {
  spans: ShownSpan[];
  /** Of what is typed into it while it is empty. */
  markLook: TextLook;
  objects: ShownObject[];
  notes: ShownNote[];
  align: 'start' | 'center' | 'end';
  isRightToLeft: boolean;
  /** Of its list label, where it has one. */
  indentPt: number;
  beforePt: number;
  afterPt: number;
  shading: string | null;
  rules: Rules;
  headingLevel: number;
  list: { label: string; isBullet: boolean; level: number } | null;
  isInTable: boolean;
  /** Nothing in it can be edited. */
  isLocked: boolean;
  /** It has no line of its own: it is hidden, deleted under Track Changes, or under a merged cell. */
  isAbsent: boolean;
}

/** A long table comes in several blocks. A key is good until the file is closed, and is never stored. */
export type WordBlock = { key: number } & (
  { kind: 'paragraph' } | { kind: 'table' } | ({ kind: 'labelled' } & Labelled)
);

export interface ShownCell {
  column: number;
  columnSpan: number;
  shading: string | null;
  /** A rule between two cells belongs to the earlier one. `left` is where a row starts. */
  rules: Rules;
  verticalAlign: 'top' | 'center' | 'bottom';
  /** It is merged with the cell below, which then has no blocks. */
  goesOn: boolean;
  blocks: WordBlock[];
}

export interface ShownTable {
  /** The same in each block of one table. */
  tableKey: number;
  /** `leastPt` is the narrowest at which a column's text still reads well. */
  columns: { widthPt: number; leastPt: number }[];
  isRightToLeft: boolean;
  isFirst: boolean;
  isLast: boolean;
  rows: ShownCell[][];
}

export interface FindOptions {
  matchesCase: boolean;
  most: number;
}

export interface OpenWordDocument extends Editable<WordEdit> {
  restriction: 'none' | 'tracked' | 'form' | 'readOnly';
  /** These three parse only what they are asked for, and give the same object until it changes. */
  blocks(): WordBlock[];
  paragraph(key: number): ShownParagraph;
  table(key: number): ShownTable;
  /** Of the one among `blocks` that holds a paragraph. */
  blockKeyOf(key: number): number;
  paragraphCount(): number;
  /** A key goes with the paragraph's end, so the caret keeps its key through Enter and Backspace. */
  keyAt(paragraph: number): number | undefined;
  /** -1 once it is gone. */
  indexOf(key: number): number;
  /** In the text that is shown, whatever kind of space, hyphen or quote either side has. */
  find(text: string, options: FindOptions, task: Task): Promise<(Stretch & { text: string })[]>;
  /** Where the caret belongs after the last step that was applied or reverted. */
  lastPlace(): Stretch;
}
