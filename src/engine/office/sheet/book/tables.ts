import { attribute, child, children, numberAttribute, type XmlElement } from '../../xml/tree';
import type { Table } from '../model';
import type { Book } from './book';
import { rangeIn } from './layout';
import { fromExcelText } from './strings';

export const tableColumnsOf = (xml: XmlElement) =>
  children(child(xml, 'tableColumns'), 'tableColumn');

export function readTable(part: string, xml: XmlElement): Table | undefined {
  const range = rangeIn(xml);
  return (
    range && {
      part,
      xml,
      name: attribute(xml, 'displayName') ?? attribute(xml, 'name') ?? '',
      range,
      headerRows: numberAttribute(xml, 'headerRowCount') ?? 1,
      totalsRows: numberAttribute(xml, 'totalsRowCount') ?? 0,
      columnNames: tableColumnsOf(xml).map((one) => fromExcelText(attribute(one, 'name') ?? '')),
    }
  );
}

export const isSameName = (one: string, other: string) =>
  one === other || one.toLowerCase() === other.toLowerCase();

export const placeOfTableColumn = ({ columnNames }: Table, name: string) =>
  columnNames.findIndex((one) => isSameName(one, name));

/** Among the sheets that have been read. */
export function findTable(book: Book, name: string): { sheet: number; table: Table } | undefined {
  for (const sheet of book.sheets) {
    const table = sheet?.tables.find((one) => isSameName(one.name, name));
    if (table) return { sheet: sheet.index, table };
  }
  return undefined;
}

export function setTableXml(book: Book, index: number, { part }: Table, xml: XmlElement) {
  const sheet = book.sheets[index];
  if (sheet.tables.some((one) => one.xml === xml)) return;
  const tables = sheet.tables.map((one) => (one.part === part ? readTable(part, xml)! : one));
  book.sheets[index] = { ...sheet, tables };
  book.parts = book.parts.with({ [part]: xml });
}
