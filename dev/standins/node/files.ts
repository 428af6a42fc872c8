import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files, StoredPath } from '@/domain/ports/files';

const unlessMissing =
  <Fallback>(fallback: Fallback) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };

/** Private storage as a folder on the disk. */
export function createFolderFiles(root: string): Files {
  const locate = (path: StoredPath) => join(root, path);

  async function prepare(path: StoredPath) {
    await fs.mkdir(dirname(locate(path)), { recursive: true });
    return locate(path);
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
    write: async (path, bytes) => fs.writeFile(await prepare(path), bytes),
    async writeInParts(path, produce) {
      const file = await fs.open(await prepare(path), 'w');
      try {
        await produce((bytes) => file.appendFile(bytes));
      } finally {
        await file.close();
      }
    },
    copy: async (from, to) => fs.copyFile(locate(from), await prepare(to)),
    takeIn: async (uri, to) => fs.copyFile(fileURLToPath(uri), await prepare(to)),
    sizeOf: (path) => fs.stat(locate(path)).then(({ size }) => size, unlessMissing(null)),
    async list(folder) {
      const entries = await fs
        .readdir(locate(folder), { withFileTypes: true })
        .catch(unlessMissing([]));
      return entries.map((entry) => ({ name: entry.name, isFolder: entry.isDirectory() }));
    },
    remove: (path) => fs.rm(locate(path), { recursive: true, force: true }),
    uriOf: (path) => pathToFileURL(locate(path)).href,
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}
