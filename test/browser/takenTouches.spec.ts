import type { Page } from '@playwright/test';

import { cameraJpeg } from '../support/pictures';
import { control, tap, whenUnshielded } from './app';
import { expect, test } from './fixtures';
import { editPhotos, file } from './scan/scanning';
import { centreOf, drag, type Point, touch } from './touch';
import { chooseTool, openLease, tapAt } from './viewerSteps';

/** A drag that the system takes away before the finger lifts. */
async function takenDrag(page: Page, { x, y }: Point, across: number, meanwhile = async () => {}) {
  await whenUnshielded(page);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + (across * step) / 8, y }],
    });
  }
  await meanwhile();
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
}

test('a touch that the system takes turns no page and moves no corner', async ({ page }) => {
  await editPhotos(
    page,
    ['1', '2', '3'].map((name) => file(`${name}.jpg`, cameraJpeg())),
  );
  const middle = await centreOf(control(page, /^Preview/, 'img'));
  await takenDrag(page, middle, -140);
  await drag(page, middle, { ...middle, x: middle.x - 140 });
  await expect(page.getByText('Page 2 of 3')).toBeVisible();

  await tap(page, 'Crop');
  const handle = control(page, 'Top left corner', 'img');
  const start = await centreOf(handle);
  const shift = async () => Math.round((await centreOf(handle)).x - start.x);
  await takenDrag(page, start, 40, () => expect.poll(shift).toBe(40));
  await expect.poll(shift).toBe(0);

  const finger = await touch(page, start);
  await finger.moveTo({ ...start, x: start.x + 40 });
  await finger.add(middle);
  await finger.lift();
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');
  expect(await shift()).toBe(40);
});

test('a touch that the system takes leaves no stroke on the pad', async ({ page }) => {
  await openLease(page);
  await chooseTool(page, 'Sign');
  const pad = control(page, 'Signature pad', 'img');
  await pad.hover();
  const middle = await centreOf(pad);
  await takenDrag(page, middle, 60);
  await tapAt(page, middle);
  const finger = await touch(page, middle);
  await finger.moveTo({ ...middle, y: middle.y + 40 });
  await finger.add({ ...middle, x: middle.x - 80 });
  await finger.lift();

  await control(page, 'Undo stroke').click();
  await control(page, 'Undo stroke').click();
  await expect(control(page, 'Undo stroke')).toBeDisabled();
});
