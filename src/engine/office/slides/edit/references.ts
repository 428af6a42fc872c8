import type { Task } from '@/domain/task';

import type { Parts } from '../../package/parts';
import { withoutRelationships } from '../../package/relationships';
import type { XmlElement } from '../../xml/tree';

/** Relationships are named only in attributes of their own namespace. */
export const foreignValuesOf = ({ attributes }: XmlElement) =>
  Object.entries(attributes).flatMap(([name, value]) => (name.includes(':') && value ? value : []));

function foreignValuesIn(root: XmlElement, found = new Set<string>()): Set<string> {
  for (const value of foreignValuesOf(root)) found.add(value);
  for (const one of root.children) foreignValuesIn(one, found);
  return found;
}

/** Gives a part new XML, and drops the relationships that only the old XML used. */
export async function withPartXml(parts: Parts, name: string, root: XmlElement, task: Task) {
  const old = await parts.readXml(name, task);
  if (root === old) return parts;
  const used = foreignValuesIn(root);
  const dropped = [...foreignValuesIn(old)].filter((id) => !used.has(id));
  return withoutRelationships(parts.with({ [name]: root }), name, dropped, task);
}
