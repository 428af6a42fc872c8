export type Background = ReturnType<typeof createBackground>;

/** Work that nobody waits for. It must be safe to lose: the next start does it again. */
export function createBackground() {
  const running = new Set<Promise<unknown>>();

  return {
    run(work: () => Promise<unknown>): void {
      const end = () => running.delete(ended);
      const ended: Promise<unknown> = work().then(end, end);
      running.add(ended);
    },
    async whenIdle(): Promise<void> {
      while (running.size > 0) await Promise.all(Array.from(running));
    },
  };
}
