export type Background = ReturnType<typeof createBackground>;

function createGroup() {
  const running = new Set<Promise<unknown>>();
  return {
    isBusy: () => running.size > 0,
    run(work: () => Promise<unknown>): void {
      const end = () => running.delete(ended);
      const ended: Promise<unknown> = work().then(end, end);
      running.add(ended);
    },
    async whenEnded(): Promise<void> {
      while (running.size > 0) await Promise.all(Array.from(running));
    },
  };
}

/** Work that nobody waits for. It must be safe to lose: the next start does it again. */
export function createBackground() {
  const [usual, last] = [createGroup(), createGroup()];

  return {
    run: usual.run,
    /** For work that gives way to all the rest, by waiting for `whenQuiet` between its steps. */
    runLast: last.run,
    whenQuiet: usual.whenEnded,
    async whenIdle(): Promise<void> {
      while (usual.isBusy() || last.isBusy())
        await Promise.all([usual.whenEnded(), last.whenEnded()]);
    },
  };
}
