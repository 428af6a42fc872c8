import type { OpenPdf } from '@/domain/openPdf';
import type { TextRange } from '@/domain/pageText';
import type { Task } from '@/domain/task';

import { createFinder } from './find';
import { foldText, type FoldedText } from './fold';

export type PdfSearch = ReturnType<typeof createPdfSearch>;

export interface ScannedPages {
  mayBeOne(pageIndex: number, ownText: string): Promise<boolean>;
  /** All the text of such a page, which may take seconds to recognise. */
  read(pageIndex: number): Promise<string>;
}

/** Keeps each page's text once it is read, so that only the first search waits for the reader. */
export function createPdfSearch(
  pdf: Pick<OpenPdf, 'pages' | 'readPlainTexts'>,
  scans?: ScannedPages,
) {
  const pageCount = pdf.pages.length;
  /** Null for a page that may be a scan, until that is read. */
  const texts = new Map<number, string | FoldedText | null>();

  async function readBatch(firstPageIndex: number) {
    const batch = await pdf.readPlainTexts(firstPageIndex);
    const doubts = await Promise.all(
      batch.map((text, at) => scans?.mayBeOne(firstPageIndex + at, text)),
    );
    batch.forEach((text, at) => {
      if (!texts.has(firstPageIndex + at)) texts.set(firstPageIndex + at, doubts[at] ? null : text);
    });
  }

  async function foldedTextOf(pageIndex: number) {
    const text = texts.get(pageIndex) ?? (await scans?.read(pageIndex)) ?? '';
    const folded = typeof text === 'string' ? foldText(text) : text;
    texts.set(pageIndex, folded);
    return folded;
  }

  /**
   * Goes from a page to the end and round to it again, and tells of each page that has matches.
   * Unread scans, but for the first page, wait until the rest is searched.
   */
  return async function search(
    query: string,
    fromPageIndex: number,
    onMatches: (pageIndex: number, ranges: TextRange[]) => void,
    task: Task,
  ): Promise<void> {
    const find = createFinder(query);
    if (!find) return;
    const queue = Array.from(
      { length: pageCount },
      (_, turn) => (fromPageIndex + turn) % pageCount,
    );
    let doneCount = 0;
    for (let turn = 0; turn < queue.length; turn++) {
      const pageIndex = queue[turn];
      if (!texts.has(pageIndex)) await readBatch(pageIndex);
      if (texts.get(pageIndex) === null && turn > 0 && turn < pageCount) {
        queue.push(pageIndex);
        continue;
      }
      await task.checkpoint();
      const text = await foldedTextOf(pageIndex);
      await task.checkpoint();
      const ranges = find(text);
      if (ranges.length > 0) onMatches(pageIndex, ranges);
      task.report(++doneCount, pageCount);
    }
  };
}
