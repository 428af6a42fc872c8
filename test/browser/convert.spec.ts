import type { Page } from '@playwright/test';

import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { fromMenu } from './library/browsing';
import { readSentPdf } from './viewerChecks';
import { paper, whenDrawn } from './viewerSteps';

async function chooseToConvert(page: Page, sample: string) {
  await tap(page, 'Convert');
  await control(page, 'Convert', 'heading').waitFor();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Import')]);
  await chooser.setFiles(`dev/samples/files/${sample}`);
}

test('Offline conversion', async ({ page, context, baseURL }) => {
  await page.goto('/');
  await control(page, 'Convert').waitFor();
  // On a phone the app's own code and fonts lie in its package. Here the test hands them in.
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await chooseToConvert(page, 'docx/agreement.docx');
  await expect(page.getByRole('radio')).toHaveText([/PDF/]);
  await tap(page, 'Convert to PDF');
  const card = control(page, 'agreement is ready', 'group');
  await expect(card).toContainText(/PDF · \d pages/);
  await card.getByRole('button', { name: 'Open' }).tap();
  await whenDrawn(paper(page, 1));
  await context.setOffline(false);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a PDF is turned into Word, has a sentence fixed, and is turned back', async ({ page }) => {
  await page.goto('/');
  await chooseToConvert(page, 'pdf/invoice.pdf');
  await tap(page, 'Convert to Word');
  await tap(page, 'Open');

  await page.getByRole('textbox').filter({ hasText: 'fourteen days' }).tap();
  await expect(page.locator('textarea:focus')).toHaveValue(/fourteen days/);
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' Cheques are welcome.');
  await fromMenu(page, 'Convert to PDF');
  await control(page, 'Open').waitFor();

  const pages = await readSentPdf((await shared(page, 'Share')).bytes);
  expect(pages).toHaveLength(1);
  expect(pages[0].text.replace(/\s+/g, ' ')).toMatch(
    /2026-0187.*fourteen days.*Cheques are welcome\./,
  );
});
