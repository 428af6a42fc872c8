import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Corners, PageSize, PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Rotation } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { decodeImage, type GreyPixels, readCanvas } from '../../graphics/pixels';
import { wholeBands } from '../../scan/render/bands';
import { drawGrayscale } from '../../scan/render/drawTones';
import { layOutPage, scaleSize } from '../../scan/render/layout';
import { estimateLight } from '../../scan/render/light';
import { planOutput } from '../../scan/render/outputPlan';

/** A whole page as the recogniser is given it: a JPEG or PNG. */
export interface SheetPicture extends PixelSize, PageSize {
  bytes: Uint8Array;
}

export interface Cut {
  corners: Corners;
  rotation: Rotation;
}

const JPEG_QUALITY = 90;
// 250 dpi, at which small print still has the 16 pixels a letter that ML Kit asks for.
const SHARE_OF_BW_SIZE = 0.83;

export async function withImage<Result>(
  graphics: Graphics,
  bytes: Uint8Array,
  task: Task,
  draw: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  await task.giveWay();
  const image = decodeImage(graphics, bytes);
  return draw(image).finally(() => image.dispose());
}

async function encodeGrey(graphics: Graphics, pixels: GreyPixels, task: Task) {
  await task.giveWay();
  return encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY);
}

/** A grey JPEG of what `draw` draws, a band at a time. */
export async function drawInGrey(
  graphics: Graphics,
  { widthPx, heightPx }: PixelSize,
  task: Task,
  draw: (canvas: SkCanvas) => void,
): Promise<Uint8Array> {
  const pixels = { widthPx, heightPx, grey: new Uint8Array(widthPx * heightPx) };
  for (const band of wholeBands(pixels)) {
    await task.checkpoint();
    const bandSize = { widthPx, heightPx: band.heightPx };
    const { rgba } = graphics.withSurface(bandSize, (surface) => {
      const canvas = surface.getCanvas();
      canvas.translate(0, -band.topPx);
      draw(canvas);
      return readCanvas(canvas, bandSize);
    });
    // Setting bytes from words keeps each word's first byte. In red, red ink would vanish.
    rgba.copyWithin(0, 1);
    const words = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
    pixels.grey.set(words, band.topPx * widthPx);
  }
  return encodeGrey(graphics, pixels, task);
}

/** The page laid flat and evenly lit. It is grey, as one bit spoils the letters of a coarse photo. */
export async function evenOut(
  graphics: Graphics,
  photo: SkImage,
  { corners, rotation }: Cut,
  task: Task,
): Promise<SheetPicture> {
  const layout = layOutPage(
    corners,
    { widthPx: photo.width(), heightPx: photo.height() },
    rotation,
  );
  const bwSize = planOutput(layout, 'bw', { format: 'pdf', size: 'full' }).size;
  const size = scaleSize(bwSize, SHARE_OF_BW_SIZE);
  const sheet = { graphics, photo, layout, task };
  const pixels = await drawGrayscale(sheet, size, await estimateLight(sheet));
  const bytes = await encodeGrey(graphics, pixels, task);
  return { ...size, widthPt: layout.widthPt, heightPt: layout.heightPt, bytes };
}
