import type { Task } from '@/domain/task';

/** How a page's content leaves the stack of graphics states. */
export interface Nesting {
  /** Each `q` that is never closed. */
  openCount: number;
  /** The offset of each `Q` that closes nothing. */
  strays: number[];
}

const codeOf = (character: string) => character.charCodeAt(0);
const [SAVE, RESTORE, OPEN, CLOSE, ESCAPE, COMMENT, NAME, D, E, I, LF, CR, TILDE] = Array.from(
  'qQ()\\%/DEI\n\r~',
  codeOf,
);

const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[codeOf(character)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[codeOf(character)] = DELIMITER;

// About 10 ms without a JIT.
const BYTES_PER_STEP = 100_000;
// Pixels can spell "EI" too, but are seldom followed by this much plain text.
const PLAIN_BYTES_AFTER_IMAGE = 10;

function endOfString(bytes: Uint8Array, start: number): number {
  let at = start + 1;
  for (let depth = 1; depth > 0 && at < bytes.length; at++) {
    if (bytes[at] === ESCAPE) at++;
    else if (bytes[at] === OPEN) depth++;
    else if (bytes[at] === CLOSE) depth--;
  }
  return at;
}

const isPlain = (byte: number) =>
  byte > 0 && byte <= TILDE && (byte > 0x20 || KINDS[byte] === SPACE);

function endOfInlineImage(bytes: Uint8Array, start: number): number {
  for (let at = bytes.indexOf(E, start); at >= 0; at = bytes.indexOf(E, at + 1)) {
    const end = at + 2;
    if (bytes[at + 1] !== I || KINDS[bytes[end]] !== SPACE) continue;
    if (bytes.subarray(end, end + PLAIN_BYTES_AFTER_IMAGE).every(isPlain)) return end;
  }
  return bytes.length;
}

export async function readNesting(bytes: Uint8Array, task: Task): Promise<Nesting> {
  const nesting: Nesting = { openCount: 0, strays: [] };
  const { length } = bytes;

  function scan(from: number, until: number): number {
    let at = from;
    while (at < until) {
      const start = at++;
      const byte = bytes[start];
      if (byte === OPEN) at = endOfString(bytes, start);
      else if (byte === COMMENT) while (at < length && bytes[at] !== LF && bytes[at] !== CR) at++;
      else if (byte === NAME || KINDS[byte] === REGULAR) {
        while (at < length && KINDS[bytes[at]] === REGULAR) at++;
        const size = at - start;
        if (size === 1 && byte === SAVE) nesting.openCount++;
        else if (size === 1 && byte === RESTORE && nesting.openCount > 0) nesting.openCount--;
        else if (size === 1 && byte === RESTORE) nesting.strays.push(start);
        else if (size === 2 && byte === I && bytes[start + 1] === D)
          at = endOfInlineImage(bytes, at);
      }
    }
    return at;
  }

  for (let at = 0; at < length; at = scan(at, Math.min(length, at + BYTES_PER_STEP))) {
    await task.checkpoint();
  }
  return nesting;
}
