import type { Sql } from '@/db/database';
import {
  restoreReplacedPhoto,
  saveUserCrop,
  turnPage,
  updatePageDeletion,
  updatePageFilter,
  updatePagePosition,
} from '@/db/scanPages';
import { countPages, selectScan, updateEveryFilter } from '@/db/scanSessions';
import { type Corners, isValidCrop } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { cropOf, type Detection, type ScanFilter } from '@/domain/scan';

import { badCropError, scanFullError } from './errors';
import { markChanged, requireSessionIdOf, type ScanCore } from './scanCore';

/** Each edit joins the database's queue as it is called, so quick taps land in their order. */
export function createEdits({ db, storage, clock, darkroom, tell }: ScanCore) {
  async function save(changeRows: (tx: Sql) => Promise<string>, commit = db.transaction) {
    const { sessionId, scan } = await commit(async (tx) => {
      const changedId = await changeRows(tx);
      await markChanged(tx, changedId);
      // Read before the commit, so that no stored edit is reported as failed.
      return { sessionId: changedId, scan: await selectScan(tx, changedId) };
    });
    tell(sessionId, scan);
  }

  // Each query is a turn of the thread, and the darkroom would take a slice between every two.
  const edit: typeof save = (...change) => save(...change).finally(darkroom.standBack());

  const editPage = (
    pageId: string,
    changeRows: (tx: Sql, sessionId: string) => Promise<void>,
    commit?: typeof storage.commit,
  ) =>
    edit(async (tx) => {
      const sessionId = await requireSessionIdOf(tx, pageId);
      await changeRows(tx, sessionId);
      return sessionId;
    }, commit);

  return {
    async setCorners(pageId: string, corners: Corners): Promise<void> {
      if (!isValidCrop(corners)) throw badCropError();
      await editPage(pageId, (tx) => saveUserCrop(tx, pageId, corners));
    },

    /** What detection makes of the page's photo. Nothing is stored. */
    async findCorners(pageId: string): Promise<Detection> {
      const { corners, cropSource } = cropOf(await darkroom.detect(pageId));
      return { corners, isSure: cropSource === 'detected' };
    },

    /** A quarter turn clockwise. */
    rotate: (pageId: string) => editPage(pageId, (tx) => turnPage(tx, pageId)),

    setFilter: (pageId: string, filter: ScanFilter) =>
      editPage(pageId, (tx) => updatePageFilter(tx, pageId, filter)),

    /** Pages that are added later take it too. */
    setFilterForAll: (sessionId: string, filter: ScanFilter) =>
      edit((tx) => updateEveryFilter(tx, sessionId, filter).then(() => sessionId)),

    movePage: (pageId: string, toIndex: number) =>
      editPage(pageId, (tx, sessionId) => updatePagePosition(tx, sessionId, pageId, toIndex)),

    /** The new photo is erased. */
    undoRetake: (pageId: string) =>
      editPage(pageId, (tx) => restoreReplacedPhoto(tx, pageId), storage.commit),

    /** It can be restored until the scan is let go, and is then erased. */
    deletePage: (pageId: string) =>
      editPage(pageId, (tx) => updatePageDeletion(tx, pageId, clock.now())),

    restorePage: (pageId: string) =>
      editPage(pageId, async (tx, sessionId) => {
        await updatePageDeletion(tx, pageId, null);
        if (Number(await countPages(tx, sessionId)) > LIMITS.scanPages) throw scanFullError();
      }),
  };
}
