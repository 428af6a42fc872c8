import { hasCode, toAppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import type { Core } from '../../core';
import { scanCacheOf } from '../../storage/layout';
import { removeAll } from '../../storage/leftovers';
import type { Gate } from './gate';
import type { PlannedStep } from './plan';
import { pathsOf } from './trays';

interface Planner {
  plan(): PlannedStep | undefined;
  /** Brings what `plan` goes by up to date. */
  lookAround(): Promise<void>;
}

/**
 * Runs the most urgent step, one at a time. A step that is overtaken pauses where it next gives
 * way and goes on afterwards, so steady shooting does not restart a long render for ever.
 */
export function createWorker(core: Core, gate: Gate, { plan, lookAround }: Planner) {
  const { files, changes, background, newId } = core;
  /** The last one runs, and the others are paused. */
  const started: PlannedStep[] = [];
  const waiters = new Set<() => void>();
  let isAwake = false;

  const isDropped = (step: PlannedStep) => Boolean(step.batch.isStale || step.isUnwanted?.());

  async function letOvertake(step: PlannedStep) {
    for (await gate.pass(); !isDropped(step); await gate.pass()) {
      const next = plan();
      if (!next || next.rank >= step.rank || started.some(({ batch }) => batch === next.batch))
        return;
      await run(next);
    }
  }

  async function run(step: PlannedStep) {
    const { batch } = step;
    const paths: StoredPath[] = [];
    const newPath = () => {
      paths.unshift(`${scanCacheOf(step.sessionId)}/${newId()}`);
      return paths[0];
    };
    const task = createTask({
      isCancelled: () => isDropped(step),
      waitForTurn: () => letOvertake(step),
    });

    started.push(step);
    try {
      await step.run(task, newPath);
    } catch (error) {
      if (!hasCode(error, 'cancelled')) batch.error = toAppError(error);
    }
    const kept = batch.isStale ? [] : pathsOf(batch);
    await removeAll(
      files,
      paths.filter((path) => !kept.includes(path)),
    );
    started.pop();
    changes.emit('previews');
    waiters.forEach((resume) => resume());
  }

  async function work() {
    for (;;) {
      await lookAround();
      await gate.pass();
      const step = plan();
      if (!step) break;
      await run(step);
    }
    isAwake = false;
  }

  return {
    wake(): void {
      if (isAwake) return;
      isAwake = true;
      background.run(work);
    },
    isWorkingOn: (sessionId: string) => started.some((step) => step.sessionId === sessionId),
    /** Resolves when a step ends, or else after this long. */
    nextChange: (withinMs: number) =>
      new Promise<void>((resolve) => {
        const resume = () => {
          clearTimeout(timer);
          waiters.delete(resume);
          resolve();
        };
        const timer = setTimeout(resume, withinMs);
        waiters.add(resume);
      }),
  };
}
