import type { PageSize } from './geometry';
import type { PageBox, PageContent, PagePart, PagePicture } from './pageContent';
import type { PageText, TextPoint } from './pageText';

/** Part of a PDF page as it is shown, in points from its top left. */
export interface PageRegion extends PageSize {
  leftPt: number;
  topPt: number;
}

export interface PageRequest {
  pageIndex: number;
  /** The whole page when left out. */
  region?: PageRegion;
  widthPx: number;
}

export interface LinkQuery extends TextPoint {
  pageIndex: number;
  /** How far the point may lie from the link. */
  reachPt: number;
}

export type LinkTarget = { address: string } | { pageIndex: number; topPt: number };

export interface OpenPdf {
  /** One for each page. Past `PAGES_MEASURED_ON_OPENING` they are a guess: each repeats the last. */
  pages: PageSize[];
  /** It bears a digital signature, and not merely a field for one. */
  isSigned: boolean;
  /** Every page's true size. Where the guess was right, this is `pages` itself. */
  measurePages(): Promise<PageSize[]>;
  /** A `data:` address of the picture, so that what is read leaves nothing on the disk. */
  renderPage(request: PageRequest): Promise<string>;
  readText(pageIndex: number): Promise<PageText>;
  /** The `text` alone of this page, and of as many after it as can be read in a moment. */
  readPlainTexts(firstPageIndex: number): Promise<string[]>;
  /** Where the nearest link leads. Nothing is followed. */
  findLink(query: LinkQuery): Promise<LinkTarget | null>;
  /** Where a page's pictures show. It decodes none of them. */
  readPictureBoxes(pageIndex: number): Promise<PageRegion[]>;
  /** All that a page is made of, with its filled fields and marks. */
  readContent(pageIndex: number): Promise<PageContent>;
  /** A `data:` address of a JPEG or a PNG. Null where those objects draw nothing. */
  drawPart(pageIndex: number, part: PagePart): Promise<string | null>;
  /** What a scanned page shows besides these words, cut out on white. */
  drawRemains(pageIndex: number, words: PageBox[]): Promise<PagePicture[]>;
  close(): Promise<void>;
}
