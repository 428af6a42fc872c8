import { deflateSync, inflateSync } from 'node:zlib';

import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  PDFName,
  PDFRawStream,
  rgb,
} from '@cantoo/pdf-lib';
import type { ImageFormat } from '@shopify/react-native-skia';
import { expect, test } from 'vitest';

import type { PaperChoice } from '@/domain/tools';
import { decodeImage } from '@/engine/graphics/pixels';
import { embedPicture } from '@/engine/pdf/embedPicture';
import { createTask } from '@/utils/task';

import { photoJpeg, photoRows } from '../../support/picturePdfs';
import {
  bytesOf,
  cameraJpeg,
  halfTransparentPng,
  textOf,
  UPRIGHT_QUARTERS,
  withSegment,
} from '../../support/pictures';
import { makePng, type PngRecipe, swappingProfile } from '../../support/pngs';
import type { readRender } from '../../support/readerPdfs';
import { objectsIn, openCompressor, picturesIn } from './compress/compressing';
import { planarJpeg } from './compress/kinds';

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const FORMAT_WEBP: ImageFormat.WEBP = 6;

const quartersIn = ({ width, height, inkAt }: ReturnType<typeof readRender>) =>
  [0, 1, 2, 3].map((quarter) =>
    inkAt(width * (quarter % 2 ? 0.75 : 0.25), height * (quarter > 1 ? 0.75 : 0.25)),
  );

async function convert(pictures: Uint8Array[], paper: PaperChoice = 'fit') {
  const { engine, files, store, render, recodes } = await openCompressor();
  const inputs = await Promise.all(
    pictures.map(async (bytes, index) => ({
      path: await store(bytes),
      name: `Photo ${index + 1}`,
    })),
  );
  await engine.imagesToPdf(inputs, paper, 'data/out', createTask());
  expect(await files.list('data/scratch')).toEqual([]);
  const bytes = await files.read('data/out');
  const sizes = (await PDFDocument.load(bytes))
    .getPages()
    .map((page) => [page.getWidth(), page.getHeight()]);
  return { bytes, sizes, recodes, render: (pageIndex = 0) => render('data/out', pageIndex) };
}

test('all eight orientations come out upright, and nothing is decoded', async () => {
  const { sizes, recodes, render } = await convert(
    ORIENTATIONS.map((orientation) => cameraJpeg({ orientation })),
  );
  for (const pageIndex of ORIENTATIONS.keys())
    expect(quartersIn(await render(pageIndex))).toEqual(UPRIGHT_QUARTERS);
  expect(sizes).toEqual(Array(8).fill([595, 793.33]));
  expect(recodes).toEqual([]);
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
  ['fit', 421, 842],
] as const)('each %s page is turned to suit its picture', async (paper, shortPt, longPt) => {
  const [tall, wide] = [cameraJpeg({ widthPx: 64 }), cameraJpeg({ widthPx: 256, orientation: 6 })];
  const { sizes, render } = await convert([tall, wide], paper);
  expect(sizes).toEqual([
    [shortPt, longPt],
    [longPt, shortPt],
  ]);
  const { inkAt } = await render();
  expect([inkAt(5, 2), inkAt(45, 2), inkAt(55, 2)]).toEqual([
    paper === 'fit' ? 'red' : 'white',
    'red',
    'green',
  ]);
});

const halves = (left: number[], right: number[]) => (x: number) => (x < 32 ? left : right);
const PLTE = bytesOf([255, 0, 0, 0, 0, 255]);
const PNGS: [string, PngRecipe, string][] = [
  [
    'sixteen bits',
    { type: 'colour', depth: 16, samplesAt: halves([0xff00, 255, 255], [0, 0, 0xff00]) },
    'red blue',
  ],
  [
    'one ink at every opacity',
    {
      type: 'palette',
      samplesAt: halves([255], [0]),
      chunks: { PLTE: new Uint8Array(768), tRNS: Uint8Array.from(Array(256).keys()) },
    },
    'black clear',
  ],
  ['one bit', { type: 'grey', depth: 1, samplesAt: halves([0], [1]) }, 'black white'],
  [
    'a palette',
    { type: 'palette', depth: 2, samplesAt: halves([0], [1]), chunks: { PLTE } },
    'red blue',
  ],
  [
    'a clear palette colour',
    { type: 'palette', samplesAt: halves([0], [1]), chunks: { PLTE, tRNS: bytesOf([0]) } },
    'clear blue',
  ],
  [
    'a colour key',
    {
      type: 'colour',
      samplesAt: halves([255, 0, 0], [0, 0, 0]),
      chunks: { tRNS: new Uint8Array(6) },
    },
    'red clear',
  ],
  [
    'interlaced rows',
    { type: 'colour', isInterlaced: true, samplesAt: halves([255, 0, 0], [0, 255, 0]) },
    'red green',
  ],
  ['grey and alpha', { type: 'greyAlpha', samplesAt: halves([0, 255], [0, 0]) }, 'black clear'],
  [
    'sixteen-bit alpha',
    { type: 'colourAlpha', depth: 16, samplesAt: halves([0, 0, 0, 0], [0, 0, 0xffff, 0xffff]) },
    'clear blue',
  ],
  [
    'a colour profile',
    {
      type: 'colourAlpha',
      samplesAt: halves([255, 0, 0, 255], [0, 0, 0, 0]),
      chunks: { iCCP: bytesOf('Screen\0\0', deflateSync(swappingProfile())) },
    },
    'blue clear',
  ],
  [
    'an EXIF turn',
    {
      type: 'grey',
      samplesAt: halves([0], [255]),
      chunks: { eXIf: bytesOf('MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x03\0\0') },
    },
    'white black',
  ],
];

async function embedOnYellow(picture: Uint8Array) {
  const bench = await openCompressor();
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([100, 100]);
  const { ref, ...size } = await embedPicture(bench, pdf, await bench.store(picture), createTask());
  page.drawRectangle({ width: 100, height: 100, color: rgb(1, 1, 0) });
  page.pushOperators(
    concatTransformationMatrix(100, 0, 0, 100, 0, 0),
    drawObject(page.node.newXObject('Mark', ref)),
  );
  return { ...size, quarters: quartersIn(await bench.render(await bench.store(await pdf.save()))) };
}

test.each(PNGS)(
  'a PNG with %s lands on white as a page, and stays clear when embedded',
  async (_, recipe, inks) => {
    const { render } = await convert([makePng(recipe)]);
    expect(
      quartersIn(await render())
        .slice(2)
        .join(' '),
    ).toBe(inks.replace('clear', 'white'));
    const { quarters } = await embedOnYellow(makePng(recipe));
    expect(quarters.slice(2).join(' ')).toBe(inks.replace('clear', 'yellow'));
  },
);

test.each(ORIENTATIONS)('an embedded photo of orientation %i is upright', async (orientation) => {
  expect(await embedOnYellow(cameraJpeg({ orientation }))).toEqual({
    widthPx: 96,
    heightPx: 128,
    quarters: UPRIGHT_QUARTERS,
  });
});

test('grey and CMYK JPEGs keep their data and their colour spaces', async () => {
  const jpegs = [
    await planarJpeg(1),
    withSegment(await planarJpeg(4), 0xee, bytesOf('Adobe\0d\0\0\0\0\0')),
  ];
  const pictures = await picturesIn((await convert(jpegs)).bytes);
  expect(
    pictures.map(({ entry, data }, index) => [entry('ColorSpace'), data.equals(jpegs[index])]),
  ).toEqual([
    ['/DeviceGray', true],
    ['/DeviceCMYK', true],
  ]);
  expect(pictures[1].entry('Decode')).toBe('[ 1 0 1 0 1 0 1 0 ]');
});

test('a profile is kept once for all its pictures, and no camera, place, screen or time is', async () => {
  const profiled = withSegment(
    cameraJpeg(),
    0xe2,
    bytesOf('ICC_PROFILE\0\x01\x01', swappingProfile()),
  );
  const photo = bytesOf(withSegment(profiled, 0xfe, bytesOf('SecretComment')), 'SecretFilm');
  const { bytes, render } = await convert([photo, photo, halfTransparentPng()]);
  expect(quartersIn(await render())).toEqual(['blue', 'green', 'red', 'white']);

  const objects = await objectsIn(bytes);
  const profiles = objects
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.has(PDFName.of('Alternate')));
  expect(profiles).toHaveLength(1);
  expect(objects.join() + textOf(inflateSync(profiles[0].contents))).not.toMatch(
    /Secret|Exif|Date|Photo 1/,
  );
});

test('the PDF is at most 2% and 20 kB larger than its pictures', async () => {
  const rows = photoRows(1, 8, 400);
  const shades = Uint8Array.from({ length: 3 * 64 }, (_, at) => (at * (2 + (at % 3))) / 3);
  const interlaced = makePng({
    type: 'palette',
    sidePx: 400,
    isInterlaced: true,
    samplesAt: (x, y) => [rows[y][x] >> 2],
    chunks: { PLTE: shades },
  });
  const pictures = [
    interlaced,
    photoJpeg(600),
    ...Array<Uint8Array>(40).fill(cameraJpeg({ orientation: 6 })),
  ];
  const { bytes } = await convert(pictures, 'a4');
  expect(bytes.length).toBeLessThan(bytesOf(...pictures).length * 1.02 + 20_000);
});

test('a WebP goes through the codec', async () => {
  const image = decodeImage((await openCompressor()).graphics, cameraJpeg());
  const { recodes, render } = await convert([image.encodeToBytes(FORMAT_WEBP, 90)]);
  expect([recodes.length, quartersIn(await render())]).toEqual([1, UPRIGHT_QUARTERS]);
});

test.each([
  ['cut short', cameraJpeg().subarray(0, 1000)],
  [
    'damaged',
    halfTransparentPng().map((byte, at, { length }) => (at === length - 20 ? ~byte : byte)),
  ],
  ['not a JPEG', bytesOf('Dear landlord')],
  ['empty', bytesOf()],
])('a picture that is %s is named', async (words, bad) => {
  await expect(convert([cameraJpeg(), bad])).rejects.toMatchObject({
    reason: expect.stringMatching(`^“Photo 2”: .*${words}`),
  });
});
