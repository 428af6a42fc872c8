import type { Task } from '@/domain/task';

// A checkpoint costs a promise, so several steps of a millisecond or so share one.
const STEPS_PER_CHECKPOINT = 8;

/** Runs `step` for each index from `start` up to `end`, letting the screen run in between. */
export async function inSlices(
  task: Task,
  start: number,
  end: number,
  step: (index: number) => void,
): Promise<void> {
  for (let index = start; index < end; index++) {
    if ((index - start) % STEPS_PER_CHECKPOINT === 0) await task.checkpoint();
    step(index);
  }
  await task.checkpoint();
}
