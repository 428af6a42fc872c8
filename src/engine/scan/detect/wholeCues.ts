import type { PixelSize } from '@/domain/geometry';

import { across, cosine, lineThrough, norm, signedArea, sine, squash, type Point } from './plane';
import type { Division } from './regions';
import type { Outline } from './shortlist';

// The bare numbers below only bring each cue into the range -1 to 1. The scorer weighs them.

// A phone's main camera has a focal length of about this share of the photo's diagonal.
const FOCAL_SHARE = 0.75;
// About what four perfect sides add up to.
const FULL_ROUGH_SCORE = 9;

/** The parallelogram in space that the camera would see as these corners. */
function perspectiveCues({ widthPx, heightPx }: PixelSize, corners: Point[]) {
  // Its diagonals halve each other, so a corner is as deep as the triangle across from it is large.
  const depths = corners.map((_, index) =>
    signedArea(corners.filter((__, other) => other !== index)),
  );
  const [origin, right, , down] = corners.map(({ x, y }, index) =>
    [x - widthPx / 2, y - heightPx / 2, FOCAL_SHARE * norm(widthPx, heightPx)].map(
      (value) => value * depths[index],
    ),
  );
  const dot = (a: number[], b: number[]) =>
    origin.reduce((sum, start, axis) => sum + (a[axis] - start) * (b[axis] - start), 0);
  const width = Math.sqrt(dot(right, right));
  const height = Math.sqrt(dot(down, down));
  return [
    squash(Math.abs(dot(right, down)) / (width * height), 0.1),
    Math.min(width, height) / Math.max(width, height),
    Math.min(...depths) / Math.max(...depths),
  ];
}

/** People aim at the page, and hold the phone roughly square to it. */
function framingCues({ widthPx, heightPx }: PixelSize, corners: Point[]) {
  const lines = corners.map((corner, index) => lineThrough(corner, corners[(index + 1) % 4]));
  const tapers = [0, 1].map((index) => Math.abs(sine(lines[index], lines[index + 2])));
  const area = signedArea(corners);
  const centre = { x: widthPx / 2, y: heightPx / 2 };
  const xs = corners.map(({ x }) => x / widthPx - 0.5);
  const ys = corners.map(({ y }) => y / heightPx - 0.5);
  return [
    norm(xs[0] + xs[1] + xs[2] + xs[3], ys[0] + ys[1] + ys[2] + ys[3]) / 2,
    squash(Math.min(...lines.map((line) => across(line, centre))) / Math.sqrt(area), 0.3),
    squash(Math.max(0.5, ...xs.concat(ys).map(Math.abs)) - 0.5, 0.05),
    squash(Math.min(...tapers), 0.1),
    squash(Math.max(...tapers), 0.1),
    Math.max(...lines.map((line, index) => Math.abs(cosine(line, lines[(index + 1) % 4])))),
  ];
}

/** Does the outline part the photo's colours cleanly, and leave no print outside? */
function divisionCues({ inside, outside, belonging }: Division) {
  let mixed = 0;
  let overlap = 0;
  let strayPaper = 0;
  let strayInk = 0;
  for (let colour = 0; colour < belonging.length; colour++) {
    const shareInside = inside.cellsByColour[colour] / (inside.cells + 1);
    mixed += belonging[colour] * outside.cellsByColour[colour];
    overlap += Math.min(shareInside, outside.cellsByColour[colour] / (outside.cells + 1));
    strayPaper += shareInside * outside.cellsByColour[colour];
    strayInk += belonging[colour] * outside.inkByColour[colour];
  }
  return [
    mixed / (inside.cells + 1) + mixed / (outside.cells + 1),
    overlap,
    squash(strayPaper / (inside.cells + 1), 0.1),
    squash(strayInk / (inside.ink + 5), 0.03),
    squash(inside.ink / (inside.cells + 1), 0.15),
    squash(outside.ink / (outside.cells + 1), 0.04),
    inside.enclosure / (inside.cells + 1),
    outside.enclosure / (outside.cells + 1),
    inside.enclosure / (inside.enclosure + outside.enclosure + 5),
  ];
}

/** The few numbers that tell a page on a desk from a box printed on a flat page. */
export function describeBriefly(
  { widthPx, heightPx }: PixelSize,
  { corners, roughScore }: Outline,
  { inside, outside }: Division,
) {
  const slants = corners.map((corner, index) => {
    const { dx, dy } = lineThrough(corner, corners[(index + 1) % 4]);
    return Math.abs(dx * dy);
  });
  return [
    (2 * roughScore) / FULL_ROUGH_SCORE - 1,
    Math.sqrt(signedArea(corners) / (widthPx * heightPx)),
    inside.ink / (inside.ink + outside.ink + 5),
    squash(Math.max(...slants), 0.015),
  ];
}

/** The numbers that the scorer judges an outline as a whole by. */
export const describeWhole = (size: PixelSize, outline: Outline, division: Division) =>
  describeBriefly(size, outline, division).concat(
    perspectiveCues(size, outline.corners),
    framingCues(size, outline.corners),
    divisionCues(division),
  );
