import { cellName, holdsRange, rangeName, rangesMeet } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';
import type { CellRange } from '@/domain/sheet';

import { attribute, child, flagAttribute } from '../../xml/tree';
import { arraysIn } from '../book/anchors';
import type { Anchor, Book, Sheet } from '../book/book';
import { styleAt } from '../book/layout';
import { rangesOfPivot } from '../book/pivots';
import { isLocked } from '../book/styles';
import { bodyOf } from '../formula/references';
import type { Table } from '../model';
import { isResized, movedLine, movedRange, type Shift } from './shift';

export const PROTECTED = 'This sheet is protected, and this cell is locked.';

export function refuse(reason: string | undefined): void {
  if (reason) throw new AppError('cannotEdit', reason);
}

export function protectionOf(sheet: Sheet) {
  const protection = child(sheet.xml, 'sheetProtection');
  return flagAttribute(protection, 'sheet') ? protection : undefined;
}

export const isProtected = (book: Book, sheet: Sheet, style: number) =>
  protectionOf(sheet) !== undefined && isLocked(book, style);

function noCells({ source }: Book, { index, xml }: Sheet) {
  if (source.tabs[index].kind !== 'grid') return 'This sheet has no cells to change.';
  return child(xml, 'sheetData') ? undefined : 'This sheet is damaged: its cells are missing.';
}

function partOfArray(array: Anchor): string {
  const { kind } = array.formula;
  if (kind === 'spill')
    return `The formula in ${cellName(array)} fills this cell. Change that one.`;
  const whole = kind === 'array' ? 'one array formula' : 'one data table';
  return `${rangeName(array.range)} is ${whole}, and a part of it cannot be changed.`;
}

/** `isFormula`: a formula in an array's first cell replaces the whole array's. */
export function refusalOfCells(book: Book, sheet: Sheet, range: CellRange, isFormula: boolean) {
  if (isProtected(book, sheet, styleAt(sheet, range.top, range.left))) return PROTECTED;
  if (sheet.pivots.flatMap(rangesOfPivot).some((one) => rangesMeet(one, range))) {
    return 'This is part of a pivot table. Change the data that it sums up.';
  }
  const cut = arraysIn(sheet, range).find(({ row, column, formula, range: whole }) => {
    const first = { top: row, left: column, bottom: row, right: column };
    const takesAll = formula.kind === 'spill' || (isFormula && formula.kind === 'array');
    return !holdsRange(range, takesAll ? first : whole);
  });
  return cut ? partOfArray(cut) : noCells(book, sheet);
}

function refusalByTable(shift: Shift, table: Table): string | undefined {
  const { name, range, headerRows, xml } = table;
  if (!isResized(shift, range)) return undefined;
  const [isKept, isLinked] = [movedRange(shift, range), attribute(xml, 'tableType')];
  if (isLinked && isLinked !== 'worksheet' && !(isKept && shift.isRows)) {
    return `The columns of the table ${name} come from outside this workbook.`;
  }
  if (!isKept || !shift.isRows) return undefined;
  if (headerRows > 0 && movedLine(shift, range.top) === undefined) {
    return `Row ${range.top + 1} holds the headings of the table ${name}.`;
  }
  if (movedRange(shift, bodyOf(table))) return undefined;
  return `The table ${name} needs at least one row. Clear its cells instead.`;
}

export function refusalOfLines(book: Book, shift: Shift, kind: string, whole: CellRange) {
  const sheet = book.sheets[shift.sheet];
  const protection = protectionOf(sheet);
  const change = `${shift.isRows ? 'rows' : 'columns'} cannot be ${shift.distance > 0 ? 'added' : 'deleted'}`;
  if (protection && flagAttribute(protection, kind) !== false) {
    return `This sheet is protected, so ${change}.`;
  }
  const pivot = sheet.pivots.find((one) => {
    const ranges = rangesOfPivot(one);
    return isResized(shift, { ...one.range, top: ranges[ranges.length - 1].top });
  });
  if (pivot) return `A pivot table fills ${rangeName(pivot.range)}, so ${change} there.`;
  const cut = arraysIn(sheet, whole).find(
    ({ formula, range }) =>
      formula.kind !== 'spill' && isResized(shift, range) && movedRange(shift, range),
  );
  if (cut) return partOfArray(cut);
  return (
    sheet.tables.map((table) => refusalByTable(shift, table)).find(Boolean) ?? noCells(book, sheet)
  );
}
