import { expect, test } from 'vitest';

import { type Corners, WHOLE_PHOTO } from '@/domain/geometry';

import { FAKE_CORNERS } from '../../support/fakeEngine';
import { startScanning, startStalledAt } from './scanning';

const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO;
const USER_CORNERS: Corners = [[0.25, 0.25], topRight, bottomRight, bottomLeft];

test('new pages take Enhance, or else the filter that was applied to all', async () => {
  const { scans, id, pages, shot, pagesNow } = await startScanning(['one', 'two']);
  expect(pages.map(({ filter }) => filter)).toEqual(['enhance', 'enhance']);

  await Promise.all([scans.setFilterForAll(id, 'bw'), scans.setFilter(pages[1].id, 'original')]);
  await scans.addPhotos(id, [shot('three')]);
  expect((await pagesNow()).map(({ filter }) => filter)).toEqual(['bw', 'original', 'bw']);
});

test('each of five quick taps on Rotate counts', async () => {
  const { scans, pages, pagesNow } = await startScanning(['one']);
  await Promise.all(Array.from({ length: 5 }, () => scans.rotate(pages[0].id)));

  expect((await pagesNow())[0].rotation).toBe(90);
});

test('a page moves to either end, and a deleted one returns to its neighbours', async () => {
  const { scans, pages, photosNow } = await startScanning(['a', 'b', 'c', 'd']);
  await scans.deletePage(pages[2].id);
  await scans.movePage(pages[0].id, 2);
  expect(await photosNow()).toEqual(['b', 'd', 'a']);

  await scans.restorePage(pages[2].id);
  expect(await photosNow()).toEqual(['b', 'c', 'd', 'a']);

  await scans.movePage(pages[3].id, 0);
  expect(await photosNow()).toEqual(['d', 'b', 'c', 'a']);
});

test('crossed corners are refused', async () => {
  const { services, scans, pages, pagesNow } = await startScanning(['one']);
  await services.whenIdle();
  const crossed: Corners = [topLeft, topRight, bottomLeft, bottomRight];

  await expect(scans.setCorners(pages[0].id, crossed)).rejects.toMatchObject({
    reason: expect.stringContaining('cross'),
  });
  expect(await pagesNow()).toMatchObject([{ corners: FAKE_CORNERS, cropSource: 'detected' }]);
});

test("detection that ends late does not override the user's crop, but still serves Auto", async () => {
  const { services, scans, pages, goOn, pagesNow, callsTo } = await startStalledAt(
    'detectCorners',
    ['one'],
  );
  await scans.setCorners(pages[0].id, USER_CORNERS);
  goOn();
  await services.whenIdle();

  expect(await scans.findCorners(pages[0].id)).toEqual({ corners: FAKE_CORNERS, isSure: true });
  expect(await pagesNow()).toMatchObject([{ corners: USER_CORNERS, cropSource: 'user' }]);
  expect(callsTo('detectCorners')).toHaveLength(1);
});

test("the old photo's corners do not land on a retaken page", async () => {
  const { phone, services, scans, pages, shot, goOn, pagesNow } = await startStalledAt(
    'detectCorners',
    ['old'],
  );
  phone.engine.detectCorners = async () => ({ corners: USER_CORNERS, isSure: true });
  await scans.retake(pages[0].id, shot('new'));
  goOn();
  await services.whenIdle();

  expect(await pagesNow()).toMatchObject([{ corners: USER_CORNERS, cropSource: 'detected' }]);
});

test('when detection fails, the page keeps its whole photo and is flagged', async () => {
  const { services, pagesNow, exported } = await startScanning(['one'], (engine) => {
    engine.failures.detectCorners = new RangeError('Out of memory');
  });
  await services.whenIdle();

  expect(await pagesNow()).toMatchObject([{ corners: WHOLE_PHOTO, cropSource: 'unsure' }]);
  expect((await exported()).status).toBe('done');
});
