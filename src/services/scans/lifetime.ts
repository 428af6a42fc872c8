import { purgeDeletedPages } from '@/db/scanPages';
import { selectScan, selectSessionIds } from '@/db/scanSessions';
import { selectSettings } from '@/db/settings';
import { nextTurn } from '@/utils/task';

import type { Eraser } from '../eraser';
import { SCAN_CACHES } from '../storage/layout';
import { removeAll } from '../storage/leftovers';
import type { ScanCore } from './scanCore';

/** How long a scan's photos stay: until it is exported and no screen shows it any more. */
export function createLifetime(scanCore: ScanCore, eraser: Eraser) {
  const { db, files, storage, background, darkroom, announce, inLine } = scanCore;
  const holds = new Set<{ sessionId: string }>();
  const isHeld = (id: string) => Array.from(holds).some(({ sessionId }) => sessionId === id);

  async function discard(sessionId: string): Promise<void> {
    await eraser.eraseScan(sessionId);
    darkroom.follow(sessionId, null);
    await darkroom.clearAway(sessionId);
  }

  const tidy = (sessionId: string) =>
    inLine(sessionId, async () => {
      const scan = await selectScan(db, sessionId);
      if (isHeld(sessionId)) return;
      darkroom.hide(sessionId);
      if (!scan) return;
      if (scan.session.status === 'done' || scan.pages.length === 0) await discard(sessionId);
      else await storage.commit((tx) => purgeDeletedPages(tx, sessionId));
    });

  async function show(sessionId: string) {
    const { defaultExport } = await selectSettings(db);
    if (isHeld(sessionId)) darkroom.show(sessionId, { format: defaultExport, size: 'full' });
    darkroom.follow(sessionId, await selectScan(db, sessionId));
  }

  return {
    discard,
    tidy,
    isHeld,

    /** For as long as a screen shows the scan. Call the result to let it go. */
    hold(sessionId: string): () => void {
      const hold = { sessionId };
      if (!isHeld(sessionId)) background.run(() => show(sessionId));
      holds.add(hold);
      return () => {
        // The screen that replaces this one takes hold within the same turn.
        if (holds.delete(hold)) background.run(() => nextTurn().then(() => tidy(sessionId)));
      };
    },

    /** Call once at start-up, when interrupted exports have been marked as failed. Never rejects. */
    async resume(): Promise<void> {
      // Only the last run knew what these files show.
      await removeAll(files, [SCAN_CACHES]);
      for (const sessionId of await selectSessionIds(db).catch(() => [])) {
        background.run(() => announce(sessionId));
        background.run(() => tidy(sessionId));
      }
    },
  };
}
