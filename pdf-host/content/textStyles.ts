import type { TextStyle } from '@/domain/pageContent';

import { type Pdfium, type Pointer, SCRATCH_BYTES } from '../pdfium';
import { matrixOf, onWhite, type PageObject, paintOf } from './objects';

type FontStyle = Omit<TextStyle, 'sizePt' | 'colour'>;

// The format's flags of a font, and its ways of painting text.
const FIXED_PITCH = 1;
const SERIF = 2;
const ITALIC = 1 << 6;
const FORCE_BOLD = 1 << 18;
const STROKED = 1;
const FILLED_AND_STROKED = 2;
const UNPAINTED = [3, 7];

const BOLD_NAME =
  /bold|black|heavy|demi|-medi(?!um)|[-.](bd|blk|b$)|^(cm|sf|ec)((ss)?bx|sx|bi|rb)|^cmb\d/i;
const ITALIC_NAME = /ital|obli|slant|kursiv|^(cm|sf|ec)(ti|mi|sl|bxti)\d/i;
// Adobe's short form, as in "MinionPro-BoldIt".
const SHORT_ITALIC_NAME = /-\w*It(MT)?$/;
const BOLD_WEIGHT = 600;
// The tangent of 8 degrees. Word slants by 19 where a font has no italic.
const LEAST_SLANT = 0.14;

function readFont(pdfium: Pdfium, font: Pointer): FontStyle {
  const length = pdfium.FPDFFont_GetBaseFontName(font, pdfium.scratch, SCRATCH_BYTES);
  const isNamed = length > 0 && length <= SCRATCH_BYTES;
  const fullName = isNamed
    ? new TextDecoder().decode(
        pdfium.pdfium.HEAPU8.slice(pdfium.scratch, pdfium.scratch + length - 1),
      )
    : '';
  const fontName = fullName.replace(/^[A-Z]{6}\+/, '');
  const flags = Math.max(0, pdfium.FPDFFont_GetFlags(font));
  // PDFium guesses a weight from the width of stems, so it counts only where the name says nothing.
  const isHeavy =
    /^(CIDFont|F|T+)\W?F?\d/.test(fontName) && pdfium.FPDFFont_GetWeight(font) >= BOLD_WEIGHT;
  const proportional = flags & SERIF ? 'serif' : 'sans';
  return {
    fontName,
    declaredKind: flags & FIXED_PITCH ? 'mono' : proportional,
    isBold: BOLD_NAME.test(fontName) || isHeavy || (flags & FORCE_BOLD) > 0,
    isItalic:
      ITALIC_NAME.test(fontName) || SHORT_ITALIC_NAME.test(fontName) || (flags & ITALIC) > 0,
  };
}

/** Gathers a page's styles, each once. */
export function createStyleList(pdfium: Pdfium) {
  const calls = pdfium.pdfium.wasmExports;
  const styles: TextStyle[] = [];
  const fonts = new Map<Pointer, FontStyle>();
  const indexes = new Map<string, number>();

  /** `lineHeightPt` stands in for the size of a Type 3 font, which may be in any unit. */
  function indexOf({ handle, toPage }: PageObject, lineHeightPt: number): number {
    const font = calls.FPDFTextObj_GetFont(handle);
    const own = fonts.get(font) ?? fonts.set(font, readFont(pdfium, font)).get(font)!;
    const mode = calls.FPDFTextObj_GetTextRenderMode(handle);
    const paint = paintOf(pdfium, handle, mode === STROKED ? 'Stroke' : 'Fill');
    const [a, b, c, d] = matrixOf(pdfium, handle, toPage);
    const area = Math.abs(a * d - b * c);
    calls.FPDFTextObj_GetFontSize(handle, pdfium.scratch);
    const emPt = (Math.abs(pdfium.pdfium.HEAPF32[pdfium.scratch / 4]) * area) / Math.hypot(a, b);
    const isBelievable = emPt > lineHeightPt / 4 && (own.fontName || emPt < lineHeightPt * 4);

    const sizePt = Math.round((isBelievable ? emPt : lineHeightPt) * 10) / 10;
    const isBold = own.isBold || mode === FILLED_AND_STROKED;
    const isItalic = own.isItalic || Math.abs(a * c + b * d) > area * LEAST_SLANT;
    const colour = UNPAINTED.includes(mode) || paint.alpha === 0 ? null : onWhite(paint);
    const key = [own.fontName, sizePt, isBold, isItalic, colour].join();
    if (!indexes.has(key)) {
      indexes.set(key, styles.push({ ...own, sizePt, isBold, isItalic, colour }) - 1);
    }
    return indexes.get(key)!;
  }

  return { styles, indexOf };
}
