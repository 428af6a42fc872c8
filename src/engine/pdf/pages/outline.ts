import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { Slot } from '../file/syntax';
import type { PdfWriter } from '../file/writePdf';
import { dictAt, fresh, numberAt, setAt, valueAt } from '../objects';
import { relink } from './actions';
import { type Destinations, pageLinkedBy } from './destinations';
import { groupInSlices, inSlices } from './inSlices';
import type { CatalogPart, Selection } from './selection';

interface Bookmark {
  dict: PDFDict;
  parent: Bookmark | undefined;
  /** Its place when the whole outline is read from top to bottom. */
  order: number;
  page: PDFDict | undefined;
}

export interface Outline {
  bookmarks: Bookmark[];
  byPage: Map<PDFDict | undefined, Bookmark[]>;
}

interface Item {
  slot: Slot;
  entries: Record<string, PDFObject | undefined>;
  isOpen: boolean;
  /** How many items show under it when it is open. */
  count: number;
  parent?: Item;
  lastKid?: Item;
}

const KEPT_ENTRIES = ['Title', 'Dest', 'A', 'C', 'F'];

export async function readOutline(
  catalog: PDFDict,
  destinations: Destinations,
  task: Task,
): Promise<Outline> {
  function* walk() {
    const seen = new Set<PDFDict>();
    const waiting: Partial<Bookmark>[] = [{ dict: dictAt(dictAt(catalog, 'Outlines'), 'First') }];
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { dict, parent } = next;
      if (!dict || seen.has(dict)) continue;
      const bookmark = { dict, parent, order: seen.size, page: pageLinkedBy(dict, destinations) };
      seen.add(dict);
      waiting.push(
        { dict: dictAt(dict, 'Next'), parent },
        { dict: dictAt(dict, 'First'), parent: bookmark },
      );
      yield bookmark;
    }
  }
  const bookmarks: Bookmark[] = [];
  await inSlices(walk(), task, (bookmark) => bookmarks.push(bookmark));
  return { bookmarks, byPage: await groupInSlices(bookmarks, task, ({ page }) => page) };
}

/** Those of the kept pages, and the headings above them that lead to no page of their own. */
function keptBookmarks({ source: { outline, pages }, pageIndexes, isWhole }: Selection) {
  if (isWhole) return outline.bookmarks;
  const kept = new Set(pageIndexes.flatMap((index) => outline.byPage.get(pages[index]) ?? []));
  const withAncestors = new Set(kept);
  for (const { parent } of withAncestors) if (parent) withAncestors.add(parent);
  return [...withAncestors]
    .filter((bookmark) => kept.has(bookmark) || !bookmark.page)
    .sort((one, other) => one.order - other.order);
}

export function gatherOutline(writer: PdfWriter, task: Task): CatalogPart {
  const root: Item = {
    slot: writer.reserve(),
    entries: { Type: fresh.obj('Outlines') },
    isOpen: true,
    count: 0,
  };
  const items = [root];

  function addItem(selection: Selection, dict: PDFDict, parent: Item): Item {
    const draft = dict.clone();
    relink(selection, draft);
    const entries: Item['entries'] = { Parent: parent.slot, Prev: parent.lastKid?.slot };
    for (const name of KEPT_ENTRIES) {
      const value = valueAt(draft, name);
      entries[name] = value && selection.copier.copy(value);
    }
    const isOpen = (numberAt(dict, 'Count') ?? 0) > 0;
    const item = { slot: writer.reserve(), entries, isOpen, count: 0, parent };
    if (parent.lastKid) parent.lastKid.entries.Next = item.slot;
    parent.entries.First ??= item.slot;
    parent.entries.Last = item.slot;
    parent.lastKid = item;
    items.push(item);
    return item;
  }

  return {
    add(selection) {
      const copies = new Map<Bookmark | undefined, Item>();
      return inSlices(keptBookmarks(selection), task, (bookmark) => {
        let { parent } = bookmark;
        while (parent && !copies.has(parent)) parent = parent.parent;
        copies.set(bookmark, addItem(selection, bookmark.dict, copies.get(parent) ?? root));
      });
    },
    async finish(catalog) {
      if (!root.lastKid) return;
      // Backwards, so that each item's kids have been counted before it is written.
      for (const { slot, entries, isOpen, count, parent } of items.reverse()) {
        if (parent) parent.count += isOpen ? count + 1 : 1;
        writer.put(slot, fresh.obj({ ...entries, Count: (isOpen ? count : -count) || undefined }));
        if (writer.isDue()) await writer.drain();
      }
      setAt(catalog, 'Outlines', root.slot);
    },
  };
}
