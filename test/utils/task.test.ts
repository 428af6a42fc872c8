import { afterEach, expect, test, vi } from 'vitest';

import { createTask } from '@/utils/task';

afterEach(() => vi.useRealTimers());

test('a checkpoint gives way only once its slice is used up', async () => {
  vi.useFakeTimers();
  const waitForTurn = vi.fn(async () => {});
  const task = createTask({ waitForTurn });

  await task.checkpoint();
  expect(waitForTurn).not.toHaveBeenCalled();

  vi.advanceTimersByTime(50);
  await task.checkpoint();
  await task.checkpoint();
  expect(waitForTurn).toHaveBeenCalledTimes(1);
});

test('work that is cancelled while it waits does not go on', async () => {
  let isCancelled = false;
  const task = createTask({
    isCancelled: () => isCancelled,
    waitForTurn: async () => void (isCancelled = true),
  });

  await expect(task.giveWay()).rejects.toMatchObject({ code: 'cancelled' });
  await expect(task.checkpoint()).rejects.toMatchObject({ code: 'cancelled' });
});
