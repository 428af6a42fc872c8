import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { editPhotos, exportAs, file, greenCard, pick } from './scan/scanning';
import { boxOf, longPress, paper, pointOn, whenDrawn } from './viewerSteps';

/** A photo of a page, which a shadow darkens towards its foot. Its lines start a tenth of the way in and down. */
async function pageOf(page: Page, name: string, ...lines: string[]) {
  const base64 = await page.evaluate((texts) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 420, height: 594 });
    const pen = canvas.getContext('2d')!;
    const light = pen.createLinearGradient(0, 0, 0, canvas.height);
    light.addColorStop(0, '#e8e0d0');
    light.addColorStop(1, '#908878');
    pen.fillStyle = light;
    pen.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { fillStyle: '#222', font: '17px sans-serif', textBaseline: 'middle' });
    texts.forEach((text, row) => pen.fillText(text, 42, 59.4 + row * 24));
    return canvas.toDataURL('image/jpeg').split(',')[1];
  }, lines);
  return file(`${name}.jpg`, Buffer.from(base64, 'base64'));
}

const copied = (page: Page) => () => page.evaluate(() => navigator.clipboard.readText());

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('OCR result', async ({ page }) => {
  const sentence = 'Harbour dues are paid at the office on the first day of each month.';
  await page.goto('/');
  await tap(page, 'OCR');
  await expect(page.getByText('Latin, Chinese, Devanagari, Japanese and Korean')).toBeVisible();
  await pick(page, [
    await pageOf(
      page,
      'Notice',
      'Harbour dues are paid at the office',
      'on the first day of each month.',
    ),
  ]);
  await tap(page, 'Read text');
  const text = control(page, 'Recognised text', 'textbox');
  await expect(text).toHaveValue(sentence);

  await text.dblclick({ position: { x: 36, y: 28 } });
  await tap(page, 'Copy');
  await expect.poll(copied(page)).toBe('Harbour');
  expect(String((await shared(page, 'Share')).bytes)).toBe('Harbour');
  await tap(page, 'Select all');
  await tap(page, 'Copy');
  await expect.poll(copied(page)).toBe(sentence);

  await page.reload();
  await expect(text).toHaveValue(sentence);
  await tap(page, 'Export DOCX');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    greenCard(page).getByRole('button', { name: 'Share' }).tap(),
  ]);
  const docx = unzipSync(Buffer.concat(await (await download.createReadStream()).toArray()));
  expect(strFromU8(docx['word/document.xml'])).toContain(`>${sentence}<`);
  await tap(page, 'Done');
  await tap(page, 'Library', 'tab');
  await expect(control(page, /^Notice text DOCX/)).toBeVisible();
});

test('a chapter is scanned, made searchable, and found in the Library by a word inside', async ({
  page,
}) => {
  await editPhotos(page, [
    await pageOf(page, 'one', 'Ferries left the quay at dawn,', 'and nobody waved them off.'),
    await pageOf(page, 'two', 'Lighthouse keepers saw them pass', 'long before the fog came down.'),
  ]);
  await exportAs(page, 'PDF', 'Plain');
  await tap(page, 'Open');
  await whenDrawn(paper(page, 1));
  const copy = control(page, 'Copy', 'menuitem');
  await longPress(page, await pointOn(paper(page, 1), 0.15, 0.1), copy);
  await copy.tap();
  await expect.poll(copied(page), 'Select reads a scanned page first').toBe('Ferries');

  await tap(page, 'Back');
  await tap(page, 'Edit pages');
  await tap(page, 'Export');
  await control(page, 'Name', 'textbox').fill('Chapter');
  await tap(page, /^Searchable text/, 'switch');
  await expect(control(page, 'Latin', 'radio')).toBeChecked();
  await tap(page, 'Export PDF');
  await tap(page, 'Done');

  await tap(page, /^Search/);
  await page.getByRole('searchbox').fill('lighthouse');
  const found = control(page, /Page 2: Lighthouse keepers saw them pass$/);
  await expect(found).toHaveAccessibleName(/^Chapter/);
  await found.tap();
  await expect(page.getByText('1 on page 2')).toBeVisible();
  await expect(page.getByTestId('current-match')).toBeInViewport();
  await expect(async () => {
    const [match, start] = [
      await boxOf(page.getByTestId('current-match')),
      await pointOn(paper(page, 2), 0.1, 0.1),
    ];
    expect(Math.hypot(match.x - start.x, match.y + match.height / 2 - start.y)).toBeLessThan(4);
  }, 'the hidden word lies on its picture').toPass({ timeout: 5000 });
});
