import type { Sql } from '@/db/database';
import { deleteFolderIfEmpty } from '@/db/folders';
import { selectJobsOn, selectUnfinishedJobs } from '@/db/jobs';
import { AppError } from '@/domain/errors';

import type { Ledger } from './ledger';

/** At start-up nothing is running, so a job that says it is was killed with the app. */
export async function failUnfinishedJobs(sql: Sql, ledger: Ledger): Promise<void> {
  const error = new AppError(
    'interrupted',
    'Deckle was closed while it was working. Nothing was lost.',
  );
  for (const job of await selectUnfinishedJobs(sql)) await ledger.end(job, error);
}

/** Turns the green card of a file that a power cut tore into a failed one, with Retry. */
export async function failJobThatMade(tx: Sql, ledger: Ledger, documentId: string): Promise<void> {
  const error = new AppError('interrupted', 'Your phone switched off before this was fully saved.');
  for (const job of await selectJobsOn(tx, [documentId])) {
    if (!job.outputIds.includes(documentId)) continue;
    await ledger.record(tx, job, 'failed', error);
    if (job.outputFolderId) await deleteFolderIfEmpty(tx, job.outputFolderId);
  }
}
