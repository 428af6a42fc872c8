import { type PDFObject, PDFStream, PDFString, typedArrayFor } from '@cantoo/pdf-lib';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { viewOf } from '../../image/bytes';
import { fresh } from '../objects';
import { beginEncrypting, encryptionSyntax } from './encryptedObjects';
import type { Encryption } from './encryption';
import { createSink, type Sink } from './sink';
import { deflate } from './streamFilters';
import { type FindSlot, Slot, syntaxOf } from './syntax';

export interface PdfWriter {
  reserve(): Slot;
  put(slot: Slot, object: PDFObject, findSlot?: FindSlot): void;
  add(object: PDFObject): Slot;
  /** Whether enough has been put since the last `drain` to call it again. */
  isDue(): boolean;
  /** Passes what has gathered to the disk, and lets the screen run. */
  drain(): Promise<void>;
  /** Passes every stream so far to the disk, however small. */
  flush(): Promise<void>;
}

export type Trailer = { Root: PDFObject; Info?: PDFObject; ID?: PDFObject };

interface Output {
  target: StoredPath;
  version: string;
  /** That of the file which it was read from. */
  encryption?: Encryption;
}

/** All that a file says of its making: no time, place or device. */
export const PRODUCER = PDFString.of('Deckle');

// A reader unpacks a whole object stream to get one object.
const OBJECT_STREAM_BYTES = 64 * 1024;
const OBJECTS_PER_STREAM = 1000;
// An await costs Hermes as much as a small object does.
const OBJECTS_PER_DRAIN = 32;
const [IN_FILE, IN_OBJECT_STREAM] = [1, 2];
const ROW_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
// Setting Flate up is slow, and gains little on a table shorter than this.
const SMALLEST_DEFLATED_BYTES = 256;

function createWriter(sink: Sink, task: Task, encryption?: Encryption) {
  // By object number. A slot that is never filled stays free, which reads as null.
  const rows = [{ kind: 0, place: 0, index: 0xffff }];
  const members: { slot: Slot; syntax: string }[] = [];
  const toEncrypt: { slot: Slot; encrypt(): Promise<PDFStream> }[] = [];
  let memberBytes = 0;
  let putCount = 0;

  const reserve = () => new Slot(rows.push({ kind: 0, place: 0, index: 0 }) - 1);

  function writeObject(slot: Slot, ...parts: (string | Uint8Array)[]) {
    rows[slot.number] = { kind: IN_FILE, place: sink.offset(), index: 0 };
    for (const part of [`${slot.number} 0 obj\n`, ...parts, '\nendobj\n']) sink.push(part);
    return slot;
  }

  function writeStream(slot: Slot, stream: PDFStream, findSlot?: FindSlot) {
    const data = stream.getContents();
    stream.updateDict();
    writeObject(slot, `${syntaxOf(stream.dict, findSlot)}\nstream\n`, data, '\nendstream');
  }

  async function writeEncrypted() {
    for (const { slot, encrypt } of toEncrypt.splice(0)) writeStream(slot, await encrypt());
  }

  function put(slot: Slot, object: PDFObject, findSlot?: FindSlot) {
    putCount++;
    if (!(object instanceof PDFStream)) {
      const syntax = syntaxOf(object, findSlot);
      members.push({ slot, syntax });
      memberBytes += syntax.length;
    } else if (encryption) {
      toEncrypt.push({ slot, encrypt: beginEncrypting(encryption, slot, object, findSlot) });
    } else writeStream(slot, object, findSlot);
  }

  async function packMembers() {
    while (members.length > 0) {
      const packed = members.splice(0, OBJECTS_PER_STREAM);
      const holder = reserve();
      let [head, body] = ['', ''];
      packed.forEach(({ slot, syntax }, index) => {
        rows[slot.number] = { kind: IN_OBJECT_STREAM, place: holder.number, index };
        head += slot.number + ' ' + body.length + ' ';
        body += syntax + '\n';
      });
      const dict = { Type: 'ObjStm', N: packed.length, First: head.length, Filter: 'FlateDecode' };
      put(holder, fresh.stream(await deflate(typedArrayFor(head + body), task), dict));
    }
    memberBytes = 0;
  }

  const writer: PdfWriter = {
    reserve,
    put,
    flush: sink.flush,
    add(object) {
      const slot = reserve();
      put(slot, object);
      return slot;
    },
    isDue: () =>
      putCount >= OBJECTS_PER_DRAIN ||
      toEncrypt.length > 0 ||
      memberBytes >= OBJECT_STREAM_BYTES ||
      sink.isFull(),
    async drain() {
      if (memberBytes >= OBJECT_STREAM_BYTES) await packMembers();
      if (toEncrypt.length > 0) await writeEncrypted();
      if (sink.isFull()) await sink.flush();
      putCount = 0;
      await task.checkpoint();
    },
  };

  async function finish({
    Info = writer.add(fresh.obj({ Producer: PRODUCER })),
    ...rest
  }: Trailer) {
    await packMembers();
    await writeEncrypted();
    const protection = encryption && {
      ...encryption.entries,
      Encrypt: writeObject(reserve(), encryptionSyntax(encryption)),
    };
    const [slot, offset] = [reserve(), sink.offset()];
    rows[slot.number] = { kind: IN_FILE, place: offset, index: 0 };
    const table = new Uint8Array(rows.length * ROW_BYTES);
    const view = viewOf(table);
    rows.forEach(({ kind, place, index }, number) => {
      view.setUint8(number * ROW_BYTES, kind);
      view.setUint32(number * ROW_BYTES + 1, place);
      view.setUint16(number * ROW_BYTES + 5, index);
    });
    const Filter = table.length < SMALLEST_DEFLATED_BYTES ? undefined : 'FlateDecode';
    const dict = {
      Type: 'XRef',
      Size: rows.length,
      W: ROW_WIDTHS,
      Filter,
      ...rest,
      Info,
      ...protection,
    };
    writeStream(slot, fresh.stream(Filter ? await deflate(table, task) : table, dict));
    sink.push(`startxref\n${offset}\n%%EOF\n`);
    await sink.flush();
  }

  return { writer, finish };
}

/**
 * Writes a PDF as `build` makes it, where pdf-lib's own `save` holds the whole file, cannot be
 * cancelled and takes quadratic time. Its object streams need a `version` of 1.5 or more.
 */
export function writePdf(
  files: Files,
  { target, version, encryption }: Output,
  task: Task,
  build: (writer: PdfWriter) => Promise<Trailer>,
): Promise<void> {
  return files.writeInParts(target, async (append) => {
    const sink = createSink(append, task);
    const { writer, finish } = createWriter(sink, task, encryption);
    // The second line tells programs that move files that this one is binary.
    sink.push(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);
    await finish(await build(writer));
  });
}
