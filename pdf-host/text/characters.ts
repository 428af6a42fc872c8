import type { Pdfium, Pointer } from '../pdfium';

export interface Characters {
  textPage: Pointer;
  /** A code point for each of PDFium's character numbers. */
  codes: number[];
}

/** PDFium's numbers of a line's characters, with `SPACE` between its words. */
export type Line = number[];
export const SPACE = -1;
// PDFium puts this for a hyphen that ends a line, and gives no line break after it.
export const LINE_END_HYPHEN = 2;

const LAST_CODE_POINT = 0x10ffff;
const SAMPLED_CHARACTERS = 15;

/** The quarter turns of the page that would set most of its text upright. */
function uprightRotation(pdfium: Pdfium, textPage: Pointer) {
  const count = pdfium.FPDFText_CountChars(textPage);
  const votes = [0, 0, 0, 0];
  for (let index = 0; index < count; index += Math.ceil(count / SAMPLED_CHARACTERS)) {
    if (pdfium.FPDFText_IsGenerated(textPage, index)) continue;
    pdfium.FPDFText_GetMatrix(textPage, index, pdfium.scratch);
    const [a, b] = pdfium.pdfium.HEAPF32.subarray(pdfium.scratch / 4);
    votes[(Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4]++;
  }
  return votes.indexOf(Math.max(...votes));
}

/** PDFium orders text as if it stood upright on the screen, and jumbles it where it does not. */
function loadTextPage(pdfium: Pdfium, page: Pointer) {
  const asShown = pdfium.FPDFText_LoadPage(page);
  const [shown, upright] = [pdfium.FPDFPage_GetRotation(page), uprightRotation(pdfium, asShown)];
  if (upright === shown) return asShown;
  pdfium.FPDFText_ClosePage(asShown);
  pdfium.FPDFPage_SetRotation(page, upright);
  const textPage = pdfium.FPDFText_LoadPage(page);
  pdfium.FPDFPage_SetRotation(page, shown);
  return textPage;
}

export function withTextPage<Result>(
  pdfium: Pdfium,
  page: Pointer,
  read: (characters: Characters) => Result,
): Result {
  const textPage = loadTextPage(pdfium, page);
  try {
    // The package's wrapper costs many times more than this call itself.
    const { FPDFText_GetUnicode } = pdfium.pdfium.wasmExports;
    const codes: number[] = [];
    const count = pdfium.FPDFText_CountChars(textPage);
    for (let index = 0; index < count; index++) {
      const code = FPDFText_GetUnicode(textPage, index);
      codes.push(code >= 0 && code <= LAST_CODE_POINT ? code : 0);
    }
    return read({ textPage, codes });
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
