import { mkdir, rm, writeFile } from 'node:fs/promises';

import type { Browser, Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { spareThePage } from '../../test/browser/fixtures';
import { DEV_ORIGIN } from '../address';
import { changeView, type View, VIEWS } from './views';
import { createVisitor, type Visitor } from './visitor';

export interface Stop {
  name: string;
  pictures: { view: string; file: string }[];
  /** Each fault, with the views that show it. */
  faults: Record<string, string[]>;
}

// Longer than any transition.
const SETTLE_MS = 350;
// Chromium's emulated graphics chip says this whenever a canvas is put on the screen.
const DRIVER_REMARK = /GL Driver Message .* GPU stall due to ReadPixels/;
const [WALKED] = VIEWS;

const { outputFiles } = buildSync({
  entryPoints: ['dev/screenshots/inPage.ts'],
  bundle: true,
  write: false,
  globalName: 'tour',
  footer: { js: 'globalThis.tour = tour' },
});

async function openPage(browser: Browser, complain: (text: string) => void) {
  const page = await browser.newPage({
    baseURL: DEV_ORIGIN,
    viewport: WALKED.viewport,
    colorScheme: WALKED.colorScheme,
    hasTouch: true,
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
  });
  page.setDefaultTimeout(60_000);
  page.setDefaultNavigationTimeout(180_000);
  await page.addInitScript(`localStorage.setItem('deckle.panel', 'hidden')`);
  await page.addInitScript(spareThePage);
  await page.addInitScript(outputFiles[0].text);
  // Without Metro's socket, saving a file does not reload the page mid-tour.
  await page.routeWebSocket(/./, () => {});
  page.on('pageerror', (error) => complain(error.message));
  page.on('console', (message) => {
    const isTrouble = ['error', 'warning'].includes(message.type());
    if (isTrouble && !DRIVER_REMARK.test(message.text())) complain(message.text());
  });
  return page;
}

/** Colours depend on the theme alone, and names on nothing, so neither is judged twice. */
const audit = (page: Page, view: View, earlier: View[]) =>
  page.evaluate(
    async ({ isFirst, isNewTheme }) => [
      ...(isFirst ? await tour.meaningFaults() : []),
      ...(isNewTheme ? await tour.contrastFaults() : []),
      ...tour.targetFaults(),
      ...tour.textFaults(),
    ],
    {
      isFirst: earlier.length === 0,
      isNewTheme: earlier.every(({ colorScheme }) => colorScheme !== view.colorScheme),
    },
  );

/** Walks a leg once, and at each stop changes from view to view. */
export async function walk(
  browser: Browser,
  leg: (visitor: Visitor) => Promise<void>,
  views: View[],
  folder: string,
) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const stops: Stop[] = [];
  const complaints: string[] = [];
  const page = await openPage(browser, (text) => complaints.push(`Console: ${text}`));
  // Playwright's own screenshot takes twice as long, and hides the caret.
  const session = await page.context().newCDPSession(page);

  async function photograph(stop: Stop, { name: view }: View, auditing?: Promise<string[]>) {
    const file = `${stop.name}.${view}.jpg`;
    const [{ data }, faults = []] = await Promise.all([
      session.send('Page.captureScreenshot', { format: 'jpeg', quality: 85 }),
      auditing,
    ]);
    await writeFile(`${folder}/${file}`, data, 'base64');
    stop.pictures.push({ view, file });
    for (const fault of new Set([...faults, ...complaints.splice(0)])) {
      (stop.faults[fault] ??= []).push(view);
    }
  }

  function arriveAt(name: string) {
    stops.push({ name, pictures: [], faults: {} });
    return stops.at(-1)!;
  }

  async function shot(name: string) {
    const stop = arriveAt(name);
    await page.evaluate(() => tour.setPosing(true));
    await page.waitForTimeout(SETTLE_MS);
    for (const [index, view] of views.entries()) {
      await changeView(page, views[index - 1] ?? WALKED, view);
      await photograph(stop, view, audit(page, view, views.slice(0, index)));
    }
    await changeView(page, views.at(-1)!, WALKED);
    await page.evaluate(() => tour.setPosing(false));
  }

  try {
    await page.goto('/');
    await page.getByText('No recent files').waitFor({ timeout: 90_000 });
    await leg(createVisitor(page, shot));
  } catch (error) {
    complaints.push(`The leg stopped here. ${error}`);
  }
  if (complaints.length > 0) await photograph(arriveAt('end'), WALKED);
  await page.close();
  return stops;
}
