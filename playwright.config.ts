import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

const ORIGIN = 'http://localhost:8081';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a graphics chip, compositing through emulated OpenGL takes most of a core.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
  },
  webServer: {
    command: 'npm run dev',
    // The bundle's address, so that building it is not charged to the first test.
    url: `${ORIGIN}/dev/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: 300_000,
    reuseExistingServer: true,
  },
});
