import type { ReadTerms } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { arrangeAsGiven } from './layout/arrange';
import { plainText } from './layout/spell';
import { ownLines } from './pageText';
import { readAhead } from './readAhead';
import { readScannedPage } from './readScannedPage';
import { createUnreadPages } from './unreadPages';

export async function readPdfPages(
  ports: EnginePorts,
  path: StoredPath,
  pageIndexes: number[],
  terms: ReadTerms,
  task: Task,
) {
  const pdf = await ports.pdfReader.open(path);
  const unread = createUnreadPages();

  async function textOf(pageIndex: number, onHandedOver: () => void) {
    const own = await pdf.readText(pageIndex);
    const pageTerms = { ...terms, own, onHandedOver };
    const scanned = await readScannedPage(ports, pdf, pageIndex, pageTerms, task);
    await task.checkpoint();
    return plainText(scanned ?? arrangeAsGiven(ownLines(own)));
  }

  const read = (pageIndex: number, onHandedOver: () => void) =>
    unread.spare(pageIndex, textOf(pageIndex, onHandedOver));
  const texts: (string | null)[] = [];
  await readAhead(pageIndexes, read, task, async (next) => {
    while (texts.length < pageIndexes.length) texts.push(await next());
  }).finally(() => pdf.close());

  const text = texts.filter(Boolean).join('\n\n');
  // "No text found" would not be true.
  if (text === '' && unread.count() > 0) throw unread.firstError();
  return { text, notes: unread.notes('so some text may be missing.') };
}
