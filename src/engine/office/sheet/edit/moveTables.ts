import { cellName, rangeName } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { element, rewrite, withAttributes, withChildren } from '../../xml/build';
import {
  attribute,
  child,
  flagAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { Book, Sheet } from '../book/book';
import { withFormula, withValue } from '../book/cellChanges';
import { cellToChange, type PlacedCell } from '../book/putCells';
import { attributeIn, findTag } from '../book/rawTags';
import { setTableXml, tableColumnsOf } from '../book/tables';
import { copiedPieces, joinPieces, splitFormula } from '../formula/pieces';
import { bodyOf } from '../formula/references';
import type { Table } from '../model';
import { moveElements } from './moveElements';
import { refuse } from './refusals';
import { isResized, movedLine, movedRange, type Shift } from './shift';
import { freeHeading } from './tableCells';
import { withChangedAttributes } from './xmlChanges';

/** The names of a table's columns, with a gap for each that is deleted. */
export function namesLeft(shift: Shift, { range, columnNames }: Table) {
  const isKept = (at: number) =>
    shift.isRows ? movedRange(shift, range) : movedLine(shift, range.left + at) !== undefined;
  return columnNames.map((name, at) => (isKept(at) ? name : undefined));
}

async function refuseIfSliced({ parts }: Book, shift: Shift, table: Table, task: Task) {
  const names = namesLeft(shift, table);
  const lost = tableColumnsOf(table.xml).filter((_, at) => names[at] === undefined);
  for (const part of lost.length > 0 ? parts.names() : []) {
    if (!/slicerCache[^/]*\.xml$/i.test(part)) continue;
    const tag = findTag(await parts.readText(part, task), 'tableSlicerCache');
    if (attributeIn(tag, 'tableId') !== attribute(table.xml, 'id')) continue;
    if (lost.some((column) => attribute(column, 'id') === attributeIn(tag, 'column'))) {
      refuse(`A slicer filters the table ${table.name} by one of these columns.`);
    }
  }
}

function movedColumns(shift: Shift, table: Table, list: XmlElement): XmlElement {
  const left = namesLeft(shift, table);
  const old = tableColumnsOf(table.xml);
  const columns = old.filter((_, at) => left[at] !== undefined);
  const names = table.columnNames.slice();
  let id = old.reduce((most, one) => Math.max(most, numberAttribute(one, 'id') ?? 0), 0);
  for (let count = 0; count < shift.distance; count++) {
    const name = freeHeading(names);
    names.push(name);
    const column = element(list.prefix, 'tableColumn', { id: ++id, name });
    columns.splice(shift.at - table.range.left + count, 0, column);
  }
  return withAttributes(withChildren(list, columns), { count: columns.length });
}

function movedTable(book: Book, shift: Shift, table: Table, range: CellRange): XmlElement {
  const keepsTotals = !shift.isRows || movedLine(shift, table.range.bottom) !== undefined;
  const totalsRows = keepsTotals ? table.totalsRows : 0;
  const xml = rewrite(moveElements(book, shift, shift.sheet, table.xml), (one) => {
    if (one.tag === 'autoFilter') {
      return withChangedAttributes(one, {
        ref: rangeName({ ...range, bottom: range.bottom - totalsRows }),
      });
    }
    const isRecolumned =
      one.tag === 'tableColumns' && !shift.isRows && isResized(shift, table.range);
    return isRecolumned ? movedColumns(shift, table, one) : one;
  });
  const totals = totalsRows === table.totalsRows ? {} : { totalsRowCount: undefined };
  return withAttributes(xml, { ref: rangeName(range), ...totals });
}

export function formulasOfNewRows(sheet: Sheet, table: Table, rows: number[]): PlacedCell[] {
  const { left } = table.range;
  return tableColumnsOf(table.xml).flatMap((one, at) => {
    const formula = child(one, 'calculatedColumnFormula');
    const pieces = splitFormula(textOf(formula));
    return (pieces.length > 0 ? rows : []).map((row) => {
      const text = joinPieces(copiedPieces(pieces, row - bodyOf(table).top, 0));
      const ref = cellName({ row, column: left + at });
      const kind = flagAttribute(formula, 'array') ? { t: 'array', ref } : {};
      return { row, cell: withFormula(cellToChange(sheet, row, left + at), text, kind) };
    });
  });
}

/** The headings of new columns, and the formulas that a table's columns give to new rows. */
function newCellsOf(book: Book, shift: Shift, table: Table): PlacedCell[] {
  const sheet = book.sheets[shift.sheet];
  const { top, left } = table.range;
  const lines = Array.from({ length: shift.distance }, (_, count) => shift.at + count);
  if (!shift.isRows) {
    return (table.headerRows > 0 ? lines : []).map((column) => ({
      row: top,
      cell: withValue(cellToChange(sheet, top, column), table.columnNames[column - left]),
    }));
  }
  return formulasOfNewRows(sheet, table, lines);
}

/** For a draft whose cells have moved. Gives the cells that its tables gain, and the parts of those gone. */
export async function moveTables(book: Book, shift: Shift, task: Task) {
  const [added, goneParts]: [PlacedCell[][], string[]] = [[], []];
  for (const table of book.sheets[shift.sheet].tables) {
    await refuseIfSliced(book, shift, table, task);
    const range = movedRange(shift, table.range);
    if (!range) goneParts.push(table.part);
    if (!range || range === table.range) continue;
    setTableXml(book, shift.sheet, table, movedTable(book, shift, table, range));
    const moved = book.sheets[shift.sheet].tables.find(({ part }) => part === table.part)!;
    if (shift.distance > 0 && isResized(shift, table.range))
      added.push(newCellsOf(book, shift, moved));
  }
  const sheet = book.sheets[shift.sheet];
  const tables = sheet.tables.filter(({ part }) => !goneParts.includes(part));
  book.sheets[shift.sheet] = { ...sheet, tables };
  return { added: added.flat(), goneParts };
}
