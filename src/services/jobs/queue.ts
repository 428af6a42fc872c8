import { AppError, toAppError } from '@/domain/errors';
import type { Job, JobProgress } from '@/domain/job';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { Thumbnails } from '../library/thumbnails';
import type { Ledger } from './ledger';
import { runJob } from './runJob';

interface Turn {
  job: Job;
  isCancelled: boolean;
  progress: JobProgress | null;
  /** Set once it has started. */
  ended?: Promise<void>;
}

const cancelled = () => new AppError('cancelled', 'Nothing was changed.');

/** Runs jobs one at a time, in order, with the screen kept awake. */
export function createQueue(core: Core, ledger: Ledger, thumbnails: Thumbnails) {
  const { changes, screenLock, background } = core;
  const turns: Turn[] = [];
  const turnOf = (id: string) => turns.find((turn) => turn.job.id === id);

  async function take(turn: Turn) {
    const task = createTask({
      isCancelled: () => turn.isCancelled,
      onProgress(done, total, stage) {
        turn.progress = { done, total, stage };
        changes.emit('progress');
      },
    });
    try {
      await runJob(core, ledger, turn.job, task);
    } catch (error) {
      return ledger.end(turn.job, turn.isCancelled ? cancelled() : toAppError(error));
    }
    changes.emit('library');
    thumbnails.catchUp();
    ledger.announce(turn.job, 'done');
  }

  async function drain() {
    screenLock.keepAwake(true);
    while (turns.length > 0) {
      const [turn] = turns;
      // A fault in one handler's `afterStep` must not strand the jobs behind it.
      await (turn.ended = take(turn).catch(() => {}));
      turns.shift();
    }
    screenLock.keepAwake(false);
  }

  return {
    add(job: Job): void {
      turns.push({ job, isCancelled: false, progress: null });
      if (turns.length === 1) background.run(drain);
    },

    /** Resolves once the job has stopped. One that was already saving its outputs is done instead. */
    async cancel(id: string): Promise<void> {
      const turn = turnOf(id);
      if (!turn) return;
      turn.isCancelled = true;
      if (turn === turns[0]) return turn.ended;
      turns.splice(turns.indexOf(turn), 1);
      await ledger.end(turn.job, cancelled());
    },

    jobs: () => turns.map((turn) => turn.job),
    progressOf: (id: string) => turnOf(id)?.progress ?? null,
  };
}
