import { isError } from '../../book/errors';
import { toNumber } from '../coercions';
import {
  eachInMatrix,
  fail,
  giveUp,
  isAreas,
  isLambda,
  isMatrix,
  isOneCell,
  type Scalar,
  type Scope,
  type Value,
} from '../values';

export type List = readonly (Value | undefined)[];

/** `onOwn` gets the values that are arguments themselves, which Excel coerces where it skips others. */
export function eachValue(
  list: List,
  scope: Scope,
  onHeld: (value: Scalar, times: number) => void,
  onOwn: (value: Scalar, times: number) => void = onHeld,
) {
  for (const value of list) {
    if (isMatrix(value)) eachInMatrix(value, onHeld);
    else if (!isAreas(value)) onOwn(isLambda(value) ? giveUp() : (value ?? null), 1);
    else {
      for (const area of value.areas) {
        if (isOneCell(area)) onHeld(scope.cells.valueAt(area.sheet, area.top, area.left), 1);
        else eachInMatrix(scope.cells.matrixOf(area), onHeld);
      }
    }
  }
}

export function eachNumber(
  list: List,
  scope: Scope,
  visit: (value: number, times: number) => void,
) {
  eachValue(
    list,
    scope,
    (value, times) => {
      if (typeof value === 'number') visit(value, times);
      else if (isError(value)) fail(value);
    },
    (value) => visit(toNumber(value, scope), 1),
  );
}

export function numbersIn(list: List, scope: Scope): number[] {
  const numbers: number[] = [];
  eachNumber(list, scope, (number, times) => {
    for (let count = 0; count < times; count++) numbers.push(number);
  });
  return numbers;
}
