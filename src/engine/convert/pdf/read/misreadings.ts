// The recogniser does not say how sure it is, so a wrong reading is told by its look.
import type { ReadWord } from '@/domain/ocr';

import { measureLegibility } from '../../../ocr/legibility';
import { medianOf } from '../measures';
import { lieOf, turnBetween } from './scan';

// The lines of a curled page slant by less, and a stamp by more.
const MOST_SLANT_DEG = 8;
// In heights of the page's usual line. Signatures and logos are taller.
const TALLEST_PRINT = 1.8;
const CAPITAL_OR_FIGURE = /^["'(“‘]?[A-ZÀ-Þ]|\d/;
const SMALL_WORD_OR_SIGN = /^((?=.*[aeiouyà-ü])[a-zà-ü]{1,3}[.:]?|[-–&%$£€¥₹§#=:])$/;
// No scrawl is read as Greek, Cyrillic, Hebrew, Arabic or Thai: these come from a scan's own text.
const OTHER_SCRIPT = /[\u0370-\u0e7f]/;
const ADDRESS = /:\/\/|www\.|@/;
// Print joins signs to words and figures in many ways, so only these few count as wrong.
const STRAY_SIGNS = [
  /[%¢$£€][%#¢$£€§]|[#§][%¢$£€]|~~/, // 1,4%%
  /\d[%¢$£§]\d/, // 1£4
  /[a-z][%#~¢$£€§][a-z]/, // r€nt
  /[_*=|\\^{}]&|&[_*=|\\^{}]/, // *_&f
];

const isGarbled = ({ text }: ReadWord) =>
  STRAY_SIGNS.some((stray) => stray.test(text)) &&
  /\w/.test(text) &&
  !ADDRESS.test(text) &&
  measureLegibility([{ words: [{ text }] }]).soundCount === 0;

/** Its words are too short to be judged as language, as in "Net pay 950 €". */
const isShortTitle = (line: ReadWord[]) =>
  line.some(({ text }) => CAPITAL_OR_FIGURE.test(text)) &&
  line.every(({ text }) => CAPITAL_OR_FIGURE.test(text) || SMALL_WORD_OR_SIGN.test(text));

/** A smudge breaks a figure into bits, and those beside a garbled one are no surer. */
function withoutSmudges(line: ReadWord[]): ReadWord[] {
  const smudged = new Set(line.filter(isGarbled));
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
    !line.some(({ text }) => OTHER_SCRIPT.test(text)) &&
    !isShortTitle(line);
  return lines
    .filter((line) => !isStamp(line) && !isScrawl(line))
    .map(withoutSmudges)
    .filter(({ length }) => length > 0);
}
