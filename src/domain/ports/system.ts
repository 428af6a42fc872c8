import type { Timestamp } from '../document';
import type { StoredPath } from './files';

export interface Clock {
  now(): Timestamp;
}

export interface ShareSheet {
  /** The receiver sees the name that the file has on the disk. */
  share(path: StoredPath, mimeType: string): Promise<void>;
}

export interface ScreenLock {
  keepAwake(isKept: boolean): void;
}

export interface Haptics {
  tick(): void;
  success(): void;
}
