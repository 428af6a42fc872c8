import { holdsCell } from '@/domain/cellNames';
import type { Box, Drawn, Stroke } from '@/domain/drawing';
import type { CellRange } from '@/domain/sheet';
import type { Axis } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';

import { WHITE } from '../../../../drawing/colors';
import { linePath, polylinePath } from '../../../../drawing/paths';
import type { SheetLook } from '../sheetLook';
import { maySpill, neighbourOf } from '../text/spill';
import { createBackgrounds } from './backgrounds';
import { drawBorders, type Patch, pathOfLines } from './borders';
import { drawCellText } from './cellText';
import { drawBar } from './dataBar';
import { type Dressed, type Dresser, prepareDresser, STALE_INK } from './dress';
import { type Frame, grown } from './frame';
import { drawIcon } from './icons';

export interface Medium {
  isPrinted: boolean;
  gridline: Stroke | undefined;
}

const CORNER_PT = 6;
const CELLS_PER_STEP = 128;
// How many cells slanted text is taken to lean over.
const MOST_LEANING = 6;

export const drawCorner = ({ leftPt, topPt, widthPt }: Box, fill: string): Drawn => ({
  kind: 'path',
  path: polylinePath(
    [
      [leftPt + widthPt - CORNER_PT, topPt],
      [leftPt + widthPt, topPt],
      [leftPt + widthPt, topPt + CORNER_PT],
    ],
    true,
  ),
  fill,
});

function drawGridlines({ xs, ys }: Patch, stroke: Stroke): Drawn {
  const upright = xs.flatMap((x) => [x, ys[0], x, ys[ys.length - 1]]);
  const level = ys.flatMap((y) => [xs[0], y, xs[xs.length - 1], y]);
  return { kind: 'path', path: pathOfLines(upright.concat(level)), stroke };
}

function drawMarks({ cell, look, marks }: Dressed, box: Box, isRightToLeft: boolean): Drawn[] {
  const [right, bottom] = [box.leftPt + box.widthPt, box.topPt + box.heightPt];
  const { up, down } = look.edges;
  const items = marks?.bar ? drawBar(marks.bar, box, isRightToLeft) : [];
  if (marks?.icon) items.push(drawIcon(marks.icon, box, look, Boolean(marks.hidesValue)));
  if (up)
    items.push({ kind: 'path', path: linePath(box.leftPt, bottom, right, box.topPt), stroke: up });
  if (down)
    items.push({
      kind: 'path',
      path: linePath(box.leftPt, box.topPt, right, bottom),
      stroke: down,
    });
  if (cell?.isStale) items.push(drawCorner(box, STALE_INK));
  return items;
}

/** The cells beside a range whose text may reach into it. */
function reachingInto(view: SheetLook, row: number, range: CellRange, dress: Dresser): Dressed[] {
  const found: Dressed[] = [];
  for (const step of [-1, 1] as const) {
    let cell = neighbourOf(view, row, step < 0 ? range.left : range.right, step);
    for (let count = 0; cell && count < MOST_LEANING; count++) {
      const look = view.book.styles.lookOf(cell.style);
      const leans = look.degrees % 90 !== 0;
      const dressed =
        leans || maySpill(cell, look) || look.horizontal === 'centerContinuous'
          ? dress(row, cell.column)
          : undefined;
      if (dressed && view.mergesIn(dressed.range).length === 0) found.push(dressed);
      cell = leans ? neighbourOf(view, row, cell.column, step) : undefined;
    }
  }
  return found;
}

const ringed = (axis: Axis, lines: number[]) =>
  [lines[0] - 1, ...lines, lines[lines.length - 1] + 1].map((line) =>
    line >= 0 && line < axis.count && axis.sizeOf(line) > 0 ? line : -1,
  );

/** The one drawing of cells, for the grid and for paper. The caller clips it to the range. */
export async function drawCells(
  view: SheetLook,
  range: CellRange,
  frame: Frame,
  { isPrinted, gridline }: Medium,
  task: Task,
): Promise<Drawn[]> {
  const { top, left, bottom, right } = range;
  const [rows, columns] = [view.rows.shownIn(top, bottom), view.columns.shownIn(left, right)];
  if (rows.length === 0 || columns.length === 0) return [];
  const ring = {
    top: Math.max(0, top - 1),
    left: Math.max(0, left - 1),
    bottom: bottom + 1,
    right: right + 1,
  };
  const dress = await prepareDresser(view, ring, task);
  const ringColumns = ringed(view.columns, columns);
  const patch: Patch = {
    cells: ringed(view.rows, rows).map((row) =>
      ringColumns.map((column) => (row < 0 || column < 0 ? undefined : dress(row, column))),
    ),
    xs: [...columns, right + 1].map(frame.xOf),
    ys: [...rows, bottom + 1].map(frame.yOf),
  };

  const shown = view.mergesIn(range).map((merge) => dress(merge.top, merge.left));
  rows.forEach((row, index) => {
    for (const dressed of patch.cells[index + 1].slice(1, -1))
      if (!dressed!.isMerged) shown.push(dressed!);
    shown.push(...reachingInto(view, row, range, dress));
  });
  // A PDF is read aloud, and copied, in the order in which it was drawn.
  if (isPrinted)
    shown.sort(({ range: one }, { range: other }) => one.top - other.top || one.left - other.left);

  const [blanks, backgrounds] = [createBackgrounds(), createBackgrounds()];
  const hideGridIn = (box: Box) => gridline && blanks.add(grown(box, -gridline.widthPt / 2), WHITE);
  const [marks, texts]: Drawn[][] = [[], []];
  const whole = frame.boxOf(range);
  const reachesIn = (box: Box | undefined) =>
    box &&
    box.leftPt < whole.leftPt + whole.widthPt - 0.01 &&
    box.leftPt + box.widthPt > whole.leftPt + 0.01;
  for (let index = 0; index < shown.length; index++) {
    if (index % CELLS_PER_STEP === CELLS_PER_STEP - 1) await task.checkpoint();
    const dressed = shown[index];
    const { look, cell, isMerged } = dressed;
    const text = cell && drawCellText(view, dressed, frame, isPrinted);
    const isInside = isMerged || holdsCell(range, dressed.range.top, dressed.range.left);
    if (
      text &&
      (isInside ||
        !maySpill(cell, look) ||
        look.horizontal === 'centerContinuous' ||
        reachesIn(text.spill))
    ) {
      for (const item of text.items) texts.push(item);
      if (text.spill) hideGridIn(text.spill);
    }
    const isMarked = dressed.marks || look.edges.up || look.edges.down || cell?.isStale;
    if (!isInside || !(look.fill || isMerged || isMarked)) continue;
    const box = frame.boxOf(dressed.range);
    if (look.fill) backgrounds.add(box, look.fill);
    else if (isMerged) hideGridIn(box);
    if (isMarked) marks.push(...drawMarks(dressed, box, view.isRightToLeft));
  }

  const grid = gridline ? [drawGridlines(patch, gridline), ...blanks.items()] : [];
  const objects = await view.objects.drawIn(range, frame, isPrinted, task);
  return grid.concat(backgrounds.items(), marks, drawBorders(patch), texts, objects);
}
