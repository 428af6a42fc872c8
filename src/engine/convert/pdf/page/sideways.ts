// Word can turn text only inside a table's cell. So a page whose text runs up or down becomes a
// table of turned cells, in which the rows of its own tables have become columns.
import type { PageBox } from '@/domain/pageContent';
import { sum } from '@/utils/numbers';
import { heightOf, widthOf } from '@/utils/pageBoxes';

import { allBlocksIn, type Block, type Cell, MOST_COLUMNS, type Table } from '../blocks';
import { cutBefore } from '../measures';

const isTable = (block: Block): block is Table => block.kind === 'table';

export function canTurn(blocks: Block[]): boolean {
  const tables = allBlocksIn(blocks).filter(isTable);
  return (
    tables.length * 2 < MOST_COLUMNS &&
    tables.every(({ heightsPt }) => heightsPt.length <= MOST_COLUMNS)
  );
}

function turnTable(table: Table, turnDeg: number, contentOf: (cell: Cell) => Partial<Cell>): Table {
  const { widthsPt, heightsPt } = table;
  const isDownward = turnDeg === 90;
  const cells = table.cells.map((cell): Cell => {
    const { top, right, bottom, left } = cell.borders;
    return {
      ...cell,
      row: isDownward ? cell.column : widthsPt.length - cell.column - cell.columnSpan,
      column: isDownward ? heightsPt.length - cell.row - cell.rowSpan : cell.row,
      rowSpan: cell.columnSpan,
      columnSpan: cell.rowSpan,
      borders: isDownward
        ? { top: left, right: top, bottom: right, left: bottom }
        : { top: right, right: bottom, bottom: left, left: top },
      ...contentOf(cell),
    };
  });
  return {
    ...table,
    isColumns: false,
    cells,
    widthsPt: isDownward ? [...heightsPt].reverse() : heightsPt,
    heightsPt: isDownward ? widthsPt : [...widthsPt].reverse(),
  };
}

function turnOwnTable(table: Table, room: PageBox, turnDeg: number): Table {
  const { widthsPt, heightsPt, startPt, beforePt } = table;
  const turned = turnTable(table, turnDeg, ({ blocks, row, rowSpan, column, columnSpan }) => {
    if (!blocks.some(isTable)) return { turnDeg };
    const box = {
      leftPt: 0,
      rightPt: sum(widthsPt.slice(column, column + columnSpan)),
      topPt: table.topPt + sum(heightsPt.slice(0, row)),
      bottomPt: table.topPt + sum(heightsPt.slice(0, row + rowSpan)),
    };
    return { blocks: [turnBlocks(blocks, box, turnDeg)] };
  });
  const afterEndPt = widthOf(room) - startPt - sum(widthsPt);
  return turnDeg === 90
    ? { ...turned, startPt: 0, beforePt: Math.max(0, startPt) }
    : { ...turned, startPt: beforePt, beforePt: Math.max(0, afterEndPt) };
}

/** `blocks` are stacked in `room`, and the table that is given fills that room once it is turned. */
export function turnBlocks(blocks: Block[], room: PageBox, turnDeg: number): Table {
  const groups = cutBefore(blocks, (block, before) => isTable(block) || isTable(before));
  if (isTable(blocks[blocks.length - 1])) groups.push([]);
  let reachedPt = room.topPt;
  const heightsPt = groups.map((group, index) => {
    const endPt = index === groups.length - 1 ? room.bottomPt : group[group.length - 1].bottomPt;
    const heightPt = Math.max(1, endPt - reachedPt);
    reachedPt += heightPt;
    return heightPt;
  });
  const upright: Table = {
    kind: 'table',
    topPt: 0,
    bottomPt: heightOf(room),
    beforePt: 0,
    startPt: 0,
    paddingPt: 0,
    widthsPt: [widthOf(room)],
    heightsPt,
    cells: groups.map((own, row) => ({
      row,
      column: 0,
      rowSpan: 1,
      columnSpan: 1,
      borders: {},
      blocks: own,
    })),
  };
  return turnTable(upright, turnDeg, ({ blocks: [first] }) =>
    first && isTable(first) ? { blocks: [turnOwnTable(first, room, turnDeg)] } : { turnDeg },
  );
}
