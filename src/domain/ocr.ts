import type { DocumentType, Timestamp } from './document';
import type { PageRecipe, PreparedPage } from './engine';
import type { OpenPdf, PageRegion } from './openPdf';
import type { PageText } from './pageText';
import type { StoredPath } from './ports/files';
import type { Script } from './ports/recogniser';
import type { Task } from './task';
import type { ToolInput, ToolOutcome } from './tools';

export const READABLE_TYPES: DocumentType[] = ['pdf', 'jpeg', 'png'];
export const NO_TEXT_FOUND = 'No text found';

/** Its box is as high as its line, and is turned clockwise about its own top left corner. */
export interface ReadWord extends PageRegion {
  text: string;
  angleDeg: number;
  /** It is the PDF's own text, and was not recognised. */
  isOwn?: boolean;
}

/** A paragraph of running text, or one row of a table or a receipt. */
export interface ReadParagraph {
  lines: ReadWord[][];
  /** What parts it from the one before. With `nothing`, it carries on from the foot of a column. */
  after: 'gap' | 'lineBreak' | 'nothing';
}

/** Holds what was read from a document's scanned pages, so that none is read twice. */
export interface PageKeeper {
  recall(pageIndex: number): Promise<ReadParagraph[] | null>;
  keep(pageIndex: number, paragraphs: ReadParagraph[]): Promise<void>;
}

export interface ReadTerms {
  script: Script;
  keeper?: PageKeeper;
}

export interface PageQuestion {
  /** The page's own text, where the caller has read it already. */
  own?: PageText;
  /** The page turned out to be a scan that has not been read, so the answer will take a while. */
  onRecognising?(): void;
}

/** What the OCR tool last gave for a document. */
export interface Reading {
  documentId: string;
  script: Script;
  /** As in "1-3, 5". Null for the whole document. */
  pages: string | null;
  /** What could not be read, in the user's words. */
  note: string | null;
  createdAt: Timestamp;
  text: string;
}

/** The page as it is exported, and the recipe by which it is drawn again to be read. */
export interface SearchablePage {
  print: PreparedPage;
  recipe: PageRecipe;
}

export interface OcrEngine {
  /** Reads a JPEG or PNG: the page that it shows, or else all of it. */
  ocr(path: StoredPath, terms: ReadTerms, task: Task): Promise<string>;
  /** A line of the text is a paragraph, and an empty line is a gap or a new page. */
  readPdfPages(
    path: StoredPath,
    pageIndexes: number[],
    terms: ReadTerms,
    task: Task,
  ): Promise<ToolOutcome & { text: string }>;
  /** Null for a page whose own text is all that there is to read. */
  readScannedPage(
    pdf: OpenPdf,
    pageIndex: number,
    terms: ReadTerms & PageQuestion,
    task: Task,
  ): Promise<ReadParagraph[] | null>;
  /** Writes nothing when no page gains a word. */
  makeSearchable(
    input: ToolInput,
    terms: ReadTerms,
    target: StoredPath,
    task: Task,
  ): Promise<ToolOutcome & { outcome: 'written' | 'hadText' | 'noText' }>;
  /** A page that cannot be read goes without its words, and the notes say so. */
  assembleSearchableScan(
    pages: SearchablePage[],
    script: Script,
    target: StoredPath,
    task: Task,
  ): Promise<ToolOutcome>;
  writeText(text: string, type: 'txt' | 'docx', target: StoredPath, task: Task): Promise<void>;
}
