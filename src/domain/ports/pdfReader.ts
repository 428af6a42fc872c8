import type { OpenPdf } from '../openPdf';
import { AppError } from '../errors';
import type { PageSize, PixelSize } from '../geometry';
import type { StoredPath } from './files';

export interface PdfReader {
  /**
   * Rejects a locked or damaged file with `cannotOpen`, and an absent one with `missing`.
   * Any call may reject with `readerFailed`; the document stays open, and the call can be repeated.
   */
  open(path: StoredPath): Promise<OpenPdf>;
}

/** Measuring all of a long document would keep its first page waiting. */
export const PAGES_MEASURED_ON_OPENING = 64;

export const missingFileError = () => new AppError('missing', 'It is no longer on this phone.');
export const closedPdfError = () => new AppError('cancelled', 'The document was closed.');

/** How every picture from `renderPage` begins. */
export const RENDER_PREFIX = 'data:image/jpeg;base64,';

// 32 MB as a bitmap, and twice the pixels of the sharpest phone screen.
const MAX_RENDER_PIXELS = 8_000_000;
// The largest texture that every phone's graphics chip takes.
const MAX_RENDER_SIDE_PX = 4096;

/** The size that an area comes out at: the width asked for, or less where that is too large. */
export function renderSizeOf({ widthPt, heightPt }: PageSize, askedWidthPx: number): PixelSize {
  const pxPerPt = Math.min(
    askedWidthPx / widthPt,
    MAX_RENDER_SIDE_PX / Math.max(widthPt, heightPt),
    Math.sqrt(MAX_RENDER_PIXELS / (widthPt * heightPt)),
  );
  const toPx = (lengthPt: number) => Math.max(1, Math.round(lengthPt * pxPerPt));
  return { widthPx: toPx(widthPt), heightPx: toPx(heightPt) };
}
