import { FALLBACK_FACES, type Face } from '@/domain/ports/fonts';
import { hasGlyph } from '@/utils/faceCoverage';

export interface FaceRun {
  /** Null for characters that no bundled face has. */
  face: Face | null;
  text: string;
}

// Breaks, tabs, joiners, direction marks and variation selectors: layout reads them and draws nothing.
const UNDRAWN = /[\ufe00-\ufe0f\t-\r\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/;
// Accents must share their letter's face, and a space should not cut a phrase in two.
const FOLLOWS_ITS_NEIGHBOUR = /[\u0300-\u036f \u00a0]/;

function faceOf(character: string, previous: Face | null): Face | null {
  const codePoint = character.codePointAt(0)!;
  if (UNDRAWN.test(character)) return previous ?? FALLBACK_FACES[0];
  // Fonts list some control codes, with an empty glyph.
  if (character < ' ') return null;
  if (previous && FOLLOWS_ITS_NEIGHBOUR.test(character) && hasGlyph(previous, codePoint)) {
    return previous;
  }
  return FALLBACK_FACES.find((face) => hasGlyph(face, codePoint)) ?? null;
}

/** Cuts a text, in its own order, into the stretches that one face draws. */
export function splitByFace(text: string): FaceRun[] {
  const runs: FaceRun[] = [];
  for (const character of text) {
    const last: FaceRun | undefined = runs[runs.length - 1];
    const face = faceOf(character, last?.face ?? null);
    if (last?.face === face) last.text += character;
    else runs.push({ face, text: character });
  }
  return runs;
}

/** The faces to load for a text, in the order in which they are tried. The first is always one. */
export function facesFor(text: string): Face[] {
  const used = new Set(splitByFace(text).map(({ face }) => face));
  return FALLBACK_FACES.filter((face, index) => index === 0 || used.has(face));
}

/** Each character that no face can draw, once. */
export function uncoveredCharacters(text: string): string[] {
  const uncovered = splitByFace(text).flatMap((run) => (run.face ? [] : Array.from(run.text)));
  return Array.from(new Set(uncovered));
}
