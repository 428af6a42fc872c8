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

/** Work in one line runs in the order that it was asked for. Lines do not wait for each other. */
export function createLines() {
  const lastInLine = new Map<string, Promise<unknown>>();

  return function inLine<Result>(line: string, work: () => Promise<Result>): Promise<Result> {
    const result = (lastInLine.get(line) ?? Promise.resolve()).then(work);
    const leave = () => lastInLine.get(line) === ended && lastInLine.delete(line);
    const ended: Promise<unknown> = result.then(leave, leave);
    lastInLine.set(line, ended);
    return result;
  };
}
