import type { LinkQuery, LinkTarget, PageRegion, PageRequest } from '@/domain/openPdf';
import { AppError, hasCode } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';
import type { PageText } from '@/domain/pageText';
import { PAGES_MEASURED_ON_OPENING } from '@/domain/ports/pdfReader';

import { type ContentReader, createContentReader, readPictureBoxes } from './content/contentReader';
import { drawPage, type PagePixels } from './draw';
import { DAMAGED, type ByteSource } from './file';
import { findLink } from './findLink';
import { createOpening } from './opening';
import type { Pdfium, Pointer } from './pdfium';
import { readPlainText, readText } from './text/readText';

export interface HostDocument extends ContentReader {
  /** Past the pages that are measured on opening, each repeats the last. */
  pages: PageSize[];
  isSigned: boolean;
  measurePages(): PageSize[];
  draw(request: PageRequest): PagePixels;
  readText(pageIndex: number): PageText;
  readPlainTexts(firstPageIndex: number): string[];
  findLink(query: LinkQuery): LinkTarget | null;
  readPictureBoxes(pageIndex: number): PageRegion[];
  /** Frees all that PDFium holds. A later call opens the file afresh. */
  close(): void;
}

// A page that is scrolled into view during a search waits for no longer than this.
const TEXT_BATCH_MS = 60;

export function openDocument(pdfium: Pdfium, source: ByteSource): HostDocument {
  const forDrawing = createOpening(pdfium, source);
  // Reading a page's text changes the page, which must not show.
  const forText = createOpening(pdfium, source);
  const contentReader = createContentReader(pdfium, source);

  function close() {
    forDrawing.close();
    forText.close();
    contentReader.close();
  }

  function readWith<Result>(read: (pdfium: Pdfium, page: Pointer) => Result, pageIndex: number) {
    if (forText.lend(pageIndex, ({ isSpoiled }) => isSpoiled(pageIndex))) forText.close();
    return forText.lend(pageIndex, ({ loadFlatPage }) => read(pdfium, loadFlatPage(pageIndex)));
  }

  function draw(request: PageRequest) {
    const { pageIndex } = request;
    const plan = forDrawing.lend(pageIndex, ({ checkFonts }) => checkFonts(pageIndex));
    // PDFium keeps the fonts that it has chosen until the file is closed.
    if (plan) forDrawing.close();
    return forDrawing.lend(pageIndex, ({ loadPage }) => {
      const page = pdfium.substitutes.withPlan(plan ?? [], () => loadPage(pageIndex));
      return drawPage(pdfium, page, request);
    });
  }

  function measure(mostPages: number): PageSize[] {
    return forDrawing.lend(0, ({ pageCount, sizeOfPage, readFailure }) => {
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
      return readWith(readPlainText, pageIndex);
    } catch (error) {
      // A damaged page shows nothing, and must not end a search of the others.
      if (hasCode(error, 'cannotOpen')) return '';
      throw error;
    }
  }

  try {
    const pages = measure(PAGES_MEASURED_ON_OPENING);
    return {
      ...contentReader,
      pages,
      isSigned: forDrawing.lend(0, ({ isSigned }) => isSigned()),
      measurePages: () => measure(Infinity),
      draw,
      readText: (pageIndex) => readWith(readText, pageIndex),
      findLink: (query) =>
        forDrawing.lend(query.pageIndex, (file) => findLink(pdfium, file, query)),
      readPictureBoxes: (pageIndex) => readWith(readPictureBoxes, pageIndex),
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
