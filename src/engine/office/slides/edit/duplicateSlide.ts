import type { Task } from '@/domain/task';

import { contentTypeOf, freePartName, withNewPart } from '../../package/contentTypes';
import { keyOf, relationshipsPartOf, relativeTarget } from '../../package/partNames';
import { readRelationships } from '../../package/relationships';
import { rewrite, withAttributes } from '../../xml/build';
import { attribute, child } from '../../xml/tree';
import type { Deck } from '../deck';
import { withSlideListed } from './slideList';

/** What slides share. All else that a slide points at is its own, and is copied with it. */
const SHARED_KINDS = new Set([
  'slide',
  'slideLayout',
  'notesMaster',
  'image',
  'hdphoto',
  'media',
  'video',
  'audio',
]);

/** The copy gets no comments: those were made about the original. */
export async function withSlideDuplicated(deck: Deck, index: number, task: Task) {
  let { parts } = deck;
  const copies = new Map<string, string>();

  async function copy(source: string): Promise<string> {
    const name = freePartName(parts, source);
    copies.set(keyOf(source), name);
    const contentType = await contentTypeOf(parts, source, task);
    parts = await withNewPart(
      parts,
      { name, contentType, content: await parts.readBytes(source, task) },
      task,
    );
    if (!parts.has(relationshipsPartOf(source))) return name;

    const targets = new Map<string | undefined, string | null>();
    for (const { id, kind, target, isExternal } of (
      await readRelationships(parts, source, task)
    ).values()) {
      if (isExternal || !deck.parts.has(target)) continue;
      const copied = copies.get(keyOf(target));
      if (kind === 'comments') targets.set(id, null);
      else if (copied || !SHARED_KINDS.has(kind)) targets.set(id, copied ?? (await copy(target)));
    }
    const list = rewrite(await parts.readXml(relationshipsPartOf(source), task), (one) => {
      const target = targets.get(attribute(one, 'Id'));
      if (target === undefined) return one;
      return target === null ? null : withAttributes(one, { Target: relativeTarget(name, target) });
    });
    parts = parts.with({ [relationshipsPartOf(name)]: list });
    return name;
  }

  const { partName } = deck.slides[index];
  const name = await copy(partName);
  const slide = await parts.readXml(partName, task);
  const uncommented = rewrite(slide, (one) =>
    one.tag === 'ext' && child(one, 'commentRel') ? null : one,
  );
  if (uncommented !== slide) parts = parts.with({ [name]: uncommented });
  return withSlideListed({ ...deck, parts }, name, index, task);
}
