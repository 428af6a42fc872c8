import { toSaveError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';

/** A test sets the free space by putting a number of bytes in `localStorage` under this key. */
export const FREE_BYTES_KEY = 'deckle.freeBytes';

// A picture may be erased while the page still loads it, and Chromium would log an error.
// So the address of a small file is that of a copy, and outlives the file for a moment.
const SMALL_BYTES = 4_000_000;
const LOADING_MS = 5000;

const unlessMissing =
  <Fallback>(fallback: Fallback) =>
  (error: DOMException) => {
    if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') return fallback;
    throw error;
  };

// Pickers and the camera hand over `blob:` and `data:` addresses.
const readIncoming = async (uri: string) => (await fetch(uri)).blob();

/** Private storage in the browser's private file system. */
export async function createBrowserFiles(): Promise<Files> {
  const root = await navigator.storage.getDirectory();
  // `uriOf` cannot wait, so each file gets its address when it is found or written.
  const addresses = new Map<string, string>();

  // Each step of a path is a call to another process. A handle stands for its path, there or not.
  const folders = new Map<string, FileSystemDirectoryHandle>();

  async function folderAt(path: string, create = false) {
    const known = folders.get(path);
    if (known && !create) return known;
    let folder = root;
    for (const name of path.split('/')) folder = await folder.getDirectoryHandle(name, { create });
    folders.set(path, folder);
    return folder;
  }

  const parentOf = (path: string, create = false) =>
    folderAt(path.slice(0, path.lastIndexOf('/')), create);
  const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
  const handleAt = async (path: string, create = false) =>
    (await parentOf(path, create)).getFileHandle(nameOf(path), { create });
  const fileAt = async (path: string) => (await handleAt(path)).getFile();

  function forget(path: string) {
    for (const [known, address] of addresses) {
      if (known !== path && !known.startsWith(`${path}/`)) continue;
      setTimeout(() => URL.revokeObjectURL(address), LOADING_MS);
      addresses.delete(known);
    }
  }

  async function remember(path: string, handle: FileSystemHandle): Promise<void> {
    if (handle instanceof FileSystemFileHandle) {
      addresses.set(path, URL.createObjectURL(await handle.getFile()));
    } else if (handle instanceof FileSystemDirectoryHandle) {
      const children = await Array.fromAsync(handle.values());
      await Promise.allSettled(children.map((child) => remember(`${path}/${child.name}`, child)));
    }
  }

  async function save(path: StoredPath, fill: (to: FileSystemWritableFileStream) => Promise<void>) {
    try {
      const handle = await handleAt(path, true);
      const stream = await handle.createWritable();
      await fill(stream).catch(async (error: unknown) => {
        await stream.abort();
        throw error;
      });
      await stream.close();
      if (addresses.has(path)) forget(path);
      const file = await handle.getFile();
      const content = file.size < SMALL_BYTES ? new Blob([await file.arrayBuffer()], file) : file;
      addresses.set(path, URL.createObjectURL(content));
    } catch (error) {
      throw toSaveError(error);
    }
  }

  const files: Files = {
    read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    readRange: async (path, offset, length) =>
      new Uint8Array(await (await fileAt(path)).slice(offset, offset + length).arrayBuffer()),
    write: (path, bytes) => files.writeInParts(path, (append) => append(bytes)),
    writeInParts: (path, produce) =>
      save(path, (stream) => produce((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>))),
    copy: (from, to) => save(to, async (stream) => stream.write(await fileAt(from))),
    move: (from, to) => files.copy(from, to).then(() => files.remove(from)),
    sizeOfIncoming: async (uri) => (await readIncoming(uri)).size,
    takeIn: (uri, to) => save(to, async (stream) => stream.write(await readIncoming(uri))),
    sizeOf: (path) => fileAt(path).then(({ size }) => size, unlessMissing(null)),
    list: (path) =>
      folderAt(path).then((folder) => Array.fromAsync(folder.keys()), unlessMissing([])),
    async remove(path) {
      forget(path);
      await parentOf(path)
        .then((parent) => parent.removeEntry(nameOf(path), { recursive: true }))
        .catch(unlessMissing(undefined));
    },
    uriOf: (path) => addresses.get(path) ?? 'data:,',
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return Number(localStorage.getItem(FREE_BYTES_KEY) ?? quota - usage);
    },
  };

  for (const area of ['data', 'cache']) await remember(area, await folderAt(area, true));
  return files;
}
