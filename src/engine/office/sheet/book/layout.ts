import { columnOf, parseRange, SHEET_COLUMNS } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

import {
  attribute,
  child,
  children,
  flagAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { ColumnSpan } from '../model';
import type { Sheet } from './book';
import { remember } from './remember';
import { cellAt, cellsIn, type Row, rowAt, shapeOf } from './rows';

export const rangeIn = (element: XmlElement | undefined, name = 'ref') =>
  parseRange(attribute(element, name) ?? '');

/** Reads a list such as `A1:B2 D4`. */
export const parseRanges = (list: string): CellRange[] =>
  list.split(/\s+/).flatMap((name) => parseRange(name) ?? []);

/** The cells of a conditional format or a validation. The newer kind lists them in a child. */
export const rangesOfRule = (rule: XmlElement) =>
  parseRanges(attribute(rule, 'sqref') ?? textOf(child(rule, 'sqref')));

export const mergesOf = remember((xml: XmlElement) =>
  children(child(xml, 'mergeCells'), 'mergeCell').flatMap((merge) => rangeIn(merge) ?? []),
);

export const columnsOf = remember((xml: XmlElement): ColumnSpan[] =>
  children(xml, 'cols')
    .flatMap((list) => children(list, 'col'))
    .map((column) => ({
      first: Math.max(numberAttribute(column, 'min') ?? 1, 1) - 1,
      last: Math.min(numberAttribute(column, 'max') ?? 0, SHEET_COLUMNS) - 1,
      widthDigits: numberAttribute(column, 'width'),
      isHidden: flagAttribute(column, 'hidden') ?? false,
      style: numberAttribute(column, 'style') ?? 0,
    }))
    .filter(({ first, last }) => first <= last)
    .sort((one, other) => one.first - other.first),
);

export const columnAt = (sheet: Sheet, column: number) =>
  columnsOf(sheet.xml).find(({ first, last }) => column >= first && column <= last);

export function styleAt(sheet: Sheet, index: number, column: number): number {
  const row = rowAt(sheet, index);
  const own = row && (cellAt(sheet, index, column)?.style ?? shapeOf(row).style);
  return own ?? columnAt(sheet, column)?.style ?? 0;
}

/** Goes by the name of the last cell, where it has one, and so parses no row. */
function lastColumnIn(sheet: Sheet, row: Row): number {
  if (!row.cells) {
    const opening = `<${sheet.prefix}c`;
    const start = row.xml.lastIndexOf(opening);
    if (start < 0) return -1;
    const named = start + opening.length;
    if (row.xml.startsWith(' r="', named)) {
      const column = columnOf(row.xml.slice(named + 4, named + 7));
      if (column >= 0) return column;
    }
  }
  const cells = cellsIn(sheet, row);
  return cells.length > 0 ? cells[cells.length - 1].column : -1;
}

const pageWidths = new WeakMap<object, number>();

export function columnCountOf(sheet: Sheet): number {
  return sheet.rows.reduce((most, page) => {
    if (!page) return most;
    const width =
      pageWidths.get(page) ??
      page.reduce((widest, row) => Math.max(widest, row ? lastColumnIn(sheet, row) + 1 : 0), 0);
    pageWidths.set(page, width);
    return Math.max(most, width);
  }, 0);
}
