import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { encodePixels } from '../graphics/encode';
import { type GreyPixels, type Pixels, readCanvas } from '../graphics/pixels';
import { ALPHA_OPAQUE, ALPHA_STRAIGHT, BLEND_BEHIND } from '../graphics/skiaEnums';
import type { CodedPicture } from './codedPicture';
import { type PngParts, readPngParts } from './codedPng';
import { drawFile, withOwnCanvas } from './ownCanvas';
import { planeOf } from './planes';

const ALPHA_CHANNEL = 3;
const JPEG_QUALITY = 90;

export type Transparency = 'kept' | 'onWhite';

export interface Wishes {
  transparency: Transparency;
  /** Past this the colours become a JPEG, if that is smaller. Skia writes no palette, so a GIF can triple. */
  allowedBytes: number;
}

/** Skia decodes the PNG, and codes its colours and its opacity apart, as a PDF needs them. */
export async function recodePng(
  graphics: Graphics,
  { picture, toBareFile }: PngParts,
  { transparency, allowedBytes }: Wishes,
  task: Task,
): Promise<CodedPicture> {
  async function code(pixels: Pixels | GreyPixels) {
    await task.giveWay();
    return readPngParts(encodePixels(graphics, pixels, 'png')).picture;
  }

  await task.giveWay();
  const pixels = await withOwnCanvas(graphics, picture, async (canvas) => {
    drawFile(graphics, canvas, toBareFile());
    await task.checkpoint();
    if (transparency === 'onWhite') canvas.drawColor(Float32Array.of(1, 1, 1, 1), BLEND_BEHIND);
    return readCanvas(canvas, picture, transparency === 'kept' ? ALPHA_STRAIGHT : ALPHA_OPAQUE);
  });
  const isGrey = picture.components < 3 && !picture.palette;
  const colours = isGrey ? planeOf(pixels) : pixels;
  let coded = await code(colours);
  if (coded.data.length > allowedBytes) {
    await task.giveWay();
    const data = encodePixels(graphics, colours, 'jpeg', JPEG_QUALITY);
    if (data.length < coded.data.length) coded = { ...coded, coding: 'jpeg', data };
  }
  return {
    ...coded,
    orientation: picture.orientation,
    profile: picture.profile,
    opacity: transparency === 'kept' ? await code(planeOf(pixels, ALPHA_CHANNEL)) : undefined,
  };
}
