import { replaceRecognisedPage, selectRecognisedPages } from '@/db/texts';
import { selectMarks } from '@/db/marks';
import type { Document } from '@/domain/document';
import type { PageKeeper } from '@/domain/ocr';
import type { StoredPath } from '@/domain/ports/files';
import type { Script } from '@/domain/ports/recogniser';
import { lineText } from '@/engine/ocr/layout/spell';
import { createWordList } from '@/engine/pageText/wordList';

import type { Core } from '../core';
import { readStoredText, writeStoredText } from './storedText';

type Kept = Pick<Document, 'id' | 'path'>;

/** Stores each recognised page at once. One that was read in another script is read again, unless `takesAny`. */
export function createPageKeeper(
  { db, files, storage }: Core,
  document: Kept,
  { script, takesAny }: { script: Script; takesAny?: boolean },
): PageKeeper {
  let listing: Promise<Map<number, StoredPath>> | undefined;
  async function listPaths() {
    const rows = await selectRecognisedPages(db, document.id);
    const usable = rows.filter((row) => takesAny || row.script === script);
    return new Map(usable.map(({ pageIndex, path }) => [pageIndex, path]));
  }
  const paths = () => (listing ??= listPaths());

  return {
    async recall(pageIndex) {
      const path = (await paths()).get(pageIndex);
      return (path && (await readStoredText(files, path))?.paragraphs) ?? null;
    },
    keep: (pageIndex, paragraphs) =>
      storage.write(async (write) => {
        const text = paragraphs.flatMap(({ lines }) => lines.map(lineText)).join('\n');
        const list = createWordList();
        list.add(text);
        const path = await writeStoredText(files, write, { pages: [text], paragraphs });
        const row = { path, pageIndex, script, words: list.take() };
        await write.commit((tx) => replaceRecognisedPage(tx, document.path, row));
        (await paths()).set(pageIndex, path);
      }),
  };
}

/**
 * For reading a document with its marks. They can add words to a page or hide some, and can be
 * undone, so such a page is neither recalled nor kept, but listed in `passedOver`.
 */
export async function createKeeperAsSeen(core: Core, document: Kept, script: Script) {
  const keeper = createPageKeeper(core, document, { script });
  const marks = (await selectMarks(core.db, document.id)).filter(
    ({ kind }) => kind !== 'highlight',
  );
  const marked = new Set(marks.map(({ pageIndex }) => pageIndex));
  const passedOver: number[] = [];
  const asSeen: PageKeeper = {
    recall: async (pageIndex) => (marked.has(pageIndex) ? null : keeper.recall(pageIndex)),
    async keep(pageIndex, paragraphs) {
      if (marked.has(pageIndex)) passedOver.push(pageIndex);
      else await keeper.keep(pageIndex, paragraphs);
    },
  };
  return { ...asSeen, passedOver };
}
