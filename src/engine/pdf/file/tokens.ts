import type { PDFName } from '@cantoo/pdf-lib';

import { hasTag } from '../../image/bytes';
import { key } from '../objects';

/** A place in PDF syntax, which each reading function moves on. */
export interface Cursor {
  bytes: Uint8Array;
  offset: number;
}

const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const CLASS_OF = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') CLASS_OF[character.charCodeAt(0)] = SPACE;
for (const character of '()<>[]{}/%') CLASS_OF[character.charCodeAt(0)] = DELIMITER;

export const [LINE_FEED, RETURN, SLASH] = [0x0a, 0x0d, 0x2f];
const [PERCENT, ZERO, NINE] = [0x25, 0x30, 0x39];

export const isDigit = (byte: number) => byte >= ZERO && byte <= NINE;

/** Skips comments too. */
export function skipSpace(cursor: Cursor) {
  const { bytes } = cursor;
  let { offset } = cursor;
  for (;;) {
    while (CLASS_OF[bytes[offset]] === SPACE) offset++;
    if (bytes[offset] !== PERCENT) break;
    while (offset < bytes.length && bytes[offset] !== LINE_FEED && bytes[offset] !== RETURN) {
      offset++;
    }
  }
  cursor.offset = offset;
}

/** The characters up to the next space or delimiter. */
export function readWord(cursor: Cursor): string {
  const { bytes } = cursor;
  let { offset } = cursor;
  let word = '';
  while (CLASS_OF[bytes[offset]] === REGULAR) word += String.fromCharCode(bytes[offset++]);
  cursor.offset = offset;
  return word;
}

/** The name that is written like this after its slash. pdf-lib knows only upper-case escapes. */
export const toName = (word: string): PDFName =>
  key(word.includes('#') ? word.replace(/#[\da-f]{2}/gi, (hex) => hex.toUpperCase()) : word);

/** Starts at the slash. */
export function readName(cursor: Cursor): PDFName {
  cursor.offset++;
  return toName(readWord(cursor));
}

/** The next run of digits as a number, or -1 when something else comes next. */
export function readDigits(cursor: Cursor): number {
  skipSpace(cursor);
  const { bytes, offset: start } = cursor;
  let offset = start;
  let value = 0;
  for (let byte = bytes[offset]; byte >= ZERO && byte <= NINE; byte = bytes[++offset]) {
    value = value * 10 + byte - ZERO;
  }
  cursor.offset = offset;
  return offset > start ? value : -1;
}

/** Moves past a keyword if it comes next. */
export function takeKeyword(cursor: Cursor, keyword: string): boolean {
  skipSpace(cursor);
  const isThere = hasTag(cursor.bytes, cursor.offset, keyword);
  if (isThere) cursor.offset += keyword.length;
  return isThere;
}
