import { child, type XmlElement } from '../../../xml/tree';
import { formulaOf } from '../../book/anchors';
import type { Sheet } from '../../book/book';
import { isError, VALUE } from '../../book/errors';
import { cellAt, isRowHidden } from '../../book/rows';
import { toNumber, toOperand } from '../coercions';
import {
  type Area,
  giveUp,
  heldRows,
  isAreas,
  isMatrix,
  makeMatrix,
  type Matrix,
  type Scope,
  type Value,
  valueIn,
} from '../values';
import { define, type Definitions } from './define';
import { FROM_LIBRARY } from './fromLibrary';
import type { List } from './lists';
import { TOTALS } from './totals';

// By the number that SUBTOTAL and AGGREGATE give each, from 1.
const BY_NUMBER =
  `AVERAGE COUNT COUNTA MAX MIN PRODUCT STDEV.S STDEV.P SUM VAR.S VAR.P MEDIAN MODE.SNGL
  LARGE SMALL PERCENTILE.INC QUARTILE.INC PERCENTILE.EXC QUARTILE.EXC`.split(/\s+/);
const LAST_OF_SUBTOTAL = 11;
const FIRST_WITH_RANK = 14;
const IS_A_SUBTOTAL = /(SUBTOTAL|AGGREGATE)\(/i;

interface Skips {
  hiddenRows: boolean;
  filteredRows?: boolean;
  errors: boolean;
  subtotals: boolean;
}

const hasFilter = ({ xml }: { xml: XmlElement }) => child(child(xml, 'autoFilter'), 'filterColumn');

/** Once a sheet is filtered, Excel takes every hidden row for one that the filter hides. */
const isFiltered = (sheet: Sheet) => [sheet, ...sheet.tables].some(hasFilter);

function remaining(matrix: Matrix, skips: Skips, scope: Scope, area?: Area): Matrix {
  const sheet = area && scope.book.sheets[area.sheet];
  const skipsHidden = sheet && (skips.hiddenRows || (skips.filteredRows && isFiltered(sheet)));
  const isSkipped = (row: number, column: number) => {
    if (skipsHidden && isRowHidden(sheet, row)) return true;
    const cell = sheet && skips.subtotals ? cellAt(sheet, row, column) : undefined;
    return cell?.formula && IS_A_SUBTOTAL.test(formulaOf(sheet!, row, cell).formula.text);
  };
  const valueAt = (row: number, column: number) => {
    const value = valueIn(matrix, row, column);
    if (value === null || (skips.errors && isError(value))) return null;
    return area && isSkipped(area.top + row, area.left + column) ? null : value;
  };
  return makeMatrix(matrix.height, matrix.width, valueAt, heldRows(matrix));
}

function total(number: number, list: List, skips: Skips, scope: Scope, rank?: number): Value {
  const name = BY_NUMBER[number - 1];
  const args = list.flatMap((value): List => {
    if (isMatrix(value)) return [remaining(value, skips, scope)];
    if (!isAreas(value)) return [value];
    return value.areas.map((area) => remaining(scope.cells.matrixOf(area), skips, scope, area));
  });
  if (rank !== undefined && args.length > 1) giveUp();
  const { run } = TOTALS[name] ?? FROM_LIBRARY[name] ?? giveUp();
  return run!((rank === undefined ? args : [args[0], rank]) as never, scope);
}

export const SUBTOTALS: Definitions = {
  SUBTOTAL: define('nR(R)', ([code, ...list], scope) => {
    const hiddenRows = code > 100;
    const number = Math.trunc(code) - (hiddenRows ? 100 : 0);
    if (number < 1 || number > LAST_OF_SUBTOTAL) return VALUE;
    return total(
      number,
      list,
      { hiddenRows, filteredRows: true, errors: false, subtotals: true },
      scope,
    );
  }),
  AGGREGATE: define('nna(r)', ([code, options, ...list], scope) => {
    const number = Math.trunc(code);
    if (number < 1 || number > BY_NUMBER.length || options < 0 || options >= 8) return VALUE;
    const skips = {
      hiddenRows: (options & 1) > 0,
      errors: (options & 2) > 0,
      subtotals: options < 4,
    };
    if (number < FIRST_WITH_RANK) {
      return list.every(isAreas) ? total(number, list, skips, scope) : giveUp();
    }
    if (list.length !== 2) return VALUE;
    const rank = toOperand(list[1] ?? null, scope);
    return isMatrix(rank)
      ? giveUp()
      : total(number, [list[0]], skips, scope, toNumber(rank, scope));
  }),
};
