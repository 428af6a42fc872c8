import type { PageRequest } from '@/domain/engine';
import { AppError, hasCode } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';
import type { PageText } from '@/domain/pageText';
import { PAGES_MEASURED_ON_OPENING } from '@/domain/ports/pdfReader';

import { drawPage, type PagePixels } from './draw';
import { DAMAGED, loadFile, type ByteSource, type LoadedFile, type LoadedPage } from './file';
import type { Pdfium } from './pdfium';
import { readPlainText, readText } from './text/readText';

export interface HostDocument {
  /** Past the pages that are measured on opening, each repeats the last. */
  pages: PageSize[];
  isSigned: boolean;
  measurePages(): PageSize[];
  draw(request: PageRequest): PagePixels;
  readText(pageIndex: number): PageText;
  readPlainTexts(firstPageIndex: number): string[];
  /** Frees all that PDFium holds. A later call opens the file afresh. */
  close(): void;
}

// PDFium keeps all that it has read until the file is closed. Opening it afresh after this much
// keeps memory level through a long scroll.
const KEPT_BYTES = 32_000_000;
// A page that is scrolled into view during a search waits for no longer than this.
const TEXT_BATCH_MS = 60;

export function openDocument(pdfium: Pdfium, source: ByteSource): HostDocument {
  let file: LoadedFile | undefined;
  let lastPageIndex = 0;

  function close() {
    file?.close();
    file = undefined;
  }

  function withFile<Result>(pageIndex: number, work: (file: LoadedFile) => Result) {
    const isFull = file && file.bytesRead() > KEPT_BYTES && pageIndex !== lastPageIndex;
    if (isFull || file?.readFailure()) close();
    lastPageIndex = pageIndex;
    file ??= loadFile(pdfium, source);
    const result = work(file);
    const failure = file.readFailure();
    if (failure) throw failure;
    return result;
  }

  /** Lends a page in which every script has a font. */
  function withPage<Result>(pageIndex: number, work: (page: LoadedPage) => Result) {
    const plan = withFile(pageIndex, ({ checkFonts }) => checkFonts(pageIndex));
    // PDFium keeps the fonts that it has chosen until the file is closed.
    if (plan) close();
    return withFile(pageIndex, ({ loadPage }) =>
      work(pdfium.substitutes.withPlan(plan ?? [], () => loadPage(pageIndex))),
    );
  }

  function measure(mostPages: number): PageSize[] {
    return withFile(lastPageIndex, ({ pageCount, sizeOfPage, readFailure }) => {
      const sizes: (PageSize | undefined)[] = [];
      let soundSize: PageSize | undefined;
      while (sizes.length < pageCount && (sizes.length < mostPages || !soundSize)) {
        sizes.push(sizeOfPage(sizes.length));
        soundSize ??= sizes.at(-1);
      }
      if (!soundSize) throw readFailure() ?? new AppError('cannotOpen', DAMAGED);
      // A damaged page keeps its place, so that the others keep their numbers.
      let last = soundSize;
      return Array.from({ length: pageCount }, (_, index) => (last = sizes[index] ?? last));
    });
  }

  function plainTextOf(pageIndex: number) {
    try {
      return withFile(pageIndex, ({ withBarePage }) =>
        withBarePage(pageIndex, (page) => readPlainText(pdfium, page)),
      );
    } catch (error) {
      // A damaged page shows nothing, and must not end a search of the others.
      if (hasCode(error, 'cannotOpen')) return '';
      throw error;
    }
  }

  try {
    const pages = measure(PAGES_MEASURED_ON_OPENING);
    return {
      pages,
      isSigned: withFile(0, ({ isSigned }) => isSigned()),
      measurePages: () => measure(Infinity),
      draw: (request) => withPage(request.pageIndex, (page) => drawPage(pdfium, page, request)),
      readText: (pageIndex) => withPage(pageIndex, ({ page }) => readText(pdfium, page)),
      readPlainTexts(firstPageIndex) {
        const deadline = performance.now() + TEXT_BATCH_MS;
        const texts = [plainTextOf(firstPageIndex)];
        while (firstPageIndex + texts.length < pages.length && performance.now() < deadline) {
          texts.push(plainTextOf(firstPageIndex + texts.length));
        }
        return texts;
      },
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
