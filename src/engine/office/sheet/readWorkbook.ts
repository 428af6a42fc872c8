import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Book, Sheet } from './book/book';
import { columnCountOf, columnsOf, mergesOf, styleAt } from './book/layout';
import { findName, findSheet } from './book/names';
import { remember } from './book/remember';
import { cellAt, cellsIn, listRows, rowAt, shapeOf } from './book/rows';
import { show } from './book/show';
import { formatOf } from './book/styles';
import { piecesOf } from './formula/pieces';
import { loadBook, type LoadingBook } from './loadBook';
import type { Workbook, Worksheet } from './model';

function namedRanges(book: Book, sheet: number, name: string) {
  const defined = findName(book, name, sheet);
  return (defined ? piecesOf(defined) : []).flatMap(({ reference }) => {
    if (!reference || reference.isExternal) return [];
    const { sheetName, top, left, bottom, right } = reference;
    return !sheetName || findSheet(book, sheetName) === sheet ? { top, left, bottom, right } : [];
  });
}

/** `present` gives the version to tell of. */
export function workbookOf(loading: LoadingBook, present: () => Book): Workbook {
  const { mainPart, is1904, tabs, firstTab } = loading.book.source;

  const worksheetOf = remember((sheet: Sheet): Worksheet => ({
    index: sheet.index,
    name: sheet.name,
    part: sheet.part,
    xml: sheet.xml,
    listedRows: listRows(sheet),
    columnCount: columnCountOf(sheet),
    columns: columnsOf(sheet.xml),
    merges: mergesOf(sheet.xml),
    tables: sheet.tables,
    rowShape(index) {
      const row = rowAt(sheet, index);
      return row && shapeOf(row);
    },
    cellsOf: (row) => cellsIn(sheet, rowAt(sheet, row)),
    cell: (row, column) => cellAt(sheet, row, column),
    styleAt: (row, column) => styleAt(sheet, row, column),
    namedRanges: (name) => namedRanges(present(), sheet.index, name),
    async prepareRules(formulas, task) {
      if (formulas.length === 0) return () => undefined;
      const { prepareRules } = await import('./calc/rules');
      return prepareRules({ loading, present, sheet: sheet.index }, formulas, task);
    },
    async readValues(formula, task) {
      const { readValues } = await import('./calc/rules');
      return readValues({ loading, present, sheet: sheet.index }, formula, task);
    },
  }));

  return {
    mainPart,
    is1904,
    tabs,
    firstTab,
    get parts() {
      return present().parts;
    },
    get styles() {
      return present().styles;
    },
    async readSheet(index, task) {
      await loading.loadSheets(task, [index]);
      return worksheetOf(present().sheets[index]);
    },
    settleResults: loading.settleResults,
    formatOf: (style) => formatOf(present(), style),
    show: (value, format) => show(value, format, is1904),
  };
}

/** Rejects a damaged, locked or oversized file with `cannotOpen`. */
export async function readWorkbook(files: Files, path: StoredPath, task: Task): Promise<Workbook> {
  const loading = await loadBook(files, path, task);
  return workbookOf(loading, () => loading.book);
}
