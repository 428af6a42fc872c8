import type { Lettering } from '@/domain/drawing';

import type { OpenFace } from '../fonts/faces';
import { clustersOf } from './clusters';

/**
 * The width of text that needs no shaping. With `pens`, it also notes where the pen stands after
 * each character, going on from `pens[start]`. Every character of a document passes through here.
 */
export function measurePlain(
  face: OpenFace,
  { sizePt, widthScale, letterSpacingPt, isKerned }: Lettering,
  text: string,
  pens: Float64Array | null,
  start: number,
): number {
  const { knownAdvances } = face;
  const ptPerEm = sizePt * widthScale;
  const firstPt = pens ? pens[start] : 0;
  let penPt = firstPt;
  for (let at = 0, count = text.length; at < count; at++) {
    const code = text.charCodeAt(at);
    let ems = code < knownAdvances.length ? knownAdvances[code] : 0;
    // The second half of a surrogate pair takes no room.
    if (ems === 0 && (code & 0xfc00) !== 0xdc00) ems = face.advanceOf(text.codePointAt(at)!);
    if (ems > 0) {
      if (isKerned && at + 1 < count) ems += face.kerningOf(code, text.charCodeAt(at + 1));
      penPt += ems * ptPerEm + letterSpacingPt;
    }
    if (pens) pens[start + at + 1] = penPt;
  }
  return penPt - firstPt;
}

/** Notes the pens for any text. A cluster's width goes to its first character, so no line ends within it. */
export function measureShaped(
  face: OpenFace,
  { sizePt, widthScale, letterSpacingPt, isKerned }: Lettering,
  text: string,
  isRightToLeft: boolean,
  pens: Float64Array,
  start: number,
): void {
  let at = start;
  for (const { advance, characters } of clustersOf(face, text, isRightToLeft, isKerned)) {
    const widthPt = advance > 0 ? advance * sizePt * widthScale + letterSpacingPt : 0;
    pens.fill(pens[at] + widthPt, at + 1, (at += characters.length) + 1);
  }
  pens.fill(pens[at], at + 1, start + text.length + 1);
}
