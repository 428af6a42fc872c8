import type { SetTable } from '../content';
import { clearOf, freeStretches, type Stretch } from '../flow/obstacles';
import type { Cursor, Flow, Region, Slice } from '../flow/types';
import { columnEdgesOf } from './columns';
import { drawTable } from './drawTable';
import { createRowStack, type PlacedRow } from './placeRows';
import { rulesBetween, thicknessOf } from './rules';

// Headings that took more of a page would crowd out the rows that they head.
const MOST_HEADER_SHARE = 0.5;
// About one row: enough to tell whether a float is in a table's way.
const FIRST_ROW_PT = 14;

function leftOf(
  { format, rows, hangsInMargin }: SetTable,
  widthPt: number,
  region: Region,
): number {
  const { marginsPt } = rows[0].cells[0].format;
  const sparePt = region.widthPt - widthPt;
  const startPt = {
    start: format.indentPt - (hangsInMargin ? marginsPt.left : 0),
    center: sparePt / 2,
    end: sparePt + (hangsInMargin ? marginsPt.right : 0),
  }[format.align];
  return region.leftPt + (format.isRightToLeft ? sparePt - startPt : startPt);
}

/** Beside the floats in its way if there is room, or else below them. */
function cornerClearOfFloats(leftPt: number, widthPt: number, region: Region) {
  const { obstacles, topPt } = region;
  const clearPt = clearOf(obstacles, [leftPt, leftPt + widthPt], topPt, FIRST_ROW_PT);
  const column: Stretch = [region.leftPt, region.leftPt + region.widthPt];
  const free = clearPt > topPt ? freeStretches(obstacles, column, topPt, clearPt) : null;
  const beside = free?.stretches.find(([start, end]) => end - start >= widthPt);
  if (beside) return { leftPt: beside[0], topPt };
  const hasNoRoom = region.mustAdvance && clearPt + FIRST_ROW_PT > region.bottomPt;
  return { leftPt, topPt: hasNoRoom ? topPt : clearPt };
}

function restAfter(
  { index, isCut, contents }: PlacedRow,
  table: SetTable,
  block: number,
): Cursor | null {
  const at = isCut ? index : index + 1;
  if (at === table.rows.length) return null;
  const open = [...contents].filter(([cell]) => cell.lastRow >= at);
  return {
    block,
    at,
    cells: new Map(open.map(([cell, content]) => [cell, content?.rest ?? null])),
  };
}

/** `givenLeftPt` overrides the table's own alignment. */
export function flowTable(
  table: SetTable,
  from: Cursor,
  region: Region,
  flow: Flow,
  givenLeftPt?: number,
): Slice | null {
  const { rows } = table;
  const edgesPt = columnEdgesOf(table, region.widthPt);
  const widthPt = edgesPt[edgesPt.length - 1];
  const { leftPt, topPt } = cornerClearOfFloats(
    givenLeftPt ?? leftOf(table, widthPt, region),
    widthPt,
    region,
  );
  const { placed, add, close } = createRowStack(table, edgesPt, from, { ...region, topPt }, flow);

  const headerCount = Math.max(
    0,
    rows.findIndex(({ format }) => !format.isHeader),
  );
  if (headerCount > 0 && from.at >= headerCount) {
    const areIn = rows.slice(0, headerCount).every((_, index) => add(index, false));
    const mostPt = topPt + (region.bottomPt - topPt) * MOST_HEADER_SHARE;
    if (areIn && placed[headerCount - 1].bottomPt <= mostPt) close();
    else placed.length = 0;
  }

  const repeated = placed.length;
  for (let index = from.at; index < rows.length; index++) {
    if (index > from.at && rows[index].startsPage) break;
    if (!add(index, region.mustAdvance && index === from.at)) {
      const isKept = ({ row, index: at }: PlacedRow) => row.keepsWithNext || at < headerCount;
      let count = placed.length;
      while (count > repeated && isKept(placed[count - 1])) count--;
      if (count > repeated || !region.mustAdvance) placed.length = count;
      break;
    }
    if (placed[placed.length - 1].isCut) break;
  }
  if (placed.length === repeated) return null;

  close();
  const last = placed[placed.length - 1];
  const lines = table.format.isRightToLeft ? edgesPt.map((edgePt) => widthPt - edgePt) : edgesPt;
  return {
    bottomPt: last.bottomPt + thicknessOf(rulesBetween(last.row, undefined)),
    references: placed.slice(repeated).flatMap(({ references }) => references),
    floats: [],
    rest: restAfter(last, table, from.block),
    draw: (canvas, xPt, yPt) =>
      drawTable(
        table,
        placed,
        lines.map((edgePt) => xPt + leftPt + edgePt),
        canvas,
        yPt,
        flow,
      ),
  };
}
