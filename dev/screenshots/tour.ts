import type { Page } from '@playwright/test';

import { convert } from './convert';
import { imports } from './imports';
import { library } from './library';
import { ocr } from './ocr';
import { scanning } from './scanning';
import { settings } from './settings';
import { sheets } from './sheets';
import { slides } from './slides';
import { tools } from './tools';
import { viewer } from './viewer';
import { word } from './word';

export interface Visitor {
  page: Page;
  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  /** Taps a button that opens a picker, and picks these of our samples. */
  pick(button: string, ...samples: string[]): Promise<void>;
  shot(name: string): Promise<void>;
  /** Resolves once no spinner is left. */
  rest(): Promise<void>;
}

/** Each starts on the Home of a fresh install. */
export const LEGS = {
  scanning,
  library,
  imports,
  tools,
  ocr,
  viewer,
  word,
  sheets,
  slides,
  convert,
  settings,
};

export async function tour(
  page: Page,
  leg: (visitor: Visitor) => Promise<void>,
  shot: Visitor['shot'],
) {
  const visitor: Visitor = {
    page,
    shot,
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().tap(),
    async pick(button, ...samples) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), visitor.tap(button)]);
      await chooser.setFiles(samples.map((file) => `dev/samples/files/${file}`));
    },
    rest: () => page.locator('[role=progressbar]:visible').first().waitFor({ state: 'detached' }),
  };
  await page.goto('/');
  await page.getByText('No recent files').waitFor();
  await leg(visitor);
}
