import { expect, test } from 'vitest';

import { dragHandle, HANDLE_COUNT, turnCorners } from '@/domain/cropHandles';
import { type Corners, WHOLE_PHOTO } from '@/domain/geometry';

const TILTED: Corners = [
  [0.375, 0.25],
  [0.625, 0.25],
  [0.875, 0.75],
  [0.125, 0.75],
];

test('a corner follows the finger and stops at the edge of the photo', () => {
  expect(dragHandle(TILTED, 0, [-0.125, 0.125])?.[0]).toEqual([0.25, 0.375]);
  expect(dragHandle(TILTED, 2, [3, 3])?.[2]).toEqual([1, 1]);
});

test('a side moves parallel to itself, and its neighbours keep their lines', () => {
  expect(dragHandle(TILTED, 4, [0.3, 0.25])).toEqual([
    [0.25, 0.5],
    [0.75, 0.5],
    TILTED[2],
    TILTED[3],
  ]);
});

test('no drag of any handle makes a crossed or dented shape', () => {
  const steps = Array.from({ length: 21 }, (_, index) => index / 10 - 1);
  const crops = steps.flatMap((x) =>
    steps.flatMap((y) =>
      Array.from({ length: HANDLE_COUNT }, (_, handle) => dragHandle(TILTED, handle, [x, y])),
    ),
  );
  const turnsRight = (crop: Corners) =>
    crop.every(([x, y], index) => {
      const [next, after] = [crop[(index + 1) % 4], crop[(index + 2) % 4]];
      return (next[0] - x) * (after[1] - next[1]) > (next[1] - y) * (after[0] - next[0]);
    });

  expect(crops.filter(Boolean).length).toBeGreaterThan(500);
  expect(crops.filter((crop) => crop && !turnsRight(crop))).toEqual([]);
  expect(dragHandle(TILTED, 0, [0.5, 0])).toBeNull();
});

test('a turned crop covers the same part of the turned photo', () => {
  const topStrip: Corners = [
    [0, 0],
    [1, 0],
    [1, 0.25],
    [0, 0.25],
  ];
  expect(turnCorners(topStrip, 90)).toEqual([
    [0.75, 0],
    [1, 0],
    [1, 1],
    [0.75, 1],
  ]);
  expect(turnCorners(turnCorners(TILTED, 90), 270)).toEqual(TILTED);
  expect(turnCorners(WHOLE_PHOTO, 180)).toEqual(WHOLE_PHOTO);
});
