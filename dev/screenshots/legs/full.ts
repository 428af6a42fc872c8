import { sample, type Visitor } from '../visitor';

const FILES = {
  'Café receipt.jpg': sample('photos/receipt.jpg'),
  'Invoice 1042.pdf': sample('pdf/invoice.pdf'),
  'Flat 3 lease.pdf': sample('pdf/lease.pdf'),
  'Budget.xlsx': sample('xlsx/budget.xlsx'),
  'Spring talk.pptx': sample('pptx/talk.pptx'),
  'Agreement.docx': sample('docx/agreement.docx'),
};

const LONG_NAME =
  'Tenancy agreement for the top flat, with both schedules, the inventory and the letter about the deposit, as signed';
const LONG_FOLDER = 'Wohnungsübergabeprotokolle_und_Nebenkostenabrechnungen_2019_bis_2026';

async function everyType({ tap, shot, rest, hand, see }: Visitor) {
  await tap('Library', 'tab');
  await hand('Import', FILES);
  await see('Agreement');
  await rest();
  for (const name of ['Café', 'Flat', 'Budget', 'Spring', 'Agreement']) {
    await tap(new RegExp(`^${name}`));
    await rest();
    if (name === 'Café') await shot('photo');
    await tap('Back');
  }
  await tap('Star Budget');
  await shot('library-full');
  await tap('Show as grid');
  await shot('library-full-grid');
  await tap('Show as list');
  await tap('Home', 'tab');
  await shot('home-full');
  await tap('Convert');
  await shot('convert-files');
  await tap('Back');
}

async function longNames({ page, tap, shot, rest, see }: Visitor) {
  const name = page.getByRole('textbox', { name: 'Name' });

  await tap('Library', 'tab');
  await tap('More for Flat 3 lease');
  await tap('Rename');
  await name.fill(LONG_NAME);
  await shot('long-rename');
  await tap('Rename');
  await tap(`More for ${LONG_NAME}`);
  await shot('long-menu');
  await tap('Move');
  await tap('New folder');
  await name.fill(LONG_FOLDER);
  await tap('Create and move');
  await shot('long-moved');
  await tap(/^Wohnung/);
  await shot('long-folder');
  await tap(/^Tenancy/);
  await rest();
  await shot('long-viewer');
  await tap('Back');
  await tap(`More for ${LONG_NAME}`);
  await tap('Split');
  await page.getByRole('textbox', { name: 'Pages' }).fill('1');
  await shot('long-tool');
  await tap('Split');
  await see('Saved to your library');
  await shot('long-result');
  await page.goto('/');
  await see('Recents');
  await shot('long-home');
}

export async function full(visitor: Visitor) {
  for (const part of [everyType, longNames]) await part(visitor);
}
