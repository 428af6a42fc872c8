import { describe, expect, test, vi } from 'vitest';

import { MIGRATIONS } from '@/db/migrations';

import { expectRowsAndFilesToMatch } from '../support/disk';
import { fakePdf } from '../support/fakeEngine';
import { addPdf, exportScan, namesIn, shootScan } from '../support/library';
import { toBytes } from '../support/memoryFiles';
import { startTestPhone, type TestPhone } from '../support/testPhone';

const PAGE_BYTES = 4096;
const ORPHAN = 'data/documents/orphan.pdf';

/** A phone with the app closed, a document, and files that any start would sweep. */
async function createUsedPhone() {
  const app = await startTestPhone();
  const lease = await addPdf(app, 'Lease');
  await app.services.whenIdle();
  await (await app.phone.restart()).sharing.shareDocument(lease.id);
  app.phone.kill();
  app.phone.files.stored.set(ORPHAN, toBytes('half a fi'));
  return { phone: app.phone, lease };
}

const startSettled = async (phone: TestPhone) => {
  const services = await phone.restart();
  await services.whenIdle();
  return services;
};

async function pageOf(phone: TestPhone, name: string) {
  const [{ rootpage }] = await phone.sql<{ rootpage: number }>(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [name],
  );
  phone.kill();
  return phone.database.bytes.subarray((rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES);
}

test.each<[string, string, (phone: TestPhone) => unknown]>([
  ['is no database', 'libraryUnreadable', ({ database }) => database.bytes.fill(7, 0, 100)],
  [
    'is cut short',
    'libraryUnreadable',
    ({ database }) => (database.bytes = database.bytes.slice(0, 3 * PAGE_BYTES)),
  ],
  [
    'has lost its documents table',
    'libraryUnreadable',
    async (phone) => (await pageOf(phone, 'documents')).fill(7),
  ],
  [
    'has tables but no format',
    'libraryUnreadable',
    (phone) => phone.sql('PRAGMA user_version = 0'),
  ],
  [
    'is from a newer release',
    'libraryTooNew',
    (phone) => phone.sql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  ],
])('a database that %s is refused, and not a byte is touched', async (_, code, damage) => {
  const { phone } = await createUsedPhone();
  await damage(phone);
  phone.kill();
  const [database, files] = [Buffer.from(phone.database.bytes), new Map(phone.files.stored)];
  const calls: string[] = [];
  phone.interceptor = ({ method, args }, proceed) => (
    calls.push(`${args[0] ?? method}`),
    proceed()
  );

  await expect(phone.start()).rejects.toMatchObject({ code });

  for (const call of calls) expect(call).toMatch(/^(PRAGMA user_version$|SELECT |close$)/);
  phone.kill();
  expect(database.equals(phone.database.bytes)).toBe(true);
  expect(phone.files.stored).toEqual(files);
});

describe('recovery', () => {
  async function deleteEveryRow(phone: TestPhone) {
    const tables = await phone.sql<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) await phone.sql(`DELETE FROM ${name}`);
  }

  test.each<[string, (phone: TestPhone) => unknown]>([
    ['file is deleted or emptied', ({ database }) => (database.bytes = new Uint8Array())],
    ['loses every row', deleteEveryRow],
  ])(
    'when the database %s, every document and scan photo returns in Recovered',
    async (_, lose) => {
      const { phone } = await createUsedPhone();
      const earlier = await startSettled(phone);
      const { session } = await earlier.scans.start();
      await earlier.scans.addPhotos(session.id, [phone.files.incoming('a.png', '%PNG page')]);
      phone.kill();
      phone.files.stored.set(ORPHAN, toBytes('half a fi'));
      await lose(phone);

      expect((await startSettled(phone)).notices).toEqual([expect.stringContaining('“Recovered”')]);

      const { library, notices } = await startSettled(phone);
      const folders = await library.listFolders(null);
      expect([folders, notices]).toMatchObject([[{ name: 'Recovered' }], []]);
      const documents = await library.listDocuments({ folderId: folders[0].id });
      expect(
        documents.map((found) => ({ ...found, text: phone.files.text(found.path) })),
      ).toMatchObject([
        { name: 'Document 1', type: 'pdf', pageCount: 1, warning: null, text: fakePdf('Lease') },
        { name: 'Document 2', type: 'pdf', warning: 'It is damaged, or was never fully saved.' },
        { name: 'Scan photo 3', type: 'png', text: '%PNG page' },
      ]);
      await expectRowsAndFilesToMatch(phone);
    },
  );

  test('a fresh install has no Recovered folder and nothing to tell', async () => {
    const { services } = await startTestPhone();
    expect([await services.library.listFolders(null), services.notices]).toEqual([[], []]);
  });

  test('an export that a power cut tore is offered for Retry, and the retry makes it', async () => {
    const app = await startTestPhone();
    const { phone } = app;
    const { sessionId } = await shootScan(app, 'page');
    const services = await phone.restart();
    services.scans.hold(sessionId);
    const [torn] = await exportScan({ phone, services }, sessionId, 'Lease', 'pdf');
    await services.jobs.dismiss((await services.jobs.listCards())[0].id);
    phone.files.stored.set(torn.path, new Uint8Array());

    const after = await startSettled(phone);

    expect(after.notices).toEqual([expect.stringContaining('“Lease” was not fully saved')]);
    const [card] = await after.jobs.listCards();
    expect([card.status, await namesIn(after)]).toEqual(['failed', []]);
    await after.jobs.retry(card.id).then(after.whenIdle);
    expect(await namesIn(after)).toEqual(['Lease']);
  });

  test('when a power cut tore one of several outputs, the whole ones stay and the user is told', async () => {
    const app = await startTestPhone();
    const { sessionId } = await shootScan(app, 'one', 'two');
    const [whole, torn] = await exportScan(app, sessionId, 'Lease', 'jpeg');
    await app.phone.files.remove(torn.path);

    const services = await startSettled(app.phone);

    expect(await namesIn(services, whole.folderId)).toEqual(['Lease 01']);
    expect(services.notices).toEqual([expect.stringContaining('“Lease 02” was not fully saved')]);
    await expectRowsAndFilesToMatch(app.phone);
  });
});

describe('the sweep', () => {
  test('removes what no row owns, and nothing outside its own folders', async () => {
    const { phone, lease } = await createUsedPhone();
    const foreign = ['data/SQLite/deckle.db', 'cache/ExponentAsset-1.ttf'] as const;
    for (const path of foreign) phone.files.stored.set(path, toBytes('theirs'));

    await startSettled(phone);

    const thumbnail = expect.stringContaining('data/thumbnails/');
    const text = expect.stringContaining('data/texts/');
    expect([...phone.files.stored.keys()]).toEqual([lease.path, thumbnail, text, ...foreign]);
  });

  test('spares a file that is written but not yet committed', async () => {
    const { phone, lease } = await createUsedPhone();
    const services = await phone.start();

    const saved = await services.library.replaceFile(lease.id, async (target) => {
      await phone.files.write(target, toBytes(fakePdf('new')));
      expect(phone.files.stored.has(ORPHAN)).toBe(true);
      await vi.waitFor(() => expect(phone.files.stored.has(ORPHAN)).toBe(false));
    });

    expect(phone.files.text(saved.path)).toBe(fakePdf('new'));
  });

  test('removes nothing on the word of a damaged index', async () => {
    const { phone, lease } = await createUsedPhone();
    const index = await pageOf(phone, 'sqlite_autoindex_documents_2');
    const at = Buffer.from(index).indexOf(lease.path);
    expect(at).toBeGreaterThan(0);
    index[at + lease.path.length - 1] ^= 1;

    await startSettled(phone);

    expect(phone.files.text(lease.path)).toBe(fakePdf('Lease'));
  });
});

test('bad rows in every table and a missing file stop neither the start nor the good rows', async () => {
  const app = await startTestPhone();
  const { phone } = app;
  const [good, missing, odd] = [
    await addPdf(app, 'Good'),
    await addPdf(app, 'Missing'),
    await addPdf(app, 'Odd'),
  ];
  const loop = await app.services.library.createFolder('Loop', null);
  await shootScan(app, 'page');
  await startSettled(phone);
  phone.kill();
  await phone.files.remove(missing.path);
  await phone.sql(
    "UPDATE documents SET type = 'constructor', path = 'data/documents' WHERE id = ?",
    [odd.id],
  );
  await phone.sql('UPDATE folders SET parentId = id');
  await phone.sql("UPDATE scanPages SET corners = '{', filter = 7");
  await phone.sql(
    "INSERT INTO freshFiles VALUES (NULL, 'data/', 'x', 'y', 'data/documents/..', '{')",
  );
  await phone.sql(`
    INSERT INTO jobs (id, kind, title, inputIds, params, status, outputIds, notes, createdAt) VALUES
    ('a', 'export', 'A', '{', '{', 'running', '7', '[{}]', 1), ('b', 'juggle', 'B', '[]', '', '?', '[]', '[]', 2)`);

  const services = await startSettled(phone);

  const { library, jobs, scans, eraser } = services;
  expect(await namesIn(services)).toEqual(['Odd', 'Missing', 'Good']);
  expect((await library.getDocument(odd.id))?.warning).toBe('Its entry in the library is damaged.');
  expect(await library.breadcrumb(loop.id)).toHaveLength(1);
  expect(await scans.listUnfinished()).toHaveLength(1);
  expect(await jobs.listCards()).toMatchObject([
    { status: 'failed' },
    { status: 'failed', notes: [] },
  ]);
  for (const id of ['a', 'b'])
    await expect(jobs.retry(id)).rejects.toMatchObject({ name: 'AppError' });

  await eraser.eraseDocuments([odd.id, missing.id]);
  expect(phone.files.text(good.path)).toBe(fakePdf('Good'));
});
