// Pages printed in millimetres, photographed under a light of the test's choosing, and scanned.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { PageRecipe } from '@/domain/engine';
import { WHOLE_PHOTO } from '@/domain/geometry';
import type { ScanOutput } from '@/domain/scan';
import { encodePixels } from '@/engine/graphics/encode';
import { readCanvas, type Pixels } from '@/engine/graphics/pixels';
import { prepareScanPage } from '@/engine/scan/prepareScanPage';
import { createTask } from '@/utils/task';

import { decode } from '../../dev/samples/pictures';
import { loadNodeGraphics } from '../../dev/standins/node/graphics';
import { createMemoryFiles } from './memoryFiles';

export const graphics = await loadNodeGraphics();
const { skia } = graphics;
const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf',
);
const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
  skia.Data.fromBytes(readFileSync(fontPath)),
)!;

const A4_MM = { width: 210, height: 297 };

/** Left, top, width and height in millimetres of an A4 page. */
export type Box = [number, number, number, number];

export interface Pen {
  fill(box: Box, colour: string): void;
  write(text: string, leftMm: number, baselineMm: number, sizePt?: number, colour?: string): void;
}

export function printPage(draw: (pen: Pen) => void, { dpi = 110, paper = '#fff' } = {}): Pixels {
  const perMm = dpi / 25.4;
  const size = {
    widthPx: Math.round(A4_MM.width * perMm),
    heightPx: Math.round(A4_MM.height * perMm),
  };
  const paint = skia.Paint();
  return graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(paper));
    draw({
      fill(box, colour) {
        const [x, y, width, height] = box.map((mm) => mm * perMm);
        paint.setColor(skia.Color(colour));
        canvas.drawRect({ x, y, width, height }, paint);
      },
      write(text, leftMm, baselineMm, sizePt = 11, colour = '#222') {
        paint.setColor(skia.Color(colour));
        canvas.drawText(
          text,
          leftMm * perMm,
          baselineMm * perMm,
          paint,
          skia.Font(typeface, (sizePt * dpi) / 72),
        );
      },
    });
    return readCanvas(canvas, size);
  });
}

export const SENTENCE =
  'The tenant pays the rent on the first day of each month, and keeps the garden tidy through the year.';

export function writeLines(pen: Pen, topMm: number, count: number, colour?: string) {
  for (let line = 0; line < count; line++) pen.write(SENTENCE, 22, topMm + 5.5 * line, 11, colour);
}

/** Red, green and blue gains at a place given in shares of the page. */
export type Lamp = (x: number, y: number) => number[];

export function photograph(
  page: Pixels,
  lamp: Lamp = () => [0.8, 0.8, 0.8],
  noiseLevels = 4,
): Pixels {
  const { widthPx, heightPx } = page;
  const lit = new Uint8ClampedArray(page.rgba);
  let seed = 1;
  for (let at = 0; at < widthPx * heightPx; at++) {
    const gains = lamp((at % widthPx) / widthPx, at / widthPx / heightPx);
    seed = (seed * 48271) % 0x7fffffff;
    const noise = (seed / 0x40000000 - 1) * noiseLevels;
    for (let part = 0; part < 3; part++)
      lit[at * 4 + part] = lit[at * 4 + part] * gains[part] + noise;
  }
  return { widthPx, heightPx, rgba: new Uint8Array(lit.buffer) };
}

/** Ports that hold the photo, and the recipe for all of it. */
export async function storePhoto(photo: Pixels, bytes = encodePixels(graphics, photo, 'jpeg', 95)) {
  const ports = { files: createMemoryFiles(), graphics };
  await ports.files.write('data/photo', bytes);
  const page: PageRecipe = {
    sourcePath: 'data/photo',
    sourceSize: { widthPx: photo.widthPx, heightPx: photo.heightPx },
    corners: WHOLE_PHOTO,
    rotation: 0,
    filter: 'original',
  };

  async function prepare({
    format = 'png',
    size = 'full',
    ...recipe
  }: Partial<PageRecipe & ScanOutput>) {
    const prepared = await prepareScanPage(
      ports,
      { ...page, ...recipe },
      { format, size },
      'cache/page',
      createTask(),
    );
    return { ...prepared, bytes: await ports.files.read(prepared.path) };
  }
  const scan = async (options: Parameters<typeof prepare>[0]) =>
    decode((await prepare(options)).bytes);
  return { ports, page, prepare, scan };
}

export function coloursIn({ widthPx, heightPx, rgba }: Pixels, box: Box = [0, 0, 210, 297]) {
  const [left, right] = [box[0], box[0] + box[2]].map((mm) =>
    Math.round((mm / A4_MM.width) * widthPx),
  );
  const [top, bottom] = [box[1], box[1] + box[3]].map((mm) =>
    Math.round((mm / A4_MM.height) * heightPx),
  );
  const sums = [0, 0, 0];
  let whiteCount = 0;
  for (let y = top; y < bottom; y++) {
    for (let at = (y * widthPx + left) * 4; at < (y * widthPx + right) * 4; at += 4) {
      for (let part = 0; part < 3; part++) sums[part] += rgba[at + part];
      if (Math.min(rgba[at], rgba[at + 1], rgba[at + 2]) >= 250) whiteCount++;
    }
  }
  const count = (right - left) * (bottom - top);
  return { mean: sums.map((sum) => Math.round(sum / count)), whiteShare: whiteCount / count };
}
