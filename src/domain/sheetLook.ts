import { SHEET_COLUMNS, SHEET_ROWS } from './cellNames';
import type { Box, Color, Drawn } from './drawing';
import type { PageSize } from './geometry';
import type { CellAddress, CellRange } from './sheet';
import type { Task } from './task';

/** The rows of a sheet, or its columns. Points count from cell A1, whichever way the sheet runs. */
export interface Axis {
  readonly count: number;
  startOf(line: number): number;
  /** Zero for a hidden one. */
  sizeOf(line: number): number;
  /** The nearest that is not hidden. */
  lineAt(pt: number): number;
  /** Those from `first` to `last` that are not hidden. */
  shownIn(first: number, last: number): number[];
}

export interface LineCounts {
  rows: number;
  columns: number;
}

export interface RangeSummary {
  /** Of the cells that hold anything. */
  count: number;
  /** In the format of the first number. Null without numbers, and where one was not recalculated. */
  figures: { sum: string; average: string } | null;
}

/** A sheet as it looks, until the next edit. Items are drawn from the top left of their box. */
export interface SheetView {
  columns: Axis;
  rows: Axis;
  /** As far as the last cell, picture or chart. */
  used: LineCounts;
  frozen: LineCounts;
  isRightToLeft: boolean;
  /** Grows a range until it cuts no merged cell. */
  withMerges(range: CellRange): CellRange;
  noteAt(cell: CellAddress): string | undefined;
  /** The unbroken run of numbers above a cell, or else before it: what a total there would add up. */
  numbersBeside(cell: CellAddress, task: Task): Promise<CellRange | undefined>;
  summarise(range: CellRange, task: Task): Promise<RangeSummary>;
  /** Some of the items reach beyond the box. */
  draw(box: Box, task: Task): Promise<Drawn[]>;
  drawTyped(cell: CellAddress, typed: string): { box: Box; items: Drawn[] };
  /** For a chart sheet. */
  drawChart(size: PageSize, task: Task): Promise<Drawn[]>;
  drawHeadings(part: keyof LineCounts, box: Box, ink: { text: Color; rule: Color }): Drawn[];
  /** A long sheet is shown before all its rows fit their text and its colour scales are known. This gives the finished view. */
  settle(task: Task): Promise<SheetView>;
}

export const spanOf = (axis: Axis, first: number, last: number) =>
  axis.startOf(last + 1) - axis.startOf(first);

export const areaOf = (
  { rows, columns }: Pick<SheetView, 'rows' | 'columns'>,
  { top, left, bottom, right }: CellRange,
): Box => ({
  leftPt: columns.startOf(left),
  topPt: rows.startOf(top),
  widthPt: spanOf(columns, left, right),
  heightPt: spanOf(rows, top, bottom),
});

export const isWholeRows = ({ left, right }: CellRange) =>
  left === 0 && right === SHEET_COLUMNS - 1;
export const isWholeColumns = ({ top, bottom }: CellRange) =>
  top === 0 && bottom === SHEET_ROWS - 1;
