import { AppError } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';

import type { Pdfium, Pointer } from './pdfium';

/** PDFium asks for the parts of a file that it needs, and cannot wait for them. */
export interface ByteSource {
  sizeBytes: number;
  readInto(target: Uint8Array, offset: number): void;
}

export interface LoadedPage {
  page: Pointer;
  form: Pointer;
}

const DAMAGED = 'It is damaged, or is not a PDF.';
const REASON_BY_PDFIUM_ERROR: Record<number, string> = {
  4: 'It needs a password.',
  5: 'It is locked with a kind of protection that Deckle cannot read.',
};

// A loaded page keeps its decoded pictures, which makes zooming quick. Two share the screen.
const LOADED_PAGES = 2;
const FILE_ACCESS_BYTES = 12;
const PAGE_SIZE_BYTES = 8;

/** One opening of a file in PDFium. It owns every handle, and `close` frees them all. */
export function loadFile(pdfium: Pdfium, source: ByteSource) {
  const runtime = pdfium.pdfium;
  const { malloc, free } = runtime.wasmExports;
  const loadedPages = new Map<number, Pointer>();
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

  return {
    /** Since the file was opened. */
    bytesRead: () => bytesRead,
    /** PDFium leaves out what it could not read, so a result counts only while this is unset. */
    readFailure: () => readFailure,

    /** Reads each page's dictionary, and none of its content. */
    measurePages(): PageSize[] {
      const size = malloc(PAGE_SIZE_BYTES);
      const sizes = Array.from({ length: pdfium.FPDF_GetPageCount(document) }, (_, pageIndex) => {
        if (!pdfium.FPDF_GetPageSizeByIndexF(document, pageIndex, size)) return undefined;
        const [widthPt, heightPt] = runtime.HEAPF32.subarray(size / 4, size / 4 + 2);
        return widthPt > 0 && heightPt > 0 ? { widthPt, heightPt } : undefined;
      });
      free(size);
      const soundSize = sizes.find(Boolean);
      if (readFailure || !soundSize) throw readFailure ?? new AppError('cannotOpen', DAMAGED);
      // A damaged page keeps its place, so that the others keep their numbers.
      return sizes.map((pageSize) => pageSize ?? soundSize);
    },

    loadPage(pageIndex: number): LoadedPage {
      let page = loadedPages.get(pageIndex);
      if (!page) {
        if (loadedPages.size >= LOADED_PAGES) closePage([...loadedPages][0]);
        page = pdfium.FPDF_LoadPage(document, pageIndex);
        if (!page) {
          throw readFailure ?? new AppError('cannotOpen', `Page ${pageIndex + 1} is damaged.`);
        }
        pdfium.FORM_OnAfterLoadPage(page, form);
      }
      loadedPages.delete(pageIndex);
      loadedPages.set(pageIndex, page);
      return { page, form };
    },

    close() {
      [...loadedPages].forEach(closePage);
      pdfium.PDFiumExt_ExitFormFillEnvironment(form);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      pdfium.FPDF_CloseDocument(document);
      releaseSource();
    },
  };
}

export type LoadedFile = ReturnType<typeof loadFile>;
