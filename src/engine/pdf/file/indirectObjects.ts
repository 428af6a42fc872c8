import {
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
} from '@cantoo/pdf-lib';

import { findTag } from '../../image/bytes';
import { type ObjectCursor, readObject } from './directObjects';
import { type Cursor, LINE_FEED, readDigits, RETURN, takeKeyword } from './tokens';

export interface ObjectId {
  number: number;
  generation: number;
}

const BLANK = 0x20;

/** Reads "12 0 obj", or gives nothing. */
export function readObjectId(cursor: Cursor): ObjectId | undefined {
  const number = readDigits(cursor);
  const generation = readDigits(cursor);
  return generation >= 0 && takeKeyword(cursor, 'obj') ? { number, generation } : undefined;
}

function readStreamData(cursor: Cursor, length: PDFObject | undefined): Uint8Array {
  const { bytes } = cursor;
  let start = cursor.offset;
  while (bytes[start] === BLANK) start++;
  if (bytes[start] === RETURN) start++;
  if (bytes[start] === LINE_FEED) start++;

  if (length instanceof PDFNumber && length.asNumber() >= 0) {
    cursor.offset = start + length.asNumber();
    if (takeKeyword(cursor, 'endstream') || takeKeyword(cursor, 'endobj')) {
      return bytes.subarray(start, start + length.asNumber());
    }
  }
  let end = findTag(bytes, 'endstream', start);
  if (end < 0) throw new Error('A stream does not end');
  cursor.offset = end;
  if (bytes[end - 1] === LINE_FEED) end--;
  if (bytes[end - 1] === RETURN) end--;
  return bytes.subarray(start, end);
}

/** Reads what follows the id. A stream's data stays a view of the file's bytes. */
export function readObjectBody(
  cursor: ObjectCursor,
  findLength?: (reference: PDFRef) => PDFObject | undefined,
): PDFObject {
  const object = readObject(cursor) ?? PDFNull;
  if (!(object instanceof PDFDict) || !takeKeyword(cursor, 'stream')) return object;
  const length = object.get(PDFName.Length);
  const data = readStreamData(cursor, length instanceof PDFRef ? findLength?.(length) : length);
  return PDFRawStream.of(object, data);
}
