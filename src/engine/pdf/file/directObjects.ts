import {
  PDFArray,
  PDFBool,
  type PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';

import { byteString, charactersOf } from '../objects';
import { type Cursor, isDigit, readDigits, readName, readWord, skipSpace, SLASH } from './tokens';

export interface ObjectCursor extends Cursor {
  context: PDFContext;
  /** Gathers the references that are read. */
  references: PDFRef[];
  decryptString?(bytes: Uint8Array): Uint8Array;
}

export const cursorAt = (context: PDFContext, bytes: Uint8Array, offset: number): ObjectCursor => ({
  bytes,
  offset,
  context,
  references: [],
  decryptString: undefined,
});

const [OPEN_STRING, CLOSE_STRING, POINT, LESS, GREATER] = [0x28, 0x29, 0x2e, 0x3c, 0x3e];
const [LETTER_R, OPEN_ARRAY, BACKSLASH, CLOSE_ARRAY] = [0x52, 0x5b, 0x5c, 0x5d];

// Glyph widths, which are most of a file's numbers, stay below this.
const SHARED_INTEGERS = new Array<PDFNumber | undefined>(2048).fill(undefined);

function decrypted({ decryptString }: ObjectCursor, string: PDFString | PDFHexString) {
  return decryptString ? byteString(charactersOf(decryptString(string.asBytes()))) : string;
}

function readLiteralString(cursor: ObjectCursor) {
  const { bytes, offset: start } = cursor;
  let end = start + 1;
  for (let depth = 1; end < bytes.length; end++) {
    const byte = bytes[end];
    if (byte === BACKSLASH) end++;
    else if (byte === OPEN_STRING) depth++;
    else if (byte === CLOSE_STRING && --depth === 0) break;
  }
  if (end >= bytes.length) throw new Error('A string does not end');
  cursor.offset = end + 1;
  return decrypted(cursor, PDFString.of(charactersOf(bytes, start + 1, end)));
}

function readHexString(cursor: ObjectCursor) {
  const end = cursor.bytes.indexOf(GREATER, cursor.offset);
  if (end < 0) throw new Error('A string does not end');
  const digits = charactersOf(cursor.bytes, cursor.offset + 1, end).replace(/[^\da-f]+/gi, '');
  cursor.offset = end + 1;
  return decrypted(cursor, PDFHexString.of(digits));
}

function readArray(cursor: ObjectCursor) {
  const array = PDFArray.withContext(cursor.context);
  cursor.offset++;
  for (let item = readObject(cursor); item; item = readObject(cursor)) array.push(item);
  if (cursor.bytes[cursor.offset] === CLOSE_ARRAY) cursor.offset++;
  return array;
}

function readDictionary(cursor: ObjectCursor) {
  const entries = new Map<PDFName, PDFObject>();
  cursor.offset += 2;
  for (;;) {
    const name = readObject(cursor);
    if (name instanceof PDFName) entries.set(name, readObject(cursor) ?? PDFNull);
    else if (cursor.bytes[cursor.offset] === CLOSE_ARRAY) cursor.offset++;
    else if (!name) break;
  }
  if (cursor.bytes[cursor.offset] === GREATER) cursor.offset += 2;
  return PDFDict.fromMapWithContext(entries, cursor.context);
}

function readNumberOrKeyword(cursor: ObjectCursor) {
  const start = cursor.offset;
  const word = readWord(cursor);
  const number = parseFloat(word.startsWith('--') ? word.slice(1) : word);
  if (Number.isFinite(number)) return PDFNumber.of(number);
  if (word === 'true') return PDFBool.True;
  if (word === 'false') return PDFBool.False;
  if (word === 'endobj' || word === 'stream') {
    cursor.offset = start;
    return undefined;
  }
  if (word === '') cursor.offset++;
  return /^[-+.]/.test(word) ? PDFNumber.of(0) : PDFNull;
}

function readNumberOrReference(cursor: ObjectCursor) {
  const { bytes, offset: start } = cursor;
  const integer = readDigits(cursor);
  const end = cursor.offset;
  if (bytes[end] === POINT) {
    cursor.offset = start;
    return readNumberOrKeyword(cursor);
  }
  if (readDigits(cursor) >= 0) {
    skipSpace(cursor);
    if (bytes[cursor.offset] === LETTER_R) {
      cursor.offset++;
      // Only one generation of an object is ever in use, so readers go by the number alone.
      const reference = PDFRef.of(integer);
      cursor.references.push(reference);
      return reference;
    }
  }
  cursor.offset = end;
  if (integer >= SHARED_INTEGERS.length) return PDFNumber.of(integer);
  return (SHARED_INTEGERS[integer] ??= PDFNumber.of(integer));
}

/** Gives nothing where the enclosing object ends. A word with no meaning is read as null. */
export function readObject(cursor: ObjectCursor): PDFObject | undefined {
  skipSpace(cursor);
  const byte = cursor.bytes[cursor.offset];
  if (byte === SLASH) return readName(cursor);
  if (isDigit(byte)) return readNumberOrReference(cursor);
  if (byte === GREATER || byte === CLOSE_ARRAY || byte === undefined) return undefined;
  if (byte === OPEN_ARRAY) return readArray(cursor);
  if (byte === OPEN_STRING) return readLiteralString(cursor);
  if (byte !== LESS) return readNumberOrKeyword(cursor);
  return cursor.bytes[cursor.offset + 1] === LESS ? readDictionary(cursor) : readHexString(cursor);
}
