import { AppError } from '@/domain/errors';

import { writeXml } from '../../../xml/syntax';
import type { XmlElement } from '../../../xml/tree';
import { type Branch, type Content, type Item, type Leaf, newLeaf } from './outline';

export const refusal = (reason: string) => new AppError('cannotEdit', reason);

export type BodyChange = ReturnType<typeof createBodyChange>;

/** Gathers what an edit does to the body, and does none of it until `swap`. */
export function createBodyChange() {
  const contents = new Map<Leaf, Content>();
  const lists = new Map<Branch, readonly Item[]>();
  const removed: string[] = [];
  const added: string[] = [];
  const itemsOf = (branch: Branch) => lists.get(branch) ?? branch.items;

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
    movesBlocks: () => lists.size > 0,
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
      const at = next ? items.indexOf(next) : items.length;
      lists.set(parent, items.slice(0, at).concat(leaves, items.slice(at)));
      for (const { content } of leaves) added.push(content.xml);
    },
    remove(item: Item) {
      const others = itemsOf(item.parent!).filter((one) => one !== item);
      lists.set(item.parent!, others);
      removed.push(xmlOf(item));
    },
    /** Makes the change, and takes it back when called again. Gives each leaf's two versions. */
    swap() {
      const versions = Array.from(contents, ([leaf, content]) => [leaf.content, content]);
      for (const [leaf, content] of contents) {
        // A long history keeps the text of old versions, and not their trees.
        contents.set(leaf, { xml: leaf.content.xml });
        leaf.content = content;
      }
      for (const [branch, items] of lists) {
        lists.set(branch, branch.items);
        branch.items = items;
      }
      return versions;
    },
  };
}
