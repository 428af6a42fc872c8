import type { Corners, PixelSize } from '@/domain/geometry';

// In diagonals of the photo: 28 mm in 35 mm terms, about a phone's main camera.
const USUAL_FOCAL = 0.65;
// Wide enough, as a logarithm, for clear evidence to reach an ultra-wide or a 3× lens.
const FOCAL_SPREAD = 0.3;
const LOG_FOCALS = Array.from({ length: 61 }, (_, step) => (step - 22) * 0.04);
// Most sheets are of a standard size, so a lens that makes this one so is the likelier.
const USUAL_SHAPE_CREDIT = 1;
// How far a corner may lie from the truth, in diagonals: a thumb's aim, or a lifted corner.
const CORNER_NOISE = 0.0025;

/**
 * The parallelogram in space that a lens of this focal length would show at these points, which
 * are x and y in turn, in diagonals from the photo's centre.
 */
function unproject([x0, y0, x1, y1, x2, y2, x3, y3]: number[], focal: number) {
  const span = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const rightDepth = ((x0 - x2) * (y3 - y2) - (x3 - x2) * (y0 - y2)) / span;
  const downDepth = ((x1 - x2) * (y0 - y2) - (x0 - x2) * (y1 - y2)) / span;
  const across = [rightDepth * x1 - x0, rightDepth * y1 - y0, (rightDepth - 1) * focal];
  const down = [downDepth * x3 - x0, downDepth * y3 - y0, (downDepth - 1) * focal];
  const width = Math.hypot(...across);
  const height = Math.hypot(...down);
  const dot = across[0] * down[0] + across[1] * down[1] + across[2] * down[2];
  return { aspect: width / height, skew: dot / (width * height) };
}

/** How unlikely a lens is: by the skew that it leaves, beyond what shaky corners explain. */
function misfit(points: number[], logFocal: number) {
  const focal = USUAL_FOCAL * Math.exp(logFocal);
  const { skew } = unproject(points, focal);
  let variance = 0;
  for (let moved = 0; moved < points.length; moved++) {
    const shaken = points.map((value, index) => (index === moved ? value + CORNER_NOISE : value));
    variance += (unproject(shaken, focal).skew - skew) ** 2;
  }
  return skew ** 2 / variance + (logFocal / FOCAL_SPREAD) ** 2;
}

/**
 * A sheet's true width over its height. The focal length that makes its corners square decides
 * that; a sheet seen head on, or tilted one way only, says nothing of it and gets the usual lens.
 */
export function recoverAspect(
  corners: Corners,
  { widthPx, heightPx }: PixelSize,
  isUsual: (aspect: number) => boolean,
): number {
  const diagonalPx = Math.hypot(widthPx, heightPx);
  const points = corners.flatMap(([x, y]) => [
    ((x - 0.5) * widthPx) / diagonalPx,
    ((y - 0.5) * heightPx) / diagonalPx,
  ]);
  const lenses = LOG_FOCALS.map((logFocal) => {
    const { aspect } = unproject(points, USUAL_FOCAL * Math.exp(logFocal));
    return { aspect, cost: misfit(points, logFocal) - (isUsual(aspect) ? USUAL_SHAPE_CREDIT : 0) };
  });
  return lenses.reduce((best, lens) => (lens.cost < best.cost ? lens : best)).aspect;
}
