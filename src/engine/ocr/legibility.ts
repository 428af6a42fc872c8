export interface Legibility {
  /** The characters in words that look like words. */
  soundCount: number;
  share: number;
}

// Print that is read upside down is full of short words, such as "pue" for "and".
const SHORTEST_TELLING_WORD = 4;
const OUTER_PUNCTUATION = /^["'([“‘$£€#]+|["')\]”’.,;:!?%]+$/g;
const LATIN_WORD = /^([A-ZÀ-ÞĀ-ž]?[a-zß-ž\u1ea0-\u1ef9'’-]+|[A-ZÀ-ÞĀ-ž'’-]+)$/;
const UNSPEAKABLE = /q[^u]|[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]+$/i;
const AMOUNT_OR_DATE = /^\d+([.,:/-]\d{2,4})+$/;
const OTHER_SCRIPTS = /[\u0900-\u097f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

/** How much of a reading looks like language. The phone's recogniser gives no confidence. */
export function measureLegibility(lines: { words: { text: string }[] }[]): Legibility {
  let [soundCount, count] = [0, 0];
  for (const { text } of lines.flatMap(({ words }) => words)) {
    const word = text.replace(OUTER_PUNCTUATION, '');
    const isOtherScript = OTHER_SCRIPTS.test(word);
    if (word.length < SHORTEST_TELLING_WORD && !isOtherScript) continue;
    // Noughts and eights read either way up.
    if (/^\d+$/.test(word)) continue;
    count += word.length;
    const isWord = LATIN_WORD.test(word) && !UNSPEAKABLE.test(word);
    if (isOtherScript || isWord || AMOUNT_OR_DATE.test(word)) soundCount += word.length;
  }
  return { soundCount, share: soundCount / Math.max(1, count) };
}
