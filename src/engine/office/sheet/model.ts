import type { CellAddress, CellRange, CellValue, SheetTab } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Parts } from '../package/parts';
import type { XmlElement } from '../xml/tree';

export interface TextRun {
  text: string;
  /** Its `rPr`. Without one, it has the cell's font. */
  properties: XmlElement | undefined;
}

export interface Cell {
  readonly column: number;
  /** Its place in `cellXfs`. */
  readonly style: number;
  readonly value: CellValue;
  /** Only for text of mixed formats. */
  readonly runs: readonly TextRun[] | undefined;
  /** A result that could not be recalculated. It must never be shown without a mark. */
  readonly isStale: boolean;
}

export interface RowShape {
  heightPt: number | undefined;
  /** Its height was set by hand, and does not follow its text. */
  isFixed: boolean;
  isHidden: boolean;
  /** For its cells that the file does not list. It comes before the column's. */
  style: number | undefined;
}

export interface ColumnSpan {
  first: number;
  last: number;
  /** As the file has it: in digits of the default font, padding included. */
  widthDigits: number | undefined;
  isHidden: boolean;
  style: number;
}

export interface Table {
  part: string;
  xml: XmlElement;
  name: string;
  /** With its header and totals. */
  range: CellRange;
  headerRows: number;
  totalsRows: number;
  columnNames: string[];
}

/** Undefined where the formula cannot be calculated. It is written for `origin`, and asked for `at`. */
export type RuleEvaluator = (
  formula: string,
  origin: CellAddress,
  at: CellAddress,
) => CellValue | undefined;

/** Good until the next edit. A chart sheet is one without rows. */
export interface Worksheet {
  readonly index: number;
  readonly name: string;
  readonly part: string;
  /** The sheet with an empty `sheetData`. It stays the same object until lines move or a column grows. */
  readonly xml: XmlElement;
  /** The rows that the file lists, ascending. */
  readonly listedRows: readonly number[];
  /** One more than the last column that has a cell, were it only a formatted one. */
  readonly columnCount: number;
  readonly columns: readonly ColumnSpan[];
  readonly merges: readonly CellRange[];
  readonly tables: readonly Table[];
  /** Parses no cell, so it can be asked of every listed row. */
  rowShape(row: number): RowShape | undefined;
  /** Ascending by column, and parsed on first use. It stays the same array until the row changes. */
  cellsOf(row: number): readonly Cell[];
  cell(row: number, column: number): Cell | undefined;
  /** The cell's, or else its row's or its column's. */
  styleAt(row: number, column: number): number;
  /** What a name of this sheet covers, such as `_xlnm.Print_Area`. Whole rows span all columns. */
  namedRanges(name: string): CellRange[];
  /** Loads what the formulas of conditional rules need, so that they can be asked while drawing. */
  prepareRules(formulas: readonly string[], task: Task): Promise<RuleEvaluator>;
  /** What a reference such as `Data!A1:A9` or a name holds, row by row. A stale result is null. */
  readValues(formula: string, task: Task): Promise<CellValue[] | undefined>;
}

export interface Shown {
  text: string;
  /** What the format asks for: a name such as `red`, or the n of `[Color n]`. */
  colour: string | number | undefined;
  /** Where `*` repeats a character to fill the cell, as between the sign and the figure of accounts. */
  fill: { at: number; character: string } | undefined;
}

/** Always tells of the file as it stands. */
export interface Workbook {
  /** Up to date in drawings, charts, tables and comments. Cells are read through `readSheet`. */
  readonly parts: Parts;
  readonly mainPart: string;
  /** The styles part. It is another object once an edit has added a style. */
  readonly styles: XmlElement | undefined;
  readonly is1904: boolean;
  readonly tabs: readonly SheetTab[];
  readonly firstTab: number;
  readSheet(index: number, task: Task): Promise<Worksheet>;
  /** Reads the other sheets too, since this one's results may follow from a TODAY() on any of them. */
  settleResults(index: number, task: Task): Promise<void>;
  /** A style's number format. `General` where it has none. */
  formatOf(style: number): string;
  /** As Excel shows it in a column that is wide enough. */
  show(value: CellValue, format: string): Shown;
}
