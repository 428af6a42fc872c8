import type { Graphics } from '@/domain/ports/graphics';
import { crc32 } from '@/utils/crc32';

import { encodePixels } from '../graphics/encode';
import type { GreyPixels } from '../graphics/pixels';
import { joinBytes } from '../image/bytes';
import type { CodedPicture } from '../image/codedPicture';
import { readPngParts } from '../image/codedPng';
import { SIGNATURE } from '../image/png';

const LEVELS = 256;
// Eight bits, a palette, and the usual packing, filters and row order.
const LAYOUT = [8, 3, 0, 0, 0];

const bytesOf = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const wordOf = (value: number) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function chunkOf(type: string, ...parts: Uint8Array[]): Uint8Array {
  const typed = joinBytes([bytesOf(type), ...parts]);
  return joinBytes([wordOf(typed.length - type.length), typed, wordOf(crc32(typed))]);
}

/** A transparent PNG of one colour. Its samples are the opacity, so a PDF takes them undecoded. */
export function encodeStencilPng(graphics: Graphics, opacity: GreyPixels, color: string) {
  const rgb = graphics.skia.Color(color).map((share) => Math.round(share * 255));
  const { data } = readPngParts(encodePixels(graphics, opacity, 'png')).picture;
  const palette = new Uint8Array(3 * LEVELS).map((_, at) => rgb[at % 3]);
  const levels = new Uint8Array(LEVELS).map((_, level) => level);
  return joinBytes([
    bytesOf(SIGNATURE),
    chunkOf('IHDR', wordOf(opacity.widthPx), wordOf(opacity.heightPx), Uint8Array.from(LAYOUT)),
    chunkOf('PLTE', palette),
    chunkOf('tRNS', levels),
    chunkOf('IDAT', data),
    chunkOf('IEND'),
  ]);
}

/** The rows of such a PNG serve as their own mask. */
export function readStencilPng(png: Uint8Array): CodedPicture {
  const { picture } = readPngParts(png);
  return { ...picture, opacity: { ...picture, palette: undefined } };
}
