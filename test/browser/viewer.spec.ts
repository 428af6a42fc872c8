import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { officeParts, zipOf } from '../support/officeFiles';
import { numberedPdf, PAGE, readJpeg, SQUARE } from '../support/readerPdfs';
import { control, shared, storedFiles, tap } from './app';
import { expect, test } from './fixtures';
import type { Point } from './touch';
import {
  boxOf,
  indicator,
  openLease,
  paper,
  pinch,
  typePageNumber,
  whenDrawn,
} from './viewerSteps';

const pdfOf = async (pageCount: number) => (await numberedPdf(pageCount)).save();

const widthOf = async (locator: Locator) => Math.round((await boxOf(locator)).width);

/** Which point of the sheet, as shares of its size, lies at a point of the screen. */
async function placeUnder(sheet: Locator, { x, y }: Point) {
  const box = await boxOf(sheet);
  return [(x - box.x) / box.width, (y - box.y) / box.height];
}

const closeTo = (shares: number[]) => shares.map((share) => expect.closeTo(share, 1.5));

/** Sent without waiting, so that a busy machine cannot stretch the gap between the taps. */
async function doubleTap(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    [[point], [], [point], []].map((touchPoints) =>
      session.send('Input.dispatchTouchEvent', {
        type: touchPoints.length > 0 ? 'touchStart' : 'touchEnd',
        touchPoints,
      }),
    ),
  );
}

/** Each touch carries its own time, so the speed is the same on a busy machine. */
async function flingUp(page: Page, { x, y }: Point, distance: number) {
  const session = await page.context().newCDPSession(page);
  const steps = 10;
  const startS = Date.now() / 1000;
  for (let step = 0; step <= steps + 1; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : step <= steps ? 'touchMove' : 'touchEnd',
      touchPoints: step <= steps ? [{ x, y: y - (distance * step) / steps }] : [],
      timestamp: startS + step / 60,
    });
  }
}

/** Looks at 20 pixels of the screen across the red square's left edge. */
async function edgeOfSquare(page: Page) {
  const box = await boxOf(paper(page, 1));
  const perPt = box.width / PAGE.widthPt;
  const x = box.x + SQUARE.leftPt * perPt;
  const y = box.y + (SQUARE.topPt + SQUARE.heightPt / 2) * perPt;
  const { colorAt } = readJpeg(await page.screenshot({ type: 'jpeg', quality: 100 }));
  const lightness = Array.from({ length: 20 }, (_, step) => {
    const [red, green, blue] = colorAt(x - 10 + step, y);
    return 0.299 * red + 0.587 * green + 0.114 * blue;
  });
  const white = lightness.filter((value) => value > 245).length;
  const red = lightness.filter((value) => value < 86).length;
  return { isSharp: white + red >= 19, isInPlace: Math.abs(red - 10) <= 1 };
}

test('a PDF zooms about the fingers, ends sharp, and is shared as it is', async ({ page }) => {
  const bytes = await pdfOf(3);
  await openLease(page, bytes);
  const sheet = paper(page, 1);
  await whenDrawn(sheet);
  await expect(control(page, 'Lease', 'heading')).toBeVisible();
  await expect(indicator(page)).toContainText('1 of 3');
  const unzoomed = await boxOf(sheet);
  const onSquare = { x: 265, y: unzoomed.y + 137 };
  const place = await placeUnder(sheet, onSquare);

  await pinch(page, onSquare, 20, 120);
  await expect.poll(() => widthOf(sheet)).toBe(unzoomed.width * 6);
  expect(await placeUnder(sheet, onSquare)).toEqual(closeTo(place));
  await expect.poll(() => edgeOfSquare(page)).toEqual({ isSharp: true, isInPlace: true });

  await doubleTap(page, onSquare);
  await expect.poll(() => boxOf(sheet)).toMatchObject({ x: unzoomed.x, width: unzoomed.width });
  await expect(sheet.locator('img')).toHaveCount(1);

  const tapped = await placeUnder(sheet, onSquare);
  await doubleTap(page, onSquare);
  await expect.poll(() => widthOf(sheet)).toBe(unzoomed.width * 2.5);
  expect(await placeUnder(sheet, onSquare)).toEqual(closeTo(tapped));

  expect(await shared(page, 'Share')).toEqual({ name: 'Lease.pdf', bytes: Buffer.from(bytes) });
  await tap(page, 'Back');
  await tap(page, 'Home', 'tab');
  await expect(page.getByText('No recent files')).toHaveCount(0);
  await tap(page, /Lease/);
  await whenDrawn(sheet);
});

test('a long PDF scrolls, jumps, outlives its reader and keeps its place', async ({ page }) => {
  await openLease(page, await pdfOf(1000));
  await whenDrawn(paper(page, 1));
  const start = (await boxOf(paper(page, 1))).y;

  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  await flingUp(page, { x: 200, y: 700 }, 400);
  // A page that has been flung far off is no longer there.
  const topOfFirst = () =>
    paper(page, 1).evaluateAll(([sheet]) => sheet?.getBoundingClientRect().y ?? -Infinity);
  await expect.poll(topOfFirst, 'the page runs on after the finger').toBeLessThan(start - 600);

  await indicator(page).click();
  await typePageNumber(page, '1001');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 1000.');

  const host = page.workers().find((worker) => worker.url().startsWith('blob:'))!;
  await host.evaluate(() => {
    const answer = self.onmessage!.bind(self);
    const crash = () => self.postMessage(JSON.stringify({ kind: 'crash', detail: 'trap' }));
    self.onmessage = (event) => (event.data.includes('"pageIndex":699') ? crash() : answer(event));
  });
  await typePageNumber(page, '700');
  await expect(control(page, 'The PDF reader stopped', 'heading')).toBeVisible();
  await tap(page, 'Try again');
  await whenDrawn(paper(page, 700));
  expect(page.workers()).not.toContain(host);
  await expect(indicator(page)).toContainText('700 of 1000');
  expect((await boxOf(paper(page, 700))).y).toBe(start);
  expect(await page.getByRole('img', { name: /^Page/ }).count()).toBeLessThanOrEqual(6);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => boxOf(paper(page, 700))).toMatchObject({ y: start, width: 828 });

  await page.getByRole('document', { name: 'Lease' }).hover();
  await page.mouse.wheel(0, 1412);
  await expect(indicator(page)).toContainText('701 of 1000');
  const place = await boxOf(paper(page, 701));
  await tap(page, 'Back');
  await tap(page, /^Lease/);
  await expect.poll(() => boxOf(paper(page, 701))).toEqual(place);
});

test('each other kind of file is shown in its own way, or says why not', async ({ page }) => {
  const png = await readFile('dev/samples/files/images/harbour.png');
  const locked = await numberedPdf(1);
  locked.encrypt({ userPassword: 'secret' });
  const files = {
    'Harbour.png': png,
    'Locked.pdf': await locked.save(),
    'Notes.txt': Buffer.from('Keys under the mat'),
    'Budget.xlsx': zipOf(officeParts('xlsx')),
  };

  await page.goto('/document/unknown');
  await expect(page.getByText('This document is no longer in your library.')).toBeVisible();
  await tap(page, 'Go back');
  await tap(page, 'Library', 'tab');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Import')]);
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(bytes),
    })),
  );
  await tap(page, 'OK');

  await tap(page, /^Harbour/);
  const picture = control(page, 'Picture', 'img');
  const height = Math.round((374 * png.readUInt32BE(20)) / png.readUInt32BE(16));
  await expect.poll(() => boxOf(picture)).toMatchObject({ x: 8, width: 374, height });
  const stage = await boxOf(page.getByRole('document', { name: 'Harbour' }));
  const point = { x: 130, y: stage.y + stage.height / 2 };
  const place = closeTo([122 / 374, 0.5]);
  await expect.poll(() => placeUnder(picture, point)).toEqual(place);
  await pinch(page, point, 20, 100);
  await expect.poll(() => widthOf(picture)).toBe(374 * 5);
  expect(await placeUnder(picture, point)).toEqual(place);
  await control(page, 'Back').click();

  await tap(page, /^Locked/);
  await expect(control(page, 'Cannot open this file', 'heading')).toBeVisible();
  await expect(page.getByText('It needs a password.').filter({ visible: true })).toBeVisible();
  expect((await shared(page, 'Share to another app')).name).toBe('Locked.pdf');
  await tap(page, 'Go back');

  await tap(page, /^Budget/);
  await expect(page.getByText('It is damaged.').filter({ visible: true })).toBeVisible();
  expect((await shared(page, 'Share to another app')).name).toBe('Budget.xlsx');
  await tap(page, 'Back');

  await tap(page, /^Notes/);
  await expect(page.getByText('Keys under the mat')).toBeVisible();
  await tap(page, 'Back');

  const [path] = (await storedFiles(page)).filter((stored) => /^data.*\.txt$/.test(stored));
  await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    await folder.removeEntry(names[names.length - 1]);
  }, path.split('/'));
  await tap(page, /^Notes/);
  await expect(control(page, 'File not found', 'heading')).toBeVisible();
});
