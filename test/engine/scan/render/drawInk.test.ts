import { expect, test } from 'vitest';

import type { Pixels } from '@/engine/graphics/pixels';

import {
  coloursIn,
  photograph,
  printPage,
  SENTENCE,
  storePhoto,
  writeLines,
  type Box,
} from '../../../support/litPages';

async function blackShares(photo: Pixels) {
  const scanned = await (await storePhoto(photo)).scan({ filter: 'bw' });
  return (box?: Box) => 1 - coloursIn(scanned, box).whiteShare;
}

test('brown paper under a half shadow comes out white, with print as heavy on both halves', async () => {
  const page = printPage((pen) => writeLines(pen, 30, 20), { paper: '#c49a62', dpi: 150 });
  const black = await blackShares(photograph(page, (x) => Array(3).fill(x < 0.5 ? 0.95 : 0.4)));
  expect(black([0, 145, 210, 152])).toBeLessThan(0.005);
  expect(black([25, 30, 70, 100])).toBeGreaterThan(0.08);
  expect(black([110, 30, 60, 100]) / black([25, 30, 70, 100])).toBeCloseTo(1, 0.5);
});

test.each([4, 12, 25])('a blank page with %i levels of noise stays white', async (noiseLevels) => {
  const photo = photograph(
    printPage(() => {}),
    (x) => Array(3).fill(0.8 - 0.4 * x),
    noiseLevels,
  );
  expect((await blackShares(photo))()).toBeLessThan(0.0001);
});

test('solid areas stay solid, white lettering white, and print on a tint readable', async () => {
  const page = printPage((pen) => {
    writeLines(pen, 30, 6);
    pen.fill([20, 80, 170, 50], '#222');
    pen.write('Total 1,234.56', 30, 105, 28, '#fff');
    pen.fill([20, 150, 60, 40], '#d22');
    pen.fill([20, 210, 170, 40], '#909090');
    writeLines(pen, 218, 3);
  });
  const black = await blackShares(photograph(page));
  expect(black([100, 81, 89, 48])).toBe(1);
  expect(black([21, 151, 58, 38])).toBe(1);
  expect(black([30, 98, 58, 7])).toBeLessThan(0.85);
  expect(black([24, 235, 162, 12])).toBe(0);
  expect(black([24, 214, 150, 16])).toBeGreaterThan(0.08);
});

test('pencil between lines of black print is kept, and so is a lone faded decimal point', async () => {
  const point: Box = [100, 200, 0.35, 0.35];
  const page = printPage(
    (pen) => {
      writeLines(pen, 30, 8);
      pen.write(SENTENCE, 22, 74, 11, '#aaa');
      writeLines(pen, 79.5, 8);
      pen.write('12', 94, 200.4, 11, '#aaa');
      pen.fill(point, '#999');
      pen.write('50', 102.5, 200.4, 11, '#aaa');
    },
    { dpi: 250 },
  );
  const black = await blackShares(photograph(page));
  expect(black([22, 70.5, 150, 5]) / black([22, 65, 150, 5])).toBeGreaterThan(0.7);
  expect(black(point)).toBeGreaterThan(0.6);
});

test('a faint grid drops out from under the writing', async () => {
  const page = printPage(
    (pen) => {
      for (let mm = 2; mm < 297; mm += 5) {
        pen.fill([0, mm, 210, 0.3], '#ccd8e4');
        pen.fill([mm, 0, 0.3, 297], '#ccd8e4');
      }
      writeLines(pen, 30, 20);
    },
    { dpi: 150 },
  );
  const black = await blackShares(photograph(page));
  expect(black([0, 150, 210, 147])).toBeLessThan(0.001);
  expect(black([25, 30, 140, 100])).toBeGreaterThan(0.08);
});

test('a few words on red paper are not buried in black', async () => {
  const page = printPage((pen) => pen.write('Final notice', 22, 40, 14), { paper: '#e83a28' });
  const black = await blackShares(photograph(page));
  expect(black([0, 50, 210, 247])).toBe(0);
  expect(black([22, 36, 24, 4])).toBeGreaterThan(0.15);
});
