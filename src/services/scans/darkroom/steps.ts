import { hasCode } from '@/domain/errors';
import { WHOLE_PHOTO } from '@/domain/geometry';
import type { StoredPath } from '@/domain/ports/files';
import { type Crop, cropOf, type ScanFilter, type ScanOutput, type ScanPage } from '@/domain/scan';
import type { Task } from '@/domain/task';

import type { Core } from '../../core';
import { photoGoneError } from '../errors';
import { type Batch, outputKey, type Tray } from './trays';

/** One engine call, which adds to one batch. */
export interface Step {
  sessionId: string;
  batch: Batch;
  run(task: Task, newPath: () => StoredPath): Promise<void>;
}

export type Steps = ReturnType<typeof createSteps>;

/** For each goal, the next step toward it. There is none once it is reached, or cannot be. */
export function createSteps(
  { engine, files, changes, leftovers }: Core,
  saveCrop: (page: ScanPage, crop: Crop) => Promise<void>,
) {
  const isGone = async (path: StoredPath) => (await files.sizeOf(path)) === null;

  function fromSource({ page, photo }: Tray, batch: Batch, run: Step['run']): Step | undefined {
    if (photo.error || batch.error) return undefined;
    return {
      sessionId: page.sessionId,
      batch,
      async run(task, newPath) {
        if (await isGone(page.sourcePath)) throw (photo.error = photoGoneError());
        await run(task, newPath);
      },
    };
  }

  function towardWorkingCopy(tray: Tray) {
    const { page, photo } = tray;
    if (photo.made.workingCopy) return undefined;
    return fromSource(tray, photo, async (_task, newPath) => {
      const path = newPath();
      const size = await engine.reducePhoto(page.sourcePath, path).finally(leftovers.hold());
      photo.made.workingCopy = { ...size, path };
    });
  }

  function fromWorkingCopy(
    tray: Tray,
    batch: Batch,
    run: (photoPath: StoredPath, ...rest: Parameters<Step['run']>) => Promise<void>,
  ) {
    const { made } = tray.photo;
    const { workingCopy } = made;
    if (!workingCopy) return towardWorkingCopy(tray);
    return fromSource(tray, batch, (task, newPath) =>
      run(workingCopy.path, task, newPath).catch(async (error: unknown) => {
        // The system may empty the cache at any time. The copy is then made again.
        if (await isGone(workingCopy.path)) delete made.workingCopy;
        else throw error;
      }),
    );
  }

  function towardDetection(tray: Tray) {
    const { photo } = tray;
    if (photo.detection) return undefined;
    return fromWorkingCopy(tray, photo, async (photoPath, task) => {
      photo.detection = await engine
        .detectCorners(photoPath, task)
        .catch(async (error: unknown) => {
          if (hasCode(error, 'cancelled') || (await isGone(photoPath))) throw error;
          // The page can still be cropped by hand.
          return { corners: WHOLE_PHOTO, isSure: false };
        });
    });
  }

  function towardCorners(tray: Tray) {
    const { page, photo } = tray;
    const { detection } = photo;
    if (!detection) return towardDetection(tray);
    return fromSource(tray, photo, () => saveCrop(page, cropOf(detection)));
  }

  function towardPreviews(tray: Tray, filters: ScanFilter[]) {
    const { page, previews } = tray;
    if (page.cropSource === 'pending') return towardCorners(tray);
    const lacking = filters.filter((filter) => !previews.made[filter]);
    if (lacking.length === 0) return undefined;
    return fromWorkingCopy(tray, previews, (photoPath, task, newPath) => {
      const targets = lacking.map((filter) => ({ filter, path: newPath() }));
      return engine.previewScanPage(
        {
          photoPath,
          corners: page.corners,
          targets,
          onWritten(filter, size) {
            previews.made[filter] = { ...size, path: targets[lacking.indexOf(filter)].path };
            changes.emit('previews');
          },
        },
        task,
      );
    });
  }

  function towardPrint(tray: Tray, output: ScanOutput) {
    const { page, prints } = tray;
    if (page.cropSource === 'pending') return towardCorners(tray);
    if (prints.made[outputKey(output)]) return undefined;
    return fromSource(tray, prints, async (task, newPath) => {
      prints.made[outputKey(output)] = await engine.prepareScanPage(page, output, newPath(), task);
    });
  }

  return { towardWorkingCopy, towardDetection, towardPreviews, towardPrint };
}
