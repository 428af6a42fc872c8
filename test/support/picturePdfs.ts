// PDFs whose pictures are written byte by byte, in each of the ways that writers store them.
import { deflateSync } from 'node:zlib';

import { makeJpeg } from './pictures';
import { packSamples } from './pngs';
import { type Recipe, stream, syntaxIn, writtenPdf } from './writtenPdfs';

/** 400 dpi on the 200-point page. */
export const SIDE_PX = 1111;
export const FILL_PAGE = 'q 200 0 0 200 0 0 cm /P Do Q';

/** Soft waves with a camera's grain, different in each channel, from 0 to 1. */
function toneAt(x: number, y: number, channel: number, sidePx: number) {
  const grain = (Math.imul(x * 7919 + y * 104729 + channel, (x ^ y) * 2654435761 + 1) >>> 24) / 255;
  return (
    0.45 +
    0.35 * Math.sin(((3 + channel) * x + (7 - 3 * channel) * y) / sidePx + channel) +
    0.08 * grain
  );
}

export function photoRows(components: number, depth = 8, sidePx = SIDE_PX): Uint8Array[] {
  return Array.from({ length: sidePx }, (_, y) => {
    const samples: number[] = [];
    for (let at = 0; at < sidePx * components; at++) {
      samples.push(
        Math.floor(toneAt(Math.floor(at / components), y, at % components, sidePx) * 2 ** depth),
      );
    }
    return packSamples(samples, depth);
  });
}

export const photoJpeg = (sidePx = SIDE_PX) =>
  makeJpeg(sidePx, sidePx, (x, y) =>
    [0, 1, 2].map((channel) => 255 * toneAt(x, y, channel, sidePx)),
  );

export const pictureObject = (data: Uint8Array, entries: string, depth = 8, sidePx = SIDE_PX) =>
  stream(
    syntaxIn(data),
    `/Subtype /Image /Width ${sidePx} /Height ${sidePx} /BitsPerComponent ${depth} ${entries}`,
  );

export const jpegObject = (entries = '', sidePx = SIDE_PX) =>
  pictureObject(
    photoJpeg(sidePx),
    `/Filter /DCTDecode /ColorSpace /DeviceRGB ${entries}`,
    8,
    sidePx,
  );

export const flateObject = (components: number, entries: string, depth = 8, sidePx = SIDE_PX) =>
  pictureObject(
    deflateSync(Buffer.concat(photoRows(components, depth, sidePx)), { level: 1 }),
    `/Filter /FlateDecode ${entries}`,
    depth,
    sidePx,
  );

/** LZW that never refers back: each byte is a nine-bit code, and the table is cleared before it grows. */
export function lzwOf(bytes: Uint8Array): Uint8Array {
  const codes = [...bytes].flatMap((byte, index) => (index % 200 === 0 ? [256, byte] : [byte]));
  const packed = new Uint8Array(Math.ceil((codes.push(257) * 9) / 8));
  codes.forEach((code, index) => {
    const [at, shifted] = [(index * 9) >> 3, code << (7 - (index % 8))];
    packed[at] |= shifted >> 8;
    packed[at + 1] |= shifted;
  });
  return packed;
}

/** One page that names object 10, the picture, as P. */
export const picturePdf = (
  picture: string,
  { content = FILL_PAGE, ...recipe }: Partial<Recipe> & { content?: string } = {},
) =>
  writtenPdf({
    texts: [''],
    resources: '/XObject <</P 10 0 R>>',
    ...recipe,
    objects: { 10: picture, 5001: stream(content), ...recipe.objects },
  });
