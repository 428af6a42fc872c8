import { expect, test } from 'vitest';

import {
  coloursIn,
  photograph,
  printPage,
  storePhoto,
  writeLines,
  type Box,
} from '../../../support/litPages';

const FILTERS = ['enhance', 'grayscale'] as const;

/** A grey picture, as the share of white at a place in millimetres. */
type Tones = (xMm: number, yMm: number) => number;

function photographTones(tones: Tones, lineCount: number) {
  const page = printPage((pen) => writeLines(pen, 20, lineCount));
  const lamp = (x: number, y: number) => new Array<number>(3).fill(0.85 * tones(210 * x, 297 * y));
  return storePhoto(photograph(page, lamp, 2));
}

test.each(FILTERS)(
  '%s keeps the tones of a grey photograph that fills the page',
  async (filter) => {
    const clouds: Tones = (x, y) => 0.75 + 0.2 * Math.cos(x / 10) * Math.cos(y / 10);
    const scanned = await (await photographTones(clouds, 0)).scan({ filter });
    const greyAt = (box: Box) => coloursIn(scanned, box).mean[1];
    expect(greyAt([61, 61, 4, 4]) - greyAt([92, 61, 4, 4])).toBeGreaterThan(80);
    expect(coloursIn(scanned).whiteShare).toBeLessThan(0.05);
  },
);

test.each(FILTERS)('%s keeps a pale face that fades into the paper', async (filter) => {
  const portrait: Tones = (x, y) => {
    if (Math.abs(x - 105) < 16 && Math.abs(y - 132) < 7) return 0.2;
    return 1 - 0.25 * Math.min(1, Math.max(0, 2 - Math.hypot(x - 105, y - 150) / 12));
  };
  const scanned = await (await photographTones(portrait, 12)).scan({ filter });
  expect(coloursIn(scanned, [100, 147, 10, 10]).mean[1]).toBeLessThan(215);
  expect(coloursIn(scanned, [0, 190, 210, 100]).whiteShare).toBeGreaterThan(0.99);
});

test.each(FILTERS)('%s keeps a column of blurred print', async (filter) => {
  const column: Tones = (x, y) =>
    x > 20 && x < 100 && y > 30 && y < 270 ? 0.9 + 0.04 * Math.sin(1.6 * y) : 1;
  const scanned = await (await photographTones(column, 0)).scan({ filter });
  expect(coloursIn(scanned, [30, 50, 60, 200]).mean[1]).toBeLessThan(235);
  expect(coloursIn(scanned, [115, 0, 95, 297]).whiteShare).toBeGreaterThan(0.99);
});

test('Enhance still lifts dappled shade from a page of print', async () => {
  const dapples: Tones = (x, y) => 0.85 + 0.15 * Math.cos(x / 10) * Math.cos(y / 10);
  const scanned = await (await photographTones(dapples, 8)).scan({ filter: 'enhance' });
  expect(coloursIn(scanned, [0, 80, 210, 217]).whiteShare).toBeGreaterThan(0.99);
});
