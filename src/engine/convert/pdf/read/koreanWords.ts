// Korean parts its words with spaces, but a line may end after any syllable.
import type { Piece, Segment } from '../items';
import { HANGUL } from './scripts';
import { textOf } from './segments';

// Where the file writes a space at a line's end, about half of its lines have one.
const LEAST_SPACED_SHARE = 0.15;
// What the document's other words must say to overrule the file, or to stand in for it.
const FAIR_ODDS = 3;
// Counts as so many sightings each way, so that one sighting proves little.
const DOUBT = 0.3;

/** Learns where a document puts its spaces, to tell a broken word from two words. */
export function createKoreanWords() {
  /** By two syllables, or by one and `*` for any other. */
  const sightings = new Map<string, [joined: number, spaced: number]>();
  const keysOf = (before: string, after: string) => [before + after, `${before}*`, `*${after}`];
  let [lineCount, spacedCount] = [0, 0];

  function learnLine(text: string) {
    for (let at = 1; at < text.length; at++) {
      if (!HANGUL.test(text[at])) continue;
      const spaces = Number(text[at - 1] === ' ');
      for (const key of ['**', ...keysOf(text[at - 1 - spaces], text[at])]) {
        const counts = sightings.get(key) ?? [0, 0];
        counts[spaces]++;
        sightings.set(key, counts);
      }
    }
  }

  function oddsOfJoining(before: string, after: string) {
    const [allJoined, allSpaced] = sightings.get('**') ?? [0, 0];
    const usual = (allJoined + 1) / (allSpaced + 1);
    return keysOf(before, after).reduce((odds, key) => {
      const [joined, spaced] = sightings.get(key) ?? [0, 0];
      return (odds * (joined / usual + DOUBT)) / (spaced + DOUBT);
    }, 1);
  }

  return {
    learn(segments: Segment[]) {
      for (const segment of segments) {
        const { pieces } = segment;
        if (!pieces.some(({ text }) => HANGUL.test(text))) continue;
        learnLine(textOf(segment));
        lineCount++;
        if (pieces[pieces.length - 1].endsWord) spacedCount++;
      }
    },

    /** `last` ends a line, and `first` starts the next. */
    areOneWord(last: Piece, first: Piece): boolean {
      if (last.endsWord || !HANGUL.test(first.text[0])) return false;
      const before = last.text.slice(-1);
      const isKorean = HANGUL.test(before);
      // An ending follows a foreign word or a figure only where the document shows the like.
      if (!isKorean && !sightings.get(`${before}*`)?.[0]) return false;
      const lacksSpace = isKorean && spacedCount >= lineCount * LEAST_SPACED_SHARE;
      // In tightly set text, the space after a wide syllable cannot be seen.
      return oddsOfJoining(before, first.text[0]) > (lacksSpace ? 1 / FAIR_ODDS : FAIR_ODDS);
    },
  };
}
