import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { cameraJpeg } from '../../support/pictures';
import { control, shared, storedFiles, tap } from '../app';
import { expect, test } from '../fixtures';
import { editPhotos, exportAs, file, greenCard, sample } from './scanning';

const small = file('page.jpg', cameraJpeg());
const scanFiles = async (page: Page) =>
  (await storedFiles(page)).filter((path) => path.includes('/scans/'));

/** Starts an export that cannot end, as the reader that checks it is held back until the release. */
async function startEndlessExport(page: Page) {
  const { promise, resolve: release } = withResolvers();
  await page
    .context()
    .route('**/pdf-host/**', (route) => promise.then(() => route.continue()).catch(() => {}));
  await tap(page, 'Export');
  await tap(page, 'Export PDF');
  await expect(page.getByRole('progressbar', { name: /^Scan / })).toBeVisible();
  return release;
}

function withResolvers() {
  let resolve = () => {};
  const promise = new Promise<void>((done) => (resolve = done));
  return { promise, resolve };
}

test('the name is dated, follows the name rules, and is kept with the scan', async ({ page }) => {
  await editPhotos(page, [small]);
  await tap(page, 'Export');
  const name = control(page, 'Name', 'textbox');
  await expect(name).toHaveValue(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/);

  for (const [typed, problem] of [
    ['Rent 1/2', /cannot contain/],
    ['  ', /Enter a name/],
    ['x'.repeat(121), /up to 120/],
  ] as const) {
    await name.fill(typed);
    await expect(page.getByRole('alert')).toHaveText(problem);
    await expect(control(page, 'Export PDF')).toBeDisabled();
  }

  await name.fill('Nájem’s (50%) & more');
  await page.keyboard.press('Escape');
  await tap(page, 'Back');
  await expect(page.getByText('Unfinished scan: Nájem’s')).toBeVisible();
  await tap(page, 'Resume');
  await exportAs(page, 'PDF');
  expect((await shared(page, 'Share')).name).toBe('Nájem’s (50%) & more.pdf');
});

test('the green card waits on Home, across a restart, until it is opened', async ({ page }) => {
  await editPhotos(page, [small]);
  await exportAs(page, 'JPEG', 'Ticket');
  await page.locator('#root').tap({ position: { x: 200, y: 200 } });
  expect(await scanFiles(page)).not.toEqual([]);
  await tap(page, 'Done');
  await expect.poll(() => scanFiles(page)).toEqual([]);

  await page.reload();
  await tap(page, 'Open');
  await expect(control(page, 'Ticket', 'heading')).toBeVisible();
  await expect(control(page, 'Picture', 'img')).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, /^Ticket/)).toBeVisible();
  await expect(greenCard(page)).toBeHidden();
});

test('several pictures go, numbered, into a new folder inside the chosen one', async ({ page }) => {
  await editPhotos(page, [small, small]);
  await tap(page, 'Export');
  await tap(page, /^Folder/);
  await tap(page, 'New folder');
  await control(page, 'Name', 'textbox').fill('Flat');
  await tap(page, 'Create');
  await expect(control(page, 'Folder Flat')).toBeVisible();
  await tap(page, 'Close');
  await exportAs(page, 'PNG', 'Lease');

  await tap(page, 'Share');
  const zip = await JSZip.loadAsync((await shared(page, 'All as ZIP')).bytes);
  expect(zip.file(/./).map(({ name }) => name)).toEqual([
    'Lease/Lease 01.png',
    'Lease/Lease 02.png',
  ]);
  await tap(page, 'Close');
  await tap(page, 'Done');

  await tap(page, 'Library', 'tab');
  await tap(page, 'Flat 1 item');
  await tap(page, 'Lease 2 items');
  await tap(page, 'More for Lease 02');
  const { name, bytes } = await shared(page, 'Share');
  expect([name, bytes.toString('latin1', 1, 4)]).toEqual(['Lease 02.png', 'PNG']);
});

test('Edit pages leads to a second, smaller export of the same scan', async ({ page }) => {
  await editPhotos(page, [sample('payslip')]);
  await exportAs(page, 'PDF', 'Payslip');
  const full = await shared(page, 'Share');

  await tap(page, 'Edit pages');
  await tap(page, 'Export');
  await tap(page, /^Small for email/, 'radio');
  await tap(page, 'Export PDF');
  await expect(greenCard(page)).toBeVisible();
  const forEmail = await shared(page, 'Share');

  expect(forEmail.name).toBe('Payslip (2).pdf');
  expect(forEmail.bytes.length).toBeLessThan(full.bytes.length * 0.6);
});

test('without room the export is not started', async ({ page }) => {
  await editPhotos(page, [sample('receipt')]);
  await page.evaluate(() => localStorage.setItem('deckle.freeBytes', '1000'));
  await tap(page, 'Export');
  await tap(page, 'Export PDF');

  await expect(control(page, 'Not enough space', 'dialog')).toBeVisible();
  await tap(page, 'OK');
  await expect(control(page, 'Export PDF')).toBeEnabled();
  expect((await storedFiles(page)).filter((path) => path.includes('documents'))).toEqual([]);
});

test('a cancelled export returns to the form with every page', async ({ page }) => {
  await editPhotos(page, [small, small]);
  await startEndlessExport(page);
  await tap(page, 'Cancel');

  await expect(control(page, 'Export', 'dialog')).toContainText('2 pages', { timeout: 10_000 });
});

test('an export that is killed fails at the next start, and Retry finishes it', async ({
  page,
}) => {
  await editPhotos(page, [small, small]);
  const release = await startEndlessExport(page);
  await page.goto('/');
  release();

  await expect(control(page, / failed$/, 'group')).toContainText('Stopped before it finished');
  await tap(page, 'Retry');
  await expect(greenCard(page)).toContainText('2 pages');
});
