import { type PDFContext, type PDFObject, PDFRawStream, type PDFRef } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { numberAt } from '../objects';
import type { CrossReferences } from './crossReferences';
import { cursorAt, readObject } from './directObjects';
import type { Encryption } from './encryption';
import { type ObjectId, readObjectBody, readObjectId } from './indirectObjects';
import { decodeStream } from './streamFilters';
import { readDigits } from './tokens';

export type LeavesOut = (object: PDFObject) => boolean;

interface Found {
  object: PDFObject | undefined;
  references: PDFRef[];
  id?: ObjectId;
}

interface ObjectStream {
  bytes: Uint8Array;
  offsets: Map<number, number>;
}

// An await costs Hermes as much as a small object does.
const OBJECTS_PER_CHECKPOINT = 16;

/** Reads objects into the context from where the cross-references place them. */
export function createObjectReader(
  context: PDFContext,
  bytes: Uint8Array,
  places: CrossReferences['places'],
  task: Task,
) {
  const objectStreams = new Map<number, ObjectStream>();
  let decryption: Encryption | undefined;

  function readFromFile(number: number, isLength = false): Found | undefined {
    const place = places.get(number);
    if (!place || !('offset' in place)) return undefined;
    const cursor = cursorAt(context, bytes, place.offset);
    const id = readObjectId(cursor);
    if (id?.number !== number) throw new Error(`Object ${number} is misplaced`);
    cursor.decryptString = decryption?.decryptString.bind(null, id);
    const object = readObjectBody(cursor, isLength ? undefined : findLength);
    return { object, references: cursor.references, id };
  }

  const findLength = ({ objectNumber }: PDFRef) => readFromFile(objectNumber, true)?.object;

  async function openObjectStream(number: number): Promise<ObjectStream> {
    const { object, id } = readFromFile(number) ?? {};
    if (!id || !(object instanceof PDFRawStream)) throw new Error('An object stream is missing');
    await decryption?.decryptStream(id, object);
    const index = { bytes: await decodeStream(object, task), offset: 0 };
    const firstOffset = numberAt(object.dict, 'First') ?? 0;
    const opened = { bytes: index.bytes, offsets: new Map<number, number>() };
    for (let left = numberAt(object.dict, 'N') ?? 0; left > 0; left--) {
      const member = readDigits(index);
      if (member < 0) break;
      opened.offsets.set(member, firstOffset + readDigits(index));
    }
    objectStreams.set(number, opened);
    return opened;
  }

  function readMember(stream: ObjectStream, number: number): Found {
    const offset = stream.offsets.get(number);
    if (offset === undefined) throw new Error(`Object ${number} is misplaced`);
    const cursor = cursorAt(context, stream.bytes, offset);
    if (offset >= stream.bytes.length) throw new Error(`Object ${number} is cut off`);
    return { object: readObject(cursor), references: cursor.references };
  }

  /** Reads these objects and all that they lead to. */
  async function readFrom(roots: PDFRef[], leavesOut?: LeavesOut) {
    const waiting = [...roots];
    const seen = new Set(roots);
    for (let index = 0; index < waiting.length; index++) {
      if (index % OBJECTS_PER_CHECKPOINT === 0) await task.checkpoint();
      const number = waiting[index].objectNumber;
      // A new object must not take the number of a missing one.
      context.largestObjectNumber = Math.max(context.largestObjectNumber, number);
      const place = places.get(number);
      const holder = place && 'objectStream' in place ? place.objectStream : 0;
      const found = holder
        ? readMember(objectStreams.get(holder) ?? (await openObjectStream(holder)), number)
        : readFromFile(number);
      if (!found?.object || leavesOut?.(found.object)) continue;
      if (decryption && found.id && found.object instanceof PDFRawStream) {
        await decryption.decryptStream(found.id, found.object);
      }
      context.assign(waiting[index], found.object);
      for (const reference of found.references) {
        if (!seen.has(reference)) waiting.push(reference);
        seen.add(reference);
      }
    }
  }

  return {
    readFrom,
    openObjectStream,
    decryptWith: (chosen: Encryption) => void (decryption = chosen),
  };
}
