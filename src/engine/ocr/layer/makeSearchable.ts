import type { ReadTerms } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import { overlay } from '../../marks/pdf/overlay';
import { spaceOf } from '../../marks/pdf/pageSpace';
import { readPdfAsShown } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { readAhead } from '../readAhead';
import { readScannedPage } from '../readScannedPage';
import { createUnreadPages, NOT_SEARCHABLE } from '../unreadPages';
import { createHiddenText } from './hiddenText';

/** Adds words over the scanned pages. Every other page, and every picture, keeps its bytes. */
export async function makeSearchable(
  ports: EnginePorts,
  input: ToolInput,
  terms: ReadTerms,
  target: StoredPath,
  task: Task,
) {
  const { pdf, encryption } = await readPdfAsShown(ports, input, { ...task, report() {} });
  const { context } = pdf;
  const pages = pdf.getPages();
  const font = context.nextRef();
  const hidden = createHiddenText(context, font, task);
  const unread = createUnreadPages();
  let hasOwnText = false;

  const shown = await ports.pdfReader.open(input.path);
  const read = (pageIndex: number, onHandedOver: () => void) =>
    unread.spare(
      pageIndex,
      readScannedPage(ports, shown, pageIndex, { ...terms, onHandedOver }, task),
    );
  await readAhead([...pages.keys()], read, task, async (next) => {
    for (const { node } of pages) {
      const paragraphs = await next();
      const form = paragraphs && (await hidden.drawPage(paragraphs, spaceOf(node)));
      if (form) await overlay(node, context.register(form), task);
      else hasOwnText ||= paragraphs?.length !== 0;
    }
  }).finally(() => shown.close());

  if (hidden.isEmpty()) {
    if (unread.count() > 0) throw unread.firstError();
    return { outcome: hasOwnText ? ('hadText' as const) : ('noText' as const), notes: [] };
  }
  context.assign(font, await hidden.buildFont((object) => context.register(object)));
  await savePdf(ports.files, pdf, target, task, encryption);
  return { outcome: 'written' as const, notes: unread.notes(NOT_SEARCHABLE) };
}
