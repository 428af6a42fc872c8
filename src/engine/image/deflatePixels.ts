// Flate for pictures of flat colours, such as screenshots. A PNG encoder tries five filters on each
// row and then searches byte by byte, in one call that cannot be cut. This compares whole pixels.
import type { Task } from '@/domain/task';

import { viewOf } from './bytes';

// Some 20 ms on the phone.
const SLICE_WORDS = 1 << 17;
const [LONGEST_MATCH, FURTHEST_MATCH] = [258, 32_768];
const HASH_BITS = 14;
const ADLER_MODULUS = 65_521;
const [END_OF_BLOCK, FIRST_LENGTH] = [256, 257];
// zlib's header, and then the three bits that begin the one block, which has the fixed codes.
const [ZLIB_HEAD, BLOCK_HEAD, BLOCK_HEAD_BITS] = [[0x78, 0x01], 0b011, 3];
// More than one step and the ending can add.
const SPARE_BYTES = 16;

/** Codes are stored last bit first. An entry holds its bits above the five that count them. */
function entryOf(code: number, size: number, extra = 0, extraSize = 0): number {
  let bits = 0;
  for (let bit = 0; bit < size; bit++) bits |= ((code >> bit) & 1) << (size - 1 - bit);
  return ((bits | (extra << size)) << 5) | (size + extraSize);
}

function fixedCodeOf(symbol: number): [code: number, size: number] {
  if (symbol < 144) return [0x30 + symbol, 8];
  if (symbol < 256) return [0x190 + symbol - 144, 9];
  return symbol < 280 ? [symbol - 256, 7] : [0xc0 + symbol - 280, 8];
}

/** Lengths and distances come in ranges that double in width after every 2^`groupBits` of them. */
function rangeOf(value: number, groupBits: number): [symbol: number, extra: number, size: number] {
  const size = Math.max(0, 31 - Math.clz32(value) - groupBits);
  return [(size << groupBits) + (value >> size), value & ((1 << size) - 1), size];
}

const LITERALS = Int32Array.from({ length: 257 }, (_, symbol) => entryOf(...fixedCodeOf(symbol)));
const LENGTHS = Int32Array.from({ length: LONGEST_MATCH + 1 }, (_, length) => {
  const [symbol, extra, size] =
    length === LONGEST_MATCH ? [28, 0, 0] : rangeOf(Math.max(0, length - 3), 2);
  return entryOf(...fixedCodeOf(FIRST_LENGTH + symbol), extra, size);
});
const distances = new Int32Array(FURTHEST_MATCH + 1);

function learnDistance(distance: number): number {
  const [symbol, extra, size] = rangeOf(distance - 1, 1);
  return (distances[distance] = entryOf(symbol, 5, extra, size));
}

function createBitWriter(out: Uint8Array) {
  let [size, bits, count] = [ZLIB_HEAD.length, BLOCK_HEAD, BLOCK_HEAD_BITS];
  out.set(ZLIB_HEAD);
  /** Gives the number of whole bytes so far. */
  return (entry: number) => {
    bits |= (entry >> 5) << count;
    for (count += entry & 31; count >= 8; count -= 8, bits >>>= 8) out[size++] = bits;
    return size;
  };
}

/** How many words from `at` repeat those that lie `back` before them. */
function lengthOfMatch(words: Int32Array, at: number, back: number, limit: number): number {
  let end = at;
  while (end < limit && words[end] === words[end - back]) end++;
  return end - at;
}

/** Takes the two sums of Adler-32 on over the words' bytes, a run of equal words at a time. */
function addToChecksum(sums: Float64Array, words: Int32Array, unitBytes: number) {
  let plain = sums[0];
  let weighted = sums[1];
  for (let at = 0, count = words.length; at < count;) {
    const word = words[at];
    const start = at++;
    while (at < count && words[at] === word) at++;
    let sum = 0;
    let ramp = 0;
    for (let byte = 0; byte < unitBytes; byte++) ramp += sum += (word >> (8 * byte)) & 0xff;
    const run = at - start;
    weighted += run * (ramp + unitBytes * (plain + (sum * (run - 1)) / 2));
    plain += run * sum;
  }
  sums[0] = plain % ADLER_MODULUS;
  sums[1] = weighted % ADLER_MODULUS;
}

export interface PixelWords {
  words: Int32Array;
  /** How many of each word's bytes are written: 3 drops an RGBA pixel's alpha. */
  unitBytes: 3 | 4;
  wordsPerRow: number;
}

/** A zlib stream. Null as soon as it passes `mostBytes`, as it does for photographs and gradients. */
export async function deflatePixels(
  { words, unitBytes, wordsPerRow }: PixelWords,
  mostBytes: number,
  task: Task,
): Promise<Uint8Array | null> {
  const out = new Uint8Array(mostBytes + SPARE_BYTES);
  const write = createBitWriter(out);
  const lastSeen = new Int32Array(1 << HASH_BITS);
  const longest = Math.floor(LONGEST_MATCH / unitBytes);
  const furthest = Math.floor(FURTHEST_MATCH / unitBytes);

  /** Tries the row above, the last place with the same two pixels, and the pixel to the left. */
  function writeSlice(start: number, end: number): boolean {
    for (let at = start, size = 0; at < end;) {
      const word = words[at];
      const next = at + 1 < end ? words[at + 1] : 0;
      const limit = Math.min(end, at + longest);
      const hash = Math.imul(word ^ Math.imul(next, 0x2c1b3c6d), 0x9e3779b1) >>> (32 - HASH_BITS);
      let back = wordsPerRow;
      let length = back <= at && back <= furthest ? lengthOfMatch(words, at, back, limit) : 0;
      for (
        let other = at - lastSeen[hash];
        other > 0 && at + length < limit;
        other = other > 1 ? 1 : 0
      ) {
        const own = other <= furthest ? lengthOfMatch(words, at, other, limit) : 0;
        if (own >= length) back = other;
        if (own > length) length = own;
      }
      lastSeen[hash] = at;
      if (length > 0) {
        write(LENGTHS[length * unitBytes]);
        size = write(distances[back * unitBytes] || learnDistance(back * unitBytes));
      } else {
        for (let byte = 0; byte < unitBytes; byte++)
          size = write(LITERALS[(word >> (8 * byte)) & 0xff]);
      }
      if (size > mostBytes) return false;
      at += length || 1;
    }
    return true;
  }

  const sums = Float64Array.of(1, 0);
  for (let start = 0; start < words.length; start += SLICE_WORDS) {
    const end = Math.min(words.length, start + SLICE_WORDS);
    if (!writeSlice(start, end)) return null;
    addToChecksum(sums, words.subarray(start, end), unitBytes);
    await task.checkpoint();
  }
  write(LITERALS[END_OF_BLOCK]);
  const size = write(entryOf(0, 7));
  viewOf(out).setUint32(size, sums[1] * 0x10000 + sums[0]);
  return out.slice(0, size + 4);
}
