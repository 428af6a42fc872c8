import type { SlideTextBox } from '@/domain/slides';
import { withoutForbidden } from '@/engine/office/xml/escape';
import { attempt } from '@/store/notices';
import { changeBetween, type TextChange } from '@/utils/textChange';
import { createTurns } from '@/utils/turns';

import { type Change, type Editing, PHRASE_PAUSE_MS } from '../editing';

// The slide follows the keys this closely, and a kill loses no more.
const LANDING_MS = 250;

export const isTyping = (change: Change<'pptx'> | null) =>
  change?.way === 'edit' && change.edit.kind === 'text';

/** Turns typing in one text box into edits. Each keystroke is its own change, so formats between two survive. */
export function createBoxTyping(
  editing: Editing<'pptx'>,
  slide: number,
  box: Pick<SlideTextBox, 'number' | 'text'>,
) {
  const waiting: TextChange[] = [];
  let { text } = box;
  let [phrase, landedAt] = [Symbol(), 0];
  let timer: ReturnType<typeof setTimeout> | null = null;
  const turns = createTurns();
  const changeAtStart = editing.store.getState().lastChange;

  async function landWaiting() {
    const changes = [...waiting];
    if (changes.length === 0) return;
    const { lastChange } = editing.store.getState();
    // After an Undo or a deleted slide, they would land in another text.
    if (lastChange !== changeAtStart && !isTyping(lastChange)) {
      waiting.length = 0;
      return editing.holdTyping(null);
    }
    if (Date.now() - landedAt >= PHRASE_PAUSE_MS) phrase = Symbol();
    await editing.edit({ kind: 'text', slide, box: box.number, changes }, phrase);
    landedAt = Date.now();
    // Only now: after a failure they are tried again, as later changes count on them.
    waiting.splice(0, changes.length);
    if (waiting.length === 0) editing.holdTyping(null);
  }

  function land() {
    if (timer !== null) clearTimeout(timer);
    timer = null;
    return turns.take(landWaiting);
  }

  return {
    /** Gives the text as the slide will hold it. */
    type(typed: string): string {
      const held = withoutForbidden(typed.replace(/\r\n?|[\v\u2028\u2029]/g, '\n'));
      if (held === text) return text;
      waiting.push(changeBetween(text, held));
      editing.holdTyping(land);
      timer ??= setTimeout(() => attempt(land()), LANDING_MS);
      return (text = held);
    },
    /** What could not be stored is dropped only after the user has been asked. */
    async finish() {
      await editing.whenLanded();
      editing.holdTyping(null);
    },
  };
}
