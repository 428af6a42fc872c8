import { DIV0, isError, NUM, VALUE } from '../book/errors';
import { finite, LONGEST_TEXT, toNumber, toText } from './coercions';
import { compare, isEqual } from './compare';
import {
  across,
  caught,
  fail,
  isMatrix,
  type Matrix,
  type Scalar,
  type Scope,
  stretchedValue,
} from './values';

// What is left of the last three bits when two nearly equal numbers cancel.
const ROUNDING_DUST = 2 ** -50;

/** Excel makes 0 of 0.3 - 0.2 - 0.1, but only in a formula's last step and in SUM. */
export const withoutDust = (sum: number, lastTerm: number) =>
  Math.abs(sum) < Math.abs(lastTerm) * ROUNDING_DUST ? 0 : sum;

export function power(base: number, exponent: number): number {
  if (base === 0 && exponent <= 0) fail(exponent === 0 ? NUM : DIV0);
  const isOddRoot = base < 0 && Math.abs(1 / exponent) % 2 === 1;
  return finite(isOddRoot ? -((-base) ** exponent) : base ** exponent);
}

function calculate(operator: string, one: number, other: number): number {
  if (operator === '+') return finite(one + other);
  if (operator === '-') return finite(one - other);
  if (operator === '*') return finite(one * other);
  if (operator === '/') return other === 0 ? fail(DIV0) : finite(one / other);
  return power(one, other);
}

function relate(operator: string, one: Scalar, other: Scalar): Scalar {
  if (isError(one)) return one;
  if (isError(other)) return other;
  if (operator === '=') return isEqual(one, other);
  if (operator === '<>') return !isEqual(one, other);
  const order = compare(one, other);
  return order === 0 ? operator.length === 2 : order < 0 === (operator[0] === '<');
}

function onTwo(operator: string, one: Scalar, other: Scalar, scope: Scope): Scalar {
  if (operator[0] === '=' || operator[0] === '<' || operator[0] === '>') {
    return relate(operator, one, other);
  }
  try {
    if (operator !== '&') return calculate(operator, toNumber(one, scope), toNumber(other, scope));
    const text = toText(one) + toText(other);
    return text.length > LONGEST_TEXT ? VALUE : text;
  } catch (thrown) {
    return caught(thrown);
  }
}

export function operate(
  operator: string,
  one: Scalar | Matrix,
  other: Scalar | Matrix,
  scope: Scope,
): Scalar | Matrix {
  if (!isMatrix(one) && !isMatrix(other)) return onTwo(operator, one, other, scope);
  return across([one, other].filter(isMatrix), (row, column) =>
    onTwo(operator, stretchedValue(one, row, column), stretchedValue(other, row, column), scope),
  );
}
