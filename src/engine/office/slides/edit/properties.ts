import type { Task } from '@/domain/task';

import { PACKAGE_ROOT } from '../../package/partNames';
import type { Parts } from '../../package/parts';
import { findRelated, readRelated } from '../../package/relationships';
import { rewrite, withChildren } from '../../xml/build';
import { skipDamaged } from '../../xml/syntax';
import { child, descendants, textOf, type XmlElement } from '../../xml/tree';
import type { Deck } from '../deck';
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

const lettersOf = (text: string) => text.replace(/\s/g, '');

/** PowerPoint gives a file the title of its first slide. It goes with the last slide that shows it. */
export async function withoutTitleFrom({ parts, slides }: Deck, index: number, task: Task) {
  const core = await readRelated(parts, PACKAGE_ROOT, 'core-properties', task).catch(skipDamaged);
  const title = child(core, 'title');
  const letters = lettersOf(textOf(title));

  async function showsTitle({ partName }: Deck['slides'][number]) {
    const slide = await parts.readXml(partName, task).catch(skipDamaged);
    return descendants(slide, 'txBody')
      .map(textOfBody)
      .some((text) => [text, ...text.split('\n')].map(lettersOf).includes(letters));
  }

  if (!letters || !(await showsTitle(slides[index]))) return parts;
  for (const other of slides) {
    await task.checkpoint();
    if (other !== slides[index] && (await showsTitle(other))) return parts;
  }
  return withProperties(parts, 'core-properties', (one) => (one === title ? null : one), task);
}
