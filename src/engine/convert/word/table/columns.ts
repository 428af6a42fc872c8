import { sum } from '@/utils/numbers';

import type { Width } from '../../../office/word/format/table';
import type { SetBlock, SetCell, SetTable } from '../content';
import { SLACK_PT } from '../flow/types';

interface Widths {
  /** Of the widest word. */
  minPt: number;
  /** Of the longest line, if nothing wraps. */
  maxPt: number;
}

// Word stores the widths that it worked out. Other programs may write a token grid, and leave the rest to it.
const LEAST_REAL_COLUMN_PT = 8;

const widthIn = ({ pt, share }: Width, roomPt: number) => pt ?? (share ?? 0) * roomPt;

const cellsOf = ({ rows }: SetTable) =>
  rows.flatMap(({ cells }, index) => cells.filter(({ firstRow }) => firstRow === index));

/** The narrowest columns that give each cell what it needs. */
function columnsFor(table: SetTable, needOf: (cell: SetCell) => number): number[] {
  const widths = table.gridPt.map(() => 0);
  for (const cell of cellsOf(table).sort((one, other) => one.columnSpan - other.columnSpan)) {
    const { column, columnSpan } = cell;
    const lackPt = needOf(cell) - sum(widths.slice(column, column + columnSpan));
    for (let at = 0; lackPt > 0 && at < columnSpan; at++)
      widths[column + at] += lackPt / columnSpan;
  }
  return widths;
}

function widthsOfBlock(block: SetBlock): Widths {
  if (block.kind === 'table') {
    const totalOf = (name: keyof Widths) =>
      sum(hasRealGrid(block) ? block.gridPt : contentColumns(block, name));
    return { minPt: totalOf('minPt'), maxPt: totalOf('maxPt') };
  }
  if (block.kind !== 'paragraph') return { minPt: 0, maxPt: 0 };
  const { startIndentPt, endIndentPt, firstLinePt } = block.format;
  const { minPt, maxPt } = block.text.contentWidths();
  const indentsPt = startIndentPt + endIndentPt;
  return { minPt: minPt + indentsPt, maxPt: maxPt + indentsPt + Math.max(0, firstLinePt) };
}

const measured = new WeakMap<SetBlock[], Widths>();

export function contentWidthsOf(blocks: SetBlock[]): Widths {
  const widths =
    measured.get(blocks) ??
    blocks.map(widthsOfBlock).reduce(
      (most, one) => ({
        minPt: Math.max(most.minPt, one.minPt),
        maxPt: Math.max(most.maxPt, one.maxPt),
      }),
      { minPt: 0, maxPt: 0 },
    );
  measured.set(blocks, widths);
  return widths;
}

const contentColumns = (table: SetTable, name: keyof Widths) =>
  columnsFor(
    table,
    ({ blocks, format: { marginsPt } }) =>
      contentWidthsOf(blocks)[name] + marginsPt.left + marginsPt.right + SLACK_PT,
  );

function hasRealGrid(table: SetTable): boolean {
  const { gridPt, rows } = table;
  const hasWidth = ({ column, columnSpan }: SetCell) =>
    sum(gridPt.slice(column, column + columnSpan)) > 0;
  const mostCells = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  return sum(gridPt) >= mostCells * LEAST_REAL_COLUMN_PT && cellsOf(table).every(hasWidth);
}

/** Each column gets what its cells ask for or their text needs, and gives way down to its widest word. */
function fitColumns(table: SetTable, limitPt: number): number[] {
  const asked = columnsFor(table, ({ format }) => widthIn(format.width, limitPt));
  if (table.format.isFixed && asked.every(Boolean)) return asked;
  const least = contentColumns(table, 'minPt');
  const wanted = contentColumns(table, 'maxPt').map((widthPt, at) =>
    Math.max(asked[at] || widthPt, least[at]),
  );
  const fullPt = Math.max(limitPt, sum(asked));
  const [leastPt, wantedPt] = [sum(least), sum(wanted)];
  if (wantedPt <= fullPt) return wanted;
  if (leastPt >= fullPt) return least.map((widthPt) => (widthPt * fullPt) / leastPt);
  const share = (fullPt - leastPt) / (wantedPt - leastPt);
  return least.map((widthPt, at) => widthPt + (wanted[at] - widthPt) * share);
}

function columnWidthsOf(table: SetTable, roomPt: number): number[] {
  const { left, right } = table.rows[0].cells[0].format.marginsPt;
  const fullPt = roomPt + (table.hangsInMargin ? left + right : 0);
  const { width, indentPt, isFixed } = table.format;
  const statedPt = widthIn(width, fullPt);
  const isReal = hasRealGrid(table);
  const widths = isReal
    ? table.gridPt
    : fitColumns(table, statedPt || Math.max(1, fullPt - indentPt));
  const totalPt = sum(widths);
  const isSettled = isReal && width.pt !== undefined && (isFixed || totalPt > statedPt);
  return statedPt && !isSettled ? widths.map((widthPt) => (widthPt * statedPt) / totalPt) : widths;
}

const known = new WeakMap<SetTable, Map<number, number[]>>();

/** From the table's starting side: 0, and then the end of each column. */
export function columnEdgesOf(table: SetTable, roomPt: number): number[] {
  const byRoom = known.get(table) ?? new Map<number, number[]>();
  known.set(table, byRoom);
  if (!byRoom.has(roomPt)) {
    let edgePt = 0;
    byRoom.set(roomPt, [0, ...columnWidthsOf(table, roomPt).map((widthPt) => (edgePt += widthPt))]);
  }
  return byRoom.get(roomPt)!;
}
