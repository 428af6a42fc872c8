import type { Task } from '@/domain/task';

import { PACKAGE_ROOT } from '../../package/partNames';
import type { Parts } from '../../package/parts';
import { findRelated } from '../../package/relationships';
import { rewrite, withChildren } from '../../xml/build';
import { skipDamaged } from '../../xml/syntax';
import { descendants, textOf, type XmlElement } from '../../xml/tree';
import { textOfBody } from './bodyText';

/** These repeat the slides' titles and the addresses of their links. */
const LISTS = ['TitlesOfParts', 'HeadingPairs', 'HLinks'];

async function withProperties(
  parts: Parts,
  kind: string,
  change: (one: XmlElement) => XmlElement | null,
  task: Task,
): Promise<Parts> {
  const name = await findRelated(parts, PACKAGE_ROOT, kind, task);
  const old = name && (await parts.readXml(name, task).catch(skipDamaged));
  return old ? parts.with({ [name]: rewrite(old, change) }) : parts;
}

/** The file's summary counts the slides and lists their titles. PowerPoint writes it afresh. */
export async function withSummary(parts: Parts, slideCount: number, task: Task): Promise<Parts> {
  function update(one: XmlElement) {
    if (LISTS.includes(one.tag)) return null;
    return one.tag === 'Slides' ? withChildren(one, [String(slideCount)]) : one;
  }
  const usual = await withProperties(parts, 'extended-properties', update, task);
  return withProperties(usual, 'extendedProperties', update, task);
}

/** PowerPoint gives a file the title of its first slide. */
export function withoutTitleFrom(slide: XmlElement | undefined, parts: Parts, task: Task) {
  const lettersOf = (text: string) => text.replace(/\s/g, '');
  const texts = descendants(slide, 'txBody').map(textOfBody).map(lettersOf).filter(Boolean);
  const isTrace = (one: XmlElement) =>
    one.tag === 'title' && texts.includes(lettersOf(textOf(one)));
  return withProperties(parts, 'core-properties', (one) => (isTrace(one) ? null : one), task);
}
