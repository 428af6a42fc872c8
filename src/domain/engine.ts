import type { ConvertEngine } from './convert';
import type { DocumentType } from './document';
import type { Corners, PageSize, PixelSize } from './geometry';
import type { MarksEngine } from './marks';
import type { OcrEngine } from './ocr';
import type { OfficeEngine } from './office';
import type { OpenPdf } from './openPdf';
import type { StoredPath } from './ports/files';
import type { Detection, ScanFilter, ScanOutput, ScanPage } from './scan';
import type { Task } from './task';
import type { TextFileEngine } from './textFile';
import type { ToolsEngine } from './tools';

/** All that decides how a scan page comes out. */
export type PageRecipe = Pick<
  ScanPage,
  'sourcePath' | 'sourceSize' | 'corners' | 'rotation' | 'filter'
>;

/** A finished JPEG or PNG file, or the encoded picture of one PDF page. */
export interface PreparedPage extends PixelSize, PageSize {
  path: StoredPath;
  sizeBytes: number;
  encoding: 'jpeg' | 'png' | 'ccitt';
}

export interface PreviewRequest {
  /** The page's working copy, from `reducePhoto`. */
  photoPath: StoredPath;
  corners: Corners;
  /** Written in order. They share one crop and one estimate of the light. */
  targets: { filter: ScanFilter; path: StoredPath }[];
  onWritten(filter: ScanFilter, size: PixelSize): void;
}

export interface FileFacts {
  type: DocumentType;
  pageCount: number | null;
  /** Set when the file is of a known type but cannot be opened. */
  warning: string | null;
}

/** Documents in, documents out. Every failure is an `AppError`. */
export interface Engine
  extends ToolsEngine, MarksEngine, TextFileEngine, OcrEngine, OfficeEngine, ConvertEngine {
  /** Checks a shot or picked picture, and writes it upright and without metadata. */
  takePhotoIn(input: StoredPath, target: StoredPath): Promise<PixelSize>;
  /** Writes the small working copy that detection and previews read. */
  reducePhoto(source: StoredPath, target: StoredPath): Promise<PixelSize>;
  detectCorners(photoPath: StoredPath, task: Task): Promise<Detection>;
  /** Writes screen-sized pictures of a page. They are unrotated: the screen turns them. */
  previewScanPage(request: PreviewRequest, task: Task): Promise<void>;
  /** Renders a page at full size, from its source photo. */
  prepareScanPage(
    page: PageRecipe,
    output: ScanOutput,
    target: StoredPath,
    task: Task,
  ): Promise<PreparedPage>;
  /** A guess at `prepareScanPage`'s size in bytes, without reading the photo. */
  estimateScanPage(page: PageRecipe, output: ScanOutput): number;
  assembleScanPdf(pages: PreparedPage[], target: StoredPath, task: Task): Promise<void>;
  /** Types a file by its content and opens it. Rejects a type that Deckle does not take. */
  inspect(path: StoredPath): Promise<FileFacts>;
  openPdf(path: StoredPath): Promise<OpenPdf>;
  /** Writes a small JPEG of the first page. False for a type that has none. */
  makeThumbnail(path: StoredPath, type: DocumentType, target: StoredPath): Promise<boolean>;
}
