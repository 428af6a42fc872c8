import {
  bytesOf,
  cameraJpeg,
  CAMERA_MAKE,
  GPS_PLACE,
  quartersOf,
  textOf,
  UPRIGHT_QUARTERS,
} from '../../support/pictures';
import { control, storedFiles, tap } from '../app';
import { expect, test } from '../fixtures';
import { centreOf } from '../touch';
import {
  editPhotos,
  exportedPages,
  file,
  openCamera,
  pick,
  sample,
  shoot,
  thumbnails,
} from './scanning';

test('ten shots survive Back and a reload, and are offered on Home and at the camera', async ({
  page,
}) => {
  const offer = control(page, 'Unfinished scan', 'group');
  await openCamera(page);
  await shoot(page, 10);

  await tap(page, 'Close');
  await expect(offer).toContainText('10 pages');

  await page.reload();
  await tap(page, 'Scan', 'tab');
  await expect(control(page, 'Take photo')).toBeVisible();
  await expect(offer).toContainText('10 pages');
  await tap(page, 'Resume');
  await shoot(page, 1, 10);
  await tap(page, 'Done');
  await expect(page.getByText('Page 1 of 11')).toBeVisible();
});

test('a scan is discarded only after a confirmation, and then leaves no file', async ({ page }) => {
  const offer = control(page, 'Unfinished scan', 'group');
  await openCamera(page);
  await shoot(page, 2);
  await tap(page, 'Close');

  await tap(page, 'Discard');
  await tap(page, 'Cancel');
  await expect(offer).toContainText('2 pages');
  expect((await storedFiles(page)).length).toBeGreaterThanOrEqual(2);

  await tap(page, 'Discard');
  await control(page, 'Discard this scan?', 'dialog')
    .getByRole('button', { name: 'Discard' })
    .tap();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await expect(offer).toBeHidden();
});

test('files that are no pictures are named, and the other pages stay', async ({ page }) => {
  await openCamera(page);
  await pick(page, [
    file('shopping.txt', bytesOf('Milk, eggs and a light bulb'), 'text/plain'),
    sample('receipt'),
    file('cut short.jpg', sample('lease').buffer.subarray(0, 9000)),
  ]);

  const summary = page.getByRole('dialog');
  await expect(summary).toContainText(/shopping\.txt\s*Unsupported file type/);
  await expect(summary).toContainText(/cut short\.jpg\s*Cannot open this file/);
  await expect(summary).toContainText('1 other file was added.');
  await tap(page, 'OK');
  await expect(thumbnails(page)).toHaveCount(1);
});

test('photos in all eight orientations come out upright, with no camera or place', async ({
  page,
}) => {
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  await editPhotos(
    page,
    orientations.map((orientation) => file(`${orientation}.jpg`, cameraJpeg({ orientation }))),
  );
  await tap(page, 'Apply to all', 'switch');
  await tap(page, 'Original', 'radio');
  for (const orientation of orientations) {
    await tap(page, 'Crop');
    await tap(page, 'Whole photo');
    await tap(page, 'Apply');
    if (orientation < 8) await tap(page, 'Next page');
  }

  const pictures = (await exportedPages(page)).map(({ picture }) => picture);
  expect(pictures.map(quartersOf)).toEqual(orientations.map(() => UPRIGHT_QUARTERS));
  expect(pictures.map(textOf).join()).not.toMatch(new RegExp(`${CAMERA_MAKE}|${GPS_PLACE}`));
});

test('the second tap of a double tap on Done does not reach Delete', async ({ page }) => {
  await page.clock.install();
  await openCamera(page);
  await shoot(page, 2);
  await expect(control(page, 'Done')).toBeEnabled();
  const done = await centreOf(control(page, 'Done'));

  // With the clock stopped, the two taps are 200 ms apart however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(done.x, done.y);
  await page.clock.runFor(200);
  const { x, y } = await centreOf(control(page, 'Delete'));
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await tap(page, 'Export');
  await expect(control(page, 'Export', 'dialog')).toContainText('2 pages');
});
