import type { XmlElement } from '../xml/tree';
import type { ParagraphFormat } from './format/paragraph';
import type { RunFormat } from './format/run';
import type { CellFormat, RowFormat, TableFormat } from './format/table';
import type { TextProperties } from './styles';

/** `id` names a relationship of the part. A HYPERLINK field gives its `address` instead. */
export interface Link {
  id?: string;
  address?: string;
  bookmark?: string;
}

/** One object for all the runs of a field's result. */
export interface Field {
  instruction: string;
}

export interface TrackedChange {
  kind: 'inserted' | 'deleted';
  author: string;
}

export type NoteKind = 'footnote' | 'endnote';

export type InlineContent =
  /** Only where `source.tag` is `t` or `delText` does the element hold this text. */
  | { kind: 'text'; text: string }
  | { kind: 'tab' }
  | { kind: 'break'; type: 'line' | 'page' | 'column'; clearsFloats: boolean }
  /** A picture, chart, shape or text box: `w:drawing`, `w:pict` or `w:object`. */
  | { kind: 'object' }
  | { kind: 'equation' }
  | { kind: 'noteReference'; note: NoteKind; id: string; hasOwnMark: boolean }
  /** A note's own number, at its start. */
  | { kind: 'noteNumber' }
  | { kind: 'checkBox'; isChecked: boolean }
  | { kind: 'comment'; id: string }
  | { kind: 'bookmark'; name: string };

/** What the elements around a run say of it. */
export interface InlineSetting {
  link?: Link;
  /** The innermost field that this is the result of. */
  field?: Field;
  change?: TrackedChange;
}

export type Inline = InlineContent &
  InlineSetting & {
    /** Such as `w:t`, `w:tab` or `w:drawing`. */
    source: XmlElement;
    /** The `w:r` around it. A bookmark or an equation has none. */
    run?: XmlElement;
    format: RunFormat;
  };

export interface Paragraph {
  kind: 'paragraph';
  source: XmlElement;
  styleId: string;
  format: ParagraphFormat;
  /** What a run with no properties of its own gets. */
  baseFormat: RunFormat;
  /** Of the paragraph mark, which sizes an empty line and styles a list label. */
  markFormat: RunFormat;
  markChange?: TrackedChange;
  /** In reading order, hidden and deleted ones included. A field's instruction is left out. */
  inlines: Inline[];
  /** The `w:sectPr` of the section that ends here. */
  sectionEnd?: XmlElement;
}

export interface Cell {
  source: XmlElement;
  /** With the borders and margins that the table and its style give to this place. */
  format: CellFormat;
  /** What the table's style says about the text here. */
  text: TextProperties;
  /** The first column of the grid that it covers. */
  column: number;
  columnSpan: number;
  /** 0 where it continues the cell above. */
  rowSpan: number;
  blocks: Block[];
}

export interface Row {
  source: XmlElement;
  format: RowFormat;
  change?: TrackedChange;
  cells: Cell[];
}

export interface Table {
  kind: 'table';
  source: XmlElement;
  format: TableFormat;
  /** One for each column. 0 where the file gives no width. */
  gridPt: number[];
  rows: Row[];
}

/** Content in another format, such as HTML, that Word merges in when it opens the file. */
export interface ForeignBlock {
  kind: 'foreign';
  source: XmlElement;
}

export type Block = Paragraph | Table | ForeignBlock;
