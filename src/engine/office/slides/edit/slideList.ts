import type { Task } from '@/domain/task';

import type { Parts } from '../../package/parts';
import { withRelationship } from '../../package/relationships';
import { rewrite, withAttributes, withChildren } from '../../xml/build';
import {
  attribute,
  child,
  children,
  descendants,
  foreignName,
  type XmlElement,
} from '../../xml/tree';
import type { Deck } from '../deck';
import { withSummary } from './properties';

// Slides' ids start here, and masters' and layouts' at 2^31.
const LEAST_ID = 256;
const MOST_ID = 2 ** 31 - 1;

/** A slide is listed twice: in the deck's order, and in its section. */
export const isListingOf = (id: string) => (one: XmlElement) =>
  one.tag === 'sldId' && attribute(one, 'id') === id;

function besideEachListing(
  presentation: XmlElement,
  id: string,
  side: 'before' | 'after',
  make: (neighbour: XmlElement) => XmlElement,
) {
  return rewrite(presentation, (list) => {
    const at = list.tag === 'sldIdLst' ? list.children.findIndex(isListingOf(id)) : -1;
    if (at < 0) return list;
    const all = [...list.children];
    all.splice(side === 'after' ? at + 1 : at, 0, make(all[at]));
    return withChildren(list, all);
  });
}

function listingLike(neighbour: XmlElement, id: string, relationshipId: string): XmlElement {
  const link = foreignName(neighbour, 'id');
  return withAttributes(withChildren(neighbour, []), {
    id,
    ...(link && { [link]: relationshipId }),
  });
}

/** The slide joins the section of the one whose place it takes. */
export function withSlideMoved(
  { parts, mainPart, presentation, slides }: Deck,
  from: number,
  to: number,
) {
  const { id, relationshipId } = slides[from];
  const own = descendants(presentation, 'sldId').filter(isListingOf(id));
  const without = rewrite(presentation, (one) => (own.includes(one) ? null : one));
  const moved = besideEachListing(
    without,
    slides[to].id,
    to > from ? 'after' : 'before',
    (neighbour) =>
      own.find(({ prefix }) => prefix === neighbour.prefix) ??
      listingLike(neighbour, id, relationshipId),
  );
  return parts.with({ [mainPart]: moved });
}

function freeIdAmong(slides: readonly { id: string }[]): string {
  const taken = new Set(slides.map(({ id }) => Number(id)));
  let id = [...taken].reduce((most, one) => Math.max(most, one + 1), LEAST_ID);
  if (!(id <= MOST_ID)) for (id = LEAST_ID; taken.has(id);) id++;
  return String(id);
}

/** Edits and the screen know a slide by its id, so one that a damaged file repeats gets a new one. */
export function withDistinctIds({ parts, mainPart, presentation, slides }: Deck): Parts {
  const [taken, seen] = [new Set(slides.map(({ id }) => id)), new Set<string>()];
  if (taken.size === slides.length && !taken.has('')) return parts;
  const listings = new Set(children(child(presentation, 'sldIdLst'), 'sldId'));
  let next = LEAST_ID;
  const mended = rewrite(presentation, (one) => {
    if (!listings.has(one)) return one;
    const id = attribute(one, 'id');
    if (id && !seen.has(id)) {
      seen.add(id);
      return one;
    }
    while (taken.has(String(next))) next++;
    return withAttributes(one, { id: next++ });
  });
  return parts.with({ [mainPart]: mended });
}

/** Lists a new slide part after the slide at `after`. */
export async function withSlideListed(deck: Deck, partName: string, after: number, task: Task) {
  const { mainPart, presentation, slides } = deck;
  const related = await withRelationship(
    deck.parts,
    mainPart,
    { kind: 'slide', target: partName },
    task,
  );
  const listed = besideEachListing(presentation, slides[after].id, 'after', (neighbour) =>
    listingLike(neighbour, freeIdAmong(slides), related.id),
  );
  return withSummary(related.parts.with({ [mainPart]: listed }), slides.length + 1, task);
}
