import type { Sql } from '@/db/database';
import { saveDetectedCrop, selectSessionIdOfPage } from '@/db/scanPages';
import { moveSession, selectScan } from '@/db/scanSessions';
import type { Scan } from '@/domain/scan';
import { createLines } from '@/utils/turns';

import type { Core } from '../core';
import { createDarkroom } from './darkroom/darkroom';
import { pageGoneError } from './errors';

export type ScanCore = ReturnType<typeof createScanCore>;

/** What the parts of the scan service share. */
export function createScanCore(core: Core) {
  const darkroom = createDarkroom(core, async (page, crop) => {
    await saveDetectedCrop(core.db, page, crop);
    await announce(page.sessionId);
  });

  /** Tells the darkroom, and then the screens, how a scan now stands. */
  function tell(sessionId: string, scan: Scan | null): Scan | null {
    darkroom.follow(sessionId, scan);
    core.changes.emit('scans', 'previews');
    return scan;
  }

  const announce = async (sessionId: string) =>
    tell(sessionId, await selectScan(core.db, sessionId));

  const inLine = createLines();

  return {
    ...core,
    darkroom,
    tell,
    announce,
    /** By session id, so that neither an export nor a tidy-up overtakes photos on their way in. */
    inLine,
    /** In line too, for work that the user waits for: the darkroom pauses meanwhile. */
    withRightOfWay: <Result>(sessionId: string, work: () => Promise<Result>) =>
      inLine(sessionId, () => work().finally(darkroom.standBack())),
  };
}

/** No export holds a change that came after its start, so the scan is unfinished again. */
export const markChanged = (tx: Sql, sessionId: string) =>
  moveSession(tx, sessionId, ['exporting', 'done', 'failed'], 'editing');

export async function requireSessionIdOf(sql: Sql, pageId: string): Promise<string> {
  const sessionId = await selectSessionIdOfPage(sql, pageId);
  if (sessionId === null) throw pageGoneError();
  return sessionId;
}
