import { PDFDocument } from '@cantoo/pdf-lib';

import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { greenCard, openCamera, samplePath, shoot } from './scan/scanning';

// The other whole jobs are in viewerMarks, ocr, sheets and convert.spec.ts.

test('40 receipts become one PDF under 10 MB, with a restart half-way', async ({ page }) => {
  test.slow();
  await page.route('**/samples/photos/*.jpg', (route) =>
    route.fulfill({ path: samplePath('receipt') }),
  );
  await openCamera(page);
  await shoot(page, 20);

  await page.reload();
  await expect(control(page, 'Unfinished scan', 'group')).toContainText('20 pages');
  await tap(page, 'Resume');
  await shoot(page, 20, 20);
  await tap(page, 'Done');
  await tap(page, 'Export');
  await tap(page, 'Export PDF');
  await expect(greenCard(page)).toContainText('40 pages', { timeout: 240_000 });

  const { bytes } = await shared(page, 'Share');
  const pages = (await PDFDocument.load(bytes)).getPages();
  const slips = pages.filter((sheet) => sheet.getHeight() > 1.8 * sheet.getWidth());
  expect(slips, 'each is cropped to its slip').toHaveLength(40);
  expect(bytes.length).toBeLessThan(10_000_000);
});
