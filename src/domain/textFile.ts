import type { StoredPath } from './ports/files';

/** A stretch of a text file that can be decoded, laid out and copied in one go. */
export interface TextPart {
  /** Every line ends with `\n`. The parts join to the whole text. */
  text: string;
  partCount: number;
  /** Why some of its characters cannot be read, in the user's words. */
  warning: string | null;
}

export interface TextFileEngine {
  /** Reads that part alone, so it takes the same time in a file of any size. */
  readTextPart(path: StoredPath, partIndex: number): Promise<TextPart>;
}
