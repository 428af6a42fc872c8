import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from 'vitest';

import type { PreparedPage } from '@/domain/engine';
import { SCAN_FILTERS } from '@/domain/scan';
import { toGrey } from '@/engine/graphics/bilevel';
import { assembleScanPdf } from '@/engine/pdf/assembleScanPdf';
import { encodeGroup4 } from '@/engine/pdf/ccitt';
import { createTask } from '@/utils/task';

import { openPage } from '../../dev/bench/filters/pages';
import { countWords, fMeasure, maskedPictures, readText } from '../../dev/bench/filters/scores';
import { mean } from '../../dev/bench/harness';
import { corpusFiles } from '../../dev/corpus';
import { decode } from '../../dev/samples/pictures';
import { everyRun } from '../support/everyRun';
import { coloursIn, photograph, printPage, storePhoto, writeLines } from '../support/litPages';
import { createMemoryFiles } from '../support/memoryFiles';
import { temporaryFolder } from './runEngine';

// Left to itself, Tesseract takes repeated lines for columns.
const ONE_BLOCK = ['--psm', '6'];

const named = (paths: string[]) => paths.map((path) => [basename(path), path]);

test('B&W matches the ink masks with a mean F-measure of 83, and none under 70', async () => {
  const scores: number[] = [];
  for (const path of maskedPictures()) {
    const { bytes } = await (await openPage(path)).render('bw', 'png');
    scores.push(await fMeasure(await decode(bytes), path));
  }
  expect(mean(scores)).toBeGreaterThanOrEqual(83);
  expect(Math.min(...scores)).toBeGreaterThanOrEqual(70);
});

test.each(named(corpusFiles('lighting')))(
  'Enhance makes most of %s pure white',
  async (_, path) => {
    const { bytes } = await (await openPage(path)).render('enhance', 'pdf');
    expect(coloursIn(await decode(bytes)).whiteShare).toBeGreaterThan(0.5);
  },
);

test.each(named(corpusFiles('images').filter((path) => !/exif-[^6]/.test(path))))(
  '%s keeps its size under every filter',
  async (_, path) => {
    const { recipe, render } = await openPage(path);
    for (const filter of SCAN_FILTERS) {
      expect(await decode((await render(filter, 'jpeg')).bytes)).toMatchObject(recipe.sourceSize);
    }
  },
);

test('brown paper under a half shadow reads as well in B&W as in grey', async () => {
  const page = printPage((pen) => writeLines(pen, 30, 8), { paper: '#c49a62', dpi: 200 });
  const { prepare } = await storePhoto(
    photograph(page, (x, y) => Array(3).fill(0.68 - 0.28 * Math.tanh((x + y - 0.65) * 80))),
  );
  const inGrey = countWords((await prepare({ filter: 'grayscale' })).bytes, ...ONE_BLOCK);
  expect(inGrey).toBeGreaterThan(130);
  expect(countWords((await prepare({ filter: 'bw' })).bytes, ...ONE_BLOCK)).toBeGreaterThanOrEqual(
    inGrey,
  );
});

test('6 pt type, pencil and faded till print stay legible in B&W, decimal points included', async () => {
  const lines = [
    { text: 'Interest is charged at 4.75 per cent above 250.00', sizePt: 6, colour: '#222' },
    { text: 'Cut both boards to 85.5 and keep 12.25', sizePt: 12, colour: '#a0a0a0' },
    { text: 'BREAD 3.80 MILK 1.65 TOTAL 5.45', sizePt: 10, colour: '#c4c0cc' },
  ];
  const page = printPage(
    (pen) => {
      writeLines(pen, 30, 3);
      lines.forEach(({ text, sizePt, colour }, index) =>
        pen.write(text, 22, 50 + 12 * index, sizePt, colour),
      );
    },
    { dpi: 280 },
  );
  const { prepare } = await storePhoto(photograph(page, (x) => Array(3).fill(0.85 - 0.3 * x)));
  const read = readText((await prepare({ filter: 'bw' })).bytes, ...ONE_BLOCK);
  for (const { text } of lines) expect(read).toContain(text);
});

test('Poppler decodes Group 4 to the same pixels, for every run length and mode', async () => {
  const picture = everyRun(5400);
  const { widthPx, heightPx } = picture;
  const files = createMemoryFiles();
  const bytes = await encodeGroup4(picture, createTask());
  await files.write('data/page', bytes);
  const page: PreparedPage = {
    path: 'data/page',
    sizeBytes: bytes.length,
    encoding: 'ccitt',
    widthPx,
    heightPx,
    widthPt: widthPx,
    heightPt: heightPx,
  };
  await assembleScanPdf({ files }, [page], 'data/pdf', createTask());

  const prefix = join(temporaryFolder(), 'page');
  execFileSync('pdfimages', ['-png', '-', prefix], { input: await files.read('data/pdf') });
  const { rgba } = await decode(readFileSync(`${prefix}-000.png`));
  const { grey } = await toGrey(picture, createTask());
  expect(grey.findIndex((level, at) => level !== rgba[at * 4])).toBe(-1);
});
