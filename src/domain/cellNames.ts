import type { CellAddress, CellRange } from './sheet';

// The size of every sheet, since Excel 2007.
export const SHEET_ROWS = 1_048_576;
export const SHEET_COLUMNS = 16_384;

const CODE_OF_A = 65;
const LETTERS = 26;
const CORNER = /^\$?([A-Z]{0,3})\$?(\d{0,7})$/;

export function columnName(column: number): string {
  const last = String.fromCharCode(CODE_OF_A + (column % LETTERS));
  return column < LETTERS ? last : columnName(Math.floor(column / LETTERS) - 1) + last;
}

/** Reads the capitals at the start of a name such as `AB12`. Without any, it gives -1. */
export function columnOf(name: string): number {
  let number = 0;
  for (let at = 0; at < name.length; at++) {
    const letter = name.charCodeAt(at) - CODE_OF_A;
    if (letter < 0 || letter >= LETTERS) break;
    number = number * LETTERS + letter + 1;
  }
  return number - 1;
}

export const cellName = ({ row, column }: CellAddress) => `${columnName(column)}${row + 1}`;

export function rangeName({ top, left, bottom, right }: CellRange): string {
  const first = cellName({ row: top, column: left });
  if (top === bottom && left === right) return first;
  return `${first}:${cellName({ row: bottom, column: right })}`;
}

/** Reads `B2`, `$A$1:C9`, `A:C` and `2:5`. */
export function parseRange(name: string): CellRange | undefined {
  const corners = name.trim().toUpperCase().split(':');
  const [first, last = first] = corners.map((corner) => CORNER.exec(corner));
  if (!first || !last || corners.length > 2) return undefined;
  const [hasColumns, hasRows] = [1, 2].map((group) => first[group] !== '' && last[group] !== '');
  if (corners.length === 1 ? !hasColumns || !hasRows : !hasColumns && !hasRows) return undefined;
  const columns = hasColumns ? [columnOf(first[1]), columnOf(last[1])] : [0, SHEET_COLUMNS - 1];
  const rows = hasRows ? [Number(first[2]) - 1, Number(last[2]) - 1] : [0, SHEET_ROWS - 1];
  const [top, bottom] = [Math.min(...rows), Math.max(...rows)];
  const [left, right] = [Math.min(...columns), Math.max(...columns)];
  const isOnSheet = top >= 0 && bottom < SHEET_ROWS && right < SHEET_COLUMNS;
  return isOnSheet ? { top, left, bottom, right } : undefined;
}

export const rangeOfCell = ({ row, column }: CellAddress): CellRange => ({
  top: row,
  left: column,
  bottom: row,
  right: column,
});

export const holdsCell = (range: CellRange, row: number, column: number) =>
  row >= range.top && row <= range.bottom && column >= range.left && column <= range.right;

export const holdsRange = (outer: CellRange, inner: CellRange) =>
  holdsCell(outer, inner.top, inner.left) && holdsCell(outer, inner.bottom, inner.right);

export const rangesMeet = (one: CellRange, other: CellRange) =>
  one.top <= other.bottom &&
  other.top <= one.bottom &&
  one.left <= other.right &&
  other.left <= one.right;
