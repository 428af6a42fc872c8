import type { DocumentType } from './document';
import { AppError } from './errors';
import type { ReadTerms } from './ocr';
import type { StoredPath } from './ports/files';
import type { Task } from './task';
import type { ToolInput, ToolOutcome } from './tools';

/** What each kind of file can become. */
export const CONVERSIONS = { docx: 'pdf', pptx: 'pdf', xlsx: 'pdf', pdf: 'docx' } as const;
export type ConvertibleType = keyof typeof CONVERSIONS;

export const isConvertible = (type: DocumentType): type is ConvertibleType => type in CONVERSIONS;

export const unconvertibleError = () =>
  new AppError(
    'unsupportedType',
    'Deckle converts Word, Excel and PowerPoint files to PDF, and PDFs to Word.',
  );

export interface ConvertRequest extends ToolInput {
  type: ConvertibleType;
  /** For a workbook: shrinks each sheet to one page's width, whatever its own scaling. */
  fitsWidth: boolean;
  /** For a PDF: how its scanned pages are read. */
  reading?: ReadTerms;
}

export interface Converted extends ToolOutcome {
  /** Of a PDF that was written. */
  pageCount?: number;
}

export interface ConvertEngine {
  convert(source: ConvertRequest, target: StoredPath, task: Task): Promise<Converted>;
}
