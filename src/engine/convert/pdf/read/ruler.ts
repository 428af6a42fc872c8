import { widthOf } from '@/utils/pageBoxes';

import type { TextStyle } from '../../../typeset/types';
import type { Typesetter } from '../../../typeset/typesetter';
import { SOFT_HYPHEN, TWIPS_PER_PT } from '../blocks';
import type { Dress, Look, Piece } from '../items';
import { HANGUL, SHAPED, UNSPACED } from './scripts';

type Face = Pick<Look, 'family' | 'isBold' | 'isItalic'>;

// Between LibreOffice's 58% and Word's 66%.
const SCRIPT_SHARE = 0.62;
const MEASURED_AT_PT = 100;

/** Measures text as Word sets it unless told otherwise: with no kerning and no ligatures. */
export function createRuler(typesetter: Pick<Typesetter, 'widthOf'>) {
  const byName = new Map<string, { style: TextStyle; ems: Map<number, number> }>();
  const byFace = new WeakMap<Face, ReturnType<typeof byName.get>>();

  function tableOf(face: Face) {
    const { family, isBold, isItalic } = face;
    const name = [family, isBold, isItalic].join();
    const style = { family, isBold, isItalic, sizePt: MEASURED_AT_PT };
    if (!byName.has(name)) byName.set(name, { style, ems: new Map() });
    return byFace.set(face, byName.get(name)).get(face)!;
  }

  function measure(code: number, style: TextStyle) {
    // A soft hyphen is only ever measured at the end of a line, where it shows.
    const character = String.fromCharCode(code).replace(SOFT_HYPHEN, '-');
    if (UNSPACED.test(character) || HANGUL.test(character)) return 1;
    const isHalfOfPair = code >= 0xd800 && code <= 0xdfff;
    return isHalfOfPair ? 0.5 : typesetter.widthOf(character, style) / MEASURED_AT_PT;
  }

  function emsOf(text: string, face: Face) {
    const { style, ems } = byFace.get(face) ?? tableOf(face);
    let sum = 0;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      sum += ems.get(code) ?? ems.set(code, measure(code, style)).get(code)!;
    }
    return sum;
  }

  function widthOfText(text: string, { look, script }: Pick<Dress, 'look' | 'script'>) {
    const emPt = (look.sizePt * (script ? SCRIPT_SHARE : 1) * look.scalePercent) / 100;
    return emsOf(text, look) * emPt + (text.length * look.spacingTwips) / TWIPS_PER_PT;
  }

  return {
    emsOf,
    widthOfText,
    /** Joined letters are set in a font of the reader's own choice, so their width is taken on trust. */
    widthOfPiece: (piece: Piece) =>
      SHAPED.test(piece.text) ? widthOf(piece) : widthOfText(piece.text, piece),
  };
}

export type Ruler = ReturnType<typeof createRuler>;
