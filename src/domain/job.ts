import type { Document, Folder, Timestamp } from './document';
import type { AppError } from './errors';

export type JobKind =
  | 'export'
  | 'convert'
  | 'merge'
  | 'split'
  | 'compress'
  | 'imagesToPdf'
  | 'ocr'
  | 'saveText'
  | 'searchable';
export type JobStatus = 'queued' | 'running' | 'done' | 'failed';

export interface JobRequest<Params = unknown> {
  kind: JobKind;
  /** What its card is called: the name of the file being made. */
  title: string;
  /** The documents or the scan that it reads. Erasing one of them erases the job. */
  inputIds: string[];
  /** Stored as JSON, so that Retry works after a restart. */
  params: Params;
}

export interface Job<Params = unknown> extends JobRequest<Params> {
  id: string;
  status: JobStatus;
  outputIds: string[];
  /** Set when the job made a folder for its outputs. */
  outputFolderId: string | null;
  /** What was left out or replaced, in the user's words. */
  notes: string[];
  /** The input's size, for a job whose point is to shrink it. */
  sizeBeforeBytes: number | null;
  error: AppError | null;
  createdAt: Timestamp;
  seenAt: Timestamp | null;
}

export interface JobCard extends Job {
  documents: Document[];
  folder: Folder | null;
}

export interface JobProgress {
  done: number;
  total: number;
  /** Names a second pass over the same pages. */
  stage?: string;
}
