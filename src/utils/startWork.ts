import type { Task } from '@/domain/task';

import { createTask } from './task';

/** Gives the function that cancels the work, as an effect's clean-up. Neither listener is called after it. */
export function startWork<Result>(
  work: (task: Task) => Promise<Result>,
  onDone: (result: Result) => void,
  onFailure: (error: unknown) => void,
) {
  let isLeft = false;
  work(createTask({ isCancelled: () => isLeft })).then(
    (result) => isLeft || onDone(result),
    (error: unknown) => isLeft || onFailure(error),
  );
  return () => void (isLeft = true);
}
