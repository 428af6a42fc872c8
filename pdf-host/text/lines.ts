import type { Box, Measurer } from './boxes';
import { LINE_END_HYPHEN, SPACE, type Line } from './characters';
import { isLooseAccent, mendAccents, mendLigatures, mendPhrases } from './mend';
import { isRightToLeft } from './runs';

const LINE_FEED = 10;
// In heights of the line.
const NARROWEST_SPACE = 0.04;
const WIDEST_SPACE = 0.8;
const WIDEST_SYLLABLE = 1.5;
const DEEPEST_KERN = -0.3;
const LATIN_LIGATURE_STARTS = ['f', 'T'].map((letter) => letter.charCodeAt(0));

const isBlank = (code: number) =>
  code === 32 || (code >= 9 && code <= 13) || code === 0xa0 || (code >= 0x2000 && code <= 0x200a);
const isIndic = (code: number) => code >= 0x900 && code <= 0xdff;
export const isUnknown = (code: number) =>
  (code < 32 && code !== LINE_END_HYPHEN) || code === 0xfffe || code === 0xffff;

/** In heights of the line. Infinity for boxes that are not on one line. */
function gapBetween(left: Box, right: Box) {
  const [leftPt, rightPt] = [left.bottomPt - left.topPt, right.bottomPt - right.topPt];
  const sharedPt = Math.min(left.bottomPt, right.bottomPt) - Math.max(left.topPt, right.topPt);
  const isOneLine = left.angleDeg === right.angleDeg && sharedPt > Math.min(leftPt, rightPt) / 3;
  return isOneLine ? (right.leftPt - left.rightPt) / Math.max(leftPt, rightPt) : Infinity;
}

function withoutCroppedParts(line: Line, { isShown }: Measurer): Line {
  if (isShown(line[0]) && isShown(line[line.length - 1])) return line;
  const shown: Line = [];
  for (const index of line) {
    if (index === SPACE ? (shown.at(-1) ?? SPACE) !== SPACE : isShown(index)) shown.push(index);
  }
  return shown.at(-1) === SPACE ? shown.slice(0, -1) : shown;
}

/** The lines that a reader sees. Only characters that raise a doubt are measured. */
export function findLines(codes: number[], measurer: Measurer): Line[] {
  const { boxOf, sharesBox, isGuessed } = measurer;
  const spellsIndicSpaces = codes.some(
    (code, index) => isIndic(code) && codes[index + 1] === 32 && !isGuessed(index + 1),
  );
  const lines: Line[] = [];
  let line: Line = [];
  let marked: '' | ' ' | '\n' = '';
  let last = -1;

  function gapBefore(index: number) {
    if (last < 0 || codes[last] === LINE_END_HYPHEN) return '\n';
    if (marked === '\n') {
      // PDFium takes a raised or lowered character, as in "45th" or "m²", for a new line.
      const gap = gapBetween(boxOf(last), boxOf(index));
      if (gap > DEEPEST_KERN && gap < WIDEST_SPACE) return gap < NARROWEST_SPACE ? '' : ' ';
    } else if (marked === ' ' && LATIN_LIGATURE_STARTS.includes(codes[last - 1])) {
      // InDesign follows a ligature with a space that takes no room.
      const isTouching = gapBetween(boxOf(last), boxOf(index)) < NARROWEST_SPACE;
      if (isTouching && sharesBox(last - 1, last)) return '';
    } else if (marked === ' ' && spellsIndicSpaces && isIndic(codes[last])) {
      // PDFium measures only the first glyph of a syllable, and takes the rest for a space.
      if (isGuessed(last + 1) && isGuessed(index - 1) && isIndic(codes[index])) {
        if (gapBetween(boxOf(last), boxOf(index)) < WIDEST_SYLLABLE) return '';
      }
    }
    return marked;
  }

  codes.forEach((code, index) => {
    if (code === LINE_FEED) marked = '\n';
    else if (isBlank(code)) marked ||= ' ';
    else if (!isUnknown(code)) {
      const gap = gapBefore(index);
      if (gap === '\n') lines.push((line = []));
      else if (gap === ' ') line.push(SPACE);
      line.push(index);
      marked = '';
      last = index;
    }
  });
  const mendings = [
    ...(codes.some(isRightToLeft) ? [mendLigatures, mendPhrases] : []),
    ...(codes.some(isLooseAccent) ? [mendAccents] : []),
  ];
  for (const mend of mendings) lines.forEach((each) => mend(each, codes, measurer));
  return lines.map((each) => withoutCroppedParts(each, measurer)).filter(({ length }) => length);
}
