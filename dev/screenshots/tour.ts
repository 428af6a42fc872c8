import type { Page } from '@playwright/test';

import { scanning } from './scanning';
import { settings } from './settings';

export interface Visitor {
  page: Page;
  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  shot(name: string): Promise<void>;
  /** Resolves once no spinner is left. */
  rest(): Promise<void>;
}

/** In order, on one library. Each starts and ends with the tab bar in view. */
const LEGS = [scanning, settings];

export async function tour(page: Page, shot: Visitor['shot']) {
  const visitor: Visitor = {
    page,
    shot,
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().tap(),
    rest: () => page.locator('[role=progressbar]:visible').first().waitFor({ state: 'detached' }),
  };
  await page.goto('/');
  await page.getByText('No recent files').waitFor();
  await shot('home-empty');
  await visitor.tap('Library', 'tab');
  await shot('library-empty');
  for (const leg of LEGS) await leg(visitor);
}
