import type { Task } from '@/domain/task';

import { element, withChildren } from '../xml/build';
import { skipDamaged } from '../xml/syntax';
import { attribute, children, type XmlElement } from '../xml/tree';
import { relationshipsPartOf, relativeTarget, resolveTarget } from './partNames';
import type { Parts } from './parts';

export interface Relationship {
  id: string;
  type: string;
  /** The last word of its type, such as `image`. Strict files differ in the rest. */
  kind: string;
  /** A part's name, or an outside address. Nothing ever fetches one of those. */
  target: string;
  isExternal: boolean;
}

const NAMESPACE = 'http://schemas.openxmlformats.org/package/2006/relationships';
const USUAL_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/';
const STRICT_TYPES = 'http://purl.oclc.org/ooxml/officeDocument/relationships/';
export const NO_RELATIONSHIPS = element('', 'Relationships', { xmlns: NAMESPACE });

async function readList(parts: Parts, source: string, task: Task): Promise<XmlElement> {
  const name = relationshipsPartOf(source);
  return parts.has(name) ? parts.readXml(name, task) : NO_RELATIONSHIPS;
}

/** By id, in the file's order. A target need not exist, and a damaged list gives none. */
export async function readRelationships(parts: Parts, source: string, task: Task) {
  const found = new Map<string, Relationship>();
  const list = await readList(parts, source, task).catch(skipDamaged);
  for (const one of children(list, 'Relationship')) {
    const [id, type, written] = ['Id', 'Type', 'Target'].map((name) => attribute(one, name) ?? '');
    const isExternal = attribute(one, 'TargetMode') === 'External';
    const target = isExternal ? written : resolveTarget(source, written);
    found.set(id, { id, type, kind: type.slice(type.lastIndexOf('/') + 1), target, isExternal });
  }
  return found;
}

/** The first part of a kind that `source` points at and the file really has. */
export async function findRelated(parts: Parts, source: string, kind: string, task: Task) {
  const all = [...(await readRelationships(parts, source, task)).values()];
  return all.find((one) => one.kind === kind && !one.isExternal && parts.has(one.target))?.target;
}

export async function readRelated(parts: Parts, source: string, kind: string, task: Task) {
  const name = await findRelated(parts, source, kind, task);
  return name === undefined ? undefined : parts.readXml(name, task);
}

/** An entry for the list of `source`. */
export const entryOf = (
  source: string,
  { id, kind, target, isExternal }: Omit<Relationship, 'type'>,
  { prefix = '', isStrict = false } = {},
) =>
  element(prefix, 'Relationship', {
    Id: id,
    Type: (isStrict ? STRICT_TYPES : USUAL_TYPES) + kind,
    Target: isExternal ? target : relativeTarget(source, target),
    TargetMode: isExternal ? 'External' : undefined,
  });

export async function withRelationship(
  parts: Parts,
  source: string,
  { kind, target }: Pick<Relationship, 'kind' | 'target'>,
  task: Task,
): Promise<{ parts: Parts; id: string }> {
  const list = await readList(parts, source, task);
  const present = await readRelationships(parts, source, task);
  let number = present.size + 1;
  while (present.has(`rId${number}`)) number++;
  const isStrict = [...present.values()].some(({ type }) => type.startsWith(STRICT_TYPES));
  const id = `rId${number}`;
  const dialect = { prefix: list.prefix, isStrict };
  const added = entryOf(source, { id, kind, target, isExternal: false }, dialect);
  const longer = withChildren(list, [...list.children, added]);
  return { parts: parts.with({ [relationshipsPartOf(source)]: longer }), id };
}

/** Their targets stay: `withoutOrphans` takes those. */
export async function withoutRelationships(
  parts: Parts,
  source: string,
  ids: string[],
  task: Task,
) {
  const list = await readList(parts, source, task);
  const kept = list.children.filter((one) => !ids.includes(attribute(one, 'Id') ?? ''));
  if (kept.length === list.children.length) return parts;
  return parts.with({ [relationshipsPartOf(source)]: withChildren(list, kept) });
}
