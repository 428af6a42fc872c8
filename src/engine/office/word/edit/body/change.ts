import { AppError } from '@/domain/errors';

import { writeXml } from '../../../xml/syntax';
import type { XmlElement } from '../../../xml/tree';
import { type Branch, type Content, type Item, type Leaf, newLeaf } from './outline';
import { spliced } from './spliced';

export const refusal = (reason: string) => new AppError('cannotEdit', reason);

/** From `start` on, some items of a branch have given way to others. */
export interface Move {
  branch: Branch;
  start: number;
  gone: Item[];
  come: Item[];
}

export interface Swapped {
  rewritten: { leaf: Leaf; old: Content }[];
  moves: Move[];
}

export type BodyChange = ReturnType<typeof createBodyChange>;

/** Gathers what an edit does to the body, and does none of it until `swap`. */
export function createBodyChange() {
  const contents = new Map<Leaf, Content>();
  // With the numbers of items that stay as they are at either end.
  const lists = new Map<Branch, { items: readonly Item[]; head: number; tail: number }>();
  const removed: string[] = [];
  const added: string[] = [];
  const itemsOf = (branch: Branch) => lists.get(branch)?.items ?? branch.items;

  function splice(branch: Branch, start: number, count: number, leaves: Item[]) {
    const { items = branch.items, head = Infinity, tail = Infinity } = lists.get(branch) ?? {};
    lists.set(branch, {
      items: spliced(items, start, count, leaves),
      head: Math.min(head, start),
      tail: Math.min(tail, items.length - start - count),
    });
  }

  /** As it will be. */
  function xmlOf(item: Item): string {
    if (!item.items) return item.lead + (contents.get(item) ?? item.content).xml;
    return item.head + itemsOf(item).map(xmlOf).join('') + item.tail;
  }

  return {
    xmlOf,
    removed,
    added,
    isEmpty: () => contents.size + lists.size === 0,
    rewrite(leaf: Leaf, element: XmlElement) {
      const xml = writeXml(element);
      const old = leaf.content;
      if (xml === (old.element ? writeXml(old.element) : old.xml)) return;
      contents.set(leaf, { xml });
      removed.push(old.xml);
      added.push(xml);
    },
    /** Before `next`, or else at the end. */
    insert(parent: Branch, next: Item | undefined, elements: XmlElement[]) {
      if (elements.length === 0) return;
      const leaves = elements.map((one) => newLeaf(parent, one.tag, writeXml(one)));
      const items = itemsOf(parent);
      splice(parent, next ? items.indexOf(next) : items.length, 0, leaves);
      for (const { content } of leaves) added.push(content.xml);
    },
    remove(item: Item) {
      splice(item.parent!, itemsOf(item.parent!).indexOf(item), 1, []);
      removed.push(xmlOf(item));
    },
    /** Makes the change, and takes it back when called again. */
    swap(): Swapped {
      const rewritten = Array.from(contents.keys(), (leaf) => ({ leaf, old: leaf.content }));
      for (const [leaf, content] of contents) {
        // A long history keeps the text of old versions, and not their trees.
        contents.set(leaf, { xml: leaf.content.xml });
        leaf.content = content;
      }
      const moves = Array.from(lists, ([branch, list]) => {
        const middleOf = (items: readonly Item[]) =>
          items.slice(list.head, items.length - list.tail);
        [branch.items, list.items] = [list.items, branch.items];
        return {
          branch,
          start: list.head,
          gone: middleOf(list.items),
          come: middleOf(branch.items),
        };
      });
      return { rewritten, moves };
    },
  };
}
