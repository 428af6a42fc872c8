import type { PDFDocument } from '@cantoo/pdf-lib';
import { onTestFinished } from 'vitest';

import { loadNodePdfium } from '../../dev/standins/node/pdfReader';
import { openDocument } from '../../pdf-host/document';
import { sourceOfBytes } from '../../pdf-host/file';

export async function openPdf(pdf: PDFDocument) {
  const bytes = await pdf.save({ updateFieldAppearances: false });
  const document = openDocument(await loadNodePdfium(), sourceOfBytes(bytes));
  onTestFinished(document.close);
  return document;
}
