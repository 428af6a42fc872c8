import { changeBetween } from '@/utils/textChange';

/** Counted from the paragraph's end, which typing, Enter and Backspace all leave where it is. */
export interface Typed {
  fromEnd: number;
  removed: number;
  text: string;
}

// How long a field may go on reporting a text that the editor has replaced.
const LAG_MS = 1000;
// A key and the change that it made come closer together than any two presses.
const SAME_PRESS_MS = 100;

/**
 * Makes sense of what the focused field reports. Android's field runs ahead of the editor: it turns
 * a new text down if a key was pressed meanwhile, and reports that key as a change of its old text.
 */
export function createFieldEvents(now: () => number = Date.now) {
  let outdated: { text: string; at: number }[] = [];
  let isKeyAhead = false;
  let unclaimedChangeAt = -Infinity;
  const recent = () => (outdated = outdated.filter(({ at }) => now() - at < LAG_MS));

  function compare(old: string, text: string, fromEnd: number): Typed {
    const change = changeBetween(old, text, text.length - fromEnd);
    return {
      fromEnd: old.length - change.end,
      removed: change.end - change.start,
      text: change.text,
    };
  }

  return {
    /** The editor is giving the field another text in place of this one. */
    replace: (text: string) => void recent().unshift({ text, at: now() }),
    forget: () => void (outdated = []),

    readChange(shown: string, text: string, caretFromEnd: number): Typed {
      unclaimedChangeAt = isKeyAhead ? -Infinity : now();
      isKeyAhead = false;
      const sizeOf = (typed: Typed) => typed.removed + typed.text.length || Infinity;
      return recent()
        .map((old) => ({ ...compare(old.text, text, caretFromEnd), fromEnd: caretFromEnd }))
        .filter((typed) => typed.removed === 0 || sizeOf(typed) <= 2)
        .reduce(
          (best, typed) => (sizeOf(typed) < sizeOf(best) ? typed : best),
          compare(shown, text, caretFromEnd),
        );
    },

    /** Whether a reported caret is only the known one, in a text that has been replaced. */
    isEcho: (caret: number, caretFromEnd: number) =>
      recent().some(({ text }) => text.length - caret === caretFromEnd),

    /** False for a key that has had its effect: within a composed word, Android sends it last. */
    isFreshKey(): boolean {
      isKeyAhead = now() - unclaimedChangeAt > SAME_PRESS_MS;
      unclaimedChangeAt = -Infinity;
      return isKeyAhead;
    },
  };
}
