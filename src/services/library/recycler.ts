import type { Sql } from '@/db/database';
import { selectRecycledDocuments } from '@/db/documents';
import { selectRecycledFolders } from '@/db/folders';
import {
  type RecycledTotals,
  recycleItems,
  restoreItems,
  selectDeletedBefore,
  selectWithContents,
  totalDeletedBefore,
} from '@/db/recycler';
import { selectSettings, updateSettings } from '@/db/settings';
import type { Timestamp } from '@/domain/document';
import type { LibraryItem } from '@/domain/listing';
import { expiryCutoff } from '@/domain/retention';
import type { RetentionDays } from '@/domain/settings';
import { nextTurn } from '@/utils/task';

import type { Core } from '../core';
import type { Eraser } from '../eraser';
import { rearrange } from './arranging';

export interface Recycled extends RecycledTotals {
  /** The latest first. A folder stands for all that went with it, which the totals count. */
  items: LibraryItem[];
  hasMore: boolean;
}

const ANY_TIME = Number.MAX_SAFE_INTEGER;

const deletedBefore = (time: Timestamp) => (sql: Sql) => selectDeletedBefore(sql, time);

export function createRecycler(core: Core, eraser: Eraser) {
  const { db, clock, changes, background } = core;
  const cutoffOf = (days: RetentionDays) => expiryCutoff(days, clock.now());
  let purging: Promise<unknown> = Promise.resolve();

  async function listBefore(time: Timestamp, limit: number): Promise<Recycled> {
    await purging;
    const found: LibraryItem[] = [
      ...(await selectRecycledFolders(db, time, limit + 1)),
      ...(await selectRecycledDocuments(db, time, limit + 1)),
    ];
    const items = found
      .map((item, index) => ({ item, index }))
      .sort(
        (one, other) =>
          Number(other.item.deletedAt) - Number(one.item.deletedAt) || one.index - other.index,
      )
      .slice(0, limit)
      .map(({ item }) => item);
    return { items, hasMore: found.length > limit, ...(await totalDeletedBefore(db, time)) };
  }

  async function purge() {
    const { retentionDays } = await selectSettings(db);
    await eraser.eraseItems(deletedBefore(cutoffOf(retentionDays)));
  }

  const recycler = {
    list: (limit: number) => listBefore(ANY_TIME, limit),
    /** Resolves with the new entries, which `restore` takes back. */
    delete: (ids: string[]) => rearrange(core, (tx) => recycleItems(tx, ids, clock.now())),
    restore: (ids: string[]) => rearrange(core, (tx) => restoreItems(tx, ids)),
    deleteForever: (ids: string[]) => eraser.eraseItems((sql) => selectWithContents(sql, ids)),
    empty: () => eraser.eraseItems(deletedBefore(ANY_TIME)),

    /** What `setRetention` would erase. */
    listOlderThan: (days: RetentionDays, limit: number) => listBefore(cutoffOf(days), limit),
    async setRetention(retentionDays: RetentionDays): Promise<void> {
      await eraser.eraseItems(deletedBefore(cutoffOf(retentionDays)), (tx) =>
        updateSettings(tx, { retentionDays }),
      );
      changes.emit('settings');
    },
  };

  return {
    recycler,
    /** Only begins it: an erasure rewrites the database, which the first screen must not wait for. */
    async purgeExpired(): Promise<void> {
      purging = nextTurn()
        .then(purge)
        .catch(() => {});
      background.run(() => purging);
    },
  };
}
