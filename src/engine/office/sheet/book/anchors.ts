import { holdsCell, rangeOfCell, rangesMeet } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

import type { Anchor, Anchors, Sheet } from './book';
import type { Formula, StoredCell } from './cells';
import { cellsIn, listRows, rowAt } from './rows';

/** A formula, and how far the cell that uses it lies from the one that it was written for. */
export interface PlacedFormula {
  formula: Formula;
  rowOffset: number;
  columnOffset: number;
}

function anchorsDownTo(sheet: Sheet, lastRow: number): Anchors {
  const { anchors } = sheet;
  if (lastRow < anchors.rowsSeen || anchors.rowsSeen === Infinity) return anchors;
  for (const index of listRows(sheet, anchors.rowsSeen, lastRow)) {
    const row = rowAt(sheet, index)!;
    if (!row.mayHaveFormulas || (!row.cells && !row.xml.includes('ref'))) continue;
    for (const { column, formula } of cellsIn(sheet, row)) {
      if (!formula?.range) continue;
      const { range, group, text } = formula;
      const anchor = { row: index, column, formula, range };
      if (group === undefined) {
        if (range.bottom > range.top || range.right > range.left) anchors.arrays.push(anchor);
      } else if (text && !anchors.groups.has(group)) anchors.groups.set(group, anchor);
    }
  }
  anchors.rowsSeen = lastRow + 1;
  return anchors;
}

/** For a cell that has a formula. Its text is empty if the file lacks the one that it shares. */
export function formulaOf(sheet: Sheet, row: number, cell: StoredCell): PlacedFormula {
  const own = cell.formula!;
  const anchor =
    own.text || own.group === undefined
      ? undefined
      : (anchorsDownTo(sheet, row).groups.get(own.group) ??
        anchorsDownTo(sheet, Infinity).groups.get(own.group));
  if (!anchor) return { formula: own, rowOffset: 0, columnOffset: 0 };
  const { formula } = anchor;
  return { formula, rowOffset: row - anchor.row, columnOffset: cell.column - anchor.column };
}

/** The cells that a cell's formula fills. */
export function filledBy(row: number, { column, formula }: StoredCell): CellRange {
  const range = formula?.kind === 'shared' ? undefined : formula?.range;
  return range && holdsCell(range, row, column) ? range : rangeOfCell({ row, column });
}

/** The arrays and data tables of more than one cell that reach into a range. */
export const arraysIn = (sheet: Sheet, range: CellRange): Anchor[] =>
  anchorsDownTo(sheet, range.bottom).arrays.filter((array) => rangesMeet(array.range, range));
