import { type NewAttributes, withAttributes, withChildren } from '../../xml/build';
import { attribute, textOf, type XmlElement } from '../../xml/tree';

// Each gives the same element where nothing changes, which is how an untouched part is known.

export function withChangedText(element: XmlElement, change: (text: string) => string): XmlElement {
  const text = change(textOf(element));
  return text === textOf(element) ? element : withChildren(element, [text]);
}

export const withChangedAttributes = (element: XmlElement, changes: NewAttributes) =>
  Object.keys(changes).every((name) => attribute(element, name) === changes[name]?.toString())
    ? element
    : withAttributes(element, changes);

export const withChangedChildren = (element: XmlElement, all: readonly XmlElement[]) =>
  all.length === element.children.length && all.every((one, at) => one === element.children[at])
    ? element
    : withChildren(element, all);

/** Replaces the child of that tag, or adds it after the last of those that the format puts before it. */
export function withChildAfter(parent: XmlElement, before: readonly string[], one: XmlElement) {
  const all = parent.children.slice();
  const own = all.findIndex(({ tag }) => tag === one.tag);
  if (own >= 0) all[own] = one;
  else all.splice(all.map(({ tag }) => before.includes(tag)).lastIndexOf(true) + 1, 0, one);
  return withChildren(parent, all);
}
