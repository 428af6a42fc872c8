import type { Edges } from '../geometry';
import { type Pen, penAt } from '../pen';
import {
  fillOnly,
  inset,
  mirrored,
  moved,
  type Preset,
  type Presets,
  shape,
  type Size,
  strokeOnly,
  upTo,
} from './kit';

// Text keeps clear of a rounded end by this share of its radius.
const CLEARANCE = 1 - Math.SQRT1_2;

/** Both open to the right, and are drawn from the bottom up. */
const bracket = (w: number, h: number, radius: number) =>
  penAt(w, h).arc(w, radius, 90, 90).line(0, radius).arc(w, radius, 180, 90);

const brace = (w: number, h: number, radius: number, pointY: number) =>
  penAt(w, h)
    .arc(w / 2, radius, 90, 90)
    .line(w / 2, pointY + radius)
    .arc(w / 2, radius, 0, -90)
    .arc(w / 2, radius, 90, -90)
    .line(w / 2, radius)
    .arc(w / 2, radius, 180, 90);

function single(text: Edges, pen: Pen) {
  const stroke = strokeOnly(pen.end());
  return shape(text, fillOnly(pen.close()), stroke);
}

function pair({ w, h }: Size, text: Edges, pen: Pen) {
  const left = pen.end();
  const [{ path: right }] = moved(shape(null, left), [-1, 0, 0, -1, w, h]).parts;
  const verbs = `${left.verbs}L${right.verbs.slice(1)}Z`;
  const between = { verbs, points: [...left.points, ...right.points] };
  return shape(text, fillOnly(between), strokeOnly(left, right));
}

const leftBracket: Preset = ({ w, h, ss }, curl = 1 / 12) => {
  const radius = upTo(ss * curl, h / 2);
  const margin = radius * CLEARANCE;
  return single([w * CLEARANCE, margin, w, h - margin], bracket(w, h, radius));
};

const leftBrace: Preset = ({ w, h, ss }, curl = 1 / 12, point = 0.5) => {
  const y = h * upTo(point, 1);
  const radius = upTo(ss * curl, Math.min(y, h - y) / 2);
  const margin = radius * CLEARANCE;
  return single([(w * (1 + CLEARANCE)) / 2, margin, w, h - margin], brace(w, h, radius, y));
};

export const BRACKETS: Presets = {
  leftBracket,
  rightBracket: mirrored(leftBracket),
  leftBrace,
  rightBrace: mirrored(leftBrace),
  bracketPair(size, curl = 1 / 6) {
    const radius = size.ss * upTo(curl, 0.5);
    return pair(size, inset(size, radius * CLEARANCE), bracket(radius, size.h, radius));
  },
  bracePair(size, curl = 1 / 12) {
    const radius = size.ss * upTo(curl, 0.25);
    const text = inset(size, radius * (1 + CLEARANCE), radius * CLEARANCE);
    return pair(size, text, brace(2 * radius, size.h, radius, size.h / 2));
  },
};
