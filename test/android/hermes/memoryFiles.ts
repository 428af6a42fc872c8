import { AppError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';

import type { Inputs } from '../../../dev/hermes/cases';

/** The VM has no disk. Each input lies at `data/` and its name. */
export function memoryFiles(inputs: Inputs): Files {
  const stored = new Map(Object.entries(inputs).map(([name, bytes]) => [`data/${name}`, bytes]));

  async function read(path: StoredPath) {
    const bytes = stored.get(path);
    if (!bytes) throw new AppError('missing', path);
    return bytes;
  }

  const readingAndWriting: Partial<Files> = {
    read,
    readRange: async (path, offset, length) => (await read(path)).slice(offset, offset + length),
    write: async (path, bytes) => void stored.set(path, bytes.slice()),
    async writeInParts(path, produce) {
      stored.set(path, new Uint8Array(0));
      await produce(async (part) => {
        const before = await read(path);
        const after = new Uint8Array(before.length + part.length);
        after.set(before);
        after.set(part, before.length);
        stored.set(path, after);
      });
    },
    copy: async (from, to) => void stored.set(to, await read(from)),
    sizeOf: async (path) => stored.get(path)?.length ?? null,
    remove: async (path) => void stored.delete(path),
  };
  return readingAndWriting as Files;
}
