import { afterEach, expect, test, vi } from 'vitest';

import { WHOLE_PHOTO } from '@/domain/geometry';
import { nextTurn } from '@/utils/task';

import { exportAs, startScanning, startStalledAt, until } from './scanning';

afterEach(() => vi.useRealTimers());

test('the focused page comes first, then thumbnails from there outward, then full pages', async () => {
  const { phone, services, scans, pages } = await startScanning(['a', 'b', 'c']);
  const written: string[] = [];
  phone.interceptor = ({ method, args }, proceed) => {
    if (method === 'write') written.push(new TextDecoder().decode(args[1] as Uint8Array));
    return proceed();
  };
  scans.darkroom.focus(pages[1].id);
  await services.whenIdle();

  expect(written.map((text) => text.replace('%JPEG ', ''))).toEqual([
    ...['b', 'enhance b', 'original b', 'grayscale b', 'bw b'],
    ...['c', 'enhance c', 'a', 'enhance a'],
    ...['enhance 0 a', 'enhance 0 b', 'enhance 0 c'],
  ]);
  expect(phone.engine.mostAtOnce).toBe(1);
});

test('a filter tap or a turn finds its preview ready, and only the full page is made again', async () => {
  const { services, scans, pages, callsTo, filesWith } = await startScanning(['one']);
  scans.darkroom.focus(pages[0].id);
  await services.whenIdle();
  const before = scans.darkroom.picturesOf(pages[0]);

  await scans.setFilter(pages[0].id, 'bw');
  await scans.rotate(pages[0].id);
  expect(scans.darkroom.picturesOf(pages[0])).toEqual(before);

  await services.whenIdle();
  expect(callsTo('previewScanPage')).toHaveLength(1);
  expect(filesWith('enhance 0 one')).toEqual([]);
  expect(filesWith('bw 90 one')).toHaveLength(1);
});

test('a new crop erases the previews and the full page of the old one', async () => {
  const { phone, services, scans, pages } = await startScanning(['one']);
  await services.whenIdle();
  const before = phone.files.pathsIn('cache');
  await scans.setCorners(pages[0].id, WHOLE_PHOTO);
  await services.whenIdle();

  const after = phone.files.pathsIn('cache');
  const { workingCopy } = scans.darkroom.picturesOf(pages[0]);
  expect(after).toHaveLength(before.length);
  expect(after.filter((path) => before.includes(path))).toEqual([workingCopy?.path]);
});

test('a render stops when its page or the likely output changes', async () => {
  const { services, scans, id, pages, goOn, callsTo, filesWith } = await startStalledAt(
    'prepareScanPage',
    ['one'],
  );
  await scans.rotate(pages[0].id);
  await until(() => callsTo('prepareScanPage').length === 2);
  scans.darkroom.setOutput(id, exportAs('png').output);
  await until(() => callsTo('prepareScanPage').length === 3);
  goOn();
  await services.whenIdle();

  expect(filesWith('0 one')).toEqual(filesWith('%PNG enhance 90 one'));
  expect(filesWith('0 one')).toHaveLength(1);
});

test('previews overtake a long render, which then goes on where it was', async () => {
  const { services, scans, pages, goOn, callsTo } = await startStalledAt('prepareScanPage', [
    'a',
    'b',
  ]);
  scans.darkroom.focus(pages[1].id);
  await until(() => scans.darkroom.picturesOf(pages[1]).previews.bw);
  goOn();
  await services.whenIdle();

  expect(callsTo('prepareScanPage').map(({ path }) => path)).toEqual(
    pages.map(({ sourcePath }) => sourcePath),
  );
});

test('work waits while a finger is down, and goes on even if the touch-up is lost', async () => {
  const { scans, pages, callsTo } = await startScanning(['one']);
  const sleep = setTimeout;
  vi.useFakeTimers();
  scans.darkroom.setTouching(true);
  await new Promise((resolve) => sleep(resolve, 20));
  await vi.advanceTimersByTimeAsync(3000);
  expect(callsTo('reducePhoto')).toEqual([]);

  await vi.advanceTimersByTimeAsync(7000);
  expect(scans.darkroom.picturesOf(pages[0]).previews.enhance).toBeDefined();
});

test('what the system takes from the cache is made again', async () => {
  const { phone, services, scans, pages, emptyCache, exported, pdfPagesOf } = await startScanning([
    'a',
    'b',
  ]);
  await services.whenIdle();
  emptyCache();
  scans.darkroom.focus(pages[0].id);
  await scans.setFilter(pages[1].id, 'bw');
  await services.whenIdle();

  const [first, second] = pages.map((page) => scans.darkroom.picturesOf(page).previews);
  expect(
    [first.enhance, second.bw].map((picture) => picture && phone.files.text(picture.path)),
  ).toEqual(['%JPEG enhance a', '%JPEG bw b']);

  emptyCache();
  expect(pdfPagesOf(await exported())).toEqual(['%JPEG enhance 0 a', '%JPEG bw 0 b']);
});

test('a preview that fails shows its error, and is tried again only when its page is focused', async () => {
  const { phone, services, scans, pages, callsTo } = await startScanning(['one'], (engine) => {
    engine.failures.previewScanPage = new Error('No surface');
  });
  await services.whenIdle();
  expect(scans.darkroom.picturesOf(pages[0]).error?.message).toBe('Something went wrong');
  expect(callsTo('previewScanPage')).toHaveLength(1);

  phone.engine.failures = {};
  scans.darkroom.focus(pages[0].id);
  await services.whenIdle();
  expect(scans.darkroom.picturesOf(pages[0])).toMatchObject({
    error: undefined,
    previews: { enhance: {} },
  });
});

test('no full page is made on a guess when space is tight, or for a scan that is off screen', async () => {
  const { phone, services, callsTo, pagesNow } = await startScanning(['a', 'b']);
  phone.freeBytes = 50e6;
  await services.whenIdle();
  expect(callsTo('prepareScanPage')).toEqual([]);

  phone.freeBytes = Infinity;
  const restarted = await phone.restart();
  await restarted.whenIdle();
  const [cover] = await pagesNow(restarted);
  expect(phone.engine.calls.map(({ method }) => method)).toEqual([
    'reducePhoto',
    'previewScanPage',
  ]);
  expect(restarted.scans.darkroom.picturesOf(cover).previews.enhance).toBeDefined();
  expect(phone.files.pathsIn('cache')).toHaveLength(2);
});

test('the size estimate is exact for prepared pages, and learns from them for the other size', async () => {
  const { services, scans, id } = await startScanning(['a', 'b'], (engine) => {
    engine.estimateScanPage = (_page, { size }) => (size === 'full' ? 1000 : 500);
  });
  const scan = (await scans.get(id))!;
  const estimates = () =>
    (['full', 'email'] as const).map((size) =>
      scans.darkroom.estimateBytes(scan, { format: 'pdf', size }),
    );
  expect(estimates()).toEqual([2000, 1000]);

  await services.whenIdle();
  const pageBytes = '%JPEG enhance 0 a'.length;
  expect(estimates()).toEqual([2 * pageBytes, pageBytes]);
});

test('a render takes no slice between the queries of an edit or of the Export tap', async () => {
  let sliceCount = 0;
  let isEndless = true;
  const { phone, scans, id, pages } = await startScanning(['a', 'b'], (engine) => {
    const { prepareScanPage } = engine;
    engine.prepareScanPage = async (page, output, target, task) => {
      for (; isEndless; sliceCount++) await task.giveWay();
      return prepareScanPage(page, output, target, task);
    };
  });
  await until(() => sliceCount > 0);
  phone.interceptor = (_step, proceed) => nextTurn().then(proceed);

  const before = sliceCount;
  await scans.rotate(pages[1].id);
  await scans.get(id);
  await scans.startExport(id, exportAs('pdf'));
  expect(sliceCount).toBe(before);
  isEndless = false;
});
