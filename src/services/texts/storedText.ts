import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { ReadParagraph } from '@/domain/ocr';
import type { Files, StoredPath } from '@/domain/ports/files';

import type { Write } from '../storage/storage';

export interface StoredText {
  /** Pages or slides that follow one another, or pieces of a text that has none. */
  pages: string[];
  /** Of a recognised page: its words, with their places. */
  paragraphs?: ReadParagraph[];
}

export async function writeStoredText(files: Files, write: Write, text: StoredText) {
  const path = write.newPath('texts', 'json');
  await files.write(path, utf8fromStringLoose(JSON.stringify(text)));
  return path;
}

/** Null if it is gone or damaged. It is only ever a copy of what can be read again. */
export const readStoredText = (files: Files, path: StoredPath): Promise<StoredText | null> =>
  files
    .read(path)
    .then((bytes): StoredText => JSON.parse(utf8toStringLoose(bytes)))
    .catch(() => null);
