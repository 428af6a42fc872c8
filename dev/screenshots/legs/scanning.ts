import type { Visitor } from '../visitor';

export async function scanning({ page, tap, shot, rest, pick }: Visitor) {
  await shot('home-empty');
  await tap('Scan', 'tab');
  await shot('capture-empty');
  for (const count of [1, 2, 3]) {
    await tap('Take photo');
    await page.getByRole('heading', { name: `${count} page` }).waitFor();
  }
  await shot('capture');
  await tap('Close');
  await tap('Home', 'tab');
  await rest();
  await shot('home-unfinished');
  await tap('Discard');
  await shot('discard-scan');
  await tap('Cancel');
  await tap('Scan', 'tab');
  await shot('capture-offer');
  await tap('Resume');
  await tap('Done');

  await page.getByRole('img', { name: 'Preview' }).waitFor();
  await rest();
  await shot('editor');
  await tap('Look closer');
  await rest();
  await shot('close-up');
  await tap('Close');
  await tap('Crop');
  await page.getByRole('img', { name: 'Top left corner' }).hover({ force: true });
  await page.mouse.down();
  await shot('crop');
  await page.mouse.up();
  await tap('Close');
  await tap('Delete');
  await shot('editor-undo');
  await tap('Undo');

  await tap('Export');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lease: signed');
  await shot('export-bad-name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Signed lease');
  await tap(/^Folder/);
  await shot('folder-chooser');
  await tap('Save here');
  await shot('export');
  await tap('Export PDF');
  await page.getByRole('button', { name: 'Open' }).waitFor();
  await shot('export-done');
  await tap('Open');
  await page.locator('img[src^="data:"]').first().waitFor();
  await shot('viewer');

  await tap('Back');
  await tap('Edit pages');
  await tap('Export');
  await page.getByRole('textbox', { name: 'Name' }).fill('Moving in');
  await tap(/^JPEG/, 'radio');
  await tap('Export JPEG');
  await tap('Share');
  await shot('share-several');
  await tap('Close');
  await tap('Done');
  await shot('home');
  await tap('Library', 'tab');
  await shot('library');

  await tap('Scan', 'tab');
  await pick('Gallery', 'images/harbour.png');
  await page.getByRole('img', { name: 'Preview' }).waitFor();
  await tap('Delete');
  await shot('editor-empty');
}
