import { createPen, onEllipse } from '../pen';
import { FIGURES } from './figures';
import {
  inset,
  insideEllipse,
  oval,
  polyline,
  type Preset,
  type Presets,
  rectangle,
  shape,
  type Size,
  stretched,
  strokeOnly,
  upTo,
} from './kit';

// Where a bubble points unless told, from its centre, as shares of its width and height.
const [USUAL_X, USUAL_Y] = [-0.208, 0.625];
// Half of the opening where the tail leaves an oval bubble.
const TAIL_DEGREES = 11;

function bubble(size: Size, dx: number, dy: number, radius: number) {
  const { w, h } = size;
  const tip = [w * (0.5 + dx), h * (0.5 + dy)];
  const [x1, x2] = (dx > 0 ? [7, 10] : [2, 5]).map((twelfths) => (w * twelfths) / 12);
  const [y1, y2] = (dy > 0 ? [7, 10] : [2, 5]).map((twelfths) => (h * twelfths) / 12);
  const isOutside = Math.max(Math.abs(dx), Math.abs(dy)) > 0.5;
  const isSteep = Math.abs(dy) > Math.abs(dx);
  const sides = [
    { corner: [radius, radius], hasTail: isSteep && dy < 0, tail: [x1, 0, ...tip, x2, 0] },
    { corner: [w - radius, radius], hasTail: !isSteep && dx > 0, tail: [w, y1, ...tip, w, y2] },
    { corner: [w - radius, h - radius], hasTail: isSteep && dy > 0, tail: [x2, h, ...tip, x1, h] },
    { corner: [radius, h - radius], hasTail: !isSteep && dx < 0, tail: [0, y2, ...tip, 0, y1] },
  ];
  const pen = createPen();
  sides.forEach(({ corner: [x, y], hasTail, tail }, index) => {
    if (radius > 0) pen.around([x, y], [radius, radius], 180 + 90 * index, 90);
    else pen.line(x, y);
    if (hasTail && isOutside) pen.line(...tail);
  });
  return shape(inset(size, radius * (1 - Math.SQRT1_2)), pen.close());
}

/** The usual corners of a leader line of one, two and three legs: y and x in turn, as shares. */
const LEADERS = [
  [0.1875, -0.083, 1.125, -0.383],
  [0.1875, -0.083, 0.1875, -0.167, 1.125, -0.467],
  [0.1875, -0.083, 0.1875, -0.167, 1, -0.167, 1.13, -0.083],
];

const labelled =
  (usual: number[], hasBorder: boolean, hasBar: boolean): Preset =>
  ({ w, h }, ...adjusts) => {
    const shares = usual.map((share, index) => adjusts[index] ?? share);
    const points = shares.map((_, at) => (at % 2 ? h * shares[at - 1] : w * shares[at + 1]));
    const box = { path: rectangle(0, 0, w, h), isUnstroked: !hasBorder };
    // Closed, so that only the leader takes arrowheads.
    const bar = hasBar ? [strokeOnly(rectangle(points[0], 0, points[0], h))] : [];
    return shape(null, box, ...bar, strokeOnly(polyline(...points)));
  };

const LINE_CALLOUTS = LEADERS.flatMap((usual, index): [string, Preset][] => [
  [`callout${index + 1}`, labelled(usual, false, false)],
  [`accentCallout${index + 1}`, labelled(usual, false, true)],
  [`borderCallout${index + 1}`, labelled(usual, true, false)],
  [`accentBorderCallout${index + 1}`, labelled(usual, true, true)],
]);

export const CALLOUTS: Presets = {
  ...Object.fromEntries(LINE_CALLOUTS),
  wedgeRectCallout: (size, dx = USUAL_X, dy = USUAL_Y) => bubble(size, dx, dy, 0),
  wedgeRoundRectCallout: (size, dx = USUAL_X, dy = USUAL_Y, corner = 1 / 6) =>
    bubble(size, dx, dy, size.ss * upTo(corner, 0.5)),
  wedgeEllipseCallout(size, dx = USUAL_X, dy = USUAL_Y) {
    const toTip = (Math.atan2(dy, dx) * 180) / Math.PI;
    const outline = createPen()
      .around([0.5, 0.5], [0.5, 0.5], toTip + TAIL_DEGREES, 360 - 2 * TAIL_DEGREES)
      .line(0.5 + dx, 0.5 + dy);
    return { ...stretched(null, outline.close())(size), text: insideEllipse(size) };
  },
  cloudCallout(size, dx = USUAL_X, dy = USUAL_Y) {
    const { w, h, ss } = size;
    const [x, y] = [w * dx, h * dy];
    const [edgeX, edgeY] = onEllipse(w / 2, h / 2, (Math.atan2(y, x) * 180) / Math.PI);
    const thoughts = [0, 0.3, 0.72].map((way, index) =>
      oval(w / 2 + x + (edgeX - x) * way, h / 2 + y + (edgeY - y) * way, (ss * (index + 1)) / 36),
    );
    const cloud = FIGURES.cloud(size);
    return shape(cloud.text, ...cloud.parts, ...thoughts);
  },
};
