export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

/** A place on an upright photo, as shares (0–1) of its width and height. */
export type PhotoPoint = readonly [x: number, y: number];

/** Clockwise from the top left. */
export type Corners = readonly [PhotoPoint, PhotoPoint, PhotoPoint, PhotoPoint];

export const WHOLE_PHOTO: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

// Anything thinner holds no readable line, and makes the perspective of a crop unstable.
const MIN_CROP_DEPTH = 0.01;

/** True for corners inside the photo that run clockwise around a shape with no dent or crossing. */
export function isValidCrop(corners: Corners): boolean {
  'worklet';
  return corners.every(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % 4];
    const length = Math.hypot(nextX - x, nextY - y);
    const isInward = ([otherX, otherY]: PhotoPoint) =>
      ((nextX - x) * (otherY - y) - (nextY - y) * (otherX - x)) / length >= MIN_CROP_DEPTH;
    const isInPhoto = x >= 0 && x <= 1 && y >= 0 && y <= 1;
    return isInPhoto && isInward(corners[(index + 2) % 4]) && isInward(corners[(index + 3) % 4]);
  });
}

/** The size after a reduction that brings the longer side within a limit. */
export function fitWithin({ widthPx, heightPx }: PixelSize, maxSidePx: number): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}
