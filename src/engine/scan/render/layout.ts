import { AppError } from '@/domain/errors';
import { isValidCrop, type Corners, type PageSize, type PixelSize } from '@/domain/geometry';
import type { Rotation } from '@/domain/scan';

import { A4, fitPaper, LETTER } from '../../paperSizes';
import { compose, scaling, squareToPhoto, type Homography } from './homography';
import { recoverAspect } from './proportions';

const PAPER_TOLERANCE = 0.02;
// Paper is never quite straight and its edge is blurred, so a cut on the line shows some desk.
// As a share of the short side: about 2 mm of A4.
const EDGE_TRIM = 0.01;
const LEAST_TRIM_PX = 2;
const MOST_TRIM = 0.02;

const TURNS: Record<Rotation, Homography> = {
  0: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  90: [0, 1, 0, -1, 0, 1, 0, 0, 1],
  180: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
  270: [0, -1, 1, 1, 0, 0, 0, 0, 1],
};

/** A crop laid flat and turned. Its pixels are those that the photo has of it. */
export interface PageLayout extends PageSize, PixelSize {
  /** Takes the page, as a unit square, to the photo's pixels. */
  toPhoto: Homography;
  /** For the top, right, bottom and left of the page as it is turned. */
  cutSides: boolean[];
}

const slimnessOf = (aspect: number) => Math.min(aspect, 1 / aspect);

const standardPaper = (aspect: number) =>
  [A4, LETTER].find(
    ({ shortPt, longPt }) =>
      Math.abs((slimnessOf(aspect) * longPt) / shortPt - 1) <= PAPER_TOLERANCE,
  );

function paperFor(aspect: number): PageSize {
  const { shortPt, longPt } = standardPaper(aspect) ?? fitPaper(slimnessOf(aspect));
  return aspect > 1
    ? { widthPt: longPt, heightPt: shortPt }
    : { widthPt: shortPt, heightPt: longPt };
}

/** For the top, right, bottom and left: whether the side was cut, or is the photo's own edge. */
const findCutSides = ([topLeft, topRight, bottomRight, bottomLeft]: Corners) => [
  topLeft[1] > 0 || topRight[1] > 0,
  topRight[0] < 1 || bottomRight[0] < 1,
  bottomRight[1] < 1 || bottomLeft[1] < 1,
  bottomLeft[0] > 0 || topLeft[0] > 0,
];

export function layOutPage(corners: Corners, photo: PixelSize, rotation: Rotation): PageLayout {
  if (!isValidCrop(corners)) {
    throw new AppError('cannotSave', 'The corners of a page cross over. Crop that page again.');
  }
  const [topPx, rightPx, bottomPx, leftPx] = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % 4];
    return Math.hypot((nextX - x) * photo.widthPx, (nextY - y) * photo.heightPx);
  });
  const aspect = recoverAspect(corners, photo, (shape) => !!standardPaper(shape));
  // The nearer sides count, so that the sharper end of a tilted page keeps its detail.
  const sidePx = Math.sqrt(Math.max(topPx, bottomPx) * Math.max(leftPx, rightPx));
  const trimPx = Math.max(LEAST_TRIM_PX, EDGE_TRIM * sidePx * Math.sqrt(slimnessOf(aspect)));
  const spansPx = [sidePx / Math.sqrt(aspect), sidePx * Math.sqrt(aspect)];
  const cutSides = findCutSides(corners);
  const [top, right, bottom, left] = cutSides.map((isCut, side) =>
    isCut ? Math.min(MOST_TRIM, trimPx / spansPx[side % 2]) : 0,
  );
  const turnedAspect = rotation % 180 === 0 ? aspect : 1 / aspect;
  return {
    ...paperFor(turnedAspect),
    ...scaleSize({ widthPx: turnedAspect, heightPx: 1 }, sidePx / Math.sqrt(turnedAspect)),
    toPhoto: compose(
      squareToPhoto(corners, photo),
      scaling(1 - left - right, 1 - top - bottom, left, top),
      TURNS[rotation],
    ),
    cutSides: cutSides.map((_, side) => cutSides[(side + 4 - rotation / 90) % 4]),
  };
}

export const scaleSize = ({ widthPx, heightPx }: PixelSize, scale: number): PixelSize => ({
  widthPx: Math.max(1, Math.round(widthPx * scale)),
  heightPx: Math.max(1, Math.round(heightPx * scale)),
});
