// The phone's own camera adapter, on Chromium's fake camera.
import { copyFileSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { control, tap } from '../app';
import { expect, test } from '../fixtures';
import {
  colouredShare,
  exportedPages,
  greenCard,
  openCamera,
  pick,
  sample,
  samplePath,
  shoot,
  thumbnails,
} from './scanning';

test.use({
  launchOptions: async ({ launchOptions }, run, { project, workerIndex }) => {
    // To Chromium, a JPEG under this extension is a film of one frame.
    const film = resolve(project.outputDir, `camera-${workerIndex}.mjpeg`);
    mkdirSync(project.outputDir, { recursive: true });
    copyFileSync(samplePath('lease'), film);
    await run({
      ...launchOptions,
      args: [
        ...launchOptions.args!,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
      ],
    });
  },
});

test.beforeEach(({ page }) =>
  page.addInitScript(() => localStorage.setItem('deckle.camera', 'webcam')),
);

test('Filters in a scan', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openCamera(page);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await shoot(page, 3);
  await tap(page, 'Done');

  await tap(page, 'Apply to all', 'switch');
  await tap(page, 'B&W', 'radio');
  await tap(page, 'Page 2, B&W', 'tab');
  await expect(control(page, 'Apply to all', 'switch')).not.toBeChecked();
  await tap(page, 'Original', 'radio');
  await expect(control(page, 'Preview in Original', 'img')).toBeVisible();

  const pages = await exportedPages(page);
  expect(pages.map(({ coding }) => coding)).toEqual([
    '/CCITTFaxDecode',
    '/DCTDecode',
    '/CCITTFaxDecode',
  ]);
  // The highlighter, the stamp and the signature. A grey page has none.
  expect(colouredShare(pages[1].picture)).toBeGreaterThan(0.01);

  await greenCard(page).getByRole('button', { name: 'Open' }).tap();
  await expect(control(page, /Page 1 of 3/)).toBeVisible();
  await expect(page.locator('img[src^="data:image"]').first()).toBeVisible();
});

test('Permission denied', async ({ page }) => {
  await openCamera(page);

  await expect(page.getByText('Deckle needs the camera to photograph your pages')).toBeVisible();
  await expect(control(page, 'Open settings')).toBeVisible();
  await expect(control(page, 'Take photo')).toBeHidden();

  await pick(page, [sample('receipt')]);
  await expect(thumbnails(page)).toHaveCount(1);
});

test('the camera is asked for only on the capture screen, and starts once it is allowed', async ({
  page,
  context,
}) => {
  let requests = 0;
  await page.exposeFunction('countRequest', () => requests++);
  await page.addInitScript(`{
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) => countRequest().then(() => ask(wanted));
  }`);
  await page.goto('/');
  for (const tab of ['Library', 'Settings', 'Home']) await tap(page, tab, 'tab');
  expect(requests).toBe(0);

  await tap(page, 'Scan', 'tab');
  await expect(control(page, 'Open settings')).toBeVisible();
  expect(requests).toBeGreaterThan(0);

  // As on return from the system's settings.
  await context.grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(control(page, 'Take photo')).toBeEnabled();
});

test('a camera that never opens says so', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted?.video === true ? Promise.resolve(new MediaStream()) : new Promise(() => {});
  });
  await openCamera(page);
  await expect(page.getByText('The camera did not start')).toBeVisible();
});
