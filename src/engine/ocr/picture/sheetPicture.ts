import type { SkImage } from '@shopify/react-native-skia';

import type { Corners, PageSize, PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Rotation } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { decodeImage } from '../../graphics/pixels';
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

export const JPEG_QUALITY = 90;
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
  const size = scaleSize(
    planOutput(layout, 'bw', { format: 'pdf', size: 'full' }).size,
    SHARE_OF_BW_SIZE,
  );
  const sheet = { graphics, photo, layout, task };
  const pixels = await drawGrayscale(sheet, size, await estimateLight(sheet));
  await task.giveWay();
  const bytes = encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY);
  return { ...size, widthPt: layout.widthPt, heightPt: layout.heightPt, bytes };
}
