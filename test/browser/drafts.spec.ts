import { readFileSync } from 'node:fs';

import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { fromMenu } from './library/browsing';
import { drag } from './touch';
import { readSentPdf } from './viewerChecks';
import { chooseTool, openLease, paper, pointOn, whenDrawn } from './viewerSteps';

test('a draft is shared with its marks or without, until Settings clears it', async ({ page }) => {
  const original = readFileSync('dev/samples/files/pdf/lease.pdf');
  await openLease(page);
  const sheet = paper(page, 1);
  await whenDrawn(sheet);
  await chooseTool(page, 'Highlight');
  await drag(page, await pointOn(sheet, 0.2, 0.75), await pointOn(sheet, 0.8, 0.85));
  await page.getByTestId('highlight').first().waitFor();
  await tap(page, 'Back');
  await tap(page, 'Keep draft');

  await fromMenu(page, 'Share', 'Lease');
  const [first] = await readSentPdf((await shared(page, 'With my marks')).bytes);
  expect(first.annotations).toContain('/Highlight');
  await fromMenu(page, 'Share', 'Lease');
  expect((await shared(page, 'Original')).bytes.equals(original)).toBe(true);

  await tap(page, 'Settings', 'tab');
  await tap(page, /^Clear drafts\s*1 document/);
  await tap(page, 'Cancel');
  await tap(page, /^Clear drafts\s*1 document/);
  await tap(page, 'Clear');
  await expect(control(page, /^Clear drafts\s*No drafts/)).toBeVisible();

  await tap(page, 'Library', 'tab');
  await tap(page, 'More for Lease');
  expect((await shared(page, 'Share')).bytes.equals(original)).toBe(true);
});
