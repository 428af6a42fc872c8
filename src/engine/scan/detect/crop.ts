import type { Corners, PhotoPoint, PixelSize } from '@/domain/geometry';

import { across, clamp, lineThrough, signedArea, type Point } from './plane';

// 15 mm on an A4 sheet.
const MARGIN_SHARE = 0.06;
const PROBES = 32;

/** An outline as a crop: in shares of the photo, with cut-off corners brought to its border. */
export function toCorners({ widthPx, heightPx }: PixelSize, outline: Point[]): Corners {
  const [a, b, c, d] = outline.map(({ x, y }): PhotoPoint => [
    clamp(x / widthPx, 0, 1),
    clamp(y / heightPx, 0, 1),
  ]);
  return [a, b, c, d];
}

export const shareKept = (corners: Corners) => signedArea(corners.map(([x, y]) => ({ x, y })));

/** True when bringing cut-off corners to the border would move a side in past the page's margin. */
export function wouldCutPrint(size: PixelSize, outline: Point[]): boolean {
  const { widthPx, heightPx } = size;
  const crop = toCorners(size, outline).map(([x, y]) => ({ x: x * widthPx, y: y * heightPx }));
  const marginPx = MARGIN_SHARE * Math.sqrt(signedArea(outline));
  return outline.some((from, side) => {
    const to = outline[(side + 1) % 4];
    const cut = lineThrough(crop[side], crop[(side + 1) % 4]);
    return Array.from({ length: PROBES }, (_, probe) => ({
      x: from.x + ((to.x - from.x) * probe) / PROBES,
      y: from.y + ((to.y - from.y) * probe) / PROBES,
    }))
      .filter(({ x, y }) => x >= 0 && y >= 0 && x <= widthPx && y <= heightPx)
      .some((point) => across(cut, point) < -marginPx);
  });
}
