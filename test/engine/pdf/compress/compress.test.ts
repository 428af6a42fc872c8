import { randomBytes } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { createTask } from '@/utils/task';

import { CIPHERS, encrypted } from '../../../support/encryptedPdfs';
import {
  FILL_PAGE,
  flateObject,
  jpegObject,
  photoRows,
  pictureObject,
  picturePdf,
  SIDE_PX,
} from '../../../support/picturePdfs';
import { readJpeg } from '../../../support/readerPdfs';
import {
  annotation,
  formXObject,
  handbook,
  showText,
  stream,
  syntaxIn,
  writtenPdf,
} from '../../../support/writtenPdfs';
import { compressAtHigh, objectsIn, openCompressor, picturesIn } from './compressing';
import { KIND_PX, SHRINKING_KINDS, UNTOUCHED_KINDS } from './kinds';

const SCAN = picturePdf(jpegObject());
const dpiOf = (widthPx: number) => Math.round((widthPx * 72) / 200);

test('each level gives a 400 dpi scan its own dpi, and a smaller file than the last', async () => {
  const { compress } = await openCompressor();
  let lastBytes = SCAN.length;
  for (const [level, dpi] of [
    ['low', 300],
    ['medium', 200],
    ['high', 150],
  ] as const) {
    const { bytes, pictures, isSmaller } = await compress(SCAN, level);
    expect([isSmaller, dpiOf(pictures[0].widthPx)]).toEqual([true, dpi]);
    expect(bytes.length).toBeLessThan(lastBytes * 0.8);
    lastBytes = bytes.length;
  }
});

test.each(Object.entries(SHRINKING_KINDS))(
  'a picture shrinks and looks the same with %s',
  async (_, make) => {
    const { compress, files } = await openCompressor();
    const original = await make();
    const { bytes, pictures, measureChange } = await compress(original);

    expect(bytes.length).toBeLessThan(original.length / 3);
    for (const { widthPx, entry } of pictures) {
      expect(dpiOf(widthPx)).toBe(entry('BitsPerComponent') === '1' ? dpiOf(KIND_PX) : 150);
    }
    expect(await measureChange()).toBeLessThan(4);
    expect(await files.list('data/scratch')).toEqual([]);
  },
);

test.each(Object.entries(UNTOUCHED_KINDS))('a picture keeps its bytes with %s', async (_, make) => {
  const original = await make();
  const { pictures, isSmaller } = await compressAtHigh(original);
  expect(pictures[0].data.equals((await picturesIn(original))[0].data)).toBe(true);
  expect(isSmaller).toBe(false);
});

test('a picture too long for PDFium to draw at once is joined without a seam', async () => {
  const [widthPx, heightPx] = [10_000, 60];
  const ramp = randomBytes(widthPx * heightPx).map(
    (grain, at) => (at % widthPx) / 50 + (grain >> 5),
  );
  const entries = `/Subtype /Image /Width ${widthPx} /Height ${heightPx} /BitsPerComponent 8 /ColorSpace /DeviceGray`;
  const { pictures } = await compressAtHigh(
    picturePdf(stream(syntaxIn(ramp), entries), { content: '2400 0 0 14.4 0 0 cm /P Do' }),
  );
  const { width, colorAt } = readJpeg(pictures[0].data);
  const misses = Array.from({ length: width }, (_, x) => Math.abs(colorAt(x, 15)[0] - x / 25 - 3));
  expect(width).toBe(5000);
  expect(Math.max(...misses)).toBeLessThan(6);
});

test('a plain one-bit page is deflated, and keeps every bit', async () => {
  const bits = Buffer.concat(photoRows(1, 1));
  const { pictures, isSmaller } = await compressAtHigh(
    picturePdf(pictureObject(bits, '/ColorSpace /DeviceGray', 1)),
  );
  expect([isSmaller, pictures[0].entry('BitsPerComponent')]).toEqual([true, '1']);
  expect(inflateSync(pictures[0].data).equals(bits)).toBe(true);
});

test('a drawing that would grow as a JPEG stays as it is', async () => {
  const bars = randomBytes(SIDE_PX).map((value) => (value > 127 ? 255 : 0));
  const data = deflateSync(Buffer.concat(Array(SIDE_PX).fill(bars)));
  const { pictures } = await compressAtHigh(
    picturePdf(pictureObject(data, '/ColorSpace /DeviceGray /Filter /FlateDecode')),
  );
  expect(pictures[0].data.equals(data)).toBe(true);
});

test('a second run gains nothing, and costs the picture no more detail', async () => {
  const { compress } = await openCompressor();
  const once = await compress(SCAN, 'medium');
  for (const level of ['low', 'medium'] as const) {
    const again = await compress(once.bytes, level);
    expect(again.isSmaller).toBe(false);
    expect(again.pictures[0].data.equals(once.pictures[0].data)).toBe(true);
  }
});

test('a picture and its matted mask keep their pixel count', async () => {
  const mask = flateObject(1, '/ColorSpace /DeviceGray /Matte [0 0 0]');
  const { pictures, isSmaller } = await compressAtHigh(
    picturePdf(jpegObject('/SMask 11 0 R'), { objects: { 11: mask } }),
  );
  expect([isSmaller, ...pictures.map(({ widthPx }) => widthPx)]).toEqual([true, SIDE_PX, SIDE_PX]);
});

test('equal pictures and fonts are kept once, and those that nothing draws are dropped', async () => {
  const font = '<</Type /Font /Subtype /Type1 /BaseFont /Courier>>';
  const picture = jpegObject('', 300);
  const { bytes, pictures, measureChange } = await compressAtHigh(
    picturePdf(picture, {
      content: `${FILL_PAGE} 100 0 0 100 0 0 cm /Twin Do`,
      objects: {
        3: '<</XObject <</P 10 0 R /Twin 11 0 R /Unused 12 0 R>> /Font <</A 14 0 R /B 15 0 R>>>>',
        11: picture,
        12: jpegObject('', 310),
        13: jpegObject('', 320),
        14: font,
        15: font,
      },
    }),
  );
  expect(pictures.map(({ widthPx }) => widthPx)).toEqual([300]);
  expect((await objectsIn(bytes)).join().match(/Courier/g)).toHaveLength(1);
  expect(await measureChange()).toBeLessThan(4);
});

test('equal pages, annotations, appearances and layers stay apart', async () => {
  const layer = '<</Type /OCG /Name (Layer)>>';
  const { bytes } = await compressAtHigh(
    writtenPdf({
      texts: ['Same', 'Same', 'Same'],
      pages: ['/Annots [10 0 R 11 0 R]'],
      catalog: '/OCProperties <</OCGs [14 0 R 15 0 R] /D <</OFF [15 0 R]>>>>',
      objects: {
        10: annotation('Stamp', '/AP <</N 12 0 R>>'),
        11: annotation('Stamp', '/AP <</N 13 0 R>>'),
        12: formXObject(''),
        13: formXObject(''),
        14: layer,
        15: layer,
      },
    }),
  );
  const syntax = (await objectsIn(bytes)).join();
  const counts = [/\/Page\b/g, /\/Stamp/g, /\/Form/g, /\/OCG\b/g].map(
    (name) => syntax.match(name)?.length,
  );
  expect(counts).toEqual([3, 2, 2, 2]);
});

test.each([
  ['plain', (text: string) => stream(text)],
  [
    'stored by Flate without compression',
    (text: string) => stream(syntaxIn(deflateSync(text, { level: 0 })), '/Filter /FlateDecode'),
  ],
])('text that is %s is deflated, and is drawn exactly as before', async (_, write) => {
  const original = writtenPdf({
    texts: [''],
    objects: { 5001: write(`${showText('Rent')}\n`.repeat(500)) },
  });
  const { bytes, measureChange } = await compressAtHigh(original);
  expect(bytes.length).toBeLessThan(original.length / 10);
  expect(await measureChange()).toBe(0);
});

test('bookmarks, links and filled fields stay', async () => {
  const syntax = (await objectsIn((await compressAtHigh(handbook('Ada'))).bytes)).join();
  expect([/\/Title/g, /\/Link/g, /\/V \(Ada\)/g].map((part) => syntax.match(part)?.length)).toEqual(
    [3, 4, 1],
  );
});

test.each(CIPHERS)(
  'a file under %s without a password shrinks and is not blank',
  async (cipher) => {
    const original = await encrypted(
      picturePdf(flateObject(3, '/ColorSpace /DeviceRGB', 8, 500)),
      cipher,
    );
    const { isSmaller, notes, measureChange } = await compressAtHigh(original);
    expect([isSmaller, notes]).toEqual([true, [expect.stringContaining('Limits on printing')]]);
    expect(await measureChange()).toBeLessThan(4);
  },
);

test('Cancel stops it at any step, and leaves no scratch file', async () => {
  const { compress, files } = await openCompressor();
  const original = picturePdf(jpegObject('', 200), {
    content: `${FILL_PAGE} 100 0 0 100 0 0 cm /Grey Do`,
    resources: '/XObject <</P 10 0 R /Grey 11 0 R>>',
    objects: { 11: flateObject(1, '/ColorSpace /DeviceGray', 8, 200) },
  });
  const cancelled = createTask({ isCancelled: () => true });
  for (let lastStep = 0, step = 1; step > lastStep; lastStep++) {
    step = 0;
    // It throws only once, so that a step which swallowed the error would show.
    const wait = async () => (step++ === lastStep ? cancelled.checkpoint() : undefined);
    const outcome = await compress(original, 'high', {
      ...cancelled,
      checkpoint: wait,
      giveWay: wait,
    }).catch((error) => error);
    expect(outcome.code).toBe(step > lastStep ? 'cancelled' : undefined);
    expect(await files.list('data/scratch')).toEqual([]);
    step++;
  }
});
