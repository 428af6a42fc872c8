import type { Visitor } from './tour';

export async function sheets({ page, tap, shot, rest, pick }: Visitor) {
  async function goTo(name: string) {
    await tap(/Go to a cell$/);
    await page.getByLabel('Cell or range').fill(name);
    await tap('Go');
  }
  const type = (text: string) => page.getByLabel('Value or formula').fill(text);

  await tap('Library', 'tab');
  await pick('Import', 'xlsx/budget.xlsx');
  await tap(/^budget/);
  await page.getByRole('document', { name: /^Budget/ }).waitFor();
  await goTo('B5:C7');
  await shot('sheet');
  await tap('Insert');
  await shot('sheet-insert');
  await tap('Close');

  await goTo('N20');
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
  await goTo('B20');
  await shot('sheet-chart');
  await tap('Back');
  await tap('Keep draft');

  await page
    .getByRole('button', { name: /^budget/ })
    .first()
    .waitFor();
  await tap('More');
  await tap('New workbook');
  await tap('Create');
  await page.getByRole('document', { name: /A1: empty$/ }).waitFor();
  await shot('sheet-blank');
}
