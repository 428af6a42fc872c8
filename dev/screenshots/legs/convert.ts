import { sample, type Visitor } from '../visitor';

export async function convert({ page, tap, shot, rest, hand, pick, see, setDisk }: Visitor) {
  await tap('Convert');
  await shot('convert-empty');
  await hand('Import', { 'Budget.xlsx': sample('xlsx/budget.xlsx') });
  await tap(/^Fit to/, 'switch');
  await rest();
  await shot('convert');
  await setDisk('stalled');
  await tap('Convert to PDF');
  await see('Working');
  await shot('convert-running');
  await setDisk('sound');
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
