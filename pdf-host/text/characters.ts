import type { Pdfium, Pointer } from '../pdfium';

export interface Characters {
  textPage: Pointer;
  /** A code point for each of PDFium's character numbers. */
  codes: number[];
}

const LAST_CODE_POINT = 0x10ffff;

export function withTextPage<Result>(
  pdfium: Pdfium,
  page: Pointer,
  read: (characters: Characters) => Result,
): Result {
  const textPage = pdfium.FPDFText_LoadPage(page);
  try {
    const codes: number[] = [];
    const count = pdfium.FPDFText_CountChars(textPage);
    for (let index = 0; index < count; index++) {
      const code = pdfium.FPDFText_GetUnicode(textPage, index);
      codes.push(code >= 0 && code <= LAST_CODE_POINT ? code : 0);
    }
    return read({ textPage, codes });
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
