import { selectTextsHolding } from '@/db/texts';
import type { Document } from '@/domain/document';
import { searchKey, searchWords } from '@/domain/names';
import { type Excerpt, excerptOf } from '@/engine/pageText/excerpt';
import { createFinder } from '@/engine/pageText/find';
import { foldText } from '@/engine/pageText/fold';
import { listedForm } from '@/engine/pageText/wordList';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { readStoredText } from './storedText';

export interface FoundLine extends Excerpt {
  /** In a TXT its part, and in a deck its slide. */
  pageIndex: number;
  /** What matched: all that was typed, or else one word of it. */
  query: string;
}

const MOST_STRETCHES = 3;

/** The typed words that a listed document owes to its text. */
const wordsBeyondName = (name: string, search: string) =>
  searchWords(search).filter((word) => !searchKey(name).includes(word));

/** The line for which a search lists a document. Null when its name is reason enough. */
export async function findLine(
  { db, files }: Pick<Core, 'db' | 'files'>,
  { id, name }: Pick<Document, 'id' | 'name'>,
  search: string,
  task: Task,
): Promise<FoundLine | null> {
  const words = wordsBeyondName(name, search).map(listedForm).filter(Boolean);
  if (words.length === 0) return null;
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  // From the best. Once one is found, only those before it are looked for further.
  let wanted = [search.trim(), ...longestFirst].map((query) => ({
    query,
    find: createFinder(query),
  }));
  let found: FoundLine | null = null;

  for (const stretch of await selectTextsHolding(db, id, words, MOST_STRETCHES)) {
    const pages = (await readStoredText(files, stretch.path))?.pages ?? [];
    for (const [offset, text] of pages.entries()) {
      await task.checkpoint();
      const folded = foldText(text);
      for (const [rank, { query, find }] of wanted.entries()) {
        const range = find?.(folded).at(0);
        if (!range) continue;
        found = { ...excerptOf(text, range), pageIndex: stretch.pageIndex + offset, query };
        wanted = wanted.slice(0, rank);
        break;
      }
      if (wanted.length === 0) return found;
    }
  }
  return found;
}
