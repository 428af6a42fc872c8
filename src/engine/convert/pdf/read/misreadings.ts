// The recogniser does not say how sure it is, so a wrong reading is told by its look.
import type { ReadWord } from '@/domain/ocr';

import { measureLegibility } from '../../../ocr/legibility';
import { medianOf } from '../measures';
import { lieOf, turnBetween } from './scan';

// The lines of a curled page slant by less, and a stamp by more.
const MOST_SLANT_DEG = 8;
// In heights of the page's usual line. Signatures and logos are taller.
const TALLEST_PRINT = 1.8;
const SHORT_TITLE = /^["'(“‘]?[A-ZÀ-Þ]|\d/;
const ADDRESS = /:\/\/|www\.|@/;
const LEADING_SIGNS = /^["'([“‘]*[+<>~]?([A-Z]{0,3}[$£€#]|§+)?/;
const TRAILING_SIGNS = /[%¢$£€#]?["')\]”’.,;:!?*+]*$/;
const STRAY_SIGN = /[%#~¢$£€§]|(^|[^A-Za-z])&|&($|[^A-Za-z])/;

/** It has a sign where no word or figure has one, as in "1,4%%". */
const isGarbled = ({ text }: ReadWord) =>
  /\w/.test(text) &&
  !ADDRESS.test(text) &&
  measureLegibility([{ words: [{ text }] }]).soundCount === 0 &&
  text
    .split(/[-–/]/)
    .some((part) => STRAY_SIGN.test(part.replace(LEADING_SIGNS, '').replace(TRAILING_SIGNS, '')));

/** A smudge breaks a figure into bits, and those beside a garbled one are no surer. */
function withoutSmudges(line: ReadWord[]): ReadWord[] {
  const smudged = new Set(line.filter((word) => STRAY_SIGN.test(word.text) && isGarbled(word)));
  const areClose = (one: ReadWord, next: ReadWord) =>
    Math.hypot(next.leftPt - one.leftPt, next.topPt - one.topPt) < one.widthPt + one.heightPt / 2;
  for (const word of smudged) {
    const at = line.indexOf(word);
    const [before, after]: (ReadWord | undefined)[] = [line[at - 1], line[at + 1]];
    if (before && /\d/.test(before.text) && areClose(before, word)) smudged.add(before);
    if (after && /\d/.test(after.text) && areClose(word, after)) smudged.add(after);
  }
  return line.filter((word) => !smudged.has(word));
}

/** Leaves out stamps, signatures and smudges, whose ink then stays on the page. */
export function withoutMisreadings(lines: ReadWord[][]): ReadWord[][] {
  const words = lines.flat();
  const { angleDeg, skewDeg } = lieOf(words);
  const tallestPt = medianOf(words.map(({ heightPt }) => heightPt)) * TALLEST_PRINT;
  const isStamp = ([first]: ReadWord[]) =>
    Math.abs(turnBetween(angleDeg + skewDeg, first.angleDeg)) > MOST_SLANT_DEG;
  const isScrawl = (line: ReadWord[]) =>
    line[0].heightPt > tallestPt &&
    measureLegibility([{ words: line }]).soundCount === 0 &&
    !line.every(({ text }) => SHORT_TITLE.test(text));
  return lines
    .filter((line) => !isStamp(line) && !isScrawl(line))
    .map(withoutSmudges)
    .filter(({ length }) => length > 0);
}
