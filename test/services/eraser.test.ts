import { expect, test, vi } from 'vitest';

import { tracesOf } from '../support/disk';
import { fakePdf } from '../support/fakeEngine';
import {
  addPdf,
  exportScan,
  installTool,
  namesIn,
  replacePdf,
  type Running,
  shootScan,
  shot,
} from '../support/library';
import { startTestPhone } from '../support/testPhone';

const NAME = 'Zanzibar';
const CONTENT = 'quagga';
// Spelled out, so that a folder dropped from the app's own list is noticed.
const NATIVE_CACHES = [
  'Camera',
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'image_manager_disk_cache',
];

/** Puts NAME and CONTENT everywhere that a feature can, and returns the way to erase them. */
type Life = (app: Running) => Promise<() => Promise<unknown>>;

async function editedScan(app: Running) {
  const { scans } = app.services;
  const { sessionId, pages } = await shootScan(app, `${CONTENT} 1`, `${CONTENT} 2`, `${CONTENT} 3`);
  const leave = scans.hold(sessionId);
  scans.darkroom.focus(pages[0].id);
  await app.services.whenIdle();
  await scans.retake(pages[0].id, shot(app.phone, `${CONTENT} again`));
  await scans.deletePage(pages[1].id);
  return { sessionId, leave };
}

/** A feature that stores anything of a document or a scan adds its life here. */
const LIVES: Record<string, Life> = {
  async 'a file that was added, opened, saved twice, marked and shared'(app) {
    const { library, sharing, eraser } = app.services;
    const file = app.phone.files.incoming(`${NAME}.pdf`, fakePdf(CONTENT), 'cache/DocumentPicker');
    const { id } = await library.addFile(file, null);
    await library.markOpened(id);
    await replacePdf(app, id, `${CONTENT} 2`);
    await replacePdf(app, id, `${CONTENT} 3`);
    await app.phone.sql("INSERT INTO annotations VALUES ('a', ?, 0, 'text', ?, 'red', 1)", [
      id,
      CONTENT,
    ]);
    await app.phone.sql("INSERT INTO editOps VALUES ('e', ?, 1, ?, 0)", [id, CONTENT.repeat(3000)]);
    await sharing.shareDocument(id);
    await sharing.shareAsZip('All', { documentIds: [id] });
    await app.services.whenIdle();
    return () => eraser.eraseDocuments([id]);
  },

  async 'a file that one job failed on, another is reading and a third waits for'(app) {
    const { engine } = app.phone;
    const { id } = await addPdf(app, NAME, CONTENT);
    const enqueue = () => installTool(app)(NAME, { texts: [CONTENT] }, [id]);
    engine.failures.assembleScanPdf = new Error('failed');
    await enqueue().then(app.services.whenIdle);
    engine.failures = {};
    engine.stall('assembleScanPdf');
    await enqueue().then(enqueue);
    await vi.waitFor(() => expect(app.phone.files.pathsIn('data/scratch')).toHaveLength(1));
    return () => app.services.eraser.eraseDocuments([id]);
  },

  async 'a scan that was edited, failed to export and was discarded'(app) {
    const { sessionId, leave } = await editedScan(app);
    app.phone.engine.failures.assembleScanPdf = new Error('failed');
    await expect(exportScan(app, sessionId, NAME, 'pdf')).rejects.toThrow();
    return () => app.services.scans.discard(sessionId).then(leave);
  },

  async 'a document that was scanned, exported and shared'(app) {
    const { sessionId, leave } = await editedScan(app);
    const [{ id }] = await exportScan(app, sessionId, NAME, 'pdf');
    await app.services.sharing.shareDocument(id);
    leave();
    await app.services.whenIdle();
    return () => app.services.eraser.eraseDocuments([id]);
  },
};

test.each(Object.entries(LIVES))('no stored byte is left of %s', async (_, live) => {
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
