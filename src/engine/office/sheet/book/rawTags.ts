import type { NewAttributes } from '../../xml/build';
import { escapeXml, unescapeXml } from '../../xml/escape';

// Rows and cells are too many to hold as trees, so their start tags are read and changed as text.

const START_TAG = /<[^\s/>!?][^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>/;
const PREFIX = /^<([^\s/>:]+:)/;
const patterns = new Map<string, RegExp>();

function patternOf(name: string): RegExp {
  let pattern = patterns.get(name);
  if (!pattern) {
    pattern = new RegExp(`\\s${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
    patterns.set(name, pattern);
  }
  return pattern;
}

export const firstTagOf = (xml: string) => START_TAG.exec(xml)?.[0] ?? '';

/** The first start tag of that name, or an empty text. */
export function findTag(xml: string, name: string): string {
  const start = xml.search(new RegExp(`<(?:[\\w.-]+:)?${name}[\\s/>]`));
  return start < 0 ? '' : firstTagOf(xml.slice(start));
}

export const prefixOf = (tag: string) => PREFIX.exec(tag)?.[1] ?? '';

export function attributeIn(tag: string, name: string): string | undefined {
  const found = patternOf(name).exec(tag);
  return found ? unescapeXml(found[1] ?? found[2]) : undefined;
}

export function tagWith(tag: string, changes: NewAttributes): string {
  let changed = tag;
  for (const name in changes) {
    const value = changes[name];
    const written = value === undefined ? '' : ` ${name}="${escapeXml(String(value))}"`;
    const found = patternOf(name).exec(changed);
    const start = found ? found.index : changed.length - (changed.endsWith('/>') ? 2 : 1);
    changed = changed.slice(0, start) + written + changed.slice(start + (found?.[0].length ?? 0));
  }
  return changed;
}

/** Changes the first start tag of that name, if there is one. */
export function withTag(xml: string, name: string, changes: NewAttributes): string {
  const tag = findTag(xml, name);
  return tag ? xml.replace(tag, () => tagWith(tag, changes)) : xml;
}

/** A whole element, from its start tag, its name without a prefix and what it holds. */
export function enclose(tag: string, name: string, content: string): string {
  const open = tag.slice(0, tag.endsWith('/>') ? -2 : -1);
  return content ? `${open}>${content}</${prefixOf(tag)}${name}>` : `${open}/>`;
}
