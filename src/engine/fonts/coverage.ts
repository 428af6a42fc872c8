import { type Face, FALLBACK_FACES } from '@/domain/ports/fonts';
import { hasGlyph } from '@/utils/faceCoverage';

export interface FaceRun {
  /** Null for characters that no bundled face has. */
  face: Face | null;
  text: string;
}

/** Breaks, tabs, soft hyphens, joiners, direction marks and variation selectors: layout only reads them. */
export const UNDRAWN = /[\ufe00-\ufe0f\t-\r\xad\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/;
// Accents must share their letter's face, and a space should not cut a phrase in two.
const FOLLOWS_ITS_NEIGHBOUR = /[\u0300-\u036f \u00a0]/;

interface Choice {
  face: Face | null;
  isUndrawn: boolean;
  isFollower: boolean;
}

const choicesByList = new WeakMap<readonly Face[], Map<number, Choice>>();

function choose(codePoint: number, faces: readonly Face[]): Choice {
  const character = String.fromCodePoint(codePoint);
  const isUndrawn = UNDRAWN.test(character);
  // Fonts list some control codes, with an empty glyph.
  const found = character < ' ' ? null : faces.find((face) => hasGlyph(face, codePoint));
  const face = isUndrawn ? faces[0] : (found ?? null);
  return { face, isUndrawn, isFollower: FOLLOWS_ITS_NEIGHBOUR.test(character) };
}

/** Cuts a text, in its own order, into the stretches that one face draws. The first that can, does. */
export function splitByFace(text: string, faces: readonly Face[] = FALLBACK_FACES): FaceRun[] {
  const choices = choicesByList.get(faces) ?? new Map<number, Choice>();
  choicesByList.set(faces, choices);
  const runs: FaceRun[] = [];
  let face: Face | null = null;
  let start = 0;
  for (let at = 0; at < text.length;) {
    const codePoint = text.codePointAt(at)!;
    let choice = choices.get(codePoint);
    if (!choice) choices.set(codePoint, (choice = choose(codePoint, faces)));
    const stays: boolean =
      choice.face === face ||
      (!!face && (choice.isUndrawn || (choice.isFollower && hasGlyph(face, codePoint))));
    if (!stays) {
      if (at > start) runs.push({ face, text: text.slice(start, at) });
      face = choice.face;
      start = at;
    }
    at += codePoint > 0xffff ? 2 : 1;
  }
  if (text.length > start) runs.push({ face, text: text.slice(start) });
  return runs;
}

/** Each character that no fallback face can draw, once. */
export function uncoveredCharacters(text: string): string[] {
  const uncovered = splitByFace(text).flatMap((run) => (run.face ? [] : Array.from(run.text)));
  return Array.from(new Set(uncovered));
}
