import type { Page } from '@playwright/test';

import { decodeJpeg, makeJpeg } from '../../support/pictures';
import { control, tap } from '../app';
import { expect, test } from '../fixtures';
import { holdWorkers } from '../workers';
import { centreOf, drag, touch } from '../touch';
import { editPhotos, exportedPages, file, pick, sample, shoot, thumbnails } from './scanning';

/** A blank page whose shade of grey is its number. */
const numbered = (number: number) =>
  file(
    `${number}.jpg`,
    makeJpeg(60, 80, () => Array(3).fill(number * 20)),
  );

async function exportedNumbers(page: Page) {
  await tap(page, 'Apply to all', 'switch');
  await tap(page, 'Original', 'radio');
  return (await exportedPages(page)).map(({ picture }) =>
    Math.round(decodeJpeg(picture).data[0] / 20),
  );
}

async function dragThumbnail(page: Page, from: number, to: number) {
  const placeOf = (number: number) =>
    centreOf(control(page, new RegExp(`^Page ${number},`), 'tab'));
  await drag(page, await placeOf(from), await placeOf(to));
}

test('a thumbnail is dragged into another place', async ({ page }) => {
  await editPhotos(page, [1, 2, 3].map(numbered));
  await dragThumbnail(page, 1, 3);
  await expect(page.getByText('Page 3 of 3')).toBeVisible();

  await test.step('a slow press chooses its page', async () => {
    const second = await centreOf(control(page, /^Page 2,/, 'tab'));
    await drag(page, second, { ...second, y: second.y + 20 }, 400);
    await expect(page.getByText('Page 2 of 3')).toBeVisible();
    await tap(page, 'Next page');
  });

  await test.step('a switch that is set before the move is stored stays on', async () => {
    const letMoveLand = await holdWorkers(page);
    await dragThumbnail(page, 1, 2);
    await tap(page, 'Apply to all', 'switch');
    await letMoveLand();
    await expect(page.getByText('Page 2 of 3')).toBeVisible();
    await expect(control(page, 'Apply to all', 'switch')).toBeChecked();
    await tap(page, 'Apply to all', 'switch');
  });
  expect(await exportedNumbers(page)).toEqual([3, 2, 1]);
});

test('in a long strip a held thumbnail is carried past the edge of the screen', async ({
  page,
}) => {
  await editPhotos(page, [1, 2, 3, 4, 5, 6, 7, 8, 9].map(numbered));
  const start = await centreOf(control(page, /^Page 2,/, 'tab'));
  const finger = await touch(page, start);
  await expect(page.getByLabel(/^Page 2,/)).toHaveCount(2);
  await finger.moveTo({ x: 385, y: start.y });
  await expect(page.getByLabel(/^Page 9,/)).toHaveCount(2);
  await finger.lift();
  await expect(page.getByLabel(/^Page 9,/)).toHaveCount(1);
  await expect(page.getByText('Page 9 of 9')).toBeVisible();

  // A mouse cannot scroll by dragging, so it needs no hold.
  await control(page, /^Page 8,/, 'tab').hover();
  const target = await centreOf(control(page, /^Page 7,/, 'tab'));
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 6 });
  await expect(page.getByLabel(/^Page 7,/)).toHaveCount(2);
  await page.mouse.up();

  expect(await exportedNumbers(page)).toEqual([1, 3, 4, 5, 6, 7, 9, 8, 2]);
});

test('deleted and retaken pages return with Undo, and a retake replaces only its own', async ({
  page,
}) => {
  await editPhotos(page, [1, 2, 3, 4].map(numbered));
  await tap(page, 'Next page');
  await tap(page, 'Delete');
  await expect(page.getByText('Page 2 of 3')).toBeVisible();
  await tap(page, 'Delete');
  await expect(page.getByText('2 pages deleted')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('Page 2 of 4')).toBeVisible();

  const preview = await centreOf(control(page, /^Preview/, 'img'));
  await drag(page, preview, { x: preview.x - 150, y: preview.y });
  await expect(page.getByText('Page 3 of 4')).toBeVisible();
  await tap(page, 'Retake');
  await pick(page, [numbered(9)]);
  await tap(page, 'Next page');
  await tap(page, 'Retake');
  await pick(page, [numbered(8)]);
  await expect(page.getByText('Page retaken')).toBeVisible();
  await tap(page, 'Undo');

  expect(await exportedNumbers(page)).toEqual([1, 2, 9, 4]);
});

test('deleting the only page and restarting gives a plain empty Home', async ({ page }) => {
  await editPhotos(page, [numbered(1)]);
  await tap(page, 'Delete');
  await expect(page.getByText('No pages')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('No recent files. Scan or import to start.')).toBeVisible();
  await expect(page.getByText('Unfinished scan')).toBeHidden();
});

test('a page added later takes the filter that was applied to all', async ({ page }) => {
  await editPhotos(page, [numbered(9)]);
  await tap(page, 'Grayscale', 'radio');
  await tap(page, 'Apply to all', 'switch');
  await tap(page, 'Add page');
  await shoot(page, 1, 1);
  await tap(page, 'Done');

  await expect(control(page, 'Page 2, Grayscale', 'tab')).toHaveAttribute('aria-selected', 'true');
  await expect(thumbnails(page)).toHaveCount(2);
});

test('an untouched photo of A4 comes out as A4, and Rotate turns it', async ({ page }) => {
  await editPhotos(page, [sample('lease'), sample('letter'), sample('receipt')]);
  await tap(page, 'Rotate');

  const [turned, upright, receipt] = await exportedPages(page);
  expect([turned.width, turned.height].map(Math.round)).toEqual([842, 595]);
  expect(upright.height).toBeGreaterThan(upright.width);
  expect(receipt.height / receipt.width).toBeGreaterThan(2);
});

test('a tap on the preview opens it large, as it is turned', async ({ page }) => {
  await editPhotos(page, [numbered(9)]);
  await tap(page, 'Rotate');
  await tap(page, /^Preview/, 'img');

  const paper = control(page, 'The page', 'img');
  await expect
    .poll(() => paper.boundingBox().then((box) => box!.width / box!.height))
    .toBeCloseTo(4 / 3, 1);
});
