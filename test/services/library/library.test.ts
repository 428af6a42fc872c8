import { expect, test } from 'vitest';

import type { SqlValue } from '@/domain/ports/database';

import { DAMAGED, fakePdf } from '../../support/fakeEngine';
import { addPdf, insertManyDocuments, namesIn } from '../../support/library';
import type { Step } from '../../support/steps';
import { startTestPhone } from '../../support/testPhone';

test('an added file keeps its bytes, and is typed by its content and not by its name', async () => {
  const { phone, services } = await startTestPhone();
  const content = fakePdf('one', 'two');

  const document = await services.library.addFile(phone.files.incoming('Lease.png', content), null);

  expect(document).toMatchObject({ name: 'Lease', type: 'pdf', pageCount: 2, isFavorite: false });
  expect(document.sizeBytes).toBe(content.length);
  expect(document.path).toMatch(/^data\/documents\/[\da-f-]+\.pdf$/);
  expect(phone.files.text(document.path)).toBe(content);
});

test('a damaged file is listed with its warning', async () => {
  const app = await startTestPhone();
  expect(await addPdf(app, 'Torn', DAMAGED)).toMatchObject({ warning: 'It is damaged.' });
});

test('a file of another type, or one that cannot be read, is refused and leaves nothing', async () => {
  const { phone, services } = await startTestPhone();
  const { addFile } = services.library;

  await expect(addFile(phone.files.incoming('a.pdf', 'MZ'), null)).rejects.toThrow(
    'Unsupported file type',
  );
  await expect(addFile({ uri: 'memory:gone', name: 'b.pdf' }, null)).rejects.toThrow(
    'Cannot open this file',
  );

  expect(phone.files.stored.size).toBe(0);
  expect(await namesIn(services)).toEqual([]);
});

test.each([
  [500_000_001, Infinity, 'A file can be up to 500 MB. This one is 501 MB.'],
  [30_000_000, 10_000_000, 'Free up at least 20 MB on your phone, then try again.'],
])('a file of %d bytes with %d free is refused before it is copied', async (size, free, reason) => {
  const app = await startTestPhone();
  const methods: string[] = [];
  app.phone.freeBytes = free;
  app.phone.interceptor = async ({ method }, proceed) => {
    methods.push(method);
    return method === 'sizeOfIncoming' ? size : proceed();
  };

  await expect(addPdf(app, 'Atlas')).rejects.toMatchObject({ reason });
  expect(methods).not.toContain('takeIn');
});

test('duplicates get the first free suffix, also when added at once, and only in their folder', async () => {
  const app = await startTestPhone();
  const { library, eraser } = app.services;
  const added = await Promise.all(
    ['Café', 'CAFE\u0301', 'café', 'Café'].map((name) => addPdf(app, name)),
  );
  expect(added.map(({ name }) => name)).toEqual(['Café', 'CAFÉ (2)', 'café (3)', 'Café (4)']);

  await eraser.eraseDocuments([added[1].id]);
  expect((await addPdf(app, 'Café')).name).toBe('Café (2)');

  const folder = await library.createFolder('Café', null);
  expect((await addPdf(app, 'Café', '', folder.id)).name).toBe('Café');
  expect((await library.createFolder(' café ', null)).name).toBe('café (2)');
  await expect(library.createFolder('a/b', null)).rejects.toMatchObject({ code: 'invalidName' });
});

test('a name that looks like SQL, JSON or a number stays text', async () => {
  const app = await startTestPhone();
  const names = ["'); DROP TABLE documents; --", '[1,{}]', '007', '1e3', '1000', '100%_', 'null'];
  for (const name of names) await addPdf(app, name);

  expect((await namesIn(await app.phone.restart())).reverse()).toEqual(names);
});

test('folders list by name with their item counts, and give their breadcrumb', async () => {
  const app = await startTestPhone();
  const { library } = app.services;
  const tax = await library.createFolder('Tax', null);
  await library.createFolder('école', null);
  const year = await library.createFolder('2025', tax.id);
  await addPdf(app, 'Letter', '', tax.id);
  await addPdf(app, 'Return', '', year.id);

  expect(await library.listFolders(null)).toMatchObject([
    { name: 'école', itemCount: 0 },
    { name: 'Tax', itemCount: 2 },
  ]);
  expect(await library.breadcrumb(year.id)).toEqual([tax, year]);
  expect(await library.breadcrumb(null)).toEqual([]);
});

test('deleted items are not listed, free their names and take no new files', async () => {
  const app = await startTestPhone();
  const { library } = app.services;
  const folder = await library.createFolder('Old', null);
  await library.markOpened((await addPdf(app, 'Lease')).id);
  await app.phone.sql('UPDATE documents SET deletedAt = 1');
  await app.phone.sql('UPDATE folders SET deletedAt = 1');

  expect(await addPdf(app, 'Lease', '', folder.id)).toMatchObject({
    name: 'Lease',
    folderId: null,
  });
  expect(await namesIn(app.services)).toEqual(['Lease']);
  expect(await library.listFolders(null)).toEqual([]);
  expect(await library.recents()).toEqual([]);
});

test('recents are the last ten opened, and opening does not modify a document', async () => {
  const { phone, services } = await startTestPhone();
  await insertManyDocuments(phone, 12);

  await services.library.markOpened('d1');

  const recents = await services.library.recents();
  expect(recents.map(({ id }) => id).join(' ')).toBe('d1 d12 d11 d10 d9 d8 d7 d6 d5 d4');
  expect(recents[0].modifiedAt).toBe(1);
});

test('with 10,000 documents, no query of start-up, listing or adding reads or sorts them all', async () => {
  const { phone } = await startTestPhone();
  await insertManyDocuments(phone, 10_000);
  const steps: Step[] = [];
  phone.interceptor = (step, proceed) => (steps.push(step), proceed());

  const services = await phone.restart();
  expect(steps.length).toBeLessThan(25);
  expect(steps.filter(({ args }) => args[0] === 'data/documents')).toEqual([]);

  const page = await services.library.listDocuments({ folderId: null, limit: 2, offset: 50 });
  expect(page.map(({ name }) => name)).toEqual(['Bill 9950', 'Bill 9949']);
  await services.library.recents();
  await services.library.listFolders(null);
  expect((await addPdf({ phone, services }, 'BILL 7')).name).toBe('BILL 7 (2)');
  await services.whenIdle();

  const queries = steps.filter(
    (step) => step.method === 'query' && /\bdocuments\b/.test(`${step.args[0]}`),
  );
  expect(queries.length).toBeGreaterThan(8);
  for (const [sql, params] of queries.map(({ args }) => args as [string, SqlValue[]])) {
    if (sql === 'SELECT * FROM documents LIMIT 1') continue;
    const plan = await phone.sql<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
    expect(plan.map(({ detail }) => detail).join('\n'), sql).not.toMatch(
      /SCAN (documents|o)\b(?! USING INDEX documentsAwaiting(Thumbnail|Text))|FOR ORDER BY/,
    );
  }
});
