import type { SkImage } from '@shopify/react-native-skia';

import { type Corners, fitWithin } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { readCanvas } from '../../graphics/pixels';
import { CLIP_INTERSECT, FILTER_LINEAR, MIPMAP_NONE } from '../../graphics/skiaEnums';
import { squareToPhoto } from '../../scan/render/homography';
import { JPEG_QUALITY, type SheetPicture } from './sheetPicture';

// Half of the largest photo, so that no mipmap is needed.
const SIDE_PX = 2048;
const WHITE = Float32Array.of(1, 1, 1, 1);
// Both dark and light print stand out beside it.
const GREY = Float32Array.of(0.5, 0.5, 0.5, 1);

/** A photo with its page painted over. */
export async function drawSurroundings(
  graphics: Graphics,
  photo: SkImage,
  corners: Corners,
  task: Task,
): Promise<SheetPicture> {
  const whole = { widthPx: photo.width(), heightPx: photo.height() };
  const size = fitWithin(whole, SIDE_PX);
  await task.giveWay();
  const pixels = graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(WHITE);
    canvas.scale(size.widthPx / whole.widthPx, size.heightPx / whole.heightPx);
    canvas.drawImageOptions(photo, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
    canvas.save();
    canvas.concat(squareToPhoto(corners, whole));
    canvas.clipRect({ x: 0, y: 0, width: 1, height: 1 }, CLIP_INTERSECT, false);
    canvas.clear(GREY);
    canvas.restore();
    return readCanvas(canvas, size);
  });
  await task.giveWay();
  const bytes = encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY);
  return { ...size, widthPt: size.widthPx, heightPt: size.heightPx, bytes };
}
