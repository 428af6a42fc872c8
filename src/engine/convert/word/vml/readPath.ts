import type { Path, Point } from '@/domain/drawing';

import { createPath, joinPaths, type PathBuilder } from '../../../drawing/paths';
import { RADIANS_PER_UNIT } from './formulas';

const PART = /(?:[ah]e|[^e])+/g;
const COMMAND = /(n[fs]|a[elrt]|w[ar]|q[xyb]|h[a-i]|[a-z])([^a-z]*)/g;
const COUNTS = new Map(
  Object.entries({
    m: 2,
    l: 2,
    t: 2,
    r: 2,
    c: 6,
    v: 6,
    qx: 2,
    qy: 2,
    qb: 2,
    ae: 6,
    al: 6,
    at: 8,
    ar: 8,
    wa: 8,
    wr: 8,
  }),
);
// How far along its sides a quarter ellipse's control points lie.
const QUARTER_REACH = 0.5523;
const FULL_TURN = 2 * Math.PI;

/** An ellipse's box, and two points that give the directions of the arc's ends. */
function arcInBox(
  path: PathBuilder,
  command: string,
  [left, top, right, bottom, ...ends]: number[],
) {
  const center: Point = [(left + right) / 2, (top + bottom) / 2];
  const radii: Point = [Math.abs(right - left) / 2 || 1, Math.abs(bottom - top) / 2 || 1];
  const [start, end] = [0, 2].map((at) =>
    Math.atan2((ends[at + 1] - center[1]) / radii[1], (ends[at] - center[0]) / radii[0]),
  );
  const clockwise = (end - start + FULL_TURN) % FULL_TURN;
  arc(
    path,
    command[1] === 'r',
    center,
    radii,
    start,
    command[0] === 'w' ? clockwise || FULL_TURN : clockwise - FULL_TURN,
  );
}

function arc(
  path: PathBuilder,
  startsAnew: boolean,
  center: Point,
  radii: Point,
  start: number,
  sweep: number,
) {
  if (startsAnew)
    path.moveTo(center[0] + radii[0] * Math.cos(start), center[1] + radii[1] * Math.sin(start));
  path.arc(center, radii, start, sweep);
}

function follow(path: PathBuilder, command: string, values: number[], turn: number) {
  const pen = path.pen();
  const isRelative = command === 't' || command === 'r' || command === 'v';
  const [a, b, c, d, e, f] = isRelative ? values.map((value, at) => value + pen[at % 2]) : values;
  if (command === 'm' || command === 't') path.moveTo(a, b);
  else if (command === 'c' || command === 'v') path.curveTo(a, b, c, d, e, f);
  else if (command === 'ae' || command === 'al') {
    arc(path, command === 'al', [a, b], [c, d], -e * RADIANS_PER_UNIT, -f * RADIANS_PER_UNIT);
  } else if (values.length === 8) arcInBox(path, command, values);
  else if (command === 'qx' || command === 'qy') {
    const [reachX, reachY] = [(a - pen[0]) * QUARTER_REACH, (b - pen[1]) * QUARTER_REACH];
    const startsLevel = (command === 'qx') === (turn % 2 === 0);
    if (startsLevel) path.curveTo(pen[0] + reachX, pen[1], a, b - reachY, a, b);
    else path.curveTo(pen[0], pen[1] + reachY, a - reachX, b, a, b);
  } else path.lineTo(a, b);
}

function readPart(written: string, valueOf: (term?: string) => number): Path {
  const path = createPath();
  for (const [, command, list] of written.matchAll(COMMAND)) {
    if (command === 'x') path.close();
    const count = COUNTS.get(command);
    // A zero may be left out between commas, and a formula needs no comma before it.
    const terms = list.split(',').flatMap((one) => one.match(/[@#]?-?[\d.]+/g) ?? ['0']);
    for (let at = 0; count && at < terms.length; at += count) {
      follow(
        path,
        command,
        Array.from({ length: count }, (_, index) => valueOf(terms[at + index])),
        at / count,
      );
    }
  }
  return path.build();
}

export interface Outline {
  /** Each is filled by itself, so that one cuts no hole in another. */
  areas: Path[];
  line: Path;
}

/** An `e` ends a part of the path. `nf` leaves that part unfilled, and `ns` without a line. */
export function readPath(written: string, valueOf: (term?: string) => number): Outline {
  const parts = (written.toLowerCase().match(PART) ?? []).map((text) => ({
    text,
    path: readPart(text, valueOf),
  }));
  const without = (command: string) =>
    parts.filter(({ text, path }) => path.verbs && !text.includes(command)).map(({ path }) => path);
  return { areas: without('nf'), line: joinPaths(without('ns')) };
}
