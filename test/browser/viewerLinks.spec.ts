import { contentsPdf, PAGE } from '../support/readerPdfs';
import { tap } from './app';
import { expect, test } from './fixtures';
import { boxOf, indicator, openLease, paper, pointOn, tapAt, whenDrawn } from './viewerSteps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a link goes to its page and back, and an outside address is only copied', async ({
  page,
}) => {
  await openLease(page, await (await contentsPdf()).save());
  await whenDrawn(paper(page, 1));
  // A link must follow the pages as they are laid out now.
  await page.setViewportSize({ width: 780, height: 844 });
  await expect.poll(() => boxOf(paper(page, 1))).toMatchObject({ width: 764 });
  const tapLink = async (row: number) =>
    tapAt(page, await pointOn(paper(page, 1), 0.3, (320 + 40 * row) / PAGE.heightPt));

  await tapLink(0);
  await expect(indicator(page)).toContainText('5 of 9');
  await expect(paper(page, 5)).toBeInViewport({ ratio: 0.5 });
  await tap(page, 'Go back');
  await expect(indicator(page)).toContainText('1 of 9');
  await expect(paper(page, 1)).toBeInViewport({ ratio: 0.5 });

  await tapLink(1);
  await expect(page.getByRole('dialog')).toContainText('https://example.org/terms');
  await tap(page, 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('https://example.org/terms');
});
