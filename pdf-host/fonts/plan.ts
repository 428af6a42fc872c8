import { FALLBACK_FACES, type Face } from '@/domain/ports/fonts';
import { hasGlyph } from '@/utils/faceCoverage';

import { SCRATCH_BYTES, type Pdfium, type Pointer } from '../pdfium';
import { withTextPage } from '../text/characters';
import type { Substitution } from './substitutes';

// All the letters of PDFium's own fonts.
const STANDARD_LETTER = /[\0-\xffıŁłŒœŠšŸŽžƒˆˇﬁﬂ]/;
// A stray sign is no reason to change a whole text's typeface, unless it is a sum's currency.
const WORTH_A_FACE = /[\p{L}\p{Nd}\p{Sc}\u3000-\u303f\uff01-\uff60]/u;
const SYMBOL_FONT = /symbol|dings|dingbats/i;

function bestFaceFor(codePoints: number[]): Face | undefined {
  const lacking = codePoints.filter((codePoint) => {
    const character = String.fromCodePoint(codePoint);
    return WORTH_A_FACE.test(character) && !STANDARD_LETTER.test(character) && character !== '€';
  });
  const counts = FALLBACK_FACES.map(
    (face) => lacking.filter((code) => hasGlyph(face, code)).length,
  );
  const most = Math.max(...counts);
  return most > 0 ? FALLBACK_FACES[counts.indexOf(most)] : undefined;
}

function codePointsByFont(pdfium: Pdfium, page: Pointer) {
  return withTextPage(pdfium, page, ({ textPage, codes }) => {
    const byFont = new Map<Pointer, Set<number>>();
    codes.forEach((code, index) => {
      const font = pdfium.FPDFTextObj_GetFont(pdfium.FPDFText_GetTextObject(textPage, index));
      if (font) byFont.set(font, (byFont.get(font) ?? new Set<number>()).add(code));
    });
    return byFont;
  });
}

/**
 * PDFium asks for a missing font by name, before anybody knows what it must spell. So this reads
 * a loaded page, and says what to answer when it is loaded again. Null if all is well as it is.
 */
export function planSubstitutions(
  pdfium: Pdfium,
  document: Pointer,
  page: Pointer,
): Substitution[] | null {
  function readName(get: typeof pdfium.FPDFFont_GetFamilyName, font: Pointer) {
    const length = get(font, pdfium.scratch, SCRATCH_BYTES);
    return length > 0 && length <= SCRATCH_BYTES ? pdfium.pdfium.UTF8ToString(pdfium.scratch) : '';
  }

  const plan: Substitution[] = [];
  let isWell = true;
  for (const [font, codePoints] of codePointsByFont(pdfium, page)) {
    if (pdfium.FPDFFont_GetIsEmbedded(font)) continue;
    const nameInFile = readName(pdfium.FPDFFont_GetBaseFontName, font);
    const drawnWith = readName(pdfium.FPDFFont_GetFamilyName, font);
    // A font that is drawn with no face is a Type 3 one, which holds its own drawings.
    if (!drawnWith || SYMBOL_FONT.test(nameInFile)) continue;
    // For Arial, PDFium asks for Helvetica.
    const standard = pdfium.FPDFText_LoadStandardFont(document, nameInFile.replaceAll(' ', ''));
    const name = standard ? readName(pdfium.FPDFFont_GetBaseFontName, standard) : nameInFile;
    if (standard) pdfium.FPDFFont_Close(standard);
    const face = bestFaceFor([...codePoints]);
    if (face && face !== drawnWith) isWell = false;
    plan.push({ name, face });
  }
  return isWell ? null : plan;
}
