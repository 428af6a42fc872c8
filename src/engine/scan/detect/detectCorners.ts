import { WHOLE_PHOTO, type PhotoPoint } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Detection } from '@/domain/scan';
import type { Task } from '@/domain/task';
import { decodeImage, readScaled } from '@/engine/graphics/pixels';

const SIDE_PX = 96;

/** Finds the page in a photo, as the extremes of what is brighter than the average. */
export async function detectCorners(
  { files, graphics }: Pick<EnginePorts, 'files' | 'graphics'>,
  photoPath: StoredPath,
  task: Task,
): Promise<Detection> {
  const bytes = await files.read(photoPath);
  await task.giveWay();
  const image = decodeImage(graphics, bytes);
  const { rgba } = readScaled(graphics, image, { widthPx: SIDE_PX, heightPx: SIDE_PX });
  image.dispose();
  const blue = rgba.filter((_, index) => index % 4 === 2);
  const mean = blue.reduce((sum, value) => sum + value, 0) / blue.length;
  const bright: PhotoPoint[] = [];
  blue.forEach((value, index) => {
    if (value > mean + 20) bright.push([(index % SIDE_PX) / SIDE_PX, index / SIDE_PX / SIDE_PX]);
  });
  if (bright.length < blue.length / 10) return { corners: WHOLE_PHOTO, isSure: false };
  const furthest = (dx: number, dy: number) =>
    bright.reduce((a, b) => (a[0] * dx + a[1] * dy >= b[0] * dx + b[1] * dy ? a : b));
  return {
    corners: [furthest(-1, -1), furthest(1, -1), furthest(1, 1), furthest(-1, 1)],
    isSure: true,
  };
}
