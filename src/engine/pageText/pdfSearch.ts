import type { OpenPdf } from '@/domain/openPdf';
import type { TextRange } from '@/domain/pageText';
import type { Task } from '@/domain/task';

import { createFinder } from './find';
import { foldText, type FoldedText } from './fold';

export type PdfSearch = ReturnType<typeof createPdfSearch>;

export interface ScannedPages {
  mayBeOne(pageIndex: number, ownText: string): Promise<boolean>;
  /** Such a page's own text, and after it what is recognised there, which may take seconds. */
  read(pageIndex: number): Promise<string>;
}

// So many questions are on their way to the reader at once.
const PAGES_ASKED_TOGETHER = 16;

/** Keeps each page's text once it is read, so that only the first search waits for the reader. */
export function createPdfSearch(
  pdf: Pick<OpenPdf, 'pages' | 'readPlainTexts'>,
  scans?: ScannedPages,
) {
  const pageCount = pdf.pages.length;
  const texts = new Map<number, string | FoldedText>();
  /** By page, whether it has a picture that is still to be read. */
  const unread = new Map<number, boolean>();

  async function foldedTextOf(pageIndex: number) {
    if (!texts.has(pageIndex)) {
      const batch = await pdf.readPlainTexts(pageIndex);
      batch.forEach((text, at) => texts.set(pageIndex + at, texts.get(pageIndex + at) ?? text));
    }
    const text = texts.get(pageIndex)!;
    const folded = typeof text === 'string' ? foldText(text) : text;
    texts.set(pageIndex, folded);
    return folded;
  }

  async function unreadAmong(pageIndexes: number[], { mayBeOne }: ScannedPages) {
    const ask = async (pageIndex: number) =>
      unread.set(pageIndex, await mayBeOne(pageIndex, (await foldedTextOf(pageIndex)).folded));
    await Promise.all(pageIndexes.filter((pageIndex) => !unread.has(pageIndex)).map(ask));
    return pageIndexes.filter((pageIndex) => unread.get(pageIndex));
  }

  /**
   * Goes from a page to the end and round to it again, and tells of each page that has matches.
   * Then it reads the scanned pages in the same order, and may tell of one of them a second time.
   */
  return async function search(
    query: string,
    fromPageIndex: number,
    onMatches: (pageIndex: number, ranges: TextRange[]) => void,
    task: Task,
  ): Promise<void> {
    const find = createFinder(query);
    if (!find) return;
    const searchPage = async (pageIndex: number) => {
      const text = await foldedTextOf(pageIndex);
      await task.checkpoint();
      const ranges = find(text);
      if (ranges.length > 0) onMatches(pageIndex, ranges);
    };

    const inTurn = Array.from(
      { length: pageCount },
      (_, done) => (fromPageIndex + done) % pageCount,
    );
    for (const [done, pageIndex] of inTurn.entries()) {
      await searchPage(pageIndex);
      task.report(done + 1, pageCount);
    }
    while (scans && inTurn.length > 0) {
      for (const pageIndex of await unreadAmong(inTurn.splice(0, PAGES_ASKED_TOGETHER), scans)) {
        texts.set(pageIndex, await scans.read(pageIndex));
        unread.set(pageIndex, false);
        await searchPage(pageIndex);
      }
      await task.checkpoint();
    }
  };
}
