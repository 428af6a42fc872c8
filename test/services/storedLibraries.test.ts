import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { createEngine } from '@/engine/createEngine';

import { createNodeEnginePorts } from '../../dev/standins/node/ports';
import { marksOn } from '../support/marks';
import { createPhoneWith } from '../support/testPhone';

/** A fixture is a library as a release left it, so it is never made again or edited. */
async function startOn(fixture: string) {
  const root = await fs.mkdtemp(join(tmpdir(), 'deckle-'));
  onTestFinished(() => fs.rm(root, { recursive: true, force: true }));
  await fs.cp(join('test/fixtures', fixture), root, { recursive: true });
  const ports = await createNodeEnginePorts(root);
  const phone = createPhoneWith(ports.files, (files) => createEngine({ ...ports, files }));
  phone.database.bytes = await ports.files.read('data/SQLite/deckle.db');
  const services = await phone.restart();
  await services.whenIdle();
  return { phone, ...services };
}

test('a library of format 1 opens whole', async () => {
  const { phone, notices, settings, library, scans, jobs, whenIdle } =
    await startOn('library-format-1');

  expect(notices).toEqual([]);
  expect(await settings.read()).toMatchObject({
    theme: 'dark',
    retentionDays: 90,
    defaultExport: 'png',
  });

  const [home] = await library.listFolders(null);
  const [year] = await library.listFolders(home.id);
  expect([home, year]).toMatchObject([
    { name: 'Home', itemCount: 1 },
    { name: '2026', itemCount: 1 },
  ]);
  const [lease] = await library.listDocuments({ folderId: year.id });
  const [picture] = await library.recents();
  const [{ id }] = await phone.sql<{ id: string }>('SELECT id FROM documents WHERE deletedAt');
  const documents = [lease, picture, (await library.getDocument(id))!];
  expect(documents).toMatchObject([
    { name: 'Lease', type: 'pdf', pageCount: 2, origin: 'scan' },
    { name: 'Zoë’s 港', type: 'png', isFavorite: true, folderId: null },
    { name: 'Old', type: 'jpeg', folderId: home.id },
  ]);
  for (const { path, thumbnailPath, type, pageCount, sizeBytes } of documents) {
    expect(await phone.engine.inspect(path)).toEqual({ type, pageCount, warning: null });
    expect(await phone.files.sizeOf(path)).toBe(sizeBytes);
    expect(await phone.engine.inspect(thumbnailPath!)).toMatchObject({ warning: null });
  }

  const [unfinished] = await scans.listUnfinished();
  expect(unfinished.pages).toMatchObject([
    { filter: 'bw', rotation: 0, cropSource: 'user' },
    { filter: 'enhance', rotation: 90 },
  ]);
  expect(unfinished.pages[0].corners.join(' ')).toBe('0.1,0.2 0.9,0.1 0.8,0.9 0.2,0.8');

  const [killed, done] = await jobs.listCards();
  expect(done).toMatchObject({ status: 'done', documents: [lease] });
  expect(killed).toMatchObject({ status: 'failed', title: 'Receipts' });
  await jobs.retry(killed.id).then(whenIdle);
  expect((await jobs.getCard(killed.id))?.documents).toMatchObject([
    { name: 'Receipts', pageCount: 2 },
  ]);
});

test('a library of format 4 opens whole, with its draft, and gains thumbnails and searchable text', async () => {
  const { phone, ...services } = await startOn('library-format-4');
  const { notices, library, marks, history, signatures, office } = services;

  expect(notices).toEqual([]);
  const [lease, notes, letter] = await library.listDocuments({ folderId: null });
  expect([lease, notes, letter]).toMatchObject([
    { name: 'Lease', pageCount: 2, hasDraft: true },
    { name: 'Notes', type: 'txt' },
    { name: 'Lease (2)', type: 'docx', thumbnailPath: expect.any(String) },
  ]);
  expect(await (await office.open(letter.id, 'docx')).save()).toBe(false);
  expect(
    (await library.browse({ folderId: null, search: 'deposit', searchesText: true })).items,
  ).toMatchObject([{ name: 'Lease' }, { name: 'Lease (2)' }]);
  expect(await signatures.list()).toHaveLength(1);
  expect(await marks.readingPlace(lease.id)).toBe(1.25);

  await history.redo(lease.id);
  expect(await marksOn(services, lease.id)).toEqual(['saved', 'signature', 'unkept', 'undone']);
  await history.discard(lease.id);
  expect(await marksOn(services, lease.id)).toEqual(['saved', 'signature']);
  await services.sharing.shareDocument(lease.id);
  expect(await phone.engine.inspect(phone.shared[0].path)).toMatchObject({ pageCount: 2 });
  await history.clearDrafts([lease.id]);
  expect(await marksOn(services, lease.id)).toEqual(['saved']);
});
