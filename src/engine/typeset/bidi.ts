import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Each character's depth in changes of direction: odd is right to left. Null when all are 0. */
export const levelsOf = (text: string, isRightToLeft: boolean): Uint8Array | null =>
  isRightToLeft || RIGHT_TO_LEFT.test(text)
    ? bidi.getEmbeddingLevels(text, isRightToLeft ? 'rtl' : 'ltr').levels
    : null;

/** For text that states no direction: that of its first letter. */
export const startsRightToLeft = (text: string) =>
  RIGHT_TO_LEFT.test(text) && bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1;

export const mirrorOf = (character: string) => bidi.getMirroredCharacter(character);

/** Puts a line's pieces, given in the order of typing, in order from left to right. */
export function inVisualOrder<Piece extends { level: number }>(pieces: Piece[]): Piece[] {
  const deepest = pieces.reduce((most, { level }) => Math.max(most, level), 0);
  let ordered = pieces;
  for (let level = deepest; level > 0; level--) {
    const groups: Piece[][] = [];
    for (const piece of ordered) {
      const last = groups.at(-1);
      if (last && piece.level >= level && last[0].level >= level) last.push(piece);
      else groups.push([piece]);
    }
    ordered = groups.flatMap((group) => group.reverse());
  }
  return ordered;
}
