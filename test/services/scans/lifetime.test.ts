import { expect, test } from 'vitest';

import { WHOLE_PHOTO } from '@/domain/geometry';

import { endOf, exportAs, startScanning, startStalledAt, until } from './scanning';

const outsideTheLibrary = (paths: string[]) =>
  paths.filter((path) => !/^data\/(documents|thumbnails)/.test(path));

test("a done scan's photos stay while it is on screen, and are erased when it is let go", async () => {
  const { services, scans, id, letGo, exported, photosNow, filesWith } = await startScanning([
    'secret',
  ]);
  await exported();
  letGo();
  const letGoAgain = scans.hold(id);
  await services.whenIdle();
  expect(await photosNow()).toEqual(['secret']);

  letGoAgain();
  await services.whenIdle();
  expect(outsideTheLibrary(filesWith('secret'))).toEqual([]);
  expect(await services.jobs.listCards()).toMatchObject([{ status: 'done' }]);
});

test('a done scan that was on screen at a kill is erased at the next start', async () => {
  const { phone, exported, filesWith } = await startScanning(['secret']);
  await exported();
  await (await phone.restart()).whenIdle();

  expect(outsideTheLibrary(filesWith('secret'))).toEqual([]);
});

test('a done scan is unfinished again once it is changed, not by being shown', async () => {
  const { services, scans, id, pages, letGo, exported } = await startScanning(['a']);
  await exported();
  expect(await scans.listUnfinished()).toEqual([]);

  await scans.markEditing(id);
  expect(await scans.listUnfinished()).toEqual([]);

  await scans.rotate(pages[0].id);
  letGo();
  await services.whenIdle();
  expect(await scans.listUnfinished()).toHaveLength(1);
});

test('a page that is added during an export is not erased with it', async () => {
  const { phone, services, scans, id, shot, letGo, callsTo, photosNow } = await startScanning([
    'a',
  ]);
  const goOn = phone.engine.stall('assembleScanPdf');
  const jobId = await scans.startExport(id, exportAs('pdf'));
  await until(() => callsTo('assembleScanPdf').length);
  await scans.addPhotos(id, [shot('late')]);
  letGo();
  goOn();

  expect((await endOf(services, jobId)).status).toBe('done');
  expect(await photosNow()).toEqual(['a', 'late']);
});

test('a deleted page is erased once Undo is out of reach', async () => {
  const { services, scans, pages, letGo, filesWith, photosNow } = await startScanning([
    'kept',
    'secret',
  ]);
  await services.whenIdle();
  await scans.deletePage(pages[1].id);
  letGo();
  await services.whenIdle();

  expect(filesWith('secret')).toEqual([]);
  expect(await photosNow()).toEqual(['kept']);
});

test('a discard leaves nothing of a step that was still writing', async () => {
  const { phone, scans, id, goOn, filesWith } = await startStalledAt('reducePhoto', ['secret']);
  let finishWrite: (() => void) | undefined;
  phone.interceptor = async ({ method }, proceed) => {
    if (method === 'write') await new Promise<void>((resolve) => (finishWrite = resolve));
    return proceed();
  };
  goOn();
  await until(() => finishWrite);
  const discarding = scans.discard(id);
  await until(() => filesWith('secret').length === 0);
  finishWrite?.();
  await discarding;

  expect([...phone.files.stored.keys()]).toEqual([]);
});

test('after deleting the only page, a restart finds no scan and no file', async () => {
  const { phone, scans, pages } = await startScanning(['only']);
  await scans.deletePage(pages[0].id);
  const restarted = await phone.restart();
  expect(await restarted.scans.listUnfinished()).toEqual([]);

  await restarted.whenIdle();
  expect([...phone.files.stored.keys()]).toEqual([]);
  expect(await phone.sql('SELECT id FROM scanSessions')).toEqual([]);
});

test.each(['{', 'null', '[[0,0]]', '[1,2,3,4]'])(
  'a page whose row is damaged, with corners %s, keeps its photo and still exports',
  async (corners) => {
    const { phone, id, pagesNow } = await startScanning(['a']);
    phone.kill();
    await phone.sql("UPDATE scanPages SET corners = ?, rotation = 45, filter = 'sepia'", [corners]);
    await phone.sql("UPDATE scanSessions SET status = 'lost'");
    const restarted = await phone.start();

    expect(await pagesNow(restarted)).toMatchObject([
      { corners: WHOLE_PHOTO, cropSource: 'unsure', rotation: 0, filter: 'enhance' },
    ]);
    const jobId = await restarted.scans.startExport(id, exportAs('pdf'));
    expect((await endOf(restarted, jobId)).status).toBe('done');
    expect(await restarted.scans.listUnfinished()).toEqual([]);
  },
);
