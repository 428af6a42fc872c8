import { chosenBranch } from '../drawingMl/alternateContent';
import { attribute, child, isElement, type XmlElement } from '../xml/tree';
import type { TrackedChange } from './model';

const WRAPPERS = new Set(['smartTag', 'customXml', 'dir', 'bdo']);

/** An element's children, seen through content controls, smart tags and alternative markup. */
export function contentOf(parent: XmlElement | undefined, found: XmlElement[] = []): XmlElement[] {
  for (const one of parent?.children ?? []) {
    if (one.tag === 'sdt') contentOf(child(one, 'sdtContent'), found);
    else if (one.tag === 'AlternateContent') contentOf(chosenBranch(one), found);
    else if (WRAPPERS.has(one.tag)) contentOf(one, found);
    else if (isElement(one)) found.push(one);
  }
  return found;
}

/** Of a `w:ins`, `w:del`, `w:moveTo` or `w:moveFrom`. */
export function changeOf(mark: XmlElement | undefined): TrackedChange | undefined {
  const isInserted = mark?.tag === 'ins' || mark?.tag === 'moveTo';
  if (!isInserted && mark?.tag !== 'del' && mark?.tag !== 'moveFrom') return undefined;
  return { kind: isInserted ? 'inserted' : 'deleted', author: attribute(mark, 'author') ?? '' };
}

/** In the properties of a row or of a paragraph mark. */
export const changeIn = (properties: XmlElement | undefined) =>
  changeOf(child(properties, 'del') ?? child(properties, 'ins'));
