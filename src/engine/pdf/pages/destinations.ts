import { PDFArray, PDFDict, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { Copier } from '../file/copier';
import { asDict, dictAt, fresh, nameAt, valueAt } from '../objects';
import { groupInSlices, inSlices } from './inSlices';
import { keyOf, readTree, writeNameTree } from './nameTree';
import type { CatalogPart } from './selection';

export interface Destination {
  page: PDFDict;
  /** The place on the page and the zoom. */
  view: PDFObject[];
}

export interface Destinations {
  namedByPage: Map<PDFDict | undefined, [string, Destination][]>;
  /** Where a destination leads, whether it is written out or named. */
  find(value: PDFObject | undefined): Destination | undefined;
}

export async function readDestinations(
  catalog: PDFDict,
  pages: PDFDict[],
  task: Task,
): Promise<Destinations> {
  const { context } = catalog;
  const named = new Map<string, Destination>();

  function find(value: PDFObject | undefined): Destination | undefined {
    const target = value instanceof PDFDict ? valueAt(value, 'D') : value;
    const name = keyOf(target);
    if (name !== undefined) return named.get(name);
    if (!(target instanceof PDFArray)) return undefined;
    const first = target.lookup(0);
    // A page index is meant for other files, but readers take it here too.
    const page = first instanceof PDFNumber ? pages[first.asNumber()] : asDict(first);
    return page && { page, view: target.asArray().slice(1) };
  }

  function addNamed(written: PDFObject | undefined, value: PDFObject) {
    const name = keyOf(written);
    const destination = find(context.lookup(value));
    if (name !== undefined && destination) named.set(name, destination);
  }

  await inSlices(dictAt(catalog, 'Dests')?.entries() ?? [], task, (entry) => addNamed(...entry));
  await readTree(dictAt(dictAt(catalog, 'Names'), 'Dests'), 'Names', task, addNamed);
  return { namedByPage: await groupInSlices(named, task, (entry) => entry[1].page), find };
}

/** Written out, so that no name can clash. Gives nothing when its page is left out. */
export function copyDestination(copier: Copier, destination: Destination | undefined) {
  const page = copier.slotOf(destination?.page);
  return destination && page && fresh.obj([page, ...destination.view]);
}

/** The output's own links need no names. They are kept for links from outside: the first one wins. */
export function gatherNamedDestinations(task: Task): CatalogPart {
  const named = new Map<string, PDFObject>();
  return {
    add({ source: { destinations, pages }, pageIndexes, copier }) {
      const kept = pageIndexes.flatMap((index) => destinations.namedByPage.get(pages[index]) ?? []);
      return inSlices(kept, task, ([name, destination]) => {
        const copy = copyDestination(copier, destination);
        if (copy && !named.has(name)) named.set(name, copier.copy(copy));
      });
    },
    finish: (catalog) => writeNameTree(catalog, 'Dests', named, task),
  };
}

/** The page of this document that a link or a bookmark opens. */
export function pageLinkedBy(holder: PDFDict, { find }: Destinations): PDFDict | undefined {
  const action = dictAt(holder, 'A');
  return find(nameAt(action, 'S') === 'GoTo' ? action : valueAt(holder, 'Dest'))?.page;
}
