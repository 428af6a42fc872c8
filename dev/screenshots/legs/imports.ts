import { sample, type Visitor } from '../visitor';

export async function imports({ page, tap, shot, hand, see }: Visitor) {
  const notes = sample('text/moving.txt');
  const files = {
    'Moving day.txt': notes,
    'Diary.txt': Buffer.concat(Array(13_000).fill(notes)),
    'Old notes.txt': Buffer.from('Déjeuner à midi, au café près de la gare.\r\n', 'latin1'),
    'Invoice, torn.pdf': sample('pdf/invoice.pdf').subarray(0, 900),
    'Rent.csv': Buffer.from('month,rent\nMarch,900\n'),
    'IMG_0412.heic': Buffer.from('\0\0\0\x18ftypheic'),
  };

  await tap('Library', 'tab');
  await hand('Import', files);
  await see('3 files have a problem');
  await shot('import-summary');
  await tap('OK');

  const stops = { text: /^Moving day/, 'text-long': /^Diary/, 'text-legacy': /^Old notes/ };
  for (const [name, row] of Object.entries(stops)) {
    await tap(row);
    await page.getByRole('button', { name: /^Copy/ }).waitFor();
    await shot(name);
    await tap('Back');
  }

  await tap('Settings', 'tab');
  await tap(/Open-source licences/);
  await see('PDFium');
  await shot('licences');
  await tap(/^PDFium/);
  await shot('licence');
  await tap('Back');
  await tap('Back');
}
