import type { Task } from '@/domain/task';

import { bidi, isSpace, type Piece, widthEmOf, type Word } from './words';

// A box that was measured and then scaled comes back a rounding error too narrow.
const SLACK_EM = 0.001;
// In a joined script, one more letter can make a word narrower.
const MOST_SHRINKING_EM = 1;

/** Spaces at the end of a line take no room. */
function withoutEndSpaces(pieces: Piece[]): Piece[] {
  let end = pieces.length;
  while (end > 0 && isSpace(pieces[end - 1])) end--;
  return pieces.slice(0, end);
}

const isAccent = (character: string) => bidi.getBidiCharTypeName(character) === 'NSM';

/** Cuts a word at the last letter that fits, and after the first one at the earliest. */
function cutWord(word: Word, widthEm: number): [head: Word, rest: Word] {
  let best: [Word, Word] | null = null;
  for (const [index, piece] of withoutEndSpaces(word).entries()) {
    let offset = 0;
    for (const character of piece.text) {
      if (index + offset > 0 && !isAccent(character)) {
        const head = word.slice(0, index);
        if (offset > 0) head.push({ ...piece, text: piece.text.slice(0, offset) });
        const excessEm = widthEmOf(head) - widthEm;
        if (best && excessEm > MOST_SHRINKING_EM) return best;
        const tail = { ...piece, text: piece.text.slice(offset), start: piece.start + offset };
        if (!best || excessEm <= 0) best = [head, [tail, ...word.slice(index + 1)]];
      }
      offset += character.length;
    }
  }
  return best ?? [word, []];
}

/** Fills each line with as many words as fit. Only a word wider than a whole line is cut. */
export async function wrap(words: Word[], boxWidthEm: number, task: Task): Promise<Piece[][]> {
  const widthEm = boxWidthEm + SLACK_EM;
  const lines: Piece[][] = [[]];
  let usedEm = 0;
  const fits = (word: Word) => usedEm + widthEmOf(withoutEndSpaces(word)) <= widthEm;

  for (let word of words) {
    while (word.length > 0) {
      await task.checkpoint();
      if (usedEm > 0 && !fits(word)) {
        lines.push([]);
        usedEm = 0;
      }
      const [head, rest] = fits(word) ? [word, []] : cutWord(word, widthEm);
      lines[lines.length - 1].push(...head);
      usedEm = rest.length > 0 ? Infinity : usedEm + widthEmOf(head);
      word = rest;
    }
  }
  return lines.map(withoutEndSpaces);
}
