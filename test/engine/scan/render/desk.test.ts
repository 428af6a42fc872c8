import { expect, test } from 'vitest';

import type { Corners } from '@/domain/geometry';

import {
  coloursIn,
  photograph,
  printPage,
  storePhoto,
  writeLines,
  type Box,
  type Pen,
} from '../../../support/litPages';

const DESK = '#4a3020';
const SHEET: Box = [21, 29.7, 168, 237.6];
const corners: Corners = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
];
const LEFT_EDGE: Box = [0, 90, 3, 120];

/** A sliver that swells to 5 mm, halfway down the sheet. */
function bow(pen: Pen, leftMm: number, colour: string) {
  for (let y = 30; y < 267; y++) {
    pen.fill([leftMm - 1, y, 1 + 5 * Math.sin(((y - 30) / 237) * Math.PI), 1.5], colour);
  }
}

function photographSheet(draw: (pen: Pen) => void) {
  const drawSheet = (pen: Pen) => {
    pen.fill(SHEET, '#fff');
    pen.write('Notice to quit', 60, 60, 24);
    draw(pen);
  };
  return storePhoto(photograph(printPage(drawSheet, { paper: DESK })));
}

test.each(['enhance', 'grayscale', 'bw'] as const)(
  '%s whitens the desk beside a bowed edge, and keeps the print next to it',
  async (filter) => {
    const { scan } = await photographSheet((pen) => {
      bow(pen, SHEET[0], DESK);
      pen.fill([27.5, 140, 1.5, 10], '#000');
    });
    const scanned = await scan({ filter, corners });
    expect(coloursIn(scanned, [0, 0, 3, 297]).whiteShare).toBeGreaterThan(0.995);
    expect(coloursIn(scanned, [0, 160, 10, 137]).whiteShare).toBeGreaterThan(0.995);
    expect(coloursIn(scanned, [6.6, 140, 1, 8]).mean[1]).toBeLessThan(30);
  },
);

test('the desk is whitened on a turned page that has one side cut', async () => {
  const page = printPage((pen) => {
    pen.fill([0, 0, SHEET[0], 297], DESK);
    bow(pen, SHEET[0], DESK);
  });
  const cutLeft: Corners = [
    [0.1, 0],
    [1, 0],
    [1, 1],
    [0.1, 1],
  ];
  const { scan } = await storePhoto(photograph(page));
  const scanned = await scan({ filter: 'enhance', corners: cutLeft, rotation: 90 });
  expect(coloursIn(scanned, [0, 0, 210, 5]).whiteShare).toBeGreaterThan(0.995);
});

test.each<[string, (pen: Pen) => void]>([
  ['a curve of another colour than the desk', (pen) => bow(pen, SHEET[0], '#2288dd')],
  ['an even band of the colour of the desk', (pen) => pen.fill([20, 29, 6, 240], DESK)],
])('%s is kept where it runs off the page', async (_, draw) => {
  const scanned = await (await photographSheet(draw)).scan({ filter: 'enhance', corners });
  expect(coloursIn(scanned, LEFT_EDGE).whiteShare).toBeLessThan(0.1);
});

test('nothing is whitened at the edge of a whole photo', async () => {
  const page = printPage((pen) => {
    writeLines(pen, 30, 5);
    bow(pen, -1.5, DESK);
  });
  const scanned = await (await storePhoto(photograph(page))).scan({ filter: 'enhance' });
  expect(coloursIn(scanned, LEFT_EDGE).whiteShare).toBeLessThan(0.1);
});
