import { expect, test } from 'vitest';

import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/openDatabase';
import { LIBRARY_FILTERS, LIBRARY_SORTS, type ListQuery } from '@/domain/listing';
import { keyedName } from '@/domain/names';
import type { SqlValue } from '@/domain/ports/database';

import { createDatabaseFile } from '../../../dev/standins/node/database';
import { addPdf, insertManyDocuments, type Running } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

async function listed({ services }: Running, query: Partial<ListQuery>) {
  const { items, placeOf } = await services.library.browse({ folderId: null, ...query });
  return items.map((item) => [...(placeOf?.(item) ?? []), item].map(({ name }) => name).join('/'));
}

test('search ignores case, accents and word order, takes % and _ as text, and says where', async () => {
  const app = await startTestPhone();
  const school = await app.services.library.createFolder('École', null);
  await addPdf(app, 'Frais d’école', '', school.id);
  for (const name of ['100% paid', '1000 paid', 'a_b', 'axb', 'Łódź Straße'])
    await addPdf(app, name);
  const found = (search: string) => listed(app, { search, folderId: school.id });

  expect(await found('ECOLE')).toEqual(['École', 'École/Frais d’école']);
  expect(await found(" d'e\u0301cole  frais ")).toEqual(['École/Frais d’école']);
  expect(await found('0%')).toEqual(['100% paid']);
  expect(await found('_')).toEqual(['a_b']);
  expect(await found('lodz strasse.pdf')).toEqual(['Łódź Straße']);
  expect(await found("' OR 1 --")).toEqual([]);
});

test('folders come first, and numbers sort by their value', async () => {
  const app = await startTestPhone();
  for (const name of ['Z 10', 'Z 9']) await app.services.library.createFolder(name, null);
  await addPdf(app, 'Page 10', 'a');
  await addPdf(app, 'page 9', 'abc');
  await addPdf(app, 'Page 011', 'ab');
  const sorted = async (sort: ListQuery['sort']) => (await listed(app, { sort })).join();

  expect(await sorted('nameUp')).toBe('Z 9,Z 10,page 9,Page 10,Page 011');
  expect(await sorted('nameDown')).toBe('Z 10,Z 9,Page 011,Page 10,page 9');
  expect(await sorted('newest')).toBe('Z 9,Z 10,Page 011,page 9,Page 10');
  expect(await sorted('oldest')).toBe('Z 9,Z 10,Page 10,page 9,Page 011');
  expect(await sorted('largest')).toBe('Z 9,Z 10,page 9,Page 011,Page 10');
  for (const limit of [1, 2, 4, 5, 6]) {
    const { items, hasMore } = await app.services.library.browse({ folderId: null, limit });
    expect([items.length, hasMore]).toEqual([Math.min(limit, 5), limit < 5]);
  }
});

test('a filter looks through the whole library from the top, and narrows an open folder', async () => {
  const app = await startTestPhone();
  const { library } = app.services;
  const tax = await library.createFolder('Tax', null);
  await library.createFolder('2025', tax.id);
  const bill = await addPdf(app, 'Bill', '', tax.id);
  for (const type of ['pdf', 'docx', 'xlsx', 'pptx', 'txt', 'jpeg', 'png']) await addPdf(app, type);
  await app.services.whenIdle();
  await app.phone.sql('UPDATE documents SET type = name WHERE folderId IS NULL');
  await library.setFavorite([bill.id], true);

  expect(await listed(app, { filter: 'favorites' })).toEqual(['Tax/Bill']);
  expect(await listed(app, { filter: 'pdf' })).toEqual(['pdf', 'Tax/Bill']);
  expect(await listed(app, { filter: 'office' })).toEqual(['pptx', 'xlsx', 'docx']);
  expect(await listed(app, { filter: 'images' })).toEqual(['png', 'jpeg']);
  expect(await listed(app, { filter: 'text' })).toEqual(['txt']);
  expect(await listed(app, { filter: 'pdf', folderId: tax.id })).toEqual(['2025', 'Bill']);
  expect(await listed(app, { types: ['png', 'txt'], isEverywhere: true })).toEqual(['png', 'txt']);
});

test('a library from before natural sorting gains the keys that new names get', async () => {
  const file = createDatabaseFile();
  const names = ['page 007b12', '0', '10 000', 'søren’s œuvre', 'ђ 9'];
  const old = await file.open();
  await old.exec(`${MIGRATIONS.slice(0, 2).join('')} PRAGMA user_version = 2`);
  await old.query(
    `INSERT INTO folders (id, name, nameKey, searchKey, createdAt)
     SELECT key, value, value, value, 1 FROM json_each(?)`,
    [JSON.stringify(names)],
  );

  const db = await openDatabase(file.open);

  expect(await db.all('SELECT name, nameKey, searchKey, sortKey FROM folders ORDER BY id')).toEqual(
    names.map(keyedName),
  );
});

test('with 10,000 documents and 2,000 folders, each list walks an index that holds just its rows, in order', async () => {
  const { phone, services } = await startTestPhone();
  await services.whenIdle();
  await insertManyDocuments(phone, 10_000);
  await phone.sql(`INSERT INTO folders (id, name, nameKey, searchKey, createdAt)
    SELECT 'f' || rowid, name, nameKey, searchKey, 1 FROM documents LIMIT 2000`);
  await phone.sql(`UPDATE documents SET folderId = 'f1' WHERE rowid % 2`);

  async function planOf(work: () => Promise<unknown>) {
    const lines: string[] = [];
    let rowCount = 0;
    phone.interceptor = async ({ port, args }, proceed) => {
      expect(port, 'a list touches no file, and so makes no thumbnail').toBe('database');
      const [sql, params] = args as [string, SqlValue[]];
      const plan = await phone.sql<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
      lines.push(...plan.map(({ detail }) => detail));
      const rows = (await proceed()) as unknown[];
      rowCount += rows.length;
      return rows;
    };
    await work();
    const plan = lines.join('\n');
    // The page, the row that shows there are more, and the breadcrumb.
    expect(rowCount).toBeLessThanOrEqual(42);
    expect(plan).not.toMatch(
      /SCAN (documents|folders|listed|annotations|drafts)|TEMP B-TREE|AUTOMATIC/,
    );
    return plan;
  }

  for (const folderId of [null, 'f1']) {
    for (const filter of LIBRARY_FILTERS) {
      for (const sort of LIBRARY_SORTS) {
        const plan = await planOf(() =>
          services.library.browse({ folderId, filter, sort, limit: 40 }),
        );
        const search = plan.match(/SEARCH documents.*/g)?.at(-1);
        if (folderId || filter === 'all') expect(search).toContain('folderId=?');
        if (filter !== 'all')
          expect(search).toContain(filter === 'favorites' ? 'favoritesIn' : 'kind=?');
      }
    }
  }
  expect(await planOf(() => services.recycler.list(40))).toContain('documentsInRecycler');
});
