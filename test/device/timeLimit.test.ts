import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { startTimeLimit } from '@/device/timeLimit';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a limit runs out once, and time for which the app was paused does not count', () => {
  const onOver = vi.fn();
  startTimeLimit(10, onOver);

  vi.setSystemTime(Date.now() + 60_000);
  vi.advanceTimersByTime(9000);
  expect(onOver).not.toHaveBeenCalled();
  vi.advanceTimersByTime(60_000);
  expect(onOver).toHaveBeenCalledOnce();
});

test('a limit that is stopped never runs out', () => {
  const onOver = vi.fn();
  const stop = startTimeLimit(10, onOver);

  vi.advanceTimersByTime(9000);
  stop();
  vi.advanceTimersByTime(60_000);
  expect(onOver).not.toHaveBeenCalled();
});
