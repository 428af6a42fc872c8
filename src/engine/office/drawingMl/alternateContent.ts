import { attribute, child, children, isElement, type XmlElement } from '../xml/tree';
import type { MaybeElement } from './units';

/** Word's shapes, groups and canvases, by the prefixes that every writer gives them. */
const UNDERSTOOD = new Set(['wps', 'wpg', 'wpc', 'wp14', 'w14']);

const isUnderstood = (choice: XmlElement) =>
  (attribute(choice, 'Requires') ?? '').split(' ').every((prefix) => UNDERSTOOD.has(prefix));

/** The branch of an `mc:AlternateContent` to read: a choice that we know, or else the fallback. */
export const chosenBranch = (alternatives: XmlElement): MaybeElement =>
  children(alternatives, 'Choice').find(isUnderstood) ??
  children(alternatives, 'Fallback').find((fallback) => fallback.children.some(isElement)) ??
  child(alternatives, 'Choice');

/** An element's children, with each `mc:AlternateContent` replaced by what its branch holds. */
export function resolvedChildren(parent: MaybeElement): XmlElement[] {
  const all = children(parent);
  if (!child(parent, 'AlternateContent')) return all;
  return all.flatMap((one) =>
    one.tag === 'AlternateContent' ? resolvedChildren(chosenBranch(one)) : one,
  );
}
