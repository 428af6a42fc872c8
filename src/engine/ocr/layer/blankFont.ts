import { joinBytes, viewOf } from '../../image/bytes';

// In thousandths of the font size. A word's box is one size high, with its baseline at the ascent.
export const ASCENT = 800;
export const DESCENT = -200;
export const ADVANCE = 500;
export const UNITS_PER_EM = ASCENT - DESCENT;

const VERSION_1 = [1, 0];
const BOX = [0, DESCENT, ADVANCE, ASCENT];
const zeros = (count: number) => new Array<number>(count).fill(0);

// One contour of two points, from corner to corner. It has no area, but it has the bounds by which
// PDFium measures a character, and without which it drops a word of one letter.
const GLYPH = [1, ...BOX, 1, 0, 0x0101, 0, ADVANCE, DESCENT, UNITS_PER_EM];

/** TrueType's tables as 16-bit words, in the order of their names. Glyph 0 is empty. */
const TABLES = {
  glyf: GLYPH,
  head: [
    ...VERSION_1,
    ...VERSION_1,
    0,
    0,
    0x5f0f,
    0x3cf5,
    3,
    UNITS_PER_EM,
    ...zeros(8),
    ...BOX,
    0,
    3,
    2,
    0,
    0,
  ],
  hhea: [...VERSION_1, ASCENT, DESCENT, 0, ADVANCE, 0, 0, ADVANCE, 1, ...zeros(7), 2],
  hmtx: [ADVANCE, 0, ADVANCE, 0],
  loca: [0, 0, GLYPH.length],
  maxp: [...VERSION_1, 2, 2, 1, 0, 0, 1, ...zeros(8)],
};

export function wordsToBytes(words: number[], length = words.length * 2): Uint8Array {
  const bytes = new Uint8Array(length);
  const view = viewOf(bytes);
  words.forEach((word, index) => view.setUint16(index * 2, word));
  return bytes;
}

function entryOf(name: string, table: Uint8Array, offset: number, length: number): Uint8Array {
  const entry = new Uint8Array(16);
  entry.set(Array.from(name, (letter) => letter.charCodeAt(0)));
  let checksum = 0;
  for (let at = 0; at < table.length; at += 4) checksum += viewOf(table).getUint32(at);
  [checksum, offset, length].forEach((value, index) =>
    viewOf(entry).setUint32(4 + index * 4, value),
  );
  return entry;
}

/** A TrueType font of one glyph that draws nothing, and stands for every character of every script. */
export function buildBlankFont(): Uint8Array {
  const named = Object.entries(TABLES);
  // The last three numbers speed a search among six tables.
  const header = wordsToBytes([...VERSION_1, named.length, 64, 2, 32]);
  const [entries, tables]: Uint8Array[][] = [[], []];
  let offset = header.length + named.length * 16;
  for (const [name, words] of named) {
    const table = wordsToBytes(words, Math.ceil(words.length / 2) * 4);
    entries.push(entryOf(name, table, offset, words.length * 2));
    tables.push(table);
    offset += table.length;
  }
  return joinBytes([header, ...entries, ...tables]);
}
