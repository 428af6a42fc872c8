import type { Task } from '@/domain/task';

import type { Parts } from '../package/parts';
import { cutXml } from '../xml/cut';
import { unescapeXml } from '../xml/escape';
import { parseXml, skipDamaged } from '../xml/syntax';
import type { XmlElement } from '../xml/tree';

/** A child of a part's root that is parsed when first asked for. */
export interface LazyChild {
  tag: string;
  /** Read from its start tag, without parsing the rest. */
  attribute(name: string): string | undefined;
  /** Undefined where it is damaged. */
  element(): XmlElement | undefined;
}

const START_TAG = /<(?:[\w.-]+:)?(\w+)([^>]*)>/;
const ATTRIBUTE = /(\w+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;

export { skipDamaged };

function toLazyChild(piece: string, parts: Parts): LazyChild {
  const [, tag = '', written = ''] = START_TAG.exec(piece) ?? [];
  const attributes = new Map<string, string>();
  for (const [, name, double, single] of written.matchAll(ATTRIBUTE)) {
    attributes.set(name, unescapeXml(double ?? single));
  }
  let parsed: XmlElement | undefined;
  return {
    tag,
    attribute: (name) => attributes.get(name),
    element() {
      try {
        return (parsed ??= parseXml(piece));
      } catch (error) {
        parts.noteDamage();
        return skipDamaged(error);
      }
    },
  };
}

/** A file may define thousands of styles and lists, and use five. */
export async function readLazyChildren(
  parts: Parts,
  part: string | undefined,
  rootTag: string,
  task: Task,
): Promise<LazyChild[]> {
  if (part === undefined) return [];
  const cutting = parts.readText(part, task).then((xml) => cutXml(xml, rootTag, task));
  const cut = await cutting.catch(skipDamaged);
  if (!cut) parts.noteDamage();
  return cut?.pieces.map((piece) => toLazyChild(piece, parts)) ?? [];
}

/** Those of one tag, by an attribute. */
export const indexChildren = (all: LazyChild[], tag: string, name: string) =>
  new Map(all.filter((one) => one.tag === tag).map((one) => [one.attribute(name) ?? '', one]));
