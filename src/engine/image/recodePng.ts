import type { AlphaType, BlendMode, ColorType, SkCanvas } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { encodePixels } from '../graphics/encode';
import { type GreyPixels, type Pixels, readCanvas } from '../graphics/pixels';
import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from '../graphics/skiaEnums';
import type { CodedPicture } from './codedPicture';
import { type PngParts, readPngParts } from './codedPng';
import { drawFile, withOwnCanvas } from './ownCanvas';
import { takePlane } from './planes';

const ALPHA_STRAIGHT: AlphaType.Unpremul = 3;
const BLEND_BEHIND: BlendMode.DstOver = 4;
const COLOR_ALPHA_8: ColorType.Alpha_8 = 1;

export type Transparency = 'kept' | 'onWhite';

function readAs(canvas: SkCanvas, size: PixelSize, colorType: ColorType, alphaType: AlphaType) {
  const bytes = canvas.readPixels(0, 0, {
    width: size.widthPx,
    height: size.heightPx,
    colorType,
    alphaType,
  });
  if (!(bytes instanceof Uint8Array)) throw new Error('Skia returned no pixels');
  return bytes;
}

/** Skia decodes the PNG, and codes its colours and its opacity apart, as a PDF needs them. */
export async function recodePng(
  graphics: Graphics,
  { picture, toBareFile }: PngParts,
  transparency: Transparency,
  task: Task,
): Promise<CodedPicture> {
  const { widthPx, heightPx, orientation, profile } = picture;
  const size = { widthPx, heightPx };

  async function code(pixels: Pixels | GreyPixels) {
    await task.giveWay();
    return readPngParts(encodePixels(graphics, pixels, 'png')).picture;
  }

  await task.giveWay();
  const { rgba, grey } = await withOwnCanvas(graphics, size, async (canvas) => {
    drawFile(graphics, canvas, toBareFile());
    await task.checkpoint();
    if (transparency === 'onWhite') {
      canvas.drawColor(Float32Array.of(1, 1, 1, 1), BLEND_BEHIND);
      return { rgba: readCanvas(canvas, size).rgba, grey: undefined };
    }
    return {
      rgba: readAs(canvas, size, COLOR_RGBA_8888, ALPHA_STRAIGHT),
      grey: readAs(canvas, size, COLOR_ALPHA_8, ALPHA_PREMULTIPLIED),
    };
  });
  const isGrey = picture.components < 3 && !picture.palette;
  const colours = await code(isGrey ? takePlane({ ...size, rgba }) : { ...size, rgba });
  return { ...colours, orientation, profile, opacity: grey && (await code({ ...size, grey })) };
}
