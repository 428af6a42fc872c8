import type { PDFName } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { findTag } from '../../image/bytes';
import { readName } from '../file/tokens';
import { charactersOf } from '../objects';
import { type Stretch, UNKNOWN_STRETCH, UNSTRETCHED, within } from './stretch';

export interface ResourceUse {
  category: 'XObject' | 'Pattern' | 'ExtGState';
  name: PDFName;
  /** From the resource's space to the content's own. */
  stretch: Stretch;
}

const BYTES_PER_STEP = 1 << 17;
const MATRIX_NUMBERS = 6;
// Picture data is hardly ever text for this long.
const TEXT_AFTER_IMAGE_BYTES = 10;

const STRAY = 0;
const LETTER = 1;
const DIGIT = 2;
const BLANK = 3;
const DELIMITER = 4;
const CLASS_BY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => {
  const character = String.fromCharCode(byte);
  if (/[A-Za-z*'"]/.test(character)) return LETTER;
  if (/[\d.+-]/.test(character)) return DIGIT;
  if ('\0\t\n\f\r []>'.includes(character)) return BLANK;
  return '/(<%'.includes(character) ? DELIMITER : STRAY;
});

/** A word's last four letters as one number, which spares a string for each operator. */
const codeOf = (word: string) =>
  [...word].reduce((code, letter) => (code << 8) | letter.charCodeAt(0), 0);
const KNOWN_WORDS = new Set(
  (
    'b B b* B* BDC BI BMC BT BX c cm CS cs d Do DP EMC ET EX f F f* G g gs h i ID j J K k l m M MP n q Q ' +
    're RG rg ri s S SC sc SCN scn sh T* Tc Td TD Tf Tj TJ TL Tm Tr Ts Tw Tz v w W W* y \' " true false null'
  )
    .split(' ')
    .map(codeOf),
);
const [SAVE, RESTORE, TRANSFORM, DRAW, STATE, FILL, STROKE, IMAGE_DATA] = 'q Q cm Do gs scn SCN ID'
  .split(' ')
  .map(codeOf);
const [SLASH, OPEN, CLOSE, ESCAPE, ANGLE, ANGLE_END, RETURN, NEW_LINE, TILDE] = [
  ...'/()\\<>\r\n~',
].map(codeOf);

/** Where a string or comment ends, or -1 if it never does. */
function skipEnclosed(content: Uint8Array, start: number): number {
  let at = start + 1;
  if (content[start] === ANGLE)
    return content[at] === ANGLE ? at + 1 : content.indexOf(ANGLE_END, at);
  if (content[start] !== OPEN) {
    while (at < content.length && content[at] !== RETURN && content[at] !== NEW_LINE) at++;
    return at;
  }
  for (let depth = 1; at < content.length;) {
    const byte = content[at++];
    if (byte === ESCAPE) at++;
    else if (byte === OPEN) depth++;
    else if (byte === CLOSE && --depth === 0) return at;
  }
  return -1;
}

/** An inline picture states no length. Its data ends at an EI that text follows. */
function skipInlineImage(content: Uint8Array, start: number): number {
  for (let at = findTag(content, 'EI', start); at >= 0; at = findTag(content, 'EI', at + 1)) {
    const after = content.subarray(at + 2, at + 2 + TEXT_AFTER_IMAGE_BYTES);
    const isWord = after.length === 0 || CLASS_BY_BYTE[after[0]] === BLANK;
    if (isWord && after.every((byte) => byte <= TILDE)) return at + 2;
  }
  return -1;
}

function readNumber(content: Uint8Array, start: number) {
  let end = start;
  while (CLASS_BY_BYTE[content[end]] === DIGIT) end++;
  return Number(charactersOf(content, start, end));
}

/**
 * The resources through which a content stream may draw a picture, and how each is stretched.
 * Null when the content is malformed, as readers then differ in what they draw.
 */
export async function findResourceUses(
  content: Uint8Array,
  task: Task,
): Promise<ResourceUse[] | null> {
  const uses: ResourceUse[] = [];
  const saved: Stretch[] = [];
  const numberStarts = Array<number>(MATRIX_NUMBERS).fill(0);
  let stretch = UNSTRETCHED;

  function note(category: ResourceUse['category'], offset: number, usedStretch: Stretch) {
    uses.push({ category, name: readName({ bytes: content, offset }), stretch: usedStretch });
  }

  const classes = CLASS_BY_BYTE;
  const { length } = content;
  let numberCount = 0;
  let nameStart = -1;
  for (let at = 0, pauseAt = BYTES_PER_STEP; at < length;) {
    const byteClass = classes[content[at]];
    if (byteClass === BLANK) {
      at++;
    } else if (byteClass === DIGIT) {
      if (numberCount < MATRIX_NUMBERS) numberStarts[numberCount] = at;
      numberCount++;
      while (at < length && classes[content[at]] === DIGIT) at++;
    } else if (byteClass === LETTER) {
      let word = 0;
      while (at < length && classes[content[at]] === LETTER) word = (word << 8) | content[at++];
      if (word === SAVE) saved.push(stretch);
      else if (word === RESTORE) stretch = saved.pop() ?? stretch;
      else if (word === TRANSFORM) {
        const matrix = numberStarts.slice(0, 4).map((start) => readNumber(content, start));
        stretch = numberCount === MATRIX_NUMBERS ? within(matrix, stretch) : UNKNOWN_STRETCH;
      } else if (word === DRAW && nameStart >= 0) note('XObject', nameStart, stretch);
      else if (word === STATE && nameStart >= 0) note('ExtGState', nameStart, stretch);
      // A pattern is laid out in the content's own space, whatever the transform is by then.
      else if ((word === FILL || word === STROKE) && nameStart >= 0)
        note('Pattern', nameStart, UNSTRETCHED);
      else if (word === IMAGE_DATA) at = skipInlineImage(content, at);
      else if (!KNOWN_WORDS.has(word)) return null;
      numberCount = 0;
      nameStart = -1;
      if (at > pauseAt) {
        pauseAt = at + BYTES_PER_STEP;
        await task.checkpoint();
      }
    } else if (content[at] === SLASH) {
      nameStart = at++;
      while (at < length && classes[content[at]] < BLANK) at++;
    } else {
      at = byteClass === STRAY ? -1 : skipEnclosed(content, at);
    }
    if (at < 0) return null;
  }
  return uses;
}
