import type { Dice } from '../../../dev/bench/corners/scenes/dice';

/** A change to a part's text that leaves it well-formed. */
export interface Splice {
  start: number;
  end: number;
  text: string;
  how: string;
}

interface Place {
  start: number;
  end: number;
  /** An element's start tag, or an attribute's name. */
  opening: string;
  value: string;
}

const NUMBERS = '0 -1 1 0.5 99 70000 -70000 2147483648 -2147483649 99999999999999 1e308 1e-300';
const WORDS = ['', 'NaN', 'Infinity', 'x', 'constructor', '__proto__', 'A1:XFD1048576', 'B9:A1'];
const TAG = /<(\/?)([\w:.-]+)((?:\s+[\w:.-]+="[^"]*")*)\s*(\/?)>/g;
const ATTRIBUTE = /\s+([\w:.-]+)="([^"]*)"/g;

/** By name, so that a rare element is struck as often as a common one. */
function survey(xml: string) {
  const [elements, attributes] = [new Map<string, Place[]>(), new Map<string, Place[]>()];
  const add = (to: Map<string, Place[]>, name: string, place: Place) =>
    to.get(name)?.push(place) ?? to.set(name, [place]);
  const open: { start: number; opening: string }[] = [];
  for (const { 0: tag, 1: closes, 2: name, 4: isEmpty, index } of xml.matchAll(TAG)) {
    if (!closes) open.push({ start: index, opening: tag });
    const ended = (closes || isEmpty) && open.pop();
    if (ended && open.length > 0) {
      const value = xml.slice(ended.start + ended.opening.length, index);
      add(elements, name, { ...ended, end: index + tag.length, value });
    }
    for (const { 0: whole, 1: opening, 2: value, index: at } of tag.matchAll(ATTRIBUTE)) {
      const place = { start: index + at, end: index + at + whole.length, opening, value };
      if (!opening.startsWith('xmlns')) add(attributes, `${name}@${opening}`, place);
    }
  }
  return { elements: [...elements], attributes: [...attributes] };
}

/** Up to `count` changes that do not overlap, last first. */
export function splicesOf(xml: string, count: number, { pick, chance }: Dice): Splice[] {
  const { elements, attributes } = survey(xml);
  const badValue = () => pick(chance(0.7) ? NUMBERS.split(' ') : WORDS);

  function strikeElement(): Splice {
    const [name, places] = pick(elements);
    const { start, end, opening, value } = pick(places);
    const holding = (inner: string) => `${opening.replace(/\/>$/, '>')}${inner}</${name}>`;
    const [whole, bad] = [xml.slice(start, end), badValue()];
    const [how, text] = pick([
      ['dropped', ''],
      ['repeated', whole + whole],
      ['emptied', holding('')],
      /^[^<]+$/.test(value) ? [`holds ${bad}`, holding(bad)] : ['inside itself', holding(whole)],
    ]);
    return { start, end, text, how: `${name} ${how}` };
  }

  function strikeAttribute(): Splice {
    const [name, places] = pick(attributes);
    const { start, end, opening } = pick(places);
    if (chance(0.15)) return { start, end, text: '', how: `${name} dropped` };
    // Another's value makes twin ids, and styles and lists that lead round in a circle.
    const value = chance(0.2) ? pick(places).value : badValue();
    return { start, end, text: ` ${opening}="${value}"`, how: `${name}="${value}"` };
  }

  if (elements.length === 0 || attributes.length === 0) return [];
  const kept: Splice[] = [];
  for (let made = 0; made < count; made++) {
    const splice = chance(0.3) ? strikeElement() : strikeAttribute();
    if (kept.every(({ start, end }) => end <= splice.start || start >= splice.end)) {
      kept.push(splice);
    }
  }
  return kept.sort((one, other) => other.start - one.start);
}

export const spliced = (xml: string, splices: Splice[]) =>
  splices.reduce((all, { start, end, text }) => all.slice(0, start) + text + all.slice(end), xml);
