import type { Visitor } from '../visitor';

export async function convert({ page, tap, shot, rest, pick }: Visitor) {
  await tap('Convert');
  await shot('convert-empty');
  await pick('Import', 'xlsx/budget.xlsx');
  await tap(/^Fit to/, 'switch');
  await rest();
  await shot('convert');
  await tap('Convert to PDF');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await shot('convert-done');
  await tap('Change options');
  await tap('Change');
  await pick('Import', 'pdf/lease.pdf');
  await page.getByRole('button', { name: 'Convert to Word' }).waitFor();
  await shot('convert-to-word');
  await tap('Convert to Word');
  await tap('Done');
  await shot('convert-cards');
}
