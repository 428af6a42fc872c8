import {
  type AwaitingThumbnail,
  countThumbnailTry,
  selectAwaitingThumbnail,
  updateFacts,
  updateThumbnail,
} from '@/db/thumbnails';
import { hasCode } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import { createTask, nextTurn } from '@/utils/task';
import { createTurns } from '@/utils/turns';

import type { Core } from '../core';
import { fileAsSeen } from '../marks/asSeen';

// Each announcement makes the lists read their rows again.
export const ANNOUNCE_EVERY_MS = 500;

const isFirstPage = (pageIndex: number) => pageIndex === 0;

export type Thumbnails = ReturnType<typeof createThumbnails>;

/** Makes each document's thumbnail once, one at a time. A document works without one. */
export function createThumbnails(core: Core) {
  const { db, engine, storage, changes, background, clock } = core;
  const failedPaths: StoredPath[] = [];
  const rounds = createTurns();

  async function inspect({ path, type }: AwaitingThumbnail) {
    const facts = await engine.inspect(path).catch((error: unknown) => {
      if (!hasCode(error, 'unsupportedType')) throw error;
      return { type, pageCount: null, warning: 'It is damaged, or was never fully saved.' };
    });
    await updateFacts(db, path, facts);
    return facts;
  }

  async function make(document: AwaitingThumbnail) {
    const { path } = document;
    // The card or row that announces the document is drawn first.
    await nextTurn();
    await countThumbnailTry(db, path);
    const { type, warning } = document.isInspected ? document : await inspect(document);
    await storage.write(async (write) => {
      const target = write.newPath('thumbnails', 'jpg');
      const newScratchPath = () => write.newPath('scratch');
      const seen = await fileAsSeen(core, document, newScratchPath, createTask(), isFirstPage);
      const isMade = warning === null && (await engine.makeThumbnail(seen, type, target));
      await write.commit((tx) => updateThumbnail(tx, path, isMade ? target : null));
    });
  }

  async function makeAll() {
    let announcedAt = 0;
    let next = await selectAwaitingThumbnail(db, failedPaths);
    while (next) {
      const { path } = next;
      await make(next).catch(() => failedPaths.push(path));
      next = await selectAwaitingThumbnail(db, failedPaths);
      if (next && Math.abs(clock.now() - announcedAt) < ANNOUNCE_EVERY_MS) continue;
      announcedAt = clock.now();
      changes.emit('library', 'jobs');
    }
  }

  return {
    catchUp: () => background.run(() => rounds.take(makeAll)),
  };
}
