import { selectDocumentsById } from '@/db/documents';
import { selectFolder } from '@/db/folders';
import { insertJob, markJobSeen, selectJob, selectUnseenJobs } from '@/db/jobs';
import { toAppError } from '@/domain/errors';
import type { Job, JobCard, JobRequest } from '@/domain/job';

import type { Core } from '../core';
import type { Thumbnails } from '../library/thumbnails';
import { requireSpaceFor } from '../storage/space';
import type { Ledger } from './ledger';
import { createQueue } from './queue';

export type Jobs = ReturnType<typeof createJobs>;

/** A green card whose files have all been deleted has nothing to open. */
const isWorthShowing = ({ status, outputIds, documents }: JobCard) =>
  status !== 'done' || outputIds.length === 0 || documents.length > 0;

export function createJobs(core: Core, ledger: Ledger, thumbnails: Thumbnails) {
  const { db, files, changes, clock, newId } = core;
  const queue = createQueue(core, ledger, thumbnails);
  const retrying = new Set<string>();

  async function getJob(id: string): Promise<Job | null> {
    const job = await selectJob(db, id);
    return job && ledger.current(job);
  }

  const toCard = async (job: Job): Promise<JobCard> => ({
    ...job,
    documents: await selectDocumentsById(db, job.outputIds),
    folder: job.outputFolderId === null ? null : await selectFolder(db, job.outputFolderId),
  });

  async function requireSpace(request: JobRequest) {
    try {
      await requireSpaceFor(files, await ledger.handlerOf(request.kind).estimateBytes(request));
    } catch (error) {
      throw toAppError(error);
    }
  }

  return {
    register: ledger.register,
    cancel: queue.cancel,
    progressOf: queue.progressOf,

    /** The new job's id. Rejects with `notEnoughSpace`, and then nothing was started. */
    async enqueue<Params>(request: JobRequest<Params>): Promise<string> {
      await requireSpace(request);
      const job = await db.transaction(async (tx) => {
        const inserted = await insertJob(tx, newId(), request, clock.now());
        await ledger.record(tx, inserted, 'queued');
        return inserted;
      });
      queue.add(job);
      ledger.announce(job, 'queued');
      return job.id;
    },

    /** Queues a failed job again, once however often it is tapped. Rejects with `notEnoughSpace`. */
    async retry(id: string): Promise<void> {
      if (retrying.has(id)) return;
      retrying.add(id);
      try {
        const job = await getJob(id);
        if (job?.status !== 'failed') return;
        await requireSpace(job);
        await ledger.move(job, 'queued');
        queue.add(job);
      } finally {
        retrying.delete(id);
      }
    },

    /** Takes a done or failed job's card away. */
    async dismiss(id: string): Promise<void> {
      const job = await getJob(id);
      if (!job) return;
      await ledger.saveUnwrittenFailure(job);
      await markJobSeen(db, id, clock.now());
      changes.emit('jobs');
    },

    /** Stops the jobs that read any of these documents or scans. */
    async cancelReading(ids: string[]): Promise<void> {
      const readers = queue.jobs().filter((job) => job.inputIds.some((id) => ids.includes(id)));
      await Promise.all(readers.map((job) => queue.cancel(job.id)));
    },

    /** Null once the job was cancelled or erased. */
    async getCard(id: string): Promise<JobCard | null> {
      const job = await getJob(id);
      return job && toCard(job);
    },

    /** Every job that has not been opened or dismissed, newest first. */
    async listCards(): Promise<JobCard[]> {
      const unseen = (await selectUnseenJobs(db)).map(ledger.current);
      return (await Promise.all(unseen.map(toCard))).filter(isWorthShowing);
    },
  };
}
