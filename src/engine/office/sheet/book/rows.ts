import type { Task } from '@/domain/task';

import type { RowShape } from '../model';
import type { Sheet } from './book';
import type { StoredCell } from './cells';
import { attributeIn, firstTagOf } from './rawTags';

export interface Row {
  /** As it was read. Once it is edited, its cells are those of `cells`. */
  readonly xml: string;
  /** The place that `xml` names, or -1. It may have moved since. */
  readonly writtenAt: number;
  readonly isEdited: boolean;
  /** False only if it has none. */
  readonly mayHaveFormulas: boolean;
  cells: readonly StoredCell[] | undefined;
  shape: RowShape | undefined;
}

/** Rows by number, in pages, so that a new version copies one page and not a million rows. */
export type RowPages = readonly (readonly (Row | undefined)[] | undefined)[];

const PAGE_BITS = 8;
const PAGE_ROWS = 1 << PAGE_BITS;
const NO_CELLS: readonly StoredCell[] = [];
const PLAIN_SHAPE: RowShape = {
  heightPt: undefined,
  isFixed: false,
  isHidden: false,
  style: undefined,
};
// About 10 ms of parsing on the phone.
const XML_PER_STEP = 30_000;

export const rowAt = ({ rows }: Sheet, index: number) =>
  rows[index >> PAGE_BITS]?.[index & (PAGE_ROWS - 1)];

/** One more than the last row that is listed. */
export const rowCountOf = ({ rows }: Sheet) =>
  rows.length === 0 ? 0 : (rows.length - 1) * PAGE_ROWS + rows[rows.length - 1]!.length;

export function listRows({ rows }: Sheet, top = 0, bottom = Infinity): number[] {
  const listed: number[] = [];
  for (let page = top >> PAGE_BITS; page < rows.length && page * PAGE_ROWS <= bottom; page++) {
    const [held, first] = [rows[page] ?? [], page * PAGE_ROWS];
    const end = Math.min(held.length, bottom - first + 1);
    for (let at = Math.max(top - first, 0); at < end; at++) if (held[at]) listed.push(first + at);
  }
  return listed;
}

/** Builds new pages, and copies each old one that it changes. */
export function editRows(old: RowPages) {
  const pages = old.slice() as (Row | undefined)[][];
  return {
    pages: pages as RowPages,
    get: (index: number) => pages[index >> PAGE_BITS]?.[index & (PAGE_ROWS - 1)],
    set(index: number, row: Row) {
      const page = index >> PAGE_BITS;
      if (pages[page] === old[page]) pages[page] = old[page]?.slice() ?? [];
      pages[page][index & (PAGE_ROWS - 1)] = row;
    },
  };
}

export const rowWith = (xml: string, cells: readonly StoredCell[]): Row => ({
  xml,
  writtenAt: -1,
  isEdited: true,
  mayHaveFormulas: cells.some((cell) => cell.formula),
  cells,
  shape: undefined,
});

export const cellsIn = (sheet: Sheet, row: Row | undefined) =>
  row ? (row.cells ??= sheet.readCells(row.xml)) : NO_CELLS;

/** The place of the first cell at or after a column. */
export function placeOfColumn(cells: readonly StoredCell[], column: number): number {
  if (column < cells.length && cells[column].column === column) return column;
  let low = 0;
  for (let high = cells.length; low < high;) {
    const middle = (low + high) >> 1;
    if (cells[middle].column < column) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function cellAt(sheet: Sheet, row: number, column: number): StoredCell | undefined {
  if (column < 0) return undefined;
  const cells = cellsIn(sheet, rowAt(sheet, row));
  const cell = cells[placeOfColumn(cells, column)] as StoredCell | undefined;
  return cell?.column === column ? cell : undefined;
}

export function shapeOf(row: Row): RowShape {
  if (row.shape) return row.shape;
  const tag = row.xml.slice(0, row.xml.indexOf('>'));
  if (!tag.includes('ht') && !tag.includes('hidden') && !tag.includes('customFormat')) {
    return (row.shape = PLAIN_SHAPE);
  }
  const isSet = (name: string) => tag.includes(name) && /1|true/.test(attributeIn(tag, name) ?? '');
  const heightPt = parseFloat(attributeIn(tag, 'ht') ?? '');
  return (row.shape = {
    heightPt: heightPt >= 0 ? heightPt : undefined,
    isFixed: isSet('customHeight'),
    isHidden: isSet('hidden'),
    style: isSet('customFormat') ? Number(attributeIn(tag, 's')) || 0 : undefined,
  });
}

export function isRowHidden(sheet: Sheet, index: number): boolean {
  const row = rowAt(sheet, index);
  return row !== undefined && shapeOf(row).isHidden;
}

export const rowTagOf = (sheet: Sheet, row: Row | undefined) =>
  row ? firstTagOf(row.xml) : `<${sheet.prefix}row r=""/>`;

/** Visits the listed rows from the top, in slices. */
export async function eachRow(
  sheet: Sheet,
  task: Task,
  visit: (row: Row, index: number) => void,
  { top, bottom } = { top: 0, bottom: Infinity },
): Promise<void> {
  const listed = listRows(sheet, top, bottom);
  const visitSome = (from: number) => {
    let at = from;
    for (let length = 0; at < listed.length && length < XML_PER_STEP; at++) {
      const row = rowAt(sheet, listed[at])!;
      visit(row, listed[at]);
      length += row.xml.length;
    }
    return at;
  };
  for (let at = visitSome(0); at < listed.length; at = visitSome(at)) await task.checkpoint();
}

export const eachFormula = (
  sheet: Sheet,
  task: Task,
  visit: (cell: StoredCell, row: number) => void,
) =>
  eachRow(sheet, task, (row, index) => {
    if (!row.mayHaveFormulas) return;
    for (const cell of cellsIn(sheet, row)) if (cell.formula) visit(cell, index);
  });
