import { inflateSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { deflatePixels } from '@/engine/image/deflatePixels';
import { createTask } from '@/utils/task';

const noise = (at: number) => Math.imul(at ^ (at >> 3), 0x9e3779b1) ^ Math.imul(at, at);

const PICTURES: [
  name: string,
  count: number,
  wordsPerRow: number,
  wordAt: (at: number) => number,
][] = [
  ['one pixel', 1, 1, () => -1],
  ['one colour, over several slices', 300_000, 500, () => -1],
  ['noise', 5000, 50, noise],
  ['equal rows', 20_000, 777, (at) => noise(at % 777)],
  ['rows further apart than Flate can reach', 30_000, 11_000, (at) => noise(at % 11_000)],
  ['runs of every length', 10_000, 100, (at) => noise(Math.floor(Math.sqrt(2 * at)))],
  ['a few colours at random', 40_000, 200, (at) => noise(noise(at) >>> 26)],
];

it.each(PICTURES)('zlib reads back %s', async (_, length, wordsPerRow, wordAt) => {
  const words = Int32Array.from({ length }, (__, at) => wordAt(at));
  for (const unitBytes of [3, 4] as const) {
    const packed = await deflatePixels({ words, unitBytes, wordsPerRow }, 200_000, createTask());
    const bytes = new Uint8Array(words.buffer).filter((__, at) => at % 4 < unitBytes);

    expect(inflateSync(packed!).equals(bytes)).toBe(true);
  }
});

it('gives up on a picture that does not pack', async () => {
  const words = Int32Array.from({ length: 5000 }, (_, at) => noise(at));

  expect(
    await deflatePixels({ words, unitBytes: 3, wordsPerRow: 50 }, 5000, createTask()),
  ).toBeNull();
});
