import { AppError } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';

import { planSubstitutions } from './fonts/plan';
import type { Pdfium, Pointer } from './pdfium';
import { absorbAnnotations, showsText } from './text/annotations';

/** PDFium asks for the parts of a file that it needs, and cannot wait for them. */
export interface ByteSource {
  sizeBytes: number;
  readInto(target: Uint8Array, offset: number): void;
}

export const sourceOfBytes = (bytes: Uint8Array): ByteSource => ({
  sizeBytes: bytes.length,
  readInto: (target, offset) => target.set(bytes.subarray(offset, offset + target.length)),
});

export interface LoadedPage {
  page: Pointer;
  form: Pointer;
}

export const DAMAGED = 'It is damaged, or is not a PDF.';
const REASON_BY_PDFIUM_ERROR: Record<number, string> = {
  4: 'It needs a password.',
  5: 'It is locked with a kind of protection that Deckle cannot read.',
};

// A loaded page keeps its decoded pictures, which makes zooming quick. Two share the screen.
const LOADED_PAGES = 2;
// PDFium frees a font with the last page that uses it, and reading one again costs more than a page.
export const FLAT_PAGES = 4;
const FILE_ACCESS_BYTES = 12;

/** One opening of a file in PDFium. It owns every handle, and `close` frees them all. */
export function loadFile(pdfium: Pdfium, source: ByteSource) {
  const runtime = pdfium.pdfium;
  const { malloc, free } = runtime.wasmExports;
  const loadedPages = new Map<number, Pointer>();
  const earlierFontRequests = pdfium.substitutes.requestCount();
  const flatPages: Pointer[] = [];
  const spoiledPages = new Set<number>();
  let bytesRead = 0;
  let readFailure: AppError | undefined;

  const readBlock = runtime.addFunction(
    (_: Pointer, offset: number, target: Pointer, length: number) => {
      // An exception must not unwind through PDFium, which would be left half way through a call.
      try {
        source.readInto(runtime.HEAPU8.subarray(target, target + length), offset);
        bytesRead += length;
        return 1;
      } catch (error) {
        readFailure = new AppError('readerFailed', 'The file could not be read. Try again.', error);
        return 0;
      }
    },
    'iiiii',
  );
  const fileAccess = malloc(FILE_ACCESS_BYTES);
  runtime.HEAPU32.set([source.sizeBytes, readBlock, 0], fileAccess / 4);

  function releaseSource() {
    free(fileAccess);
    runtime.removeFunction(readBlock);
  }

  const document = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  if (!document) {
    const reason = REASON_BY_PDFIUM_ERROR[pdfium.FPDF_GetLastError()] ?? DAMAGED;
    releaseSource();
    throw readFailure ?? new AppError('cannotOpen', reason);
  }
  // Mending a broken index reads the whole file, but keeps none of it.
  bytesRead = 0;
  // Filled fields are drawn only through a form environment. This one has no callbacks, so a
  // document's actions have nothing to call.
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);

  function closePage([pageIndex, page]: [number, Pointer]) {
    pdfium.FORM_OnBeforeClosePage(page, form);
    pdfium.FPDF_ClosePage(page);
    loadedPages.delete(pageIndex);
  }

  function openPage(pageIndex: number) {
    const page = pdfium.FPDF_LoadPage(document, pageIndex);
    if (page) return page;
    throw readFailure ?? new AppError('cannotOpen', `Page ${pageIndex + 1} is damaged.`);
  }

  function loadPage(pageIndex: number): LoadedPage {
    let page = loadedPages.get(pageIndex);
    if (!page) {
      if (loadedPages.size >= LOADED_PAGES) closePage([...loadedPages][0]);
      page = openPage(pageIndex);
      pdfium.FORM_OnAfterLoadPage(page, form);
    }
    loadedPages.delete(pageIndex);
    loadedPages.set(pageIndex, page);
    return { page, form };
  }

  return {
    pageCount: pdfium.FPDF_GetPageCount(document),
    /** Since the file was opened. */
    bytesRead: () => bytesRead,
    /** PDFium leaves out what it could not read, so a result counts only while this is unset. */
    readFailure: () => readFailure,

    /** Reads the page's dictionary, and none of its content. Undefined for a damaged page. */
    sizeOfPage(pageIndex: number): PageSize | undefined {
      if (!pdfium.FPDF_GetPageSizeByIndexF(document, pageIndex, pdfium.scratch)) return undefined;
      const [widthPt, heightPt] = runtime.HEAPF32.subarray(pdfium.scratch / 4);
      return widthPt > 0 && heightPt > 0 ? { widthPt, heightPt } : undefined;
    },

    /** PDFium also counts the fields that are still waiting for their signature. */
    isSigned: () =>
      Array.from({ length: pdfium.FPDF_GetSignatureCount(document) }, (_, index) =>
        pdfium.FPDF_GetSignatureObject(document, index),
      ).some((signature) => pdfium.FPDFSignatureObj_GetContents(signature, 0, 0) > 0),

    loadPage,

    /** Keeps no page loaded, as one that is has had its fonts checked. */
    withPage<Result>(pageIndex: number, read: (document: Pointer, page: Pointer) => Result) {
      const loaded = loadedPages.get(pageIndex);
      const page = loaded ?? openPage(pageIndex);
      try {
        return read(document, page);
      } finally {
        if (!loaded) pdfium.FPDF_ClosePage(page);
      }
    },

    /** Loads a page, and gives the fonts that it should have had. Null if it has them. */
    checkFonts(pageIndex: number) {
      if (loadedPages.has(pageIndex)) return null;
      const { page } = loadPage(pageIndex);
      const lacksFonts = pdfium.substitutes.requestCount() > earlierFontRequests;
      return lacksFonts ? planSubstitutions(pdfium, document, page) : null;
    },

    /** A page whose content has taken in its fields and comments. It outlasts `FLAT_PAGES` more. */
    loadFlatPage(
      pageIndex: number,
      isWanted = showsText,
      readFirst?: (document: Pointer, page: Pointer) => void,
    ): Pointer {
      flatPages.splice(FLAT_PAGES).forEach((page) => pdfium.FPDF_ClosePage(page));
      flatPages.unshift(openPage(pageIndex));
      readFirst?.(document, flatPages[0]);
      if (absorbAnnotations(pdfium, flatPages[0], form, () => openPage(pageIndex), isWanted)) {
        spoiledPages.add(pageIndex);
      }
      return flatPages[0];
    },

    /** Such a page can be loaded again only from a fresh opening. */
    isSpoiled: (pageIndex: number) => spoiledPages.has(pageIndex),

    close() {
      [...loadedPages].forEach(closePage);
      flatPages.forEach((page) => pdfium.FPDF_ClosePage(page));
      pdfium.PDFiumExt_ExitFormFillEnvironment(form);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      pdfium.FPDF_CloseDocument(document);
      releaseSource();
    },
  };
}

export type LoadedFile = ReturnType<typeof loadFile>;
