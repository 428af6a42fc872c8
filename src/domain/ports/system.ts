import type { Timestamp } from '../document';
import type { ThemeChoice } from '../settings';
import type { IncomingFile, StoredPath } from './files';

export interface Clock {
  now(): Timestamp;
}

export interface ShareSheet {
  /** The receiver sees the name that the file has on the disk. */
  share(path: StoredPath, mimeType: string): Promise<void>;
}

/** The system's share sheet, for text that is in no file. */
export interface TextShare {
  share(text: string): Promise<void>;
}

export interface ScreenLock {
  keepAwake(isKept: boolean): void;
}

export interface Haptics {
  tick(): void;
  success(): void;
}

export interface BackButton {
  /** Takes Back away from navigation until the returned function is called. The latest wins. */
  intercept(onBack: () => void): () => void;
}

export interface SystemTheme {
  /** Brings what the system draws for the app, such as its window, in line with the app's theme. */
  match(choice: ThemeChoice, pageColor: string): void;
}

export interface FilePicker {
  /** Empty when the user backs out. Without `mimeTypes`, any file can be picked. */
  pick(options: { multiple: boolean; mimeTypes?: string[] }): Promise<IncomingFile[]>;
}

export interface SaveDialog {
  /** True once the copy is written where the user chose, and false when they back out. */
  saveCopy(path: StoredPath, fileName: string, mimeType: string): Promise<boolean>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}
