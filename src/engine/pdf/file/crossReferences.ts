import { type PDFContext, type PDFDict, PDFRawStream } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { asDict, charactersOf, numberAt, numbersAt } from '../objects';
import { cursorAt, type ObjectCursor, readObject } from './directObjects';
import { readObjectBody, readObjectId } from './indirectObjects';
import { decodeStream } from './streamFilters';
import { readDigits, takeKeyword } from './tokens';

/** At an offset in the file, in the object stream of that number, or freed. */
export type Place = { offset: number } | { objectStream: number } | null;
type Places = Map<number, Place>;

export interface CrossReferences {
  places: Places;
  /** The newest first. */
  trailers: PDFDict[];
}

// As far from the end as PDFium looks for `startxref`.
const TAIL_BYTES = 4096;
const ENTRIES_PER_CHECKPOINT = 2048;
const [FREE, IN_FILE] = [0, 1];

async function readTable(cursor: ObjectCursor, places: Places, task: Task) {
  for (let first = readDigits(cursor); first >= 0; first = readDigits(cursor)) {
    const end = first + readDigits(cursor);
    for (let number = first; number < end; number++) {
      const offset = readDigits(cursor);
      readDigits(cursor);
      const isInUse = takeKeyword(cursor, 'n');
      if (!isInUse && !takeKeyword(cursor, 'f')) throw new Error('A cross-reference is damaged');
      places.set(number, isInUse && offset > 0 ? { offset } : null);
      if (number % ENTRIES_PER_CHECKPOINT === 0) await task.checkpoint();
    }
  }
  const trailer = takeKeyword(cursor, 'trailer') && asDict(readObject(cursor));
  if (!trailer) throw new Error('A trailer is missing');
  return trailer;
}

async function readStream(cursor: ObjectCursor, places: Places, task: Task) {
  const stream = readObjectId(cursor) && readObjectBody(cursor);
  if (!(stream instanceof PDFRawStream)) throw new Error('The cross-references are misplaced');
  const [kindBytes, placeBytes, restBytes] = numbersAt(stream.dict, 'W');
  const runs = numbersAt(stream.dict, 'Index');
  if (runs.length === 0) runs.push(0, numberAt(stream.dict, 'Size') ?? 0);
  if (!(placeBytes > 0 && restBytes >= 0)) throw new Error('The cross-references have no widths');
  const rows = await decodeStream(stream, task);
  let offset = 0;
  const readField = (sizeBytes: number) => {
    let value = 0;
    for (const end = offset + sizeBytes; offset < end; offset++) value = value * 256 + rows[offset];
    return value;
  };

  for (let run = 0; run < runs.length; run += 2) {
    for (let number = runs[run]; number < runs[run] + runs[run + 1]; number++) {
      if (offset + kindBytes + placeBytes > rows.length)
        throw new Error('Too few cross-references');
      const kind = kindBytes > 0 ? readField(kindBytes) : IN_FILE;
      const at = readField(placeBytes);
      offset += restBytes;
      const place = kind === IN_FILE ? { offset: at } : { objectStream: at };
      if (!places.get(number)) places.set(number, kind === FREE || at === 0 ? null : place);
      if (number % ENTRIES_PER_CHECKPOINT === 0) await task.checkpoint();
    }
  }
  return stream.dict;
}

/** Follows the sections from the newest update back. Throws when one is damaged. */
export async function readCrossReferences(
  context: PDFContext,
  bytes: Uint8Array,
  task: Task,
): Promise<CrossReferences> {
  const tail = charactersOf(bytes, Math.max(0, bytes.length - TAIL_BYTES));
  const pointer = /^startxref\s*(\d+)/.exec(tail.slice(tail.lastIndexOf('startxref')));
  if (!pointer) throw new Error('The end of the file is missing');

  const places: Places = new Map();
  const trailers: PDFDict[] = [];
  const offsets = new Set([Number(pointer[1])]);
  for (const offset of offsets) {
    const cursor = cursorAt(context, bytes, offset);
    const section: Places = new Map();
    const read = takeKeyword(cursor, 'xref') ? readTable : readStream;
    const trailer = await read(cursor, section, task);
    // A hybrid file's table calls free what its stream then places.
    const hybridOffset = numberAt(trailer, 'XRefStm');
    if (hybridOffset) await readStream(cursorAt(context, bytes, hybridOffset), section, task);
    section.forEach((place, number) => places.has(number) || places.set(number, place));
    trailers.push(trailer);
    const [previous] = numbersAt(trailer, 'Prev');
    if (previous) offsets.add(previous);
  }
  return { places, trailers };
}
