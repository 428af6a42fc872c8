import { withoutForbidden } from '../office/xml/escape';
import { foldText } from './fold';
import { unwrap } from './unwrap';

const CLOSING_MARKS = /[,.;:!?)"”]{1,3}(?=\s|$)/g;

/** A typed word, or a text, in the form in which a list holds it. */
export const listedForm = (text: string) =>
  foldText(
    withoutForbidden(text)
      .replace(CLOSING_MARKS, '')
      .replace(/\u00ad/g, ''),
  ).folded;

/** Gathers a text's distinct words, which are all that the Library's search has to look through. */
export function createWordList() {
  const words = new Set<string>();
  return {
    add(text: string): void {
      // "well-" and "known" on two lines may be one word or a compound, so both are listed.
      for (const reading of text.includes('-\n') ? [text, text.replace(/-\n/g, '-')] : [text]) {
        for (const word of listedForm(unwrap(reading)).split(/\s+/)) words.add(word);
      }
    },
    /** Starts a new list. */
    take(): string {
      const list = Array.from(words).join(' ').trim();
      words.clear();
      return list;
    },
  };
}
