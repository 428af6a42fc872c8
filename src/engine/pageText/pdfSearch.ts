import type { OpenPdf } from '@/domain/openPdf';
import type { TextRange } from '@/domain/pageText';
import type { Task } from '@/domain/task';

import { createFinder } from './find';
import { foldText, type FoldedText } from './fold';

export type PdfSearch = ReturnType<typeof createPdfSearch>;

/** Keeps each page's text once it is read, so that only the first search waits for the reader. */
export function createPdfSearch(pdf: Pick<OpenPdf, 'pages' | 'readPlainTexts'>) {
  const pageCount = pdf.pages.length;
  const texts = new Map<number, string | FoldedText>();

  async function foldedTextOf(pageIndex: number) {
    if (!texts.has(pageIndex)) {
      const batch = await pdf.readPlainTexts(pageIndex);
      batch.forEach((text, index) => texts.set(pageIndex + index, text));
    }
    const text = texts.get(pageIndex)!;
    const folded = typeof text === 'string' ? foldText(text) : text;
    texts.set(pageIndex, folded);
    return folded;
  }

  /** Goes from a page to the end and round to it again, and tells of each page that has matches. */
  return async function search(
    query: string,
    fromPageIndex: number,
    onMatches: (pageIndex: number, ranges: TextRange[]) => void,
    task: Task,
  ): Promise<void> {
    const find = createFinder(query);
    if (!find) return;
    for (let done = 0; done < pageCount; done++) {
      const pageIndex = (fromPageIndex + done) % pageCount;
      const text = await foldedTextOf(pageIndex);
      await task.checkpoint();
      const ranges = find(text);
      if (ranges.length > 0) onMatches(pageIndex, ranges);
      task.report(done + 1, pageCount);
    }
  };
}
