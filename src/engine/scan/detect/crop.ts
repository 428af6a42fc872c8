import type { Corners, PhotoPoint, PixelSize } from '@/domain/geometry';

import { clamp, type Point } from './plane';

/** An outline as a crop: in shares of the photo, with cut-off corners brought to its border. */
export function toCorners({ widthPx, heightPx }: PixelSize, outline: Point[]): Corners {
  const [a, b, c, d] = outline.map(({ x, y }): PhotoPoint => [
    clamp(x / widthPx, 0, 1),
    clamp(y / heightPx, 0, 1),
  ]);
  return [a, b, c, d];
}
