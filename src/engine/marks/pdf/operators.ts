import type { Pen } from '@/domain/markGeometry';

/** To a thousandth, which also keeps out the exponents that PDF has no syntax for. */
export const rounded = (value: number) => Math.round(value * 1000) / 1000;

export const operator = (name: string, ...operands: number[]) =>
  `${operands.map(rounded).join(' ')} ${name}`;

/** Adds a path's operators to a list. PDF has cubic curves only. */
export function createPathPen(operators: string[]): Pen {
  let [penX, penY] = [0, 0];
  function add(name: string, ...operands: number[]) {
    operators.push(operator(name, ...operands));
    [penX, penY] = operands.slice(-2);
  }
  const towards = (end: number, control: number) => (end + 2 * control) / 3;

  return {
    moveTo: (x, y) => add('m', x, y),
    lineTo: (x, y) => add('l', x, y),
    quadTo(controlX, controlY, x, y) {
      const first = [towards(penX, controlX), towards(penY, controlY)];
      add('c', ...first, towards(x, controlX), towards(y, controlY), x, y);
    },
  };
}
