// Small Windows metafiles, record by record. Each draws on 200 × 100 units.
import { bytesOf } from './pictures';

type Part = Uint8Array | string;

export const shorts = (...values: number[]) => new Uint8Array(Int16Array.from(values).buffer);
export const longs = (...values: number[]) => new Uint8Array(Int32Array.from(values).buffer);
export const floats = (...values: number[]) => new Uint8Array(Float32Array.from(values).buffer);
export const wide = (text: string) => shorts(...Array.from(text, (letter) => letter.charCodeAt(0)));

/** One pixel wide and two high, stored from the bottom up. */
export const RED_OVER_BLUE_DIB = bytesOf(
  longs(40, 1, 2),
  shorts(1, 24),
  longs(0, 0, 0, 0, 0, 0),
  [255, 0, 0, 0, 0, 0, 255, 0],
);

export function wmfRecord(type: number, ...parts: Part[]) {
  const body = bytesOf(...parts);
  return bytesOf(longs(3 + body.length / 2), shorts(type), body);
}

export const makeWmf = (...records: Uint8Array[]) =>
  bytesOf(
    '\xd7\xcd\xc6\x9a',
    shorts(0, 0, 0, 200, 100, 72, 0, 0, 0),
    shorts(1, 9, 0x300, 0, 0, 8, 0, 0, 0),
    ...records,
    wmfRecord(0),
  );

export function emfRecord(type: number, ...parts: Part[]) {
  const body = bytesOf(...parts);
  return bytesOf(longs(type, 8 + body.length), body);
}

export const makeEmf = (...records: Uint8Array[]) =>
  bytesOf(
    emfRecord(
      1,
      longs(0, 0, 200, 100, 0, 0, 5000, 2500),
      ' EMF',
      longs(0x10000, 0, 0, 8, 0, 0, 0, 1600, 1200, 400, 300),
    ),
    ...records,
    emfRecord(14, longs(0, 16, 20)),
  );

/** A red triangle at the top left, a word, and a bitmap down the right side. */
export const LOGO_WMF = makeWmf(
  wmfRecord(0x2fc, shorts(0), longs(0x00ff00), shorts(0)),
  wmfRecord(0x1f0, shorts(0)),
  wmfRecord(0x2fc, shorts(0), longs(0x0000ff), shorts(0)),
  wmfRecord(0x2fb, shorts(-20, 0, 0, 0, 700, 0, 0, 0, 0), 'Arial\0'),
  wmfRecord(0x12d, shorts(0)),
  wmfRecord(0x12d, shorts(1)),
  wmfRecord(0x324, shorts(3, 0, 0, 80, 0, 0, 60)),
  wmfRecord(0x521, shorts(4), 'Caf\xe9', shorts(40, 70)),
  wmfRecord(0xf43, longs(0xcc0020), shorts(0, 2, 1, 0, 0, 100, 50, 0, 150), RED_OVER_BLUE_DIB),
);
