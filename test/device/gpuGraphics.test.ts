import { expect, test } from 'vitest';

import { createGpuGraphics } from '@/device/gpuGraphics';
import { SCAN_FILTERS } from '@/domain/scan';
import { prepareScanPage } from '@/engine/scan/prepareScanPage';
import { createTask } from '@/utils/task';

import { graphics, photograph, printPage, storePhoto, writeLines } from '../support/litPages';

const { skia } = graphics;

function phoneWith(MakeOffscreen: typeof skia.Surface.MakeOffscreen) {
  const Make = (width: number, height: number) => skia.Surface.Make(width, height);
  return createGpuGraphics({ ...skia, Surface: { Make, MakeOffscreen } });
}

test('pages drawn in turns on the one surface come out as they do alone', async () => {
  const { ports, page, prepare } = await storePhoto(
    photograph(printPage((pen) => writeLines(pen, 30, 30), { dpi: 70 })),
  );
  const shared = { ...ports, graphics: createGpuGraphics(skia) };
  const together = await Promise.all(
    SCAN_FILTERS.map((filter) =>
      prepareScanPage(
        shared,
        { ...page, filter },
        { format: 'png', size: 'full' },
        `cache/${filter}`,
        createTask(),
      ),
    ),
  );
  for (const [index, filter] of SCAN_FILTERS.entries()) {
    const alone = await prepare({ filter });
    expect(Buffer.compare(await ports.files.read(together[index].path), alone.bytes)).toBe(0);
  }
});

test('the surface is made again only to grow', () => {
  const made: number[][] = [];
  const phone = phoneWith((width, height) => {
    made.push([width, height]);
    return skia.Surface.Make(width, height);
  });
  for (const [widthPx, heightPx] of [
    [40, 10],
    [20, 5],
    [10, 30],
    [40, 30],
  ])
    phone.withSurface({ widthPx, heightPx }, () => {});
  expect(made).toEqual([
    [40, 10],
    [40, 30],
  ]);
});

test.each([
  ['gives no surface', () => null],
  [
    'has no context',
    () => {
      throw new Error('No GL context');
    },
  ],
])('a CPU surface is lent when the GPU %s', (_, makeOffscreen) => {
  const size = { widthPx: 12, heightPx: 8 };
  expect(phoneWith(makeOffscreen).withSurface(size, (surface) => surface.width())).toBe(12);
});
