import { expect, test } from 'vitest';

import { DAMAGED } from '../../support/fakeEngine';
import { startScanning, startStalledAt, until } from './scanning';

const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `page ${index + 1}`);

test('ten shots are offered again in order, after leaving the screen and after a kill', async () => {
  const { phone, services, letGo, emptyCache, photosNow } = await startScanning(numbered(10));
  letGo();
  await services.whenIdle();
  expect(await services.scans.listUnfinished()).toHaveLength(1);

  emptyCache();
  const restarted = await phone.restart();
  await restarted.whenIdle();
  expect(await restarted.scans.listUnfinished()).toHaveLength(1);
  expect(await photosNow(restarted)).toEqual(numbered(10));
});

test('a shot is in lasting storage when it is counted, whatever the darkroom is doing', async () => {
  const { phone, scans, id, shot, goOn, filesWith, photosNow } = await startStalledAt(
    'prepareScanPage',
    ['first'],
  );
  scans.darkroom.setTouching(true);
  const { added } = await scans.addPhotos(id, [shot('second')]);

  expect(filesWith('second')).toEqual([added[0].sourcePath]);
  expect(added[0]).toMatchObject({ order: 1, sourcePath: expect.stringMatching(/^data\//) });
  expect(await photosNow(await phone.restart())).toEqual(['first', 'second']);
  goOn();
});

test('forty picked photos are decoded one at a time, with progress', async () => {
  const { phone, scans, id, shot } = await startScanning([], (engine) => (engine.delayMs = 1));
  const other = await scans.start();
  const progress: number[] = [];
  await Promise.all([
    scans.addPhotos(id, numbered(40).map(shot), (done) => progress.push(done)),
    scans.addPhotos(other.session.id, numbered(5).map(shot)),
  ]);

  expect(phone.engine.mostAtOnce).toBe(1);
  expect(progress).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  phone.kill();
});

test('a bad file is named, and the others stay', async () => {
  const { scans, id, shot, photosNow, filesWith } = await startScanning([]);
  const { rejected } = await scans.addPhotos(id, ['one', DAMAGED, 'two'].map(shot));

  expect(rejected).toMatchObject([{ name: `${DAMAGED}.jpg`, error: { code: 'cannotOpen' } }]);
  expect(await photosNow()).toEqual(['one', 'two']);
  expect(filesWith(DAMAGED)).toEqual([]);
});

test('the 501st page is refused by name of the limit, also when it comes back by Undo', async () => {
  const { phone, scans, id, pages, shot, callsTo } = await startScanning(['first']);
  await phone.sql(`
    WITH RECURSIVE more (n) AS (SELECT 1 UNION SELECT n + 1 FROM more WHERE n < 498)
    INSERT INTO scanPages SELECT id || n, sessionId, n, sourcePath || n, sourceWidthPx,
      sourceHeightPx, corners, cropSource, rotation, filter, NULL FROM scanPages, more`);
  const { added, rejected } = await scans.addPhotos(id, ['last', 'too many'].map(shot));

  expect(added).toHaveLength(1);
  expect(rejected[0].error).toMatchObject({
    code: 'overLimit',
    reason: expect.stringContaining('500'),
  });
  expect(callsTo('takePhotoIn')).toHaveLength(2);

  await scans.deletePage(pages[0].id);
  await scans.addPhotos(id, [shot('in its place')]);
  await expect(scans.restorePage(pages[0].id)).rejects.toMatchObject({ code: 'overLimit' });
  phone.kill();
});

test('erasing another scan does not take photos that wait their turn', async () => {
  const { phone, scans, id, shot, photosNow } = await startScanning([]);
  const goOn = phone.engine.stall('takePhotoIn');
  const adding = scans.addPhotos(id, numbered(3).map(shot));
  await scans.discard((await scans.start()).session.id);
  goOn();

  expect((await adding).rejected).toEqual([]);
  expect(await photosNow()).toEqual(numbered(3));
});

test('discarding a scan while photos come in leaves none of them', async () => {
  const { phone, services, scans, id, shot, callsTo, filesWith } = await startScanning([]);
  const goOn = phone.engine.stall('takePhotoIn');
  const adding = scans.addPhotos(id, numbered(3).map(shot));
  await until(() => callsTo('takePhotoIn').length);
  await scans.discard(id);
  goOn();

  expect(await adding).toEqual({ added: [], rejected: [] });
  await services.whenIdle();
  expect(filesWith('page')).toEqual([]);
});

test('a retake keeps the place and the filter, and a bad one keeps the old photo', async () => {
  const { scans, pages, shot, pagesNow, photosNow } = await startScanning(['one', 'two']);
  await scans.setFilter(pages[0].id, 'bw');
  await scans.rotate(pages[0].id);

  await expect(scans.retake(pages[0].id, shot(DAMAGED))).rejects.toMatchObject({
    code: 'cannotOpen',
  });
  expect(await photosNow()).toEqual(['one', 'two']);

  await scans.retake(pages[0].id, shot('again'));
  expect(await photosNow()).toEqual(['again', 'two']);
  expect((await pagesNow())[0]).toMatchObject({ id: pages[0].id, filter: 'bw', rotation: 0 });
});

test('Undo of a retake brings back the photo before it, as it was turned, and erases the new one', async () => {
  const { phone, services, scans, pages, shot, pagesNow, photosNow, filesWith } =
    await startScanning(['one', 'two']);
  await scans.retake(pages[0].id, shot('sharp'));
  await scans.rotate(pages[0].id);
  await scans.retake(pages[0].id, shot('thumb'));
  // A later write forgets the files that have reached the disk.
  phone.nowMs += 3_600_000;
  await scans.retake(pages[1].id, shot('other'));

  await scans.undoRetake(pages[0].id);
  await services.whenIdle();

  expect((await pagesNow())[0]).toMatchObject({ id: pages[0].id, rotation: 90 });
  expect(filesWith('thumb')).toEqual([]);
  expect(await photosNow(await phone.restart())).toEqual(['sharp', 'other']);
});

test('a pick that a kill cuts short is remembered, until more photos are added', async () => {
  const { phone, scans, id, shot, callsTo } = await startScanning([]);
  void scans.addPhotos(
    id,
    numbered(5).map(shot),
    (done) => done === 2 && phone.engine.stall('takePhotoIn'),
  );
  await until(() => callsTo('takePhotoIn').length === 3);

  const restarted = (await phone.restart()).scans;
  expect(await restarted.get(id)).toMatchObject({
    session: { photosNotAdded: 3 },
    pages: [{}, {}],
  });

  await restarted.addPhotos(id, ['page 3', DAMAGED].map(shot));
  expect((await restarted.get(id))?.session.photosNotAdded).toBe(0);
});
