import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { withoutOrphans } from '../../package/contentTypes';
import { keyOf, PACKAGE_ROOT } from '../../package/partNames';
import {
  readRelationships,
  type Relationship,
  withoutRelationships,
} from '../../package/relationships';
import { rewrite } from '../../xml/build';
import { attribute, descendants, type XmlElement } from '../../xml/tree';
import type { Deck } from '../deck';
import { foreignValuesOf, withPartXml } from './references';
import { isListingOf, withSummary } from './slideList';

/** A slide zoom holds a picture of the slide that it leads to. */
const isZoomTo = (id: string, one: XmlElement) =>
  one.tag === 'AlternateContent' &&
  descendants(one, 'sldZmObj').some((zoom) => attribute(zoom, 'sldId') === id);

/** Its notes, charts and pictures go with it, and so does every link, section entry and show that names it. */
export async function withoutSlide(deck: Deck, index: number, task: Task) {
  if (deck.slides.length === 1) {
    throw new AppError('cannotEdit', 'A presentation needs one slide. Add another one first.');
  }
  const { id, partName } = deck.slides[index];
  let { parts } = deck;
  const idsIn = async (source: string, isWanted: (one: Relationship) => boolean) =>
    [...(await readRelationships(parts, source, task)).values()]
      .filter(isWanted)
      .map((one) => one.id);

  for (const source of parts.names()) {
    const ids = await idsIn(source, ({ target }) => keyOf(target) === keyOf(partName));
    if (ids.length === 0) continue;
    const namesIt = (one: XmlElement) =>
      isListingOf(id)(one) ||
      isZoomTo(id, one) ||
      foreignValuesOf(one).some((value) => ids.includes(value));
    const root = rewrite(await parts.readXml(source, task), (one) => (namesIt(one) ? null : one));
    parts = await withoutRelationships(
      await withPartXml(parts, source, root, task),
      source,
      ids,
      task,
    );
  }

  // The file's own thumbnail shows whichever slide came first when it was made.
  const thumbnails = await idsIn(PACKAGE_ROOT, ({ kind }) => kind === 'thumbnail');
  parts = await withoutRelationships(parts, PACKAGE_ROOT, thumbnails, task);
  return withoutOrphans(deck.parts, await withSummary(parts, deck.slides.length - 1, task), task);
}
