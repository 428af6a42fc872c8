import type { ReadParagraph, ReadWord } from '@/domain/ocr';

import { spaceAmid, unwrap } from '../../pageText/unwrap';

const BREAKS = { gap: '\n\n', lineBreak: '\n' };

/** Chinese and Japanese have no spaces, though a recogniser cuts their lines into words. */
export function spaceAfter(word: ReadWord, next: ReadWord | undefined): string {
  if (!next) return '';
  const distancePt = Math.hypot(next.leftPt - word.leftPt, next.topPt - word.topPt);
  const isApart = word.isOwn || distancePt - word.widthPt > word.heightPt;
  return isApart ? ' ' : spaceAmid(word.text.at(-1), next.text[0]);
}

export const lineText = (words: ReadWord[]) =>
  words.map((word, index) => word.text + spaceAfter(word, words[index + 1])).join('');

const paragraphText = ({ lines }: Pick<ReadParagraph, 'lines'>) =>
  unwrap(lines.map(lineText).join('\n'));

/** A line for each paragraph, and an empty one for each gap. */
export function plainText(paragraphs: ReadParagraph[]): string {
  const whole: { lead: string; lines: ReadWord[][] }[] = [];
  for (const { lines, after } of paragraphs) {
    if (whole.length === 0) whole.push({ lead: '', lines: [...lines] });
    else if (after === 'nothing') whole[whole.length - 1].lines.push(...lines);
    else whole.push({ lead: BREAKS[after], lines: [...lines] });
  }
  return whole.map((paragraph) => paragraph.lead + paragraphText(paragraph)).join('');
}
