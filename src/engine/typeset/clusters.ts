import type { OpenFace } from '../fonts/faces';
import { createRecall } from '../fonts/recall';
import { mirrorOf } from './bidi';

/** Accents, Hebrew points, Arabic, Indic scripts, Hangul letters and joiners. */
export const NEEDS_SHAPING =
  /[\u0300-\u036f]|[\u0483-\u0489]|[\u0591-\u05c7]|[\u0600-\u11ff]|[\u1dc0-\u1dff]|[\u20d0-\u20ff]|[\ufb1d-\ufdff]|[\ufe70-\ufefc]|\u200c|\u200d/;

/** In ems from its cluster's origin, with y running up. */
export interface SetGlyph {
  id: number;
  x: number;
  y: number;
}

/** A glyph that takes room on the line, with the typed characters that a reader copies from it. */
export interface Cluster extends SetGlyph {
  characters: string;
  advance: number;
  /** Accents and dots. They carry no characters: readers take a raised one for a new word or line. */
  riders?: SetGlyph[];
}

const recallWord = createRecall<Cluster[]>();

/** In right-to-left text a bracket shows as its twin. PDFium turns it back when it is copied. */
const mirrored = ({ font }: OpenFace, text: string) =>
  text.replace(/[^ \u0590-\u06ff]/g, (character) => {
    const mirror = mirrorOf(character);
    return mirror && font.hasGlyphForCodePoint(mirror.charCodeAt(0)) ? mirror : character;
  });

/** Shaping may have joined a letter and its accents into one character. */
function countCarried(codePoints: number[], left: string[]): number {
  const apart = Array.from(String.fromCodePoint(...codePoints).normalize('NFD'));
  return apart.every((character, index) => character === left[index])
    ? apart.length
    : codePoints.length;
}

/** Deals a word's characters out to its glyphs in the order of typing, whatever shaping has joined or moved. */
function shape(face: OpenFace, word: string, isRightToLeft: boolean): Cluster[] {
  const { unitsPerEm } = face.font;
  const run = face.font.layout(word, [], null, null, isRightToLeft ? 'rtl' : 'ltr');
  let end = 0;
  const placed = run.positions.map(({ xAdvance, xOffset, yOffset }, index) => ({
    glyph: run.glyphs[index],
    origin: ((end += xAdvance) - xAdvance) / unitsPerEm,
    advance: xAdvance / unitsPerEm,
    x: xOffset / unitsPerEm,
    y: yOffset / unitsPerEm,
  }));
  if (isRightToLeft) placed.reverse();

  const left = Array.from(word);
  const clusters: Cluster[] = [];
  let lastOrigin = 0;
  for (const { glyph, origin, advance, x, y } of placed) {
    const characters = left.splice(0, countCarried(glyph.codePoints, left)).join('');
    const last = clusters.at(-1);
    if (!last || (characters && advance > 0)) {
      clusters.push({
        id: glyph.id,
        characters: characters || (left.shift() ?? ''),
        advance,
        x,
        y,
      });
      lastOrigin = origin;
      continue;
    }
    // Right to left, a rider that takes room moves its cluster's origin.
    const shift = isRightToLeft ? advance : 0;
    lastOrigin -= shift;
    last.riders ??= [];
    for (const moved of [last, ...last.riders]) moved.x += shift;
    last.riders.push({ id: glyph.id, x: origin + x - lastOrigin, y });
    last.characters += characters;
    last.advance += advance;
  }
  if (clusters.length > 0) clusters[clusters.length - 1].characters += left.join('');
  return clusters;
}

const keyOf = (face: OpenFace, word: string, isRightToLeft: boolean) =>
  `${face.name}|${isRightToLeft}|${word}`;

/** Makes a word ready for `clustersOf`. True if that took any work. */
export function shapeIfNew(face: OpenFace, typed: string, isRightToLeft: boolean): boolean {
  if (!NEEDS_SHAPING.test(typed)) return false;
  const word = isRightToLeft ? mirrored(face, typed) : typed;
  let isNew = false;
  recallWord(keyOf(face, word, isRightToLeft), () => {
    isNew = true;
    return shape(face, word, isRightToLeft);
  });
  return isNew;
}

/** In the order of typing. Only words that need it go through fontkit's shaping. */
export function clustersOf(
  face: OpenFace,
  text: string,
  isRightToLeft: boolean,
  isKerned: boolean,
): Cluster[] {
  const clusters: Cluster[] = [];
  for (const word of (isRightToLeft ? mirrored(face, text) : text).match(/ +|[^ ]+/g) ?? []) {
    if (NEEDS_SHAPING.test(word)) {
      const key = keyOf(face, word, isRightToLeft);
      recallWord(key, () => shape(face, word, isRightToLeft)).forEach((one) => clusters.push(one));
      continue;
    }
    for (let at = 0; at < word.length;) {
      const code = word.codePointAt(at)!;
      const characters = code > 0xffff ? word.slice(at, at + 2) : word[at];
      at += characters.length;
      const kerning = isKerned && !isRightToLeft ? face.kerningOf(code, word.charCodeAt(at)) : 0;
      const advance = face.advanceOf(code) + kerning;
      clusters.push({ id: face.glyphOf(code), characters, advance, x: 0, y: 0 });
    }
  }
  return clusters;
}
