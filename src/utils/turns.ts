const forget = () => {};

/** Runs work in the order of asking, one piece at a time. A failure reaches only whoever asked. */
export function createTurns() {
  let last = Promise.resolve();
  return {
    take<Result>(work: () => Promise<Result>): Promise<Result> {
      const turn = last.then(work);
      last = turn.then(forget, forget);
      return turn;
    },
    whenDone: () => last,
  };
}
