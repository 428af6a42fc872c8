import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

export const control = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name, exact: true });

/** Playwright's own waits back off to half a second, which is longer than the shield stays up. */
export const whenUnshielded = (page: Page) =>
  page.waitForFunction(`!document.querySelector('[data-testid=tap-shield]')`, null, {
    polling: 20,
  });

export async function tap(page: Page, name: string | RegExp, role?: Role) {
  await whenUnshielded(page);
  await control(page, name, role).tap();
}

/** Taps a control that shares, and returns what the share sheet was handed. */
export async function shared(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The path of every file in the app's private storage, apart from the database. */
export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const paths: string[] = [];
    const folders = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
    for (const { prefix, handle } of folders) {
      // A folder that is erased meanwhile holds nothing.
      for (const entry of await Array.fromAsync(handle.values()).catch(() => [])) {
        if (entry.kind === 'file') paths.push(prefix + entry.name);
        else folders.push({ prefix: `${prefix}${entry.name}/`, handle: entry });
      }
    }
    return paths.filter((path) => !path.includes('sqlite'));
  });
