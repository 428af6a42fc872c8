import { describe, expect, test } from 'vitest';

import { WHOLE_PHOTO } from '@/domain/geometry';
import { createTask } from '@/utils/task';

import { bytesOf, halfTransparentPng, makeJpeg } from '../../../support/pictures';
import { openRealEngine } from '../../../support/realEngine';

const PAPER = [245, 245, 240];
const DESK = [120, 80, 50];
const INK = [20, 20, 20];

async function detect(bytes: Uint8Array) {
  const { engine, store } = await openRealEngine();
  return engine.detectCorners(await store(bytes), createTask());
}

const isLetterAt = (x: number, y: number) => x % 70 < 58 && (x % 9 < 2 || (x + y) % 13 < 2);

const photoOfPage = (width: number, height: number, corners: number[][]) =>
  makeJpeg(width, height, (x, y) =>
    corners.every(([fromX, fromY], index) => {
      const [toX, toY] = corners[(index + 1) % 4];
      return (toX - fromX) * (y + 0.5 - fromY) > (toY - fromY) * (x + 0.5 - fromX);
    })
      ? PAPER
      : DESK,
  );

describe('detectCorners', () => {
  // prettier-ignore
  test.each([
    ['in perspective', 1200, 1600, [[300, 280], [930, 310], [1080, 1330], [130, 1290]]],
    ['turned to the left', 1600, 1200, [[330, 330], [870, 100], [1190, 860], [650, 1090]]],
    ['in a small photo', 240, 320, [[50, 45], [195, 52], [205, 270], [35, 262]]],
  ])('places the corners of a page %s to the pixel, clockwise from the top left', async (_, width, height, truth) => {
    const { corners, isSure } = await detect(photoOfPage(width, height, truth));
    expect(isSure).toBe(true);
    corners.forEach(([x, y], index) => {
      expect(Math.hypot(x * width - truth[index][0], y * height - truth[index][1])).toBeLessThan(1);
    });
  });

  test('brings a corner that is just cut off to the border', async () => {
    // prettier-ignore
    const { corners, isSure } = await detect(photoOfPage(600, 800, [[150, -15], [560, 70], [450, 730], [40, 650]]));
    expect(isSure).toBe(true);
    expect(corners[0]).toEqual([expect.closeTo(0.25), 0]);
  });

  test('is unsure when a corner is cut off so far that the crop would lose print', async () => {
    // prettier-ignore
    const photo = photoOfPage(800, 600, [[330, -110], [740, 270], [480, 550], [70, 170]]);
    expect(await detect(photo)).toEqual({ corners: WHOLE_PHOTO, isSure: false });
  });

  test.each([
    ['a ruled table', 100],
    ['a framed box', 600],
  ])('keeps a scan with %s on it whole', async (_, cellPx) => {
    const scan = makeJpeg(800, 1130, (x, y) => {
      const isInBox = x >= 100 && x < 703 && y >= 250 && y < 853;
      const isRule = isInBox && ((x - 100) % cellPx < 3 || (y - 250) % cellPx < 3);
      const isInLine = x > 120 && x < 680 && y > 100 && y < 950 && (y + 30) % 50 < 12;
      return isRule || (isInLine && isLetterAt(x, y)) ? INK : PAPER;
    });
    expect(await detect(scan)).toEqual({ corners: WHOLE_PHOTO, isSure: true });
  });

  test('keeps a screenshot whole, with the words around its bright panel', async () => {
    const screenshot = makeJpeg(540, 1170, (x, y) => {
      const isPanel = x > 30 && x < 510 && y > 240 && y < 930;
      const isInLine = x > 60 && x < 420 && y % 90 < 22;
      return isPanel === (isInLine && isLetterAt(x, y)) ? INK : PAPER;
    });
    expect(await detect(screenshot)).toEqual({ corners: WHOLE_PHOTO, isSure: true });
  });

  test.each([
    ['one pixel', 1, 1, PAPER],
    ['a tiny picture', 9, 7, PAPER],
    ['a sliver', 1600, 2, PAPER],
    ['a long strip', 200, 1600, PAPER],
    ['a blank picture', 300, 400, PAPER],
    ['a black picture', 400, 300, [0, 0, 0]],
  ])('keeps %s whole', async (_, width, height, colour) => {
    expect((await detect(makeJpeg(width, height, () => colour))).corners).toEqual(WHOLE_PHOTO);
  });

  test('keeps a half transparent picture whole', async () => {
    expect((await detect(halfTransparentPng(320, 240))).corners).toEqual(WHOLE_PHOTO);
  });

  test('rejects a file that is no picture', async () => {
    await expect(detect(bytesOf('Dear Sir'))).rejects.toMatchObject({ code: 'cannotOpen' });
  });
});
