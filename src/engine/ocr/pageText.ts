import type { ReadParagraph, ReadWord } from '@/domain/ocr';
import { endOfRun, type PageText, type TextRun, turnPoint } from '@/domain/pageText';

import { spaceAfter } from './layout/spell';

// Some fonts declare no height at all.
const LEAST_HEIGHT_PT = 1;

/** A page's own text as lines of words. A word is measured by the run in which it starts. */
export function ownLines({ text, runs }: PageText): ReadWord[][] {
  const lines: ReadWord[][] = [];
  if (runs.length === 0) return lines;
  const pattern = /(\n?)([^\n ]+)/g;
  let runIndex = 0;
  for (let match; (match = pattern.exec(text));) {
    const start = pattern.lastIndex - match[2].length;
    while (runIndex < runs.length - 1 && endOfRun(runs[runIndex]) <= start) runIndex++;
    const { edgesPt, angleDeg, topPt, bottomPt, start: runStart } = runs[runIndex];
    const edgeAt = (offset: number) =>
      edgesPt[Math.max(0, Math.min(offset - runStart, edgesPt.length - 1))];
    const [fromPt, toPt] = [edgeAt(start), edgeAt(pattern.lastIndex)];
    const corner = turnPoint({ xPt: Math.min(fromPt, toPt), yPt: topPt }, angleDeg);
    if (match[1] || lines.length === 0) lines.push([]);
    lines[lines.length - 1].push({
      text: match[2],
      leftPt: corner.xPt,
      topPt: corner.yPt,
      widthPt: Math.abs(toPt - fromPt),
      heightPt: Math.max(LEAST_HEIGHT_PT, bottomPt - topPt),
      angleDeg,
      isOwn: true,
    });
  }
  return lines;
}

function runOf(word: ReadWord, start: number): TextRun {
  const { text, angleDeg, widthPt, heightPt } = word;
  const { xPt, yPt } = turnPoint({ xPt: word.leftPt, yPt: word.topPt }, -angleDeg);
  const edgesPt = Array.from(
    { length: text.length + 1 },
    (_, index) => xPt + (widthPt * index) / text.length,
  );
  return { start, angleDeg, topPt: yPt, bottomPt: yPt + heightPt, edgesPt };
}

/** For the viewer. The page's own text stays first, so that what was found in it keeps its offsets. */
export function toPageText(
  paragraphs: ReadParagraph[],
  own: PageText = { text: '', runs: [] },
): PageText {
  let { text } = own;
  const runs = [...own.runs];
  for (const line of paragraphs.flatMap(({ lines }) => lines)) {
    const words = line.filter(({ isOwn }) => !isOwn);
    if (text && words.length > 0) text += '\n';
    words.forEach((word, index) => {
      runs.push(runOf(word, text.length));
      text += word.text + spaceAfter(word, words[index + 1]);
    });
  }
  return { text, runs };
}
