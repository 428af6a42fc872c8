import {
  type AwaitingText,
  countTextTry,
  replaceOwnText,
  selectAwaitingText,
  type TextRow,
} from '@/db/texts';
import type { Engine } from '@/domain/engine';
import { hasCode } from '@/domain/errors';
import { isOfficeType } from '@/domain/office';
import type { Task } from '@/domain/task';
import { createWordList } from '@/engine/pageText/wordList';
import { createTask, nextTurn } from '@/utils/task';

import type { Core } from '../core';
import type { Write } from '../storage/storage';
import { writeStoredText } from './storedText';

// In characters. A result's line is looked for in one stretch, of about twenty pages.
const STRETCH_LENGTH = 60_000;
// About 1,500 pages. Without a limit, one log file could make the database as large as itself.
const MOST_INDEXED_LENGTH = 4_000_000;
// Each announcement makes the lists read their rows again.
const ANNOUNCE_EVERY_MS = 3000;

interface Source {
  /** The text of this page or part, and of some that follow. Empty past the end. */
  readFrom(index: number): Promise<string[]>;
  close?(): Promise<void>;
}

async function openSource(
  engine: Engine,
  { type, path }: AwaitingText,
  task: Task,
): Promise<Source> {
  if (isOfficeType(type)) {
    const texts = await engine.readOfficeTexts(type, path, MOST_INDEXED_LENGTH, task);
    return { readFrom: async (index) => texts.slice(index) };
  }
  if (type === 'pdf') {
    const pdf = await engine.openPdf(path);
    return {
      readFrom: async (index) => (index < pdf.pages.length ? pdf.readPlainTexts(index) : []),
      close: () => pdf.close(),
    };
  }
  let partCount = 1;
  return {
    async readFrom(index) {
      if (index >= partCount) return [];
      const part = await engine.readTextPart(path, index);
      partCount = part.partCount;
      return [part.text];
    },
  };
}

/** Stores each document's own text for the Library's search, whenever nothing else is going on. */
export function createTextIndex({ db, files, engine, storage, background, changes, clock }: Core) {
  const failedIds: string[] = [];
  let lastRound: Promise<unknown> = Promise.resolve();

  async function writeStretches({ readFrom }: Source, write: Write, task: Task) {
    const rows: TextRow[] = [];
    const list = createWordList();
    const open: string[] = [];
    let [pageCount, length, writtenLength] = [0, 0, 0];

    async function endStretch() {
      const [pages, words] = [open.splice(0), list.take()];
      writtenLength = length;
      if (!words) return;
      const path = await writeStoredText(files, write, { pages });
      rows.push({ path, pageIndex: pageCount - pages.length, script: null, words });
    }

    while (length < MOST_INDEXED_LENGTH) {
      const texts = await readFrom(pageCount);
      if (texts.length === 0) break;
      for (const text of texts) {
        await task.checkpoint();
        list.add(text);
        open.push(text);
        [pageCount, length] = [pageCount + 1, length + text.length];
        if (length - writtenLength >= STRETCH_LENGTH) await endStretch();
      }
    }
    await endStretch();
    return rows;
  }

  const index = (document: AwaitingText, task: Task) =>
    storage.write(async (write) => {
      const source = await openSource(engine, document, task);
      const rows = await writeStretches(source, write, task).finally(source.close);
      await write.commit((tx) => replaceOwnText(tx, document.path, rows));
    });

  async function indexAll() {
    const task = createTask({ waitForTurn: () => nextTurn().then(background.whenQuiet) });
    await background.whenQuiet();
    let announcedAt = clock.now();
    let next = await selectAwaitingText(db, failedIds);
    while (next) {
      const { id, path, type } = next;
      // Counted beforehand too: it is read in the app's own memory, and a huge one could end the app.
      if (isOfficeType(type)) await countTextTry(db, path);
      await index(next, task).catch((error: unknown) => {
        if (hasCode(error, 'notEnoughSpace')) throw error;
        failedIds.push(id);
        return countTextTry(db, path);
      });
      await task.checkpoint();
      next = await selectAwaitingText(db, failedIds);
      if (next && Math.abs(clock.now() - announcedAt) < ANNOUNCE_EVERY_MS) continue;
      announcedAt = clock.now();
      changes.emit('library');
    }
  }

  return {
    catchUp: () => background.runLast(() => (lastRound = lastRound.then(indexAll, indexAll))),
  };
}
