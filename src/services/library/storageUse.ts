import { type KindTotal, selectKindTotals } from '@/db/storageUse';
import { DOCUMENT_KINDS } from '@/domain/listing';
import type { Files, StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import { AREAS, listPaths } from '../storage/layout';

export interface StoragePart extends Omit<KindTotal, 'kind'> {
  kind: KindTotal['kind'] | 'scans' | 'other';
}

// No row holds these files' sizes, and asking for each of 10,000 thumbnails would take seconds.
const MOST_MEASURED = 200;

/** Exact for a folder of few files, and scaled up from an even sample for one of many. */
async function measureFolders(files: Files, folders: StoredPath[]) {
  const task = createTask();
  let fileCount = 0;
  let sizeBytes = 0;
  for (const folder of folders) {
    const paths = await listPaths(files, folder);
    const stride = Math.ceil(paths.length / MOST_MEASURED);
    const sample = paths.filter((_, index) => index % stride === 0);
    fileCount += paths.length;
    for (const path of sample) {
      await task.checkpoint();
      sizeBytes += ((await files.sizeOf(path)) ?? 0) * (paths.length / sample.length);
    }
  }
  return { fileCount, sizeBytes: Math.round(sizeBytes) };
}

export async function measureStorage({ db, files }: Core) {
  const { documents, scratch, scanPhotos, ...otherAreas } = AREAS;
  const totals = await selectKindTotals(db);
  const parts: StoragePart[] = [
    ...[...DOCUMENT_KINDS, 'recycler' as const].map(
      (kind) => totals.find((total) => total.kind === kind) ?? { kind, fileCount: 0, sizeBytes: 0 },
    ),
    { kind: 'scans', ...(await measureFolders(files, [scanPhotos])) },
    { kind: 'other', ...(await measureFolders(files, Object.values(otherAreas))) },
  ];
  return {
    parts,
    usedBytes: parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    freeBytes: await files.freeBytes(),
  };
}

export type StorageUse = Awaited<ReturnType<typeof measureStorage>>;
