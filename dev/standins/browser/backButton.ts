import type { BackButton } from '@/domain/ports/system';

/** Escape closes what Android's Back would. */
export function createEscapeKey(): BackButton {
  const handlers: (() => void)[] = [];
  // In the capturing phase, since a text field keeps its key presses to itself.
  addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), true);

  return {
    intercept(onBack) {
      handlers.push(onBack);
      return () => void handlers.splice(handlers.indexOf(onBack), 1);
    },
  };
}
