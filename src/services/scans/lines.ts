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
