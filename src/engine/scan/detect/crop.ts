import type { Corners, PhotoPoint, PixelSize } from '@/domain/geometry';
import { clamp } from '@/utils/numbers';

import { across, lineThrough, signedArea, type Point } from './plane';

// 15 mm on an A4 sheet.
const MARGIN_SHARE = 0.06;
const PROBES = 32;
// A page that takes up this much is already flat, and warping it would only blur it.
const FLAT_SHARE = 0.98;
// The sine of 0.06°. No hand holds a camera that square.
const MAX_SCREEN_SLANT = 0.001;
// In cells: about a word.
const SOME_INK = 4;

/** An outline as a crop: in shares of the photo, with cut-off corners brought to its border. */
export function toCorners({ widthPx, heightPx }: PixelSize, outline: Point[]): Corners {
  const [a, b, c, d] = outline.map(({ x, y }): PhotoPoint => [
    clamp(x / widthPx, 0, 1),
    clamp(y / heightPx, 0, 1),
  ]);
  return [a, b, c, d];
}

/** True for an outline that fills the picture, or is one panel of a screenshot among others. */
export function isAlreadyFlat(size: PixelSize, outline: Point[], inkOutside: number): boolean {
  if (signedArea(toCorners(size, outline).map(([x, y]) => ({ x, y }))) > FLAT_SHARE) return true;
  const sides = outline.map((from, side) => lineThrough(from, outline[(side + 1) % 4]));
  return inkOutside > SOME_INK && sides.every(({ dx, dy }) => Math.abs(dx * dy) < MAX_SCREEN_SLANT);
}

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
