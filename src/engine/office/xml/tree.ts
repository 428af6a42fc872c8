import { unescapeXml } from './escape';

/**
 * Never changed: an edit builds new elements around the old ones, so the old tree is its undo.
 * Text and attributes are held as the file wrote them, escapes included.
 */
export interface XmlElement {
  /** With its colon, or empty. Programs choose their own, so readers go by `tag` alone. */
  readonly prefix: string;
  readonly tag: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlElement[];
  /** Only in the leaves whose tag is `#text`, `#cdata` or `#comment`. */
  readonly written: string;
}

type Maybe = XmlElement | undefined;

export const TEXT = '#text';
export const CDATA = '#cdata';
export const COMMENT = '#comment';

export const isElement = ({ tag }: XmlElement) => tag[0] !== '#' && tag[0] !== '?';

export function child(parent: Maybe, tag: string): Maybe {
  if (!parent) return undefined;
  const { children } = parent;
  for (let index = 0; index < children.length; index++) {
    if (children[index].tag === tag) return children[index];
  }
  return undefined;
}

/** A child's child, and so on. */
export const descend = (parent: Maybe, ...tags: string[]) =>
  tags.reduce((element, tag) => child(element, tag), parent);

/** Without a tag, all that are elements. */
export const children = (parent: Maybe, tag?: string): XmlElement[] =>
  parent?.children.filter(tag ? (one) => one.tag === tag : isElement) ?? [];

/** At any depth, in the file's order. */
export function descendants(parent: Maybe, tag: string, found: XmlElement[] = []): XmlElement[] {
  for (const one of parent?.children ?? []) {
    if (one.tag === tag) found.push(one);
    if (one.children.length > 0) descendants(one, tag, found);
  }
  return found;
}

/** One that has no prefix, or the element's own: `attribute(size, 'val')` finds `w:val`. */
export function attribute(element: Maybe, name: string): string | undefined {
  const written =
    element && (element.attributes[name] ?? element.attributes[element.prefix + name]);
  return written && unescapeXml(written);
}

/** The full name of an attribute from another namespace, such as `r:id` for `id`. */
export const foreignName = (element: XmlElement, name: string) =>
  Object.keys(element.attributes).find(
    (key) => key.endsWith(`:${name}`) && key !== element.prefix + name,
  );

export function foreignAttribute(element: Maybe, name: string): string | undefined {
  const key = element && foreignName(element, name);
  return key && attribute(element, key);
}

/** Undefined where it is absent or no number. */
export function numberAttribute(element: Maybe, name: string): number | undefined {
  const number = parseFloat(attribute(element, name) ?? '');
  return Number.isFinite(number) ? number : undefined;
}

export function flagAttribute(element: Maybe, name: string): boolean | undefined {
  const value = attribute(element, name);
  return value === undefined ? undefined : value === '1' || value === 'true' || value === 'on';
}

/** All the text inside, at any depth. */
export function textOf(element: Maybe): string {
  if (!element || element.tag === COMMENT) return '';
  if (element.tag === TEXT) return unescapeXml(element.written);
  let text = element.written;
  for (const one of element.children) text += textOf(one);
  return text;
}
