import { expect, test } from 'vitest';

import { takePhotoIn } from '@/engine/image/takePhotoIn';

import { loadNodeGraphics } from '../../../dev/standins/node/graphics';
import { createNodePhotoCodec, decodePixels } from '../../../dev/standins/node/photoCodec';
import { createMemoryFiles } from '../../support/memoryFiles';
import {
  bigEndian,
  bytesOf,
  cameraJpeg,
  decodeJpeg,
  GPS_PLACE,
  halfTransparentPng,
  pngStart,
  quartersOf,
  textOf,
  UPRIGHT_QUARTERS,
  withSegment,
} from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';

const littleEndian = (value: number, length: number) => bigEndian(value, length).reverse();

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo with EXIF orientation %i comes in upright, with no camera or place',
  async (orientation) => {
    const { takeIn } = await openRealEngine();
    const { bytes, sourceSize } = await takeIn(cameraJpeg({ orientation }));

    expect(sourceSize).toEqual({ widthPx: 96, heightPx: 128 });
    expect(quartersOf(bytes)).toEqual(UPRIGHT_QUARTERS);
    expect(textOf(bytes)).not.toMatch(/Exif|Secret/);
  },
);

test('an upright photo keeps every pixel and is never decoded', async () => {
  const { takeIn, recodes } = await openRealEngine();
  const shot = withSegment(cameraJpeg(), 0xfe, bytesOf('Secret comment'));
  const { bytes } = await takeIn(shot);

  expect(recodes).toEqual([]);
  expect(textOf(decodeJpeg(bytes).data)).toBe(textOf(decodeJpeg(shot).data));
  expect(textOf(bytes)).not.toContain('Secret');
});

test("a motion photo comes in without its film or its second picture's place", async () => {
  const { takeIn } = await openRealEngine();
  const still = await takeIn(cameraJpeg());
  const motion = await takeIn(bytesOf(cameraJpeg(), cameraJpeg(), `ftypmp42\xff\x07${GPS_PLACE}`));

  expect(motion.bytes).toEqual(still.bytes);
});

test('metadata longer than one read of the file is passed over', async () => {
  const { takeIn } = await openRealEngine();
  let padded = cameraJpeg();
  for (let count = 0; count < 9; count++) {
    padded = withSegment(padded, 0xe1, bytesOf('\xff\xd9'.repeat(30_000)));
  }

  expect((await takeIn(padded)).bytes).toEqual((await takeIn(cameraJpeg())).bytes);
});

test.each([
  ['an sRGB profile is dropped', [0.4361, 0.3851, 0.1431], 0],
  ['a Display P3 profile is applied by the codec', [0.5151, 0.292, 0.1571], 1],
])('%s', async (_, primaries, recodeCount) => {
  const { takeIn, recodes } = await openRealEngine();
  const tags = ['rXYZ', 'gXYZ', 'bXYZ'].map((tag, index) =>
    bytesOf(tag, bigEndian(168 + 20 * index, 4), bigEndian(20, 4)),
  );
  const values = primaries.map((x) =>
    bytesOf('XYZ \0\0\0\0', bigEndian(x * 65536, 4), new Uint8Array(8)),
  );
  const profile = bytesOf(
    'ICC_PROFILE\0\x01\x01',
    new Uint8Array(128),
    [0, 0, 0, 3],
    ...tags,
    ...values,
  );
  await takeIn(withSegment(cameraJpeg(), 0xe2, profile));

  expect(recodes).toHaveLength(recodeCount);
});

test('a very large photo is reduced as it is decoded', async () => {
  const { takeIn, recodes } = await openRealEngine();
  const { bytes, sourceSize } = await takeIn(cameraJpeg({ widthPx: 8192, heightPx: 64 }));

  expect(recodes).toMatchObject([{ maxSidePx: 4096 }]);
  expect(sourceSize).toEqual({ widthPx: 4096, heightPx: 32 });
  expect(quartersOf(bytes)).toEqual(UPRIGHT_QUARTERS);
});

test('a PNG stays a PNG, with its transparency and without its metadata', async () => {
  const { takeIn } = await openRealEngine();
  const { bytes } = await takeIn(halfTransparentPng());
  const { rgba } = decodePixels(bytes);

  expect(textOf(bytes)).toMatch(/^.PNG/);
  expect(textOf(bytes)).not.toContain(GPS_PLACE);
  expect([...rgba.subarray(0, 4), rgba.at(-1)]).toEqual([220, 30, 30, 255, 0]);
});

test('a transparent GIF becomes a PNG, so that its background does not turn black', async () => {
  const { takeIn } = await openRealEngine();
  const palette = 'GIF89a\x01\0\x01\0\x80\0\0\0\0\0\xff\xff\xff';
  const clearPixel = '!\xf9\x04\x01\0\0\0\0,\0\0\0\0\x01\0\x01\0\0\x02\x02\x44\x01\0;';
  const { bytes } = await takeIn(bytesOf(palette, clearPixel));

  expect(decodePixels(bytes).rgba[3]).toBe(0);
});

const jpeg = cameraJpeg();
const png = halfTransparentPng();

test.each([
  ['an empty file', bytesOf(), 'cannotOpen', /empty/],
  ['text', bytesOf('BMW service record, page one'), 'unsupportedType', /not a JPEG/],
  ['a film', bytesOf('\0\0\0\x18ftypmp42\0\0\0\0isommp42'), 'unsupportedType', /not a JPEG/],
  ['a JPEG cut in its header', jpeg.subarray(0, 150), 'cannotOpen', /cut short/],
  ['a JPEG cut in its picture', jpeg.subarray(0, -40), 'cannotOpen', /cut short/],
  [
    'a cut JPEG whose thumbnail is whole',
    withSegment(jpeg.subarray(0, -40), 0xe1, jpeg),
    'cannotOpen',
    /cut short/,
  ],
  [
    'a JPEG with foreign bytes inside',
    bytesOf(jpeg.subarray(0, -40), '\xff\x37', jpeg.subarray(-40)),
    'cannotOpen',
    /damaged/,
  ],
  ['a PNG cut in its header', png.subarray(0, 18), 'cannotOpen', /damaged/],
  ['a PNG cut in its picture', png.subarray(0, -30), 'cannotOpen', /cut short/],
  [
    'a PNG with one wrong byte',
    png.map((byte, at) => (at === png.length - 30 ? ~byte : byte)),
    'cannotOpen',
    /damaged/,
  ],
  ['a GIF with no picture', bytesOf('GIF89a\x10\0\x10\0'), 'cannotOpen', /cut short/],
])('%s is refused with its cause', async (_, bytes, code, reason) => {
  const { takeIn } = await openRealEngine();
  await expect(takeIn(bytes)).rejects.toMatchObject({
    code,
    reason: expect.stringMatching(reason),
  });
});

test('with any one byte of its header wrong, a JPEG is either refused or can be decoded', async () => {
  const [files, graphics] = [createMemoryFiles(), await loadNodeGraphics()];
  const photoCodec = createNodePhotoCodec(files, graphics);
  async function takeIn(bytes: Uint8Array) {
    await files.write('data/in', bytes);
    await takePhotoIn({ files, photoCodec }, 'data/in', 'data/out');
    return files.read('data/out');
  }

  const bare = await takeIn(cameraJpeg({ widthPx: 16, heightPx: 16 }));
  const headerBytes = textOf(bare).indexOf('\xff\xda') + 14;
  let refusedCount = 0;
  for (let wrong = 0; wrong < headerBytes; wrong++) {
    const taken = await takeIn(bare.map((byte, at) => (at === wrong ? byte ^ 0x5b : byte))).catch(
      () => null,
    );
    if (taken) expect(() => decodePixels(taken), `byte ${wrong}`).not.toThrow();
    else refusedCount++;
  }
  expect(refusedCount).toBeGreaterThan(100);
  expect(refusedCount).toBeLessThan(headerBytes / 2);
});

const box = (type: string, ...parts: Uint8Array[]) =>
  bytesOf(bigEndian(8 + bytesOf(...parts).length, 4), type, ...parts);
const extent = (side: number) =>
  box('ispe', bytesOf([0, 0, 0, 0], bigEndian(side, 4), bigEndian(side, 4)));
const webp = (chunk: string, ...fields: number[][]) =>
  bytesOf('RIFF\x16\0\0\0WEBP', chunk, [10, 0, 0, 0], ...fields, new Uint8Array(8));
const SIDE = 16_000;

test.each([
  ['JPEG', withSegment(jpeg, 0xc0, bytesOf([8], bigEndian(SIDE, 2), bigEndian(SIDE, 2), [3]))],
  ['PNG', pngStart(SIDE, SIDE)],
  [
    'HEIC',
    bytesOf(
      box('ftyp', bytesOf('heic')),
      box('mdat'),
      box('meta', extent(512), extent(SIDE)),
      'trailer',
    ),
  ],
  ['lossy WebP', webp('VP8 ', [0, 0, 0, 0, 0, 0], littleEndian(SIDE, 2), littleEndian(SIDE, 2))],
  ['lossless WebP', webp('VP8L', [0x2f], littleEndian((SIDE - 1) * (1 + 2 ** 14), 4))],
  [
    'extended WebP',
    webp('VP8X', [0, 0, 0, 0], littleEndian(SIDE - 1, 3), littleEndian(SIDE - 1, 3)),
  ],
  [
    'GIF',
    bytesOf('GIF89a', littleEndian(SIDE, 2), littleEndian(SIDE, 2), '\0\0\0,', new Uint8Array(11)),
  ],
  [
    'BMP',
    bytesOf(
      'BM',
      new Uint8Array(12),
      [40, 0, 0, 0],
      littleEndian(SIDE, 4),
      littleEndian(-SIDE, 4),
      [1, 0, 24, 0],
    ),
  ],
])('a %s that declares 256 megapixels is refused before it is decoded', async (_, bytes) => {
  const { takeIn, recodes } = await openRealEngine();

  await expect(takeIn(bytes)).rejects.toMatchObject({
    code: 'overLimit',
    reason: 'The picture has 256 megapixels, and the limit is 250.',
  });
  expect(recodes).toEqual([]);
});
