import type { Sql } from '@/db/database';
import { deleteDocuments } from '@/db/documents';
import { deleteJob, selectJobsOn } from '@/db/jobs';
import { deleteFolders, type ItemIds } from '@/db/recycler';
import { requestScrub, scrub } from '@/db/upkeep';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from './core';
import type { Jobs } from './jobs/jobs';
import { scanCacheOf, SHARE_COPIES } from './storage/layout';
import { removeAll } from './storage/leftovers';

export type Eraser = ReturnType<typeof createEraser>;

async function deleteWithJobs(tx: Sql, documentIds: string[]) {
  for (const job of await selectJobsOn(tx, documentIds)) await deleteJob(tx, job.id);
  await deleteDocuments(tx, documentIds);
}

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
      await erase((tx) => deleteWithJobs(tx, ids), SHARE_COPIES);
    },

    /**
     * `find` is asked again inside the transaction, so an item that was restored meanwhile is safe.
     * `alongside` lands together with the erasure, also when there is nothing to erase.
     */
    async eraseItems(
      find: (sql: Sql) => Promise<ItemIds>,
      alongside?: (tx: Sql) => Promise<unknown>,
    ): Promise<void> {
      const found = await find(db);
      if (found.documents.length + found.folders.length === 0) {
        if (alongside) await db.transaction(alongside);
        return;
      }
      await jobs.cancelReading(found.documents);
      await erase(async (tx) => {
        const { documents, folders } = await find(tx);
        await deleteWithJobs(tx, documents);
        await deleteFolders(tx, folders);
        await alongside?.(tx);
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
