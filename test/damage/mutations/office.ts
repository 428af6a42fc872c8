import { strFromU8 } from 'fflate';

import type { Dice } from '../../../dev/bench/corners/scenes/dice';
import { zipOf } from '../../support/officeFiles';
import { partsIn } from '../../support/officePackages';
import { damageBytes, type Damaged } from './bytes';
import { spliced, splicesOf } from './xml';

type Parts = Record<string, Uint8Array>;
type Strike = (
  parts: Parts,
  dice: Dice,
) => { name: string; content?: Uint8Array | string; how: string };

const namesLike = (parts: Parts, pattern: RegExp) =>
  Object.keys(parts).filter((name) => pattern.test(name));

const strikeXml: Strike = (parts, dice) => {
  const all = namesLike(parts, /\.(xml|rels|vml)$/);
  const content = namesLike(parts, /\/(document|(sheet|slide|chart|drawing)\d+)\.xml$/);
  const name = dice.pick(dice.chance(0.5) ? content : all);
  const xml = strFromU8(parts[name]);
  const splices = splicesOf(xml, dice.pick([1, 4, 16]), dice);
  return { name, content: spliced(xml, splices), how: splices.map(({ how }) => how).join(', ') };
};

const dropPart: Strike = (parts, { pick }) => ({ name: pick(Object.keys(parts)), how: 'missing' });

const tearPart: Strike = (parts, dice) => {
  const name = dice.pick(Object.keys(parts));
  const { bytes, how } = damageBytes(parts[name], dice);
  return { name, content: bytes, how };
};

const relateToItself: Strike = (parts, { pick, chance }) => {
  const name = pick(namesLike(parts, /\.rels$/));
  const own = `Target="/${name.replace(/_rels\/(.*)\.rels$/, '$1')}"`;
  const content = strFromU8(parts[name]).replace(/Target="[^"]*"/g, (old) =>
    chance(0.5) ? own : old,
  );
  return { name, content, how: 'points at its own part' };
};

const baseStylesOnThemselves: Strike = (parts, dice) => {
  const name = 'word/styles.xml';
  if (!parts[name]) return relateToItself(parts, dice);
  const content = strFromU8(parts[name])
    .replace(/<w:(basedOn|link) [^>]*>/g, '')
    .replace(/w:styleId=("[^"]*")[^>/]*>/g, '$&<w:basedOn w:val=$1/><w:link w:val=$1/>');
  return { name, content, how: 'each style is based on itself' };
};

const PART_STRIKES = [
  dropPart,
  dropPart,
  tearPart,
  tearPart,
  relateToItself,
  baseStylesOnThemselves,
];

/** Most damage is done inside a sound ZIP, as a broken one is refused before any reader sees it. */
export function damageOffice(original: Uint8Array, dice: Dice): Damaged {
  if (dice.chance(0.1)) return damageBytes(original, dice);
  const parts = partsIn(original);
  const { name, content, how } = (dice.chance(0.7) ? strikeXml : dice.pick(PART_STRIKES))(
    parts,
    dice,
  );
  delete parts[name];
  const bytes = zipOf(content === undefined ? parts : { ...parts, [name]: content }, 0);
  return { bytes, how: `${name}: ${how}` };
}
