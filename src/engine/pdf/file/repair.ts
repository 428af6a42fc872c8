import { type PDFContext, type PDFDict, PDFRawStream, PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { asDict, key, nameAt } from '../objects';
import type { CrossReferences } from './crossReferences';
import { cursorAt, readObject } from './directObjects';
import { readObjectBody, readObjectId } from './indirectObjects';
import { isDigit, readDigits, skipSpace, takeKeyword } from './tokens';

const STEPS_PER_CHECKPOINT = 256;

/**
 * Finds the objects by reading the file from end to end: the last of each number counts.
 * Object streams are only listed, as they may have to be decrypted first.
 */
export async function rebuildCrossReferences(context: PDFContext, bytes: Uint8Array, task: Task) {
  const places: CrossReferences['places'] = new Map();
  const trailers: PDFDict[] = [];
  const objectStreams: { number: number; offset: number }[] = [];
  const cursor = cursorAt(context, bytes, 0);
  // Stands in for a lost trailer. Without `Encrypt`, encrypted pages would come out blank.
  const found: { Root?: PDFRef; Encrypt?: PDFRef } = {};

  function takeObject(): boolean {
    const { offset } = cursor;
    const number = readObjectId(cursor)?.number;
    if (number === undefined) return false;
    const object = readObjectBody(cursor);
    const dict = object instanceof PDFRawStream ? object.dict : asDict(object);
    const type = nameAt(dict, 'Type');
    if (type === 'Catalog') found.Root = PDFRef.of(number);
    if (nameAt(dict, 'Filter') === 'Standard') found.Encrypt = PDFRef.of(number);
    if (type === 'ObjStm') objectStreams.push({ number, offset });
    if (type === 'XRef' && dict) trailers.unshift(dict);
    places.set(number, { offset });
    return true;
  }

  function takeTrailer(): boolean {
    const trailer = takeKeyword(cursor, 'trailer') && asDict(readObject(cursor));
    if (trailer) trailers.unshift(trailer);
    return Boolean(trailer);
  }

  function takeNext(): boolean {
    try {
      return isDigit(bytes[cursor.offset]) ? takeObject() : takeTrailer();
    } catch {
      // An object that is cut off counts as missing.
      return false;
    }
  }

  for (let step = 0; cursor.offset < bytes.length; step++) {
    skipSpace(cursor);
    const { offset } = cursor;
    if (!takeNext()) {
      cursor.offset = offset;
      if (readDigits(cursor) < 0) cursor.offset++;
    }
    if (step % STEPS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
  if (!trailers.some((trailer) => trailer.has(key('Root')))) trailers.push(context.obj(found));
  return { places, trailers, objectStreams };
}
