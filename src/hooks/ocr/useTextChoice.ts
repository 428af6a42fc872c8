import { useMemo, useState } from 'react';

import { AppError, toAppError } from '@/domain/errors';
import type { TextRange } from '@/domain/pageText';
import { attempt, showToast } from '@/store/notices';
import { shieldFromSecondTap } from '@/store/tapShield';

import { textBlocks } from '../textFile/textBlocks';
import { usePorts } from '../usePorts';

export type TextChoice = ReturnType<typeof useTextChoice>;

// About ten pages. Android lays a text field out whole, before it draws a frame.
const PART = { characters: 30_000, lines: 1500 };
// As UTF-16, well inside the megabyte that Android can pass to another app.
const MOST_SENT_CHARACTERS = 200_000;
const NOTHING: TextRange = { start: 0, end: 0 };

/** A long text in parts, what is selected of it, and sending that on. With no selection, all is sent. */
export function useTextChoice(text: string) {
  const { clipboard, textShare } = usePorts();
  const parts = useMemo(() => textBlocks(text, PART), [text]);
  const [partIndex, setPartIndex] = useState(0);
  const [selection, select] = useState(NOTHING);

  const part = parts[partIndex];
  // A handle can be dragged past the other.
  const selected = part.substring(selection.start, selection.end);
  const isAll = selected === '' || selected === part;

  function chosenText() {
    if (!isAll) return selected;
    if (text.length <= MOST_SENT_CHARACTERS) return text;
    throw new AppError(
      'overLimit',
      'Android cannot pass on this much text. Select less, or use Save TXT.',
    );
  }

  async function copy() {
    await clipboard.copy(chosenText());
    showToast({ text: isAll ? 'All text copied' : 'Selection copied' });
  }

  async function share() {
    shieldFromSecondTap();
    await textShare.share(chosenText()).catch((error: unknown) => {
      throw toAppError(error, 'cannotShare', 'Try again, or copy the text.');
    });
  }

  return {
    part: { text: part, partIndex, partCount: parts.length },
    selection,
    select,
    selectAll: () => select({ start: 0, end: part.length }),
    copy: () => attempt(copy()),
    share: () => attempt(share()),
    goToPart(index: number) {
      setPartIndex(index);
      select(NOTHING);
    },
  };
}
