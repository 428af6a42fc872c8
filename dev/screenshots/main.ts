// Photographs every stop of the tour. Needs `npm run dev` running.
import { mkdir, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { DEV_ORIGIN } from '../address';
import { findChromium } from '../chromium';
import { LEGS, tour } from './tour';

const FOLDER = 'out/screenshots';
// Longer than any transition.
const SETTLE_MS = 450;

const IN_README: Record<string, string[]> = {
  light: ['editor', 'home', 'signed'],
  dark: ['crop', 'library-list'],
};

const { values: options } = parseArgs({
  options: {
    size: { type: 'string', default: '390x844' },
    theme: { type: 'string' },
    leg: { type: 'string' },
    readme: { type: 'boolean' },
  },
});

async function photograph(browser: Browser, theme: 'light' | 'dark', leg: keyof typeof LEGS) {
  const [width, height] = options.size.split('x').map(Number);
  const folder = `${FOLDER}/${options.size}-${theme}/${leg}`;
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  const page = await browser.newPage({
    baseURL: DEV_ORIGIN,
    viewport: { width, height },
    deviceScaleFactor: 1.5,
    colorScheme: theme,
    hasTouch: true,
  });
  await page.addInitScript(`localStorage.setItem('deckle.panel', 'hidden')`);
  // Without Metro's socket, saving a file does not reload the page mid-tour.
  await page.routeWebSocket(/./, () => {});

  let count = 0;
  await tour(page, LEGS[leg], async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${folder}/${String(++count).padStart(2, '0')}-${name}.png` });
    if (options.readme && IN_README[theme].includes(name)) {
      await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 85 });
    }
  });
  await page.close();
  console.log(`${count} screenshots in ${folder}`);
}

async function main() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu-compositing'],
  });
  try {
    for (const theme of ['light', 'dark'] as const) {
      for (const leg of Object.keys(LEGS) as (keyof typeof LEGS)[]) {
        const isAsked = (options.theme ?? theme) === theme && (options.leg ?? leg) === leg;
        if (isAsked) await photograph(browser, theme, leg);
      }
    }
  } finally {
    await browser.close();
  }
}

void main();
