const HOLD_MS = 250;

/** On Android a finger that has been held belongs to its gesture. A browser would still scroll. */
export function keepHeldTouchesFromScrolling() {
  let startedAt = 0;
  let isHeld: boolean | undefined;

  addEventListener('touchstart', ({ timeStamp }) => {
    startedAt = timeStamp;
    isHeld = undefined;
  });
  addEventListener(
    'touchmove',
    (event) => {
      isHeld ??= event.timeStamp - startedAt >= HOLD_MS;
      const gestureView = (event.target as Element).closest('[style*="touch-action: pan"]');
      if (isHeld && gestureView && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
