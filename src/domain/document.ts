import type { StoredPath } from './ports/files';

export type DocumentType = 'pdf' | 'docx' | 'xlsx' | 'pptx' | 'txt' | 'jpeg' | 'png';
export type DocumentOrigin = 'import' | 'scan' | 'ocr' | 'convert' | 'tool' | 'edit';

/** Milliseconds since 1970, UTC. */
export type Timestamp = number;

export interface Document {
  id: string;
  /** Without an extension: `type` says what the file is. */
  name: string;
  type: DocumentType;
  path: StoredPath;
  thumbnailPath: StoredPath | null;
  folderId: string | null;
  sizeBytes: number;
  pageCount: number | null;
  /** Why the file cannot be opened, in the user's words. */
  warning: string | null;
  isFavorite: boolean;
  hasMarks: boolean;
  hasDraft: boolean;
  createdAt: Timestamp;
  modifiedAt: Timestamp;
  lastOpenedAt: Timestamp | null;
  deletedAt: Timestamp | null;
  origin: DocumentOrigin;
}

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface ListedFolder extends Folder {
  /** The documents and folders directly inside it. */
  itemCount: number;
}

interface FileKind {
  extension: string;
  mimeType: string;
}

const OFFICE_MIME = 'application/vnd.openxmlformats-officedocument';

export const FILE_KINDS: Record<DocumentType, FileKind> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  docx: { extension: 'docx', mimeType: `${OFFICE_MIME}.wordprocessingml.document` },
  xlsx: { extension: 'xlsx', mimeType: `${OFFICE_MIME}.spreadsheetml.sheet` },
  pptx: { extension: 'pptx', mimeType: `${OFFICE_MIME}.presentationml.presentation` },
  txt: { extension: 'txt', mimeType: 'text/plain' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  png: { extension: 'png', mimeType: 'image/png' },
};
