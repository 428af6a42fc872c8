import { expect, test } from 'vitest';

import { createTiler, type TilePlace } from '@/hooks/office/sheet/tiles';

import { boxOf } from '../../../support/drawings';

const places = (keys: string) =>
  Array.from(keys, (key): TilePlace => ({ key, part: 'cells', box: boxOf(0, 0, 1, 1) }));
const plan = (inView: string, near: string) => () => ({
  inView: places(inView),
  near: places(near),
});

test('the first showing is a whole screen, and tiles that a fling has passed are never drawn', async () => {
  let drawn = '';
  const showings: string[] = [];
  const tiler = createTiler<string>({
    async record({ key }) {
      if (key === 'c') void tiler.follow(plan('xy', ''));
      return (drawn += key);
    },
    show: (tiles) => showings.push(tiles.map(({ key }) => key).join('')),
    onFailure: () => expect.unreachable(),
  });
  await tiler.follow(plan('ab', 'cdef'));
  expect(drawn).toBe('abcxy');
  expect([showings[0], showings.at(-1)]).toEqual(['ab', 'xy']);
});
