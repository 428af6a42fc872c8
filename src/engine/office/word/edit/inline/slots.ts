import { child, descend, type XmlElement } from '../../../xml/tree';
import { markOf, unlessEmpty, w, withChanges, without } from '../markup';
import {
  type Atom,
  type FlatParagraph,
  gapAt,
  isDeleted,
  isLetters,
  isObject,
  REVISIONS,
  textOfAtoms,
} from './atoms';
import {
  type Enclosure,
  enclosuresOf,
  fieldNameOf,
  isBlank,
  isIn,
  showsPrompt,
} from './enclosures';

/** Where typed text goes, and what it goes in. */
export interface Slot extends Pick<Atom, 'path' | 'fields'> {
  index: number;
  run: XmlElement;
}

const ADDRESS = /@|:\/\/|^www\./;
const SYMBOL_FONT_TEXT = /^[\uf000-\uf0ff]+$/;
const CLOSES_A_RANGE = /End$|^commentReference$/;

const lastIndexIn = <One>(all: readonly One[], test: (one: One, index: number) => boolean) =>
  all.map(test).lastIndexOf(true);

/** What is left of a form's blank once its text is deleted. */
const isEmptyBlank = (atom: Atom) =>
  atom.node.tag === 't' && !atom.text && !isDeleted(atom) && enclosuresOf(atom).some(isBlank);

const canBeTypedLike = (atom: Atom) =>
  (isLetters(atom) || isEmptyBlank(atom) || atom.node.tag === 'delText') &&
  atom.run !== null &&
  !descend(atom.run, 'rPr', 'vanish') &&
  !SYMBOL_FONT_TEXT.test(atom.text);

/** Without what belongs to one place alone. */
export const lookOnly = (properties: XmlElement) =>
  unlessEmpty(withChanges(properties, without(...REVISIONS, 'rPrChange', 'vanish', 'specVanish')));

function placeAt(atoms: readonly Atom[], offset: number, continues: boolean): Omit<Slot, 'run'> {
  const { left, right } = gapAt(atoms, offset);
  const blank = atoms.findIndex(
    (atom, at) => at > left && at < right && (isEmptyBlank(atom) || atom.node.tag === 'permStart'),
  );
  const before = continues && left >= 0 ? left : blank;
  if (before >= 0) return { ...atoms[before], index: before + 1 };
  const neighbour = atoms[left] ?? atoms[right];
  if (!neighbour) return { index: atoms.length, path: [], fields: [] };

  const keepsText = (one: Enclosure) =>
    (left >= 0 && isIn(atoms[right], one)) ||
    (isBlank(one) && !('tag' in one && showsPrompt(child(one, 'sdtPr'))));
  const leaving = enclosuresOf(neighbour).filter((one) => !keepsText(one));
  const isPassed = (atom: Atom) => atom === neighbour || leaving.some((one) => isIn(atom, one));
  const edge = left >= 0 ? lastIndexIn(atoms, isPassed) : atoms.findIndex(isPassed);
  const { path, fields } = atoms[edge];
  const depth = path.findIndex((shell) => leaving.includes(shell));
  return {
    index: left >= 0 ? edge + 1 : edge,
    path: depth < 0 ? path : path.slice(0, depth),
    fields: fields.filter((field) => !leaving.includes(field)),
  };
}

/** At a caret, text looks like the nearest before it, and stays out of a link or field that ends there. */
export function slotAt({ shell, atoms }: FlatParagraph, offset: number, continues = false): Slot {
  const { index, path, fields } = placeAt(atoms, offset, continues);
  const isModel = (atom: Atom) =>
    canBeTypedLike(atom) && enclosuresOf(atom).every((one) => isIn({ path, fields }, one));
  const nearest = atoms.slice(0, index).reverse().concat(atoms.slice(index)).filter(isModel);
  const model = nearest.find((atom) => !isDeleted(atom)) ?? nearest.at(0);
  const run = model?.run ?? withChanges(w('r'), { rPr: lookOnly(markOf(shell)) });
  return { index, path, fields, run };
}

/** New text takes the place of the old. Undefined where it should not be in what held the old. */
export function slotOver(atoms: readonly Atom[], old: Atom[]): Slot | undefined {
  // Word would work a field out again, and a link would still lead to the old address.
  const goesWithText = (one: Enclosure) =>
    (fieldNameOf(one) === 'HYPERLINK' ? ADDRESS.test(textOfAtoms(old)) : fieldNameOf(one) !== '') &&
    !isBlank(one) &&
    atoms.every((atom) => !atom.text || !isIn(atom, one) || old.includes(atom));
  const shared = enclosuresOf(old[0]).filter(
    (one) => old.every((atom) => isIn(atom, one)) && !goesWithText(one),
  );
  const models = old.filter(
    (atom) => canBeTypedLike(atom) && enclosuresOf(atom).length === shared.length,
  );
  const last = models.at(-1);
  if (!last) return undefined;
  const { path, fields } = last;
  return { index: atoms.indexOf(last) + 1, path, fields, run: models[0].run! };
}

/** The index at which Enter parts the atoms. Null inside something that cannot be in two paragraphs. */
export function partingAt(atoms: readonly Atom[], offset: number): number | null {
  const { left, right } = gapAt(atoms, offset);
  if (right === atoms.length) return right;
  const [spanning, leaving] = [true, false].map((isShared) =>
    enclosuresOf(atoms[left]).filter((one) => isIn(atoms[right], one) === isShared),
  );
  const staysBehind = (atom: Atom, at: number) =>
    at < right &&
    enclosuresOf(atom).every((one) => spanning.includes(one) || !isIn(atoms[right], one)) &&
    (at === left ||
      (left < 0 ? isObject(atom) : CLOSES_A_RANGE.test(atom.node.tag)) ||
      leaving.some((one) => isIn(atom, one)));
  let index = lastIndexIn(atoms, staysBehind) + 1;
  const parted = () => enclosuresOf(atoms[index - 1]).filter((one) => isIn(atoms[index], one));
  while (index < right && parted().length > spanning.length) index++;
  const isStuck = parted().some((one) => 'tag' in one && /^(sdt|fldSimple)$/.test(one.tag));
  return isStuck ? null : index;
}
