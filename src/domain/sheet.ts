import type { Editable } from './office';
import type { SheetView } from './sheetLook';
import type { Task } from './task';

/** Sheets, rows and columns count from 0. */
export interface CellAddress {
  row: number;
  column: number;
}

export interface CellPlace extends CellAddress {
  sheet: number;
}

/** Holds its bottom row and its right column. */
export interface CellRange {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export interface CellError {
  /** As Excel writes it: `#DIV/0!`. */
  error: string;
}

/** A date is its serial number in the workbook's date system. Null is an empty cell. */
export type CellValue = number | string | boolean | CellError | null;

export interface SheetTab {
  name: string;
  /** `other` is a macro or dialog sheet. */
  kind: 'grid' | 'chart' | 'other';
  isHidden: boolean;
}

/** What typed text was understood to be, so that a later release replays it the same way. */
export interface CellEdit extends CellPlace {
  kind: 'cell';
  /** Without a value or a formula, the cell is emptied. */
  value?: Exclude<CellValue, null>;
  /** As the file holds it, with no "=". */
  formula?: string;
  /** The formula works on whole ranges. `spill` fills as many cells as its result needs. */
  array?: 'fixed' | 'spill';
  /** A number format's code, for a cell that had none that fits. */
  format?: string;
  /** The table above takes in the cell's row, or the total after the cell takes in its figure. */
  joins?: 'table' | 'totalBelow' | 'totalBeside';
}

/** Empties cells, and keeps their look. */
export interface ClearEdit extends CellRange {
  kind: 'clear';
  sheet: number;
}

/** New rows or columns go before `at`. */
export interface LinesEdit {
  kind: 'insertRows' | 'deleteRows' | 'insertColumns' | 'deleteColumns';
  sheet: number;
  at: number;
  count: number;
}

export type SheetEdit = CellEdit | ClearEdit | LinesEdit;

export interface CellFacts {
  /** For the formula bar. Typed back, it changes nothing. */
  typed: string;
  /** In the cell's number format. */
  shown: string;
  /** Its formula could not be recalculated, so `shown` is an old result, or empty. */
  isStale: boolean;
  /** Why, in the user's words. */
  staleReason: string | null;
  /** Why it cannot be changed, in the user's words. */
  refusal: string | null;
}

/** What a sheet's author offers to whoever fills a cell. */
export interface Guidance {
  /** Empty where there is none. */
  prompt: string;
  /** Those of a drop-down list. `typed` is the text that enters one. */
  choices: { label: string; typed: string }[];
}

export interface OpenWorkbook extends Editable<SheetEdit> {
  /** In the file's order. No edit changes them. */
  readonly tabs: readonly SheetTab[];
  /** The tab that was showing when the file was saved. Never a hidden one. */
  readonly firstTab: number;
  /** The sheet as it stands. Ask again after each edit. */
  viewSheet(sheet: number, task: Task): Promise<SheetView>;
  /** The first cell that shows this text, as the Library's search matches it. */
  findCell(query: string, task: Task): Promise<CellPlace | null>;
  /** For a sheet that has been viewed. */
  describeCell(place: CellPlace): CellFacts;
  /**
   * The edit that typing `text` makes, in a sheet that has been viewed. A date without a year takes
   * `thisYear`. Throws `cannotEdit` for a malformed formula, and for what can be read in two ways.
   */
  readTyped(place: CellPlace, text: string, thisYear: number): CellEdit;
  /** For a sheet that has been viewed. */
  guidanceAt(place: CellPlace, task: Task): Promise<Guidance | null>;
  /** How an edit would break its cell's validation, in the user's words. They may go on all the same. */
  objectionTo(edit: CellEdit, task: Task): Promise<string | null>;
}
