import { deflateSync } from 'node:zlib';

import { bigEndian, bytesOf, pngChunk } from './pictures';

export const PNG_TYPE = { grey: 0, colour: 2, palette: 3, greyAlpha: 4, colourAlpha: 6 };

/** Left, top and the steps across and down, for each pass. */
const ADAM7 = ['0088', '4088', '0448', '2044', '0224', '1022', '0112'];

/** A row of samples at any depth. */
export function packSamples(samples: number[], depth: number): Uint8Array {
  if (depth === 16) return Uint8Array.from(samples.flatMap((sample) => bigEndian(sample, 2)));
  const row = new Uint8Array(Math.ceil((samples.length * depth) / 8));
  samples.forEach((sample, index) => {
    row[(index * depth) >> 3] |= sample << (8 - depth - ((index * depth) % 8));
  });
  return row;
}

export interface PngRecipe {
  type: keyof typeof PNG_TYPE;
  samplesAt(x: number, y: number): number[];
  depth?: number;
  sidePx?: number;
  isInterlaced?: boolean;
  chunks?: Record<string, Uint8Array>;
}

export function makePng({
  type,
  samplesAt,
  depth = 8,
  sidePx = 64,
  isInterlaced = false,
  chunks = {},
}: PngRecipe) {
  const rows: Uint8Array[] = [];
  for (const pass of isInterlaced ? ADAM7 : ['0011']) {
    const [left, top, across, down] = [...pass].map(Number);
    for (let y = top; y < sidePx; y += down) {
      const samples: number[] = [];
      for (let x = left; x < sidePx; x += across) samples.push(...samplesAt(x, y));
      rows.push(bytesOf([0], packSamples(samples, depth)));
    }
  }
  const side = bigEndian(sidePx, 4);
  return bytesOf(
    '\x89PNG\r\n\x1a\n',
    pngChunk('IHDR', bytesOf(side, side, [depth, PNG_TYPE[type], 0, 0, Number(isInterlaced)])),
    ...Object.entries(chunks).map(([name, body]) => pngChunk(name, body)),
    pngChunk('IDAT', deflateSync(bytesOf(...rows))),
    pngChunk('IEND', bytesOf()),
  );
}

const SCREEN_SERIAL = 'SecretScreen0042';

/** A colour profile in which red and blue have changed places, and which names a screen. */
export function swappingProfile(): Uint8Array {
  const fixed = (...values: number[]) =>
    values.flatMap((value) => bigEndian(Math.round(value * 0x10000), 4));
  const xyz = (...values: number[]) => bytesOf('XYZ \0\0\0\0', fixed(...values));
  const gamma = bytesOf('curv\0\0\0\0\0\0\0\x01\x02\x33\0\0');
  const tags = Object.entries({
    wtpt: xyz(0.9642, 1, 0.8249),
    bXYZ: xyz(0.4361, 0.2225, 0.0139),
    gXYZ: xyz(0.3851, 0.7169, 0.0971),
    rXYZ: xyz(0.1431, 0.0606, 0.7141),
    rTRC: gamma,
    gTRC: gamma,
    bTRC: gamma,
    mmod: bytesOf(`mmod\0\0\0\0${SCREEN_SERIAL}`),
  });
  let offset = 132 + 12 * tags.length;
  const table = tags.map(([tag, { length }]) =>
    bytesOf(tag, bigEndian((offset += length) - length, 4), bigEndian(length, 4)),
  );
  const header = new Uint8Array(128);
  header.set(bytesOf(bigEndian(offset, 4), '\0\0\0\0\x02\0\0\0mntrRGB XYZ '));
  header.set(bytesOf('acsp'), 36);
  header.set(fixed(0.9642, 1, 0.8249), 68);
  return bytesOf(header, bigEndian(tags.length, 4), ...table, ...tags.map(([, body]) => body));
}
