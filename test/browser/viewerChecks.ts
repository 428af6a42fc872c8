import { readFile } from 'node:fs/promises';

import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { openDocument } from '../../pdf-host/document';
import type { PagePixels } from '../../pdf-host/draw';
import { sourceOfBytes } from '../../pdf-host/file';
import { startPdfium } from '../../pdf-host/pdfium';
import { inkOf, readJpeg } from '../support/readerPdfs';
import type { Point } from './touch';

export const screenOf = async (page: Page) =>
  readJpeg(await page.screenshot({ type: 'jpeg', quality: 100 }));

export const inkOnScreen = async (page: Page, { x, y }: Point) =>
  (await screenOf(page)).inkAt(x, y);

/** Each ink within a small square around a place, which is given as shares of the page. */
function inksAround({ widthPx, heightPx, rgba }: PagePixels, across: number, down: number) {
  const middle = Math.round(down * heightPx) * widthPx + Math.round(across * widthPx);
  const offsets = Array.from({ length: 21 }, (_, step) => step - 10);
  const starts = offsets.flatMap((y) => offsets.map((x) => 4 * (middle + y * widthPx + x)));
  return new Set(starts.map((start) => inkOf([rgba[start], rgba[start + 1], rgba[start + 2]])));
}

/** What a reader that has none of our fonts finds on each page of a PDF. */
export async function readSentPdf(bytes: Uint8Array) {
  const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await startPdfium(new Uint8Array(wasm).buffer, () => undefined);
  const pdf = openDocument(pdfium, sourceOfBytes(bytes));
  return (await PDFDocument.load(bytes)).getPages().map(({ node }, pageIndex) => ({
    text: pdf.readText(pageIndex).text,
    annotations: (node.Annots()?.asArray() ?? []).map((annotation) =>
      String(node.context.lookup(annotation, PDFDict).get(PDFName.of('Subtype'))),
    ),
    inksAround: (across: number, down: number) =>
      inksAround(pdf.draw({ pageIndex, widthPx: 600 }), across, down),
  }));
}
