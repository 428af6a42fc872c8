import { holdsCell } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Cell } from '../../model';
import type { Outcome } from '../rules/rule';
import type { SheetLook } from '../sheetLook';
import { type Accent, type CellLook, withAccentOver, withAccentUnder } from '../styles/cellLook';

/** A cell with all that its table and the rules add to its own style. */
export interface Dressed {
  /** All of its merge, if it is part of one. */
  range: CellRange;
  isMerged: boolean;
  cell: Cell | undefined;
  look: CellLook;
  marks: Outcome | undefined;
}

export type Dresser = (row: number, column: number) => Dressed;

export const STALE_INK = '#92400e';
const STALE: Accent = { fill: '#fef3c7', font: { color: STALE_INK, isItalic: true } };

/** Gives the dresser of the cells in `range`. */
export async function prepareDresser(
  view: SheetLook,
  range: CellRange,
  task: Task,
): Promise<Dresser> {
  const { sheet, book } = view;
  const merges = view.mergesIn(range);
  const outcomesAt = await view.rules.prepare(view.withMerges(range), task);

  return (row, column) => {
    const cell = sheet.cell(row, column);
    let look = book.styles.lookOf(cell ? cell.style : sheet.styleAt(row, column));
    for (const table of view.tables) {
      if (holdsCell(table.range, row, column))
        look = withAccentUnder(look, table.accentAt(row, column));
    }
    let marks: Outcome | undefined;
    for (const outcome of outcomesAt(row, column, cell?.value ?? null)) {
      if (outcome.accent) look = withAccentOver(look, outcome.accent);
      else marks = { ...marks, ...outcome };
    }
    const merge = merges.length > 0 ? merges.find((one) => holdsCell(one, row, column)) : undefined;
    return {
      range: merge ?? { top: row, left: column, bottom: row, right: column },
      isMerged: merge !== undefined,
      cell,
      look: cell?.isStale ? withAccentOver(look, STALE) : look,
      marks: cell?.isStale ? undefined : marks,
    };
  };
}
