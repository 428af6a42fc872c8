import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { DEV_ORIGIN } from './dev/address';
import { findChromium, LEAN_SWITCHES } from './dev/chromium';

// One Metro serves them all.
const MOST_WORKERS = 4;
const STEP_MS = process.env.DECKLE_STALLS ? 60_000 : 30_000;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 4 * STEP_MS,
  expect: { timeout: STEP_MS },
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MOST_WORKERS),
  reporter: 'list',
  use: {
    baseURL: DEV_ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: STEP_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: LEAN_SWITCHES },
  },
  webServer: {
    command: 'npm run dev',
    // The bundle with all that loads on first use, so that no test waits for a file to be compiled.
    url: `${DEV_ORIGIN}/dev/index.ts.bundle?platform=web&dev=true&hot=false&lazy=false&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: 600_000,
    reuseExistingServer: true,
  },
});
