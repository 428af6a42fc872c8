import { readFileSync } from 'node:fs';

import { PDFDict, PDFDocument, PDFName, type PDFRawStream } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { decodeJpeg } from '../../support/pictures';
import { control, shared, tap } from '../app';
import { expect } from '../fixtures';

export const samplePath = (name: string) => `dev/samples/files/photos/${name}.jpg`;

export const file = (name: string, bytes: Uint8Array, mimeType = 'image/jpeg') => ({
  name,
  mimeType,
  buffer: Buffer.from(bytes),
});
type PickedFile = ReturnType<typeof file>;

export const sample = (name: string) => file(`${name}.jpg`, readFileSync(samplePath(name)));

export const thumbnails = (page: Page) => control(page, 'Pages', 'tablist').getByRole('tab');
export const greenCard = (page: Page) => control(page, / is ready$/, 'group');

export async function openCamera(page: Page) {
  await page.goto('/');
  await tap(page, 'Scan', 'tab');
}

export async function shoot(page: Page, count: number, before = 0) {
  for (let shot = before + 1; shot <= before + count; shot++) {
    await tap(page, 'Take photo');
    await expect(control(page, new RegExp(`^${shot} pages?$`), 'heading')).toBeVisible();
  }
}

export async function pick(page: Page, files: PickedFile[], button = 'Gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}

/** From a fresh install to the page editor. */
export async function editPhotos(page: Page, files: PickedFile[]) {
  await openCamera(page);
  await pick(page, files);
  await expect(page.getByText('Edit pages')).toBeVisible();
}

/** From the page editor to the green card. */
export async function exportAs(page: Page, format: 'PDF' | 'JPEG' | 'PNG', name?: string) {
  await tap(page, 'Export');
  if (name) await control(page, 'Name', 'textbox').fill(name);
  await tap(page, new RegExp(`^${format}`), 'radio');
  await tap(page, `Export ${format}`);
  await expect(greenCard(page)).toBeVisible({ timeout: 90_000 });
}

/** Exports a PDF, shares it, and reads each page's size and picture from the shared file. */
export async function exportedPages(page: Page) {
  await exportAs(page, 'PDF');
  const pdf = await PDFDocument.load((await shared(page, 'Share')).bytes);
  return pdf.getPages().map((sheet) => {
    const [reference] = sheet.node.Resources()!.lookup(PDFName.of('XObject'), PDFDict).values();
    const { dict, contents } = pdf.context.lookup(reference) as PDFRawStream;
    return {
      ...sheet.getSize(),
      coding: String(dict.get(PDFName.of('Filter'))),
      picture: contents,
    };
  });
}

/** The share of a JPEG's pixels that are plainly coloured. */
export function colouredShare(jpeg: Uint8Array) {
  const { data } = decodeJpeg(jpeg);
  let coloured = 0;
  for (let at = 0; at < data.length; at += 4)
    if (Math.abs(data[at] - data[at + 2]) > 24) coloured++;
  return coloured / (data.length / 4);
}
