import { expect, test } from 'vitest';

import type { Corners } from '@/domain/geometry';
import { SCAN_FILTERS, SCAN_FORMATS, type Rotation } from '@/domain/scan';
import { encodePixels } from '@/engine/graphics/encode';
import { estimateScanPage } from '@/engine/scan/estimateScanPage';
import { prepareScanPage } from '@/engine/scan/prepareScanPage';
import { previewScanPage } from '@/engine/scan/previewScanPage';
import { createTask } from '@/utils/task';

import { decode } from '../../../dev/samples/pictures';
import {
  coloursIn,
  graphics,
  photograph,
  printPage,
  storePhoto,
  writeLines,
  type Box,
} from '../../support/litPages';
import { cameraJpeg, halfTransparentPng, quartersOf, textOf } from '../../support/pictures';

const storeFile = async (bytes: Uint8Array) => storePhoto(await decode(bytes), bytes);

/** Six paragraphs, 600 words. */
const textPhoto = (dpi: number) =>
  photograph(
    printPage((pen) => [25, 67, 109, 151, 193, 235].forEach((topMm) => writeLines(pen, topMm, 5)), {
      dpi,
    }),
  );

function greyPicture(widthPx: number, heightPx: number, levelAt: (x: number, y: number) => number) {
  const grey = new Uint8Array(widthPx * heightPx).map((_, at) =>
    levelAt(at % widthPx, Math.floor(at / widthPx)),
  );
  return encodePixels(graphics, { widthPx, heightPx, grey }, 'png');
}

test('Original of the whole photo, as PNG, is the photo pixel for pixel', async () => {
  const photo = photograph(textPhoto(40), (x, y) => [x, y, 0.7]);
  const scanned = await (await storeFile(encodePixels(graphics, photo, 'png'))).scan({});
  expect(scanned.widthPx).toBe(photo.widthPx);
  expect(Buffer.compare(scanned.rgba, photo.rgba)).toBe(0);
});

test.each<[Rotation, string]>([
  [90, 'blue red white green'],
  [180, 'white blue green red'],
  [270, 'green white red blue'],
])('a turn of %i° is clockwise', async (rotation, quarters) => {
  const { prepare } = await storeFile(cameraJpeg());
  const { bytes, widthPx } = await prepare({ rotation, format: 'jpeg' });
  expect(quartersOf(bytes).join(' ')).toBe(quarters);
  expect(widthPx).toBe(rotation === 180 ? 96 : 128);
});

test('no sliver of desk shows when the corners lie two pixels outside the sheet', async () => {
  const isSheet = (x: number, y: number) =>
    y > 102 && y < 898 && Math.abs(x - 400) < 238 + (y - 100) / 10;
  const { scan } = await storeFile(greyPicture(800, 1000, (x, y) => (isSheet(x, y) ? 255 : 40)));
  const corners: Corners = [
    [0.2, 0.1],
    [0.8, 0.1],
    [0.9, 0.9],
    [0.1, 0.9],
  ];
  expect(coloursIn(await scan({ corners })).whiteShare).toBe(1);
});

test('fine stripes become an even grey when a tilted page is reduced', async () => {
  const { scan } = await storeFile(greyPicture(2800, 3900, (x) => (x % 2) * 255));
  const corners: Corners = [
    [0.06, 0.02],
    [0.95, 0.01],
    [1, 1],
    [0, 0.98],
  ];
  const { rgba } = await scan({ corners, size: 'email' });
  expect(rgba.some((level, at) => at % 4 === 0 && Math.abs(level - 128) > 6)).toBe(false);
});

test.each(SCAN_FILTERS)('transparency lands on white under %s', async (filter) => {
  const { scan } = await storeFile(halfTransparentPng());
  expect(coloursIn(await scan({ filter }), [120, 0, 90, 297]).whiteShare).toBe(1);
});

test.each([
  [1, 1],
  [2, 700],
  [700, 3],
])('a picture of %i × %i pixels comes out whole under every filter', async (widthPx, heightPx) => {
  const { prepare, scan } = await storeFile(
    greyPicture(widthPx, heightPx, (x, y) => ((x + y) % 9) * 30),
  );
  for (const filter of SCAN_FILTERS) {
    expect(await scan({ filter })).toMatchObject({ widthPx, heightPx });
    const { widthPt, heightPt } = await prepare({ filter, format: 'pdf' });
    expect(Math.max(widthPt, heightPt)).toBeLessThanOrEqual(14_400);
  }
});

test('no output carries EXIF data, a profile or text', async () => {
  const { prepare } = await storeFile(cameraJpeg());
  for (const format of SCAN_FORMATS) {
    expect(textOf((await prepare({ format })).bytes)).not.toMatch(
      /Exif|Secret|ICC_PROFILE|iCCP|tEXt/,
    );
  }
});

test('a full A4 page of text is one bit deep at 300 dpi and under 60 kB, and smaller for email', async () => {
  const { page, prepare } = await storePhoto(textPhoto(300));
  const sizes = [];
  for (const filter of ['bw', 'enhance'] as const) {
    for (const size of ['full', 'email'] as const) {
      const prepared = await prepare({ filter, format: 'pdf', size });
      const guess = estimateScanPage({ ...page, filter }, { format: 'pdf', size });
      expect(Math.abs(Math.log2(guess / prepared.sizeBytes))).toBeLessThan(1.25);
      sizes.push(prepared);
    }
  }
  const [bw, bwEmail, colour, colourEmail] = sizes;
  expect(bw).toMatchObject({ encoding: 'ccitt', widthPx: 2480, widthPt: 595, heightPt: 842 });
  expect(bw.sizeBytes).toBeLessThan(60_000);
  expect(bwEmail.sizeBytes).toBeLessThan(0.75 * bw.sizeBytes);
  expect(colourEmail.sizeBytes).toBeLessThan(0.5 * colour.sizeBytes);
});

test('previews are written in order at screen size, and look like the export', async () => {
  const { ports, page, scan } = await storePhoto(textPhoto(135));
  const targets = SCAN_FILTERS.map((filter) => ({ filter, path: `cache/${filter}` as const }));
  const written: unknown[] = [];
  const request = { photoPath: page.sourcePath, corners: page.corners, targets };
  await previewScanPage(
    ports,
    { ...request, onWritten: (...told) => written.push(told) },
    createTask(),
  );

  expect(written).toEqual(SCAN_FILTERS.map((filter) => [filter, { widthPx: 905, heightPx: 1280 }]));
  for (const { filter, path } of targets) {
    const pictures = [await decode(await ports.files.read(path)), await scan({ filter })];
    for (const box of [
      [25, 25, 140, 200],
      [0, 275, 210, 20],
    ] as Box[]) {
      const [shown, exported] = pictures.map((picture) => coloursIn(picture, box).mean[1]);
      expect(Math.abs(shown - exported), filter).toBeLessThan(8);
    }
  }
});

/** Wraps Skia so that each object that it hands out stays in `live` until it is disposed of. */
function watched<Thing>(thing: Thing, live: Set<object>): Thing {
  if (typeof thing !== 'object' || !thing || ArrayBuffer.isView(thing)) return thing;
  return new Proxy(thing, {
    get(target, key) {
      const member = Reflect.get(target, key);
      if (typeof member !== 'function') return key === 'ref' ? member : watched(member, live);
      return (...args: unknown[]) => {
        if (key === 'dispose') live.delete(target);
        const result = member.apply(target, args);
        if (!result?.dispose) return result;
        live.add(result);
        return watched(result, live);
      };
    },
  });
}

test.each(SCAN_FILTERS)('%s frees every Skia object, wherever it is stopped', async (filter) => {
  const { ports, page } = await storePhoto(textPhoto(12));
  const live = new Set<object>();
  const watchedPorts = { ...ports, graphics: watched(graphics, live) };
  let mostLive = 0;
  for (let stopAt = 0, isDone = false; !isDone; stopAt++) {
    let steps = 0;
    const step = async () => {
      mostLive = Math.max(mostLive, live.size);
      if (steps++ === stopAt) throw new Error('Stopped');
    };
    const task = { checkpoint: step, giveWay: step, report() {} };
    const outcome = await prepareScanPage(
      watchedPorts,
      { ...page, filter },
      { format: 'png', size: 'full' },
      'cache/page',
      task,
    ).catch((error: Error) => error.message);
    isDone = outcome !== 'Stopped';
    expect(live.size).toBe(0);
    expect((await ports.files.sizeOf('cache/page')) !== null).toBe(isDone);
  }
  expect(mostLive).toBeGreaterThan(2);
});
