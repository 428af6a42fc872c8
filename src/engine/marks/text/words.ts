import bidiFactory, { type EmbeddingLevels } from 'bidi-js';
import type { Font, GlyphRun } from 'fontkit';
import { LineBreaker } from 'linebreak';

import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { splitByFace } from '../../fonts/coverage';
import { openFace } from './faces';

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

// Enough for a page of text, so that a keystroke shapes one word and not all of them.
const RUNS_KEPT = 2000;
const runs = new Map<string, GlyphRun>();

const mirrored = (text: string) =>
  Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join('');

/** Its glyphs, from left to right. */
export function shape({ text, font, isRightToLeft }: Piece): GlyphRun {
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  const key = `${font.postscriptName} ${direction} ${text}`;
  const run =
    runs.get(key) ?? font.layout(isRightToLeft ? mirrored(text) : text, [], null, null, direction);
  if (runs.size >= RUNS_KEPT) runs.clear();
  runs.set(key, run);
  return run;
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
