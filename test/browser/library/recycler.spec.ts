import type { Page } from '@playwright/test';

import { control, storedFiles, tap } from '../app';
import { expect, test } from '../fixtures';
import { expectListed, fromMenu, importFiles, longPress, textNamed } from './browsing';

const DAY_MS = 86_400_000;

async function startDaysLater(page: Page, days: number) {
  await page.clock.setSystemTime(Date.now() + days * DAY_MS);
  await page.goto('/library');
}

async function chooseRetention(page: Page, days: number) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Recycler retention/);
  await tap(page, `${days} days`, 'radio');
}

test('Recycler purge', async ({ page }) => {
  await page.goto('/');
  await chooseRetention(page, 7);
  await tap(page, 'Library', 'tab');
  await importFiles(page, [textNamed('Note')]);
  await fromMenu(page, 'Delete', 'Note');
  await fromMenu(page, 'Recycler');
  await expect(control(page, /^Note .* 7 days left$/)).toBeVisible();

  await startDaysLater(page, 8);

  await expect.poll(() => storedFiles(page)).toEqual([]);
  await fromMenu(page, 'Recycler');
  await expect(control(page, 'The recycler is empty', 'heading')).toBeVisible();
});

test('each way of erasing says what will go and asks first, and Restore brings a file back', async ({
  page,
}) => {
  await page.goto('/library');
  await importFiles(page, ['Old', 'Wanted', 'Spam', 'Junk'].map(textNamed));
  await fromMenu(page, 'Delete', 'Old');
  await expect(control(page, 'Undo')).toBeVisible();
  await startDaysLater(page, 10);
  await fromMenu(page, 'Select');
  await tap(page, 'Select all');
  await tap(page, 'Delete');

  await chooseRetention(page, 7);
  await expect(page.getByRole('dialog')).toContainText(/1 file \(3\sB\).*“Old”/);
  await tap(page, 'Cancel');
  await expect(control(page, 'Recycler retention 30 days')).toBeVisible();
  await expect(control(page, 'Storage used', 'group')).toContainText('Recycler · 4 files');
  await chooseRetention(page, 7);
  await tap(page, 'Erase');
  await expect(control(page, 'Storage used', 'group')).toContainText('Recycler · 3 files');

  await tap(page, 'Library', 'tab');
  await fromMenu(page, 'Recycler');
  await tap(page, 'Restore Wanted');
  await expect(page.getByText('“Wanted” restored to All files')).toBeVisible();
  await expect(control(page, /^Restore /)).toHaveCount(2);
  await longPress(page, /^Spam/);
  await tap(page, 'Delete forever');
  await expect(page.getByRole('dialog')).toContainText('“Spam” will be erased');
  await tap(page, 'Delete forever');
  await expect(control(page, /^Restore /)).toHaveCount(1);
  await tap(page, 'Empty recycler');
  await expect(page.getByRole('dialog')).toContainText('1 file (4 B) will be erased');
  await tap(page, 'Empty recycler');
  await expect(control(page, 'The recycler is empty', 'heading')).toBeVisible();
  await tap(page, 'Back');
  await expectListed(page, ['Wanted']);
  // Its file and the text that Search reads, and nothing of the others.
  await expect
    .poll(async () => (await storedFiles(page)).map((path) => path.split('/')[1]).sort())
    .toEqual(['documents', 'texts']);
});
