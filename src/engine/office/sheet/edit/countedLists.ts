import { element, withAttributes, withChildren } from '../../xml/build';
import { child, children, type XmlElement } from '../../xml/tree';
import { withChildAfter } from './xmlChanges';

/** Adds an item to a list that states its length, and makes the list if there is none. */
export function withListed(
  root: XmlElement,
  tag: string,
  before: readonly string[],
  item: XmlElement,
) {
  const list = child(root, tag) ?? element(root.prefix, tag);
  const longer = withChildren(list, [...list.children, item]);
  return withChildAfter(root, before, withAttributes(longer, { count: children(longer).length }));
}
