import type { DocumentType } from './document';
import type { StoredPath } from './ports/files';
import type { OpenWorkbook, SheetEdit } from './sheet';
import type { OpenPresentation, SlideEdit } from './slides';
import type { Task } from './task';
import type { OpenWordDocument, WordEdit } from './word';

export const OFFICE_TYPES = ['docx', 'xlsx', 'pptx'] as const;
export type OfficeType = (typeof OFFICE_TYPES)[number];

export const isOfficeType = (type: DocumentType): type is OfficeType =>
  OFFICE_TYPES.some((one) => one === type);

/** An edit that has been checked. Steps are reverted last first, and a reverted one can be applied again. */
export interface Step {
  apply(task: Task): Promise<void>;
  revert(task: Task): Promise<void>;
}

/**
 * An Office file in memory. An `Edit` is stored as JSON, and a draft is the library's file with its
 * edits played again. So an edit holds all that decides its result, such as the year of a typed date.
 */
export interface Editable<Edit> {
  /** Changes nothing. Rejects an edit that cannot be made with `cannotEdit`; null if it changes nothing. */
  prepare(edit: Edit, task: Task): Promise<Step | null>;
  /** Writes the file as it stands. It stays open, and later edits fit the written file too. */
  write(target: StoredPath, task: Task): Promise<void>;
}

export interface OfficeFiles {
  docx: OpenWordDocument;
  xlsx: OpenWorkbook;
  pptx: OpenPresentation;
}

export interface OfficeEdits {
  docx: WordEdit;
  xlsx: SheetEdit;
  pptx: SlideEdit;
}

export interface OfficeEngine {
  /** Rejects a damaged, locked or oversized file with `cannotOpen`. It never reads `path` again. */
  openOffice<Type extends OfficeType>(
    type: Type,
    path: StoredPath,
    task: Task,
  ): Promise<OfficeFiles[Type]>;
  /** Its words in pieces of a few pages, for the Library's search. A deck has a piece for each slide. */
  readOfficeTexts(
    type: OfficeType,
    path: StoredPath,
    mostLength: number,
    task: Task,
  ): Promise<string[]>;
  writeBlank(type: OfficeType, target: StoredPath, task: Task): Promise<void>;
}
