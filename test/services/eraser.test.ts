import { expect, test } from 'vitest';

import { tracesOf } from '../support/disk';
import { addPdf, exportScan, namesIn, shot } from '../support/library';
import { startTestPhone } from '../support/testPhone';
import { CONTENT, type Life, NAME } from './erasure/life';
import { editedScan } from './erasure/scansAndFiles.lives';

// Spelled out, so that a folder dropped from the app's own list is noticed.
const NATIVE_CACHES = [
  'Camera',
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'image_manager_disk_cache',
];

/** A feature that stores anything of a document or a scan adds a file of its lives. */
const LIVES = Object.values(
  import.meta.glob<Record<string, Life>>('./erasure/*.lives.ts', { eager: true, import: 'lives' }),
).flatMap((lives) => Object.entries(lives));

test.each(LIVES)('no stored byte is left of %s', async (_, live) => {
  async function liveOnce() {
    const app = await startTestPhone();
    await addPdf(app, 'Bystander');
    const erase = await live(app);
    for (const folder of NATIVE_CACHES) app.phone.files.incoming(NAME, CONTENT, `cache/${folder}`);
    return { ...app, erase };
  }
  // The search is worth something only if it finds both words when nothing is erased.
  const { phone: control } = await liveOnce();
  control.engine.stall('assembleScanPdf')();
  expect(tracesOf(control, [NAME])).toContain(`${NAME} in the database`);
  expect(tracesOf(control, [CONTENT]).join()).toContain(`${CONTENT} in data/`);

  const { phone, services, erase } = await liveOnce();
  await erase();
  await services.whenIdle();

  expect(tracesOf(phone, [NAME, CONTENT])).toEqual([]);
  expect(await namesIn(await phone.restart())).toEqual(['Bystander']);
});

test('no name is left in a library so large that SQLite has moved rows between pages', async () => {
  const app = await startTestPhone();
  const count = 1500;
  const nameOf = (number: number) => `${NAME} ${(number * 7919) % count}.`;
  const numbers = Array.from({ length: count }, (_, number) => number);
  await app.phone.sql(
    `INSERT INTO documents (id, name, nameKey, searchKey, type, path, sizeBytes, createdAt, modifiedAt, origin)
     SELECT key, value, value, value, 'pdf', 'data/documents/' || key, 1, 1, 1, 'import' FROM json_each(?)`,
    [JSON.stringify(numbers.map(nameOf))],
  );
  const erased = numbers.filter((number) => number % 4 === 0);

  await app.services.eraser.eraseDocuments(erased.map(String));

  expect(tracesOf(app.phone, erased.map(nameOf))).toEqual([]);
  expect(tracesOf(app.phone, [nameOf(1)])).toHaveLength(1);
});

test('the database keeps no log that could outlast a commit', async () => {
  const { phone } = await startTestPhone();

  expect(
    await phone.sql('SELECT * FROM pragma_journal_mode, pragma_secure_delete, pragma_temp_store'),
  ).toEqual([{ journal_mode: 'truncate', secure_delete: 1, temp_store: 2 }]);
});

test('a shot on its way in outlasts an erase, and strays go when the camera closes', async () => {
  const app = await startTestPhone();
  const { scans, eraser, holdIncoming, whenIdle } = app.services;
  const { id } = await addPdf(app, NAME);
  const { session } = await scans.start();
  const closeCamera = holdIncoming();
  const photo = shot(app.phone, 'wanted');
  shot(app.phone, 'stray');

  await eraser.eraseDocuments([id]);
  expect((await scans.addPhotos(session.id, [photo])).added).toHaveLength(1);
  closeCamera();
  await whenIdle();

  expect(tracesOf(app.phone, ['stray'])).toEqual([]);
});

test('leaving a finished scan keeps its green card, and the copy that another app is reading', async () => {
  const app = await startTestPhone();
  const { sessionId, leave } = await editedScan(app);
  const [{ id }] = await exportScan(app, sessionId, NAME, 'pdf');
  await app.services.sharing.shareDocument(id);

  leave();
  await app.services.whenIdle();

  expect(app.phone.files.pathsIn('data/scans')).toEqual([]);
  expect(app.phone.files.pathsIn('cache')).toEqual([app.phone.shared[0].path]);
  expect(await app.services.jobs.listCards()).toMatchObject([{ status: 'done' }]);
});
