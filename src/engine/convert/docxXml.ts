// Works on what a `docx` component's `prepForXml` gives: an object whose one key is the tag.
import type { IXmlableObject } from 'docx';

import { escapeXml } from '../office/xml/escape';

type Prepared = IXmlableObject | string | undefined;

export function xmlOf(node: Prepared): string {
  if (typeof node !== 'object') return escapeXml(node ?? '');
  const name = Object.keys(node)[0];
  const content = node[name];
  let attributes = '';
  let inner = '';
  for (const child of Array.isArray(content) ? content : [content]) {
    const own = child._attr;
    for (const key in own) {
      const value = own[key];
      attributes += ` ${key}="${typeof value === 'string' ? escapeXml(value) : value}"`;
    }
    if (!own && child !== content) inner += xmlOf(child);
  }
  return inner ? `<${name}${attributes}>${inner}</${name}>` : `<${name}${attributes}/>`;
}

/** Sets them on the first `tag` at any depth, which must be empty. False if there is none. */
export function setAttributes(node: Prepared, tag: string, attributes: object): boolean {
  if (typeof node !== 'object') return false;
  if (!node[tag]) return Object.values(node).some((one) => setAttributes(one, tag, attributes));
  Object.assign(node[tag]._attr, attributes);
  return true;
}
