import { expect, test } from 'vitest';

import { DAMAGED } from '../../support/fakeEngine';
import { toBytes } from '../../support/memoryFiles';
import { endOf, exportAs, startScanning, startStalledAt, until } from './scanning';

test('an export waits for corner detection that is still running', async () => {
  const { services, scans, id, goOn, callsTo, pagesNow } = await startStalledAt('detectCorners', [
    'a',
    'b',
  ]);
  const jobId = await scans.startExport(id, exportAs('pdf'));
  await until(() => services.jobs.progressOf(jobId));
  expect(callsTo('prepareScanPage')).toEqual([]);

  goOn();
  expect(await endOf(services, jobId)).toMatchObject({
    status: 'done',
    documents: [{ name: 'Lease', pageCount: 2, origin: 'scan' }],
  });
  expect((await pagesNow()).map(({ cropSource }) => cropSource)).toEqual(['detected', 'detected']);
});

test('prepared pages are reused, but one that is not whole is made again', async () => {
  const { phone, services, callsTo, filesWith, exported, pdfPagesOf } = await startScanning([
    'a',
    'b',
  ]);
  await services.whenIdle();
  phone.files.stored.set(filesWith('enhance 0 b')[0], toBytes('%JP'));

  expect(pdfPagesOf(await exported())).toEqual(['%JPEG enhance 0 a', '%JPEG enhance 0 b']);
  expect(callsTo('prepareScanPage')).toHaveLength(3);
});

test('one page as a picture is one file, and several are numbered in a folder of that name', async () => {
  const { scans, id, shot, exported } = await startScanning(['a']);
  expect(await exported('jpeg')).toMatchObject({
    folder: null,
    documents: [{ name: 'Lease', type: 'jpeg' }],
  });

  await scans.addPhotos(id, [shot('b')]);
  const { folder, documents } = await exported('png');
  expect(folder?.name).toBe('Lease');
  expect(documents).toMatchObject(
    ['Lease 01', 'Lease 02'].map((name) => ({ name, type: 'png', folderId: folder?.id })),
  );
});

test('the longest name leaves room for its page numbers', async () => {
  const { exported } = await startScanning(['a', 'b']);
  const { documents } = await exported('jpeg', '🧾'.repeat(120));

  expect(documents.map(({ name }) => name)).toEqual(
    ['01', '02'].map((end) => `${'🧾'.repeat(117)} ${end}`),
  );
});

test('a bad name or too little space starts nothing', async () => {
  const { phone, services, scans, id } = await startScanning(['a']);
  await expect(scans.startExport(id, exportAs('pdf', 'a/b'))).rejects.toMatchObject({
    code: 'invalidName',
  });
  phone.freeBytes = 10;
  await expect(scans.startExport(id, exportAs('pdf'))).rejects.toMatchObject({
    code: 'notEnoughSpace',
  });

  expect(await services.jobs.listCards()).toEqual([]);
  expect(await scans.listUnfinished()).toHaveLength(1);
});

test('a page whose photo is gone is shown as such, and left out with a note', async () => {
  const { phone, services, scans, pages, exported, pdfPagesOf } = await startScanning([
    'a',
    'b',
    'c',
  ]);
  await services.whenIdle();
  phone.files.stored.delete(pages[1].sourcePath);
  scans.darkroom.focus(pages[1].id);
  await services.whenIdle();
  expect(scans.darkroom.picturesOf(pages[1])).toEqual({
    previews: {},
    error: expect.objectContaining({ code: 'missing' }),
  });

  const card = await exported();
  expect(pdfPagesOf(card)).toEqual(['%JPEG enhance 0 a', '%JPEG enhance 0 c']);
  expect(card.notes).toEqual(['Page 2 was left out: its photo is gone.']);
});

test('a page whose photo cannot be read fails the export by its number, and the scan stays', async () => {
  const { phone, scans, pages, exported } = await startScanning(['a', 'b']);
  phone.files.stored.set(pages[1].sourcePath, toBytes(DAMAGED));

  expect((await exported()).error?.reason).toContain('page 2');
  expect(await scans.listUnfinished()).toMatchObject([{ session: { status: 'failed' } }]);
});

test('a new export takes the place of the failed one', async () => {
  const { phone, services, exported } = await startScanning(['a']);
  phone.engine.failures.assembleScanPdf = new Error('Broken');
  expect((await exported()).status).toBe('failed');

  await exported('jpeg');
  expect(await services.jobs.listCards()).toMatchObject([{ status: 'done' }]);
});

test('progress moves page by page through sixty, and Cancel does not wait for a render', async () => {
  const texts = Array.from({ length: 60 }, (_, index) => `page ${index}`);
  const { phone, services, scans, id, letGo } = await startScanning(texts);
  letGo();
  const seen: (number | undefined)[] = [];
  let goOn = () => {};
  const jobId = await scans.startExport(id, exportAs('pdf'));
  services.changes.subscribe('progress', () => {
    const done = services.jobs.progressOf(jobId)?.done;
    if (done) seen.push(done);
    if (done === 40) goOn = phone.engine.stall('prepareScanPage');
  });
  await until(() => seen.includes(40));
  await services.jobs.cancel(jobId);

  expect(seen).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  expect(await services.jobs.listCards()).toEqual([]);
  expect(await scans.listUnfinished()).toMatchObject([{ session: { status: 'editing' } }]);
  expect(phone.files.pathsIn('data')).toHaveLength(60);
  goOn();
});

test('twenty exports queued at once each hold only their own pages', async () => {
  const { phone, services, scans, shot } = await startScanning([]);
  const markers = Array.from({ length: 20 }, (_, index) => `marker-${index}-`);
  await Promise.all(
    markers.map(async (marker, index) => {
      const { id } = (await scans.start()).session;
      await scans.addPhotos(id, [shot(marker)]);
      await scans.startExport(id, exportAs(index % 2 ? 'pdf' : 'jpeg', marker));
    }),
  );
  await services.whenIdle();

  const documents = await services.library.listDocuments({ folderId: null });
  expect(documents).toHaveLength(20);
  for (const { name, path } of documents)
    expect(phone.files.text(path).match(/marker-\d+-/g)).toEqual([name]);
});

test('a double tap on Export makes one file, and two different exports make both', async () => {
  const { services, scans, id, letGo } = await startScanning(['a']);
  const formats = ['pdf', 'pdf', 'png'] as const;
  await Promise.all(formats.map((format) => scans.startExport(id, exportAs(format, format))));
  letGo();
  await services.whenIdle();

  const documents = await services.library.listDocuments({ folderId: null });
  expect(documents.map(({ name }) => name).sort()).toEqual(['pdf', 'png']);
});

test('an export holds the photos that were still coming in when it was asked for', async () => {
  const { scans, id, shot, exported, pdfPagesOf } = await startScanning(
    ['a'],
    (engine) => (engine.delayMs = 2),
  );
  void scans.addPhotos(id, ['b', 'c'].map(shot));

  expect(pdfPagesOf(await exported())).toHaveLength(3);
});

test('an export that was killed can be retried', async () => {
  const { phone, scans, id, callsTo, pdfPagesOf } = await startScanning(['a', 'b']);
  const goOn = phone.engine.stall('assembleScanPdf');
  const jobId = await scans.startExport(id, exportAs('pdf'));
  await until(() => callsTo('assembleScanPdf').length);
  const restarted = await phone.restart();
  goOn();
  expect(await endOf(restarted, jobId)).toMatchObject({ error: { code: 'interrupted' } });

  await restarted.jobs.retry(jobId);
  expect(pdfPagesOf(await endOf(restarted, jobId))).toEqual([
    '%JPEG enhance 0 a',
    '%JPEG enhance 0 b',
  ]);
  expect(await restarted.scans.get(id)).toBeNull();
});
