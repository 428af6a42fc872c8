import { readFile } from 'node:fs/promises';

import type { Visitor } from './tour';

export async function imports({ page, tap, shot }: Visitor) {
  const notes = await readFile('dev/samples/files/text/moving.txt');
  const files = {
    'Moving day.txt': notes,
    'Diary.txt': Buffer.concat(Array(13_000).fill(notes)),
    'Old notes.txt': Buffer.from('Déjeuner à midi, au café près de la gare.\r\n', 'latin1'),
    'Invoice, torn.pdf': (await readFile('dev/samples/files/pdf/invoice.pdf')).subarray(0, 900),
    'Rent.csv': Buffer.from('month,rent\nMarch,900\n'),
    'IMG_0412.heic': Buffer.from('\0\0\0\x18ftypheic'),
  };

  await tap('Library', 'tab');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Import')]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, mimeType: '', buffer })),
  );
  await page.getByText('3 files have a problem').waitFor();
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
  await page.getByText('PDFium').waitFor();
  await shot('licences');
  await tap(/^PDFium/);
  await shot('licence');
  await tap('Back');
  await tap('Back');
}
