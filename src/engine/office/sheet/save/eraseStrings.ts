import type { Task } from '@/domain/task';

import { cutXml, joinXml } from '../../xml/cut';
import type { Book } from '../book/book';
import { attributeIn, findTag, prefixOf, withTag } from '../book/rawTags';
import { cellsIn, eachRow } from '../book/rows';

// For up to this many, looking for their numbers in a row's text is quicker than parsing it.
const FEW_STRINGS = 30;

async function unusedOf(book: Book, dropped: readonly number[], task: Task): Promise<Set<number>> {
  const unused = new Set(dropped);
  const mayUse =
    unused.size <= FEW_STRINGS && new RegExp(`[>[]\\s*(?:${[...unused].join('|')})\\s*[<\\]]`);
  for (const sheet of book.sheets) {
    if (unused.size === 0) break;
    await eachRow(sheet, task, (row) => {
      if (unused.size === 0 || (!row.cells && mayUse && !mayUse.test(row.xml))) return;
      for (const { sharedString } of cellsIn(sheet, row)) unused.delete(sharedString!);
    });
  }
  return unused;
}

/**
 * The shared strings without the text that edits have taken out of the last cell that showed it, so
 * that it is not sent along unseen. Undefined if there is none. The others keep their numbers.
 */
export async function withoutDroppedStrings(book: Book, task: Task): Promise<string | undefined> {
  const dropped = book.droppedStrings.flat();
  const unused = await unusedOf(book, dropped, task);
  const cut = unused.size > 0 && (await cutXml(book.source.strings.xml, 'sst', task));
  if (!cut) return undefined;
  const root = findTag(cut.head, 'sst');
  const prefix = prefixOf(root);
  const empty = `<${prefix}si><${prefix}t/></${prefix}si>`;
  const uses = Number(attributeIn(root, 'count')) - dropped.length;
  return joinXml({
    head: withTag(cut.head, 'sst', { count: uses >= 0 ? uses : undefined }),
    pieces: cut.pieces.map((piece, index) => (unused.has(index) ? empty : piece)),
    tail: cut.tail,
  });
}
