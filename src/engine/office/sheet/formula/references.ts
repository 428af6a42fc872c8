import type { ReferenceStructXlsx } from '@borgar/fx/xlsx';

import { holdsCell, rangesMeet } from '@/domain/cellNames';
import type { CellError, CellRange } from '@/domain/sheet';

import type { Book } from '../book/book';
import { NULL, REF, VALUE } from '../book/errors';
import { findSheet } from '../book/names';
import { findTable, placeOfTableColumn } from '../book/tables';
import type { Table } from '../model';
import type { Reference } from './pieces';
import type { Area, Areas } from './values';

/** Empty if the workbook has no such sheet. */
export function areasOf(book: Book, reference: Reference, ownSheet: number): Area[] {
  const { sheetName, top, left, bottom, right } = reference;
  if (!sheetName) return [{ sheet: ownSheet, top, left, bottom, right }];
  const ends = sheetName.split(':').map((name) => findSheet(book, name) ?? NaN);
  const areas: Area[] = [];
  for (let sheet = Math.min(...ends); sheet <= Math.max(...ends); sheet++) {
    areas.push({ sheet, top, left, bottom, right });
  }
  return areas;
}

/** A reference that names no table means the one that its formula is in. */
export function tableOf(book: Book, { table: name }: ReferenceStructXlsx, home: Area) {
  if (name) return findTable(book, name);
  const { tables } = book.sheets[home.sheet];
  const table = tables.find(({ range }) => holdsCell(range, home.top, home.left));
  return table && { sheet: home.sheet, table };
}

export const bodyOf = ({ range, headerRows, totalsRows }: Table): CellRange => ({
  ...range,
  top: range.top + headerRows,
  bottom: range.bottom - totalsRows,
});

export function tableArea(
  book: Book,
  reference: ReferenceStructXlsx,
  home: Area,
): Area | CellError {
  const found = tableOf(book, reference, home);
  if (!found) return REF;
  const { sheet, table } = found;
  const { sections = [], columns = [] } = reference;
  const area = { sheet, ...bodyOf(table) };
  if (columns.length > 0) {
    const places = columns.map((name) => placeOfTableColumn(table, name));
    if (places.includes(-1)) return REF;
    area.right = area.left + Math.max(...places);
    area.left += Math.min(...places);
  }

  if (sections.includes('this row')) {
    const isBeside = home.top >= area.top && home.top <= area.bottom;
    return isBeside ? { ...area, top: home.top, bottom: home.top } : VALUE;
  }
  const has = (section: string) => sections.includes(section) || sections.includes('all');
  const hasBody = has('data') || sections.length === 0;
  const top = has('headers') ? table.range.top : hasBody ? area.top : area.bottom + 1;
  const bottom = has('totals') ? table.range.bottom : hasBody ? area.bottom : area.top - 1;
  return top <= bottom ? { ...area, top, bottom } : REF;
}

export const spanOf = <Range extends CellRange>(all: readonly Range[]): Range =>
  all.reduce((span, one) => ({
    ...span,
    top: Math.min(span.top, one.top),
    left: Math.min(span.left, one.left),
    bottom: Math.max(span.bottom, one.bottom),
    right: Math.max(span.right, one.right),
  }));

const overlapOf = <Range extends CellRange>(one: Range, other: CellRange): Range => ({
  ...one,
  top: Math.max(one.top, other.top),
  left: Math.max(one.left, other.left),
  bottom: Math.min(one.bottom, other.bottom),
  right: Math.min(one.right, other.right),
});

export const isReferenceOperator = (operator: string) =>
  operator === ':' || operator === ',' || operator === ' ';

export function combine(operator: string, one: Areas, other: Areas): Areas | CellError {
  const all = [...one.areas, ...other.areas];
  if (all.some(({ sheet }) => sheet !== all[0].sheet)) return VALUE;
  if (operator !== ' ') return { areas: operator === ',' ? all : [spanOf(all)] };
  const areas = one.areas.flatMap((first) =>
    other.areas.filter((second) => rangesMeet(first, second)).map((met) => overlapOf(first, met)),
  );
  return areas.length > 0 ? { areas } : NULL;
}
