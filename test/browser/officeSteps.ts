import type { Page } from '@playwright/test';

import { control, tap } from './app';

/** Imports one of our samples, such as `pptx/talk.pptx`, and opens it. */
export async function openSample(page: Page, file: string) {
  await page.goto('/library');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    control(page, 'Import').first().tap(),
  ]);
  await chooser.setFiles(`dev/samples/files/${file}`);
  await tap(page, new RegExp(`^${file.split(/[/.]/)[1]}`));
}
