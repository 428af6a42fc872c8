import { changeBetween } from '@/utils/textChange';

import type { Selection } from './caret';

/** Counted from the paragraph's end, which typing, Enter and Backspace all leave where it is. */
export interface Typed {
  fromEnd: number;
  removed: number;
  text: string;
}

// How long a field may go on reporting a text that the editor has replaced.
const LAG_MS = 1000;
// A slow render may lie between a change and the key that made it.
const SAME_PRESS_MS = 400;

/**
 * Makes sense of what the focused field reports. Android's field runs ahead of the editor: it turns
 * a new text down if a key was pressed meanwhile, and reports that key as a change of its old text.
 */
export function createFieldEvents() {
  let outdated: { text: string; at: number }[] = [];
  let isKeyAhead = false;
  let awaitsCaret = false;
  let unclaimedDeletionAt = -Infinity;
  const recent = () => (outdated = outdated.filter(({ at }) => Date.now() - at < LAG_MS));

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
    replace: (text: string) => void recent().unshift({ text, at: Date.now() }),
    forget: () => void (outdated = []),

    readChange(shown: string, text: string, caretFromEnd: number): Typed {
      unclaimedDeletionAt = isKeyAhead || text.length >= shown.length ? -Infinity : Date.now();
      [isKeyAhead, awaitsCaret] = [false, true];
      const sizeOf = (typed: Typed) => typed.removed + typed.text.length || Infinity;
      return recent()
        .map((old) => ({ ...compare(old.text, text, caretFromEnd), fromEnd: caretFromEnd }))
        .filter((typed) => typed.removed === 0 || sizeOf(typed) <= 2)
        .reduce(
          (best, typed) => (sizeOf(typed) < sizeOf(best) ? typed : best),
          compare(shown, text, caretFromEnd),
        );
    },

    /** Whether the caret that follows a change is only the known one, in a text that has been replaced. */
    isEcho({ start, end }: Selection, caretFromEnd: number): boolean {
      const followsChange = awaitsCaret && start === end;
      awaitsCaret = false;
      return followsChange && recent().some(({ text }) => text.length - end === caretFromEnd);
    },

    /** False for a Backspace that has had its effect: within a composed word, Android sends it last. */
    isFreshKey(name: string): boolean {
      const isSpent = name === 'Backspace' && Date.now() - unclaimedDeletionAt < SAME_PRESS_MS;
      isKeyAhead = !isSpent && (name === 'Backspace' || name === 'Delete');
      unclaimedDeletionAt = -Infinity;
      return !isSpent;
    },
  };
}
