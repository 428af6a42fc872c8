import { nextTurn } from '@/utils/task';

// Longer than a careful drag. A touch-up can be lost when a system gesture takes the finger.
const LONGEST_TOUCH_MS = 6000;

export type Gate = ReturnType<typeof createGate>;

/** Holds background work back while the user, or work that the user waits for, needs the thread. */
export function createGate() {
  const closures = new Set<Promise<void>>();
  let endTouch = () => {};

  /** Closes the gate until the result is called. */
  function close(): () => void {
    let resolve = () => {};
    const closure = new Promise<void>((settle) => (resolve = settle));
    closures.add(closure);
    return () => {
      closures.delete(closure);
      resolve();
    };
  }

  return {
    close,
    setTouching(isDown: boolean): void {
      endTouch();
      if (!isDown) return;
      const open = close();
      const timer = setTimeout(open, LONGEST_TOUCH_MS);
      endTouch = () => {
        clearTimeout(timer);
        open();
      };
    },
    /** Always lets the screen run first. */
    async pass(): Promise<void> {
      do {
        await Promise.all(Array.from(closures));
        await nextTurn();
      } while (closures.size > 0);
    },
  };
}
