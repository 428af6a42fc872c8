import type { SkImage } from '@shopify/react-native-skia';

import type { Corners } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { Task } from '@/domain/task';

import { CLIP_INTERSECT, FILTER_NEAREST, MIPMAP_NONE } from '../../graphics/skiaEnums';
import { squareToPhoto } from '../../scan/render/homography';
import { scaleSize } from '../../scan/render/layout';
import { drawInGrey, type SheetPicture } from './sheetPicture';

// Of a larger photo, every other pixel is taken. Blending them costs as much as evening out the page.
const LONGEST_SIDE_PX = 2800;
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
  const scale = Math.max(whole.widthPx, whole.heightPx) > LONGEST_SIDE_PX ? 0.5 : 1;
  const size = scaleSize(whole, scale);
  const bytes = await drawInGrey(graphics, size, task, (canvas) => {
    canvas.clear(WHITE);
    canvas.scale(scale, scale);
    canvas.drawImageOptions(photo, 0, 0, FILTER_NEAREST, MIPMAP_NONE);
    canvas.save();
    canvas.concat(squareToPhoto(corners, whole));
    canvas.clipRect({ x: 0, y: 0, width: 1, height: 1 }, CLIP_INTERSECT, false);
    canvas.clear(GREY);
    canvas.restore();
  });
  return { ...size, widthPt: size.widthPx, heightPt: size.heightPx, bytes };
}
