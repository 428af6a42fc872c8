import bidiFactory, { type EmbeddingLevels } from 'bidi-js';
import type { Font, GlyphRun } from 'fontkit/core';
import { LineBreaker } from 'linebreak';

import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { splitByFace } from '../../fonts/coverage';
import { openFace } from './faces';
import { createRecall } from './recall';

export const bidi = bidiFactory();

/** Characters of one word, font and direction, which are shaped together. */
export interface Piece {
  text: string;
  /** Its offset in the paragraph. */
  start: number;
  font: Font;
  isRightToLeft: boolean;
}

/** All that lies between two places where a line may break. */
export type Word = Piece[];

const recallRun = createRecall<GlyphRun>();

/** In right-to-left text a bracket shows as its twin. PDFium turns it back when it is copied. */
export function shownText({ text, font, isRightToLeft }: Piece): string {
  if (!isRightToLeft) return text;
  return text.replace(/./g, (character) => {
    const mirror = bidi.getMirroredCharacter(character);
    return mirror && font.hasGlyphForCodePoint(mirror.charCodeAt(0)) ? mirror : character;
  });
}

/** Its glyphs, from left to right. */
export function shape(piece: Piece): GlyphRun {
  const { text, font, isRightToLeft } = piece;
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  return recallRun([font.postscriptName, direction, text], () =>
    font.layout(shownText(piece), [], null, null, direction),
  );
}

export const widthEmOf = (pieces: Piece[]) =>
  pieces.reduce((sum, piece) => sum + shape(piece).advanceWidth / piece.font.unitsPerEm, 0);

export const isSpace = ({ text }: Pick<Piece, 'text'>) => text[0] === ' ';

function breaksOf(paragraph: string): Set<number> {
  const breaks = new Set<number>();
  const breaker = new LineBreaker(paragraph);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) breaks.add(next.position);
  return breaks;
}

const continues = (piece: Piece, next: Piece) =>
  piece.font === next.font &&
  piece.isRightToLeft === next.isRightToLeft &&
  isSpace(piece) === isSpace(next);

/** In the order of typing, without the characters that no face has. */
export async function splitIntoWords(
  fonts: Fonts,
  paragraph: string,
  { levels }: EmbeddingLevels,
  task: Task,
): Promise<Word[]> {
  const breaks = breaksOf(paragraph);
  const words: Word[] = [[]];
  let start = 0;
  for (const run of splitByFace(paragraph)) {
    await task.checkpoint();
    const font = run.face && (await openFace(fonts, run.face));
    for (const text of run.text) {
      if (breaks.has(start)) words.push([]);
      const word = words[words.length - 1];
      const last = word.at(-1);
      const next = font && { text, start, font, isRightToLeft: levels[start] % 2 === 1 };
      if (next && last && continues(last, next)) last.text += text;
      else if (next) word.push(next);
      start += text.length;
    }
  }
  return words;
}
