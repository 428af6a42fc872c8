import type { PreparedPage } from '@/domain/engine';
import type { AppError } from '@/domain/errors';
import { MEGABYTE } from '@/domain/limits';
import type { StoredPath } from '@/domain/ports/files';
import type {
  Crop,
  Detection,
  Picture,
  Scan,
  ScanFilter,
  ScanOutput,
  ScanPage,
} from '@/domain/scan';
import type { Task } from '@/domain/task';

import type { Core } from '../../core';
import { scanCacheOf } from '../../storage/layout';
import { removeAll } from '../../storage/leftovers';
import { pageGoneError, photoGoneError } from '../errors';
import { estimateScan } from './estimate';
import { createGate } from './gate';
import { type Order, planNextStep, RANK, type Roll } from './plan';
import { createSteps, type Step } from './steps';
import { BATCH_NAMES, createTrays, forgetLostFiles, outputKey, type Tray } from './trays';
import { createWorker } from './worker';

// Below this, pages prepared on a guess would take room that the next shots or the export need.
const AMPLE_BYTES = 300 * MEGABYTE;
// How soon one who waits for a step learns that they were cancelled.
const WATCH_MS = 50;

export interface PagePictures {
  workingCopy?: Picture;
  previews: Partial<Record<ScanFilter, Picture>>;
  error?: AppError;
}

export type Darkroom = ReturnType<typeof createDarkroom>;

/** Makes a scan's working copies, corners, previews and full-size pages before they are asked for. */
export function createDarkroom(
  core: Core,
  saveCrop: (page: ScanPage, crop: Crop) => Promise<void>,
) {
  const { engine, files, changes, background } = core;
  const rolls = new Map<string, Roll>();
  const likelyOutputs = new Map<string, ScanOutput>();
  const orders = new Set<Order>();
  let focusedPageId: string | null = null;
  let isSpaceTight = false;

  const gate = createGate();
  const trays = createTrays((paths) => background.run(() => removeAll(files, paths)));
  const steps = createSteps(core, saveCrop);
  const worker = createWorker(core, gate, {
    plan: () =>
      planNextStep(steps, {
        rolls: Array.from(rolls.values()),
        orders: Array.from(orders),
        focusedPageId,
        isSpaceTight,
      }),
    async lookAround() {
      isSpaceTight = (await files.freeBytes().catch(() => 0)) < AMPLE_BYTES;
    },
  });

  const preparedBytes = ({ id }: ScanPage, output: ScanOutput) =>
    trays.get(id)?.prints.made[outputKey(output)]?.sizeBytes;

  /** Forgets what the system has taken from the cache, and lets what failed be tried again. */
  async function recheck(tray: Tray) {
    const { sourcePath } = tray.page;
    if ((await files.sizeOf(sourcePath)) === null && sourcePath === tray.page.sourcePath) {
      trays.empty(tray);
      tray.photo.error = photoGoneError();
      return;
    }
    for (const name of BATCH_NAMES) {
      await forgetLostFiles(files, tray[name]);
      delete tray[name].error;
    }
  }

  function recheckInBackground(some: Tray[]) {
    worker.wake();
    background.run(async () => {
      for (const tray of some) await recheck(tray);
      changes.emit('previews');
      worker.wake();
    });
  }

  async function order<Made>(
    pageId: string,
    goal: {
      rank: number;
      toward(tray: Tray): Step | undefined;
      read(tray: Tray): Made | undefined;
    },
    task?: Task,
  ): Promise<Made> {
    const tray = trays.get(pageId);
    if (!tray) throw pageGoneError();
    await recheck(tray);
    const nextStep = () => (trays.get(pageId) === tray ? goal.toward(tray) : undefined);
    const placed = { rank: goal.rank, nextStep };
    orders.add(placed);
    try {
      while (nextStep()) {
        worker.wake();
        await worker.nextChange(WATCH_MS);
        await task?.checkpoint();
      }
    } finally {
      orders.delete(placed);
    }
    const made = goal.read(tray);
    if (!made) throw tray.photo.error ?? tray.prints.error ?? pageGoneError();
    return made;
  }

  return {
    setTouching: gate.setTouching,
    /** Stops all work at its next pause, until the result is called. */
    standBack: gate.close,

    /** Call after every change to a scan, with null once it is gone. */
    follow(sessionId: string, scan: Scan | null): void {
      const current = trays.update(rolls.get(sessionId)?.trays ?? [], scan?.pages ?? []);
      const likelyOutput = () => likelyOutputs.get(sessionId) ?? null;
      if (scan) rolls.set(sessionId, { session: scan.session, trays: current, likelyOutput });
      else rolls.delete(sessionId);
      worker.wake();
    },
    show(sessionId: string, likelyOutput: ScanOutput): void {
      if (!likelyOutputs.has(sessionId)) likelyOutputs.set(sessionId, likelyOutput);
      recheckInBackground(rolls.get(sessionId)?.trays ?? []);
    },
    hide: (sessionId: string) => void likelyOutputs.delete(sessionId),
    /** For a scan that is gone: waits for a step that was still writing, and leaves nothing. */
    async clearAway(sessionId: string): Promise<void> {
      while (worker.isWorkingOn(sessionId)) await worker.nextChange(WATCH_MS);
      await removeAll(files, [scanCacheOf(sessionId)]);
    },

    focus(pageId: string): void {
      focusedPageId = pageId;
      const tray = trays.get(pageId);
      if (tray) recheckInBackground([tray]);
    },
    setOutput(sessionId: string, output: ScanOutput): void {
      likelyOutputs.set(sessionId, output);
      worker.wake();
    },

    picturesOf({ id }: ScanPage): PagePictures {
      const tray = trays.get(id);
      return {
        workingCopy: tray?.photo.made.workingCopy,
        previews: { ...tray?.previews.made },
        error: tray?.photo.error ?? tray?.previews.error,
      };
    },
    estimateBytes: ({ pages }: Scan, output: ScanOutput) =>
      estimateScan(engine, preparedBytes, pages, output),

    detect: (pageId: string): Promise<Detection> =>
      order(pageId, {
        rank: RANK.inView,
        toward: steps.towardDetection,
        read: ({ photo }) => photo.detection,
      }),

    /** Puts a full-size page at `target`, out of reach of later edits and of the cache's cleaner. */
    async deliver(
      pageId: string,
      output: ScanOutput,
      target: StoredPath,
      task: Task,
    ): Promise<PreparedPage> {
      const print = await order(
        pageId,
        {
          rank: RANK.fullSize,
          toward: (tray) => steps.towardPrint(tray, output),
          read: ({ prints }) => prints.made[outputKey(output)],
        },
        task,
      );
      // A copy leaves the page ready for Edit pages or Retry, but needs room of its own.
      await (isSpaceTight ? files.move(print.path, target) : files.copy(print.path, target));
      return { ...print, path: target };
    },
  };
}
