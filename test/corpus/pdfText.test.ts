import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { endOfRun } from '@/domain/pageText';

import { countSharedWords, popplerTextOf, shareOfWords } from '../../dev/bench/popplerWords';
import { corpusFiles } from '../../dev/corpus';
import { readJpeg, readRender } from '../support/readerPdfs';
import { openRealEngine } from '../support/realEngine';
import { askReader, runEngine } from './runEngine';

const readable = corpusFiles('pdf').flatMap((file) => {
  const popplerText = popplerTextOf(file);
  return popplerText === null ? [] : [{ file, name: basename(file), popplerText }];
});

test("`text` gives 98% of Poppler's words", () => {
  const { status, lines } = runEngine('text', ...readable.map(({ file }) => file));
  const counts = lines.map((line, index) =>
    countSharedWords('text' in line ? String(line.text) : '', readable[index].popplerText),
  );

  expect(status).toBe(0);
  expect(counts).toHaveLength(readable.length);
  expect(shareOfWords(counts)).toBeGreaterThanOrEqual(0.98);
});

const WIDTH_PX = 600;
const TILES = 6;
// Of 255. The two readers give thin lines and small print different weights.
const MOST_TILE_DIFFERENCE = 24;

/** The mean of each colour in each tile of the page. */
function tilesOf({ width, height, colorAt }: ReturnType<typeof readJpeg>) {
  const sums = Array<number>(TILES * TILES * 3).fill(0);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const tile = Math.floor((y * TILES) / height) * TILES + Math.floor((x * TILES) / width);
      colorAt(x, y).forEach((level, channel) => (sums[tile * 3 + channel] += 255 - level));
    }
  }
  return sums.map((sum) => (sum * TILES * TILES) / (width * height));
}

test.each(readable)(
  '$name looks as in Poppler, and each character has a place',
  async ({ file }) => {
    const { engine, store } = await openRealEngine();
    const pdf = await engine.openPdf(await store(readFileSync(file)));
    onTestFinished(pdf.close);
    const picture = readRender(await pdf.renderPage({ pageIndex: 0, widthPx: WIDTH_PX }));
    const side = String(Math.max(picture.width, picture.height));
    const jpeg = askReader(
      'pdftoppm',
      '-q',
      '-jpeg',
      '-cropbox',
      '-l',
      '1',
      '-scale-to',
      side,
      file,
    );
    const theirs = tilesOf(readJpeg(jpeg));
    const differences = tilesOf(picture).map((level, index) => Math.abs(level - theirs[index]));
    expect(Math.max(...differences)).toBeLessThan(MOST_TILE_DIFFERENCE);

    const { text, runs } = await pdf.readText(0);
    const placed = runs.map((run) => text.slice(run.start, endOfRun(run))).join('');
    expect(placed.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    expect(runs.flatMap(({ edgesPt }) => edgesPt).every(Number.isFinite)).toBe(true);
    expect((await pdf.readPlainTexts(0))[0]).toBe(text);
  },
);
