import { create, type Font } from 'fontkit';

import type { Face } from '@/domain/ports/fonts';

import { readFace } from '../standins/node/fonts';

/** The characters for which a face's own file has a glyph, in rising order. */
export function codePointsOf(face: Face): number[] {
  const font = create(readFace(face)) as Font;
  const codePoints: number[] = font.characterSet;
  return codePoints.filter((code) => font.hasGlyphForCodePoint(code)).sort((a, b) => a - b);
}
