import { type PDFDict, PDFName, type PDFObject, PDFString } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import {
  byteString,
  charactersOf,
  dictAt,
  dictsAt,
  fresh,
  isString,
  itemsAt,
  setAt,
} from '../objects';
import { inSlices } from './inSlices';

/** The bytes of a string or name, one character to a byte. */
export function keyOf(value: PDFObject | undefined): string | undefined {
  if (value instanceof PDFString && !value.asString().includes('\\')) return value.asString();
  return isString(value) || value instanceof PDFName ? charactersOf(value.asBytes()) : undefined;
}

/** Visits the entries of a name tree or a number tree. */
export async function readTree(
  root: PDFDict | undefined,
  listName: 'Names' | 'Nums',
  task: Task,
  visit: (key: PDFObject | undefined, value: PDFObject) => void,
) {
  const nodes = new Set(root && [root]);
  const pairs: PDFObject[][] = [];
  await inSlices(nodes, task, (node) => {
    for (const kid of dictsAt(node, 'Kids')) nodes.add(kid);
    const list = itemsAt(node, listName);
    for (let index = 1; index < list.length; index += 2) pairs.push([list[index - 1], list[index]]);
  });
  await inSlices(pairs, task, (pair) => visit(root?.context.lookup(pair[0]), pair[1]));
}

/** Adds a tree to the catalog's name dictionary. Its keys are as `keyOf` gives them. */
export async function writeNameTree(
  catalog: PDFDict,
  treeName: string,
  entries: Map<string, PDFObject>,
  task: Task,
) {
  if (entries.size === 0) return;
  const list: (PDFObject | undefined)[] = [];
  await inSlices([...entries.keys()].sort(), task, (name) =>
    list.push(byteString(name), entries.get(name)),
  );
  const names = dictAt(catalog, 'Names') ?? fresh.obj({});
  setAt(names, treeName, fresh.obj({ Names: list }));
  setAt(catalog, 'Names', names);
}
