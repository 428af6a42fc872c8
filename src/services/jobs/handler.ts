import type { Sql } from '@/db/database';
import type { DocumentOrigin, DocumentType } from '@/domain/document';
import type { Job, JobRequest, JobStatus } from '@/domain/job';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { ExpectedFile } from '../library/checkOutput';

export interface JobContext {
  /** Reports to the job's card, and rejects once the user has cancelled. */
  task: Task;
  newOutputPath(type: DocumentType): StoredPath;
  /** For a working file, which is removed however the job ends. */
  newScratchPath(): StoredPath;
}

export interface JobOutput extends ExpectedFile {
  name: string;
}

export interface JobResult {
  outputs: JobOutput[];
  origin: DocumentOrigin;
  folderId: string | null;
  /** Puts the outputs in a new folder of this name, inside `folderId`. */
  newFolderName?: string;
  /** What was left out or replaced, for the card. */
  notes?: string[];
  sizeBeforeBytes?: Job['sizeBeforeBytes'];
  /** Rows that are the job's result, and land in the transaction that makes it done. */
  alongside?(tx: Sql): Promise<void>;
}

/** A cancelled job leaves no row, so `cancelled` is never stored. */
export type JobStep = JobStatus | 'cancelled';

/** What a tool gives the queue. The queue does the rest: space, order, checks, rows and cards. */
export interface JobHandler<Params = unknown> {
  estimateBytes(request: JobRequest<Params>): Promise<number>;
  run(job: Job<Params>, context: JobContext): Promise<JobResult>;
  /** Changes the tool's own rows, in the transaction that takes the job to `step`. */
  recordStep?(tx: Sql, job: Job<Params>, step: JobStep): Promise<void>;
  /** Called once that transaction is committed. */
  afterStep?(job: Job<Params>, step: JobStep): void;
}
