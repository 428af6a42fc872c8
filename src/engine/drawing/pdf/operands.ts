import type { Matrix, Path } from '@/domain/drawing';

import { isRectangleAt } from '../paths';

// Readers hold whole parts in 32 bits, and a larger number would be written with an exponent.
const LARGEST = 1e9;

/** Rounded to one part in `parts`. What is no number, as from a damaged file, becomes 0. */
export const operand = (value: number, parts = 100) =>
  value > -LARGEST && value < LARGEST ? Math.round(value * parts) / parts : 0;

export const matrixOperands = (matrix: Matrix) => matrix.map((value) => operand(value, 1e6));

/** The operators that lay a path, ready for one that paints or clips. */
export function pathOperators(path: Path, parts = 100): string {
  const { verbs, points } = path;
  const pair = (x: number, y: number) => `${operand(x, parts)} ${operand(y, parts)} `;
  let operators = '';
  let at = 0;
  const next = () => pair(points[at++], points[at++]);
  for (let index = 0; index < verbs.length; index++) {
    const verb = verbs[index];
    if (verb === 'L') operators += next() + 'l\n';
    else if (verb === 'C') operators += next() + next() + next() + 'c\n';
    else if (verb === 'Z') operators += 'h\n';
    else if (isRectangleAt(path, index, at)) {
      const size = pair(points[at + 4] - points[at], points[at + 5] - points[at + 1]);
      operators += next() + size + 're\n';
      index += 4;
      at += 6;
    } else operators += next() + 'm\n';
  }
  return operators;
}
