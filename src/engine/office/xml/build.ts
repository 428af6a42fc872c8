import { escapeXml } from './escape';
import { TEXT, type XmlElement } from './tree';

/** By full name, and not yet escaped. An undefined one is left out. */
export type NewAttributes = Record<string, string | number | undefined>;

export const NO_ATTRIBUTES = {};
const NO_CHILDREN: XmlElement[] = [];

export const leaf = (tag: string, written: string): XmlElement => ({
  prefix: '',
  tag,
  attributes: NO_ATTRIBUTES,
  children: NO_CHILDREN,
  written,
});

/** Strings are text, and are escaped. */
export const withChildren = (
  parent: XmlElement,
  children: readonly (XmlElement | string)[],
): XmlElement => ({
  ...parent,
  children: children.map((one) => (typeof one === 'string' ? leaf(TEXT, escapeXml(one)) : one)),
});

export function withAttributes(owner: XmlElement, changes: NewAttributes): XmlElement {
  const attributes = { ...owner.attributes };
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) delete attributes[name];
    else attributes[name] = escapeXml(String(value));
  }
  return { ...owner, attributes };
}

/** Take the prefix from the element that it will stand in. */
export const element = (
  prefix: string,
  tag: string,
  attributes: NewAttributes = {},
  children: readonly (XmlElement | string)[] = [],
) => withChildren(withAttributes({ ...leaf(tag, ''), prefix }, attributes), children);

/**
 * Offers each element to `change`, children first. It gives the same element to keep it, and null to
 * remove it. Whatever holds no change stays the same object, the root included.
 */
export function rewrite(
  root: XmlElement,
  change: (element: XmlElement) => XmlElement | null,
): XmlElement {
  const children = root.children.map((one) => change(rewrite(one, change)));
  if (children.every((one, index) => one === root.children[index])) return root;
  return { ...root, children: children.filter((one) => one !== null) };
}
