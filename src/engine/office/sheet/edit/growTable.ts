import { holdsCell, rangeName, rangesMeet } from '@/domain/cellNames';
import type { CellPlace, CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { rewrite, withAttributes } from '../../xml/build';
import { attribute, child, type XmlElement } from '../../xml/tree';
import { type Book, setSheetXml } from '../book/book';
import { emptyCell, isEmpty } from '../book/cellChanges';
import { columnAt, mergesOf, rangesOfRule, styleAt } from '../book/layout';
import { type PlacedCell, putCells } from '../book/putCells';
import { cellsIn, rowAt } from '../book/rows';
import { setTableXml } from '../book/tables';
import { type CellKey, eachPlace } from '../calc/cellKeys';
import { chartsOf } from '../calc/refreshCharts';
import { type Piece, pieceOf } from '../formula/pieces';
import { bodyOf } from '../formula/references';
import type { Table } from '../model';
import { changeTree } from './moveParts';
import { formulasOfNewRows } from './moveTables';
import { protectionOf } from './refusals';
import { rewriteCells } from './rewriteCells';
import { rewriteNames, rewriteTableFormulas, withFormulas } from './rewriteNames';
import { pointsAt } from './shift';
import { withChangedText } from './xmlChanges';

const rowUnder = ({ range }: Table) => ({
  ...range,
  top: range.bottom + 1,
  bottom: range.bottom + 1,
});

/** The table that ends just above a cell, if the row under it is free to join it. */
export function tableAbove(
  book: Book,
  { sheet: index, row, column }: CellPlace,
): Table | undefined {
  const sheet = book.sheets[index];
  const table = sheet.tables.find((one) => holdsCell(rowUnder(one), row, column));
  if (!table || table.totalsRows > 0 || protectionOf(sheet)) return undefined;
  const room = rowUnder(table);
  const taken = [
    ...mergesOf(sheet.xml),
    ...[...sheet.tables, ...sheet.pivots].map(({ range }) => range),
  ];
  const isFree =
    (attribute(table.xml, 'tableType') ?? 'worksheet') === 'worksheet' &&
    !taken.some((range) => rangesMeet(range, room)) &&
    cellsIn(sheet, rowAt(sheet, row)).every(
      (cell) => isEmpty(cell) || !holdsCell(room, row, cell.column),
    );
  return isFree ? table : undefined;
}

const endsWithTable = ({ range }: Table, one: CellRange) =>
  one.bottom === range.bottom && one.left >= range.left && one.right <= range.right;

/** A range that names whole columns of the table grows with it. A running total's `B$2:B9` does not. */
async function growReferences(book: Book, sheet: number, table: Table, task: Task) {
  function grown(piece: Piece, ownSheet?: number): Piece {
    const { reference: one } = piece;
    if (one?.shape !== 'range' || !pointsAt(book, { sheet }, one, ownSheet)) return piece;
    const isWhole =
      endsWithTable(table, one) && (one.top === table.range.top || one.top === bodyOf(table).top);
    return isWhole &&
      one.isTopFixed === one.isBottomFixed &&
      (one.top < one.bottom || one.left === one.right)
      ? pieceOf({ ...one, bottom: one.bottom + 1 })
      : piece;
  }
  for (const { index } of book.sheets) {
    await rewriteCells(
      book,
      index,
      { piece: (one) => grown(one, index), concerns: ({ text }) => text.includes(':') },
      task,
    );
  }
  rewriteNames(book, (one) => grown(one));
  rewriteTableFormulas(book, (pieces, body) => pieces.map((one) => grown(one, body.sheet)));
  for (const { part } of await chartsOf(book, task)) {
    await changeTree(book, part, task, (chart) =>
      withFormulas(chart, ['f'], (pieces) => pieces.map((one) => grown(one))),
    );
  }
}

function withGrownRules(xml: XmlElement, table: Table): XmlElement {
  return rewrite(xml, (rule) => {
    if (rule.tag !== 'conditionalFormatting' && rule.tag !== 'dataValidation') return rule;
    const ranges = rangesOfRule(rule);
    const isThere = ranges.some((one) => rangesMeet(one, rowUnder(table)));
    if (isThere || !ranges.some((one) => endsWithTable(table, one))) return rule;
    const sqref = ranges
      .map((one) => rangeName(endsWithTable(table, one) ? { ...one, bottom: one.bottom + 1 } : one))
      .join(' ');
    const list = child(rule, 'sqref');
    if (!list) return withAttributes(rule, { sqref });
    return rewrite(rule, (one) => (one === list ? withChangedText(one, () => sqref) : one));
  });
}

/** Takes a cell's row into the table above, with the look and formulas of its columns. Gives the row's cells. */
export async function growTable(book: Book, place: CellPlace, task: Task): Promise<CellKey[]> {
  const { sheet: index, row } = place;
  const old = tableAbove(book, place);
  if (!old) return [];
  await growReferences(book, index, old, task);
  const table = book.sheets[index].tables.find(({ part }) => part === old.part)!;
  setSheetXml(book, index, withGrownRules(book.sheets[index].xml, table));
  const ref = rangeName({ ...table.range, bottom: row });
  const xml = rewrite(table.xml, (one) =>
    one.tag === 'autoFilter' ? withAttributes(one, { ref }) : one,
  );
  setTableXml(book, index, table, withAttributes(xml, { ref }));
  book.layout = {};

  const sheet = book.sheets[index];
  const [styled, keys]: [PlacedCell[], CellKey[]] = [[], []];
  eachPlace({ sheet: index, ...rowUnder(table) }, (_, column, key) => {
    keys.push(key);
    const style = styleInNewRow(book, { ...place, column });
    if (style !== styleAt(sheet, row, column))
      styled.push({ row, cell: emptyCell(sheet.prefix, column, style) });
  });
  await putCells(book, index, styled, task);
  await putCells(book, index, formulasOfNewRows(book.sheets[index], table, [row]), task);
  return keys;
}

/** That of the cell above, unless it was given one of its own. */
export function styleInNewRow(book: Book, { sheet: index, row, column }: CellPlace): number {
  const sheet = book.sheets[index];
  const own = styleAt(sheet, row, column);
  return own === (columnAt(sheet, column)?.style ?? 0) ? styleAt(sheet, row - 1, column) : own;
}
