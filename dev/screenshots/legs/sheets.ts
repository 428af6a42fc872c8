import { goToCell, grid } from '../../../test/browser/sheetSteps';
import { sample, type Visitor } from '../visitor';

export async function sheets({ page, tap, shot, rest, hand, see }: Visitor) {
  const type = (text: string) => page.getByLabel('Value or formula').fill(text);

  await tap('Library', 'tab');
  await hand('Import', { 'Budget.xlsx': sample('xlsx/budget.xlsx') });
  await tap(/^Budget/);
  await goToCell(page, 'B5:C7');
  await shot('sheet');
  await tap('Insert');
  await shot('sheet-insert');
  await tap('Close');
  await tap('Delete');
  await shot('sheet-delete');
  await tap('Close');
  await goToCell(page, 'Rent');
  await shot('sheet-go-to');
  await tap('Cancel');

  await goToCell(page, 'N20');
  await tap('Sum');
  await shot('sheet-formula');
  await type('=N19/*12');
  await tap('Done');
  await shot('sheet-refused');
  await type('=CUBEVALUE("Sales",N19)');
  await tap('Done');
  await see(/^Not recalculated/);
  await shot('sheet-not-recalculated');

  await tap('Summary', 'tab');
  await rest();
  await goToCell(page, 'B20');
  await shot('sheet-chart');
  await tap('Back');
  await tap('Keep draft');
  await see('All files');

  await tap('More');
  await tap('New Excel workbook');
  await tap('Create');
  await grid(page).waitFor();
  await shot('sheet-blank');
}
