import { stringifyA1Ref } from '@borgar/fx/xlsx';

import { columnName, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';

import { filledBy } from '../../book/anchors';
import { isError, REF, VALUE } from '../../book/errors';
import { cellAt } from '../../book/rows';
import { firstValueOf, inLineWith, onlyArea } from '../coercions';
import { fixedAreaOf } from '../fixedArea';
import { treeOf } from '../syntaxTree';
import { giveUp, heightOf, isAreas, makeMatrix, widthOf } from '../values';
import { define, defineMany, type Definitions } from './define';
import { gridOf } from './lookups';

const lineNumbers = (isRows: boolean) =>
  define('|R', ([reference], { home, mode }) => {
    const area = reference ? onlyArea(reference) : home;
    const first = (isRows ? area.top : area.left) + 1;
    if (mode === 'cell') return first;
    const [height, width] = isRows ? [heightOf(area), 1] : [1, widthOf(area)];
    return makeMatrix(height, width, (row, column) => first + row + column);
  });

/** A size below 0 reaches up or to the left. */
const stretch = (start: number, size: number) =>
  size > 0 ? [start, start + size - 1] : [start + size + 1, start];

export const PLACES: Definitions = {
  ROW: lineNumbers(true),
  COLUMN: lineNumbers(false),
  ROWS: define('a', ([value], scope) => gridOf(value, scope).height),
  COLUMNS: define('a', ([value], scope) => gridOf(value, scope).width),
  OFFSET: defineMany('Rnn|oo', ([reference, rows, columns, height, width]) => {
    const area = onlyArea(reference);
    const numbers = [rows, columns, height ?? heightOf(area), width ?? widthOf(area)];
    if (!numbers.every(Number.isInteger)) giveUp();
    if (height === 0 || width === 0) return REF;
    const [top, bottom] = stretch(area.top + rows, numbers[2]);
    const [left, right] = stretch(area.left + columns, numbers[3]);
    if (top < 0 || left < 0 || bottom >= SHEET_ROWS || right >= SHEET_COLUMNS) return REF;
    return { areas: [{ sheet: area.sheet, top, left, bottom, right }] };
  }),
  INDIRECT: defineMany('s|b', ([text, isA1 = true], { book, home }) => {
    // Excel also reads A01, and a reference with spaces around it.
    if (!isA1 || /(^|[!:])\$?[a-z]{0,3}\$?0\d*(:|$)|^\s|\s$/i.test(text)) giveUp();
    const tree = treeOf({ text });
    if (tree.type !== 'range' && tree.type !== 'name' && tree.type !== 'table') {
      return /[:#!]/.test(text) && tree.type !== 'unreadable' ? giveUp() : REF;
    }
    const area = fixedAreaOf(tree, book, home) ?? giveUp();
    return isError(area) ? area : { areas: [area] };
  }),
  ADDRESS: define('nn|oos', (args) => {
    const [row, column] = [Math.floor(args[0]), Math.floor(args[1])];
    const [, , locks = 1, isA1 = 1, sheetName] = args;
    if (!isA1 || /^$|\[/.test(sheetName ?? '_') || !Number.isInteger(locks)) giveUp();
    if (row < 1 || row > SHEET_ROWS || column < 1 || column > SHEET_COLUMNS) return VALUE;
    if (locks < 1 || locks > 4) return VALUE;
    const name = `${locks % 2 ? '$' : ''}${columnName(column - 1)}${locks < 3 ? '$' : ''}${row}`;
    return stringifyA1Ref({ sheetName, name });
  }),
  HYPERLINK: define('v|v', ([address, label = address]) => label),
  // How files write `@A1:A9` and `A1#`.
  SINGLE: define('a', ([value = null], scope) => {
    if (!isAreas(value)) return firstValueOf(value, scope);
    const cell = inLineWith(scope.home, onlyArea(value));
    return cell ? { areas: [cell] } : VALUE;
  }),
  ANCHORARRAY: defineMany('R', ([reference], { book, cells }) => {
    const { sheet, top, left } = onlyArea(reference);
    // Reading it makes sure that it is calculated, and not stale.
    cells.valueAt(sheet, top, left);
    const cell = cellAt(book.sheets[sheet], top, left);
    return cell?.formula ? { areas: [{ sheet, ...filledBy(top, cell) }] } : REF;
  }),
};
