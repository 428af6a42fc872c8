import { LineBreaker } from 'linebreak';

import { type MeasuredText, OBJECT_MARK, runIndexAt } from './runs';

const SOFT_HYPHEN = '\xad';
// A word of only these has no place to break, and most words are such.
const MAY_BREAK_WITHIN = /[^\w.,:;'"()/\xa0\xc0-\u052f‘’“”]/;
// Unicode's rules look no further past a place than this.
const LOOKAHEAD = 3;

/** At the end of a line these take no room. */
export const isSpaceAt = (text: string, offset: number) =>
  text[offset] === ' ' || text[offset] === '\u3000';

/** The offsets within a stretch without spaces before which a line may end, in rising order. */
function breaksWithin(text: string, start: number, end: number): number[] {
  const word = text.slice(start, end);
  if (!MAY_BREAK_WITHIN.test(word)) return [];
  const breaks: number[] = [];
  const breaker = new LineBreaker(word);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    // Unlike Unicode, word processors keep "and/or" and paths whole.
    const isAfterSlash = word[next.position - 1] === '/' && word[next.position] !== OBJECT_MARK;
    if (next.position < word.length && !isAfterSlash) breaks.push(start + next.position);
  }
  return breaks;
}

/** The width of the hyphen that shows if a line ends at this offset. */
export function hyphenWidthAt({ text, runs }: MeasuredText, offset: number): number {
  if (text[offset - 1] !== SOFT_HYPHEN || offset === text.length) return 0;
  const run = runs[runIndexAt(runs, offset - 1)];
  if (run.kind !== 'text') return 0;
  const { face, lettering } = run.pen;
  return face.advanceOf(0x2d) * lettering.sizePt * lettering.widthScale;
}

/** The last place after `start` and up to `fit` where a line may end, or else `start`. */
export function lastBreak(measured: MeasuredText, start: number, fit: number, lastPenPt: number) {
  const { text, pens } = measured;
  let wordStart = fit;
  while (wordStart > start && !isSpaceAt(text, wordStart - 1)) wordStart--;
  if (wordStart === fit) return fit;
  const breaks = breaksWithin(text, wordStart, fit + LOOKAHEAD).filter(
    (offset) => offset <= fit && pens[offset] + hyphenWidthAt(measured, offset) <= lastPenPt,
  );
  return breaks.at(-1) ?? wordStart;
}

/** The width of what follows an offset and cannot be broken. */
export function firstWordWidth({ text, pens }: MeasuredText, start: number, limit: number) {
  let end = start;
  while (end < limit && !isSpaceAt(text, end)) end++;
  return pens[breaksWithin(text, start, end)[0] ?? end] - pens[start];
}

export function widestWordWidth({ text, pens }: MeasuredText): number {
  let widestPt = 0;
  let start = 0;
  for (const word of text.split(/[ \t\n]/)) {
    const end = start + word.length;
    if (pens[end] - pens[start] > widestPt) {
      for (const offset of [...breaksWithin(text, start, end), end]) {
        widestPt = Math.max(widestPt, pens[offset] - pens[start]);
        start = offset;
      }
    }
    start = end + 1;
  }
  return widestPt;
}
