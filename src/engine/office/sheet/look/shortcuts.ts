import type { Cell } from '../model';
import { comparesCells } from './rules/rules';
import type { Shortcuts } from './sheetLook';
import { createRowFitter } from './text/fitRow';

// A first screen's worth. Fitting a row means parsing it.
const ROWS_FITTED_AT_ONCE = 48;
const ROWS_COMPARED_AT_ONCE = 500;
// Parsed cells stay in memory. Rows beyond so many keep the height that the file gives them.
const MOST_CELLS_FITTED = 200_000;

/** One for each open file. A row is measured again only once it, or a column's width, has changed. */
export function createShortcuts() {
  const heightsByWidths = new Map<string, WeakMap<readonly Cell[], number>>();
  const sheetsRead = new Set<number>();

  return (isHasty: boolean) => {
    let rowsLeft = isHasty ? ROWS_FITTED_AT_ONCE : Infinity;
    let cellsLeft = MOST_CELLS_FITTED;

    const shortcuts: Shortcuts & { wasTaken: boolean } = {
      wasTaken: false,
      fitterOf(unfitted) {
        const widths = JSON.stringify(unfitted.sheet.columns);
        const heights = heightsByWidths.get(widths) ?? new WeakMap<readonly Cell[], number>();
        heightsByWidths.set(widths, heights);
        const fit = createRowFitter(unfitted);
        return (row, heightPt, isStored) => {
          if (rowsLeft === 0) shortcuts.wasTaken = true;
          if (rowsLeft === 0 || cellsLeft <= 0) return heightPt;
          const cells = unfitted.sheet.cellsOf(row);
          cellsLeft -= cells.length;
          if (cells.length > 0 && !heights.has(cells)) {
            heights.set(cells, fit(row, heightPt, isStored));
            rowsLeft--;
          }
          return heights.get(cells) ?? heightPt;
        };
      },
      takesRule(rule, { index, listedRows }) {
        if (!isHasty) sheetsRead.add(index);
        const rows = Math.min(listedRows.length, rule.bounds.bottom - rule.bounds.top);
        const isPutOff =
          rows > ROWS_COMPARED_AT_ONCE && !sheetsRead.has(index) && comparesCells(rule);
        shortcuts.wasTaken ||= isPutOff;
        return !isPutOff;
      },
    };
    return shortcuts;
  };
}
