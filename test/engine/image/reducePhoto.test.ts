import { expect, test } from 'vitest';

import { decodePixels } from '../../../dev/standins/node/photoCodec';
import { cameraJpeg, decodeJpeg, halfTransparentPng, makeJpeg } from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';

test('the finest stripes become an even grey in the working copy, not a false pattern', async () => {
  const { engine, files, takeIn } = await openRealEngine();
  const { sourcePath } = await takeIn(makeJpeg(4032, 63, (x) => Array(3).fill(x % 2 ? 255 : 0)));

  expect(await engine.reducePhoto(sourcePath, 'data/copy')).toEqual({
    widthPx: 1600,
    heightPx: 25,
  });
  const greens = decodeJpeg(await files.read('data/copy')).data.filter((_, at) => at % 4 === 1);
  expect(greens.every((green) => Math.abs(green - 128) < 40)).toBe(true);
});

test('a small photo is its own working copy', async () => {
  const { engine, files, takeIn } = await openRealEngine();
  const { sourcePath, bytes } = await takeIn(cameraJpeg());
  await engine.reducePhoto(sourcePath, 'data/copy');

  expect(await files.read('data/copy')).toEqual(bytes);
});

test("a PNG's working copy keeps its transparency", async () => {
  const { engine, files, takeIn } = await openRealEngine();
  const { sourcePath } = await takeIn(halfTransparentPng(3200, 8));
  await engine.reducePhoto(sourcePath, 'data/copy');

  const { widthPx, rgba } = decodePixels(await files.read('data/copy'));
  expect([widthPx, rgba[3], rgba.at(-1)]).toEqual([1600, 255, 0]);
});

test('a stored photo that is gone, or has lost its end, is reported as such', async () => {
  const { engine, store } = await openRealEngine();
  const cut = await store(cameraJpeg().subarray(0, -40));

  await expect(engine.reducePhoto('data/gone', 'data/copy')).rejects.toMatchObject({
    code: 'missing',
  });
  await expect(engine.reducePhoto(cut, 'data/copy')).rejects.toMatchObject({ code: 'cannotOpen' });
});
