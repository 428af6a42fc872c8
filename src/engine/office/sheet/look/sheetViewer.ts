import { cellName, parseRange, rangesMeet, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { EnginePorts } from '@/domain/ports';
import type { LineCounts, SheetView } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';

import { createTypesetter } from '../../../typeset/typesetter';
import {
  attribute,
  child,
  descendants,
  flagAttribute,
  numberAttribute,
  textOf,
} from '../../xml/tree';
import type { Workbook } from '../model';
import { drawCells, drawCorner } from './draw/drawCells';
import { cellsUnder, createFrame } from './draw/frame';
import { drawHeadings } from './draw/headings';
import { drawTyped } from './draw/typed';
import { readPartsOf, readSheetLook, type SheetLook, windowOf } from './sheetLook';
import { createShortcuts } from './shortcuts';
import { numbersBeside, summarise } from './totals';
import { readWorkbookLook, type WorkbookLook } from './workbookLook';

const GRIDLINE = { color: '#d8dde3', widthPt: 0.5 };
const NOTE_COLOR = '#7c3aed';
// Half of the thickest border reaches this far into the next cell.
const BORDER_REACH_PT = 1.2;

function usedLinesOf({ sheet, objects }: SheetLook): LineCounts {
  const rows = (sheet.listedRows[sheet.listedRows.length - 1] ?? -1) + 1;
  return objects.all.reduce(
    (used, { range }) => ({
      rows: Math.max(used.rows, range.bottom + 1),
      columns: Math.max(used.columns, range.right + 1),
    }),
    { rows, columns: sheet.columnCount },
  );
}

function frozenLinesOf({ sheet }: SheetLook): LineCounts {
  const pane = child(windowOf(sheet), 'pane');
  const isFrozen = attribute(pane, 'state')?.startsWith('frozen');
  const countOf = (name: string, most: number) =>
    isFrozen ? clamp(Math.floor(numberAttribute(pane, name) ?? 0), 0, most) : 0;
  return { rows: countOf('ySplit', SHEET_ROWS), columns: countOf('xSplit', SHEET_COLUMNS) };
}

async function viewOf(look: SheetLook, task: Task): Promise<Omit<SheetView, 'settle'>> {
  const { rows, columns, isRightToLeft, withMerges, sheet, book } = look;
  const isGrid = book.workbook.tabs[sheet.index].kind === 'grid';
  const gridline =
    isGrid && flagAttribute(windowOf(sheet), 'showGridLines') !== false ? GRIDLINE : undefined;
  const comments = (await readPartsOf(sheet, 'comments', book, task)).flatMap((xml) =>
    descendants(xml, 'comment'),
  );
  const notes = new Map(
    comments.map((one) => [
      attribute(one, 'ref') ?? '',
      descendants(one, 't').map(textOf).join('').trim(),
    ]),
  );
  const noted = Array.from(notes.keys()).flatMap((name) => parseRange(name) ?? []);

  return {
    rows,
    columns,
    isRightToLeft,
    withMerges,
    used: usedLinesOf(look),
    frozen: frozenLinesOf(look),
    noteAt: (cell) => notes.get(cellName(cell)),
    numbersBeside: (cell, findingTask) => numbersBeside(look, cell, findingTask),
    summarise: (range, summingTask) => summarise(look, range, summingTask),
    async draw(box, drawingTask) {
      const [range, frame] = [cellsUnder(look, box, BORDER_REACH_PT), createFrame(look, box)];
      const cells = await drawCells(
        look,
        range,
        frame,
        { isPrinted: false, gridline },
        drawingTask,
      );
      const corners = noted
        .map(withMerges)
        .filter((one) => rangesMeet(one, range))
        .map(frame.boxOf)
        .filter(({ widthPt, heightPt }) => widthPt * heightPt > 0);
      return cells.concat(corners.map((corner) => drawCorner(corner, NOTE_COLOR)));
    },
    drawChart: async (size, drawingTask) =>
      look.objects.all[0]?.draw({ leftPt: 0, topPt: 0, ...size }, drawingTask) ?? [],
    drawTyped: (cell, typed) => drawTyped(look, cell, typed),
    drawHeadings: (part, box, ink) => drawHeadings(look, part, box, ink, book.typesetter),
  };
}

/** One for each open file. */
export function createSheetViewer(ports: Pick<EnginePorts, 'fonts'>, workbook: Workbook) {
  const typesetter = createTypesetter(ports.fonts);
  const shortcutsFor = createShortcuts();
  let book: WorkbookLook | undefined;

  async function view(index: number, isHasty: boolean, task: Task): Promise<SheetView> {
    if (!book || book.styles.xml !== workbook.styles) {
      book = await readWorkbookLook(workbook, typesetter, task);
    }
    const shortcuts = shortcutsFor(isHasty);
    const look = await readSheetLook(book, index, task, shortcuts);
    const made: SheetView = {
      ...(await viewOf(look, task)),
      async settle(later) {
        await workbook.settleResults(index, later);
        const isFinished =
          !shortcuts.wasTaken && (await workbook.readSheet(index, later)) === look.sheet;
        return isFinished ? made : view(index, false, later);
      },
    };
    return made;
  }
  return (index: number, task: Task) => view(index, true, task);
}
