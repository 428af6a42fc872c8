import type { ListedFolder } from '@/domain/document';
import type { Placement, Trail } from '@/domain/listing';
import { countOf } from '@/utils/wording';

export const ROOT_NAME = 'All files';

// A toast has two lines, and what happened stands after the name.
const LONGEST_QUOTED = 28;

export const placeName = (trail: Trail) => trail.map(({ name }) => name).join(' › ') || ROOT_NAME;

export const contentsOf = ({ itemCount }: ListedFolder) =>
  itemCount === 0 ? 'Empty' : countOf(itemCount, 'item');

/** A long name loses its middle, since its end may be all that tells it from another. */
export function quoted(name: string): string {
  const letters = Array.from(name);
  const half = LONGEST_QUOTED / 2;
  if (letters.length > LONGEST_QUOTED + 1)
    letters.splice(half, letters.length - LONGEST_QUOTED, '…');
  return `“${letters.join('')}”`;
}

export const subjectOf = (items: { name: string }[]) =>
  items.length === 1 ? quoted(items[0].name) : countOf(items.length, 'item');

/** Such as "3 items moved to Tax". Without a trail, the items went to several places. */
export function describeArrival(
  verb: 'moved' | 'restored',
  placements: Placement[],
  trail: Trail | null,
): string {
  const to = trail ? ` to ${trail.at(-1)?.name ?? ROOT_NAME}` : '';
  const numbered = placements.filter(({ isNumbered }) => isNumbered).length;
  if (numbered === 0) return `${subjectOf(placements)} ${verb}${to}`;
  if (placements.length === 1) return `Renamed ${subjectOf(placements)} and ${verb}${to}`;
  return `${subjectOf(placements)} ${verb}${to}, ${numbered} with a new name`;
}
