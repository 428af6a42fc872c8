// The different words of a long chapter.
const MOST_KEPT = 5000;

/** Remembers results by their key, and forgets them all when there are too many. */
export function createRecall<Result>(mostKept = MOST_KEPT) {
  const kept = new Map<string, Result>();

  return (key: string, make: () => Result): Result => {
    let result = kept.get(key);
    if (result === undefined) {
      if (kept.size >= mostKept) kept.clear();
      kept.set(key, (result = make()));
    }
    return result;
  };
}
