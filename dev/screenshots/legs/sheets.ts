import { goToCell, grid } from '../../../test/browser/sheetSteps';
import type { Visitor } from '../visitor';

export async function sheets({ page, tap, shot, rest, pick }: Visitor) {
  const type = (text: string) => page.getByLabel('Value or formula').fill(text);

  await tap('Library', 'tab');
  await pick('Import', 'xlsx/budget.xlsx');
  await tap(/^budget/);
  await goToCell(page, 'B5:C7');
  await shot('sheet');
  await tap('Insert');
  await shot('sheet-insert');
  await tap('Close');

  await goToCell(page, 'N20');
  await tap('Sum');
  await shot('sheet-formula');
  await type('=N19/*12');
  await tap('Done');
  await shot('sheet-refused');
  await type('=CUBEVALUE("Sales",N19)');
  await tap('Done');
  await page.getByText(/^Not recalculated/).waitFor();
  await shot('sheet-not-recalculated');

  await tap('Summary', 'tab');
  await rest();
  await goToCell(page, 'B20');
  await shot('sheet-chart');
  await tap('Back');
  await tap('Keep draft');

  await page
    .getByRole('button', { name: /^budget/ })
    .first()
    .waitFor();
  await tap('More');
  await tap('New Excel workbook');
  await tap('Create');
  await grid(page).waitFor();
  await shot('sheet-blank');
}
