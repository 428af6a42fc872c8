/**
 * A place in private storage. `data/` lasts; the system may empty `cache/` at any time.
 * Paths are relative, so the library does not depend on where Android puts the app.
 */
export type StoredPath = `${'data' | 'cache'}/${string}`;

/** A file that the camera or a picker handed over. */
export interface IncomingFile {
  uri: string;
  name: string;
}

/** Each write makes the folders that it needs, and fails with `notEnoughSpace` on a full disk. */
export interface Files {
  read(path: StoredPath): Promise<Uint8Array>;
  /** Shorter than `length` at the end of the file. */
  readRange(path: StoredPath, offset: number, length: number): Promise<Uint8Array>;
  write(path: StoredPath, bytes: Uint8Array): Promise<void>;
  /** Writes a file of any size without holding it whole. */
  writeInParts(
    path: StoredPath,
    produce: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  copy(from: StoredPath, to: StoredPath): Promise<void>;
  move(from: StoredPath, to: StoredPath): Promise<void>;
  /** The size that an outside file declares, or null when it declares none. */
  sizeOfIncoming(uri: string): Promise<number | null>;
  /** Copies an outside file in. One that a picker left in our cache is moved, leaving no trace. */
  takeIn(uri: string, to: StoredPath): Promise<void>;
  /** Null when there is no such file. */
  sizeOf(path: StoredPath): Promise<number | null>;
  /** The names of its files and folders. Empty when there is no such folder. */
  list(folder: StoredPath): Promise<string[]>;
  /** Removes a file, or a folder with its contents. A missing one is no error. */
  remove(path: StoredPath): Promise<void>;
  /** An address that image views, the PDF reader and the share sheet can load. */
  uriOf(path: StoredPath): string;
  freeBytes(): Promise<number>;
}
