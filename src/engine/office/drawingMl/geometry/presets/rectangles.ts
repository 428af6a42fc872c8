import { createPen } from '../pen';
import { type Presets, rectangle, shape, type Size, upTo } from './kit';

type Cut = 'round' | 'snip' | 'hollow';

const SIXTH = 1 / 6;
/** How far text keeps from the sides, as a share of the cut. */
const CLEARANCE = { round: 1 - Math.SQRT1_2, snip: 0.5, hollow: Math.SQRT1_2 };

/** A rectangle with its corners cut, clockwise from the top left. Shorter lists repeat. */
function cornered({ w, h, ss }: Size, cuts: Cut[], shares: number[]) {
  const pen = createPen();
  const corners = [
    [0, 0, 0, -1],
    [w, 0, 1, 0],
    [w, h, 0, 1],
    [0, h, -1, 0],
  ];
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(([x, y, dx, dy], index) => {
    const cut = cuts[index % cuts.length];
    const depth = ss * upTo(shares[index % shares.length], 0.5);
    pen.line(x - dx * depth, y - dy * depth);
    if (depth === 0) return 0;
    if (cut === 'snip') pen.line(x - dy * depth, y + dx * depth);
    else if (cut === 'round') pen.arc(depth, depth, 180 + 90 * index, 90);
    else pen.arc(depth, depth, 90 + 90 * index, -90);
    return depth * CLEARANCE[cut];
  });
  const [left, top] = [Math.max(topLeft, bottomLeft), Math.max(topLeft, topRight)];
  const [right, bottom] = [Math.max(topRight, bottomRight), Math.max(bottomLeft, bottomRight)];
  return shape([left, top, w - right, h - bottom], pen.close());
}

export const RECTANGLES: Presets = {
  rect: ({ w, h }) => shape(null, rectangle(0, 0, w, h)),
  roundRect: (size, all = SIXTH) => cornered(size, ['round'], [all]),
  round1Rect: (size, one = SIXTH) => cornered(size, ['round'], [0, one, 0, 0]),
  round2SameRect: (size, top = SIXTH, foot = 0) =>
    cornered(size, ['round'], [top, top, foot, foot]),
  round2DiagRect: (size, first = SIXTH, second = 0) => cornered(size, ['round'], [first, second]),
  snip1Rect: (size, one = SIXTH) => cornered(size, ['snip'], [0, one, 0, 0]),
  snip2SameRect: (size, top = SIXTH, foot = 0) => cornered(size, ['snip'], [top, top, foot, foot]),
  snip2DiagRect: (size, first = 0, second = SIXTH) => cornered(size, ['snip'], [first, second]),
  snipRoundRect: (size, round = SIXTH, snip = SIXTH) =>
    cornered(size, ['round', 'snip'], [round, snip, 0, 0]),
  plaque: (size, all = SIXTH) => cornered(size, ['hollow'], [all]),
  octagon: (size, all = 1 - Math.SQRT1_2) => cornered(size, ['snip'], [all]),
};
