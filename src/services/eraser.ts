import type { Sql } from '@/db/database';
import { deleteDocuments } from '@/db/documents';
import { deleteJob, selectJobsOn } from '@/db/jobs';
import { requestScrub, scrub } from '@/db/upkeep';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from './core';
import type { Jobs } from './jobs/jobs';
import { scanCacheOf, SHARE_COPIES } from './storage/layout';
import { removeAll } from './storage/leftovers';

export type Eraser = ReturnType<typeof createEraser>;

/** Deletes for good. The rows go first, and a start finishes whatever a kill then cuts short. */
export function createEraser({ db, files, storage, leftovers, changes }: Core, jobs: Jobs) {
  async function erase(deleteRows: (tx: Sql) => Promise<void>, copies: StoredPath) {
    await storage.commit(async (tx) => {
      await deleteRows(tx);
      await requestScrub(tx);
    });
    changes.emit('library', 'jobs', 'scans');
    await removeAll(files, [copies]);
    await leftovers.clear();
    // It needs free space. Without any, it stays requested until the next start.
    await scrub(db).catch(() => {});
  }

  return {
    async eraseDocuments(ids: string[]): Promise<void> {
      if (ids.length === 0) return;
      await jobs.cancelReading(ids);
      await erase(async (tx) => {
        for (const job of await selectJobsOn(tx, ids)) await deleteJob(tx, job.id);
        await deleteDocuments(tx, ids);
      }, SHARE_COPIES);
    },

    /** What was exported from it stays, with its green card and any copy being shared. */
    async eraseScan(sessionId: string): Promise<void> {
      await jobs.cancelReading([sessionId]);
      await erase(async (tx) => {
        for (const job of await selectJobsOn(tx, [sessionId])) {
          if (job.status !== 'done') await deleteJob(tx, job.id);
        }
        await tx.run('DELETE FROM scanSessions WHERE id = ?', [sessionId]);
      }, scanCacheOf(sessionId));
    },
  };
}
