import { control, tap } from './app';
import { expect, test } from './fixtures';
import { whenStored } from './workers';
import { shoot } from './scan/scanning';

const DARK_TEXT = 'rgb(15, 23, 42)';
const LIGHT_TEXT = 'rgb(241, 245, 249)';

test('the theme follows the system until one is chosen, which then lasts', async ({ page }) => {
  const title = control(page, 'Settings', 'heading');
  await page.goto('/settings');
  await expect(title).toHaveCSS('color', DARK_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', LIGHT_TEXT);

  await tap(page, 'Theme System');
  await tap(page, 'Light slate', 'radio');
  await expect(title).toHaveCSS('color', DARK_TEXT);
  await whenStored(page);
  await page.reload();
  await expect(title).toHaveCSS('color', DARK_TEXT);
});

test('the export sheet starts on the default format', async ({ page }) => {
  await page.goto('/settings');
  await tap(page, 'Default export format PDF');
  await tap(page, 'PNG', 'radio');

  await tap(page, 'Scan', 'tab');
  await shoot(page, 1);
  await tap(page, 'Done');
  await tap(page, 'Export');
  await expect(control(page, 'Export PNG')).toBeVisible();
});

test('the Privacy page warns that uninstalling erases the library', async ({ page }) => {
  await page.goto('/settings');
  await tap(page, /^Privacy/);
  await expect(control(page, 'Uninstalling erases your library', 'heading')).toBeVisible();
});
