import { expect, test } from 'vitest';

import {
  coloursIn,
  photograph,
  printPage,
  storePhoto,
  writeLines,
  type Box,
  type Lamp,
} from '../../../support/litPages';

const SIGNATURE: Box = [30, 250, 50, 1.2];
const HIGHLIGHT: Box = [120, 250, 50, 4];
const PANELS = { '#1a1a1a': 22, '#999999': 56, '#cc2222': 90, '#2255bb': 124, '#fff3c8': 158 };
const BARE: Box = [0, 170, 210, 70];

const page = printPage((pen) => {
  writeLines(pen, 30, 14);
  for (const [colour, leftMm] of Object.entries(PANELS)) pen.fill([leftMm, 120, 30, 40], colour);
  pen.fill(SIGNATURE, '#2233aa');
  pen.fill(HIGHLIGHT, '#ffff66');
});

const shadow =
  (lit: number[], shaded: number[], edge: number): Lamp =>
  (x, y) => {
    const share = Math.min(1, Math.max(0, (x + 2 * y - 1.9) / edge));
    return lit.map((gain, part) => gain + share * (shaded[part] - gain));
  };

test.each<[string, Lamp]>([
  ['a warm lamp', (x) => [0.9 - 0.3 * x, 0.72 - 0.24 * x, 0.45 - 0.15 * x]],
  ['cool daylight', (_, y) => [0.5 + 0.1 * y, 0.62 + 0.12 * y, 0.8 + 0.15 * y]],
  ['sun and blue shade', shadow([0.95, 0.88, 0.76], [0.3, 0.33, 0.38], 0.1)],
])('Enhance gives white paper under %s, and keeps every colour and panel', async (_, lamp) => {
  const scanned = await (await storePhoto(photograph(page, lamp, 2))).scan({ filter: 'enhance' });

  expect(coloursIn(scanned, BARE).whiteShare).toBeGreaterThan(0.99);
  const [red, green, blue] = coloursIn(scanned, SIGNATURE).mean;
  expect(blue - Math.max(red, green)).toBeGreaterThan(60);
  const highlight = coloursIn(scanned, HIGHLIGHT).mean;
  expect(highlight[1] - highlight[2]).toBeGreaterThan(100);
  for (const leftMm of Object.values(PANELS)) {
    const middle: Box = [leftMm + 8, 130, 14, 20];
    const printed = coloursIn(page, middle).mean;
    const errors = coloursIn(scanned, middle).mean.map((level, part) =>
      Math.abs(level - printed[part]),
    );
    expect(Math.max(...errors), `the panel at ${leftMm} mm`).toBeLessThan(35);
  }
});

test('Enhance lifts a shadow with a knife edge, and keeps a dark band that runs off the page', async () => {
  const banded = printPage((pen) => {
    pen.fill([0, 0, 210, 35], '#262626');
    pen.write('Annual report', 22, 22, 30, '#fff');
    writeLines(pen, 50, 20);
  });
  const photo = photograph(banded, shadow([0.85, 0.85, 0.85], [0.42, 0.42, 0.42], 0.001), 2);
  const scanned = await (await storePhoto(photo)).scan({ filter: 'enhance' });
  expect(coloursIn(scanned, [110, 230, 100, 67]).whiteShare).toBeGreaterThan(0.99);
  expect(coloursIn(scanned, [120, 0, 90, 30]).mean[1]).toBeLessThan(50);
});

test('Enhance leaves a dark card dark and its lettering light', async () => {
  const card = printPage((pen) => writeLines(pen, 100, 3, '#fff'), { paper: '#303438' });
  const scanned = await (await storePhoto(photograph(card))).scan({ filter: 'enhance' });
  const ground = coloursIn(scanned, BARE).mean[1];
  expect(ground).toBeLessThan(70);
  expect(coloursIn(scanned, [22, 97, 150, 15]).mean[1]).toBeGreaterThan(ground + 10);
});

test('Grayscale is Enhance without its colour', async () => {
  const { scan } = await storePhoto(
    photograph(page, (x) => [0.9 - 0.3 * x, 0.75 - 0.25 * x, 0.6 - 0.2 * x]),
  );
  const { rgba: colour } = await scan({ filter: 'enhance' });
  const { rgba: grey } = await scan({ filter: 'grayscale' });
  let [error, tinted] = [0, 0];
  for (let at = 0; at < grey.length; at += 4) {
    error += Math.abs(
      grey[at] - (0.299 * colour[at] + 0.587 * colour[at + 1] + 0.114 * colour[at + 2]),
    );
    if (grey[at] !== grey[at + 2]) tinted++;
  }
  expect(tinted).toBe(0);
  expect(error / (grey.length / 4)).toBeLessThan(0.5);
});
