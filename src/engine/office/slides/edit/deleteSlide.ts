import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { withoutOrphans } from '../../package/contentTypes';
import type { OfficePackage } from '../../package/openPackage';
import { keyOf, PACKAGE_ROOT } from '../../package/partNames';
import {
  findRelated,
  readRelationships,
  type Relationship,
  withoutRelationships,
} from '../../package/relationships';
import { rewrite } from '../../xml/build';
import { skipDamaged } from '../../xml/syntax';
import { attribute, descend, descendants, type XmlElement } from '../../xml/tree';
import type { Deck } from '../deck';
import { withoutTitleFrom, withSummary } from './properties';
import { foreignValuesOf, withPartXml } from './references';
import { isListingOf } from './slideList';

/** A zoom holds a picture of the slide that it leads to, or of the first slide of a section. */
function zoomsTo(id: string, presentation: XmlElement) {
  const section = descendants(presentation, 'section').find(
    (one) => attribute(descendants(one, 'sldId')[0], 'id') === id,
  );
  const leadsThere = (one: XmlElement): boolean =>
    one.tag.endsWith('ZmObj')
      ? attribute(one, 'sldId') === id ||
        (!!section && attribute(one, 'sectionId') === attribute(section, 'id'))
      : one.children.some(leadsThere);
  return (one: XmlElement) => one.tag === 'AlternateContent' && leadsThere(one);
}

/** PowerPoint logs who changed each slide and shape, and when. */
async function withoutChangeLogOf(id: string, { parts, mainPart }: OfficePackage, task: Task) {
  const name = await findRelated(parts, mainPart, 'changesInfo', task);
  const log = name && (await parts.readXml(name, task).catch(skipDamaged));
  const isItsEntry = (one: XmlElement) =>
    one.tag === 'sldChg' && attribute(descend(one, 'sldMkLst', 'sldMk'), 'sldId') === id;
  return log
    ? parts.with({ [name]: rewrite(log, (one) => (isItsEntry(one) ? null : one)) })
    : parts;
}

/** Its notes, charts and pictures go with it, and so does every link, section entry and show that names it. */
export async function withoutSlide(deck: Deck, index: number, task: Task) {
  if (deck.slides.length === 1) {
    throw new AppError('cannotEdit', 'A presentation needs one slide. Add another one first.');
  }
  const { id, partName } = deck.slides[index];
  const isZoom = zoomsTo(id, deck.presentation);
  let parts = await withoutTitleFrom(deck, index, task);
  parts = await withoutChangeLogOf(id, { parts, mainPart: deck.mainPart }, task);
  const idsIn = async (source: string, isWanted: (one: Relationship) => boolean) =>
    [...(await readRelationships(parts, source, task)).values()]
      .filter(isWanted)
      .map((one) => one.id);

  const isShared = deck.slides.some((one, at) => at !== index && one.partName === partName);
  for (const source of parts.names()) {
    const ids = isShared
      ? []
      : await idsIn(source, ({ target }) => keyOf(target) === keyOf(partName));
    if (ids.length === 0 && keyOf(source) !== keyOf(deck.mainPart)) continue;
    const namesIt = (one: XmlElement) =>
      isListingOf(id)(one) ||
      isZoom(one) ||
      foreignValuesOf(one).some((value) => ids.includes(value));
    const old = await parts.readXml(source, task).catch(skipDamaged);
    const root = old && rewrite(old, (one) => (namesIt(one) ? null : one));
    if (root) parts = await withPartXml(parts, source, root, task);
    parts = await withoutRelationships(parts, source, ids, task);
  }

  // The file's own thumbnail shows whichever slide came first when it was made.
  const thumbnails = await idsIn(PACKAGE_ROOT, ({ kind }) => kind === 'thumbnail');
  parts = await withoutRelationships(parts, PACKAGE_ROOT, thumbnails, task);
  return withoutOrphans(deck.parts, await withSummary(parts, deck.slides.length - 1, task), task);
}
