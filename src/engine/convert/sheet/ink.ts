import { rangeOfCell, SHEET_ROWS } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { boundsOfRanges } from '../../office/sheet/look/rules/rule';
import type { SheetLook } from '../../office/sheet/look/sheetLook';
import { hasEdges } from '../../office/sheet/look/styles/cellLook';
import { setLine } from '../../office/sheet/look/text/block';
import { contentOf, indentOf, PADDING_PT } from '../../office/sheet/look/text/content';
import { maySpill, spillOf } from '../../office/sheet/look/text/spill';
import { visitRows } from '../../office/sheet/look/visitCells';
import type { Cell } from '../../office/sheet/model';

export interface Ink {
  /** Where there is text or a border. */
  patches: CellRange[];
  /** Around them, the objects and the coloured cells. Undefined for an empty sheet. */
  bounds: CellRange | undefined;
}

// People format whole columns and rows ahead of time. Formats that run on further than about two
// pages past the last value are of that kind, and are not printed.
const MOST_BARE_ROWS = 84;
const MOST_BARE_COLUMNS = 30;

function reachOf(view: SheetLook, row: number, cell: Cell, next: Cell | undefined): CellRange {
  const own = rangeOfCell({ row, column: cell.column });
  const isHemmedIn = next?.column === cell.column + 1 && next.value !== null;
  if (isHemmedIn) return own;
  const [merge] = view.mergesIn(own);
  const look = view.book.styles.lookOf(cell.style);
  if (merge || !maySpill(cell, look)) return merge ?? own;
  const content = contentOf(cell, look, view.book);
  const lengthPt = setLine(content, view.book.typesetter).widthPt + indentOf(look, view.book);
  const extraPt = lengthPt + PADDING_PT - view.columns.sizeOf(cell.column);
  return extraPt > 0 ? spillOf(view, own, content.align, extraPt) : own;
}

function addTo(patches: CellRange[], range: CellRange) {
  const last = patches[patches.length - 1];
  const isBeside =
    last?.top === range.top && last.bottom === range.bottom && last.right + 1 === range.left;
  if (isBeside) last.right = range.right;
  else patches.push({ ...range });
}

export async function findInk(view: SheetLook, task: Task): Promise<Ink> {
  const { sheet, book, rows, columns } = view;
  const objects = view.objects.all.filter(({ isPrinted }) => isPrinted).map(({ range }) => range);
  const [written, ruled, coloured]: CellRange[][] = [[], [], []];

  function survey(row: number) {
    if (rows.sizeOf(row) === 0) return;
    sheet.cellsOf(row).forEach((cell, at, cells) => {
      const { column, value } = cell;
      if (columns.sizeOf(column) === 0) return;
      if ((value !== null && value !== '') || cell.isStale)
        return addTo(written, reachOf(view, row, cell, cells[at + 1]));
      const look = book.styles.lookOf(cell.style);
      if (hasEdges(look)) addTo(ruled, rangeOfCell({ row, column }));
      else if (look.fill) addTo(coloured, rangeOfCell({ row, column }));
    });
  }
  await visitRows(sheet, { top: 0, bottom: SHEET_ROWS }, survey, task);

  const patches = written.concat(ruled);
  if (patches.length + objects.length === 0) return { patches, bounds: undefined };
  const always = [rangeOfCell({ row: 0, column: 0 })].concat(objects);
  const [needed, all] = [written, patches.concat(coloured)].map((ranges) =>
    boundsOfRanges(always.concat(ranges)),
  );
  const bottom = all.bottom - needed.bottom > MOST_BARE_ROWS ? needed.bottom : all.bottom;
  const right = all.right - needed.right > MOST_BARE_COLUMNS ? needed.right : all.right;
  return { patches, bounds: { ...all, bottom, right } };
}
