import type { Files, IncomingFile, StoredPath } from '@/domain/ports/files';

const SCHEME = 'memory:';

export const toBytes = (content: string | Uint8Array) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;
export const toText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export interface MemoryFiles extends Files {
  /** Every file in private storage. */
  stored: Map<StoredPath, Uint8Array>;
  text(path: StoredPath): string;
  pathsIn(folder: string): StoredPath[];
  /** A file as a picker or the camera hands it over: left in `cacheFolder`, or else outside. */
  incoming(name: string, content: string | Uint8Array, cacheFolder?: StoredPath): IncomingFile;
}

/** Private storage in memory, quick enough to be set up again for every step of a crash sweep. */
export function createMemoryFiles(stored = new Map<StoredPath, Uint8Array>()): MemoryFiles {
  const outside = new Map<string, Uint8Array>();
  const pathsIn = (folder: string) => [...stored.keys()].filter((p) => p.startsWith(`${folder}/`));
  const pathOf = (uri: string) => uri.slice(SCHEME.length) as StoredPath;

  function bytesAt(path: StoredPath) {
    const bytes = stored.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  async function move(from: StoredPath, to: StoredPath) {
    stored.set(to, bytesAt(from));
    stored.delete(from);
  }

  return {
    stored,
    pathsIn,
    text: (path) => toText(bytesAt(path)),
    incoming(name, content, cacheFolder) {
      const uri = `${SCHEME}${cacheFolder ?? 'outside'}/${crypto.randomUUID()}`;
      if (cacheFolder) stored.set(pathOf(uri), toBytes(content));
      else outside.set(uri, toBytes(content));
      return { uri, name };
    },

    read: async (path) => bytesAt(path).slice(),
    readRange: async (path, offset, length) => bytesAt(path).slice(offset, offset + length),
    write: async (path, bytes) => void stored.set(path, new Uint8Array(bytes)),
    async writeInParts(path, produce) {
      const parts: Uint8Array[] = [];
      const join = () => stored.set(path, new Uint8Array(Buffer.concat(parts)));
      join();
      await produce(async (bytes) => void parts.push(new Uint8Array(bytes))).finally(join);
    },
    copy: async (from, to) => void stored.set(to, bytesAt(from)),
    move,
    sizeOfIncoming: async (uri) => (outside.get(uri) ?? stored.get(pathOf(uri)))?.length ?? null,
    async takeIn(uri, to) {
      const bytes = outside.get(uri);
      if (bytes) stored.set(to, bytes);
      else await move(pathOf(uri), to);
    },
    sizeOf: async (path) => stored.get(path)?.length ?? null,
    list: async (folder) => [
      ...new Set(pathsIn(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    remove: async (path) => [path, ...pathsIn(path)].forEach((each) => stored.delete(each)),
    uriOf: (path) => SCHEME + path,
    freeBytes: async () => Infinity,
  };
}
