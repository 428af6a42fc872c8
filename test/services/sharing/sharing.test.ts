import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { createTask } from '@/utils/task';

import { fakePdf } from '../../support/fakeEngine';
import { addPdf } from '../../support/library';
import { startTestPhone, type TestPhone } from '../../support/testPhone';

async function unzipShared({ files, shared }: TestPhone) {
  const zip = await JSZip.loadAsync(await files.read(shared[0].path), { checkCRC32: true });
  const entries = Object.values(zip.files).map(async (entry) => [
    entry.unsafeOriginalName ?? entry.name,
    await entry.async('string'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test("the receiver gets one copy under the document's name, which is gone at the next start", async () => {
  const app = await startTestPhone();
  const { phone, services } = app;
  const { id } = await addPdf(app, 'Lease für Zoë');

  await Promise.all([services.sharing.shareDocument(id), services.sharing.shareDocument(id)]);

  const path = expect.stringMatching(/^cache\/share\/[\da-f-]{36}\/Lease für Zoë\.pdf$/);
  expect(phone.shared).toEqual([{ path, mimeType: 'application/pdf' }]);
  expect(phone.files.text(phone.shared[0].path)).toBe(fakePdf('Lease für Zoë'));

  await services.sharing.shareDocument(id);
  expect(phone.files.pathsIn('cache/share')).toHaveLength(2);
  await phone.restart();
  expect(phone.files.pathsIn('cache')).toEqual([]);
});

test('each way that sharing can fail has its own message, and leaves no copy', async () => {
  const app = await startTestPhone();
  const { phone } = app;
  const lease = await addPdf(app, 'Lease');
  const share = () => app.services.sharing.shareDocument(lease.id);

  phone.shareFailure = new Error('ActivityNotFoundException');
  await expect(share()).rejects.toThrow('Could not share');
  phone.freeBytes = 1;
  await expect(share()).rejects.toThrow('Not enough space');
  await phone.files.remove(lease.path);
  await expect(share()).rejects.toMatchObject({
    reason: 'The file of “Lease” is no longer on this phone.',
  });

  expect(phone.files.pathsIn('cache')).toEqual([]);
});

test('a ZIP keeps the folders, empty ones too, and holds each document once', async () => {
  const app = await startTestPhone();
  const { library, sharing } = app.services;
  const tax = await library.createFolder('Tax', null);
  const year = await library.createFolder('2025', tax.id);
  await library.createFolder('Empty', tax.id);
  const inside = await addPdf(app, 'Жанна', 'inside', year.id);
  const loose = await addPdf(app, 'Loose');
  const deleted = await addPdf(app, 'Deleted', '', tax.id);
  await app.phone.sql('UPDATE documents SET deletedAt = 1 WHERE id = ?', [deleted.id]);

  await sharing.shareAsZip('Papers', {
    documentIds: [inside.id, loose.id],
    folderIds: [year.id, tax.id],
  });

  expect(app.phone.shared).toEqual([
    { path: expect.stringMatching(/\/Papers\.zip$/), mimeType: 'application/zip' },
  ]);
  expect(await unzipShared(app.phone)).toEqual({
    'Tax/': '',
    'Tax/2025/': '',
    'Tax/2025/Жанна.pdf': fakePdf('inside'),
    'Tax/Empty/': '',
    'Loose.pdf': fakePdf('Loose'),
  });
});

test('in a ZIP, names that would meet stay apart, and none leads out of it', async () => {
  const app = await startTestPhone();
  const { id } = await app.services.library.createFolder('..', null);
  await app.services.library.createFolder('a.pdf', id);
  for (const name of ['a.pdf', 'A', `${'契'.repeat(100)}2`, `${'契'.repeat(100)}1`]) {
    await addPdf(app, name, name.slice(-1), id);
  }

  await app.services.sharing.shareAsZip('..', { folderIds: [id] });

  expect(await unzipShared(app.phone)).toEqual({
    '_/': '',
    '_/a.pdf/': '',
    '_/A (2).pdf': fakePdf('A'),
    '_/a (3).pdf': fakePdf('f'),
    [`_/${'契'.repeat(83)}.pdf`]: fakePdf('1'),
    [`_/${'契'.repeat(82)} (2).pdf`]: fakePdf('2'),
  });
});

test.each([
  ['sizeBytes = 100500000', 'A ZIP can hold up to 200 MB, and these come to 201 MB.'],
  ['pageCount = 2501', 'A ZIP can hold up to 5000 pages, and these come to 5002.'],
])('two documents with %s are refused as a ZIP, and the limit is named', async (change, reason) => {
  const app = await startTestPhone();
  const documentIds = [(await addPdf(app, 'One')).id, (await addPdf(app, 'Two')).id];
  await app.phone.sql(`UPDATE documents SET ${change}`);

  await expect(app.services.sharing.shareAsZip('Both', { documentIds })).rejects.toMatchObject({
    code: 'overLimit',
    reason: `${reason} Share fewer at a time.`,
  });
});

test('zipping one large file lets the screen run every 250 KB, also while it is being summed', async () => {
  const app = await startTestPhone();
  const text = 'abcdefghi\n'.repeat(500_000);
  const { id, sizeBytes } = await addPdf(app, 'Large', text);
  const events: (number | 'checkpoint')[] = [];
  const checkpoint = async () => void events.push('checkpoint');
  const task = { checkpoint, giveWay: checkpoint, report: (done: number) => events.push(done) };

  await app.services.sharing.shareAsZip('Large', { documentIds: [id] }, task);

  const beforeAnyOutput = events.findIndex((event) => event !== 'checkpoint');
  expect(beforeAnyOutput).toBeGreaterThan(sizeBytes / 250_000);
  expect(events).toContain(sizeBytes);
  expect((await unzipShared(app.phone))['Large.pdf'] === fakePdf(text)).toBe(true);
});

test('a cancelled ZIP is not sent and leaves nothing', async () => {
  const app = await startTestPhone();
  const { id } = await addPdf(app, 'Large', 'x'.repeat(1_000_000));
  let isCancelled = false;
  const task = createTask({
    isCancelled: () => isCancelled,
    onProgress: () => (isCancelled = true),
  });

  const sharing = app.services.sharing.shareAsZip('Large', { documentIds: [id] }, task);

  await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
  expect([app.phone.shared, app.phone.files.pathsIn('cache')]).toEqual([[], []]);
});

test('a document that is erased while it is being zipped is not sent', async () => {
  const app = await startTestPhone();
  const { id } = await addPdf(app, 'Lease');
  await app.services.whenIdle();
  app.phone.interceptor = async ({ method }, proceed) => {
    if (method === 'writeInParts') await app.services.eraser.eraseDocuments([id]);
    return proceed();
  };

  await expect(app.services.sharing.shareAsZip('All', { documentIds: [id] })).rejects.toThrow(
    'File not found',
  );
  expect([app.phone.shared, app.phone.files.stored.size]).toEqual([[], 0]);
});
