import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { cameraJpeg } from '../support/pictures';
import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { whenStored } from './workers';
import { file, greenCard, pick, sample } from './scan/scanning';
import { centreOf, drag } from './touch';

/** A PDF whose pages are told apart by their widths. */
async function pdfOf(name: string, widths: number[]) {
  const pdf = await PDFDocument.create();
  for (const width of widths) pdf.addPage([width, 400]).drawText(String(width));
  return file(`${name}.pdf`, await pdf.save(), 'application/pdf');
}

async function openToolWith(page: Page, tool: string, files: ReturnType<typeof file>[]) {
  await page.goto('/');
  await tap(page, tool);
  await control(page, tool, 'heading').waitFor();
  await pick(page, files, 'Import');
  await expect(page.getByRole('listitem')).toHaveCount(files.length);
}

async function sharedWidths(page: Page) {
  const pdf = await PDFDocument.load((await shared(page, 'Share')).bytes);
  return pdf.getPages().map((sheet) => Math.round(sheet.getWidth()));
}

test('Merge', async ({ page }) => {
  await openToolWith(page, 'Merge', [
    await pdfOf('Two', [201, 202]),
    await pdfOf('Three', [301, 302, 303]),
  ]);
  const rows = page.getByRole('listitem');
  const gripOf = async (index: number) => ({ ...(await centreOf(rows.nth(index))), x: 40 });
  await drag(page, await gripOf(0), await gripOf(1));
  await expect(control(page, 'Name', 'textbox')).toHaveValue('Three merged');
  await control(page, 'Name', 'textbox').fill('Rent %20 up');
  await tap(page, 'Back');
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await tap(page, 'Cancel');

  await test.step('a restart keeps the files, their order and the name', async () => {
    await whenStored(page);
    await page.goto('/');
    await expect(control(page, 'Unfinished: Merge', 'group')).toContainText('2 files');
    await tap(page, 'Resume');
    await expect(control(page, 'Name', 'textbox')).toHaveValue('Rent %20 up');
  });
  await tap(page, 'Merge');

  await expect(greenCard(page)).toContainText('5 pages');
  expect(await sharedWidths(page)).toEqual([301, 302, 303, 201, 202]);
  await tap(page, 'Done');
  await expect(control(page, 'Library', 'tab')).toBeVisible();
});

test('Invalid split', async ({ page }) => {
  await openToolWith(page, 'Split', [await pdfOf('Four', [401, 402, 403, 404])]);
  const pages = control(page, 'Pages', 'textbox');
  await pages.fill('3-6');
  await expect(page.getByRole('alert')).toHaveText('“3-6” goes past the end. The last page is 4.');
  await expect(control(page, 'Split')).toBeDisabled();

  await pages.fill('3 – 4,');
  await expect(control(page, 'Page 4', 'checkbox')).toBeChecked();
  await tap(page, 'Page 1', 'checkbox');
  await expect(pages).toHaveValue('1, 3-4');
  await tap(page, 'As one file', 'switch');
  await tap(page, 'Split');
  expect(await sharedWidths(page)).toEqual([401, 403, 404]);
});

test('gallery photos become a PDF, which Compress shrinks once and then leaves alone', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Images to PDF');
  await pick(page, [
    sample('notes'),
    file('wide.jpg', cameraJpeg({ orientation: 6, widthPx: 128, heightPx: 96 })),
  ]);
  await tap(page, /^Letter/, 'radio');
  await control(page, 'Name', 'textbox').fill('Album');
  await tap(page, 'Create PDF');
  expect(await sharedWidths(page)).toEqual([612, 792]);

  async function compress(name: string) {
    await tap(page, 'Done');
    await tap(page, 'Library', 'tab');
    await tap(page, `More for ${name}`);
    await tap(page, 'Compress');
    await tap(page, /^High/, 'radio');
    await tap(page, 'Compress');
  }
  await compress('Album');
  await expect(greenCard(page)).toContainText(/Before\d+\skBAfter\d+\skBSaved[3-9]\d%/);
  await compress('Album compressed');
  await expect(control(page, 'It did not get smaller', 'group')).toBeVisible();
  await expect(greenCard(page)).toBeHidden();
});
