import JSZip from 'jszip';

import { control, shared, tap } from '../app';
import { expect, test } from '../fixtures';
import { whenStored } from '../workers';
import {
  expectListed,
  fromMenu,
  giveName,
  importFiles,
  longPress,
  pdfNamed,
  textNamed,
} from './browsing';

test('Import to library', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Library', 'tab');
  await expect(control(page, 'Your library is empty', 'heading')).toBeVisible();

  await importFiles(page, [pdfNamed('Lease', 'lease')], 'Import files');

  await expect(control(page, /^Lease PDF 12 pages · \d+\skB Today/)).toBeVisible();
});

test('files are sorted, renamed, starred, moved, found, shared and deleted with one Undo', async ({
  page,
}) => {
  await page.goto('/library');
  await importFiles(page, [textNamed('Note 9'), textNamed('Note 10'), pdfNamed('Café 100%')]);
  await tap(page, 'Sort');
  await tap(page, 'Name, A to Z', 'radio');
  await tap(page, 'Star Note 10');
  await tap(page, 'Show as grid');
  await expect(control(page, 'Show as list')).toBeVisible();
  await whenStored(page);
  await page.reload();
  await expectListed(page, ['Café 100%', 'Note 9', 'Note 10']);
  await tap(page, 'Show as list');
  await expect(control(page, 'Unstar Note 10')).toBeVisible();

  await fromMenu(page, 'Rename', 'Note 10');
  await giveName(page, 'note 9', 'Rename');
  await expectListed(page, ['Café 100%', 'Note 9', 'note 9 (2)']);

  await longPress(page, /^Café/);
  await page.keyboard.press('Escape');
  await longPress(page, /^Café/);
  await tap(page, /^note 9/);
  await tap(page, 'Move');
  await expect(control(page, 'Move here')).toBeDisabled();
  await tap(page, 'New folder');
  await giveName(page, 'Tax', 'Create and move');
  await expectListed(page, ['Tax', 'Note 9']);
  await fromMenu(page, 'Move', 'Tax');
  await expect(control(page, 'Tax 2 items')).toBeDisabled();
  await tap(page, 'Close');

  await tap(page, 'Favorites', 'radio');
  await expectListed(page, ['note 9 (2)']);
  await tap(page, 'All', 'radio');
  await tap(page, 'Search');
  await page.keyboard.type('CAFE %');
  await expectListed(page, ['Café 100%']);
  await expect(control(page, /^Café .* Tax$/)).toBeVisible();
  await page.keyboard.press('Escape');

  await fromMenu(page, 'Select');
  await tap(page, 'Select all');
  await tap(page, 'Share');
  expect((await shared(page, 'Share Café 100%')).bytes).toEqual(pdfNamed('').buffer);
  const zip = await JSZip.loadAsync((await shared(page, 'All as ZIP')).bytes);
  expect(
    zip
      .file(/./)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Note 9.txt', 'Tax/Café 100%.pdf', 'Tax/note 9 (2).txt']);
  await tap(page, 'Close');
  await tap(page, 'End selection');

  await tap(page, 'Tax 2 items');
  await fromMenu(page, 'Delete', 'Café 100%');
  await expectListed(page, ['note 9 (2)']);
  await page.keyboard.press('Escape');
  await fromMenu(page, 'Delete', 'Tax');
  await expect(page.getByText('2 items moved to the Recycler')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, 'Tax 2 items')).toBeVisible();
});

test('a long list loads as it scrolls, and Select all takes the rows not yet read', async ({
  page,
}) => {
  await page.goto('/library');
  await importFiles(
    page,
    Array.from({ length: 45 }, (_, index) => textNamed(`Note ${index + 1}`)),
  );
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(control(page, 'More for Note 1')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await tap(page, 'Home', 'tab');
  await tap(page, /^Search/);
  await expect(control(page, 'Search names and text', 'searchbox')).toBeFocused();
  await page.keyboard.type('n');
  await expect(control(page, /^Note 45 .* All files$/)).toBeVisible();
  await longPress(page, /^Note 45 /);
  await tap(page, 'Select all');
  await expect(control(page, '45 selected', 'heading')).toBeVisible();
});
