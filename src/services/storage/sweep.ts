import { selectUnowned } from '@/db/fileOwners';
import { isSound, knowsEveryFile } from '@/db/upkeep';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';
import { AREAS, listPaths, SCAN_CACHES, scanCacheOf } from './layout';
import { removeAll } from './leftovers';

// Short enough that a screen's query never waits long behind one.
const PATHS_PER_QUERY = 500;

/**
 * Safe beside any write. Paths are never reused, so one that is no longer being written was either
 * committed before the query that follows, or given up for good.
 */
export async function findUnowned({ files, db, storage }: Core, folders: StoredPath[]) {
  const unowned: StoredPath[] = [];
  for (const folder of folders) {
    const paths = (await listPaths(files, folder)).filter((path) => !storage.isBeingWritten(path));
    for (let start = 0; start < paths.length; start += PATHS_PER_QUERY) {
      unowned.push(...(await selectUnowned(db, paths.slice(start, start + PATHS_PER_QUERY))));
    }
  }
  return unowned;
}

async function findEndedScanCaches({ files, db }: Core): Promise<StoredPath[]> {
  const caches = await listPaths(files, SCAN_CACHES);
  const sessions = await db.all<{ id: string }>('SELECT id FROM scanSessions');
  return caches.filter((cache) => !sessions.some(({ id }) => scanCacheOf(id) === cache));
}

/** Removes what an interrupted write or erase left behind. */
export async function sweep(core: Core): Promise<void> {
  const { db, files } = core;
  if (!(await knowsEveryFile(db))) return;
  await removeAll(files, await findEndedScanCaches(core));
  const unowned = await findUnowned(core, Object.values(AREAS));
  // A damaged index can deny that a row exists, so its word alone removes nothing.
  if (unowned.length > 0 && (await isSound(db))) await removeAll(files, unowned);
}
