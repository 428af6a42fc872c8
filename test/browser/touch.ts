import type { Locator, Page } from '@playwright/test';

import { whenUnshielded } from './app';

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts real fingers on the screen, one for each point. */
export async function touch(page: Page, ...points: Point[]) {
  await whenUnshielded(page);
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', at: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: at.map((point, id) => ({ ...point, id })),
    });
  let fingers = points;
  await send('touchStart', fingers);

  return {
    async moveTo(...targets: Point[]) {
      const steps = 8;
      for (let step = 1; step <= steps; step++) {
        const along = (from: number, to: number) => from + ((to - from) * step) / steps;
        await send(
          'touchMove',
          fingers.map(({ x, y }, id) => ({
            x: along(x, targets[id].x),
            y: along(y, targets[id].y),
          })),
        );
      }
      fingers = targets;
    },
    /** Takes a lone finger through these very points. */
    async trace(path: Point[]) {
      for (const point of path) await send('touchMove', (fingers = [point]));
    },
    /** Lands one more finger. */
    async add(point: Point) {
      fingers = [...fingers, point];
      await send('touchStart', fingers);
    },
    async lift() {
      await send('touchEnd', []);
      await session.detach();
    },
  };
}

const REST_MS = 150;

/** By the page's own timers, so that a shorter one of the app's has run by then. */
const pause = (page: Page, ms: number) =>
  page.evaluate((wait) => new Promise((resolve) => setTimeout(resolve, wait)), ms);

export async function drag(page: Page, from: Point, to: Point, holdMs = 0) {
  const finger = await touch(page, from);
  if (holdMs > 0) await pause(page, holdMs);
  await finger.moveTo(to);
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap stopping it.
  await page.waitForTimeout(REST_MS);
  await finger.lift();
}

export async function write(page: Page, [start, ...rest]: Point[]) {
  const finger = await touch(page, start);
  await finger.trace(rest);
  await page.waitForTimeout(REST_MS);
  await finger.lift();
}
