import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { AppError, toSaveError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';

// The free figure includes the blocks that Android keeps for itself, commonly 128 MiB.
const RESERVED_BYTES = 128 * 2 ** 20;

export function createDeviceFiles(): Files {
  const roots = { data: Paths.document.uri, cache: Paths.cache.uri };

  // `Paths.join` leaves characters such as [ and ^ unescaped, and Java's URI parser rejects them.
  function uriOf(path: StoredPath): string {
    const [area, ...names] = path.split('/');
    return roots[area as keyof typeof roots] + names.map(encodeURIComponent).join('/');
  }
  const fileAt = (path: StoredPath) => new File(uriOf(path));

  async function writing(path: StoredPath, write: (target: File) => Promise<void>) {
    try {
      const target = fileAt(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      if (target.exists) target.delete();
      await write(target);
    } catch (error) {
      throw toSaveError(error);
    }
  }

  // Through a handle, because `File.write` ignores a short write on a full disk.
  const writeInParts: Files['writeInParts'] = (path, produce) =>
    writing(path, async (target) => {
      target.create();
      const handle = target.open(FileMode.WriteOnly);
      await produce(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    });

  async function copyIn(source: File, target: File) {
    await source.copy(target);
    // `copy` trusts the length of a provider's pipe, which is 0. The older call reads to the end.
    if (target.size === 0) await copyAsync({ from: source.uri, to: target.uri });
    if (target.size < source.size) {
      throw new AppError('cannotOpen', 'Only part of it arrived. Save it to your phone first.');
    }
  }

  return {
    uriOf,
    read: async (path) => fileAt(path).bytes(),
    async readRange(path, offset, length) {
      const handle = fileAt(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    write: (path, bytes) => writeInParts(path, (append) => append(bytes)),
    writeInParts,
    copy: (from, to) => writing(to, (target) => fileAt(from).copy(target)),
    move: (from, to) => writing(to, (target) => fileAt(from).move(target)),
    sizeOfIncoming: async (uri) => new File(uri).size || null,
    takeIn: (uri, to) =>
      writing(to, (target) =>
        uri.startsWith(roots.cache) ? new File(uri).move(target) : copyIn(new File(uri), target),
      ),
    async sizeOf(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    // `Directory.list` builds a native object for each entry, on the thread that the screen uses.
    list: async (path) =>
      new Directory(uriOf(path)).exists ? readDirectoryAsync(uriOf(path)) : [],
    async remove(path) {
      const { exists, isDirectory } = Paths.info(uriOf(path));
      if (exists) (isDirectory ? new Directory(uriOf(path)) : fileAt(path)).delete();
    },
    freeBytes: async () => Math.max(0, Paths.availableDiskSpace - RESERVED_BYTES),
  };
}
