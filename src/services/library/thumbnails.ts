import {
  type AwaitingThumbnail,
  countThumbnailTry,
  selectAwaitingThumbnail,
  updateFacts,
  updateThumbnail,
} from '@/db/thumbnails';
import type { StoredPath } from '@/domain/ports/files';
import { nextTurn } from '@/utils/task';

import type { Core } from '../core';

export type Thumbnails = ReturnType<typeof createThumbnails>;

/** Makes each document's thumbnail once, one at a time. A document works without one. */
export function createThumbnails({ db, engine, storage, changes, background }: Core) {
  const failedPaths: StoredPath[] = [];
  let lastRound: Promise<unknown> = Promise.resolve();

  async function inspect(path: StoredPath) {
    const facts = await engine.inspect(path);
    await updateFacts(db, path, facts);
    return facts;
  }

  async function make(document: AwaitingThumbnail) {
    const { path } = document;
    // The card or row that announces the document is drawn first.
    await nextTurn();
    await countThumbnailTry(db, path);
    const { type, warning } = document.isInspected ? document : await inspect(path);
    await storage.write(async (write) => {
      const target = write.newPath('thumbnails', 'jpg');
      const isMade = warning === null && (await engine.makeThumbnail(path, type, target));
      await write.commit((tx) => updateThumbnail(tx, path, isMade ? target : null));
    });
  }

  async function makeAll() {
    for (;;) {
      const document = await selectAwaitingThumbnail(db, failedPaths);
      if (!document) return;
      await make(document).catch(() => failedPaths.push(document.path));
      changes.emit('library', 'jobs');
    }
  }

  return {
    catchUp: () => background.run(() => (lastRound = lastRound.then(makeAll, makeAll))),
  };
}
