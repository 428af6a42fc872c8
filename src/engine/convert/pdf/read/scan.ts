// Turns the words that were read from a scan into the content of a printed page.
import type { ReadWord } from '@/domain/ocr';
import type {
  ContentLine,
  ContentWord,
  PageBox,
  PageContent,
  TextStyle,
} from '@/domain/pageContent';
import { turnPoint } from '@/domain/pageText';
import { sumOf } from '@/utils/numbers';
import { grown } from '@/utils/pageBoxes';

import { commonest, isNear, medianOf, turnBox, within } from '../measures';
import type { Ruler } from './ruler';
import { HANGUL, SHAPED } from './scripts';
import { quarterTurnOf } from './sheet';

const FAMILIES = ['Arial', 'Times New Roman', 'Calibri', 'Courier New'];
// Of a word's height.
const ABOVE_BASELINE = 0.8;
const WIDEST_SPACE = 0.4;
const WIPED_AROUND = 0.16;
// Lines whose sizes are this near are taken to be of one size.
const SAME_SIZE_SHARE = 0.13;
const OVER_ALL_OBJECTS = Number.MAX_SAFE_INTEGER;

/** The words of a searchable scan, which lie unpainted over its picture. */
export const unpaintedLinesOf = ({ lines, styles }: PageContent): ReadWord[][] =>
  lines
    .map(({ angleDeg, words }) =>
      words
        .filter((word) => styles[word[4]].colour === null)
        .map(([text, leftPt, endPt, baselinePt, style], index, all): ReadWord => {
          const heightPt = styles[style].sizePt;
          // Some programs start each word in its place, and let it end where their font does.
          const gapPt = (all[index + 1]?.[1] ?? Infinity) - endPt;
          const rightPt =
            gapPt < heightPt * 1.5 ? endPt + Math.max(0, gapPt - heightPt * WIDEST_SPACE) : endPt;
          const { xPt, yPt } = turnPoint(
            { xPt: leftPt, yPt: baselinePt - heightPt * ABOVE_BASELINE },
            angleDeg,
          );
          return {
            text: text.trim(),
            leftPt: xPt,
            topPt: yPt,
            widthPt: rightPt - leftPt,
            heightPt,
            angleDeg,
          };
        }),
    )
    .filter(({ length }) => length > 0);

const cornerOf = ({ leftPt, topPt }: ReadWord, angleDeg: number) =>
  turnPoint({ xPt: leftPt, yPt: topPt }, -angleDeg);

/** What to wipe from the scan for a word, on the page as it is shown. */
export function inkBoxOf(word: ReadWord): PageBox {
  const { xPt, yPt } = cornerOf(word, word.angleDeg);
  const own = {
    leftPt: xPt,
    topPt: yPt,
    rightPt: xPt + word.widthPt,
    bottomPt: yPt + word.heightPt,
  };
  return turnBox(grown(own, word.heightPt * WIPED_AROUND), word.angleDeg);
}

export const turnBetween = (fromDeg: number, toDeg: number) =>
  ((toDeg - fromDeg + 540) % 360) - 180;

/** The quarter turn of a scan's text, and how far it slants from that. */
export function lieOf(words: ReadWord[]) {
  const angleDeg = commonest(
    words,
    (word) => quarterTurnOf(word.angleDeg),
    () => 1,
  )!;
  return { angleDeg, skewDeg: medianOf(words.map((word) => turnBetween(angleDeg, word.angleDeg))) };
}

/** The family in which the words' widths are most nearly in proportion to those on the page. */
function likeliestFace(words: ReadWord[], ruler: Ruler) {
  const long = words.filter(({ text }) => text.length > 2);
  const trials = FAMILIES.map((family) => {
    const face = { family, isBold: false, isItalic: false };
    const sizes = long.map(({ text, widthPt }) => Math.log(widthPt / ruler.emsOf(text, face)));
    return { face, misfit: medianOf(sizes.slice(1).map((size, at) => Math.abs(size - sizes[at]))) };
  });
  return trials.reduce((best, trial) => (trial.misfit < best.misfit ? trial : best)).face;
}

/** The page's own painted text with the words that were read, set level, and none of its shapes. */
export function withReadWords(content: PageContent, read: ReadWord[][], ruler: Ruler): PageContent {
  const words = read.flat();
  const face = likeliestFace(words, ruler);
  const { angleDeg, skewDeg } = lieOf(words);
  // The text is straightened about the page's middle, so that it stays beside its pictures.
  const middle = { xPt: content.widthPt / 2, yPt: content.heightPt / 2 };
  const [from, to] = [turnPoint(middle, -angleDeg - skewDeg), turnPoint(middle, -angleDeg)];

  function sizeOf(line: ReadWord[]) {
    const heightPt = medianOf(line.map((word) => word.heightPt));
    if (line.some(({ text }) => SHAPED.test(text))) return heightPt;
    // A word's box holds its ink, which is narrower than the room that its letters take.
    const ems = sumOf(line, ({ text }) => Math.max(0.1, ruler.emsOf(text, face) - 0.07));
    return within(sumOf(line, ({ widthPt }) => widthPt) / ems, heightPt * 0.6, heightPt * 1.4);
  }
  const sized = read.map((line) => ({ line, sizePt: sizeOf(line), style: -1 }));
  const styles = [...content.styles];
  for (let left = sized; left.length > 0; left = left.filter(({ style }) => style < 0)) {
    const sizePt = medianOf(left.flatMap((one) => one.line.map(() => one.sizePt)));
    const own: TextStyle = {
      ...face,
      fontName: face.family,
      declaredKind: 'sans',
      sizePt,
      colour: '000000',
    };
    for (const one of left)
      if (!(Math.abs(one.sizePt - sizePt) > sizePt * SAME_SIZE_SHARE)) one.style = styles.length;
    styles.push(own);
  }

  const lines = sized.map(({ line, style }): ContentLine => {
    const corners = line.map((word) => cornerOf(word, angleDeg + skewDeg));
    const baselinesPt = line.map(
      ({ heightPt }, at) => corners[at].yPt + heightPt * ABOVE_BASELINE + to.yPt - from.yPt,
    );
    const levelPt = medianOf(baselinesPt);
    const bearingPt = styles[style].sizePt * 0.035;
    const placed = line.map(({ text, widthPt, heightPt }, at): ContentWord => {
      const leftPt = corners[at].xPt + to.xPt - from.xPt;
      const baselinePt = isNear(baselinesPt[at], levelPt, heightPt) ? levelPt : baselinesPt[at];
      const mayBeBroken = at === line.length - 1 && HANGUL.test(text);
      return [
        mayBeBroken ? text : `${text} `,
        leftPt - bearingPt,
        leftPt + widthPt + bearingPt,
        baselinePt,
        style,
        OVER_ALL_OBJECTS,
      ];
    });
    return { angleDeg, words: placed };
  });
  const painted = content.lines.filter((line) => line.words.some((word) => styles[word[4]].colour));
  return { ...content, styles, lines: [...painted, ...lines], shapes: [] };
}
