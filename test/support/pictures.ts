// Pictures made byte by byte, and read back without the app's own decoders.
import { crc32, deflateSync } from 'node:zlib';

import { decode, encode } from 'jpeg-js';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 200, 30],
  blue: [30, 30, 220],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
type Colour = keyof typeof COLOURS;

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_QUARTERS: Colour[] = ['red', 'green', 'blue', 'white'];

/** Where a camera stores each of those quarters, for EXIF orientations 1 to 8. */
const STORED_ORDERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

export const CAMERA_MAKE = 'SecretCameraWorks';
export const GPS_PLACE = 'SecretHomeDatum';

export const bytesOf = (...parts: (string | number[] | Uint8Array)[]) =>
  new Uint8Array(
    Buffer.concat(
      parts.map((part) =>
        typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part),
      ),
    ),
  );
export const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

export const bigEndian = (value: number, length: number) =>
  Array.from({ length }, (_, index) => (value >>> (8 * (length - 1 - index))) & 0xff);

/** Puts a segment first in a JPEG. */
export const withSegment = (jpeg: Uint8Array, marker: number, body: Uint8Array) =>
  bytesOf([0xff, 0xd8, 0xff, marker], bigEndian(body.length + 2, 2), body, jpeg.subarray(2));

function exif(orientation: number): Uint8Array {
  const entry = (tag: number, type: number, count: number, value: number) =>
    bytesOf(bigEndian(tag, 2), bigEndian(type, 2), bigEndian(count, 4), bigEndian(value, 4));
  const directory = (...entries: Uint8Array[]) =>
    bytesOf(bigEndian(entries.length, 2), ...entries, [0, 0, 0, 0]);
  const [gpsOffset, makeOffset] = [50, 68];
  return bytesOf(
    'Exif\0\0MM\0*\0\0\0\x08',
    directory(
      entry(0x010f, 2, CAMERA_MAKE.length + 1, makeOffset),
      entry(0x0112, 3, 1, orientation << 16),
      entry(0x8825, 4, 1, gpsOffset),
    ),
    directory(entry(0x0012, 2, GPS_PLACE.length + 1, makeOffset + CAMERA_MAKE.length + 1)),
    `${CAMERA_MAKE}\0${GPS_PLACE}\0`,
  );
}

export function makeJpeg(
  width: number,
  height: number,
  colourAt: (x: number, y: number) => number[],
) {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(colourAt(x, y), (y * width + x) * 4);
  }
  return new Uint8Array(encode({ width, height, data }, 95).data);
}

/** A photo as a camera stores it, with its make and place. It shows `UPRIGHT_QUARTERS` at this size. */
export function cameraJpeg({ orientation = 1, widthPx = 96, heightPx = 128 } = {}): Uint8Array {
  const [width, height] = orientation > 4 ? [heightPx, widthPx] : [widthPx, heightPx];
  const stored = [...STORED_ORDERS[orientation - 1]].map((at) => COLOURS[UPRIGHT_QUARTERS[+at]]);
  const jpeg = makeJpeg(
    width,
    height,
    (x, y) => stored[+(x >= width / 2) + 2 * +(y >= height / 2)],
  );
  return withSegment(jpeg, 0xe1, exif(orientation));
}

export function pngChunk(type: string, data: Uint8Array): Uint8Array {
  const body = bytesOf(type, data);
  return bytesOf(bigEndian(data.length, 4), body, bigEndian(crc32(body), 4));
}

export const pngStart = (width: number, height: number) =>
  bytesOf(
    '\x89PNG\r\n\x1a\n',
    pngChunk('IHDR', bytesOf(bigEndian(width, 4), bigEndian(height, 4), [8, 6, 0, 0, 0])),
  );

/** Red on the left and transparent on the right, with a place in its metadata. */
export function halfTransparentPng(width = 64, height = 48): Uint8Array {
  const row = Array.from({ length: width }, (_, x) =>
    x < width / 2 ? [...COLOURS.red, 255] : [0, 0, 0, 0],
  );
  const rows = Array<Uint8Array>(height).fill(bytesOf([0], row.flat()));
  return bytesOf(
    pngStart(width, height),
    pngChunk('tEXt', bytesOf(`Location\0${GPS_PLACE}`)),
    pngChunk('IDAT', deflateSync(bytesOf(...rows))),
    pngChunk('IEND', bytesOf()),
  );
}

export const decodeJpeg = (jpeg: Uint8Array) => decode(jpeg, { useTArray: true });

/** The nearest named colour in the middle of each quarter. */
export function quartersOf(jpeg: Uint8Array): Colour[] {
  const { width, height, data } = decodeJpeg(jpeg);
  return [0, 1, 2, 3].map((quarter) => {
    const x = Math.floor(width * (quarter % 2 ? 0.75 : 0.25));
    const y = Math.floor(height * (quarter > 1 ? 0.75 : 0.25));
    const distance = (name: Colour) =>
      Math.hypot(...COLOURS[name].map((value, part) => value - data[(y * width + x) * 4 + part]));
    return (Object.keys(COLOURS) as Colour[]).sort((a, b) => distance(a) - distance(b))[0];
  });
}
