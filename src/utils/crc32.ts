const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** What each byte adds when one more byte follows it. */
const following = (table: Int32Array) => table.map((crc) => TABLE[crc & 0xff] ^ (crc >>> 8));
const SECOND = following(TABLE);
const THIRD = following(SECOND);
const FOURTH = following(THIRD);

function addBytes(soFar: number, bytes: Uint8Array, start: number, end: number): number {
  let crc = soFar;
  for (let at = start; at < end; at++) crc = TABLE[(crc ^ bytes[at]) & 0xff] ^ (crc >>> 8);
  return crc;
}

/** Four bytes in a step. Every phone stores a word's lowest byte first. */
function addWords(soFar: number, words: Int32Array): number {
  const [first, second, third, fourth] = [TABLE, SECOND, THIRD, FOURTH];
  let crc = soFar;
  for (let at = 0, count = words.length; at < count; at++) {
    crc ^= words[at];
    crc =
      fourth[crc & 0xff] ^
      third[(crc >> 8) & 0xff] ^
      second[(crc >> 16) & 0xff] ^
      first[crc >>> 24];
  }
  return crc;
}

/** The checksum of PNG and ZIP. Pass the last result to go on with the bytes that follow. */
export function crc32(bytes: Uint8Array, soFar = 0): number {
  const start = Math.min(bytes.length, -bytes.byteOffset & 3);
  const wordCount = (bytes.length - start) >>> 2;
  let crc = addBytes(~soFar, bytes, 0, start);
  if (wordCount > 0)
    crc = addWords(crc, new Int32Array(bytes.buffer, bytes.byteOffset + start, wordCount));
  crc = addBytes(crc, bytes, start + 4 * wordCount, bytes.length);
  return ~crc >>> 0;
}
