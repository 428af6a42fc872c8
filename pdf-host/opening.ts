import { loadFile, type ByteSource, type LoadedFile } from './file';
import type { Pdfium } from './pdfium';

// PDFium keeps all that it has read until the file is closed. Opening it afresh after this much
// keeps memory level through a long scroll.
const KEPT_BYTES = 32_000_000;

/** A file that is opened when it is first used, and again after each `close`. */
export function createOpening(pdfium: Pdfium, source: ByteSource) {
  let file: LoadedFile | undefined;
  let lastPageIndex = 0;

  function close() {
    file?.close();
    file = undefined;
  }

  function lend<Result>(pageIndex: number, work: (file: LoadedFile) => Result) {
    const isFull = file && file.bytesRead() > KEPT_BYTES && pageIndex !== lastPageIndex;
    if (isFull || file?.readFailure()) close();
    lastPageIndex = pageIndex;
    file ??= loadFile(pdfium, source);
    const result = work(file);
    const failure = file.readFailure();
    if (failure) throw failure;
    return result;
  }

  return { lend, close };
}
