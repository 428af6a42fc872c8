import type { PageSize } from '@/domain/geometry';
import type { PageQuestion, ReadParagraph, ReadTerms } from '@/domain/ocr';
import type { OpenPdf } from '@/domain/openPdf';
import { PAGES_MEASURED_ON_OPENING } from '@/domain/ports/pdfReader';
import type { Task } from '@/domain/task';

import { arrange } from './layout/arrange';
import { isScanned, withoutOwnText } from './ownTextOrPicture';
import { ownLines } from './pageText';
import { drawPdfPage } from './picture/pdfPicture';
import { type OcrPorts, recognisePage, type RecogniseTerms } from './recognise';

const measured = new WeakMap<OpenPdf, Promise<PageSize[]>>();

export async function sizeOfPage(pdf: OpenPdf, pageIndex: number): Promise<PageSize> {
  if (pageIndex < PAGES_MEASURED_ON_OPENING) return pdf.pages[pageIndex];
  const pages = measured.get(pdf) ?? pdf.measurePages();
  if (!measured.has(pdf)) pages.catch(() => measured.delete(pdf));
  measured.set(pdf, pages);
  return (await pages)[pageIndex];
}

/**
 * A scanned page's words, its own and its picture's, in reading order.
 * Null for a page whose own text is all that there is to read.
 */
export async function readScannedPage(
  ports: OcrPorts,
  pdf: OpenPdf,
  pageIndex: number,
  terms: ReadTerms & PageQuestion & RecogniseTerms,
  task: Task,
): Promise<ReadParagraph[] | null> {
  const kept = await terms.keeper?.recall(pageIndex);
  if (kept) return kept;
  await task.checkpoint();
  const page = await sizeOfPage(pdf, pageIndex);
  const own = terms.own ?? (await pdf.readText(pageIndex));
  if (!isScanned(page, await pdf.readPictureBoxes(pageIndex), own)) return null;

  terms.onRecognising?.();
  const picture = await drawPdfPage(ports.graphics, pdf, { ...page, pageIndex }, task);
  const recognised = picture ? await recognisePage(ports, picture, terms, task) : [];
  await task.checkpoint();
  const paragraphs = arrange([...ownLines(own), ...withoutOwnText(recognised, own)]);
  await terms.keeper?.keep(pageIndex, paragraphs);
  return paragraphs;
}
