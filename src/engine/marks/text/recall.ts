// The words and spaces of a page of text.
const MOST_KEPT = 1000;

/** Remembers results by their key, so that a keystroke costs one word and not all of them. */
export function createRecall<Result>() {
  const kept = new Map<string, Result>();

  return (keyParts: unknown[], make: () => Result): Result => {
    const key = keyParts.join();
    const result = kept.get(key) ?? make();
    if (kept.size >= MOST_KEPT) kept.clear();
    kept.set(key, result);
    return result;
  };
}
