import type { Sql } from '@/db/database';
import { deleteJob, updateJobStatus } from '@/db/jobs';
import { AppError } from '@/domain/errors';
import type { Job, JobKind } from '@/domain/job';

import type { Core } from '../core';
import type { JobHandler, JobStep } from './handler';

export type Ledger = ReturnType<typeof createLedger>;

/** Moves a job from status to status, and its handler's rows with it. */
export function createLedger({ db, changes }: Core) {
  const handlers = new Map<JobKind, JobHandler>();
  // On a full disk even a failure cannot be written down. Its card must show it all the same.
  const unwrittenFailures = new Map<string, AppError>();

  async function record(tx: Sql, job: Job, step: JobStep, error?: AppError) {
    if (step === 'cancelled') await deleteJob(tx, job.id);
    else await updateJobStatus(tx, job.id, step, error);
    await handlers.get(job.kind)?.recordStep?.(tx, job, step);
  }

  function announce(job: Job, step: JobStep) {
    unwrittenFailures.delete(job.id);
    handlers.get(job.kind)?.afterStep?.(job, step);
    changes.emit('jobs');
  }

  async function move(job: Job, step: JobStep, error?: AppError) {
    await db.transaction((tx) => record(tx, job, step, error));
    announce(job, step);
  }

  return {
    record,
    announce,
    move,

    /** Never rejects. */
    async end(job: Job, error: AppError): Promise<void> {
      await move(job, error.code === 'cancelled' ? 'cancelled' : 'failed', error).catch(() => {
        unwrittenFailures.set(job.id, error);
        changes.emit('jobs');
      });
    },

    async saveUnwrittenFailure(job: Job): Promise<void> {
      const error = unwrittenFailures.get(job.id);
      if (error) await move(job, 'failed', error);
    },

    /** The job as it really stands. */
    current(job: Job): Job {
      const error = unwrittenFailures.get(job.id);
      return error ? { ...job, status: 'failed', error } : job;
    },

    register<Params>(kind: JobKind, handler: JobHandler<Params>): void {
      handlers.set(kind, handler);
    },

    handlerOf(kind: JobKind): JobHandler {
      const handler = handlers.get(kind);
      if (handler) return handler;
      throw new AppError('unexpected', 'This cannot be tried again. Dismiss it and start over.');
    },
  };
}
