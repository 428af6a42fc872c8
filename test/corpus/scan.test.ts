import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import { isValidCrop } from '@/domain/geometry';
import { SCAN_FILTERS } from '@/domain/scan';
import { decodeImage, readScaled } from '@/engine/graphics/pixels';

import { corpusFiles } from '../../dev/corpus';
import { loadNodeGraphics } from '../../dev/standins/node/graphics';
import { reduceByArea } from '../../dev/standins/node/resample';
import { cameraJpeg, halfTransparentPng, quartersOf } from '../support/pictures';
import { askReader, runEngine, temporaryFolder } from './runEngine';

interface QpdfPages {
  pages: { images: { object: string; filter: string[]; bitspercomponent: number }[] }[];
}

const AS_IT_IS = ['--crop', 'none', '--filter', 'original'];
const smallPhotos = corpusFiles('photos')
  .sort((a, b) => statSync(a).size - statSync(b).size)
  .slice(0, 4);

function save(name: string, content: Uint8Array | string): string {
  const path = join(temporaryFolder(), name);
  writeFileSync(path, content);
  return path;
}

function drawWithPoppler(pdf: string, pageIndex: number): Uint8Array {
  const page = String(pageIndex + 1);
  return askReader('pdftoppm', '-png', '-scale-to', '400', '-f', page, '-l', page, pdf);
}

/** A picture's colours on an 8 × 8 grid, as Skia's own decoder turns and converts them. */
async function coarseColours(picture: Uint8Array): Promise<number[]> {
  const graphics = await loadNodeGraphics();
  const image = decodeImage(graphics, picture);
  const pixels = readScaled(graphics, image, { widthPx: 128, heightPx: 128 });
  image.dispose();
  return [...reduceByArea(pixels, { widthPx: 8, heightPx: 8 }).rgba].filter((_, at) => at % 4 < 3);
}

test('a PDF with a page under each filter is sound, and little larger than its pictures', async () => {
  const { status, lines } = runEngine('scan', '--filter', SCAN_FILTERS.join(), ...smallPhotos);
  expect([status, lines]).toEqual([
    0,
    [{ input: smallPhotos[0], outputs: [expect.stringMatching(/\.pdf$/)], ms: expect.any(Number) }],
  ]);
  const [pdf] = lines[0].outputs;
  expect(String(askReader('qpdf', '--check', pdf))).toContain(
    'No syntax or stream encoding errors',
  );

  const listing: QpdfPages = JSON.parse(
    String(askReader('qpdf', '--json', '--json-key=pages', pdf)),
  );
  const pictures = listing.pages.flatMap(({ images }) => images);
  expect(pictures.map(({ filter, bitspercomponent }) => `${filter} ${bitspercomponent}`)).toEqual([
    '/DCTDecode 8',
    '/DCTDecode 8',
    '/CCITTFaxDecode 1',
    '/DCTDecode 8',
  ]);
  const pictureBytes = pictures.reduce(
    (sum, { object }) =>
      sum + askReader('qpdf', `--show-object=${parseInt(object)}`, '--raw-stream-data', pdf).length,
    0,
  );
  expect(statSync(pdf).size).toBeLessThan(pictureBytes * 1.02 + 20_000);

  const blackAndWhite = await coarseColours(drawWithPoppler(pdf, 2));
  expect(
    blackAndWhite.filter((value) => value > 128).length / blackAndWhite.length,
  ).toBeGreaterThan(0.5);
  expect(Math.min(...blackAndWhite)).toBeLessThan(250);
});

test('every kind of picture looks in Poppler as it does by itself, and names no camera', async () => {
  const inputs = [
    ...corpusFiles('images'),
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => save('shot.jpg', cameraJpeg({ orientation }))),
    save('logo.png', halfTransparentPng()),
  ];
  const [pdf] = runEngine('scan', ...AS_IT_IS, ...inputs).lines[0].outputs;

  for (const [index, input] of inputs.entries()) {
    const wanted = await coarseColours(readFileSync(input));
    const drawn = await coarseColours(drawWithPoppler(pdf, index));
    const meanGap =
      wanted.reduce((sum, value, at) => sum + Math.abs(value - drawn[at]), 0) / wanted.length;
    expect(meanGap, basename(input)).toBeLessThan(4);
  }
  expect(readFileSync(pdf, 'latin1')).not.toMatch(/Secret|Exif\0/);
});

test('pages as JPEG are numbered, in order, and turned clockwise as asked', () => {
  const shots = [1, 6].map((orientation) => save('Lease.jpg', cameraJpeg({ orientation })));
  const { outputs } = runEngine('scan', ...AS_IT_IS, '--format', 'jpeg', '--rotate', '90', ...shots)
    .lines[0];

  expect(outputs.map((path) => basename(path))).toEqual(['Lease 01.jpg', 'Lease 02.jpg']);
  for (const path of outputs)
    expect(quartersOf(readFileSync(path))).toEqual(['blue', 'red', 'white', 'green']);
});

test('a bad file gets a line of its own, and the rest are still scanned', () => {
  const [good, cut] = [
    save('good.jpg', cameraJpeg()),
    save('cut.jpg', cameraJpeg().subarray(0, -40)),
  ];
  const { status, lines } = runEngine('scan', '--format', 'png', good, cut, 'absent.jpg');

  expect(status).toBe(1);
  expect(lines).toMatchObject([
    { input: cut, error: 'Cannot open this file', cause: expect.stringContaining('cut short') },
    { input: 'absent.jpg', error: 'File not found' },
    { input: good, outputs: [expect.stringMatching(/good\.png$/)] },
  ]);
});

test('detect gives each photo four corners, and goes on after a bad file', () => {
  const { status, lines } = runEngine('detect', save('notes.jpg', 'Not a picture'), ...smallPhotos);
  const [bad, ...good] = lines;

  expect([status, bad.error]).toEqual([1, 'Unsupported file type']);
  expect(good.map(({ input, corners }) => [input, isValidCrop(corners)])).toEqual(
    smallPhotos.map((photo) => [photo, true]),
  );
});

test.each([
  ['shred a.jpg', 'no command "shred"'],
  ['scan --rotate 45 a.jpg', '--rotate takes 0, 90, 180, 270'],
  ['scan --filter bw,bw a.jpg', '2 filters for 1 page'],
  ['detect --filter bw a.jpg', "Unknown option '--filter'"],
])('"%s" gets its cause and the usage message', (command, cause) => {
  const { status, lines, stderr } = runEngine(...command.split(' '));

  expect([status, lines]).toEqual([2, []]);
  expect(stderr).toContain(cause);
  expect(stderr).toContain('Usage:');
});
