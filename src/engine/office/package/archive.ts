import JSZip, { type JSZipObject, type JSZipStreamHelper } from 'jszip';

import { AppError, toAppError } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { Task } from '@/domain/task';
import { crc32 } from '@/utils/crc32';
import { drainZip } from '@/utils/drainZip';

import { type ByteReader, joinBytes } from '../../image/bytes';
import { readZipDirectory } from '../../inspect/office/zipDirectory';
import { damagedError } from '../xml/syntax';
import { keyOf } from './partNames';
import { readVolumes } from './volumes';

/** A documented method that JSZip's types leave out. */
type Entry = JSZipObject & { internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array> };

// Level 6 takes twice as long, for a file about a fifth smaller.
const FASTEST_LEVEL = 1;
const PACKED_ALREADY = /\.(jpe?g|png|gif|xlsx|docx|pptx|mp[34])$/i;

// JSZip decodes or tidies any other, so the two readers may spell it differently.
const PLAIN_NAME = /^([\w-]+\/)*[\w.[\]-]+$/;

const largePartError = () =>
  new AppError(
    'overLimit',
    `One part of an Office file can unpack to ${LIMITS.toolInputBytes / MEGABYTE} MB.`,
  );

export type Archive = Awaited<ReturnType<typeof openArchive>>;

/** The ZIP under an Office file. Parts are asked for by `keyOf` their name. */
export async function openArchive(file: ByteReader, task: Task) {
  await task.checkpoint();
  const directory = await readZipDirectory(file);
  if (!directory) throw damagedError();
  const volumes = await readVolumes(file, directory, task);
  const loaders = new Map(
    volumes.flatMap(({ names, load }) => names.map((name) => [name, load] as const)),
  );
  const names = new Map(Array.from(loaders.keys(), (name) => [keyOf(name), name]));
  const checksums = new Set(directory.map(({ checksum }) => checksum));
  const mostBytes = directory.reduce((most, entry) => Math.max(most, entry.unpackedBytes), 0);

  const plain = directory.filter(({ name }) => PLAIN_NAME.test(name));
  const declaredBytes = new Map(
    plain.map(({ name, unpackedBytes }) => [keyOf(name), unpackedBytes]),
  );
  // JSZip goes by the name in an entry's own header, and would save a part under a garbled one.
  if ([...declaredBytes].some(([key, sizeBytes]) => sizeBytes > 0 && !names.has(key)))
    throw damagedError();

  async function unpack(key: string, task: Task): Promise<Uint8Array> {
    const allowedBytes = declaredBytes.get(key) ?? mostBytes;
    // It is held twice over, and the phone's longest string is little more.
    if (allowedBytes > LIMITS.toolInputBytes) throw largePartError();
    const all: Uint8Array[] = [];
    let [sizeBytes, checksum] = [0, 0];
    const take = async (chunks: Uint8Array[]) => {
      for (const chunk of chunks) {
        // An entry can lie about its size.
        if ((sizeBytes += chunk.length) > allowedBytes) throw damagedError();
        checksum = crc32(chunk, checksum);
        all.push(chunk);
      }
    };
    try {
      const name = names.get(key)!;
      const entry = (await loaders.get(name)!(task))[name] as Entry;
      await drainZip(entry.internalStream('uint8array'), take, task);
    } catch (error) {
      throw toAppError(error, 'cannotOpen', damagedError().reason);
    }
    if (!checksums.has(checksum)) throw damagedError();
    return joinBytes(all);
  }

  /** Null removes a part. All that is not named is copied without being unpacked. */
  async function pack(
    changes: [name: string, content: Uint8Array | null][],
    append: (bytes: Uint8Array) => Promise<void>,
    task: Task,
  ): Promise<void> {
    const copy = new JSZip();
    for (const { load } of volumes) Object.assign(copy.files, await load(task));
    for (const [newName, content] of changes) {
      const name = names.get(keyOf(newName)) ?? newName;
      const compression = PACKED_ALREADY.test(name) ? 'STORE' : 'DEFLATE';
      if (content) copy.file(name, content, { compression, createFolders: false });
      else copy.remove(name);
    }
    const stream = copy.generateInternalStream({
      type: 'uint8array',
      compression: 'DEFLATE',
      compressionOptions: { level: FASTEST_LEVEL },
    });
    return drainZip(stream, (chunks) => append(joinBytes(chunks)), task);
  }

  return { names, unpack, pack };
}
