import type { DrawnPage } from '@/domain/drawing';
import { fitWithin } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { makeImage, type Pixels, readCanvas } from '../../graphics/pixels';
import { ALPHA_OPAQUE, ALPHA_STRAIGHT, FORMAT_JPEG, FORMAT_PNG } from '../../graphics/skiaEnums';
import { WHITE } from '../colors';
import type { DrawingPorts } from '../pdf/drawings';
import { withPainter } from './painter';
import { skiaColorOf } from './shaders';

// Sharp across a tablet, and within every phone's largest texture.
const LONGEST_SIDE_PX = 2560;
// No loss shows at a phone's density, and it is coded several times faster than a PNG.
const SCREEN_QUALITY = 95;

export interface PaintRequest {
  widthPx: number;
  /** Otherwise the page is white. */
  isTransparent?: boolean;
}

export function paintPage(
  ports: DrawingPorts,
  page: DrawnPage,
  { widthPx, isTransparent }: PaintRequest,
  task?: Task,
): Promise<Pixels> {
  const [widthPt, heightPt] = [page.widthPt || 1, page.heightPt || 1];
  const wanted = { widthPx: widthPx || 1, heightPx: ((widthPx || 1) * heightPt) / widthPt };
  const size = fitWithin(wanted, LONGEST_SIDE_PX);
  return withPainter(
    ports,
    page.items,
    size.widthPx / widthPt,
    (paint) =>
      ports.graphics.withSurface(size, (surface) => {
        const canvas = surface.getCanvas();
        canvas.clear(skiaColorOf(WHITE, isTransparent ? 0 : 1));
        canvas.scale(size.widthPx / widthPt, size.heightPx / heightPt);
        paint(canvas);
        return readCanvas(canvas, size, isTransparent ? ALPHA_STRAIGHT : ALPHA_OPAQUE);
      }),
    task,
  );
}

/** An address that an image view can show. Nothing is written to the disk. */
export async function paintPageToUri(
  ports: DrawingPorts,
  page: DrawnPage,
  request: PaintRequest,
  task?: Task,
): Promise<string> {
  const pixels = await paintPage(ports, page, request, task);
  const { isTransparent } = request;
  const image = makeImage(ports.graphics, pixels, isTransparent ? ALPHA_STRAIGHT : ALPHA_OPAQUE);
  try {
    return isTransparent
      ? `data:image/png;base64,${image.encodeToBase64(FORMAT_PNG, 100)}`
      : `data:image/jpeg;base64,${image.encodeToBase64(FORMAT_JPEG, SCREEN_QUALITY)}`;
  } finally {
    image.dispose();
  }
}
