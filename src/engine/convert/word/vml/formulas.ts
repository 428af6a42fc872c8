import { attribute, children } from '../../../office/xml/tree';
import type { VmlShape } from './shape';

/** VML's angles are in 65,536ths of a degree. */
export const RADIANS_PER_UNIT = Math.PI / 180 / 65_536;

type Operation = (a: number, b: number, c: number) => number;

const OPERATIONS = new Map(
  Object.entries<Operation>({
    val: (a) => a,
    sum: (a, b, c) => a + b - c,
    prod: (a, b, c) => (a * b) / c,
    mid: (a, b) => (a + b) / 2,
    abs: Math.abs,
    min: (a, b) => Math.min(a, b),
    max: (a, b) => Math.max(a, b),
    if: (a, b, c) => (a > 0 ? b : c),
    mod: Math.hypot,
    sqrt: Math.sqrt,
    atan2: (a, b) => Math.atan2(b, a) / RADIANS_PER_UNIT,
    sin: (a, b) => a * Math.sin(b * RADIANS_PER_UNIT),
    cos: (a, b) => a * Math.cos(b * RADIANS_PER_UNIT),
    tan: (a, b) => a * Math.tan(b * RADIANS_PER_UNIT),
    sinatan2: (a, b, c) => a * Math.sin(Math.atan2(c, b)),
    cosatan2: (a, b, c) => a * Math.cos(Math.atan2(c, b)),
    sumangle: (a, b, c) => a + (b - c) * 65_536,
    ellipse: (a, b, c) => c * Math.sqrt(1 - (a / b) ** 2),
  }),
);

/** Gives the value of a number, an adjustment (`#1`), a formula (`@2`) or a name in a shape's path. */
export function evaluatorOf(shape: VmlShape, [width, height]: number[]) {
  const own = attribute(shape.source, 'adj')?.split(',') ?? [];
  const inherited = attribute(shape.type, 'adj')?.split(',') ?? [];
  const named = new Map(Object.entries({ width, height, xcenter: width / 2, ycenter: height / 2 }));
  const results: number[] = [];

  function valueOf(term = ''): number {
    const index = Number(term.slice(1));
    if (term[0] === '@') return results[index] ?? 0;
    return (
      named.get(term) ?? (Number(term[0] === '#' ? own[index] || inherited[index] : term) || 0)
    );
  }

  for (const formula of children(shape.part('formulas'), 'f')) {
    const [name, a, b, c] = (attribute(formula, 'eqn') ?? '').trim().split(/[ ,]+/);
    const result = OPERATIONS.get(name)?.(valueOf(a), valueOf(b), valueOf(c)) ?? 0;
    results.push(Number.isFinite(result) ? result : 0);
  }
  return valueOf;
}
