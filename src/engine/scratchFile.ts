import type { Files, StoredPath } from '@/domain/ports/files';

let pathCount = 0;

/** Lends a path, and removes what lies there afterwards. After a kill, start-up sweeps the folder. */
export async function withScratchFile<Result>(
  files: Files,
  work: (path: StoredPath) => Promise<Result>,
): Promise<Result> {
  // The time keeps the phone's picture cache, which goes by path, from answering with an older file.
  const path: StoredPath = `data/scratch/engine-${Date.now()}-${pathCount++}`;
  try {
    return await work(path);
  } finally {
    await files.remove(path);
  }
}
