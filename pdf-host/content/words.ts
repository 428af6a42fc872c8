import type { ContentLine, ContentWord, PageContent } from '@/domain/pageContent';
import { turnPoint } from '@/domain/pageText';
import { touches } from '@/utils/pageBoxes';

import type { Pdfium } from '../pdfium';
import { type Box, createMeasurer } from '../text/boxes';
import { LINE_END_HYPHEN, type Line, SPACE, withTextPage } from '../text/characters';
import { findLines } from '../text/lines';
import type { ListedPage } from './drawObjects';
import { createEndSpaceFinder } from './endSpaces';
import { boxAround } from './objects';
import { rounded } from './shapes';
import { joinSpacedLetters } from './spacedOut';
import { createStyleList } from './textStyles';
import { findUnspelt } from './unspelt';

const FULL_STOP = 46;
const LEADER_DOTS = 4;
// In ems. Letters further apart than this are not in one word, whatever the file says.
const WIDEST_JOIN = 0.7;
const SAME_BASELINE = 0.12;

const isAccent = (code: number) => code >= 0x300 && code <= 0x36f;
const isHangul = (code: number) => code >= 0xac00 && code <= 0xd7af;

/** The places in a line at which a row of leading dots begins or ends. */
function leaderEdgesIn(line: Line, codes: number[]) {
  const edges = new Set<number>();
  for (let start = 0, end = 0; start < line.length; start = ++end) {
    while (codes[line[end]] === FULL_STOP) end++;
    if (end - start >= LEADER_DOTS) edges.add(start).add(end);
  }
  return edges;
}

/** A page's words, in the lines that the viewer also reads. `unspelt` objects must be drawn. */
export function readWords(
  pdfium: Pdfium,
  { page, objects }: ListedPage,
): Pick<PageContent, 'styles' | 'lines'> & { unspelt: Set<number> } {
  const numbers = new Map(objects.map(({ handle }, number) => [handle, number]));
  const { styles, indexOf } = createStyleList(pdfium);
  const styleIndexes: number[] = [];

  function continues(word: ContentWord, box: Box, baselinePt: number, styleIndex: number) {
    const { sizePt } = styles[styleIndex];
    return (
      word[4] === styleIndex &&
      Math.abs(word[3] - baselinePt) <= sizePt * SAME_BASELINE &&
      Math.max(box.leftPt - word[2], word[1] - box.rightPt) <= sizePt * WIDEST_JOIN
    );
  }

  function isInsideClip([, leftPt, rightPt, baselinePt, style, number]: ContentWord, deg: number) {
    const yPt = baselinePt - styles[style].sizePt / 3;
    const ends = [leftPt, rightPt].map((xPt) => turnPoint({ xPt, yPt }, deg));
    return touches(objects[number].clip, boxAround(ends));
  }

  const lines: ContentLine[] = [];
  const unspelt = new Set<number>();
  withTextPage(pdfium, page, ({ textPage, codes }) => {
    const objectAt = (index: number) =>
      numbers.get(pdfium.pdfium.wasmExports.FPDFText_GetTextObject(textPage, index));
    for (const handle of findUnspelt(pdfium, { textPage, codes }))
      unspelt.add(numbers.get(handle)!);
    const measurer = createMeasurer(pdfium, page, textPage);
    const endsInSpace = createEndSpaceFinder(pdfium, { page, objects }, textPage);
    for (const found of findLines(codes, measurer)) {
      const characters = joinSpacedLetters(found, codes, measurer);
      const leaderEdges = leaderEdgesIn(characters, codes);
      let line: ContentLine | undefined;
      let word: ContentWord | undefined;
      characters.forEach((index, at) => {
        if (index === SPACE && word) word[0] += ' ';
        if (index === SPACE || leaderEdges.has(at)) word = undefined;
        if (index === SPACE) return;
        const number = objectAt(index);
        if (number === undefined || unspelt.has(number)) return;
        const code = codes[index];
        const letter = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(code);
        if (word && isAccent(code)) return void (word[0] += letter);

        const box = measurer.boxOf(index);
        const { angleDeg } = box;
        const baselinePt = measurer.originOf(index, angleDeg).yPt;
        const style = (styleIndexes[number] ??= indexOf(objects[number], box.bottomPt - box.topPt));
        if (line?.angleDeg !== angleDeg) {
          lines.push((line = { angleDeg, words: [] }));
          word = undefined;
        }
        if (!word || !continues(word, box, baselinePt, style)) {
          line.words.push((word = ['', Infinity, -Infinity, rounded(baselinePt), style, number]));
        }
        word[0] += letter;
        word[1] = Math.min(word[1], rounded(box.leftPt));
        word[2] = Math.max(word[2], rounded(box.rightPt));
        if (number !== word[5])
          [word[5], word[6]] = [Math.min(word[5], number), Math.max(word[6] ?? word[5], number)];
      });
      // Only in Korean does a line's last space tell anything: that its last word is whole.
      if (line && word && characters.some((index) => isHangul(codes[index]))) {
        const last = characters[characters.length - 1];
        const number = objectAt(last) ?? word[5];
        if (endsInSpace(last, number, line.angleDeg, styles[word[4]].sizePt)) word[0] += ' ';
      }
    }
  });
  for (const line of lines) {
    line.words = line.words.filter((word) => isInsideClip(word, line.angleDeg));
    for (const word of line.words) word[0] = word[0].normalize('NFC');
  }
  return { styles, unspelt, lines: lines.filter(({ words }) => words.length > 0) };
}
