import { isError } from '../../book/errors';
import { remember } from '../../book/remember';
import { compare, hasWildcards, type Plain, wildcardSearch } from '../compare';
import type { Matrix, Scalar } from '../values';

// Each search is along one row or column, and gives a place from 0, or -1.

const keyOf = (value: Scalar) => (typeof value === 'string' ? value.toLowerCase() : value);

/** A column of lookups asks the same range thousands of times. */
const firstPlacesIn = remember(({ values }: Matrix) => {
  const places = new Map<Scalar, number>();
  for (let at = values.length - 1; at >= 0; at--) places.set(keyOf(values[at]), at);
  return places;
});

export function findExact(
  line: Matrix,
  wanted: Plain,
  { usesWildcards = true, isFromEnd = false } = {},
): number {
  const isPattern = usesWildcards && typeof wanted === 'string' && hasWildcards(wanted);
  if (!isPattern && !isFromEnd) return firstPlacesIn(line).get(keyOf(wanted)) ?? -1;
  const search = isPattern && wildcardSearch(wanted, true);
  const matches = line.values.map((value) =>
    search ? typeof value === 'string' && search(value) === 0 : keyOf(value) === keyOf(wanted),
  );
  return isFromEnd ? matches.lastIndexOf(true) : matches.indexOf(true);
}

/** Halves as Excel does, so that a list which is not sorted gives the same answer too. */
export function findSorted(line: Matrix, wanted: NonNullable<Plain>, direction = 1): number {
  const { values } = line;
  const orderAt = (at: number) =>
    typeof values[at] === typeof wanted ? compare(values[at] as Plain, wanted) * direction : NaN;
  let found = -1;
  for (let low = 0, high = line.height * line.width - 1; low <= high;) {
    const middle = (low + high) >> 1;
    const end = Math.min(high, values.length - 1);
    let at = middle;
    while (at <= end && typeof values[at] !== typeof wanted) at++;
    const order = at > end ? 1 : orderAt(at);
    if (order === 0) {
      while (orderAt(at + direction) === 0) at += direction;
      return at;
    }
    if (order > 0) high = middle - 1;
    else [found, low] = [at, at + 1];
  }
  return found;
}

/** The nearest value below (-1) or above (1), in a list of any order. */
export function findNearest(line: Matrix, wanted: Plain, side: number, isFromEnd: boolean): number {
  let found = -1;
  line.values.forEach((value, at) => {
    if (value === null || isError(value) || compare(value, wanted) * side < 0) return;
    const order = found < 0 ? -1 : compare(value, line.values[found] as Plain) * side;
    if (order < 0 || (order === 0 && isFromEnd)) found = at;
  });
  return found;
}
