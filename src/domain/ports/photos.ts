import type { PixelSize } from '../geometry';
import type { IncomingFile, StoredPath } from './files';

export interface RecodeOptions {
  /** A larger picture is reduced to fit; a smaller one keeps its size. */
  maxSidePx: number;
  format: 'jpeg' | 'png';
  /** 0–1, for JPEG. */
  quality: number;
}

export interface PhotoCodec {
  /** Writes a picture again, upright and without metadata. Rejects what it cannot decode. */
  recode(source: StoredPath, target: StoredPath, options: RecodeOptions): Promise<PixelSize>;
}

export interface Gallery {
  /** Empty when the user backs out. */
  pick(options: { multiple: boolean }): Promise<IncomingFile[]>;
  /** A pick that ended after Android had closed the app behind the picker. Given once. */
  takeInterruptedPick(): Promise<IncomingFile[]>;
}
