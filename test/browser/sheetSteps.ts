import type { Page } from '@playwright/test';

import { control, tap } from './app';

/** Its name tells the sheet, the chosen cell and what that shows. */
export const grid = (page: Page) => control(page, /: /, 'document');

export async function goToCell(page: Page, name: string) {
  await grid(page).waitFor();
  await tap(page, /Go to a cell$/);
  await control(page, 'Cell or range', 'textbox').fill(name);
  await tap(page, 'Go');
}
