import type { Page } from '@playwright/test';

import { imports } from './imports';
import { library } from './library';
import { scanning } from './scanning';
import { settings } from './settings';
import { tools } from './tools';
import { viewer } from './viewer';

export interface Visitor {
  page: Page;
  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  shot(name: string): Promise<void>;
  /** Resolves once no spinner is left. */
  rest(): Promise<void>;
}

/** Each starts on the Home of a fresh install. */
export const LEGS = { scanning, library, imports, tools, viewer, settings };

export async function tour(
  page: Page,
  leg: (visitor: Visitor) => Promise<void>,
  shot: Visitor['shot'],
) {
  const visitor: Visitor = {
    page,
    shot,
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().tap(),
    rest: () => page.locator('[role=progressbar]:visible').first().waitFor({ state: 'detached' }),
  };
  await page.goto('/');
  await page.getByText('No recent files').waitFor();
  await leg(visitor);
}
