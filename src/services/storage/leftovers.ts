import type { Files, StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import type { Background } from '../background';
import { MODULE_CACHES } from './layout';

export type Leftovers = ReturnType<typeof createLeftovers>;

/** Tries every path, whatever fails. What stays is removed at the next start. */
export async function removeAll(files: Files, paths: StoredPath[]): Promise<void> {
  const task = createTask();
  for (const path of paths) {
    await task.checkpoint();
    await files.remove(path).catch(() => {});
  }
}

/** The copies that native modules leave in the cache. */
export function createLeftovers(files: Files, background: Background) {
  const holds = new Set<object>();
  let isClearingDue = false;

  async function clear(): Promise<void> {
    for (const folder of MODULE_CACHES) {
      isClearingDue = holds.size > 0;
      if (isClearingDue) return;
      await files.remove(folder).catch(() => {});
    }
  }

  return {
    /** Clears them now, or else as soon as nothing holds them. */
    clear,
    /** Keeps them until the result is called: a shot or a pick lies there until it is taken in. */
    hold(): () => void {
      const hold = {};
      holds.add(hold);
      return () => {
        if (holds.delete(hold) && isClearingDue) background.run(clear);
      };
    },
  };
}
