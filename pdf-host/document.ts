import type { PageRequest } from '@/domain/engine';
import type { PageSize } from '@/domain/geometry';

import { drawPage, type PagePixels } from './draw';
import { loadFile, type ByteSource, type LoadedFile } from './file';
import type { Pdfium } from './pdfium';

export interface HostDocument {
  pages: PageSize[];
  draw(request: PageRequest): PagePixels;
  close(): void;
}

// PDFium keeps all that it has read until the file is closed. Opening it afresh after this much
// keeps memory level through a long scroll.
const KEPT_BYTES = 32_000_000;

export function openDocument(pdfium: Pdfium, source: ByteSource): HostDocument {
  let file: LoadedFile | undefined = loadFile(pdfium, source);
  let lastPageIndex = 0;
  let pages: PageSize[];

  function close() {
    file?.close();
    file = undefined;
  }

  function fileFor(pageIndex: number) {
    const isFull = file && file.bytesRead() > KEPT_BYTES && pageIndex !== lastPageIndex;
    if (isFull || file?.readFailure()) close();
    lastPageIndex = pageIndex;
    return (file ??= loadFile(pdfium, source));
  }

  try {
    pages = file.measurePages();
  } catch (error) {
    close();
    throw error;
  }

  return {
    pages,
    close,
    draw(request) {
      const { pageIndex } = request;
      const { loadPage, readFailure } = fileFor(pageIndex);
      const pixels = drawPage(pdfium, loadPage(pageIndex), pages[pageIndex], request);
      const failure = readFailure();
      if (failure) throw failure;
      return pixels;
    },
  };
}
