import type { Page } from '@playwright/test';

import { control, shared, storedFiles, tap } from './app';
import { expect, test } from './fixtures';
import { exportAs, openCamera, shoot } from './scan/scanning';

// A page of the app's origin on which the app does not run, so that nothing holds its files open.
const APP_CLOSED = '/status';

/** The files in which expo-sqlite keeps the database and its journal, as text. */
const databaseFiles = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const handles = (await Array.fromAsync(folder.values())).filter((one) => one.kind === 'file');
    return Promise.all(handles.map(async (handle) => (await handle.getFile()).text()));
  });

test("a discarded scan is in neither expo-sqlite's database nor its journal", async ({ page }) => {
  await openCamera(page);
  await shoot(page, 1);
  await tap(page, 'Close');
  const [photo] = (await storedFiles(page)).filter((path) => path.startsWith('data/scans/'));
  const filesWith = async (word: string) =>
    (await databaseFiles(page)).filter((text) => text.includes(word)).length;
  expect(await filesWith(photo)).toBeGreaterThan(0);

  await tap(page, 'Discard');
  await control(page, 'Discard this scan?', 'dialog')
    .getByRole('button', { name: 'Discard' })
    .tap();

  await expect.poll(() => filesWith(photo)).toBe(0);
  // Each file starts with its own name, which shows that the journal was among those searched.
  expect(await filesWith('deckle.db-journal')).toBe(1);
});

test('with the database deleted, a document returns in Recovered with the same bytes', async ({
  page,
}) => {
  await openCamera(page);
  await shoot(page, 1);
  await tap(page, 'Done');
  await exportAs(page, 'PDF', 'Lease [2026] 50% #1');
  const exported = await shared(page, 'Share');
  expect(exported.name).toBe('Lease [2026] 50% #1.pdf');

  await page.goto(APP_CLOSED);
  await expect(() =>
    page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true }),
    ),
  ).toPass();
  await page.goto('/');

  await expect(control(page, 'About your library', 'dialog')).toContainText('“Recovered”');
  await tap(page, 'OK');
  await tap(page, 'Library', 'tab');
  await page.getByText('Recovered', { exact: true }).tap();
  await page.getByText('Document 1', { exact: true }).tap();
  expect((await shared(page, 'Share')).bytes.equals(exported.bytes)).toBe(true);
});
