import { attribute, child, descendants, type XmlElement } from '../../../xml/tree';
import { w } from '../markup';
import { isOwn, type Revisions } from '../revisions';
import { type Atom, isDeleted, isObject, textNode } from './atoms';
import { type Enclosure, enclosuresOf, isBlank, isIn, mustStay } from './enclosures';
import { isFieldCode } from './fields';

const DELETED_TAGS = new Map(Object.entries({ t: 'delText', instrText: 'delInstrText' }));

export const isContent = (atom: Atom) => atom.text !== '' || isObject(atom);

/** A bookmark can have one end inside an equation or a text box, and the other outside. */
export function looseMarkersIn(atom: Atom): Atom[] {
  const [starts, ends] = ['bookmarkStart', 'bookmarkEnd'].map(
    (tag) => new Map(descendants(atom.node, tag).map((one) => [attribute(one, 'id'), one])),
  );
  return [...ends, ...starts]
    .filter(([id]) => starts.has(id) !== ends.has(id))
    .map(([, node]) => ({ ...atom, node, text: '', run: null }));
}

/** A field goes with the last of its result, and an index entry with the words around it. */
function withFieldCodes(atoms: readonly Atom[], chosen: Set<Atom>, kept: Enclosure[]) {
  const places = atoms.map((atom) => chosen.has(atom));
  const stretch = new Set(atoms.slice(places.indexOf(true), places.lastIndexOf(true) + 1));
  const doomed = new Set(chosen);
  for (const field of new Set([...stretch].flatMap(({ fields }) => fields))) {
    if (!field.isWhole || kept.includes(field)) continue;
    const members = atoms.filter((atom) => isIn(atom, field));
    const result = members.filter(isContent);
    const isSpent =
      result.length > 0
        ? result.every((atom) => chosen.has(atom)) || chosen.has(members.at(-1)!)
        : members.every((atom) => stretch.has(atom) && !isDeleted(atom));
    if (isSpent) for (const atom of members.filter(isFieldCode)) doomed.add(atom);
  }
  return doomed;
}

function asDeleted(atom: Atom, deletion: XmlElement): Atom {
  const node = { ...atom.node, tag: DELETED_TAGS.get(atom.node.tag) ?? atom.node.tag };
  return { ...atom, node, text: '', path: [...atom.path, deletion] };
}

/**
 * Removes atoms, or marks them as deleted. A link or field with nothing left in it goes too, and
 * the bookmarks in it stay. With `keepsBlank`, a form's blank that held them all stays, empty.
 */
export function erase(
  atoms: readonly Atom[],
  chosen: Atom[],
  revisions: Revisions,
  keepsBlank = true,
): readonly Atom[] {
  if (chosen.length === 0) return atoms;
  const isKept = (one: Enclosure) =>
    ('tag' in one && mustStay(child(one, 'sdtPr'))) ||
    (keepsBlank && isBlank(one) && chosen.every((atom) => isIn(atom, one)));
  const kept = [...new Set(chosen.flatMap(enclosuresOf))].filter(isKept);
  const doomed = withFieldCodes(atoms, new Set(chosen), kept);
  const survivors = atoms.filter(
    (atom) => !doomed.has(atom) && (isContent(atom) || isDeleted(atom) || isFieldCode(atom)),
  );
  const emptied = kept
    .filter((one) => !survivors.some((atom) => isContent(atom) && isIn(atom, one)))
    .map((one) => chosen.find((atom) => isIn(atom, one))!);

  const deletion =
    revisions.isTracking &&
    (atoms.flatMap(({ path }) => path).find((one) => one.tag === 'del' && isOwn(one)) ??
      revisions.mark('del'));
  const held = new Set([...survivors, ...emptied].flatMap(({ path }) => path));
  const left = atoms.flatMap((atom): Atom[] => {
    if (!doomed.has(atom)) return [atom];
    const stub = { ...atom, text: '', node: textNode(''), run: atom.run ?? w('r') };
    const stubs = emptied.includes(atom) ? [stub] : [];
    if (!deletion || atom.path.some((one) => one.tag === 'ins' && isOwn(one))) {
      return [...stubs, ...looseMarkersIn(atom)];
    }
    for (const shell of atom.path) held.add(shell);
    return [isDeleted(atom) ? atom : asDeleted(atom, deletion), ...stubs];
  });

  const spent = new Set([...doomed].flatMap(({ path }) => path).filter((one) => !held.has(one)));
  return left.flatMap((atom) => {
    const path = atom.path.filter((shell) => !spent.has(shell));
    return path.length === atom.path.length ? atom : { ...atom, path };
  });
}
