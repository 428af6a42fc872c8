import type { Locator, Page } from '@playwright/test';

import { control, tap, whenUnshielded } from './app';
import { type Point, touch, write } from './touch';

export const paper = (page: Page, number: number) => control(page, `Page ${number}`, 'img');
export const indicator = (page: Page) => control(page, /Go to page$/);
export const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
export const whenDrawn = (sheet: Locator) => sheet.locator('img').first().waitFor();
export const chooseTool = (page: Page, name: string) => tap(page, name, 'radio');

/** Through the sample panel, with these bytes in place of the sample's if any are given. */
async function addLease(page: Page, bytes?: Uint8Array) {
  if (bytes) {
    await page.route('**/pdf/lease.pdf', (route) => route.fulfill({ body: Buffer.from(bytes) }));
  }
  await page.goto('/library');
  await tap(page, 'Samples');
  await tap(page, 'Add Lease.pdf');
  await page.getByText('Lease.pdf is in the library.').waitFor();
  await page.keyboard.press('Escape');
}

export async function openLease(page: Page, bytes?: Uint8Array) {
  await addLease(page, bytes);
  await tap(page, /^Lease/);
}

/** A place on a view, given as shares of its size. */
export async function pointOn(view: Locator, across: number, down: number): Promise<Point> {
  const { x, y, width, height } = await boxOf(view);
  return { x: x + across * width, y: y + down * height };
}

/** Down and up at once, so that a busy page cannot take it for a long press. */
export async function tapAt(page: Page, { x, y }: Point) {
  await whenUnshielded(page);
  await page.touchscreen.tap(x, y);
}

export async function longPress(page: Page, point: Point, until: Locator) {
  const finger = await touch(page, point);
  await until.waitFor();
  await finger.lift();
}

export const eitherSide = ({ x, y }: Point, reach: number) => [
  { x: x - reach, y },
  { x: x + reach, y },
];

export async function pinch(page: Page, middle: Point, fromReach: number, toReach: number) {
  const fingers = await touch(page, ...eitherSide(middle, fromReach));
  await fingers.moveTo(...eitherSide(middle, toReach));
  await fingers.lift();
}

/** By mouse: after a quick stroke, Chromium spends the next tap on stopping a fling of its own. */
export async function typePageNumber(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'Page number' }).fill(typed);
  await control(page, 'Go').click();
}

export async function goToPage(page: Page, number: number) {
  await indicator(page).click();
  await typePageNumber(page, String(number));
  await whenDrawn(paper(page, number));
}

/** Loops that shrink as they go, much like a name in a running hand. */
export function scrawl({ x, y }: Point, loops: number, height: number): Point[] {
  const pointsPerLoop = 8;
  return Array.from({ length: loops * pointsPerLoop + 2 }, (_, step) => {
    const turn = (step / pointsPerLoop) * 2 * Math.PI;
    const rise = (height * (1 - Math.cos(turn))) / 2 / (1 + (Math.floor(turn / 2 / Math.PI) % 3));
    return { x: x + height * (0.05 * turn + 0.14 * Math.sin(turn)) + rise * 0.3, y: y - rise };
  });
}

export async function signOnPad(page: Page, loops: number) {
  const pad = control(page, 'Signature pad', 'img');
  await pad.hover();
  await write(page, scrawl(await pointOn(pad, 0.15, 0.65), loops, 90));
}
