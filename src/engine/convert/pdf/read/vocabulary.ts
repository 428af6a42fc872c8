import type { Segment } from '../items';
import { createKoreanWords } from './koreanWords';
import { COMPOUND_WORD, FIRST_WORD, LAST_WORD, startsSmall } from './scripts';

// Hardly any English word that starts with one of these is written without its hyphen.
const ALWAYS_HYPHENATED = ['self', 'well', 'half', 'cross', 'third', 'full', 'e'];
// As in "pre- and post-war", where the hyphen and the space after it both stay.
const CONJUNCTIONS = ['and', 'und', 'oder', 'bzw', 'sowie'];

/** Learns a document's words, to tell a hyphen that breaks a word from one that belongs to it. */
export function createVocabulary() {
  const words = new Set<string>();
  const korean = createKoreanWords();

  return {
    areOneKoreanWord: korean.areOneWord,

    learn(segments: Segment[]) {
      korean.learn(segments);
      let isRest = false;
      for (const { pieces } of segments) {
        for (const { text } of pieces) {
          const isBroken = text.endsWith('-');
          const word = isRest || isBroken ? undefined : COMPOUND_WORD.exec(text)?.[0];
          if (word) words.add(word.toLowerCase());
          isRest = isBroken;
        }
      }
    },

    /** `before` ends a line, without its hyphen, and `after` starts the next. */
    hyphenBetween(before: string, after: string): 'soft' | 'hard' | 'hanging' {
      const head = LAST_WORD.exec(before)?.[0].toLowerCase();
      const tail = FIRST_WORD.exec(after)?.[0].toLowerCase();
      if (!head || !tail || words.has(`${head}-${tail}`)) return 'hard';
      if (words.has(head + tail)) return 'soft';
      if (CONJUNCTIONS.includes(tail)) return 'hanging';
      const areWords = [head, tail].every((part) => part.length > 2 && words.has(part));
      return areWords || !startsSmall(after) || ALWAYS_HYPHENATED.includes(head) ? 'hard' : 'soft';
    },
  };
}

export type Vocabulary = ReturnType<typeof createVocabulary>;
