import type { Visitor } from '../visitor';

export async function tools({ page, tap, shot, rest, pick }: Visitor) {
  async function add(button: string, ...files: string[]) {
    await pick(button, ...files);
    await page.getByRole('textbox', { name: 'Name', exact: true }).waitFor();
    await rest();
  }
  async function run(button: string, name: string) {
    await tap(button);
    await page.getByRole('button', { name: 'Done' }).waitFor();
    await shot(name);
    await tap('Done');
  }

  await tap('Home', 'tab');
  await tap('Merge');
  await shot('merge-empty');
  await add('Import', 'pdf/lease.pdf', 'pdf/invoice.pdf');
  await shot('merge');
  await tap('Add files');
  await shot('document-chooser');
  await page.goto('/');
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await shot('home-unfinished-merge');
  await tap('Resume');
  await run('Merge', 'merge-done');
  await tap('Dismiss');

  await tap('Split');
  await shot('split-files');
  await tap(/^lease merged/);
  await page.getByRole('textbox', { name: 'Pages' }).fill('3-16');
  await shot('split-invalid');
  await page.getByRole('textbox', { name: 'Pages' }).fill('1-3, 5');
  await page.locator('img[src^="data:"]').nth(7).waitFor();
  await shot('split');
  await run('Split', 'split-done');
  await tap('Dismiss');

  await tap('Images to PDF');
  await add('Gallery', 'photos/leaflet.jpg', 'photos/notes.jpg');
  await shot('images-to-pdf');
  await run('Create PDF', 'images-to-pdf-done');
  await tap('Dismiss');

  await tap('Compress');
  await tap(/^leaflet/);
  await tap(/^High/, 'radio');
  await shot('compress');
  await run('Compress', 'compress-done');
  await tap('Dismiss');
}
