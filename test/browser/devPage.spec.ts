import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const appOf = (page: Page) => page.locator('#root');
const panelOf = (page: Page) => page.getByRole('complementary', { name: 'Samples and camera' });
const edgeTabOf = (page: Page) => page.getByRole('button', { name: 'Samples', exact: true });

async function openTab(page: Page, name: string) {
  await page.goto('/');
  await page.getByRole('tab', { name }).click();
}

const controlsUnderEdgeTab = (page: Page) =>
  edgeTabOf(page).evaluate((edgeTab) => {
    const tab = edgeTab.getBoundingClientRect();
    return [...document.querySelectorAll('#root :is(button, input, [tabindex="0"])')]
      .filter((control) => {
        const { left, right, top, bottom } = control.getBoundingClientRect();
        return left < tab.right && right > tab.left && top < tab.bottom && bottom > tab.top;
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app has a phone’s size, and both it and the panel fit a short window', async ({
    page,
  }) => {
    await openTab(page, 'Home');
    expect(await appOf(page).boundingBox()).toMatchObject({ width: 390, height: 844 });

    await page.setViewportSize({ width: 1366, height: 700 });
    expect(await appOf(page).boundingBox()).toMatchObject({ width: 390, height: 652 });
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeInViewport({ ratio: 1 });
    await expect(panelOf(page).getByRole('radio', { name: 'Your webcam' })).toBeInViewport({
      ratio: 1,
    });

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(panelOf(page)).toBeHidden();
    expect(await appOf(page).boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });

  test('the library starts empty, names a sample that fails, and takes them all', async ({
    page,
  }) => {
    await openTab(page, 'Library');
    const status = panelOf(page).getByRole('status');
    const documents = appOf(page).getByRole('button', {
      name: /^More for (Lease|Invoice|Harbour)/,
    });

    await page.route('**/samples/pdf/invoice.pdf', (route) => route.fulfill({ body: '' }));
    await page.getByRole('button', { name: 'Add Invoice.pdf' }).click();
    await expect(status).toContainText('Invoice.pdf was not added. Unsupported file type.');
    await expect(documents).toHaveCount(0);

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Add all' }).dblclick();
    await expect(status).toHaveText('All 7 are in the library.');
    await expect(documents).toHaveCount(3);
  });

  test('a sample photo downloads whole, and the choice of camera lasts', async ({ page }) => {
    await openTab(page, 'Home');
    const downloading = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download receipt.jpg' }).click();
    const download = await downloading;
    const original = await readFile('dev/samples/files/photos/receipt.jpg');
    expect(download.suggestedFilename()).toBe('receipt.jpg');
    expect(original.equals(await readFile(await download.path()))).toBe(true);

    await expect(page.getByRole('radio', { name: 'Sample pages' })).toBeChecked();
    const restarted = page.waitForEvent('load');
    await page.getByRole('radio', { name: 'Your webcam' }).click();
    await restarted;
    await expect(page.getByRole('radio', { name: 'Your webcam' })).toBeChecked();
    // This browser was granted no camera, which only the webcam needs.
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

test.describe('at phone size', () => {
  test('the panel opens from a tab that covers no control, and can be hidden', async ({ page }) => {
    await openTab(page, 'Home');
    for (const name of ['Home', 'Settings', 'Library']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
      expect(await controlsUnderEdgeTab(page)).toEqual([]);
    }

    await edgeTabOf(page).tap();
    await page.getByRole('button', { name: 'Add Lease.pdf' }).tap();
    await expect(panelOf(page).getByRole('status')).toHaveText('Lease.pdf is in the library.');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
    await expect(panelOf(page)).toBeHidden();
    await expect(page.getByRole('button', { name: /^More for Lease/ })).toBeVisible();

    await page.evaluate(() => localStorage.setItem('deckle.panel', 'hidden'));
    await openTab(page, 'Home');
    await expect(edgeTabOf(page)).toBeHidden();
  });

  test('the sample camera moves on a page after each shot, torch on or off', async ({ page }) => {
    await openTab(page, 'Scan');
    const inView = page.getByRole('img', { name: /on a desk$/ });
    await expect(inView).toHaveAccessibleName('Sample lease on a desk');
    expect(await controlsUnderEdgeTab(page)).toEqual([]);

    await page.getByRole('button', { name: 'Take photo' }).tap();
    await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();
    await expect(inView).toHaveAccessibleName('Sample leaflet on a desk');

    await page.getByRole('switch', { name: 'Torch' }).tap();
    await page.getByRole('button', { name: 'Take photo' }).tap();
    await expect(page.getByRole('heading', { name: '2 pages' })).toBeVisible();
    await expect(inView).toHaveAccessibleName('Sample receipt on a desk');
  });
});
