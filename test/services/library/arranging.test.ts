import { expect, test } from 'vitest';

import { idsOf } from '@/domain/listing';

import { addPdf, namesIn } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

test.each([
  ['  Flat ', 'Flat'],
  ['LEASE', 'LEASE'],
  ['bill', 'bill (2)'],
  ['Flat.PDF', 'Flat'],
  ['Flat.docx', 'Flat.docx'],
  ['.pdf', '.pdf'],
  ['2025', '2025'],
  [`'); DROP TABLE documents; --`, `'); DROP TABLE documents; --`],
])('renaming Lease to %j beside Bill gives %j, and keeps its date', async (typed, stored) => {
  const app = await startTestPhone();
  await addPdf(app, 'Bill');
  const { id, modifiedAt } = await addPdf(app, 'Lease');

  await app.services.library.rename(id, typed);

  expect(await app.services.library.getDocument(id)).toMatchObject({ name: stored, modifiedAt });
});

test('a name that breaks a rule is refused, for a document and a folder alike', async () => {
  const app = await startTestPhone();
  const { library } = app.services;
  for (const { id } of [await addPdf(app, 'Lease'), await library.createFolder('Tax', null)]) {
    for (const name of [' ', 'a/b', 'x'.repeat(121)]) {
      await expect(library.rename(id, name)).rejects.toMatchObject({ code: 'invalidName' });
    }
  }
  expect((await library.browse({ folderId: null })).items).toMatchObject([
    { name: 'Tax' },
    { name: 'Lease' },
  ]);
});

test('a move numbers only the names that are taken, and leaves what is there already', async () => {
  const app = await startTestPhone();
  const { library } = app.services;
  const tax = await library.createFolder('Tax', null);
  const items = [
    await addPdf(app, 'Bill', '', tax.id),
    await addPdf(app, 'bill'),
    await addPdf(app, 'Bill (2)'),
  ];

  expect(await library.move(idsOf(items), tax.id)).toMatchObject([
    { id: items[1].id, name: 'bill (3)', isNumbered: true },
    { id: items[2].id, name: 'Bill (2)', isNumbered: false },
  ]);
  expect(await namesIn(app.services, tax.id)).toEqual(['Bill (2)', 'bill (3)', 'Bill']);
});

test('nothing moves when a folder would enter itself, or the target is deleted', async () => {
  const app = await startTestPhone();
  const { library, recycler } = app.services;
  const tax = await library.createFolder('Tax', null);
  const year = await library.createFolder('2025', tax.id);
  const old = await library.createFolder('Old', null);
  const lease = await addPdf(app, 'Lease');
  await recycler.delete([old.id]);

  for (const target of [tax.id, year.id, old.id, 'erased']) {
    await expect(library.move([lease.id, tax.id], target)).rejects.toMatchObject({
      code: 'cannotMove',
    });
  }
  expect(await namesIn(app.services)).toEqual(['Lease']);
});
