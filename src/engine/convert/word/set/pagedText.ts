import type { Task } from '@/domain/task';

import type { Landings, Reference } from '../content';
import type { PagedText, Wording } from './story';

/** For the body, whose pages are known only after a pass. `known` is what the last pass found. */
export function createPagedText(known?: Landings) {
  const guesses: { text: string; word: Wording; tag: Reference }[] = [];

  const paged: PagedText = (word) => {
    const key = guesses.length;
    const text = word(known?.get(key), known);
    const tag: Reference = { kind: 'reference', key };
    guesses.push({ text, word, tag });
    return { text, tag };
  };

  /** Puts the wrong guesses right where they stand. It is `stale` if one of them cannot be. */
  async function correct(found: Landings, task: Task): Promise<'right' | 'reworded' | 'stale'> {
    const wrong = guesses
      .map((guess) => ({ guess, text: guess.word(found.get(guess.tag.key), found) }))
      .filter(({ guess, text }) => text !== guess.text);
    if (wrong.length === 0) return 'right';
    if (wrong.some(({ guess }) => !guess.tag.reword)) return 'stale';
    for (const { guess, text } of wrong) {
      await task.checkpoint();
      guess.tag.reword!((guess.text = text));
    }
    return 'reworded';
  }
  return { paged, correct };
}
