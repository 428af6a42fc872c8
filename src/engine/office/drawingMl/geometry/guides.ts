import { attribute, children, type XmlElement } from '../../xml/tree';
import { ANGLE_UNITS_PER_DEGREE } from '../units';

const FULL_TURN = 360 * ANGLE_UNITS_PER_DEGREE;
const RADIANS_PER_UNIT = (2 * Math.PI) / FULL_TURN;

const OPERATORS = new Map<string, (x: number, y: number, z: number) => number>([
  ['*/', (x, y, z) => (x * y) / z],
  ['+-', (x, y, z) => x + y - z],
  ['+/', (x, y, z) => (x + y) / z],
  ['?:', (x, y, z) => (x > 0 ? y : z)],
  ['abs', (x) => Math.abs(x)],
  ['at2', (x, y) => Math.atan2(y, x) / RADIANS_PER_UNIT],
  ['cat2', (x, y, z) => x * Math.cos(Math.atan2(z, y))],
  ['sat2', (x, y, z) => x * Math.sin(Math.atan2(z, y))],
  ['cos', (x, y) => x * Math.cos(y * RADIANS_PER_UNIT)],
  ['sin', (x, y) => x * Math.sin(y * RADIANS_PER_UNIT)],
  ['tan', (x, y) => x * Math.tan(y * RADIANS_PER_UNIT)],
  ['max', (x, y) => Math.max(x, y)],
  ['min', (x, y) => Math.min(x, y)],
  ['mod', (x, y, z) => Math.hypot(x, y, z)],
  ['pin', (x, y, z) => (y < x ? x : Math.min(y, z))],
  ['sqrt', (x) => Math.sqrt(x)],
  ['val', (x) => x],
]);

// Such as `wd2`, half the width, and `3cd4`, three quarters of a circle.
const FRACTION = /^(\d*)(w|h|ss|c)d(\d+)$/;

/** Works out the guides of a `custGeom` of a size in EMU. Gives the value of a number or a name. */
export function evaluateGuides(lists: (XmlElement | undefined)[], w: number, h: number) {
  const sides = { w, h, ss: Math.min(w, h), ls: Math.max(w, h) };
  const edges = { l: 0, t: 0, r: w, b: h, hc: w / 2, vc: h / 2 };
  const values = new Map(Object.entries({ ...sides, ...edges }));

  function valueOf(word = '0'): number {
    const known = values.get(word) ?? Number(word);
    if (Number.isFinite(known)) return known;
    const [, count, whole, parts] = FRACTION.exec(word) ?? [];
    if (!whole) return 0;
    return (Number(count || 1) * (whole === 'c' ? FULL_TURN : valueOf(whole))) / (+parts || 1);
  }

  for (const guide of lists.flatMap((list) => children(list, 'gd'))) {
    const [operator, x, y, z] = (attribute(guide, 'fmla') ?? '').trim().split(/\s+/);
    const value = OPERATORS.get(operator)?.(valueOf(x), valueOf(y), valueOf(z)) ?? 0;
    values.set(attribute(guide, 'name') ?? '', Number.isFinite(value) ? value : 0);
  }
  return valueOf;
}
