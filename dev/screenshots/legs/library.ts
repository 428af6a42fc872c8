import { sample, type Visitor } from '../visitor';

const LONG_PRESS_MS = 1000;

const FILES = {
  'Bank statement.pdf': sample('pdf/invoice.pdf').subarray(0, 300),
  'Packing list.txt': Buffer.from('Passport\nCharger\n'),
  'Café receipt.jpg': sample('photos/receipt.jpg'),
  'Harbour.png': sample('images/harbour.png'),
  'Invoice 1042.pdf': sample('pdf/invoice.pdf'),
  'Tenancy agreement for the flat, with both schedules.pdf': sample('pdf/lease.pdf'),
};

async function arrange({ page, tap, shot, hand }: Visitor) {
  await hand('Import', FILES);
  await tap('OK');
  await tap('Star Invoice 1042');
  await tap('More');
  await shot('library-menu');
  await tap('Select');
  await tap(/^Café/);
  await tap(/^Packing/);
  await shot('library-selection');
  await tap('Share');
  await shot('library-share');
  await tap('Close');
  await tap('Move');
  await shot('library-move');
  await tap('New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lisbon trip');
  await shot('library-new-folder');
  await tap('Create and move');
  await tap('Show as grid');
  await shot('library-grid');
  await tap('Show as list');
  await shot('library-list');
  await tap('Sort');
  await shot('library-sort');
  await tap('Cancel');
  await tap('More for Invoice 1042');
  await shot('library-document-menu');
  await tap('Close');
}

async function find({ page, tap, shot }: Visitor) {
  await tap('Search');
  await page.getByRole('searchbox').fill('t a');
  await shot('library-search');
  await page.getByRole('searchbox').fill('visa');
  await shot('library-nothing-found');
  await tap('Close search');
  await tap(/^Lisbon trip/);
  await tap('Office', 'radio');
  await shot('library-no-office');
  await tap('All', 'radio');
}

async function recycle({ page, tap, shot, see }: Visitor) {
  await tap('More for Café receipt');
  await tap('Delete');
  await shot('library-undo');
  await tap('All files');
  for (const name of ['Lisbon trip', 'Bank statement']) {
    await tap(`More for ${name}`);
    await tap('Delete');
  }
  await tap('More');
  await tap('Recycler');
  await shot('recycler');
  await page.getByRole('button', { name: /^Lisbon trip/ }).click({ delay: LONG_PRESS_MS });
  await shot('recycler-selection');
  await tap('End selection');
  await tap('Empty recycler');
  await shot('recycler-question');
  await tap('Empty recycler');
  await see('The recycler is empty');
  await shot('recycler-empty');
  await tap('Back');
}

export async function library(visitor: Visitor) {
  await visitor.tap('Library', 'tab');
  await visitor.shot('library-empty');
  for (const part of [arrange, find, recycle]) await part(visitor);
}
