import { expect, test } from 'vitest';

import { type Corners, fitWithin, isValidCrop, WHOLE_PHOTO } from '@/domain/geometry';

const shape = (points: string) =>
  points.split(' ').map((point) => point.split(',').map(Number)) as unknown as Corners;

test.each([
  ['the whole photo', WHOLE_PHOTO],
  ['a tilted page', shape('.3,.1 .9,.3 .7,.9 .1,.7')],
  ['a narrow receipt', shape('.48,0 .52,0 .52,1 .48,1')],
])('%s is a valid crop', (_, corners) => expect(isValidCrop(corners)).toBe(true));

test.each([
  ['a crossed shape', '0,0 1,0 0,1 1,1'],
  ['a dented shape', '0,0 1,0 .3,.3 0,1'],
  ['a mirrored shape', '0,0 0,1 1,1 1,0'],
  ['a shape with two corners in one place', '0,0 0,0 1,1 0,1'],
  ['a sliver', '0,.5 1,.5 1,.505 0,.505'],
  ['a shape that leaves the photo', '-.1,0 1,0 1,1 0,1'],
  ['a shape with no number for a corner', 'x,0 1,0 1,1 0,1'],
])('%s is no crop', (_, points) => expect(isValidCrop(shape(points))).toBe(false));

test('fitting reduces a large picture, keeps a small one, and never loses a side', () => {
  const fit = (widthPx: number, heightPx: number) =>
    Object.values(fitWithin({ widthPx, heightPx }, 1600));
  expect(fit(3000, 4000)).toEqual([1200, 1600]);
  expect(fit(640, 480)).toEqual([640, 480]);
  expect(fit(60_000, 2)).toEqual([1600, 1]);
});
