import type { OpenPdf } from '@/domain/openPdf';
import type { Task } from '@/domain/task';

import { rangeText, wholeRange } from './ranges';

/** A document's text as Copy would give it, with an empty line between pages. */
export async function readAllText(pdf: OpenPdf, task: Task): Promise<string> {
  const texts: string[] = [];
  while (texts.length < pdf.pages.length) {
    for (const text of await pdf.readPlainTexts(texts.length)) {
      texts.push(rangeText({ text }, wholeRange({ text })));
    }
    task.report(texts.length, pdf.pages.length);
    await task.checkpoint();
  }
  return texts.filter(Boolean).join('\n\n');
}
