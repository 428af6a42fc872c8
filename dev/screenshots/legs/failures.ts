import { FREE_BYTES_KEY } from '../../standins/browser/files';
import { sample, type Visitor } from '../visitor';

async function damagedFiles({ tap, shot, hand, see, setDisk }: Visitor) {
  await tap('Library', 'tab');
  await setDisk('stalled');
  await hand('Import', {
    'Statement.pdf': sample('pdf/invoice.pdf').subarray(0, 300),
    'Minutes.docx': sample('docx/agreement.docx').subarray(0, 3000),
    'Invoice.pdf': sample('pdf/invoice.pdf'),
  });
  await see(/^Importing/);
  await shot('importing');
  await setDisk('sound');
  await tap('OK');
  for (const name of ['Statement', 'Minutes']) {
    await tap(new RegExp(`^${name}`));
    await see('Go back');
    await shot(`cannot-open-${name.toLowerCase()}`);
    await tap('Go back');
  }
}

async function failedJob({ page, tap, shot, see, setDisk }: Visitor) {
  await tap('Home', 'tab');
  await tap('Compress');
  await tap(/^Invoice/);
  await tap('Compress');
  await see('Done');
  await shot('compress-small-file');
  await tap('Done');

  await tap('Split');
  await tap(/^Invoice/);
  await page.getByRole('textbox', { name: 'Pages' }).fill('1');
  await page.evaluate((key) => localStorage.setItem(key, '1000'), FREE_BYTES_KEY);
  await tap('Split');
  await see('Not enough space');
  await shot('not-enough-space');
  await page.evaluate((key) => localStorage.removeItem(key), FREE_BYTES_KEY);
  await page.keyboard.press('Escape');

  await setDisk('stalled');
  await tap('Split');
  await see('Working');
  await shot('job-running');
  await setDisk('full');
  await see('Not saved');
  await shot('job-failed');
  await page.goto('/');
  await see('Retry');
  await shot('home-failed');
}

async function deadEnds({ page, tap, shot, see }: Visitor) {
  // Nothing has allowed the browser's own camera.
  await page.evaluate(() => localStorage.setItem('deckle.camera', 'webcam'));
  await page.goto('/document/gone');
  await see('Go back');
  await shot('document-gone');
  await tap('Go back');
  await tap('Scan', 'tab');
  await see('Open settings');
  await shot('camera-denied');
}

export async function failures(visitor: Visitor) {
  for (const part of [damagedFiles, failedJob, deadEnds]) await part(visitor);
}
