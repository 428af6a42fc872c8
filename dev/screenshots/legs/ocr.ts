import type { Visitor } from '../visitor';

async function readPhotos({ page, tap, shot, pick, setDisk, see }: Visitor) {
  await tap('OCR');
  await shot('ocr-empty');
  await pick('Gallery', 'images/harbour.png');
  await tap('Read text');
  await see('No text found');
  await shot('ocr-no-text');

  await tap('Change options');
  await tap('Change');
  await tap('Camera');
  await see('Fill the frame');
  await shot('ocr-camera');
  await tap('Take photo');
  await tap('Change');
  await pick('Gallery', 'photos/receipt.jpg');
  await page.getByRole('radio', { name: 'Latin' }).waitFor();
  await shot('ocr-form');
  await setDisk('stalled');
  await tap('Read text');
  await see('Reading the text');
  await shot('ocr-reading');
  await tap('Back');
  await tap('Back');
  await setDisk('sound');
  await see('Its text has been read');
  await shot('ocr-on-home');

  await tap('Open');
  await page.getByLabel('Recognised text').dblclick({ position: { x: 110, y: 28 } });
  await shot('ocr-result');
  await tap('Export DOCX');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await shot('ocr-exported');
  await tap('Done');
  await tap('Dismiss');
}

async function readPdf({ page, tap, shot, pick, see }: Visitor) {
  await tap('OCR');
  await shot('ocr-earlier-results');
  await tap('Choose a file');
  await pick('Import', 'pdf/lease.pdf');
  await tap('Page range', 'radio');
  await page.getByRole('textbox', { name: 'Pages' }).fill('2-3');
  await shot('ocr-page-range');
  await tap('Read text');
  await tap('Select all');
  await shot('ocr-all-selected');
  await tap('More');
  await shot('ocr-menu');
  await tap('Make searchable');
  await shot('make-searchable');
  await tap('Make searchable');
  await see('Nothing to save');
  await shot('make-searchable-nothing-to-add');
  await page.goto('/');
}

async function findScan({ page, tap, shot, pick, setDisk, see }: Visitor) {
  await tap('Scan', 'tab');
  await pick('Gallery', 'photos/lease.jpg');
  await tap('Export');
  await shot('export-not-searchable');
  await tap('Export PDF');
  await tap('Open');
  await tap('Search');
  await setDisk('stalled');
  await page.getByRole('searchbox').fill('tenant');
  await see('Reading scanned page');
  await shot('viewer-reading-scan');
  await setDisk('sound');
  await page.getByTestId('current-match').waitFor();
  await shot('viewer-scan-matches');
  for (const button of ['Close search', 'Back', 'Edit pages', 'Export']) await tap(button);
  await tap(/^Searchable text/, 'switch');
  await page.getByText('cannot be read').scrollIntoViewIfNeeded();
  await shot('export-searchable');
  await tap('Export PDF');
  await tap('Done');
  await tap(/^Search/);
  await page.getByRole('searchbox').fill('deposit');
  await see(/^Page \d+: /);
  await shot('library-text-search');
  await tap(/^lease PDF/);
  await page.getByTestId('current-match').waitFor();
  await shot('opened-on-match');
}

export async function ocr(visitor: Visitor) {
  for (const stretch of [readPhotos, readPdf, findScan]) await stretch(visitor);
}
