import { holdsCell } from '@/domain/cellNames';
import type { CellPlace } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { element, rewrite, withAttributes, withChildren } from '../../xml/build';
import type { XmlElement } from '../../xml/tree';
import { type Book, draftOf } from '../book/book';
import type { StoredCell } from '../book/cells';
import { escapeOf, toExcelText } from '../book/strings';
import { isSameName, setTableXml, tableColumnsOf } from '../book/tables';
import type { Table } from '../model';
import { refuse } from './refusals';
import { rewriteCells } from './rewriteCells';
import { rewriteNames, rewriteTableFormulas } from './rewriteNames';
import { followingColumns } from './tableReferences';
import { withChildAfter } from './xmlChanges';

// Excel offers a repair if a table's part and the cells of its headings or totals disagree.

const LONGEST_HEADING = 255;

const asAttribute = (text: string) => toExcelText(text).replace(/[\t\n]/g, escapeOf);

const tableAt = (book: Book, { sheet, row, column }: CellPlace) =>
  book.sheets[sheet].tables.find(({ range }) => holdsCell(range, row, column));

export function tableHeadedBy(book: Book, place: CellPlace): Table | undefined {
  const table = tableAt(book, place);
  return table && place.row < table.range.top + table.headerRows ? table : undefined;
}

export function freeHeading(taken: readonly string[]): string {
  const lowerCase = new Set(taken.map((name) => name.toLowerCase()));
  let number = 1;
  while (lowerCase.has(`column${number}`)) number++;
  return `Column${number}`;
}

function changeColumn(book: Book, place: CellPlace, change: (column: XmlElement) => XmlElement) {
  const table = tableAt(book, place)!;
  const own = tableColumnsOf(table.xml)[place.column - table.range.left];
  setTableXml(
    book,
    place.sheet,
    table,
    rewrite(table.xml, (one) => (one === own ? change(one) : one)),
  );
}

/** Renames a table's column wherever it is named, and gives the text that its cell must hold. */
export async function setHeading(book: Book, place: CellPlace, text: string, task: Task) {
  const table = tableAt(book, place)!;
  const at = place.column - table.range.left;
  const others = table.columnNames.filter((_, index) => index !== at);
  const heading = text || freeHeading(others);
  if (others.some((name) => isSameName(name, heading))) {
    refuse(`The table ${table.name} already has a column "${heading}".`);
  }
  if (heading.length > LONGEST_HEADING) {
    refuse(`A table's heading holds up to ${LONGEST_HEADING} characters.`);
  }
  if (heading === table.columnNames[at]) return heading;

  const names = table.columnNames.map((name, index) => (index === at ? heading : name));
  const piece = followingColumns(draftOf(book), (_, one) => (one === table ? names : undefined));
  const concerns = ({ text: formula }: { text: string }) => formula.includes('[');
  for (const { index } of book.sheets) await rewriteCells(book, index, { piece, concerns }, task);
  rewriteNames(book, (one) => piece(one, undefined));
  rewriteTableFormulas(book, (pieces, body) => pieces.map((one) => piece(one, body)));
  changeColumn(book, place, (column) => withAttributes(column, { name: asAttribute(heading) }));
  return heading;
}

export function noteTotal(book: Book, place: CellPlace, { formula, value }: StoredCell) {
  const table = tableAt(book, place);
  if (!table || place.row <= table.range.bottom - table.totalsRows) return;
  changeColumn(book, place, (old) => {
    const kept = old.children.filter(({ tag }) => tag !== 'totalsRowFormula');
    const column = withAttributes(withChildren(old, kept), {
      totalsRowFunction: formula && 'custom',
      totalsRowLabel: !formula && typeof value === 'string' ? asAttribute(value) : undefined,
    });
    if (!formula) return column;
    const array = formula.kind === 'plain' ? undefined : 1;
    const own = element(old.prefix, 'totalsRowFormula', { array }, [formula.text]);
    return withChildAfter(column, ['calculatedColumnFormula'], own);
  });
}
