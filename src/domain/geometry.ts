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
