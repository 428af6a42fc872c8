import type { TextRange } from '@/domain/pageText';

// Kana and Chinese characters. Only a dictionary could find their words, so each stands alone.
const UNSPACED = /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff]/;
// White space, punctuation and signs, in the scripts that have their own.
const OUTSIDE_WORDS =
  /[\s!-/:-@[-^`{-~¡-§©«¬®°±¶·»¿×÷\u05be\u060c\u061b\u061f\u06d4\u0964\u0965\u2010-\u205e\u20a0-\u20cf\u2122\u2190-\u2bff\ue000-\uf8ff\uff01-\uff0f\uff1a-\uff20]/;
const NUMBER_JOINT = /^\d[.,:/]\d$/;
const APOSTROPHE = /['’]/;

export const isUnspaced = (unit: string) => UNSPACED.test(unit);

const isLetter = (unit: string | undefined) =>
  unit !== undefined && !OUTSIDE_WORDS.test(unit) && !isUnspaced(unit);

/** "Tenant's" and "1,450.00" are each one word. */
function isInWord(text: string, offset: number) {
  if (isLetter(text[offset])) return true;
  if (!isLetter(text[offset - 1]) || !isLetter(text[offset + 1])) return false;
  return APOSTROPHE.test(text[offset]) || NUMBER_JOINT.test(text.slice(offset - 1, offset + 2));
}

/** The word that holds the character at `offset`, or else that character alone. */
export function wordAround(text: string, offset: number): TextRange {
  let [start, end] = [offset, offset + 1];
  if (isInWord(text, offset)) {
    while (isInWord(text, start - 1)) start--;
    while (isInWord(text, end)) end++;
  }
  return { start, end };
}
