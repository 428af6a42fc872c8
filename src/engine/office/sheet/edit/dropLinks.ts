import { cellName } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import { withoutRelationships } from '../../package/relationships';
import { rewrite, withAttributes } from '../../xml/build';
import {
  attribute,
  child,
  children,
  descendants,
  foreignAttribute,
  type XmlElement,
} from '../../xml/tree';
import { type Book, setSheetXml } from '../book/book';
import { isEmpty } from '../book/cellChanges';
import { rangeIn } from '../book/layout';
import type { PlacedCell } from '../book/putCells';
import { cellAt } from '../book/rows';

const ADDRESS = /@|:\/\/|^www\./;

export const linkIdsIn = (xml: XmlElement) =>
  descendants(xml, 'hyperlink').flatMap((link) => foreignAttribute(link, 'id') ?? []);

/** For cells that have been replaced. A link goes with an emptied cell, and with text that was its address. */
export async function dropLinks(book: Book, index: number, old: PlacedCell[], task: Task) {
  const sheet = book.sheets[index];
  if (!child(sheet.xml, 'hyperlinks')) return;
  const oldValues = new Map(
    old.map(({ row, cell: { column, value } }) => [cellName({ row, column }), value]),
  );

  const xml = rewrite(sheet.xml, (one) => {
    if (one.tag === 'hyperlinks') return children(one).length > 0 ? one : null;
    const range = one.tag === 'hyperlink' ? rangeIn(one) : undefined;
    const value = range && oldValues.get(cellName({ row: range.top, column: range.left }));
    if (!range || value === undefined) return one;
    if (isEmpty(cellAt(sheet, range.top, range.left)) || ADDRESS.test(String(value))) return null;
    // It is a copy of the old text.
    return attribute(one, 'display') ? withAttributes(one, { display: undefined }) : one;
  });
  setSheetXml(book, index, xml);
  const kept = new Set(linkIdsIn(xml));
  const gone = linkIdsIn(sheet.xml).filter((id) => !kept.has(id));
  book.parts = await withoutRelationships(book.parts, sheet.part, gone, task);
}
