import type { Pdfium, Pointer } from '../pdfium';

// PDFium's numbers for the kinds of annotation that show text: FreeText, Stamp and Widget.
const WITH_TEXT = [3, 13, 20];
// Link and Popup, which show nothing on the page.
const UNSEEN = [2, 16];
const AS_ON_SCREEN = 0;
const FORM_OBJECT = 5;

export type KindTest = (subtype: number) => boolean;
export const showsText: KindTest = (subtype) => WITH_TEXT.includes(subtype);
export const isDrawn: KindTest = (subtype) => !UNSEEN.includes(subtype);

function hasAnnotation(pdfium: Pdfium, page: Pointer, isWanted: KindTest) {
  for (let index = pdfium.FPDFPage_GetAnnotCount(page) - 1; index >= 0; index--) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    if (isWanted(subtype)) return true;
  }
  return false;
}

/**
 * PDFium reads the text of a page's content alone. Where a page has an annotation that is wanted,
 * this makes them all part of that content, in memory. True if it did, which spoils the page for a
 * later loading.
 */
export function absorbAnnotations(
  pdfium: Pdfium,
  page: Pointer,
  form: Pointer,
  loadAgain: () => Pointer,
  isWanted: KindTest,
): boolean {
  if (!hasAnnotation(pdfium, page, isWanted)) return false;
  // Gives an appearance to each field that has only a value.
  pdfium.FORM_OnAfterLoadPage(page, form);
  pdfium.FORM_OnBeforeClosePage(page, form);

  pdfium.FPDF_GetPageBoundingBox(page, pdfium.scratch);
  const [left, top, right, bottom] = pdfium.pdfium.HEAPF32.subarray(pdfium.scratch / 4);
  // Flattening takes a page that inherits its boxes for a Letter one.
  pdfium.FPDFPage_SetMediaBox(page, left, bottom, right, top);
  pdfium.FPDFPage_SetCropBox(page, left, bottom, right, top);
  pdfium.FPDFPage_Flatten(page, AS_ON_SCREEN);

  // It also loses inherited fonts. So the page stays as first loaded, and gains only what is new.
  const flattened = loadAgain();
  const count = pdfium.FPDFPage_CountObjects(flattened);
  const last = pdfium.FPDFPage_GetObject(flattened, count - 1);
  const isNew =
    count !== pdfium.FPDFPage_CountObjects(page) &&
    pdfium.FPDFPageObj_GetType(last) === FORM_OBJECT;
  if (isNew && pdfium.FPDFPage_RemoveObject(flattened, last))
    pdfium.FPDFPage_InsertObject(page, last);
  pdfium.FPDF_ClosePage(flattened);
  return true;
}
