import type { Task } from '@/domain/task';

import { element, withChildren } from '../xml/build';
import { attribute, children, type XmlElement } from '../xml/tree';
import { CONTENT_TYPES_PART, keyOf, PACKAGE_ROOT, relationshipsPartOf } from './partNames';
import type { PartContent, Parts } from './parts';
import { readRelationships } from './relationships';

const RELATIONSHIPS_TYPE = 'application/vnd.openxmlformats-package.relationships+xml';

const partKeyOf = (override: XmlElement) => keyOf(attribute(override, 'PartName') ?? '');

export async function contentTypeOf(parts: Parts, name: string, task: Task) {
  const types = await parts.readXml(CONTENT_TYPES_PART, task);
  const key = keyOf(name);
  const listing =
    children(types, 'Override').find((one) => partKeyOf(one) === key) ??
    children(types, 'Default').find((one) =>
      key.endsWith(keyOf(`.${attribute(one, 'Extension')}`)),
    );
  return attribute(listing, 'ContentType');
}

/** Like `model`, with the lowest number that is free: `ppt/slides/slide7.xml`. */
export function freePartName(parts: Parts, model: string): string {
  for (let number = 1; ; number++) {
    const name = model.replace(/\d*(\.[^./]*)?$/, `${number}$1`);
    if (!parts.has(name) && !parts.has(relationshipsPartOf(name))) return name;
  }
}

/** LibreOffice types each list of relationships by its name, which leaves a new one without a type. */
async function withRelationshipsTyped(parts: Parts, task: Task): Promise<Parts> {
  if (await contentTypeOf(parts, 'any.rels', task)) return parts;
  const types = await parts.readXml(CONTENT_TYPES_PART, task);
  const listing = element(types.prefix, 'Default', {
    Extension: 'rels',
    ContentType: RELATIONSHIPS_TYPE,
  });
  return parts.with({ [CONTENT_TYPES_PART]: withChildren(types, [listing, ...types.children]) });
}

export const listingOf = (name: string, contentType: string, prefix = '') =>
  element(prefix, 'Override', { PartName: `/${name}`, ContentType: contentType });

export async function withNewPart(
  before: Parts,
  { name, content, contentType }: { name: string; content: PartContent; contentType?: string },
  task: Task,
): Promise<Parts> {
  const parts = await withRelationshipsTyped(before, task);
  const grown = parts.with({ [name]: content });
  if (!contentType || contentType === (await contentTypeOf(parts, name, task))) return grown;
  const types = await parts.readXml(CONTENT_TYPES_PART, task);
  const listing = listingOf(name, contentType, types.prefix);
  const others = types.children.filter((one) => partKeyOf(one) !== keyOf(name));
  return grown.with({ [CONTENT_TYPES_PART]: withChildren(types, [...others, listing]) });
}

async function reachableIn(parts: Parts, task: Task): Promise<Map<string, string>> {
  const reached = new Map([[PACKAGE_ROOT, PACKAGE_ROOT]]);
  // A Map's iterator also visits what is added on the way.
  for (const source of reached.values()) {
    for (const { target, isExternal } of (await readRelationships(parts, source, task)).values()) {
      if (!isExternal && parts.has(target)) reached.set(keyOf(target), target);
    }
  }
  return reached;
}

/** Removes every part that could be reached before a change and no longer can, and its listing. */
export async function withoutOrphans(before: Parts, after: Parts, task: Task): Promise<Parts> {
  const orphans = await reachableIn(before, task);
  for (const key of (await reachableIn(after, task)).keys()) orphans.delete(key);
  const changes: Record<string, PartContent | null> = {};
  for (const name of orphans.values()) changes[name] = changes[relationshipsPartOf(name)] = null;

  const types = await after.readXml(CONTENT_TYPES_PART, task);
  const gone = new Set(Object.keys(changes).map(keyOf));
  const kept = types.children.filter((one) => !gone.has(partKeyOf(one)));
  if (kept.length < types.children.length) changes[CONTENT_TYPES_PART] = withChildren(types, kept);
  return after.with(changes);
}
