import type { Task } from '@/domain/task';

import { withNewPart } from '../../package/contentTypes';
import type { NewPart } from '../../package/newPackage';
import { findRelated, withRelationship } from '../../package/relationships';
import type { Book } from '../book/book';

/** The name of the workbook's part of a kind. A draft that has none is given `blank`. */
export async function workbookPart(book: Book, kind: string, blank: NewPart, task: Task) {
  const { mainPart } = book.source;
  const known = await findRelated(book.parts, mainPart, kind, task);
  if (known !== undefined) return known;
  const grown = await withNewPart(book.parts, blank, task);
  book.parts = (await withRelationship(grown, mainPart, { kind, target: blank.name }, task)).parts;
  return blank.name;
}
