import type { CellError } from '@/domain/sheet';

import type { Book } from '../book/book';
import { REF } from '../book/errors';
import { findName, findSheet } from '../book/names';
import { copied, isOtherWorkbook } from './pieces';
import { areasOf, tableArea } from './references';
import { type Node, treeOf } from './syntaxTree';
import type { Area } from './values';

/** What a range, a table's part or the name of one covers. Undefined if that takes calculating. */
export function fixedAreaOf(
  node: Node,
  book: Book,
  home: Area,
  { rowOffset, columnOffset } = { rowOffset: 0, columnOffset: 0 },
): Area | CellError | undefined {
  if (node.type === 'table' && !isOtherWorkbook(node.reference.workbookName)) {
    return tableArea(book, node.reference, home);
  }
  if (node.type === 'range' && !node.reference.isExternal) {
    const areas = areasOf(book, copied(node.reference, rowOffset, columnOffset), home.sheet);
    return areas.length === 1 ? areas[0] : REF;
  }
  if (node.type !== 'name' || node.isExternal) return undefined;
  const sheet = node.sheetName ? findSheet(book, node.sheetName) : home.sheet;
  const defined = findName(book, node.name, sheet);
  if (!defined) return tableArea(book, { table: node.name }, home);
  const meant = treeOf(defined);
  const offsets = { rowOffset: home.top, columnOffset: home.left };
  return meant.type === 'name' ? undefined : fixedAreaOf(meant, book, home, offsets);
}
