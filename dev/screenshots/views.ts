import { expect, type Page } from '@playwright/test';

export interface View {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const LARGE = { width: 412, height: 915 };
const SMALL = { width: 360, height: 640 };

/** The tour is walked in the first. Each differs from the one before in one thing, which is quickest. */
export const VIEWS: View[] = [
  { name: '412-light', viewport: LARGE, colorScheme: 'light', fontScale: 1 },
  { name: '412-dark', viewport: LARGE, colorScheme: 'dark', fontScale: 1 },
  { name: '360-dark', viewport: SMALL, colorScheme: 'dark', fontScale: 1 },
  { name: '360-light', viewport: SMALL, colorScheme: 'light', fontScale: 1 },
  { name: 'type-130', viewport: SMALL, colorScheme: 'light', fontScale: 1.3 },
  { name: 'type-200', viewport: SMALL, colorScheme: 'light', fontScale: 2 },
];

// Chromium drops the change's event if the page reads the theme in that very frame.
async function changeTheme(page: Page, from: View, to: View) {
  const ground = () => page.locator('#root').evaluate(({ style }) => style.backgroundColor);
  const before = await ground();
  await expect(async () => {
    for (const { colorScheme } of [from, to]) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => tour.whenStill());
    }
    expect(await ground()).not.toBe(before);
  }).toPass({ timeout: 30_000 });
}

export async function changeView(page: Page, from: View, to: View) {
  if (to.fontScale !== from.fontScale) {
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
      visualViewport?.dispatchEvent(new Event('resize'));
    }, to.fontScale);
  }
  if (to.viewport !== from.viewport) await page.setViewportSize(to.viewport);
  if (to.colorScheme !== from.colorScheme) await changeTheme(page, from, to);
  await page.evaluate(() => tour.whenStill());
}
