import type { Sql } from '@/db/database';
import { appendPage, type Photo, replacePhoto } from '@/db/scanPages';
import { countPages, updatePhotosNotAdded } from '@/db/scanSessions';
import { type AppError, toAppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { IncomingFile } from '@/domain/ports/files';
import type { ScanPage } from '@/domain/scan';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import { takeIn } from '../storage/takeIn';
import { scanFullError, scanGoneError } from './errors';
import { markChanged, requireSessionIdOf, type ScanCore } from './scanCore';

// Shared by all scans, so that one photo is decoded at a time.
const DECODER_LINE = 'decoder';

export interface Intake {
  added: ScanPage[];
  rejected: { name: string; error: AppError }[];
}

export function createIntake(scanCore: ScanCore) {
  const { db, files, engine, storage, leftovers, newId } = scanCore;
  const { announce, inLine, withRightOfWay } = scanCore;

  async function store<Result>(
    sessionId: string,
    file: IncomingFile,
    record: (tx: Sql, photo: Photo) => Promise<Result>,
  ) {
    const result = await storage.write(async (write) => {
      const arrived = write.newPath('scratch');
      await takeIn(files, file, arrived);
      const sourcePath = write.newPath('scanPhotos');
      const sourceSize = await inLine(DECODER_LINE, () => engine.takePhotoIn(arrived, sourcePath));
      return write.commit(async (tx) => {
        await markChanged(tx, sessionId);
        return record(tx, { sourcePath, sourceSize });
      });
    });
    // The photo is saved, and must not look as if it had been refused.
    await announce(sessionId).catch(() => {});
    return result;
  }

  /** Only a reminder: on a full disk, each photo reports its own failure. */
  const noteNotAdded = (sessionId: string, count: number) =>
    updatePhotosNotAdded(db, sessionId, count)
      .then(() => announce(sessionId))
      .catch(() => {});

  async function addEach(sessionId: string, incoming: IncomingFile[], task: Task): Promise<Intake> {
    if ((await countPages(db, sessionId)) === null) throw scanGoneError();
    const intake: Intake = { added: [], rejected: [] };
    if (incoming.length > 1) await noteNotAdded(sessionId, incoming.length);
    for (const [index, file] of incoming.entries()) {
      await task.checkpoint();
      try {
        const pageCount = await countPages(db, sessionId);
        if (pageCount !== null && pageCount >= LIMITS.scanPages) throw scanFullError();
        const page =
          pageCount !== null &&
          (await store(sessionId, file, async (tx, photo) => {
            await updatePhotosNotAdded(tx, sessionId, incoming.length - index - 1);
            return appendPage(tx, sessionId, newId(), photo);
          }));
        // The scan was discarded meanwhile.
        if (!page) return { added: [], rejected: [] };
        intake.added.push({ ...page, order: pageCount });
      } catch (error) {
        intake.rejected.push({ name: file.name, error: toAppError(error) });
      }
      task.report(index + 1, incoming.length);
    }
    if (intake.rejected.length > 0) await noteNotAdded(sessionId, 0);
    return intake;
  }

  async function replace(pageId: string, file: IncomingFile): Promise<void> {
    const sessionId = await requireSessionIdOf(db, pageId);
    await withRightOfWay(sessionId, () =>
      store(sessionId, file, (tx, photo) => replacePhoto(tx, pageId, photo)),
    );
  }

  // Files that wait their turn lie in a picker's cache, which any erase would otherwise clear.
  return {
    /** Each page is upright, without metadata and in private storage before it is announced. */
    addPhotos: (sessionId: string, incoming: IncomingFile[], onProgress?: Task['report']) =>
      withRightOfWay(sessionId, () =>
        addEach(sessionId, incoming, createTask({ onProgress })),
      ).finally(leftovers.hold()),

    /** The page keeps its place and its filter. If the new photo is refused, the old one stays. */
    retake: (pageId: string, file: IncomingFile) => replace(pageId, file).finally(leftovers.hold()),
  };
}
