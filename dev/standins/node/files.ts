import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { toSaveError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';

const unlessMissing =
  <Fallback>(fallback: Fallback) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };

const sizeAt = (location: string) =>
  fs.stat(location).then((stats) => (stats.isFile() ? stats.size : null), unlessMissing(null));

/** Private storage as a folder on the disk. */
export function createFolderFiles(root: string): Files {
  const locate = (path: StoredPath) => join(root, path);

  async function writing(path: StoredPath, write: (location: string) => Promise<void>) {
    try {
      await fs.mkdir(dirname(locate(path)), { recursive: true });
      await write(locate(path));
    } catch (error) {
      throw toSaveError(error);
    }
  }

  return {
    // A Buffer's `slice` shares its bytes, unlike the plain array that the phone returns.
    async read(path) {
      const { buffer, byteOffset, byteLength } = await fs.readFile(locate(path));
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    async readRange(path, offset, length) {
      const file = await fs.open(locate(path));
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    write: (path, bytes) => writing(path, (location) => fs.writeFile(location, bytes)),
    writeInParts: (path, produce) =>
      writing(path, async (location) => {
        const file = await fs.open(location, 'w');
        await produce((bytes) => file.appendFile(bytes)).finally(() => file.close());
      }),
    copy: (from, to) => writing(to, (location) => fs.copyFile(locate(from), location)),
    move: (from, to) => writing(to, (location) => fs.rename(locate(from), location)),
    sizeOfIncoming: (uri) => sizeAt(fileURLToPath(uri)),
    takeIn: (uri, to) => writing(to, (location) => fs.copyFile(fileURLToPath(uri), location)),
    sizeOf: (path) => sizeAt(locate(path)),
    list: (folder) => fs.readdir(locate(folder)).catch(unlessMissing([])),
    remove: (path) => fs.rm(locate(path), { recursive: true, force: true }),
    uriOf: (path) => pathToFileURL(locate(path)).href,
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}
