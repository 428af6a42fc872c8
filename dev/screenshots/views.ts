import type { Page } from '@playwright/test';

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

export async function changeView(page: Page, from: View, to: View) {
  if (to.fontScale !== from.fontScale) {
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
      visualViewport?.dispatchEvent(new Event('resize'));
    }, to.fontScale);
  }
  if (to.viewport !== from.viewport) await page.setViewportSize(to.viewport);
  if (to.colorScheme !== from.colorScheme) await page.emulateMedia({ colorScheme: to.colorScheme });
  await page.evaluate(() => tour.whenStill());
}
