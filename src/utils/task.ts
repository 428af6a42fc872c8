import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

// A step that starts just inside the slice still ends near 50 ms.
const SLICE_MS = 35;

interface TaskOptions {
  isCancelled?(): boolean;
  onProgress?: Task['report'];
  /** Resolves when the work may go on. Background work waits here while a finger is down. */
  waitForTurn?(): Promise<void>;
}

export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export function createTask(options: TaskOptions = {}): Task {
  const { isCancelled, onProgress, waitForTurn = nextTurn } = options;
  let sliceStart = Date.now();

  function stopIfCancelled() {
    if (isCancelled?.()) throw new AppError('cancelled', 'Nothing was changed.');
  }

  async function giveWay() {
    stopIfCancelled();
    await waitForTurn();
    sliceStart = Date.now();
    stopIfCancelled();
  }

  return {
    giveWay,
    async checkpoint() {
      if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) await giveWay();
      else stopIfCancelled();
    },
    report: (...progress) => onProgress?.(...progress),
  };
}
