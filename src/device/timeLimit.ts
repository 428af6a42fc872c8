/**
 * Calls `onOver` once, unless the result is called first. It counts ticks, not the clock: none come
 * while the app is paused or its thread is busy.
 */
export function startTimeLimit(limitS: number, onOver: () => void): () => void {
  let waitedS = 0;
  const timer = setInterval(() => {
    if (++waitedS < limitS) return;
    clearInterval(timer);
    onOver();
  }, 1000);
  return () => clearInterval(timer);
}
