import {
  inset,
  mirrored,
  polygon,
  type Preset,
  type Presets,
  ratio,
  rectangle,
  shape,
  type Size,
  transposed,
  upTo,
  withLowerHalf,
  withRightHalf,
} from './kit';

/** The outline of an arrow to the right, without its tail. */
function pointing({ w, h, ss }: Size, shaft: number, head: number, longestHead = w) {
  const top = (h * (1 - upTo(shaft, 1))) / 2;
  const length = upTo(ss * head, longestHead);
  const neck = w - length;
  const points = [neck, top, neck, 0, w, h / 2, neck, h, neck, h - top];
  // How far short of the tip the head is as high as the shaft.
  const taper = length * upTo(shaft, 1);
  return { top, bottom: h - top, length, taper, points };
}

const rightArrow: Preset = (size, shaft = 0.5, head = 0.5) => {
  const { top, bottom, taper, points } = pointing(size, shaft, head);
  return shape([0, top, size.w - taper, bottom], polygon(0, top, ...points, 0, bottom));
};

const leftRightArrow: Preset = (size, shaft = 0.5, head = 0.5) => {
  const { top, taper, points } = pointing(size, shaft, head, size.w / 2);
  return shape(inset(size, taper, top), polygon(...withRightHalf(size.w, points)));
};

/** The arms of a shape with several heads. Each gives its points clockwise, for a tip at x and y. */
function arms({ ss }: Size, shaft = 0.25, spread = 0.25, head = 0.25, longest = Infinity) {
  const wing = ss * upTo(spread, 2);
  const half = upTo((ss * shaft) / 2, wing);
  const length = upTo(ss * head, longest);
  const arm = (dx: number, dy: number) => (x: number, y: number) =>
    [-half, -wing, 0, wing, half].flatMap((side, index) =>
      index === 2 ? [x, y] : [x - dx * length - dy * side, y - dy * length + dx * side],
    );
  const taper = length * ratio(half, wing);
  return { wing, half, length, taper, left: arm(-1, 0), up: arm(0, -1), right: arm(1, 0) };
}

/** Four arms round a box whose top left corner is given. */
function crossOfArms({ w, h }: Size, arm: ReturnType<typeof arms>, x: number, y: number) {
  const fromLeftTip = arm.left(0, h / 2).slice(4);
  const toUpperTip = arm.up(w / 2, 0).slice(0, 6);
  const quarter = [...fromLeftTip, x, h / 2 - arm.half, x, y, w / 2 - arm.half, y, ...toUpperTip];
  return polygon(...withLowerHalf(h, withRightHalf(w, quarter)));
}

const rightArrowCallout: Preset = (size, shaft, spread, head, box = 0.65) => {
  const { w, h } = size;
  const { half, length, right } = arms(size, shaft, spread, head, w);
  const x = upTo(w * box, w - length);
  const upper = [0, 0, x, 0, x, h / 2 - half, ...right(w, h / 2).slice(0, 6)];
  return shape([0, 0, x, h], polygon(...withLowerHalf(h, upper)));
};

const leftRightArrowCallout: Preset = (size, shaft, spread, head, box = 0.481) => {
  const { w, h } = size;
  const { half, length, left } = arms(size, shaft, spread, head, w / 2);
  const x = (w - upTo(w * box, w - 2 * length)) / 2;
  const quarter = [...left(0, h / 2).slice(4), x, h / 2 - half, x, 0];
  return shape(inset(size, x, 0), polygon(...withLowerHalf(h, withRightHalf(w, quarter))));
};

export const ARROWS: Presets = {
  rightArrow,
  leftArrow: mirrored(rightArrow),
  downArrow: transposed(rightArrow),
  upArrow: transposed(mirrored(rightArrow)),
  leftRightArrow,
  upDownArrow: transposed(leftRightArrow),
  notchedRightArrow(size, shaft = 0.5, head = 0.5) {
    const { top, bottom, taper, points } = pointing(size, shaft, head);
    return shape(inset(size, taper, top), polygon(0, top, ...points, 0, bottom, taper, size.h / 2));
  },
  stripedRightArrow(size, shaft = 0.5, head = 0.5) {
    const unit = size.ss / 32;
    const { top, bottom, taper, points } = pointing(size, shaft, head, size.w - 5 * unit);
    return shape(
      [5 * unit, top, size.w - taper, bottom],
      polygon(5 * unit, top, ...points, 5 * unit, bottom),
      rectangle(0, top, unit, bottom),
      rectangle(2 * unit, top, 4 * unit, bottom),
    );
  },
  homePlate({ w, h, ss }, point = 0.5) {
    const x = w - upTo(ss * point, w);
    return shape([0, 0, (x + w) / 2, h], polygon(0, 0, x, 0, w, h / 2, x, h, 0, h));
  },
  chevron({ w, h, ss }, point = 0.5) {
    const d = upTo(ss * point, w);
    const outline = polygon(0, 0, w - d, 0, w, h / 2, w - d, h, 0, h, d, h / 2);
    return shape(w > 2 * d ? [d, 0, w - d, h] : null, outline);
  },
  quadArrow(size, shaft = 0.225, spread = 0.225, head = 0.225) {
    const arm = arms(size, shaft, spread, head, size.ss * (0.5 - spread));
    const [x, y] = [size.w / 2 - arm.half, size.h / 2 - arm.half];
    return shape(inset(size, arm.taper, y), crossOfArms(size, arm, x, y));
  },
  leftRightUpArrow(size, shaft, spread, head) {
    const { wing, half, taper, left, up } = arms(size, shaft, spread, head);
    const [x, y] = [size.w / 2, size.h - wing];
    const side = [...left(0, y), x - half, y - half, ...up(x, 0).slice(0, 6)];
    return shape(
      [taper, y - half, size.w - taper, y + half],
      polygon(...withRightHalf(size.w, side)),
    );
  },
  leftUpArrow(size, shaft, spread, head) {
    const { wing, half, taper, left, up } = arms(size, shaft, spread, head);
    const [x, y] = [size.w - wing, size.h - wing];
    const outline = polygon(...left(0, y), x - half, y - half, ...up(x, 0), x + half, y + half);
    return shape([taper, y - half, x, y + half], outline);
  },
  bentUpArrow(size, shaft, spread, head) {
    const { wing, half, up } = arms(size, shaft, spread, head);
    const [x, y, h] = [size.w - wing, size.h - 2 * half, size.h];
    return shape([0, y, x + half, h], polygon(0, y, x - half, y, ...up(x, 0), x + half, h, 0, h));
  },
  rightArrowCallout,
  leftArrowCallout: mirrored(rightArrowCallout),
  downArrowCallout: transposed(rightArrowCallout),
  upArrowCallout: transposed(mirrored(rightArrowCallout)),
  leftRightArrowCallout,
  upDownArrowCallout: transposed(leftRightArrowCallout),
  quadArrowCallout(size, shaft = 0.185, spread = 0.185, head = 0.185, box = 0.481) {
    const [x, y] = [size.w, size.h].map((side) => (side * (1 - upTo(box, 1))) / 2);
    return shape(inset(size, x, y), crossOfArms(size, arms(size, shaft, spread, head), x, y));
  },
};
