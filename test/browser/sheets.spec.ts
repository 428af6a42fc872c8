import type { Page } from '@playwright/test';

import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { openSample } from './officeSteps';
import { goToCell, grid } from './sheetSteps';
import { drag } from './touch';
import { readSentPdf } from './viewerChecks';
import { boxOf, pointOn, tapAt } from './viewerSteps';

const field = (page: Page) => control(page, 'Value or formula', 'textbox');

test('Spreadsheet edit', async ({ page }) => {
  await page.goto('/library');
  await tap(page, 'More');
  await tap(page, 'New Excel workbook');
  await page.getByRole('textbox').fill('Sums');
  await tap(page, 'Create');
  await expect(grid(page)).toHaveAccessibleName(/A1: empty$/);
  await field(page).tap();
  await page.keyboard.type('2\n3\n=SUM(A1:A2)\n');
  await tap(page, 'Done');
  await goToCell(page, 'A3');
  await expect(grid(page)).toHaveAccessibleName(/A3: 5$/);
  await tap(page, 'Save');
  await page.getByText('Saved').waitFor();

  await page.reload();
  await goToCell(page, 'A3');
  await expect(grid(page)).toHaveAccessibleName(/A3: 5$/);
  await expect(field(page)).toHaveValue('=SUM(A1:A2)');
  await expect(control(page, 'Undo')).toBeDisabled();
});

test('a figure is changed in a budget, and the shared PDF has the new totals', async ({ page }) => {
  await openSample(page, 'xlsx/budget.xlsx');
  const middle = await pointOn(grid(page), 0.5, 0.28);
  await tapAt(page, middle);
  await expect(grid(page)).toHaveAccessibleName('Budget, B5: 7,060');
  await tapAt(page, middle);
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('=7060+*');
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('missing');
  await field(page).fill('8,060');
  await tap(page, 'Done');
  await expect(grid(page)).toHaveAccessibleName('Budget, B5: 8,060');
  await expect(control(page, 'Undo')).toBeEnabled();

  // The names of the rows are frozen, and the months pass under them.
  await drag(page, await pointOn(grid(page), 0.95, 0.6), await pointOn(grid(page), 0.1, 0.6));
  // As when the keyboard closes late. The scroll must outlast it.
  const { height } = await boxOf(grid(page));
  await page.setViewportSize({ width: 390, height: 944 });
  await expect
    .poll(() => boxOf(grid(page).locator('canvas')))
    .toMatchObject({ height: height + 100 });
  await page.waitForTimeout(500);
  await tapAt(page, { ...middle, x: 80 });
  await expect(grid(page)).toHaveAccessibleName('Budget, A5: Drinks');
  await tapAt(page, middle);
  await expect(grid(page)).toHaveAccessibleName(/^Budget, [E-Z]5:/);

  await tap(page, 'More');
  await tap(page, 'Convert to PDF');
  await expect(control(page, 'budget is ready', 'group')).toContainText('2 pages');
  const [budget, summary] = await readSentPdf((await shared(page, 'Share')).bytes);
  expect(budget.text).toMatch(/Profit 10 .* 35,160/);
  expect(summary.text).toMatch(/Income 233,230[^]*quiet months -1,520/);
});
