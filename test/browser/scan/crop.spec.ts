import type { Page } from '@playwright/test';

import { cameraJpeg, quartersOf } from '../../support/pictures';
import { control, tap } from '../app';
import { expect, test } from '../fixtures';
import { centreOf, drag, type Point, touch } from '../touch';
import { editPhotos, exportedPages, file, sample } from './scanning';

// The widest strip in which Android's Back gesture starts.
const BACK_GESTURE_WIDTH = 40;

const cornersOn = (page: Page) =>
  Promise.all(
    ['Top left', 'Top right', 'Bottom right', 'Bottom left'].map((place) =>
      centreOf(control(page, `${place} corner`, 'img')),
    ),
  );

const expectCorners = (page: Page, wanted: Point[]) =>
  expect
    .poll(async () =>
      Math.max(
        ...(await cornersOn(page)).map(({ x, y }, at) =>
          Math.hypot(x - wanted[at].x, y - wanted[at].y),
        ),
      ),
    )
    .toBeLessThan(2);

const onPhoto =
  ([topLeft, , bottomRight]: Point[]) =>
  ([across, down]: number[]) => ({
    x: topLeft.x + across * (bottomRight.x - topLeft.x),
    y: topLeft.y + down * (bottomRight.y - topLeft.y),
  });

async function takeWholePhoto(page: Page) {
  await tap(page, 'Whole photo');
  const { x, y, width, height } = (await page.locator('canvas').boundingBox())!;
  const whole = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  await expectCorners(page, whole);
  return whole;
}

test('each handle is dragged from the very corner of the photo, clear of the Back gesture', async ({
  page,
}) => {
  await editPhotos(page, [file('quarters.jpg', cameraJpeg({ widthPx: 300, heightPx: 400 }))]);
  await tap(page, 'Original', 'radio');
  await tap(page, 'Rotate');
  await tap(page, 'Crop');
  const whole = await takeWholePhoto(page);
  expect(whole[0].x).toBeGreaterThan(BACK_GESTURE_WIDTH);
  expect(whole[2].x).toBeLessThan(page.viewportSize()!.width - BACK_GESTURE_WIDTH);

  // Turned clockwise, the photo has its blue quarter at the top left.
  const inBlue = [
    [0.1, 0.1],
    [0.4, 0.1],
    [0.4, 0.4],
    [0.1, 0.4],
  ].map(onPhoto(whole));
  for (const corner of [0, 1, 3, 2]) await drag(page, whole[corner], inBlue[corner]);
  await expectCorners(page, inBlue);
  await tap(page, 'Apply');

  const [{ picture }] = await exportedPages(page);
  expect(quartersOf(picture)).toEqual(['blue', 'blue', 'blue', 'blue']);
});

test('a side moves both its corners under the magnifier, and cannot cross the far side', async ({
  page,
}) => {
  await editPhotos(page, [file('quarters.jpg', cameraJpeg())]);
  await tap(page, 'Crop');
  const whole = await takeWholePhoto(page);
  const side = await centreOf(control(page, 'Top side', 'img'));

  const finger = await touch(page, side);
  await finger.moveTo({ x: side.x, y: side.y + 100 });
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await expectCorners(
    page,
    whole.map(({ x, y }, at) => ({ x, y: at < 2 ? y + 100 : y })),
  );
  await finger.moveTo({ x: side.x, y: whole[2].y + 40 });
  await finger.lift();

  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');
  const [topLeft, , , bottomLeft] = await cornersOn(page);
  expect(topLeft.y).toBeLessThan(bottomLeft.y);

  await page.keyboard.press('Escape');
  await expect(control(page, 'Discard this crop?', 'dialog')).toBeVisible();
});

test('Auto brings the handles back onto the page', async ({ page }) => {
  await editPhotos(page, [sample('lease')]);
  await expect(control(page, /^Preview/, 'img')).toBeVisible();
  await tap(page, 'Crop');
  const whole = await takeWholePhoto(page);
  await tap(page, 'Auto');

  const { corners } = (
    await (await page.request.get('/generated/samples/photos/corners.json')).json()
  )['lease.jpg'];
  await expectCorners(page, corners.map(onPhoto(whole)));
});
