import { isError, NA, REF, VALUE } from '../../book/errors';
import { firstValueOf, onlyArea, toMatrix } from '../coercions';
import type { Plain } from '../compare';
import {
  type Areas,
  fail,
  giveUp,
  heightOf,
  heldRows,
  isAreas,
  makeMatrix,
  type Matrix,
  type Scope,
  type Value,
  valueIn,
  widthOf,
} from '../values';
import { define, type Definitions } from './define';
import { findExact, findNearest, findSorted } from './search';

/** A range or an array, of which only the parts asked for are read. Undefined takes all of a side. */
interface Grid {
  height: number;
  width: number;
  part(row: number | undefined, column: number | undefined): Areas | Matrix;
}

export function gridOf(value: Value | undefined, scope: Scope): Grid {
  if (isError(value)) fail(value);
  if (isAreas(value)) {
    const area = onlyArea(value);
    const part: Grid['part'] = (row, column) => {
      const [top, left] = [area.top + (row ?? 0), area.left + (column ?? 0)];
      const bottom = row === undefined ? area.bottom : top;
      const right = column === undefined ? area.right : left;
      return { areas: [{ sheet: area.sheet, top, left, bottom, right }] };
    };
    return { height: heightOf(area), width: widthOf(area), part };
  }
  const matrix = toMatrix(value, scope);
  const { height, width } = matrix;
  const part: Grid['part'] = (row, column) =>
    makeMatrix(
      row === undefined ? height : 1,
      column === undefined ? width : 1,
      (down, across) => valueIn(matrix, row ?? down, column ?? across),
      row === undefined ? heldRows(matrix) : 1,
    );
  return { height, width, part };
}

const lineOf = (grid: Grid, isDown: boolean, at: number) =>
  isDown ? grid.part(undefined, at) : grid.part(at, undefined);

function placeIn(line: Matrix, wanted: Plain, direction: number): number {
  if (wanted === null) {
    // An empty cell finds a 0 or an empty text in some of these functions, and not in others.
    if (direction !== 0) return placeIn(line, 0, direction);
    return findExact(line, 0) < 0 && findExact(line, '') < 0 ? fail(NA) : giveUp();
  }
  const at = direction === 0 ? findExact(line, wanted) : findSorted(line, wanted, direction);
  return at < 0 ? fail(NA) : at;
}

const tableLookup = (isDown: boolean) =>
  define('van|b', ([wanted, table, number, isSorted = true], scope) => {
    const grid = gridOf(typeof table === 'string' ? VALUE : table, scope);
    const at = placeIn(toMatrix(lineOf(grid, isDown, 0), scope), wanted, Number(isSorted));
    const line = Math.floor(number) - 1;
    if (line < 0) return VALUE;
    if (line >= (isDown ? grid.width : grid.height)) return REF;
    return firstValueOf(isDown ? grid.part(at, line) : grid.part(line, at), scope);
  });

function placeByModes(line: Matrix, wanted: Plain, match = 0, order = 1): number {
  const isKnown = [-1, 0, 1, 2].includes(match) && [1, 2].includes(Math.abs(order));
  if (!isKnown || (match === 2 && Math.abs(order) === 2)) giveUp();
  if (line.height > 1 && line.width > 1) fail(VALUE);
  if (Math.abs(order) === 2) {
    // Halving gives the plain answer only in a list that is sorted and has nothing twice.
    const isSorted = line.values.every(
      (value, at) => value !== null && !isError(value) && findSorted(line, value, order / 2) === at,
    );
    if (!isSorted) giveUp();
  }
  const isFromEnd = order === -1;
  const at = findExact(line, wanted, { usesWildcards: match === 2, isFromEnd });
  if (at >= 0 || Math.abs(match) !== 1) return at;
  const nearest = wanted === null ? giveUp() : findNearest(line, wanted, match, isFromEnd);
  // Excel takes an empty cell to be above every value.
  return nearest < 0 && match === 1 && line.values.includes(null) ? giveUp() : nearest;
}

export const LOOKUPS: Definitions = {
  VLOOKUP: tableLookup(true),
  HLOOKUP: tableLookup(false),
  MATCH: define('va|n', ([wanted, list, type = 1], scope) => {
    const { height, width } = gridOf(list, scope);
    if (height > 1 && width > 1) return NA;
    return placeIn(toMatrix(list, scope), wanted, Math.sign(type)) + 1;
  }),
  LOOKUP: define('va|a', ([wanted, list, results], scope) => {
    const grid = gridOf(list, scope);
    const isDown = grid.height >= grid.width;
    const at = placeIn(toMatrix(lineOf(grid, isDown, 0), scope), wanted, 1);
    const last = (isDown ? grid.width : grid.height) - 1;
    const { height, width, part } = gridOf(results ?? lineOf(grid, isDown, last), scope);
    if (height > 1 && width > 1) return NA;
    if (at >= height * width) return isAreas(results) ? giveUp() : NA;
    return firstValueOf(width === 1 ? part(at, 0) : part(0, at), scope);
  }),
  XMATCH: define(
    'vm|oo',
    ([wanted, line, match, order]) => placeByModes(line, wanted, match, order) + 1 || NA,
  ),
  XLOOKUP: define('vma|roo', ([wanted, line, results, otherwise = NA, match, order], scope) => {
    const grid = gridOf(results, scope);
    const isDown = line.width === 1 && line.height === grid.height;
    if (!isDown && (line.height > 1 || line.width !== grid.width)) return VALUE;
    const at = placeByModes(line, wanted, match, order);
    return at < 0 ? otherwise : lineOf(grid, !isDown, at);
  }),
  INDEX: define('an|no', ([source, first, second, areaNumber = 1], scope) => {
    if (first < 0 || (second ?? 0) < 0 || areaNumber < 1) return VALUE;
    const chosen = isAreas(source)
      ? { areas: [source.areas[Math.floor(areaNumber) - 1] ?? fail(REF)] }
      : areaNumber < 2
        ? source
        : REF;
    const { height, width, part } = gridOf(chosen, scope);
    if (second === undefined && height > 1 && width > 1 && isAreas(source)) return REF;
    const numbers = second === undefined && height === 1 ? [1, first] : [first, second ?? 0];
    const [row, column] = numbers.map(Math.floor);
    if (row > height || column > width) return REF;
    return part(row === 0 ? undefined : row - 1, column === 0 ? undefined : column - 1);
  }),
};
