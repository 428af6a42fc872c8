import type { Task } from '@/domain/task';

import type { OfficePackage } from './openPackage';
import { relationshipsPartOf, resolveTarget } from './partNames';
import { readRelationships } from './relationships';

/** Readers go on without these, so nothing else would say that one is gone. */
const SHOWN_KINDS = /^(styles|theme|numbering|header|footer|footnotes|endnotes)$/;

/** For a conversion's card, once the file has been read. */
export async function damageNotes({ parts, mainPart }: OfficePackage, task: Task) {
  const lacksPart = [...(await readRelationships(parts, mainPart, task)).values()].some(
    ({ kind, target }) => SHOWN_KINDS.test(kind) && !parts.has(target),
  );
  const lacksList =
    !parts.has(relationshipsPartOf(mainPart)) && parts.has(resolveTarget(mainPart, 'styles.xml'));
  return lacksPart || lacksList || parts.hasMetDamage()
    ? ['Part of this file is damaged, so some of its content or formatting may be missing.']
    : [];
}
